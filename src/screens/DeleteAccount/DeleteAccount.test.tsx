import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DROP_CONNECTION,
  Failure,
  launchApp,
  MAYA,
  pressControl,
  type Route,
} from '../../../dev/testing';
import {
  createAccountRoutes,
  createDeferred,
  openSettings,
  startPress,
} from '../../../dev/testing/account';
import {sessionEnded} from '../../core/actions';
import {api} from '../../services/api';
import {signOut} from '../../services/session/thunks';

const SUCCESS_MESSAGE = 'Your account has been deleted';
const BUTTON = {name: 'Delete my account'};

const typeConfirmation = async (text: string, response: Route = null) => {
  const app = await launchApp({
    routes: {...createAccountRoutes(), 'DELETE /me': response},
  });
  await openSettings();
  await pressControl('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  return app;
};

test.each(['delete', ' Delete ', 'ＤＥＬＥＴＥ'])('%p confirms', async text => {
  await typeConfirmation(text);

  expect(screen.getByRole('button', BUTTON)).toBeEnabled();
});

test.each(['', 'DELET', 'DELETE ME'])('%p does not confirm', async text => {
  await typeConfirmation(text);

  expect(screen.getByRole('button', BUTTON)).toBeDisabled();
});

test('returns to Sign-in with nothing of the account stored', async () => {
  const {services, persistor} = await typeConfirmation('DELETE');

  await pressControl(BUTTON.name);

  await screen.findByRole('button', {name: 'Continue with Apple'});
  await act(() => persistor.flush());
  expect(services.tokenStorage.accessToken).toBeNull();
  expect([...services.storage.items.values()].join()).not.toContain(MAYA.id);
});

test.each([
  ['arrives later', null],
  ['is lost', DROP_CONNECTION],
])(
  'erases the account when the socket is revoked and the response %s',
  async (_case, result) => {
    const response = createDeferred();
    const {services, store} = await typeConfirmation(
      'DELETE',
      () => response.promise,
    );
    await startPress(BUTTON.name);

    await act(async () => services.sockets[0]?.emitClose(4401));
    response.resolve(result);

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
    expect(store.getState().session.userId).toBeNull();
    expect(
      await screen.findByRole('button', {name: 'Continue with Apple'}),
    ).toBeOnTheScreen();
  },
);

test('stays signed in when the server is unreachable', async () => {
  await typeConfirmation('DELETE', DROP_CONNECTION);

  await pressControl(BUTTON.name);

  expect(await screen.findByText(/Can’t reach/)).toBeOnTheScreen();
  expect(screen.getByRole('button', BUTTON)).toBeEnabled();
});

describe('after a lost response', () => {
  const loseResponse = async () => {
    const app = await typeConfirmation('DELETE');
    app.server.isOffline = true;
    await pressControl(BUTTON.name);
    await screen.findByText(/Can’t reach/);
    return app;
  };

  test('a 401 confirms the deletion', async () => {
    const {server, store} = await loseResponse();
    server.routes = {'DELETE /me': new Failure(401, 'unauthenticated')};
    server.isOffline = false;

    await pressControl(BUTTON.name);

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
    expect(store.getState().session.userId).toBeNull();
  });

  test('a 401 confirms nothing once the account has loaded again', async () => {
    const {server, store} = await loseResponse();
    server.isOffline = false;
    await act(() =>
      store.dispatch(
        api.endpoints.getMe.initiate(undefined, {forceRefetch: true}),
      ),
    );

    await act(async () => store.dispatch(sessionEnded()));

    expect(store.getState().session.userId).toBe(MAYA.id);
  });

  test('an offline sign-out reports no deletion', async () => {
    const {store} = await loseResponse();

    await act(() => store.dispatch(signOut()));

    expect(screen.queryByText(SUCCESS_MESSAGE)).toBeNull();
  });
});

test('does not report a deletion when the token had expired', async () => {
  await typeConfirmation('DELETE', new Failure(401, 'unauthenticated'));

  await pressControl(BUTTON.name);

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
  expect(screen.queryByText(SUCCESS_MESSAGE)).toBeNull();
});
