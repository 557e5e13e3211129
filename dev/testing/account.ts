// Fixtures that the tests of the account screens share.
import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Provider, SignInOptions, User} from '../../src/services/api';
import type {RecordedRequest} from './apiServer';
import {createUser, JONAS} from './factories';
import {openTab, pressControl} from './launchApp';

const createProvider = (id: string, name: string): Provider => ({
  id,
  name,
  kind: id === 'apple' ? 'apple' : 'oidc',
  issuer: `https://${id}.test`,
  clientId: 'sweatproof',
  redirectUrl: 'sweatproof://oauth',
  scopes: ['openid'],
});

export const SIGN_IN_OPTIONS: SignInOptions = {
  providers: [
    createProvider('apple', 'Apple'),
    createProvider('google', 'Google'),
  ],
  termsUrl: 'https://sweatproof.test/terms',
  privacyUrl: 'https://sweatproof.test/privacy',
  contactUrl: 'mailto:help@sweatproof.test',
};

/** The routes of an account that keeps its changes. */
export const createAccountRoutes = (overrides: Partial<User> = {}) => {
  const me = createUser(overrides);
  const updateMe = (update: Partial<User>) => Object.assign(me, update);
  return {
    'GET /auth/providers': SIGN_IN_OPTIONS,
    'GET /me': () => me,
    'PATCH /me': ({body}: RecordedRequest) => updateMe(body as Partial<User>),
    'PUT /me/avatar': () => updateMe({avatarUrl: '/images/avatar'}),
    'DELETE /me/avatar': () => updateMe({avatarUrl: undefined}),
    'GET /me/blocks': () => ({
      people: me.blockedIds.includes(JONAS.id) ? [JONAS] : [],
    }),
    [`PUT /me/blocks/${JONAS.id}`]: () => updateMe({blockedIds: [JONAS.id]}),
    [`DELETE /me/blocks/${JONAS.id}`]: () => updateMe({blockedIds: []}),
  };
};

/** A promise that the test resolves, to hold a response or a service's result. */
export const createDeferred = <Value>() => {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
};

export const openSettings = async () => {
  await pressControl('Profile');
  await pressControl('Settings');
};

export const openMembers = async () => {
  await openTab('League');
  await pressControl('Members');
};

/** Unlike `pressControl`, does not wait for the promise that the button's handler returns. */
export const startPress = async (name: string) => {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
};
