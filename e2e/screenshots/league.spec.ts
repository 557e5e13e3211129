import type {Page} from '@playwright/test';
import {expect, openLink, relaunchApp, test} from '../support';
import {createPair, getButton, getVisibleText, openTab} from '../support/steps';

const closeSheet = (page: Page) =>
  getButton(page, 'Close').click({position: {x: 8, y: 8}});

const scrollTo = (page: Page, name: RegExp) =>
  getButton(page, name).evaluate(element => element.scrollIntoView());

test('first league', async ({server, openPhone, captureScreen}) => {
  const page = await openPhone(await server.createUser('Maya Okafor'));
  await expect(getButton(page, 'Join with code')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openTab(page, 'League');
  await captureScreen(page, 'league-none');
  await openTab(page, 'Activity');
  await captureScreen(page, 'activity-none');

  await getButton(page, 'Join with code').click();
  await captureScreen(page, 'join');
  await page.getByLabel('Invite code').fill('abc 234');
  await getButton(page, 'Find league').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'join-error');
  const league = await (
    await server.createUser('Sam Kim')
  ).createLeague({name: 'Office Lifters'});
  await page.getByLabel('Invite code').fill(league.inviteCode!);
  await getButton(page, 'Find league').click();
  await expect(getButton(page, 'Join league')).toBeVisible();
  await captureScreen(page, 'join-preview');
  await getButton(page, 'Back').click();

  await getButton(page, 'Create league').click();
  await getButton(page, 'Create league').click();
  await captureScreen(page, 'create-league-error');
  await page.getByLabel('League name').fill('Dawn Patrol');
  await captureScreen(page, 'create-league');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'discard-changes');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Create league').click();
  await expect(getButton(page, 'Share invite')).toBeVisible();
  await captureScreen(page, 'invite');
  await getButton(page, 'Go to league').click();
  await expect(getButton(page, 'Start Workout')).toBeVisible();
  await captureScreen(page, 'league-new');
  await openTab(page, 'Activity');
  await page.getByRole('radio', {name: 'Approved selfies'}).click();
  await expect(getVisibleText(page, 'No approved selfies')).toBeVisible();
  await captureScreen(page, 'activity-empty');
});

test.describe('seeded', () => {
  test.use({seeded: true});

  test('lived-in league', async ({server, openPhone, captureScreen}) => {
    const page = await openPhone(await server.signIn('Maya Okafor'));
    await expect(getButton(page, /^Dawn Patrol/)).toBeVisible();
    await captureScreen(page, 'home');
    await getButton(page, /^Review/).click();
    await captureScreen(page, 'selfie-review');
    await getButton(page, 'Reject').click();
    await captureScreen(page, 'selfie-reject');
    await closeSheet(page);
    await getButton(page, 'More actions').click();
    await captureScreen(page, 'selfie-menu');
    await closeSheet(page);
    await getButton(page, 'Approve').click();
    await page.getByLabel('Add a comment').fill('Looking strong!');
    await getButton(page, 'Send comment').click();
    await expect(getVisibleText(page, 'Looking strong!')).toBeVisible();
    await captureScreen(page, 'selfie-approved');
    await getButton(page, /^Actions for Maya/).click();
    await captureScreen(page, 'comment-delete');
    await closeSheet(page);
    await getButton(page, 'Back').click();

    await getButton(page, /^Dawn Patrol/).click();
    await captureScreen(page, 'league');
    await getButton(page, /switch league$/).click();
    await captureScreen(page, 'league-switcher');
    await closeSheet(page);
    await getButton(page, /, counted$/)
      .first()
      .click();
    await captureScreen(page, 'league-day');
    await closeSheet(page);
    await getButton(page, 'Start Workout').click();
    await page.getByRole('radio', {name: 'Run'}).click();
    await captureScreen(page, 'start-workout');
    await closeSheet(page);
    await scrollTo(page, /^Away weeks/);
    await captureScreen(page, 'league-end');
    await getButton(page, /^Away weeks/).click();
    await page.getByRole('switch', {name: 'Next week'}).click();
    await captureScreen(page, 'away-weeks');
    await closeSheet(page);
    await getButton(page, /^League settings/).click();
    await captureScreen(page, 'league-settings');
    await getButton(page, 'Get a new code').click();
    await captureScreen(page, 'league-new-code');
    await closeSheet(page);
    await getButton(page, 'Back').click();
    await getButton(page, /^Past weeks/).click();
    await expect(getButton(page, 'Previous week')).toBeVisible();
    await captureScreen(page, 'past-week');
    await getButton(page, 'Back').click();
    await openTab(page, 'Activity');
    await captureScreen(page, 'activity');

    await server.advanceClock({days: 3});
    await relaunchApp(page);
    await openTab(page, 'League');
    await expect(getVisibleText(page, 'Last week')).toBeVisible();
    await captureScreen(page, 'league-recap');
    await page.context().setOffline(true);
    await captureScreen(page, 'league-offline');
  });

  test('selfie check', async ({server, openPhone, captureScreen}) => {
    const maya = await server.signIn('Maya Okafor');
    const priya = await server.signIn('Priya Nair');
    const league = await maya.findLeague('Dawn Patrol');
    const session = await maya.startSession(league, 'gym');
    const page = await openPhone(maya);
    await getButton(page, /^Dawn Patrol/).click();
    await captureScreen(page, 'league-in-progress');
    await priya.requestSelfie(session);
    await server.advanceClock({minutes: 2, seconds: 19});
    await relaunchApp(page, {cameraPermission: 'denied'});
    await expect(getButton(page, 'Take selfie')).toBeVisible();
    await captureScreen(page, 'home-requested');
    await openTab(page, 'League');
    await captureScreen(page, 'league-requested');
    await getButton(page, 'Take selfie').click();
    await captureScreen(page, 'capture-denied');

    await relaunchApp(page, {cameraPermission: 'granted'});
    await getButton(page, 'Take selfie').click();
    await captureScreen(page, 'capture');
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, 'Submit')).toBeVisible();
    await captureScreen(page, 'capture-preview');
    await page.context().setOffline(true);
    await getButton(page, 'Submit').click();
    await captureScreen(page, 'capture-retrying');
    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'In review')).toBeVisible();
    await captureScreen(page, 'selfie-own');

    await priya.reviewSelfie((await priya.getHome()).pendingReviews.at(-1)!);
    await getButton(page, 'Back').click();
    await openTab(page, 'League');
    await captureScreen(page, 'league-goal-met');
  });
});

