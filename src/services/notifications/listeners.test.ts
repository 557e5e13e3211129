import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakePush, createNotification} from '../../../dev/fakes';
import {
  createDashboard,
  createHome,
  createLeague,
  createRequestedSession,
  createRoutes,
  createSession,
  createUser,
  getTimeInMinutes,
  launchApp,
  LEAGUE_ID,
  openTab,
} from '../../../dev/testing';
import {appResumed} from '../../core/actions';
import {api} from '../api';
import {eraseSession} from '../session/thunks';

const NOTIFICATION = createNotification({leagueId: LEAGUE_ID});
const NOTIFICATION_FRAME = {type: 'notification', notification: NOTIFICATION};
const EMPTY_LIST = {notifications: [], nextSince: NOTIFICATION.createdAt};

const createEvent = type => ({
  type,
  leagueId: LEAGUE_ID,
  sequence: 3,
  refId: 'id',
  messageId: 'id',
});

const launch = async ({
  platform = 'ios',
  permission = 'granted',
  activeSession,
  routes,
} = {}) => {
  const push = Object.assign(createFakePush(), {permission});
  const app = await launchApp({
    services: {platform, push},
    routes: {
      ...createRoutes(createDashboard({activeSession})),
      'GET /me/notifications': EMPTY_LIST,
      ...routes,
    },
  });
  await screen.findByRole('button', {name: /^Home/});
  await waitFor(() =>
    expect(app.store.getState().session.leagueIds).toEqual([LEAGUE_ID]),
  );
  const socket = app.services.sockets[0];
  await act(async () => socket.emitOpen());
  return {
    ...app,
    push,
    emitFrame: frame => act(async () => socket.emitFrame(frame)),
    dispatch: action => act(async () => app.store.dispatch(action)),
    setActiveSession: session => {
      app.server.routes['GET /leagues'] = createHome([
        createDashboard({activeSession: session}),
      ]);
    },
  };
};

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('registration', () => {
  test('uploads the device token', async () => {
    const {push, server} = await launch({routes: {'PUT /me/device': null}});

    await act(async () => push.emitToken('ab12'));

    await waitFor(() =>
      expect(server.listRequests('PUT /me/device')).toMatchObject([
        {body: {token: 'ab12'}},
      ]),
    );
  });

  test('does not prompt at launch', async () => {
    const {push} = await launch({permission: 'undetermined'});

    expect(push.permission).toBe('undetermined');
  });

  test.each([
    ['createLeague', 'POST /leagues'],
    ['joinLeague', 'POST /leagues/join'],
  ])('prompts after %s', async (endpointName, route) => {
    const {dispatch, push} = await launch({
      permission: 'undetermined',
      routes: {[route]: createLeague()},
    });

    await dispatch(api.endpoints[endpointName].initiate({}));

    expect(push.permission).toBe('granted');
  });

  test('registers on return from the system settings', async () => {
    const {dispatch, push} = await launch({permission: 'denied'});
    expect(push.isRegistered).toBe(false);
    push.permission = 'granted';

    await dispatch(appResumed());

    expect(push.isRegistered).toBe(true);
  });

  test('sign-out unregisters and removes every notification', async () => {
    const {dispatch, emitFrame, push} = await launch();
    await emitFrame(NOTIFICATION_FRAME);

    await dispatch(eraseSession());

    expect(push).toMatchObject({
      isRegistered: false,
      displayed: [],
      badgeCount: 0,
    });
  });
});

describe('display', () => {
  test.each([
    ['ios', 'active', 1],
    ['ios', 'background', 0],
    ['android', 'active', 1],
    ['android', 'background', 1],
  ])(
    'on %s while %s, a frame displays %d notifications',
    async (platform, appState, expectedCount) => {
      const {emitFrame, push} = await launch({platform});
      AppState.currentState = appState;

      await emitFrame(NOTIFICATION_FRAME);

      expect(push.displayed).toHaveLength(expectedCount);
    },
  );

  test('the chat on screen raises no notification, unlike another chat', async () => {
    const {emitFrame, push} = await launch();
    const other = createNotification({id: 'other'});
    await openTab('Chat');
    await screen.findByPlaceholderText('Message');

    await emitFrame(NOTIFICATION_FRAME);
    await emitFrame({type: 'notification', notification: other});

    expect(push.displayed).toEqual([other]);
  });

  test('a background reconnection on Android shows what it missed', async () => {
    const {emitFrame, push, server, services} = await launch({
      platform: 'android',
    });
    const serverTime = getTimeInMinutes(0);
    await emitFrame({
      type: 'heartbeat',
      serverTime,
      visibilityVersion: 1,
      sequences: {},
    });
    server.routes['GET /me/notifications'] = {
      ...EMPTY_LIST,
      notifications: [NOTIFICATION],
    };
    AppState.currentState = 'background';

    await act(async () => services.sockets[0].emitClose());
    await waitFor(() => expect(services.sockets).toHaveLength(2));
    await act(async () => services.sockets[1].emitOpen());

    await waitFor(() => expect(push.displayed).toEqual([NOTIFICATION]));
    expect(server.listRequests('GET /me/notifications')[0].query.since).toBe(
      serverTime,
    );
  });
});

