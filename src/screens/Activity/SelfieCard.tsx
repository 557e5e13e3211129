import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  Icon,
  ListRow,
  RemoteImage,
  Text,
  Touchable,
} from '../../components';
import {
  formatKind,
  joinFacts,
  STATE_BADGES,
} from '../../components/workout/labels';
import {useOpenSelfie} from '../../hooks/useOpenSelfie';
import {useUserId} from '../../hooks/useUserId';
import type {Selfie} from '../../services/api';
import {radius, spacing} from '../../theme';
import {formatCount, formatName, formatSubject} from '../../utils/text';
import {formatTime} from '../../utils/time';

export const SelfieCard = ({selfie}: {selfie: Selfie}) => {
  const {session, reviewer, commentCount} = selfie;
  const openSelfie = useOpenSelfie();
  const viewerId = useUserId();
  const comments =
    commentCount > 0 ? formatCount(commentCount, 'comment') : 'Add a comment';
  return (
    <Touchable
      aria-label={`${formatName(session.member)}’s approved selfie. ${comments}`}
      onPress={() => openSelfie(selfie)}>
      <Card style={styles.card}>
        <View style={styles.inset}>
          <ListRow
            leading={<Avatar person={session.member} />}
            title={joinFacts(
              formatSubject(session.member, viewerId),
              formatKind(session.kind),
            )}
            subtitle={joinFacts(
              formatTime(selfie.capturedAt),
              reviewer &&
                `approved by ${reviewer.id === viewerId ? 'you' : formatName(reviewer)}`,
            )}
          />
        </View>
        <View>
          <RemoteImage path={selfie.image.thumbnailUrl} style={styles.photo} />
          <Badge {...STATE_BADGES[session.state]} style={styles.state} />
        </View>
        <View style={[styles.inset, styles.comments]}>
          <Icon name="comment-outline" color="onSurfaceVariant" size={16} />
          <Text variant="caption" color="onSurfaceVariant">
            {comments}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, marginBottom: spacing.gap, padding: 8, paddingTop: 4},
  inset: {paddingHorizontal: 8},
  photo: {aspectRatio: 9 / 8, borderRadius: radius.photo},
  state: {position: 'absolute', top: 12, right: 12},
  comments: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 12,
    paddingBottom: 6,
  },
});
