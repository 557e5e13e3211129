import {expect, openLink, test} from '../support';
import {createApprovedSelfie, pressButtons} from '../support/account';
import {openChat} from '../support/chat';
import {createPair} from '../support/steps';

test('acceptance 11: a deleted account’s images fail to load and its messages show "Deleted user"', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const selfie = await createApprovedSelfie(league, jonas, maya);
  const chatImage = await jonas.uploadChatImage(league);
  await jonas.sendMessage(league, 'New shoes', {imageId: chatImage.id});
  const mayaPage = await openPhone(maya);
  const loadedImages = mayaPage.getByTestId('loaded-image');
  await openChat(mayaPage);
  await expect(loadedImages).toHaveCount(1);

  const jonasPage = await openPhone(jonas);
  await pressButtons(jonasPage, 'Profile', 'Settings', 'Delete account');
  await jonasPage.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButtons(jonasPage, 'Delete my account');

  await expect(
    jonasPage.getByText('Your account has been deleted'),
  ).toBeVisible();
  await expect(
    jonasPage.getByRole('button', {name: /Test Login/}),
  ).toBeVisible();
  await expect(mayaPage.getByText('Deleted user')).toBeVisible();
  await expect(mayaPage.getByText('New shoes')).toBeVisible();
  await expect(loadedImages).toHaveCount(0);
  await openLink(mayaPage, `sweatproof://selfies/${selfie.id}`);
  await expect(
    mayaPage.getByRole('heading', {name: 'No longer available'}),
  ).toBeVisible();
  for (const {url, thumbnailUrl} of [selfie.image, chatImage]) {
    await expect(maya.send('GET', url)).rejects.toThrow('404');
    await expect(maya.send('GET', thumbnailUrl)).rejects.toThrow('404');
  }
});
