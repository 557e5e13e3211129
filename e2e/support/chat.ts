import {expect, type Page} from '@playwright/test';
import type {League, Message} from '../../src/services/api/api.gen';
import type {ServerClient, UserClient} from './apiClient';
import {getButton} from './steps';

export const getComposer = (page: Page) =>
  page.getByRole('textbox', {name: 'Message'});

export const getChatTab = (page: Page) =>
  page.getByRole('tab', {name: /^Chat/});

export const openChat = async (page: Page) => {
  await getChatTab(page).click();
  await expect(getComposer(page)).toBeVisible();
  return page;
};

/** The bubble whose own text, and not its quote, ends with `text`. */
export const getMessage = (page: Page, text: string) =>
  page.locator(`[role="article"][aria-label$=${JSON.stringify(text)}]`);

export const sendText = async (page: Page, text: string) => {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
};

export const addReaction = (user: UserClient, {id}: Message, emoji: string) =>
  user.send('PUT', `/messages/${id}/reactions/${encodeURIComponent(emoji)}`);

export const markRead = (user: UserClient, {leagueId, sequence}: Message) =>
  user.send('PUT', `/leagues/${leagueId}/read`, {sequence});

/** Sends "Note 1" to "Note `count`", advancing the clock to stay within the rate limit. */
export const sendNotes = async (
  server: ServerClient,
  user: UserClient,
  league: League,
  count: number,
) => {
  const messages: Message[] = [];
  for (let number = 1; number <= count; number++) {
    if (number % 50 === 0) {
      await server.advanceClock({seconds: 10});
    }
    messages.push(await user.sendMessage(league, `Note ${number}`));
  }
  return messages;
};

export const attachPhoto = async (page: Page, server: ServerClient) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles(await server.getSamplePhoto());
  await expect(getButton(page, 'Remove photo')).toBeVisible();
};
