import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  ListRow,
  OfflineNotice,
  RemoteImage,
  Text,
  Touchable,
} from '../../components';
import {
  formatKind,
  joinFacts,
  STATE_BADGES,
} from '../../components/workout/labels';
import {useServerTime} from '../../hooks/useServerTime';
import {useUserId} from '../../hooks/useUserId';
import type {Selfie} from '../../services/api';
import {radius, spacing} from '../../theme';
import {formatName, formatSubject} from '../../utils/text';
import {formatDuration, formatTimestamp} from '../../utils/time';
import {ReviewActions} from './ReviewActions';

/** Leaves the review buttons in view on a small phone. */
const PHOTO_HEIGHT_FRACTION = 0.4;

const describeReview = (
  {session, autoApprovesAt, reviewedBy, reviewer, rejectionReason}: Selfie,
  viewerId: string,
  now: number,
) => {
  if (autoApprovesAt) {
    return `Approved automatically in ${formatDuration(Date.parse(autoApprovesAt) - now)}`;
  }
  if (!reviewedBy) {
    return 'Approved automatically after 24 hours';
  }
  const reviewerName =
    reviewer &&
    ` by ${reviewer.id === viewerId ? 'you' : formatName(reviewer)}`;
  const reason = rejectionReason && `: “${rejectionReason}”`;
  return [STATE_BADGES[session.state].label, reviewerName, reason].join('');
};

export const SelfieSummary = ({selfie}: {selfie: Selfie}) => {
  const {session, image, capturedAt} = selfie;
  const navigation = useNavigation();
  const {height: windowHeight} = useWindowDimensions();
  const viewerId = useUserId();
  const now = useServerTime(60_000);
  const answerTime =
    session.request &&
    formatDuration(
      Date.parse(capturedAt) - Date.parse(session.request.createdAt),
    );
  return (
    <View style={styles.summary}>
      <OfflineNotice />
      <Card style={styles.card}>
        <Touchable
          aria-label="View photo"
          onPress={() =>
            navigation.navigate('ImageViewer', {
              leagueId: session.leagueId,
              image,
            })
          }>
          <RemoteImage
            path={image.url}
            style={[
              styles.photo,
              {height: windowHeight * PHOTO_HEIGHT_FRACTION},
            ]}
          />
        </Touchable>
        <Badge {...STATE_BADGES[session.state]} style={styles.state} />
        <View style={styles.details}>
          <ListRow
            leading={<Avatar person={session.member} />}
            title={joinFacts(
              formatSubject(session.member, viewerId),
              formatKind(session.kind),
            )}
            subtitle={joinFacts(
              formatTimestamp(capturedAt, now),
              answerTime && `answered in ${answerTime}`,
            )}
          />
          {selfie.canReview && <ReviewActions selfieId={selfie.id} />}
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {describeReview(selfie, viewerId, now)}
          </Text>
        </View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.gap, paddingBottom: 8},
  card: {gap: 2, padding: 8},
  photo: {borderRadius: radius.photo},
  state: {position: 'absolute', top: 20, right: 20, pointerEvents: 'none'},
  details: {gap: 4, paddingHorizontal: 8, paddingBottom: 8},
});
