import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {Platform} from 'react-native';
import type {
  DisplayedNotification,
  PermissionStatus,
  PushService,
  WorkoutStatus,
} from '..';
import type {Notification} from '../../services/api/api.gen';

const PROMPTED_KEY = 'push.prompted';
const WORKOUT_ID = 'workout_status';
// Android reports a tap that launches the app twice: as an event and as the
// initial notification.
const DUPLICATE_TAP_INTERVAL_MS = 5000;

const CHANNELS: AndroidChannel[] = [
  {
    id: 'selfie_checks',
    name: 'Selfie checks',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: 'workouts',
    name: 'Workouts',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  {
    id: 'chat',
    name: 'Chat',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: WORKOUT_ID,
    name: 'Workout in progress',
    importance: AndroidImportance.LOW,
  },
];

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default', launchActivity: 'default'},
};

/** On Android, Notifee parses titles and bodies as HTML. */
const escapeText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

async function getPermission(): Promise<PermissionStatus> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first prompt too.
  const isUndetermined =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PROMPTED_KEY)) === null
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return isUndetermined ? 'undetermined' : 'denied';
}

async function register(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    await PushNotificationIOS.requestPermissions();
  } else if ((await getPermission()) === 'undetermined') {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  }
  return getPermission();
}

async function display(notification: Notification): Promise<void> {
  const {id, channel, leagueId, createdAt, expiresAt, url} = notification;
  const body = escapeText(notification.body);
  const lifetime = expiresAt && Date.parse(expiresAt) - Date.parse(createdAt);
  const isSelfieCheck = channel === 'selfie_checks';
  await notifee.createChannels(CHANNELS);
  await notifee.displayNotification({
    id,
    title: escapeText(notification.title),
    body,
    data: {id, leagueId, createdAt, url},
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel,
      style: {type: AndroidStyle.BIGTEXT, text: body},
      ...(lifetime ? {timeoutAfter: lifetime} : {}),
    },
    ios: {
      sound: 'default',
      threadId: `${leagueId}:${channel}`,
      interruptionLevel: isSelfieCheck ? 'timeSensitive' : 'active',
      // The app draws its own banner for a selfie request.
      foregroundPresentationOptions: {
        banner: !isSelfieCheck,
        list: true,
        sound: true,
      },
    },
  });
}

async function listDisplayed(): Promise<DisplayedNotification[]> {
  const entries = await notifee.getDisplayedNotifications();
  return entries.flatMap(({notification}) => {
    const {id, leagueId, createdAt} = notification.data ?? {};
    return typeof id === 'string' &&
      typeof leagueId === 'string' &&
      typeof createdAt === 'string'
      ? [{id, leagueId, createdAt}]
      : [];
  });
}

async function showWorkout(status: WorkoutStatus): Promise<void> {
  await notifee.createChannels(CHANNELS);
  await notifee.displayNotification({
    id: WORKOUT_ID,
    title: escapeText(status.title),
    body: escapeText(status.body),
    data: {url: status.url},
    android: {
      ...ANDROID_DEFAULTS,
      channelId: WORKOUT_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: Math.round(status.endsAt),
    },
  });
}

/** Subscribes to taps and holds the latest one until the app listens. */
function observeTaps(): PushService['onOpen'] {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | undefined;
  let lastTap = {url: '', time: 0};

  const reportTap = (notification: NotifeeNotification | undefined) => {
    const url = notification?.data?.url;
    const time = Date.now();
    if (
      typeof url !== 'string' ||
      (url === lastTap.url && time - lastTap.time < DUPLICATE_TAP_INTERVAL_MS)
    ) {
      return;
    }
    lastTap = {url, time};
    pendingUrl = listeners.size === 0 ? url : undefined;
    listeners.forEach(listener => listener(url));
  };
  const handleEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingUrl) {
      listener(pendingUrl);
      pendingUrl = undefined;
    }
    // This reads the activity's intent, and a poll starts the process without one.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
    }
    return () => {
      listeners.delete(listener);
    };
  };
}

/** Registers Notifee's background handlers, so call it once, from the entry point. */
export function createPushService(): PushService {
  let finishWorkoutTask: (() => void) | undefined;
  // JavaScript timers run in the background only while this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishWorkoutTask = resolve;
      }),
  );

  return {
    getPermission,
    register,
    unregister() {
      if (Platform.OS === 'ios') {
        PushNotificationIOS.abandonPermissions();
      }
    },
    onToken(listener) {
      if (Platform.OS !== 'ios') {
        return () => {};
      }
      PushNotificationIOS.addEventListener('register', listener);
      return () => PushNotificationIOS.removeEventListener('register');
    },
    onOpen: observeTaps(),
    display,
    listDisplayed,
    async remove(notificationIds) {
      await Promise.all(
        notificationIds.map(id => notifee.cancelDisplayedNotification(id)),
      );
    },
    setBadgeCount: count => notifee.setBadgeCount(count),
    showWorkout,
    async hideWorkout() {
      await notifee.stopForegroundService();
      finishWorkoutTask?.();
    },
  };
}
