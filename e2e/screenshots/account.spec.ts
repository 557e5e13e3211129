import type {Page} from '@playwright/test';
import {expect, test} from '../support';
import {openMembers, pressButtons} from '../support/account';

const LONGEST_LEAGUE_NAME = 'Wednesday Morning Weightlifting Warriors';

const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();

const scrollToText = (page: Page, text: string) =>
  page
    .getByText(text)
    .filter({visible: true})
    .last()
    .evaluate(element => element.scrollIntoView({block: 'start'}));

const closeSheet = async (page: Page) => {
  await page
    .getByRole('button', {name: 'Close'})
    .click({position: {x: 9, y: 9}});
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** Leaves matching requests unanswered until the returned function drops them. */
const holdRequests = async (page: Page, url: RegExp) => {
  let dropRequests = () => {};
  const dropped = new Promise<void>(resolve => (dropRequests = resolve));
  await page.route(url, route => dropped.then(() => route.abort()));
  return dropRequests;
};

test('signing in', async ({openPhone, captureScreen}) => {
  const page = await openPhone(null);
  const dropRequests = await holdRequests(page, /auth\/providers/);
  await page.reload();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'sign-in-loading');
  dropRequests();
  await waitForText(page, 'Sign-in didn’t load');
  await captureScreen(page, 'sign-in-error');

  // The development server has one provider; an operator lists these two.
  await page.route(/auth\/providers/, async route => {
    const response = await route.fetch();
    const options = await response.json();
    const [provider] = options.providers;
    const providers = [
      {...provider, id: 'apple', kind: 'apple', name: 'Apple'},
      {...provider, name: 'Google'},
    ];
    await route.fulfill({response, json: {...options, providers}});
  });
  await pressButtons(page, 'Retry');
  await waitForText(page, 'Continue with Apple');
  await captureScreen(page, 'sign-in');

  await page.route(/auth\/provider$/, async route =>
    route.fulfill({
      status: 403,
      headers: {'X-Server-Time': String(Date.now())},
      json: {code: 'account_suspended', message: 'the account is suspended'},
    }),
  );
  await pressButtons(page, 'Continue with Google');
  await page.frameLocator('iframe').getByText('Sam Kim').click();
  await waitForText(page, 'Account suspended');
  await captureScreen(page, 'sign-in-suspended');
});

