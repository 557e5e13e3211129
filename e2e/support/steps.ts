import type {Page} from '@playwright/test';
import type {LeagueInput} from '../../src/services/api';
import type {ServerClient} from './apiClient';

/** Creates a league that Maya owns and Jonas has joined. */
export const createPair = async (
  server: ServerClient,
  input: Partial<LeagueInput> = {},
) => {
  const maya = await server.createUser('Maya');
  const jonas = await server.createUser('Jonas');
  const league = await maya.createLeague({...input, members: [jonas]});
  return {maya, jonas, league};
};

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** Ignores the screens beneath the current one, which stay in the DOM. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, {exact: true})
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});

export const getRing = (page: Page, name: string) =>
  page.getByRole('img', {name, exact: true});

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();

/** Lets the next request to `url` reach the server and loses its response. */
export const dropNextResponse = (page: Page, url: string) =>
  page.route(
    url,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
