import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import AsyncStorage from '@react-native-async-storage/async-storage';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {Platform} from 'react-native';
import {createNotification} from '../../../dev/fakes/push';
import {createPushService} from './push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/push-notification-ios', () => ({
  abandonPermissions: jest.fn(),
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));

const LINK = 'sweatproof://requests/1';
const TAP = {
  type: EventType.PRESS,
  detail: {notification: {data: {url: LINK}}},
};
const WORKOUT = {
  title: 'Workout in progress',
  body: 'Dawn Patrol',
  url: LINK,
  endsAt: 1_800_000_000_000,
};

const createService = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPushService();
};
const setAuthorization = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
const getLastDisplayed = () => notifee.displayNotification.mock.lastCall[0];

beforeEach(async () => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

describe('permission', () => {
  test.each([
    ['ios', AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    ['ios', AuthorizationStatus.DENIED, 'denied'],
    ['ios', AuthorizationStatus.AUTHORIZED, 'granted'],
    ['ios', AuthorizationStatus.PROVISIONAL, 'granted'],
    ['android', AuthorizationStatus.DENIED, 'undetermined'],
    ['android', AuthorizationStatus.AUTHORIZED, 'granted'],
  ])(
    'on %s before any prompt, status %d is %s',
    async (platform, status, expected) => {
      setAuthorization(status);

      expect(await createService(platform).getPermission()).toBe(expected);
    },
  );

  test('Android does not prompt again after a refusal', async () => {
    setAuthorization(AuthorizationStatus.DENIED);
    const push = createService('android');
    await push.register();

    expect(await push.register()).toBe('denied');
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('iOS reports its device token after registration', async () => {
    PushNotificationIOS.requestPermissions.mockImplementationOnce(() =>
      PushNotificationIOS.addEventListener.mock.lastCall[1]('ab12'),
    );
    const push = createService('ios');
    const listener = jest.fn();
    push.onToken(listener);

    await push.register();

    expect(listener).toHaveBeenCalledWith('ab12');
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
])('unregistering on %s calls APNs %d times', (platform, expectedCount) => {
  createService(platform).unregister();

  expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalledTimes(
    expectedCount,
  );
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'holds a tap from %s for the first listener',
    async subscription => {
      const push = createService('ios');
      await notifee[subscription].mock.lastCall[0](TAP);
      const [first, second] = [jest.fn(), jest.fn()];

      push.onOpen(first);
      push.onOpen(second);

      expect(first).toHaveBeenCalledWith(LINK);
      expect(second).not.toHaveBeenCalled();
    },
  );

  test('reports the notification that launched the Android app', async () => {
    notifee.getInitialNotification.mockResolvedValue(TAP.detail);
    const push = createService('android');

    expect(await new Promise(resolve => push.onOpen(resolve))).toBe(LINK);
  });

  test('reports a launching tap once although Android delivers it twice', async () => {
    notifee.getInitialNotification.mockResolvedValue(TAP.detail);
    const listener = jest.fn();
    createService('android').onOpen(listener);

    await notifee.onBackgroundEvent.mock.lastCall[0](TAP);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a dismissal', async () => {
    const listener = jest.fn();
    createService('ios').onOpen(listener);

    await notifee.onForegroundEvent.mock.lastCall[0]({
      ...TAP,
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('display', () => {
  test("passes Notifee's validation", async () => {
    await createService('ios').display(
      createNotification({expiresAt: '2027-01-04T09:15:00Z'}),
    );

    expect(() => validateNotification(getLastDisplayed())).not.toThrow();
  });

  test.each(['selfie_checks', 'workouts', 'chat'])(
    'uses the Android channel %s',
    async channel => {
      await createService('android').display(createNotification({channel}));

      expect(notifee.createChannels.mock.lastCall[0]).toContainEqual(
        expect.objectContaining({id: channel}),
      );
      expect(getLastDisplayed().android.channelId).toBe(channel);
    },
  );

  test.each([
    ['android', '&lt;b>You &amp; me&lt;/b><br>6am'],
    ['ios', '<b>You & me</b>\n6am'],
  ])("keeps a member's markup as text on %s", async (platform, expected) => {
    await createService(platform).display(
      createNotification({body: '<b>You & me</b>\n6am'}),
    );

    expect(getLastDisplayed().body).toBe(expected);
  });

  test('lists what it displayed, without the workout status', async () => {
    const push = createService('android');
    const notification = createNotification();
    await push.display(notification);
    await push.showWorkout(WORKOUT);
    notifee.getDisplayedNotifications.mockResolvedValue(
      notifee.displayNotification.mock.calls.map(([displayed]) => ({
        notification: displayed,
      })),
    );

    const {id, leagueId, createdAt} = notification;
    expect(await push.listDisplayed()).toEqual([{id, leagueId, createdAt}]);
  });

  test('removes only the given notifications', async () => {
    await createService('ios').remove(['a', 'b']);

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([
      ['a'],
      ['b'],
    ]);
  });
});

describe('workout service', () => {
  test('counts down in an ongoing notification', async () => {
    await createService('android').showWorkout(WORKOUT);

    expect(getLastDisplayed().android).toMatchObject({
      asForegroundService: true,
      ongoing: true,
      chronometerDirection: 'down',
      timestamp: WORKOUT.endsAt,
    });
  });

  test('ends its task when the workout is hidden', async () => {
    const push = createService('android');
    const task = notifee.registerForegroundService.mock.lastCall[0]();

    await push.hideWorkout();

    await expect(task).resolves.toBeUndefined();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });
});
