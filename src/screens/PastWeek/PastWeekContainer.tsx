import {
  BackHeader,
  Hero,
  HeroStatistics,
  LargeProgressRing,
  ListCard,
  ListRow,
  MedallionCard,
  OfflineNotice,
  Page,
  QueryView,
  Screen,
  SectionTitle,
  Skeleton,
} from '../../components';
import {DayStrip} from '../../components/workout/DayStrip';
import {Standings} from '../../components/workout/Standings';
import {WeekStepper} from '../../components/workout/WeekStepper';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {pluralize} from '../../utils/text';

export const PastWeekContainer = ({
  route,
  navigation,
}: RootScreenProps<'PastWeek'>) => {
  const {leagueId, weekKey} = route.params;
  const query = api.useGetWeekResultsQuery({leagueId, weekKey});

  const openActivity = (selfiesOnly: boolean) =>
    navigation.popTo('Tabs', {
      screen: 'Activity',
      params: {leagueId, weekKey, selfiesOnly},
    });

  return (
    <Screen header={<BackHeader title="Past weeks" />}>
      <QueryView
        query={query}
        skeleton={
          <Skeleton shapes={[44, 'medallion', 70, 'row', 'row', 'row']} />
        }>
        {({week, progress, days, standings}) => {
          const totalCount = standings.reduce(
            (sum, standing) => sum + standing.progress.count,
            0,
          );
          const goalMetCount = standings.filter(
            standing => standing.progress.goalMet,
          ).length;
          return (
            <Page onRefresh={query.refetch}>
              <Hero>
                <OfflineNotice />
                <WeekStepper
                  week={week}
                  onChange={key => navigation.setParams({weekKey: key})}
                />
                <HeroStatistics
                  left={{
                    value: totalCount,
                    label: pluralize(totalCount, 'workout'),
                  }}
                  right={{value: goalMetCount, label: 'met the goal'}}
                />
              </Hero>
              <MedallionCard
                medallion={
                  <LargeProgressRing progress={progress} caption="your week" />
                }>
                <DayStrip days={days} />
              </MedallionCard>
              <ListCard>
                <ListRow
                  icon="lightning-bolt-outline"
                  title="Activity"
                  hasChevron
                  onPress={() => openActivity(false)}
                />
                <ListRow
                  icon="image-multiple-outline"
                  title="Approved selfies"
                  hasChevron
                  onPress={() => openActivity(true)}
                />
              </ListCard>
              <SectionTitle>Standings</SectionTitle>
              <Standings leagueId={leagueId} standings={standings} />
            </Page>
          );
        }}
      </QueryView>
    </Screen>
  );
};