test('failures', async ({server, openPhone, captureScreen}) => {
  const {maya, jonas, league} = await createPair(server);
  const {request} = await maya.requestSelfie(await jonas.startSession(league));
  await server.advanceClock({minutes: 15});
  const page = await openPhone(jonas, {
    link: `sweatproof://requests/${request?.id}`,
  });
  await expect(getVisibleText(page, 'Time’s up')).toBeVisible();
  await captureScreen(page, 'capture-missed');
  await openLink(page, `sweatproof://selfies/${league.id}`);
  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'selfie-unavailable');

  const stalledPage = await openPhone(null);
  await stalledPage.route('**/api/leagues', () => {});
  await relaunchApp(stalledPage, {accessToken: maya.accessToken});
  for (const tab of ['Home', 'League', 'Activity']) {
    await openTab(stalledPage, tab);
    await captureScreen(stalledPage, `${tab.toLowerCase()}-loading`);
  }
  await stalledPage.route('**/api/leagues', route => route.abort());
  await relaunchApp(stalledPage);
  await expect(getButton(stalledPage, 'Retry')).toBeVisible();
  await captureScreen(stalledPage, 'home-error');
});

test('full league with the longest names', async ({
  server,
  openPhone,
  captureScreen,
}) => {
  const members = [];
  for (let index = 10; index < 29; index++) {
    members.push(
      await server.createUser(`Wilhelmina Wolfeschlegelste ${index}`),
    );
  }
  const owner = await server.createUser('Maximiliana-Wilhelmina-Wolfram');
  const name = 'Wednesday Morning Weightlifting Warriors';
  const league = await owner.createLeague({name, weeklyGoal: 7, members});
  const [first, second, third] = members;
  await first!.submitSelfie(
    await owner.requestSelfie(await first!.startSession(league, 'sport')),
  );
  await second!.startSession(league, 'class');
  await third!.requestSelfie(await owner.startSession(league, 'swim'));

  const page = await openPhone(owner);
  await expect(getButton(page, 'Take selfie')).toBeVisible();
  await captureScreen(page, 'long-home');
  await scrollTo(page, /^Wednesday/);
  await captureScreen(page, 'long-home-end');
  await openTab(page, 'League');
  await captureScreen(page, 'long-league');
  await scrollTo(page, /^Request selfie/);
  await captureScreen(page, 'long-league-standings');
  await openTab(page, 'Activity');
  await captureScreen(page, 'long-activity');
  await openTab(page, 'Home');
  await getButton(page, /^Review/).click();
  await captureScreen(page, 'long-selfie');
});
