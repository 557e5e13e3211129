import path from 'node:path';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {PROJECT_DIRECTORY} from '../../dev/goServer';
import {ServerClient, type UserClient} from './apiClient';
import {relaunchApp, type PhoneOptions} from './phone';
import {saveScreenshot} from './screenshot';
import {prepareSeedTemplate} from './seedTemplate';
import {DataSet, startPreview, startServer} from './server';

// The browser's own reports, which a phone does not make.
const BROWSER_MESSAGES = [
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_)/,
  /^WebSocket connection to .* failed/,
  /^Animated: `useNativeDriver` is not supported/,
  /^Blocked aria-hidden on an element/,
];

interface TestFixtures {
  /** Option: start from the development seed. */
  seeded: boolean;
  /** Option: a console error or warning that does not fail the test. */
  expectedConsoleMessage: RegExp | undefined;
  server: ServerClient;
  /** Launches the app on a new phone, signed out if `user` is null. */
  openPhone(user: UserClient | null, options?: PhoneOptions): Promise<Page>;
  /** Writes screenshots/<project>/<name>.png. */
  captureScreen(page: Page, name: string): Promise<void>;
}

export const test = baseTest.extend<TestFixtures>({
  seeded: [false, {option: true}],
  expectedConsoleMessage: [undefined, {option: true}],

  server: [
    async ({seeded, request}, provide, testInfo) => {
      const dataSet = new DataSet({
        DEV_SEED: 'false',
        DEV_TEMPLATE: seeded
          ? await prepareSeedTemplate(testInfo.project.outputDir)
          : '',
      });
      try {
        const server = await startServer(dataSet);
        await provide(new ServerClient(server.url, request));
        await server.stop();
        await testInfo.attach('server log', {body: server.getLog()});
      } finally {
        await dataSet.runCommand('drop');
      }
    },
    {timeout: 300_000},
  ],

  openPhone: async ({browser, server, expectedConsoleMessage}, provide) => {
    const preview = await startPreview(server.url);
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', event => problems.push(`${event.error().stack}`));
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          problems.push(message.text());
        }
      });
      const page = await context.newPage();
      // An empty page of the preview's origin gives access to its storage.
      await page.goto(`${preview.url}oauth.html`);
      await relaunchApp(page, {...options, accessToken: user?.accessToken});
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    await preview.stop();
    const allowedPatterns = [...BROWSER_MESSAGES, expectedConsoleMessage];
    expect(
      problems.filter(text => !allowedPatterns.some(item => item?.test(text))),
      'console errors and warnings',
    ).toEqual([]);
  },

  captureScreen: ({}, provide, {project}) =>
    provide((page, name) =>
      saveScreenshot(
        page,
        path.join(
          PROJECT_DIRECTORY,
          'screenshots',
          project.name,
          `${name}.png`,
        ),
      ),
    ),
});
