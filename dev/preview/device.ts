import {version} from '../../package.json';
import type {PermissionStatus} from '../../src/platform';
import {DEVICE_KEYS} from './protocol';

export const getCameraPermission = () =>
  (sessionStorage.getItem(DEVICE_KEYS.cameraPermission) ??
    'granted') as PermissionStatus;

export const setCameraPermission = (permission: PermissionStatus) =>
  sessionStorage.setItem(DEVICE_KEYS.cameraPermission, permission);

export const getAppVersion = () =>
  sessionStorage.getItem(DEVICE_KEYS.appVersion) ?? version;

/** Makes `AppState` report "background" and then "active". */
export const enterForeground = () => {
  const dispatchChange = () =>
    document.dispatchEvent(new Event('visibilitychange'));
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  dispatchChange();
  Reflect.deleteProperty(document, 'visibilityState');
  dispatchChange();
};
