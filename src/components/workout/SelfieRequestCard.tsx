import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar, Button, Countdown, CountdownBar, Gradient, Text} from '..';
import {useAppSelector} from '../../core/hooks';
import {useHasPassed} from '../../hooks/useHasPassed';
import {useOpenRequest} from '../../hooks/useOpenRequest';
import type {SelfieRequest, Session} from '../../services/api';
import {formatRequestTitle} from '../../services/notifications/activeSession';
import {radius, spacing, useColors} from '../../theme';
import {formatTime} from '../../utils/time';

/** With less room than this for the text, the countdown moves below it. */
const MIN_TEXT_WIDTH = 96;

interface SelfieRequestCardProps {
  session: Session;
  request: SelfieRequest;
}

/** The request that the user has to answer. It goes away at the deadline, also offline. */
export const SelfieRequestCard = ({
  session,
  request,
}: SelfieRequestCardProps) => {
  const colors = useColors();
  const openCamera = useOpenRequest(session, request);
  const {fontScale} = useWindowDimensions();
  const isOverdue = useHasPassed(request.deadlineAt);
  const isSending = useAppSelector(
    ({pendingSelfie: {selfie}}) =>
      selfie?.requestId === request.id && selfie.isSubmitted,
  );

  if (isOverdue) {
    return null;
  }
  return (
    <View style={[styles.card, {backgroundColor: colors.requestStart}]}>
      <Gradient stops={['requestStart', 'requestEnd']} isHorizontal />
      <View style={styles.row}>
        {request.requester && <Avatar person={request.requester} />}
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Text role="heading" variant="title" color="onDark">
            {formatRequestTitle(request)}
          </Text>
          <Text variant="caption" color="onDark">
            Send a selfie by {formatTime(request.deadlineAt)}
          </Text>
        </View>
        <Countdown
          endsAt={request.deadlineAt}
          variant="headline"
          color="onDark"
        />
      </View>
      <CountdownBar startsAt={request.createdAt} endsAt={request.deadlineAt} />
      <Button
        label={isSending ? 'Sending your selfie…' : 'Take selfie'}
        icon={isSending ? 'cloud-upload-outline' : 'camera'}
        variant="light"
        onPress={openCamera}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 10,
  },
  text: {flexGrow: 1, flexShrink: 1},
});
