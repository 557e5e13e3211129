import {expect, test} from './support';
import {openMembers, pressButtons} from './support/account';
import {createPair} from './support/steps';

test('a saved name shows in Profile and in a friend’s open member list', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas} = await createPair(server);
  const jonasPage = await openPhone(jonas);
  await openMembers(jonasPage);
  const mayaPage = await openPhone(maya);
  await pressButtons(mayaPage, 'Profile', 'Edit profile');
  await mayaPage.getByLabel('Display name').fill('Maya O.');

  await pressButtons(mayaPage, 'Save');

  await expect(mayaPage.getByRole('heading', {name: 'Maya O.'})).toBeVisible();
  await expect(
    jonasPage.getByRole('button', {name: 'Options for Maya O.'}),
  ).toBeVisible();
});
