import {expect, test} from './support';
import {
  createPair,
  dropNextResponse,
  getButton,
  getRing,
  getVisibleText,
  openTab,
} from './support/steps';

test('a pasted share message joins the league after a preview', async ({
  server,
  openPhone,
}) => {
  const {maya} = await createPair(server);
  const ownerPage = await openPhone(maya);
  await openTab(ownerPage, 'League');
  await getButton(ownerPage, /^League settings/).click();
  await getButton(ownerPage, 'Share invite').click();
  const message = await ownerPage
    .getByRole('dialog', {name: 'Share'})
    .locator('p')
    .innerText();
  const page = await openPhone(await server.createUser('Priya'));

  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').fill(message);
  await getButton(page, 'Find league').click();
  await expect(page.getByRole('heading', {name: 'Dawn Patrol'})).toBeVisible();
  await getButton(page, 'Join league').click();

  await expect(getRing(page, '0/3 this week')).toBeVisible();
});

test('a creation whose response is lost is not repeated by a retry', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createUser('Maya');
  const page = await openPhone(maya);
  await getButton(page, 'Create league').click();
  await page.getByLabel('League name').fill('Night Owls');
  await dropNextResponse(page, '**/api/leagues');
  await getButton(page, 'Create league').click();
  await expect(page.getByText(/Can’t reach Sweatproof/)).toBeVisible();

  await getButton(page, 'Create league').click();

  await expect(getButton(page, 'Share invite')).toBeVisible();
  expect((await maya.getHome()).leagues).toHaveLength(1);
});

test('an expired code has its own message', async ({server, openPhone}) => {
  const {league} = await createPair(server);
  await server.advanceClock({days: 7});

  const page = await openPhone(await server.createUser('Priya'), {
    link: `sweatproof://invite/${league.inviteCode}`,
  });

  await expect(page.getByRole('alert')).toContainText('That code has expired');
});

test('a current member’s code leads straight to the league', async ({
  server,
  openPhone,
}) => {
  const {jonas, league} = await createPair(server);

  const page = await openPhone(jonas, {
    link: `sweatproof://invite/${league.inviteCode}`,
  });

  await expect(getRing(page, '0/3 this week')).toBeVisible();
});

test('an away week keeps the streak, and the league sees it', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server, {weeklyGoal: 1});
  await jonas.startSession(league);
  await server.advanceClock({days: 7});
  const [mayaPage, jonasPage] = [await openPhone(maya), await openPhone(jonas)];
  await openTab(mayaPage, 'League');
  await openTab(jonasPage, 'League');

  await getButton(jonasPage, /^Away weeks/).click();
  await jonasPage.getByRole('switch', {name: 'This week'}).click();
  await expect(getButton(mayaPage, 'Jonas, 0 of 1, away')).toBeVisible();
  await server.advanceClock({days: 7});

  expect((await jonas.getDashboard(league)).streak).toBe(1);
});

test('the recap of a new week can be dismissed', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server, {weeklyGoal: 1});
  await jonas.startSession(league);
  await server.advanceClock({days: 3});
  const page = await openPhone(maya);
  await openTab(page, 'League');
  await expect(getVisibleText(page, '1 member met the goal')).toBeVisible();

  await getButton(page, 'Dismiss last week’s recap').click();

  await expect(getVisibleText(page, '1 member met the goal')).toBeHidden();
});

test('a past week leads to its standings and its approved selfies', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await maya.reviewSelfie(
    await jonas.submitSelfie(
      await maya.requestSelfie(await jonas.startSession(league)),
    ),
  );
  await server.advanceClock({days: 7});
  const page = await openPhone(maya);
  await openTab(page, 'League');

  await getButton(page, /^Past weeks/).click();
  await expect(getButton(page, 'Jonas, 1 of 3')).toBeVisible();
  await getButton(page, 'Approved selfies').click();

  await expect(getButton(page, /^Jonas’s approved selfie/)).toBeVisible();
  await getButton(page, 'Next week').click();
  await expect(getVisibleText(page, 'No approved selfies')).toBeVisible();
});
