import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createAccessToken,
  createUser,
  Failure,
  JONAS,
  launchApp,
  MAYA,
} from '../../../dev/testing';
import {api, refreshAll} from '../api';
import {workoutKindChosen} from './preferencesSlice';
import {signOut} from './thunks';

const listStoredText = services => [...services.storage.items.values()].join();

test('a 401 clears the token and returns to Sign-in', async () => {
  const {server, services, store} = await launchApp({
    routes: {'GET /auth/providers': {providers: []}},
  });
  await screen.findByText('Dawn Patrol');

  server.routes['GET /leagues'] = new Failure(401, 'unauthenticated');
  await act(async () => store.dispatch(refreshAll()));

  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
  expect(services.tokenStorage.accessToken).toBeNull();
});

test('a token revoked while the socket is closed is cleared', async () => {
  const {server, services, store} = await launchApp({
    routes: {'GET /auth/providers': {providers: []}},
  });
  await screen.findByText('Dawn Patrol');
  await waitFor(() =>
    expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]),
  );
  await act(async () => services.sockets[0].emitOpen());
  server.routes['GET /me'] = new Failure(401, 'unauthenticated');

  jest.useFakeTimers();
  await act(async () => services.sockets[0].emitClose());
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  jest.useRealTimers();

  await waitFor(() => expect(services.tokenStorage.accessToken).toBeNull());
});

test('the access token is never written to the key-value storage', async () => {
  const {services, persistor} = await launchApp();
  await screen.findByText('Dawn Patrol');

  await act(() => persistor.flush());

  expect(listStoredText(services)).toContain('Dawn Patrol');
  expect(listStoredText(services)).not.toContain(
    services.tokenStorage.accessToken,
  );
});

test('sign-out erases the stored data even when the server is unreachable', async () => {
  const {server, services, store, persistor} = await launchApp();
  await screen.findByText('Dawn Patrol');
  await act(() => persistor.flush());
  server.isOffline = true;

  await act(() => store.dispatch(signOut()));
  await act(() => persistor.flush());

  expect(listStoredText(services)).not.toMatch(
    new RegExp(`Dawn Patrol|Maya|${MAYA.id}`),
  );
});

test('another user does not inherit the stored state', async () => {
  const app = await launchApp();
  await screen.findByText('Dawn Patrol');
  act(() => app.store.dispatch(workoutKindChosen('swim')));
  app.server.routes['GET /me'] = createUser(JONAS);
  await app.services.tokenStorage.save(createAccessToken(JONAS.id));

  const {store} = await app.relaunch();

  await screen.findByText(/, Jonas$/);
  expect(store.getState().preferences.lastWorkoutKind).toBeNull();
});

test('a token that expires within 60 days is renewed at launch', async () => {
  const renewedToken = createAccessToken(MAYA.id, 90);
  const app = await launchApp({
    routes: {'POST /auth/renew': {accessToken: renewedToken}},
  });
  await screen.findByText('Dawn Patrol');
  expect(app.server.listRequests('POST /auth/renew')).toEqual([]);
  await app.services.tokenStorage.save(createAccessToken(MAYA.id, 59));

  const {services} = await app.relaunch();

  await waitFor(() =>
    expect(services.tokenStorage.accessToken).toBe(renewedToken),
  );
});
