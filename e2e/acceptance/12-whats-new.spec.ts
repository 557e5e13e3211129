import type {User} from '../../src/services/api/api.gen';
import {expect, relaunchApp, test} from '../support';
import {pressButtons} from '../support/account';

const NEXT_VERSION = '99.0.0';

test('acceptance 12: the introduction shows once after an update', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createUser('Maya Okafor');
  const page = await openPhone(maya);
  const intro = page.getByRole('heading', {name: 'What’s new'});
  await expect(page.getByRole('button', {name: 'Create league'})).toBeVisible();

  await relaunchApp(page, {appVersion: NEXT_VERSION});
  await expect(intro).toBeVisible();
  await pressButtons(page, 'Got it');
  await expect
    .poll(() => maya.send<User>('GET', '/me'))
    .toMatchObject({lastSeenIntroVersion: NEXT_VERSION});

  // This league can appear only after the refresh that precedes an introduction.
  await page.goto(new URL('oauth.html', page.url()).href);
  await maya.createLeague();
  await relaunchApp(page);
  await expect(page.getByRole('button', {name: /Dawn Patrol/})).toBeVisible();
  await expect(intro).toBeHidden();
});
