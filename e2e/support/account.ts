import type {Page} from '@playwright/test';
import type {League} from '../../src/services/api/api.gen';
import type {UserClient} from './apiClient';
import {openTab} from './steps';

/** Presses each button in turn. Each of `names` is a pattern for the start of a name. */
export const pressButtons = async (page: Page, ...names: string[]) => {
  for (const name of names) {
    await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  }
};

export const openMembers = async (page: Page) => {
  await openTab(page, 'League');
  await pressButtons(page, 'Members');
};

/** Starts a workout of `author`, who answers the request of `reviewer`. */
export const createApprovedSelfie = async (
  league: League,
  author: UserClient,
  reviewer: UserClient,
) => {
  const session = await reviewer.requestSelfie(
    await author.startSession(league),
  );
  return reviewer.reviewSelfie(await author.submitSelfie(session));
};
