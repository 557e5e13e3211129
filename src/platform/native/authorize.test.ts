import {appleAuth} from '@invertase/react-native-apple-authentication';
import {authorize as runAuthorizationFlow} from 'react-native-app-auth';
import {authorize} from './authorize';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {FULL_NAME: 1},
    performRequest: jest.fn(),
  },
}));

const provider = {
  kind: 'oidc',
  issuer: 'https://issuer.example.com',
  clientId: 'client',
  redirectUrl: 'app.sweatproof:/oauth',
  scopes: ['openid', 'profile'],
};

function createIdToken(claims) {
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.c2ln`;
}

function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}

describe('an OIDC provider', () => {
  const idToken = createIdToken({name: 'Zoë 山田'});

  beforeEach(() => {
    global.__DEV__ = true;
    runAuthorizationFlow.mockResolvedValue({idToken});
  });

  test("starts a PKCE flow with the provider's settings", async () => {
    await authorize(provider);

    expect(runAuthorizationFlow.mock.lastCall[0]).toMatchObject({
      issuer: provider.issuer,
      clientId: provider.clientId,
      redirectUrl: provider.redirectUrl,
      scopes: provider.scopes,
      usePKCE: true,
    });
  });

  test('returns the ID token with the nonce of the request', async () => {
    const credentials = await authorize(provider);

    const {nonce} = runAuthorizationFlow.mock.lastCall[0].additionalParameters;
    expect(credentials).toMatchObject({idToken, nonce});
  });

  test('uses a new nonce for each attempt', async () => {
    const {nonce} = await authorize(provider);

    expect((await authorize(provider)).nonce).not.toBe(nonce);
  });

  test("suggests the ID token's name", async () => {
    expect((await authorize(provider)).suggestedName).toBe('Zoë 山田');
  });

  test.each([
    ['http://localhost:9400', true, true],
    ['http://localhost:9400', false, false],
    ['https://issuer.example.com', true, false],
  ])(
    'with issuer %s and debug=%s, allows HTTP: %s',
    async (issuer, isDebugBuild, expected) => {
      global.__DEV__ = isDebugBuild;

      await authorize({...provider, issuer});

      expect(runAuthorizationFlow.mock.lastCall[0]).toMatchObject({
        dangerouslyAllowInsecureHttpRequests: expected,
      });
    },
  );

  test.each([
    ['authentication_error', 'User cancelled flow'],
    [
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ],
    [
      'authentication_failed',
      'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
    ],
    ['access_denied', 'The user denied the request'],
  ])('resolves to null on %s: %s', async (code, message) => {
    runAuthorizationFlow.mockRejectedValue(createNativeError(code, message));

    expect(await authorize(provider)).toBeNull();
  });

  test('rejects on a network error', async () => {
    const error = createNativeError(
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -5.)',
    );
    runAuthorizationFlow.mockRejectedValue(error);

    await expect(authorize(provider)).rejects.toBe(error);
  });
});

describe('Apple', () => {
  const appleProvider = {...provider, kind: 'apple'};
  const response = {
    identityToken: 'identity-token',
    authorizationCode: 'code',
    fullName: {givenName: 'Maya', familyName: 'Okafor'},
  };

  test('returns the tokens, the name and the unhashed nonce', async () => {
    appleAuth.performRequest.mockResolvedValue(response);

    expect(await authorize(appleProvider)).toEqual({
      idToken: 'identity-token',
      authorizationCode: 'code',
      nonce: appleAuth.performRequest.mock.lastCall[0].nonce,
      suggestedName: 'Maya Okafor',
    });
  });

  test('suggests no name after the first authorization', async () => {
    appleAuth.performRequest.mockResolvedValue({
      ...response,
      fullName: {givenName: null, familyName: null},
    });

    expect((await authorize(appleProvider)).suggestedName).toBeUndefined();
  });

  test('resolves to null when the sheet is dismissed', async () => {
    appleAuth.performRequest.mockRejectedValue(createNativeError('1001', ''));

    expect(await authorize(appleProvider)).toBeNull();
  });

  test('rejects a response without an identity token', async () => {
    appleAuth.performRequest.mockResolvedValue({
      ...response,
      identityToken: null,
    });

    await expect(authorize(appleProvider)).rejects.toThrow('identityToken');
  });
});
