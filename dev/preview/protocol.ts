// What the preview shares with its phone frame and Playwright.

import type {PushCommand} from './pushProtocol';

/** The path under which the preview's own origin serves the Go server. */
export const API_PATH = '/api';

/** The query parameter that holds the deep link of a cold start. */
export const LINK_PARAMETER = 'link';

/** The `sessionStorage` keys of the simulated phone's own state. */
export const DEVICE_KEYS = {
  accessToken: 'device:accessToken',
  appVersion: 'device:appVersion',
  cameraPermission: 'device:cameraPermission',
} as const;

/** Sent to the app's window with `postMessage`. */
export type DeviceCommand =
  {type: 'openLink'; url: string} | {type: 'enterForeground'} | PushCommand;
