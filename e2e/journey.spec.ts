import type {Page} from '@playwright/test';
import {enterForeground, expect, test} from './support';
import {createApprovedSelfie, pressButtons} from './support/account';
import {getButton, getRing, getVisibleText, openTab} from './support/steps';

const FRIEND_NAMES = ['Jonas', 'Priya', 'Theo', 'ليلى', 'Sam 💪'];

const startWorkout = (page: Page) =>
  pressButtons(page, 'Start Workout', 'Start now');

test('an owner’s open app follows a league of six through three weeks', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createUser('Maya');
  const members = await Promise.all(
    FRIEND_NAMES.map(name => server.createUser(name)),
  );
  const [jonas, priya, theo] = [members[0]!, members[1]!, members[2]!];
  const league = await maya.createLeague({weeklyGoal: 2, members});
  const page = await openPhone(maya, {cameraPermission: 'granted'});
  await openTab(page, 'League');
  const advanceDays = async (days: number) => {
    await server.advanceClock({days});
    await enterForeground(page);
  };

  await test.step('week 1: an unchallenged and an approved workout meet the goal', async () => {
    await startWorkout(page);
    await expect(getVisibleText(page, 'Workout in progress')).toBeVisible();
    await server.advanceClock({minutes: 30});
    await expect(getRing(page, '1/2 this week')).toBeVisible();

    await jonas.requestSelfie(await maya.startSession(league));
    await pressButtons(page, 'Take selfie', 'Take photo', 'Submit');
    await expect(getVisibleText(page, 'In review')).toBeVisible();
    await jonas.reviewSelfie((await jonas.getHome()).pendingReviews[0]!);
    await pressButtons(page, 'Back');

    await expect(getRing(page, '2/2 this week')).toBeVisible();
    await expect(getButton(page, 'Start Workout')).toBeDisabled();
  });

  await test.step('week 2: counts reset, and a lower goal applies at once', async () => {
    // From Friday to Monday, while the recap is shown.
    await advanceDays(3);
    await expect(getRing(page, '0/2 this week')).toBeVisible();
    await expect(getVisibleText(page, '1 member met the goal')).toBeVisible();

    await createApprovedSelfie(league, maya, jonas);
    await createApprovedSelfie(league, priya, jonas);
    await theo.startSession(league);
    await pressButtons(page, 'Request selfie from Theo');
    await expect(getVisibleText(page, 'You asked')).toBeVisible();
    await server.advanceClock({minutes: 15});
    await pressButtons(page, 'League settings');
    await page.getByRole('radio', {name: '1 workout'}).click();
    await pressButtons(page, 'Save changes');
    await expect(getButton(page, 'Save changes')).toBeHidden();
    await pressButtons(page, 'Back');

    await expect(getRing(page, '1/1 this week')).toBeVisible();
    await expect(getButton(page, 'Priya, 1 of 1')).toBeVisible();
    await expect(getButton(page, 'Theo, 0 of 1')).toBeVisible();
  });

  await test.step('week 3: finished weeks keep their goals', async () => {
    await advanceDays(7);
    await expect(getRing(page, '0/1 this week')).toBeVisible();
    await expect(getVisibleText(page, '2 members met the goal')).toBeVisible();

    await pressButtons(page, 'Past weeks');
    await expect(getRing(page, '1/1 your week')).toBeVisible();
    await pressButtons(page, 'Previous week');
    await expect(getRing(page, '2/2 your week')).toBeVisible();
    expect((await maya.getDashboard(league)).streak).toBe(2);
  });
});
