import {defineConfig} from '@playwright/test';
import {baseConfig} from '../support/baseConfig';

export default defineConfig(baseConfig, {
  use: {
    deviceScaleFactor: 2,
    launchOptions: {
      ...baseConfig.use?.launchOptions,
      // The headless shell's hinting spaces letters unevenly.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {name: 'small', use: {viewport: {width: 320, height: 568}}},
  ],
});
