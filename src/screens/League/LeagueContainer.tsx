import {
  LeagueScreen,
  MembersButton,
  QueryView,
  Skeleton,
} from '../../components';
import {api} from '../../services/api';
import {formatWeek} from '../../utils/time';
import {DashboardView} from './DashboardView';

const SKELETON = <Skeleton shapes={['medallion', 130, 'row', 'row', 'row']} />;

const DashboardLoader = ({leagueId}: {leagueId: string}) => {
  const query = api.useGetDashboardQuery({leagueId});
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {dashboard => (
        <DashboardView dashboard={dashboard} onRefresh={query.refetch} />
      )}
    </QueryView>
  );
};

export const LeagueContainer = () => (
  <LeagueScreen
    title="League"
    getSubtitle={({week, league}) =>
      `${formatWeek(week)} · goal ${league.weeklyGoal}`
    }
    renderActions={({league}) => <MembersButton leagueId={league.id} />}
    emptyState={{
      icon: 'trophy-outline',
      message: 'Your weekly progress shows up here once you’re in a league.',
    }}
    skeleton={SKELETON}>
    {({league}) => <DashboardLoader leagueId={league.id} />}
  </LeagueScreen>
);
