import {expect, openLink, relaunchApp, test} from '../support';
import {createApprovedSelfie, pressButtons} from '../support/account';
import {openChat} from '../support/chat';
import {createPair} from '../support/steps';

test('acceptance 10: after leaving, the league’s chat, selfies and deep links are no longer available', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const selfie = await createApprovedSelfie(league, maya, jonas);
  const message = await maya.sendMessage(league, 'Track on Saturday?');
  const selfieLink = `sweatproof://selfies/${selfie.id}`;
  const page = await openPhone(jonas);
  const notice = page.getByRole('heading', {name: 'No longer available'});
  await openChat(page);
  await expect(page.getByText(message.text)).toBeVisible();
  await openLink(page, selfieLink);
  await expect(
    page.getByTestId('loaded-image').filter({visible: true}),
  ).toBeVisible();

  await pressButtons(page, 'Back', 'Profile', 'Settings', 'Leave league');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Leave league'})
    .click();
  await expect(page.getByText('You left Dawn Patrol')).toBeVisible();

  await pressButtons(page, 'Back', 'Back');
  await expect(
    page.getByRole('tab', {name: 'Chat', selected: true}),
  ).toBeVisible();
  await expect(notice).toBeVisible();
  await expect(page.getByText(message.text)).toHaveCount(0);

  await pressButtons(page, 'Back to Home');
  await expect(notice).toBeHidden();
  await openLink(page, selfieLink);
  await expect(notice).toBeVisible();

  for (const path of [
    `leagues/${league.id}`,
    `leagues/${league.id}/messages/${message.id}`,
    `requests/${selfie.session.request?.id}`,
  ]) {
    await relaunchApp(page, {link: `sweatproof://${path}`});
    await expect(notice).toBeVisible();
  }
});
