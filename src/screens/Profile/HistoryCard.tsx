import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Card,
  Divider,
  RadioRow,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import {useAppSelector} from '../../core/hooks';
import type {LeagueStatistics} from '../../services/api';
import {MIN_TOUCH_SIZE} from '../../theme';
import {formatCount} from '../../utils/text';
import {CHART_WEEK_COUNT, WeekChart} from './WeekChart';

const Streak = ({label, weekCount}: {label: string; weekCount: number}) => {
  const value = formatCount(weekCount, 'week');
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${value}`}
      style={styles.streak}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {label}
      </Text>
    </View>
  );
};

/** The chart and streaks of one league at a time. Renders nothing without a league. */
export const HistoryCard = ({leagues}: {leagues: LeagueStatistics[]}) => {
  const initialId = useAppSelector(state => state.preferences.selectedLeagueId);
  const [shownId, setShownId] = useState(initialId);
  const [isPicking, setIsPicking] = useState(false);
  const league =
    leagues.find(({leagueId}) => leagueId === shownId) ?? leagues[0];
  if (!league) {
    return null;
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Last {CHART_WEEK_COUNT} weeks
        </Text>
        {leagues.length > 1 ? (
          <Touchable
            aria-label={`${league.leagueName}, show another league`}
            onPress={() => setIsPicking(true)}
            style={[styles.name, styles.picker]}>
            <Badge
              label={league.leagueName}
              tone="primary"
              icon="chevron-down"
              style={styles.pickerBadge}
            />
          </Touchable>
        ) : (
          <Badge label={league.leagueName} tone="primary" style={styles.name} />
        )}
      </View>
      <WeekChart weeks={league.weeks} />
      <Divider />
      <View style={styles.streaks}>
        <Streak label="Current streak" weekCount={league.currentStreak} />
        <Streak label="Best streak" weekCount={league.bestStreak} />
      </View>
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title="Show which league?">
        <View role="radiogroup">
          {leagues.map(({leagueId, leagueName}) => (
            <RadioRow
              key={leagueId}
              icon="trophy-outline"
              title={leagueName}
              isSelected={leagueId === league.leagueId}
              onPress={() => {
                setShownId(leagueId);
                setIsPicking(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  name: {maxWidth: '100%'},
  picker: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -8,
  },
  pickerBadge: {flexDirection: 'row-reverse'},
  streaks: {flexDirection: 'row'},
  streak: {flex: 1, alignItems: 'center'},
});
