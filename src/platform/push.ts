import type {PermissionStatus, Unsubscribe} from './common';

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  /** Prompts for permission if it is undetermined, then registers the device. */
  register(): Promise<PermissionStatus>;
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports the deep link of a tapped notification, also from a cold start. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}
