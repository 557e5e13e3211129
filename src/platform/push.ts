import type {Notification} from '../services/api/api.gen';
import type {PermissionStatus, Unsubscribe} from './common';

/** A notification in the system's list, whichever route delivered it. */
export type DisplayedNotification = Pick<
  Notification,
  'id' | 'leagueId' | 'createdAt'
>;

/** The ongoing notification of the user's own workout. */
export interface WorkoutStatus {
  title: string;
  body: string;
  url: string;
  /** The end of the countdown, in epoch milliseconds of the device's clock. */
  endsAt: number;
}

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  /** Prompts for permission if it is undetermined, then registers the device. */
  register(): Promise<PermissionStatus>;
  /** Stops remote notifications until the next `register`. */
  unregister(): void;
  /** Reports the device token after each `register`. Android has none. */
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports the deep link of a tapped notification, also from a cold start. */
  onOpen(listener: (url: string) => void): Unsubscribe;
  display(notification: Notification): Promise<void>;
  listDisplayed(): Promise<DisplayedNotification[]>;
  remove(notificationIds: string[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /**
   * Android only. Starts or updates the foreground service, which keeps the
   * process and its network access alive. Start it while the app is visible.
   */
  showWorkout(status: WorkoutStatus): Promise<void>;
  hideWorkout(): Promise<void>;
}
