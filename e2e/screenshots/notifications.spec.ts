import {expect, setNotificationPermission, test} from '../support';

test('notifications', async ({server, openPhone, captureScreen}) => {
  const maya = await server.createUser('Maya Okafor');
  const priya = await server.createUser('Priya Nair');
  const league = await maya.createLeague({members: [priya]});
  await priya.sendMessage(league, 'Track at six tomorrow?');
  const page = await openPhone(maya);
  await setNotificationPermission(page, 'denied');

  await page.getByRole('tab', {name: 'League'}).click();
  await page.getByRole('button', {name: 'Start Workout'}).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications-off-at-start');
  await page.getByRole('button', {name: 'Start now'}).click();

  await page.getByRole('button', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'notifications-off-in-settings');

  await page.getByRole('button', {name: /Chat: all messages/}).click();
  await expect(page.getByRole('dialog', {name: 'Chat alerts'})).toBeVisible();
  await captureScreen(page, 'notifications-chat-alerts');
  await page.getByRole('radio', {name: /^Mentions/}).click();

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Chat'}).click();
  await priya.requestSelfie((await maya.getHome()).activeSession!);
  await expect(page.getByRole('alert')).toContainText('wants proof');
  await captureScreen(page, 'notifications-request-banner');
});
