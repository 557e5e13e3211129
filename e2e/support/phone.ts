import type {Locator, Page} from '@playwright/test';
import {
  DEVICE_KEYS,
  LINK_PARAMETER,
  type DeviceCommand,
} from '../../dev/preview/protocol';
import type {PermissionStatus} from '../../src/platform';

const LONG_PRESS_MS = 800;

export interface PhoneOptions {
  /** The deep link that launches the app. */
  link?: string;
  appVersion?: string;
  cameraPermission?: PermissionStatus;
}

type DeviceState = Partial<Record<keyof typeof DEVICE_KEYS, string>>;

const setDeviceState = (page: Page, state: DeviceState) =>
  page.evaluate(
    ({keys, values}) => {
      for (const [name, value] of Object.entries(values)) {
        if (value !== undefined) {
          sessionStorage.setItem(keys[name as keyof DeviceState], value);
        }
      }
    },
    {keys: DEVICE_KEYS, values: state},
  );

const sendCommand = (page: Page, command: DeviceCommand) =>
  page.evaluate(message => window.postMessage(message), command);

/** Restarts the app, which keeps its storage. */
export const relaunchApp = async (
  page: Page,
  {link, ...state}: PhoneOptions & DeviceState = {},
) => {
  await setDeviceState(page, state);
  const url = new URL('/', page.url());
  if (link) {
    url.searchParams.set(LINK_PARAMETER, link);
  }
  await page.goto(url.href);
  await page.locator('#root > *').first().waitFor({state: 'attached'});
};

/** Opens a deep link in the running app. */
export const openLink = (page: Page, url: string) =>
  sendCommand(page, {type: 'openLink', url});

/** Simulates leaving the app and returning to it. */
export const enterForeground = (page: Page) =>
  sendCommand(page, {type: 'enterForeground'});

/** Simulates a visit to the system settings. */
export const setCameraPermission = async (
  page: Page,
  cameraPermission: PermissionStatus,
) => {
  await setDeviceState(page, {cameraPermission});
  await enterForeground(page);
};

/** Presses the provider's button and signs in on the issuer's page. */
export const signInThroughIssuer = async (page: Page, name: string) => {
  await page.getByRole('button', {name: /Test Login/}).click();
  const issuerPage = page.frameLocator('iframe[title="Sign in"]');
  await issuerPage.getByLabel('Or any other name').fill(name);
  await issuerPage.getByRole('button', {name: 'Sign in'}).click();
};

export const longPress = (locator: Locator) =>
  locator.click({delay: LONG_PRESS_MS});
