import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createAccessToken,
  createUser,
  DROP_CONNECTION,
  Failure,
  launchApp,
  MAYA,
  pressControl,
} from '../../../dev/testing';
import {
  createAccountRoutes,
  createDeferred,
  SIGN_IN_OPTIONS,
  startPress,
} from '../../../dev/testing/account';

const launchSignedOut = ({
  routes = {},
  services = {},
  user = createUser(),
} = {}) =>
  launchApp({
    isSignedIn: false,
    services,
    routes: {
      ...createAccountRoutes(user),
      'POST /auth/provider': {accessToken: createAccessToken(MAYA.id), user},
      ...routes,
    },
  });

const getButton = (name: string) => screen.getByRole('button', {name});

test('a returning user goes to Home with the chosen provider', async () => {
  const {server} = await launchSignedOut();

  await pressControl('Continue with Google');

  expect(await screen.findByRole('button', {name: 'Home'})).toBeSelected();
  expect(server.listRequests('POST /auth/provider')[0]?.body).toMatchObject({
    providerId: 'google',
  });
});

test('a new user gets Profile setup with the name from the provider', async () => {
  await launchSignedOut({
    user: createUser({displayName: ''}),
    services: {
      authorize: async () => ({
        idToken: 'id-token',
        nonce: 'nonce',
        suggestedName: 'Maya Okafor',
      }),
    },
  });

  await pressControl('Continue with Apple');

  expect(await screen.findByDisplayValue('Maya Okafor')).toBeOnTheScreen();
});

test('a running sign-in shows a spinner and disables the other provider', async () => {
  await launchSignedOut({
    services: {authorize: () => createDeferred().promise},
  });

  await startPress('Continue with Apple');

  expect(getButton('Continue with Apple')).toBeBusy();
  expect(getButton('Continue with Google')).toBeDisabled();
});

test('time in the provider’s own UI does not count toward the timeout', async () => {
  const authorization = createDeferred();
  await launchSignedOut({services: {authorize: () => authorization.promise}});
  await screen.findByRole('button', {name: 'Continue with Apple'});
  jest.useFakeTimers();
  await startPress('Continue with Apple');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  jest.useRealTimers();

  await act(async () =>
    authorization.resolve({idToken: 'id-token', nonce: 'nonce'}),
  );

  expect(await screen.findByRole('button', {name: 'Home'})).toBeOnTheScreen();
});

test('cancelling in the provider’s UI sends nothing', async () => {
  const {server} = await launchSignedOut({
    services: {authorize: async () => null},
  });

  await pressControl('Continue with Apple');

  expect(getButton('Continue with Google')).toBeEnabled();
  expect(server.listRequests('POST /auth/provider')).toEqual([]);
});

test.each([
  ['refused', new Failure(401, 'sign_in_refused'), /Sign-in didn’t work/],
  ['unreachable', DROP_CONNECTION, /Can’t reach Sweatproof/],
])(
  'a sign-in that is %s shows a toast and stays on Sign-in',
  async (_name, response, message) => {
    await launchSignedOut({routes: {'POST /auth/provider': response}});

    await pressControl('Continue with Apple');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getButton('Continue with Apple')).toBeEnabled();
  },
);

test('an error of the provider’s library shows a toast', async () => {
  await launchSignedOut({
    services: {authorize: () => Promise.reject(new Error('invalid_grant'))},
  });

  await pressControl('Continue with Apple');

  expect(await screen.findByText(/Sign-in didn’t work/)).toBeOnTheScreen();
});

test('a suspension is explained', async () => {
  await launchSignedOut({
    routes: {'POST /auth/provider': new Failure(403, 'account_suspended')},
  });

  await pressControl('Continue with Apple');

  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
});

test('Retry loads providers that failed to load', async () => {
  const {server} = await launchSignedOut({
    routes: {'GET /auth/providers': DROP_CONNECTION},
  });
  await screen.findByText('Sign-in didn’t load');
  server.routes['GET /auth/providers'] = SIGN_IN_OPTIONS;

  await pressControl('Retry');

  expect(
    await screen.findByRole('button', {name: 'Continue with Apple'}),
  ).toBeOnTheScreen();
});

test.each([
  ['Terms', SIGN_IN_OPTIONS.termsUrl],
  ['Privacy', SIGN_IN_OPTIONS.privacyUrl],
  ['Contact us', SIGN_IN_OPTIONS.contactUrl],
])('the %s link opens the operator’s address', async (name, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchSignedOut();

  await pressControl(name, 'link');

  expect(openUrl).toHaveBeenLastCalledWith(url);
});

test('without a mail app the contact address is shown', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  await launchSignedOut();

  await pressControl('Contact us', 'link');

  expect(
    await screen.findByText('Couldn’t open help@sweatproof.test'),
  ).toBeOnTheScreen();
});
