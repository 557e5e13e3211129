import axios from 'axios';
import type {PlatformServices} from '../../platform';

const TIMEOUT_MS = 20_000;

/**
 * Reads from the API without the store, which a background task does not have.
 * Resolves to null when nobody is signed in.
 */
export async function getInBackground<Body>(
  services: PlatformServices,
  path: string,
  params?: Record<string, string>,
): Promise<{body: Body} | null> {
  const accessToken = await services.tokenStorage.load();
  if (!accessToken) {
    return null;
  }
  const response = await axios.get<Body>(services.apiUrl + path, {
    params,
    headers: {Authorization: `Bearer ${accessToken}`},
    timeout: TIMEOUT_MS,
  });
  return {body: response.data};
}
