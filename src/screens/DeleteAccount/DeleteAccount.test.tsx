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

test('does not report a deletion when the token had expired', async () => {
  await typeConfirmation('DELETE', new Failure(401, 'unauthenticated'));

  await pressControl(BUTTON.name);

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
  expect(screen.queryByText(SUCCESS_MESSAGE)).toBeNull();
});
