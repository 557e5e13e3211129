import {StyleSheet, View} from 'react-native';
import {
  Card,
  CountBadge,
  ExtraBadge,
  formatProgress,
  Icon,
  SmallProgressRing,
  Text,
  Touchable,
} from '../../components';
import {useOpenLeague} from '../../hooks/useOpenLeague';
import type {LeagueSummary} from '../../services/api';
import {useUnreadCounts} from '../../services/chat/useUnreadCounts';
import {formatCount} from '../../utils/text';

const describeWeek = ({progress, daysLeft}: LeagueSummary) => {
  if (progress.goalMet) {
    return 'Goal met';
  }
  return progress.away
    ? 'Away this week'
    : `${progress.goal - progress.count} to go · ${formatCount(daysLeft, 'day')} left`;
};

export const LeagueCard = ({summary}: {summary: LeagueSummary}) => {
  const {league, progress} = summary;
  const openLeague = useOpenLeague();
  const unreadCount = useUnreadCounts()[league.id] ?? 0;
  const unread = unreadCount > 0 ? `, ${unreadCount} unread` : '';
  return (
    <Touchable
      aria-label={`${league.name}, ${formatProgress(progress)}, ${describeWeek(summary)}${unread}`}
      onPress={() => openLeague(league.id)}>
      <Card style={styles.card}>
        <SmallProgressRing progress={progress} />
        <View style={styles.text}>
          <Text variant="title" numberOfLines={2}>
            {league.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describeWeek(summary)}
          </Text>
        </View>
        <ExtraBadge progress={progress} />
        <CountBadge count={unreadCount} />
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1, marginLeft: 6},
});
