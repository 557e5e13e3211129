import {expect, type Page} from '@playwright/test';
import {
  PUSH_KEYS,
  type PushCommand,
  type SentPush,
} from '../../dev/preview/pushProtocol';
import type {PermissionStatus} from '../../src/platform';
import type {
  Notification,
  NotificationType,
} from '../../src/services/api/api.gen';
import type {ServerClient, UserClient} from './apiClient';
import {enterForeground, relaunchApp} from './phone';

const storeValue = (page: Page, key: string, value: string) =>
  page.evaluate(entry => sessionStorage.setItem(entry.key, entry.value), {
    key,
    value,
  });

/** Resolves once the server has the phone's device token. */
export const waitForRegistration = async (page: Page) => {
  // The launch may have sent it already, and each return to the app repeats it.
  const response = page.waitForResponse('**/me/device');
  await enterForeground(page);
  await response;
};

/** What the server has pushed to `user`, oldest first. */
export const listPushes = async (server: ServerClient, user: UserClient) =>
  (await server.send<SentPush[]>('GET', '/dev/pushes'))
    .filter(({userId}) => userId === user.id)
    .map(({notification}) => notification);

/** Resolves to the first push of `type` that `user` was sent. */
export const waitForPush = async (
  server: ServerClient,
  user: UserClient,
  type: NotificationType,
) => {
  const findPush = async () =>
    (await listPushes(server, user)).find(push => push.type === type);
  await expect.poll(findPush).toBeDefined();
  return (await findPush())!;
};

export const tapNotification = (page: Page, {url}: Notification) =>
  page.evaluate(command => window.postMessage(command), {
    type: 'tapNotification',
    url,
  } satisfies PushCommand);

/** Restarts the app as a tap on `notification` would start it. */
export const relaunchFromNotification = async (
  page: Page,
  notification: Pick<Notification, 'url'>,
) => {
  await storeValue(page, PUSH_KEYS.launchUrl, notification.url);
  await relaunchApp(page);
};

/** Simulates a visit to the system settings. */
export const setNotificationPermission = async (
  page: Page,
  permission: PermissionStatus,
) => {
  await storeValue(page, PUSH_KEYS.permission, permission);
  await enterForeground(page);
};
