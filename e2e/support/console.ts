import type {Page} from '@playwright/test';

/** Opens a console URL and signs in through the issuer's account picker. */
export const signInToConsole = async (
  page: Page,
  url: string,
  name = 'Morgan Lee',
) => {
  await page.goto(url);
  await page.getByRole('link', {name: 'Sign in'}).click();
  await page.getByRole('button', {name}).click();
};
