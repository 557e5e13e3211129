import type {Page} from '@playwright/test';
import {expect, relaunchApp, setCameraPermission, test} from './support';
import {
  createPair,
  dropNextResponse,
  getButton,
  getRing,
  getVisibleText,
  openTab,
} from './support/steps';

const takePhoto = async (page: Page) => {
  await getButton(page, 'Take selfie').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Submit')).toBeVisible();
};

test('two members see each step of a selfie check without a refresh', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas} = await createPair(server);
  const mayaPage = await openPhone(maya);
  const jonasPage = await openPhone(jonas, {cameraPermission: 'granted'});

  await openTab(jonasPage, 'League');
  await getButton(jonasPage, 'Start Workout').click();
  await getButton(jonasPage, 'Start now').click();
  await getButton(mayaPage, 'Request selfie from Jonas').click();
  await takePhoto(jonasPage);
  await getButton(jonasPage, 'Submit').click();
  await expect(getVisibleText(jonasPage, 'In review')).toBeVisible();
  await getButton(mayaPage, 'Review Jonas’s selfie').click();
  await getButton(mayaPage, 'Approve').click();

  await expect(getVisibleText(jonasPage, 'Approved by Maya')).toBeVisible();
  await getButton(jonasPage, 'Back').click();
  await expect(getRing(jonasPage, '1/3 this week')).toBeVisible();
});

test('a rejection shows its reviewer and reason to the author', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const selfie = await jonas.submitSelfie(
    await maya.requestSelfie(await jonas.startSession(league)),
  );
  const jonasPage = await openPhone(jonas, {
    link: `sweatproof://selfies/${selfie.id}`,
  });
  const mayaPage = await openPhone(maya);

  await getButton(mayaPage, 'Review Jonas’s selfie').click();
  await getButton(mayaPage, 'Reject').click();
  await mayaPage.getByLabel('Reason (optional)').fill('That’s a sofa');
  await getButton(mayaPage, 'Reject selfie').click();

  await expect(
    getVisibleText(jonasPage, 'Rejected by Maya: “That’s a sofa”'),
  ).toBeVisible();
});

test('a comment appears and disappears live', async ({server, openPhone}) => {
  const {maya, jonas, league} = await createPair(server);
  const selfie = await jonas.submitSelfie(
    await maya.requestSelfie(await jonas.startSession(league)),
  );
  const link = `sweatproof://selfies/${selfie.id}`;
  const [mayaPage, jonasPage] = [
    await openPhone(maya, {link}),
    await openPhone(jonas, {link}),
  ];

  await mayaPage.getByLabel('Add a comment').fill('<b>Strong</b> 💪');
  await getButton(mayaPage, 'Send comment').click();
  await expect(getVisibleText(jonasPage, '<b>Strong</b> 💪')).toBeVisible();
  await getButton(mayaPage, 'Actions for Maya’s comment').click();
  await getButton(mayaPage, 'Delete comment').click();

  await expect(getVisibleText(jonasPage, '<b>Strong</b> 💪')).toBeHidden();
});

test('a selfie submitted offline is sent after a restart', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await maya.requestSelfie(await jonas.startSession(league));
  const page = await openPhone(jonas, {cameraPermission: 'granted'});
  await takePhoto(page);
  await page.route('**/api/requests/*/selfie', route => route.abort());
  await getButton(page, 'Submit').click();
  await expect(
    getVisibleText(page, 'Not sent yet. Trying again…'),
  ).toBeVisible();

  await relaunchApp(page);
  await expect(getButton(page, 'Sending your selfie…')).toBeVisible();
  await page.unrouteAll();

  await expect
    .poll(async () => (await maya.getHome()).pendingReviews)
    .toHaveLength(1);
});

test('the camera starts once a refused permission is granted', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await maya.requestSelfie(await jonas.startSession(league));
  const page = await openPhone(jonas, {cameraPermission: 'denied'});
  await getButton(page, 'Take selfie').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await setCameraPermission(page, 'granted');

  await expect(page.getByTestId('front-camera')).toBeVisible();
});

test('a start whose response is lost is not repeated by a retry', async ({
  server,
  openPhone,
}) => {
  const {jonas, league} = await createPair(server);
  const page = await openPhone(jonas);
  await openTab(page, 'League');
  await dropNextResponse(page, '**/api/leagues/*/sessions');

  await getButton(page, 'Start Workout').click();
  await getButton(page, 'Start now').click();

  await expect(getVisibleText(page, 'Workout in progress')).toBeVisible();
  const {days} = await jonas.getDashboard(league);
  expect(days.flatMap(day => day.sessions)).toHaveLength(1);
});

test('a request made during a dropped connection arrives on reconnect', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const session = await jonas.startSession(league);
  const page = await openPhone(jonas);
  await expect(getVisibleText(page, 'Workout in progress')).toBeVisible();

  await page.context().setOffline(true);
  await maya.requestSelfie(session);
  await page.context().setOffline(false);

  await expect(getButton(page, 'Take selfie')).toBeVisible();
});
