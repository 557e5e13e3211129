import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  ExtraBadge,
  formatProgress,
  ProgressSegments,
  Text,
  Touchable,
} from '..';
import {useUserId} from '../../hooks/useUserId';
import type {Progress, Standing} from '../../services/api';
import {spacing} from '../../theme';
import {formatSubject} from '../../utils/text';

const MIN_NAME_WIDTH = 60;

const describeProgress = ({
  count,
  goal,
  pendingCount,
  extraCount,
  away,
}: Progress) =>
  [
    `${Math.min(count, goal)} of ${goal}`,
    extraCount > 0 && `${extraCount} extra`,
    pendingCount > 0 && `${pendingCount} pending`,
    away && 'away',
  ]
    .filter(Boolean)
    .join(', ');

/** Each member's count in one week. A press opens that member's statistics. */
export const Standings = ({
  leagueId,
  standings,
}: {
  leagueId: string;
  standings: Standing[];
}) => {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const viewerId = useUserId();
  return (
    <Card style={styles.card}>
      {standings.map(({member, progress}) => (
        <Touchable
          key={member.id}
          aria-label={`${formatSubject(member, viewerId)}, ${describeProgress(progress)}`}
          onPress={() =>
            navigation.navigate('MemberProfile', {leagueId, userId: member.id})
          }
          style={styles.row}>
          <Avatar person={member} size={38} />
          <View style={styles.details}>
            <View style={styles.summary}>
              <Text
                variant="label"
                numberOfLines={1}
                style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
                {formatSubject(member, viewerId)}
              </Text>
              {progress.away && (
                <Badge label="Away" tone="neutral" icon="beach" />
              )}
              {progress.pendingCount > 0 && !progress.extraPending && (
                <Badge
                  label={`${progress.pendingCount} pending`}
                  tone="warning"
                />
              )}
              <ExtraBadge progress={progress} />
              <Text variant="button">{formatProgress(progress)}</Text>
            </View>
            <ProgressSegments progress={progress} />
          </View>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 6,
  },
  details: {flex: 1, gap: 4},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    minHeight: 26,
  },
  name: {flexGrow: 1},
});
