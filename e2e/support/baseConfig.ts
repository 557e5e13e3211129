import {existsSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {PROJECT_DIRECTORY} from '../../dev/goServer';
import {TIME_ZONE} from './server';

// In order of preference. The headless shell needs a third less processor time.
const BROWSER_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const findChromium = () => {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
};

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: require.resolve('./globalSetup'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
};
