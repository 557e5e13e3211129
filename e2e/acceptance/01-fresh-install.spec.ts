import {expect, signInThroughIssuer, test} from '../support';

test('acceptance 1: a fresh install leads through Sign-in and Profile setup to an empty Home', async ({
  openPhone,
}) => {
  const page = await openPhone(null);

  await signInThroughIssuer(page, 'Alex Rivera');
  await page.getByLabel('Display name').fill('Alex');
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Create league'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Join with code'}),
  ).toBeVisible();
});
