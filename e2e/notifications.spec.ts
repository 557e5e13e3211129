import type {Page} from '@playwright/test';
import type {League} from '../src/services/api/api.gen';
import {
  expect,
  openLink,
  relaunchFromNotification,
  setNotificationPermission,
  signInThroughIssuer,
  tapNotification,
  test as baseTest,
  waitForPush,
  waitForRegistration,
  type UserClient,
} from './support';

interface Fixtures {
  maya: UserClient;
  jonas: UserClient;
  /** Jonas is in two of Maya's leagues, and this is not his first. */
  league: League;
  /** The phone of Jonas, whose device token the server has. */
  jonasPage: Page;
}

const test = baseTest.extend<Fixtures>({
  maya: async ({server}, provide) =>
    provide(await server.createUser('Maya Okafor')),
  jonas: async ({server}, provide) =>
    provide(await server.createUser('Jonas Richter')),
  league: [
    async ({maya, jonas}, provide) => {
      await maya.createLeague({name: 'Office Lifters', members: [jonas]});
      await provide(await maya.createLeague({members: [jonas]}));
    },
    {auto: true},
  ],
  jonasPage: async ({jonas, openPhone}, provide) => {
    const page = await openPhone(jonas);
    await waitForRegistration(page);
    await provide(page);
  },
});

test('a cold-start tap opens and highlights an uncached message 500 back', async ({
  server,
  maya,
  jonas,
  league,
  jonasPage: page,
}) => {
  await page.goto(new URL('/oauth.html', page.url()).href);
  await maya.sendMessage(league, 'The key is under the mat');
  const push = await waitForPush(server, jonas, 'message.new');
  for (let index = 0; index < 500; index++) {
    if (index % 50 === 0) {
      // Refills the sender's write limit.
      await server.advanceClock({seconds: 10});
    }
    await maya.sendMessage(league, `Later message ${index}`);
  }

  await relaunchFromNotification(page, push);

  const message = page.getByTestId('highlighted-message');
  await expect(message).toContainText('The key is under the mat');
  await expect(message).toBeInViewport();
});

test('a cold-start tap on a request opens the camera, and closing it leads Home', async ({
  server,
  maya,
  jonas,
  league,
  jonasPage: page,
}) => {
  await maya.requestSelfie(await jonas.startSession(league));

  await relaunchFromNotification(
    page,
    await waitForPush(server, jonas, 'request.created'),
  );

  await expect(page.getByTestId('front-camera')).toBeVisible();
  await page.getByRole('button', {name: 'Close'}).click();
  await expect(page.getByRole('tab', {name: 'Home'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('the reminder arrives five minutes before the deadline', async ({
  server,
  maya,
  jonas,
  league,
  openPhone,
}) => {
  await waitForRegistration(await openPhone(jonas));
  await maya.requestSelfie(await jonas.startSession(league));

  await server.advanceClock({minutes: 10});

  expect(await waitForPush(server, jonas, 'request.reminder')).toMatchObject({
    title: '5 minutes left for your selfie',
  });
});

test('a tap on a started workout leaves a pushed screen for that league', async ({
  server,
  maya,
  jonas,
  league,
  jonasPage: page,
}) => {
  await page.getByRole('button', {name: 'Profile'}).click();
  await maya.startSession(league, 'run');

  await tapNotification(
    page,
    await waitForPush(server, jonas, 'session.started'),
  );

  await expect(
    page.getByRole('button', {name: /^Request selfie/}),
  ).toBeVisible();
  await expect(page.getByRole('tab', {name: 'League'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a selfie link waits for sign-in', async ({
  maya,
  jonas,
  league,
  openPhone,
}) => {
  const selfie = await maya.submitSelfie(
    await jonas.requestSelfie(await maya.startSession(league)),
  );
  const page = await openPhone(null, {
    link: `sweatproof://selfies/${selfie.id}`,
  });

  await signInThroughIssuer(page, jonas.name);

  await expect(page.getByRole('button', {name: 'Approve'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('an invite link waits for sign-in and profile setup', async ({
  league,
  openPhone,
}) => {
  const page = await openPhone(null, {
    link: `sweatproof://invite/${league.inviteCode}`,
  });

  await signInThroughIssuer(page, 'Alex Rivera');
  await page.getByLabel('Display name').fill('Alex');
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByLabel('Invite code')).toHaveValue(league.inviteCode!);
});

test('every link into a league shows "No longer available" to an outsider', async ({
  server,
  maya,
  jonas,
  league,
  openPhone,
}) => {
  const session = await jonas.requestSelfie(await maya.startSession(league));
  const paths = [
    `requests/${session.request!.id}`,
    `selfies/${(await maya.submitSelfie(session)).id}`,
    `leagues/${league.id}/messages/${(await maya.sendMessage(league, 'Hi')).id}`,
    `leagues/${league.id}`,
  ];
  const page = await openPhone(await server.createUser('Alex Rivera'));

  for (const path of paths) {
    await expect(
      page.getByRole('button', {name: 'Create league'}),
    ).toBeVisible();
    await openLink(page, `sweatproof://${path}`);
    await expect(
      page.getByRole('heading', {name: 'No longer available'}),
    ).toBeVisible();
    await page.getByRole('button', {name: 'Back to Home'}).click();
  }
});

test('a refusal after joining shows at Start Workout until the system allows notifications', async ({
  server,
  league,
  openPhone,
}) => {
  const page = await openPhone(await server.createUser('Alex Rivera'));
  await setNotificationPermission(page, 'undetermined');
  await openLink(page, `sweatproof://invite/${league.inviteCode}`);
  await page.getByRole('button', {name: /^Join (?!with)/}).click();

  await page.getByRole('button', {name: 'Don’t allow'}).click();

  await page.getByRole('button', {name: 'Start Workout'}).click();
  await page.getByRole('button', {name: 'Open phone settings'}).click();
  await page.getByRole('button', {name: 'Allow notifications'}).click();
  await expect(page.getByText('Notifications are off')).toBeHidden();
});

test('the phone frame lists a push and simulates its tap', async ({
  maya,
  jonas,
  league,
  jonasPage: page,
}) => {
  await maya.requestSelfie(await jonas.startSession(league));
  await page.setViewportSize({width: 1200, height: 900});
  await page.reload();

  await page
    .getByRole('article', {name: 'Maya Okafor wants proof'})
    .getByRole('button', {name: 'Tap with the app closed'})
    .click();

  await expect(
    page.frameLocator('iframe').getByTestId('front-camera'),
  ).toBeVisible();
});
