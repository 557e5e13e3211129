import {expect, test, waitForPush, waitForRegistration} from '../support';

test('acceptance 3: a request within 30 minutes notifies the member and starts a 15-minute countdown', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createUser('Maya Okafor');
  const jonas = await server.createUser('Jonas Richter');
  await maya.createLeague({members: [jonas]});
  const mayaPage = await openPhone(maya);
  const jonasPage = await openPhone(jonas);
  await waitForRegistration(jonasPage);
  await jonasPage.getByRole('tab', {name: 'League'}).click();
  await jonasPage.getByRole('button', {name: 'Start Workout'}).click();
  await jonasPage.getByRole('button', {name: 'Start now'}).click();
  const requestButton = mayaPage.getByRole('button', {name: /^Request selfie/});
  await expect(requestButton).toBeVisible();
  await server.advanceClock({minutes: 25});

  await requestButton.click();

  expect(await waitForPush(server, jonas, 'request.created')).toMatchObject({
    title: 'Maya Okafor wants proof',
  });
  await expect(jonasPage.getByRole('timer')).toHaveText(
    /^(15:0\d|14:[345]\d)$/,
  );
  await expect(
    jonasPage.getByRole('button', {name: 'Take selfie'}),
  ).toBeVisible();
});