describe('icon badge', () => {
  const readState = {
    leagueId: LEAGUE_ID,
    lastReadSequence: 0,
    unreadCount: 2,
    sequence: 2,
  };
  const launchWithUnreadMessages = async () => {
    const app = await launch({
      routes: {
        'GET /me/read-states': {readStates: [readState]},
        [`GET /leagues/${LEAGUE_ID}/messages`]: {
          messages: [],
          hasOlder: false,
          hasNewer: false,
          readState,
          sequence: 2,
        },
      },
    });
    await waitFor(() => expect(app.push.badgeCount).toBe(2));
    return app;
  };

  test('follows a read on another device', async () => {
    const {emitFrame, push} = await launchWithUnreadMessages();

    await emitFrame({
      type: 'read.updated',
      readState: {...readState, lastReadSequence: 2, unreadCount: 0},
    });

    expect(push.badgeCount).toBe(0);
  });

  test('leaves out a muted league', async () => {
    const {emitFrame, push, server} = await launchWithUnreadMessages();
    server.routes['GET /leagues'] = createHome([
      createDashboard({league: createLeague({chatAlertMode: 'muted'})}),
    ]);

    await emitFrame(createEvent('league.updated'));

    await waitFor(() => expect(push.badgeCount).toBe(0));
  });
});

describe('removal', () => {
  const readState = {
    leagueId: LEAGUE_ID,
    lastReadSequence: 7,
    unreadCount: 0,
    sequence: 7,
  };

  test.each([
    {type: 'read.updated', readState},
    createEvent('message.deleted'),
    createEvent('selfie.submitted'),
    {type: 'visibility.changed', visibilityVersion: 2},
  ])('$type removes what no longer matters', async frame => {
    const {emitFrame, push} = await launch();
    await emitFrame(NOTIFICATION_FRAME);
    expect(push.displayed).toHaveLength(1);

    await emitFrame(frame);

    await waitFor(() => expect(push.displayed).toEqual([]), {timeout: 10_000});
  });

  test("the end of access removes only that league's notifications", async () => {
    const {emitFrame, push, server} = await launch();
    const other = createNotification({id: 'other'});
    push.displayed = [NOTIFICATION, other];
    server.routes['GET /leagues'] = createHome([]);

    await emitFrame(createEvent('league.updated'));

    await waitFor(() => expect(push.displayed).toEqual([other]));
  });
});

describe('workout service', () => {
  const launchWorkout = async (activeSession = createSession()) => {
    const app = await launch({platform: 'android', activeSession});
    await waitFor(() => expect(app.push.workout).not.toBeNull());
    AppState.currentState = 'background';
    return app;
  };

  test('counts down the request window', async () => {
    const session = createSession();

    const {push} = await launchWorkout(session);

    expect(push.workout.title).toBe('Workout in progress');
    expect(push.workout.endsAt).toBeCloseTo(
      Date.parse(session.requestWindowEndsAt),
      -4,
    );
  });

  test('starts without waiting for Home to be refetched', async () => {
    const {dispatch, push, server} = await launch({
      platform: 'android',
      routes: {[`POST /leagues/${LEAGUE_ID}/sessions`]: createSession()},
    });
    server.routes['GET /leagues'] = () => new Promise(() => {});

    await dispatch(
      api.endpoints.startSession.initiate({
        leagueId: LEAGUE_ID,
        sessionInput: {clientId: 'id'},
      }),
    );

    expect(push.workout?.title).toBe('Workout in progress');
  });

  test('switches to the deadline when a selfie is requested', async () => {
    const {emitFrame, push, setActiveSession} = await launchWorkout();
    setActiveSession(createRequestedSession());

    await emitFrame(createEvent('request.created'));

    await waitFor(() =>
      expect(push.workout).toMatchObject({
        title: 'Jonas wants proof',
        url: 'sweatproof://requests/request-1',
      }),
    );
  });

  test('keeps following the workout after the screens are unmounted', async () => {
    const {emitFrame, push, setActiveSession} = await launchWorkout();
    screen.unmount();
    setActiveSession(createRequestedSession());

    await emitFrame(createEvent('request.created'));

    await waitFor(() => expect(push.workout?.title).toBe('Jonas wants proof'));
  });

  test('stops when the workout ends', async () => {
    const {emitFrame, push, setActiveSession} = await launchWorkout();
    setActiveSession(undefined);

    await emitFrame(createEvent('session.unchallenged'));

    await waitFor(() => expect(push.workout).toBeNull());
  });

  test('stops at the deadline without word from the server', async () => {
    const {emitFrame, push, setActiveSession} = await launchWorkout();
    const {request} = createRequestedSession();
    setActiveSession(
      createRequestedSession({
        request: {...request, deadlineAt: getTimeInMinutes(0.01)},
      }),
    );

    await emitFrame(createEvent('request.created'));

    await waitFor(() => expect(push.workout).toBeNull(), {timeout: 10_000});
  });

  test('stops at sign-out', async () => {
    const {dispatch, push} = await launchWorkout();

    await dispatch(eraseSession());

    expect(push.workout).toBeNull();
  });

  test.each([
    ['on iOS', {platform: 'ios'}],
    [
      'with workout alerts off',
      {
        platform: 'android',
        routes: {'GET /me': createUser({workoutNotif: false})},
      },
    ],
  ])('does not run %s', async (_name, options) => {
    const {push} = await launch({...options, activeSession: createSession()});

    expect(push.workout).toBeNull();
  });
});
