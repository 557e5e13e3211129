import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListCard, ListRow, Text} from '../../components';
import type {Dashboard} from '../../services/api';
import {formatCount} from '../../utils/text';
import {
  formatTime,
  formatTimeZone,
  formatWeekday,
  getDeviceTimeZone,
} from '../../utils/time';
import {AwaySheet} from './AwaySheet';

const describeReset = ({league, week}: Dashboard) => {
  const reset = `The week resets ${formatWeekday(week.firstDate)} at midnight, ${formatTimeZone(league.timezone)}`;
  const isSameTimeHere =
    league.timezone === getDeviceTimeZone() ||
    new Date(week.endsAt).toTimeString().startsWith('00:00');
  return isSameTimeHere
    ? `${reset}.`
    : `${reset}. That’s ${formatWeekday(week.endsAt)} at ${formatTime(week.endsAt)} for you.`;
};

/** The end of the dashboard: ways to other weeks and to the league's settings. */
export const LeagueLinks = ({dashboard}: {dashboard: Dashboard}) => {
  const navigation = useNavigation();
  const [isAwaySheetOpen, setIsAwaySheetOpen] = useState(false);
  const {league, awayWeeks} = dashboard;
  const {previousKey} = dashboard.week;
  const leagueId = league.id;
  const awayCount = awayWeeks.filter(({away}) => away).length;
  const isAlone = league.memberCount === 1;
  return (
    <>
      <ListCard>
        {league.role === 'owner' && (
          <ListRow
            icon={isAlone ? 'account-plus-outline' : 'cog-outline'}
            title="League settings"
            subtitle={
              isAlone
                ? 'Invite friends to keep you honest'
                : 'Goal, extras and invite'
            }
            hasChevron
            onPress={() => navigation.navigate('LeagueSettings', {leagueId})}
          />
        )}
        {previousKey && (
          <ListRow
            icon="history"
            title="Past weeks"
            subtitle="Standings, activity and selfies"
            hasChevron
            onPress={() =>
              navigation.navigate('PastWeek', {leagueId, weekKey: previousKey})
            }
          />
        )}
        <ListRow
          icon="beach"
          title="Away weeks"
          subtitle={
            awayCount > 0
              ? `${formatCount(awayCount, 'week')} marked`
              : 'Take a break and keep your streak'
          }
          hasChevron
          onPress={() => setIsAwaySheetOpen(true)}
        />
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {describeReset(dashboard)}
      </Text>
      <AwaySheet
        leagueId={leagueId}
        awayWeeks={awayWeeks}
        isOpen={isAwaySheetOpen}
        onClose={() => setIsAwaySheetOpen(false)}
      />
    </>
  );
};
