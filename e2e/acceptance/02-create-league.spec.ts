import {expect, test} from '../support';
import {getButton, getRing} from '../support/steps';

test('acceptance 2: a new league shows its invite code and reads 0/3', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createUser('Maya');
  const page = await openPhone(maya);

  await getButton(page, 'Create league').click();
  await page.getByLabel('League name').fill('Dawn Patrol');
  await page.getByRole('radio', {name: '3 workouts'}).click();
  await page.getByRole('switch', {name: 'Allow extra workouts'}).click();
  await getButton(page, 'Create league').click();

  const code = page.getByRole('img', {name: 'Invite code'});
  await expect(code).toBeVisible();
  const league = await maya.findLeague('Dawn Patrol');
  expect(league).toMatchObject({weeklyGoal: 3, allowExtra: false});
  await expect(code).toHaveText(league.inviteCode!);
  await getButton(page, 'Go to league').click();
  await expect(getRing(page, '0/3 this week')).toBeVisible();
});
