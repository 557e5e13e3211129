import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePush} from '../../../dev/fakes';
import {
  createDashboard,
  createRequestedSession,
  createRoutes,
  createUser,
  Failure,
  getTimeInMinutes,
  launchApp,
  LEAGUE_ID,
  openTab,
  pressControl,
} from '../../../dev/testing';
import {openSettings} from '../../../dev/testing/account';
import {api} from '../../services/api';
import {serverReached} from '../../services/sync/connectionSlice';

describe('selfie request banner', () => {
  const BANNER = {name: 'Jonas wants proof. Open the camera'};
  const launchOnActivity = async () => {
    const session = createRequestedSession();
    const app = await launchApp({
      routes: {
        ...createRoutes(createDashboard({activeSession: session})),
        'GET /requests/request-1': session,
      },
    });
    await openTab('Activity');
    await screen.findByRole('button', BANNER);
    const advanceServerTime = minuteCount => {
      app.server.clockOffset = minuteCount * 60_000;
      const serverTime = Date.parse(getTimeInMinutes(minuteCount));
      return act(async () =>
        app.store.dispatch(serverReached({serverTime, receivedAt: Date.now()})),
      );
    };
    return {advanceServerTime};
  };

  test('opens the camera', async () => {
    await launchOnActivity();

    await pressControl(BANNER.name);

    expect(await screen.findByTestId('front-camera')).toBeOnTheScreen();
    expect(screen.queryByRole('button', BANNER)).toBeNull();
  });

  test('leaves the request to Home, which shows it itself', async () => {
    await launchOnActivity();

    await openTab('Home');

    expect(screen.queryByRole('button', BANNER)).toBeNull();
  });

  test('returns five minutes before the deadline after a dismissal', async () => {
    const {advanceServerTime} = await launchOnActivity();
    await pressControl('Dismiss');
    expect(screen.queryByRole('button', BANNER)).toBeNull();

    await advanceServerTime(10);

    expect(screen.getByRole('button', BANNER)).toBeOnTheScreen();
  });

  test('goes away at the deadline', async () => {
    const {advanceServerTime} = await launchOnActivity();

    await advanceServerTime(15);

    expect(screen.queryByRole('button', BANNER)).toBeNull();
  });
});

describe('notice', () => {
  const launchWithPermission = async (permission, routes) => {
    const openSystemSettings = jest.fn();
    const push = Object.assign(createFakePush(), {permission});
    const {server} = await launchApp({
      services: {push, openSystemSettings},
      routes,
    });
    await openSettings();
    return {push, openSystemSettings, server};
  };

  test('a refusal links to the system settings', async () => {
    const {openSystemSettings} = await launchWithPermission('denied');

    await pressControl('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  test('prompts a user who was never asked, and then goes away', async () => {
    const {push} = await launchWithPermission('undetermined');

    await pressControl('Turn on notifications');

    expect(push.permission).toBe('granted');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('turns workout alerts back on', async () => {
    const {server} = await launchWithPermission('granted', {
      'GET /me': createUser({workoutNotif: false}),
      'PATCH /me': createUser(),
    });

    await pressControl('Turn on workout alerts');

    await waitFor(() =>
      expect(server.listRequests('PATCH /me')).toMatchObject([
        {body: {workoutNotif: true}},
      ]),
    );
  });
});

describe('chat alert sheet', () => {
  const ROUTE = `PATCH /leagues/${LEAGUE_ID}/membership`;
  const muteLeague = async route => {
    const app = await launchApp({routes: {[ROUTE]: route}});
    await openSettings();
    await pressControl(/Chat: all messages/);
    await pressControl(/^Muted/, 'radio');
    return app;
  };

  test('shows the new mode before the server has answered', async () => {
    const {server} = await muteLeague(() => new Promise(() => {}));

    expect(screen.getByText('Chat: muted')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.listRequests(ROUTE)).toMatchObject([
        {body: {chatAlertMode: 'muted'}},
      ]),
    );
  });

  test('keeps the new mode over a refetch that predates it', async () => {
    const {store} = await muteLeague(() => new Promise(() => {}));

    await act(() =>
      store.dispatch(
        api.endpoints.getHome.initiate(undefined, {forceRefetch: true}),
      ),
    );

    expect(screen.getByText('Chat: muted')).toBeOnTheScreen();
  });

  test('rolls back and says so when saving fails', async () => {
    await muteLeague(new Failure(500, 'internal'));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByText('Chat: all messages')).toBeOnTheScreen();
  });
});
