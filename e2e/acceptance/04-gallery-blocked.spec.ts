import {expect, test} from '../support';
import {createPair, getButton} from '../support/steps';

test('acceptance 4: capture has no gallery, starts on the front camera and flips', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await maya.requestSelfie(await jonas.startSession(league));
  const page = await openPhone(jonas, {cameraPermission: 'granted'});

  await getButton(page, 'Take selfie').click();

  await expect(page.getByTestId('front-camera')).toBeVisible();
  const buttonNames = await page
    .getByRole('button')
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
  expect(buttonNames).toEqual(['Close', 'Take photo', 'Switch to rear camera']);
  await getButton(page, 'Switch to rear camera').click();
  await expect(page.getByTestId('rear-camera')).toBeVisible();
});
