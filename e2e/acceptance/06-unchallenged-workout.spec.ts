import {expect, test} from '../support';
import {createPair, getButton, getRing, openTab} from '../support/steps';

test('acceptance 6: a workout that nobody challenges counts after 30 minutes', async ({
  server,
  openPhone,
}) => {
  const {jonas, league} = await createPair(server);
  const page = await openPhone(jonas);
  await openTab(page, 'League');
  await getButton(page, 'Start Workout').click();
  await getButton(page, 'Start now').click();
  await expect(getButton(page, 'Today, pending')).toBeVisible();
  await expect(getRing(page, '0/3 this week')).toBeVisible();

  await server.advanceClock({minutes: 30});

  await expect(getRing(page, '1/3 this week')).toBeVisible();
  const {days} = await jonas.getDashboard(league);
  expect(days.flatMap(day => day.sessions)).toMatchObject([
    {state: 'unchallenged'},
  ]);
});
