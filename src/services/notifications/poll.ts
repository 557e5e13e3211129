import axios from 'axios';
import type {PlatformServices} from '../../platform';
import type {NotificationList} from '../api/api.gen';
import {displayOnce, MAX_DISPLAYED_COUNT} from './display';

const SINCE_KEY = 'notifications.since';
const REQUEST_TIMEOUT = 15_000;

/**
 * Resolves to null when nobody is signed in. It does without the store, so that
 * a headless task neither loads the cache nor opens a socket.
 */
async function fetchNotifications(
  services: PlatformServices,
  since: string,
): Promise<NotificationList | null> {
  const accessToken = await services.tokenStorage.load();
  if (!accessToken) {
    return null;
  }
  const {data, status} = await axios.get<NotificationList>(
    `${services.apiUrl}/me/notifications`,
    {
      params: {since},
      headers: {Authorization: `Bearer ${accessToken}`},
      timeout: REQUEST_TIMEOUT,
      validateStatus: code => code === 200 || code === 401,
    },
  );
  // The user may have signed out during the request.
  return status === 200 && (await services.tokenStorage.load()) ? data : null;
}

/** Makes the next poll start at `serverTime`. */
export const setPollStart = ({storage}: PlatformServices, serverTime: string) =>
  storage.setItem(SINCE_KEY, serverTime);

/**
 * Removes the displayed notifications that the server no longer lists: read,
 * deleted, answered, expired, or from a blocked user or a former league.
 */
export async function removeOutdated(
  services: PlatformServices,
): Promise<void> {
  const displayed = await services.push.listDisplayed();
  if (displayed.length === 0) {
    return;
  }
  const oldestTime = Math.min(
    ...displayed.map(({createdAt}) => Date.parse(createdAt)),
  );
  const list = await fetchNotifications(
    services,
    new Date(oldestTime).toISOString(),
  );
  const currentIds = new Set(list?.notifications.map(({id}) => id));
  await services.push.remove(
    displayed.map(({id}) => id).filter(id => !currentIds.has(id)),
  );
}

/** Displays what arrived since the last poll and still matters. */
export async function pollNotifications(
  services: PlatformServices,
): Promise<void> {
  await removeOutdated(services);
  const since = await services.storage.getItem(SINCE_KEY);
  const list = since && (await fetchNotifications(services, since));
  if (!list) {
    return;
  }
  // Selfie checks come last, so that a busy chat cannot displace them.
  const ordered = [
    ...list.notifications.filter(({channel}) => channel !== 'selfie_checks'),
    ...list.notifications.filter(({channel}) => channel === 'selfie_checks'),
  ];
  for (const notification of ordered.slice(-MAX_DISPLAYED_COUNT)) {
    await displayOnce(services, notification);
  }
  await setPollStart(services, list.nextSince);
}
