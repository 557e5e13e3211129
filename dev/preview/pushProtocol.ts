// What the preview's push service shares with its phone frame and Playwright.
import type {Notification} from '../../src/services/api/api.gen';

/** `sessionStorage` keys. */
export const PUSH_KEYS = {
  permission: 'device:notificationPermission',
  token: 'device:pushToken',
  /** The link of the notification whose tap launches the app. */
  launchUrl: 'device:launchNotificationUrl',
} as const;

/** Sent to the app's window with `postMessage`. */
export type PushCommand = {type: 'tapNotification'; url: string};

/** An entry of `GET /dev/pushes`. */
export interface SentPush {
  deviceToken: string;
  userId: string;
  notification: Notification;
  badgeCount: number;
  expiresAt: string;
}
