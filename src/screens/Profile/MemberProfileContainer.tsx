import {useState} from 'react';
import {
  BackHeader,
  Badge,
  getAvailableData,
  HeaderButton,
  QueryView,
  Screen,
  Skeleton,
  UnavailableView,
} from '../../components';
import {MemberMenu} from '../../components/safety/MemberMenu';
import {useBlocking} from '../../hooks/useBlocking';
import {useUserId} from '../../hooks/useUserId';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {ProfileView} from './ProfileView';

export const MemberProfileContainer = ({
  navigation,
  route,
}: RootScreenProps<'MemberProfile'>) => {
  const {leagueId, userId} = route.params;
  const isViewer = useUserId() === userId;
  const {isBlocked} = useBlocking();
  const league = api.useGetDashboardQuery({leagueId}).data?.league;
  const membersQuery = api.useListMembersQuery({leagueId});
  const member = getAvailableData(membersQuery)?.members.find(
    ({person}) => person.id === userId && person.status === 'active',
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const skeleton = <Skeleton shapes={['medallion', 80, 250]} />;

  const renderProfile = () => {
    if (!member) {
      // The member may have joined after the list was last fetched.
      return membersQuery.isFetching ? skeleton : <UnavailableView />;
    }
    return (
      <ProfileView
        leagueId={leagueId}
        person={member.person}
        since={member.joinedAt}
        action={
          isBlocked(member.person) && (
            <Badge label="Blocked" tone="error" icon="cancel" />
          )
        }
      />
    );
  };

  return (
    <Screen
      header={
        <BackHeader
          title={member && 'Member'}
          actions={
            member &&
            league &&
            !isViewer && (
              <HeaderButton
                icon="dots-horizontal"
                label="Options"
                onPress={() => setIsMenuOpen(true)}
              />
            )
          }
        />
      }>
      <QueryView query={membersQuery} skeleton={skeleton}>
        {renderProfile}
      </QueryView>
      {league && (
        <MemberMenu
          league={league}
          person={isMenuOpen && member ? member.person : null}
          onClose={() => setIsMenuOpen(false)}
          onRemoved={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};
