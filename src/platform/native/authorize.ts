import {appleAuth} from '@invertase/react-native-apple-authentication';
import {jwtDecode} from 'jwt-decode';
import {authorize as runAuthorizationFlow} from 'react-native-app-auth';
import {v4 as createUuid} from 'uuid';
import type {ProviderCredentials} from '..';
import type {Provider} from '../../services/api/api.gen';

const CONNECTION_TIMEOUT_SECONDS = 15;

// AppAuth has no error code for a closed browser. Android's message is fixed;
// iOS localizes its message around the error's domain and number.
const BROWSER_CLOSED_PATTERN =
  /^User cancelled flow$|org\.openid\.appauth\.general\D*-3\b/;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error && 'code' in error)) {
    return false;
  }
  return (
    error.code === appleAuth.Error.CANCELED ||
    error.code === 'access_denied' ||
    BROWSER_CLOSED_PATTERN.test(error.message)
  );
}

async function authorizeWithApple(nonce: string): Promise<ProviderCredentials> {
  const {identityToken, authorizationCode, fullName} =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME],
      nonce,
    });
  if (!identityToken) {
    throw new Error('Sign in with Apple returned no identityToken.');
  }
  const name = [fullName?.givenName, fullName?.familyName]
    .filter(Boolean)
    .join(' ');
  return {
    idToken: identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    suggestedName: name || undefined,
  };
}

async function authorizeInBrowser(
  {issuer, clientId, redirectUrl, scopes}: Provider,
  nonce: string,
): Promise<ProviderCredentials> {
  const {idToken} = await runAuthorizationFlow({
    issuer,
    clientId,
    redirectUrl,
    scopes,
    usePKCE: true,
    additionalParameters: {nonce},
    connectionTimeoutSeconds: CONNECTION_TIMEOUT_SECONDS,
    dangerouslyAllowInsecureHttpRequests:
      __DEV__ && issuer.startsWith('http://'),
  });
  return {
    idToken,
    nonce,
    suggestedName: jwtDecode<{name?: string}>(idToken).name,
  };
}

export async function authorize(
  provider: Provider,
): Promise<ProviderCredentials | null> {
  const nonce = createUuid();
  try {
    return provider.kind === 'apple'
      ? await authorizeWithApple(nonce)
      : await authorizeInBrowser(provider, nonce);
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}