test('a new user', async ({server, openPhone, captureScreen}) => {
  const page = await openPhone(await server.signIn('Alex Rivera'));
  await pressButtons(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-setup-error');
  await page.getByLabel('Display name').fill('Alex Rivera');
  await captureScreen(page, 'profile-setup');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Add photo');
  await (await fileChooser).setFiles(await server.getSamplePhoto());
  await waitForText(page, 'Change photo');
  await captureScreen(page, 'profile-setup-photo');

  await pressButtons(page, 'Continue', 'Profile');
  await waitForText(page, 'No selfies yet');
  await captureScreen(page, 'profile-empty');
  await pressButtons(page, 'Settings', 'Blocked users');
  await waitForText(page, 'Nobody is blocked');
  await captureScreen(page, 'blocked-users-empty');
});

test('an update', async ({server, openPhone, captureScreen}) => {
  const maya = await server.createUser('Maya Okafor');
  const page = await openPhone(maya, {appVersion: '1.1.0'});
  await waitForText(page, 'Got it');
  await captureScreen(page, 'whats-new');
});

test('without a connection', async ({server, openPhone, captureScreen}) => {
  const maya = await server.createUser('Maya Okafor');
  await maya.createLeague({members: [await server.createUser('Sam Kim')]});
  const page = await openPhone(maya);
  await openMembers(page);
  await waitForText(page, 'Sam Kim');
  const dropStatistics = await holdRequests(page, /\/users\//);
  const dropBlocks = await holdRequests(page, /\/me\/blocks/);

  await pressButtons(page, 'Back', 'Profile');
  await captureScreen(page, 'profile-loading');
  await pressButtons(page, 'Settings', 'Blocked users');
  await captureScreen(page, 'blocked-users-loading');
  await page.context().setOffline(true);
  dropStatistics();
  dropBlocks();
  await waitForText(page, 'You’re offline');
  await captureScreen(page, 'blocked-users-error');
  await pressButtons(page, 'Back');
  await captureScreen(page, 'settings-offline');
  await pressButtons(page, 'Back');
  await captureScreen(page, 'profile-offline');
  await pressButtons(page, 'Back', 'Members');
  await captureScreen(page, 'members-offline');
});

test('20 members with the longest names', async ({
  server,
  openPhone,
  captureScreen,
}) => {
  const owner = await server.createUser('Maximiliana Wolfeschlegelstein');
  const members = [];
  for (let index = 10; index < 29; index++) {
    const name =
      index % 2
        ? 'Bartholomew Featherstonehaug'
        : 'Wolfeschlegelsteinhausenberg';
    members.push(await server.createUser(`${name}${index}`));
  }
  await owner.createLeague({name: LONGEST_LEAGUE_NAME, weeklyGoal: 7, members});
  await owner.send('PUT', `/me/blocks/${members[0]?.id}`);
  const page = await openPhone(owner);

  await openMembers(page);
  await waitForText(page, '20 of 20');
  await captureScreen(page, 'members-longest');
  await pressButtons(page, `Options for ${members[2]?.name}`, 'Make owner');
  await waitForText(page, 'Hand over league');
  await captureScreen(page, 'members-hand-over-longest');
  await pressButtons(page, 'Cancel', `${members[0]?.name}`);
  await waitForText(page, 'No selfies yet');
  await captureScreen(page, 'member-profile-longest');
  await members[0]?.send('DELETE', '/me');
  await waitForText(page, 'No longer available');
  await captureScreen(page, 'member-profile-unavailable');

  await owner.send('PUT', `/me/blocks/${members[1]?.id}`);
  await pressButtons(page, 'Back to Home', 'Profile', 'Settings');
  await captureScreen(page, 'settings-longest');
  await pressButtons(page, 'Blocked users');
  await expect(page.getByRole('button', {name: /Unblock Bart/})).toBeVisible();
  await captureScreen(page, 'blocked-users');
});

test.describe('a lived-in account', () => {
  test.use({seeded: true});

  test('profile and settings', async ({server, openPhone, captureScreen}) => {
    const page = await openPhone(await server.signIn('Maya Okafor'));
    await pressButtons(page, 'Profile');
    await waitForText(page, 'Your selfies');
    await expect(page.getByLabel('Loading selfies')).toBeHidden();
    await captureScreen(page, 'profile');
    await scrollToText(page, 'Your selfies');
    await captureScreen(page, 'profile-selfies');
    await pressButtons(page, '.*show another league');
    await captureScreen(page, 'profile-league-picker');
    await closeSheet(page);

    await pressButtons(page, 'Edit profile');
    await page.getByLabel('Display name').fill('Maya O.');
    await captureScreen(page, 'edit-profile');
    await pressButtons(page, 'Back');
    await captureScreen(page, 'edit-profile-discard');

    await pressButtons(page, 'Discard', 'Settings');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await captureScreen(page, 'settings');
    await pressButtons(page, 'Leave league');
    await captureScreen(page, 'settings-leave-picker');
    await pressButtons(page, 'Dawn Patrol');
    await waitForText(page, 'Leave Dawn Patrol?');
    await captureScreen(page, 'settings-leave');
    await pressButtons(page, 'Cancel', 'Sign out');
    await captureScreen(page, 'settings-sign-out');
    await pressButtons(page, 'Cancel');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await scrollToText(page, 'About');
    await captureScreen(page, 'settings-about');
    await pressButtons(page, 'Delete account');
    await captureScreen(page, 'delete-account');
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await captureScreen(page, 'delete-account-confirmed');
  });

  test('members', async ({server, openPhone, captureScreen}) => {
    const page = await openPhone(await server.signIn('Maya Okafor'));
    await openMembers(page);
    await waitForText(page, 'spots taken');
    await captureScreen(page, 'members');
    await pressButtons(page, 'Lena Fischer');
    await waitForText(page, 'Last 12 weeks');
    await captureScreen(page, 'member-profile');

    await pressButtons(page, 'Options$');
    await captureScreen(page, 'member-menu');
    await pressButtons(page, 'Remove from league');
    await captureScreen(page, 'member-remove');
    await pressButtons(page, 'Cancel', 'Options$', 'Report');
    await page.getByRole('radio', {name: 'Spam'}).click();
    await captureScreen(page, 'report');
    await pressButtons(page, 'Send report');
    await waitForText(page, 'Block Lena Fischer?');
    await captureScreen(page, 'block');
  });
});
