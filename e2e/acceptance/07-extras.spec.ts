import {expect, test} from '../support';
import {createPair, getButton, getRing, openTab} from '../support/steps';

test('acceptance 7: a met goal blocks a start until the owner allows extras', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server, {weeklyGoal: 1});
  await jonas.startSession(league);
  await server.advanceClock({minutes: 30});
  const memberPage = await openPhone(jonas);
  await openTab(memberPage, 'League');
  await expect(getButton(memberPage, 'Start Workout')).toBeDisabled();

  const ownerPage = await openPhone(maya);
  await openTab(ownerPage, 'League');
  await getButton(ownerPage, /^League settings/).click();
  await ownerPage.getByRole('switch', {name: 'Allow extra workouts'}).click();
  await getButton(ownerPage, 'Save changes').click();

  await getButton(memberPage, 'Start Workout').click();
  await getButton(memberPage, 'Start now').click();
  await expect(getRing(memberPage, '1/1 this week, 1 extra')).toContainText(
    '+1',
  );
});
