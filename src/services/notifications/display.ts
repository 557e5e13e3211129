import type {PlatformServices} from '../../platform';
import type {Notification} from '../api/api.gen';

const SHOWN_IDS_KEY = 'notifications.shownIds';
const MAX_SHOWN_IDS = 200;

/** Past about 24 notifications, some Android versions drop an app's new ones. */
export const MAX_DISPLAYED_COUNT = 20;

type DisplayServices = Pick<PlatformServices, 'push' | 'storage'>;

let lastDisplay: Promise<unknown> = Promise.resolve();

async function removeOverflow({push}: DisplayServices): Promise<void> {
  const displayed = await push.listDisplayed();
  displayed.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  await push.remove(displayed.slice(MAX_DISPLAYED_COUNT - 1).map(({id}) => id));
}

async function displayIfNew(
  services: DisplayServices,
  notification: Notification,
): Promise<void> {
  const {push, storage} = services;
  const shownIds: string[] = JSON.parse(
    (await storage.getItem(SHOWN_IDS_KEY)) ?? '[]',
  );
  if (
    shownIds.includes(notification.id) ||
    (await push.getPermission()) !== 'granted'
  ) {
    return;
  }
  await removeOverflow(services);
  await push.display(notification);
  await storage.setItem(
    SHOWN_IDS_KEY,
    JSON.stringify([...shownIds, notification.id].slice(-MAX_SHOWN_IDS)),
  );
}

/**
 * Displays a notification unless another route already has. Calls run in turn,
 * because two routes can deliver one notification at the same moment.
 */
export function displayOnce(
  services: DisplayServices,
  notification: Notification,
): Promise<void> {
  const display = lastDisplay.then(() => displayIfNew(services, notification));
  lastDisplay = Promise.allSettled([display]);
  return display;
}

/** Removes every notification and the record of what was shown. */
export async function eraseDisplayed({
  push,
  storage,
}: DisplayServices): Promise<void> {
  await lastDisplay;
  await push.remove((await push.listDisplayed()).map(({id}) => id));
  await storage.removeItem(SHOWN_IDS_KEY);
}
