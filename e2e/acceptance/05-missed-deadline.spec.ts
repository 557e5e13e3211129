import {expect, test} from '../support';
import {
  createPair,
  getButton,
  getRing,
  getVisibleText,
  openTab,
} from '../support/steps';

test('acceptance 5: an unanswered request is missed and does not count', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await maya.requestSelfie(await jonas.startSession(league));
  const page = await openPhone(jonas);
  await openTab(page, 'League');
  await expect(getButton(page, 'Today, pending')).toBeVisible();

  await server.advanceClock({minutes: 15});

  await expect(getButton(page, 'Take selfie')).toBeHidden();
  await expect(getRing(page, '0/3 this week')).toBeVisible();
  await getButton(page, 'Today, not counted').click();
  await expect(getVisibleText(page, 'Missed')).toBeVisible();
});
