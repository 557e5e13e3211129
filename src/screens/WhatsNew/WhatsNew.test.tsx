import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeLinks} from '../../../dev/fakes';
import {
  createDashboard,
  createRequestedSession,
  createRoutes,
  launchApp,
  LEAGUE_ID,
  openTab,
  pressControl,
} from '../../../dev/testing';
import {createAccountRoutes} from '../../../dev/testing/account';
import {appResumed} from '../../core/actions';
import type {AppStore} from '../../core/types';
import {api} from '../../services/api';
import {HIGHLIGHTS} from './highlights';

const TITLE = {name: 'What’s new'};

const launchUpdate = ({
  seenVersion = '1.0.0',
  appVersion = '1.1.0',
  routes = {},
  services = {},
} = {}) =>
  launchApp({
    routes: {
      ...createAccountRoutes({lastSeenIntroVersion: seenVersion}),
      ...routes,
    },
    services: {appVersion, ...services},
  });

/** Resolves once the queries that decide about the introduction have settled. */
const waitForLaunch = async (store: AppStore) => {
  await screen.findByRole('button', {name: 'Home'});
  await act(() =>
    Promise.all(store.dispatch(api.util.getRunningQueriesThunk())),
  );
};

test('has 2 to 4 cards', () => {
  expect([2, 3, 4]).toContain(HIGHLIGHTS.length);
});

test.each([
  ['1.0.0', '1.1.0'],
  ['1.9.0', '1.10.0'],
])('opens after an update from %s to %s', async (seenVersion, appVersion) => {
  await launchUpdate({seenVersion, appVersion});

  expect(await screen.findByRole('heading', TITLE)).toBeOnTheScreen();
});

test.each(['1.1.0', '1.2.0'])(
  'stays closed in 1.1.0 when the account has seen %s',
  async seenVersion => {
    const {store} = await launchUpdate({seenVersion});

    await waitForLaunch(store);

    expect(screen.queryByRole('heading', TITLE)).toBeNull();
  },
);

test.each(['Got it', 'Close'])(
  '%s stores the version on the account',
  async name => {
    const {server} = await launchUpdate();

    await pressControl(name);

    await waitFor(() =>
      expect(server.listRequests('PATCH /me')[0]?.body).toEqual({
        lastSeenIntroVersion: '1.1.0',
      }),
    );
  },
);

describe('dismissed offline', () => {
  const dismissOffline = async () => {
    const app = await launchUpdate();
    await screen.findByRole('heading', TITLE);
    app.server.isOffline = true;
    await pressControl('Got it');
    await waitFor(() =>
      expect(app.store.getState().connection.isOffline).toBe(true),
    );
    return app;
  };

  test('stays closed after a relaunch', async () => {
    const app = await dismissOffline();

    await waitForLaunch((await app.relaunch()).store);

    expect(screen.queryByRole('heading', TITLE)).toBeNull();
  });

  test('is stored on the account when the connection returns', async () => {
    const {server, store} = await dismissOffline();
    server.isOffline = false;

    await act(async () => store.dispatch(appResumed()));

    await waitFor(() =>
      expect(api.endpoints.getMe.select()(store.getState()).data).toMatchObject(
        {lastSeenIntroVersion: '1.1.0'},
      ),
    );
  });
});

test('does not cover a running selfie request', async () => {
  const dashboard = createDashboard({activeSession: createRequestedSession()});
  const {store} = await launchUpdate({
    routes: {'GET /leagues': createRoutes(dashboard)['GET /leagues']},
  });

  await waitForLaunch(store);

  expect(screen.getByRole('button', {name: 'Take selfie'})).toBeOnTheScreen();
});

test('waits until the user leaves a deep link’s target for Home', async () => {
  const links = createFakeLinks(`sweatproof://leagues/${LEAGUE_ID}`);
  const {store} = await launchUpdate({services: {links}});
  await waitForLaunch(store);
  expect(screen.getByRole('button', {name: 'League'})).toBeSelected();

  await openTab('Home');

  expect(await screen.findByRole('heading', TITLE)).toBeOnTheScreen();
});
