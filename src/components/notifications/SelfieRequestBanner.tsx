import {NavigationContainerRefContext} from '@react-navigation/native';
import {millisecondsInMinute} from 'date-fns/constants';
import {useContext, useEffect, useState, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppSelector} from '../../core/hooks';
import {useHasPassed} from '../../hooks/useHasPassed';
import {useOpenRequest} from '../../hooks/useOpenRequest';
import type {SelfieRequest, Session} from '../../services/api';
import {
  formatRequestTitle,
  selectActiveSession,
} from '../../services/notifications/activeSession';
import {radius, spacing, useColors} from '../../theme';
import {RemainingTime} from '../Countdown';
import {Gradient} from '../Gradient';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const REMINDER_LEAD_TIME = 5 * millisecondsInMinute;
/** Below the header, so that Back stays within reach. */
const TOP_OFFSET = 70;

/** `useRoute` is not available outside a screen. */
const useCurrentRouteName = () => {
  const container = useContext(NavigationContainerRefContext)!;
  return useSyncExternalStore(
    onChange => container.addListener('state', onChange),
    () => container.getCurrentRoute()?.name,
  );
};

interface RequestProps {
  session: Session;
  request: SelfieRequest;
}

const Banner = ({
  session,
  request,
  onDismiss,
}: RequestProps & {onDismiss(): void}) => {
  const openCamera = useOpenRequest(session, request);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const title = formatRequestTitle(request);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      style={[
        styles.banner,
        {
          top: insets.top + TOP_OFFSET,
          boxShadow: `0 6px 20px -4px ${colors.backdrop}`,
        },
      ]}>
      <Gradient
        stops={['requestStart', 'requestEnd']}
        isHorizontal
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <Touchable
        aria-label={`${title}. Open the camera`}
        onPress={openCamera}
        style={styles.action}>
        <View style={[styles.camera, {backgroundColor: colors.onDark}]}>
          <Icon name="camera" color="requestStart" />
        </View>
        <View style={styles.text}>
          <Text variant="button" color="onDark" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onDark">
            Tap to answer · <RemainingTime endsAt={request.deadlineAt} /> left
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss"
        color="onDark"
        onPress={onDismiss}
      />
    </Animated.View>
  );
};

const RunningRequest = ({session, request}: RequestProps) => {
  const routeName = useCurrentRouteName();
  const isLeagueSelected = useAppSelector(
    state => state.preferences.selectedLeagueId === session.leagueId,
  );
  const isUploading = useAppSelector(
    state => state.pendingSelfie.selfie?.isSubmitted,
  );
  const isOverdue = useHasPassed(request.deadlineAt);
  const reminderAt = new Date(
    Date.parse(request.deadlineAt) - REMINDER_LEAD_TIME,
  ).toISOString();
  const phase = useHasPassed(reminderAt) ? 'reminder' : 'request';
  const [dismissedPhase, setDismissedPhase] = useState<typeof phase>();

  const isShownByScreen =
    routeName === 'Home' ||
    routeName === 'SelfieCapture' ||
    (routeName === 'League' && isLeagueSelected);
  if (
    !routeName ||
    isShownByScreen ||
    isUploading ||
    isOverdue ||
    dismissedPhase === phase
  ) {
    return null;
  }
  return (
    <Banner
      session={session}
      request={request}
      onDismiss={() => setDismissedPhase(phase)}
    />
  );
};

/**
 * Shows the user's own selfie request over every screen that does not show it
 * already. A dismissed banner returns five minutes before the deadline.
 */
export const SelfieRequestBanner = () => {
  const session = useAppSelector(selectActiveSession);
  return session?.request ? (
    <RunningRequest
      key={session.id}
      request={session.request}
      session={session}
    />
  ) : null;
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderRadius: radius.card,
  },
  gradient: {borderRadius: radius.card, overflow: 'hidden'},
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    paddingRight: 0,
  },
  camera: {padding: 10, borderRadius: radius.pill},
  text: {flex: 1},
});
