import {StyleSheet, View} from 'react-native';
import {
  Button,
  Chip,
  EmptyState,
  LeagueScreen,
  MembersButton,
  OfflineNotice,
} from '../../components';
import {WeekStepper} from '../../components/workout/WeekStepper';
import type {TabScreenProps} from '../../navigation/routes';
import type {LeagueSummary, ListActivityApiArg, Week} from '../../services/api';
import {spacing} from '../../theme';
import {formatWeek} from '../../utils/time';
import {ACTIVITY_SKELETON, ActivityList} from './ActivityList';

export const ActivityContainer = ({
  route,
  navigation,
}: TabScreenProps<'Activity'>) => {
  // Defaults are left out, so that the default filter is the query that is stored offline.
  const getFilter = ({league, week}: LeagueSummary): ListActivityApiArg => {
    const {weekKey, selfiesOnly} =
      route.params?.leagueId === league.id
        ? route.params
        : {weekKey: undefined, selfiesOnly: false};
    return {
      leagueId: league.id,
      weekKey: weekKey === week.key ? undefined : weekKey,
      selfiesOnly: selfiesOnly || undefined,
    };
  };

  const renderControls = (
    filter: ListActivityApiArg,
    week: Week | undefined,
    currentWeek: Week,
  ) => (
    <View style={styles.controls}>
      <OfflineNotice />
      <View role="radiogroup" aria-label="Filter" style={styles.filters}>
        {[false, true].map(selfiesOnly => (
          <Chip
            key={String(selfiesOnly)}
            label={selfiesOnly ? 'Approved selfies' : 'Everything'}
            background="surface"
            isSelected={selfiesOnly === Boolean(filter.selfiesOnly)}
            onPress={() => navigation.setParams({...filter, selfiesOnly})}
          />
        ))}
      </View>
      {currentWeek.previousKey && (
        <WeekStepper
          week={week ?? (filter.weekKey ? undefined : currentWeek)}
          // The current week has no key, so that the tab follows it into the next one.
          onChange={key =>
            navigation.setParams({
              ...filter,
              weekKey: key === currentWeek.key ? undefined : key,
            })
          }
        />
      )}
    </View>
  );

  const renderEmptyState = ({weekKey, selfiesOnly}: ListActivityApiArg) => (
    <View style={styles.empty}>
      <EmptyState
        icon={selfiesOnly ? 'camera-outline' : 'lightning-bolt-outline'}
        title={selfiesOnly ? 'No approved selfies' : 'A quiet week'}
        message={
          selfiesOnly
            ? 'Selfies show up here once they’re approved.'
            : 'Workouts, selfie requests and met goals show up here.'
        }>
        {!weekKey && (
          <Button
            label="Go to league"
            variant="secondary"
            onPress={() => navigation.navigate('League')}
          />
        )}
      </EmptyState>
    </View>
  );

  return (
    <LeagueScreen
      title="Activity"
      getSubtitle={summary =>
        getFilter(summary).weekKey ? 'Past weeks' : formatWeek(summary.week)
      }
      renderActions={({league}) => <MembersButton leagueId={league.id} />}
      emptyState={{
        icon: 'lightning-bolt-outline',
        message:
          'Your friends’ workouts and selfies show up here once you’re in a league.',
      }}
      skeleton={ACTIVITY_SKELETON}>
      {summary => {
        const filter = getFilter(summary);
        return (
          <ActivityList
            filter={filter}
            renderControls={week => renderControls(filter, week, summary.week)}
            emptyState={renderEmptyState(filter)}
          />
        );
      }}
    </LeagueScreen>
  );
};

const styles = StyleSheet.create({
  controls: {gap: 8, paddingBottom: spacing.gap},
  filters: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  empty: {paddingTop: 48},
});
