import axios from 'axios';
import type {ProviderCredentials} from '../../src/platform';
import type {Provider} from '../../src/services/api/api.gen';
import {showSystemSheet} from './systemSheet';

const createCodeChallenge = async (verifier: string) => {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(verifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
};

/** Resolves to the query of the redirect, which is empty on cancellation. */
const showAuthorizationPage = async (title: string, url: string) => {
  const frame = Object.assign(document.createElement('iframe'), {
    title,
    src: url,
  });
  let redirectQuery = '';
  frame.onload = () => {
    // The document is null while the frame shows the issuer's origin.
    if (frame.contentDocument) {
      redirectQuery = frame.contentDocument.location.search;
      frame.closest('dialog')?.close();
    }
  };
  await showSystemSheet({title, content: frame, actions: ['Cancel']});
  return new URLSearchParams(redirectQuery);
};

/** Runs the authorization code flow with PKCE, as the phone's library does. */
export const authorize = async (
  provider: Provider,
): Promise<ProviderCredentials | null> => {
  const {data: discovery} = await axios.get<{
    authorization_endpoint: string;
    token_endpoint: string;
  }>(`${provider.issuer}/.well-known/openid-configuration`);
  const nonce = crypto.randomUUID();
  const verifier = crypto.randomUUID() + crypto.randomUUID();
  const client = {
    client_id: provider.clientId,
    redirect_uri: `${window.location.origin}/oauth.html`,
  };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: provider.scopes.join(' '),
    nonce,
    code_challenge: await createCodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  const redirectQuery = await showAuthorizationPage(
    'Sign in',
    `${discovery.authorization_endpoint}?${query}`,
  );
  const code = redirectQuery.get('code');
  if (code === null) {
    return null;
  }
  const {data: tokens} = await axios.post<{id_token: string}>(
    discovery.token_endpoint,
    new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
    }),
  );
  return {idToken: tokens.id_token, nonce};
};
