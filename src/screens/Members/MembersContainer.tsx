import {BackHeader, QueryView, Screen, Skeleton} from '../../components';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {MemberList} from './MemberList';

const skeleton = <Skeleton shapes={[76, 'row', 'row', 'row', 'row', 'row']} />;

export const MembersContainer = ({route}: RootScreenProps<'Members'>) => {
  const {leagueId} = route.params;
  const dashboardQuery = api.useGetDashboardQuery({leagueId});
  const membersQuery = api.useListMembersQuery({leagueId});
  const refresh = () =>
    Promise.all([dashboardQuery.refetch(), membersQuery.refetch()]);

  return (
    <Screen header={<BackHeader title="Members" />}>
      <QueryView
        query={{...dashboardQuery, refetch: refresh}}
        skeleton={skeleton}>
        {dashboard => (
          <QueryView query={membersQuery} skeleton={skeleton}>
            {({members}) => (
              <MemberList
                dashboard={dashboard}
                members={members.filter(
                  ({person}) => person.status === 'active',
                )}
                onRefresh={refresh}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
};
