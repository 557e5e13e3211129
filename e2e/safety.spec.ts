// Each change takes effect on a screen that is already open.
import type {Page} from '@playwright/test';
import {expect, longPress, test} from './support';
import {
  createApprovedSelfie,
  openMembers,
  pressButtons,
} from './support/account';
import type {ServerClient} from './support/apiClient';
import {openChat} from './support/chat';
import {createPair} from './support/steps';

const MESSAGE_TEXT = 'Track on Saturday?';

/** Maya's league, in which Jonas has written a message. */
const createLeague = async (server: ServerClient) => {
  const {maya, jonas, league} = await createPair(server);
  await jonas.sendMessage(league, MESSAGE_TEXT);
  return {maya, jonas, league};
};

const openMessage = async (page: Page) => {
  await openChat(page);
  await expect(page.getByText(MESSAGE_TEXT)).toBeVisible();
  return page;
};

const getNotice = (page: Page) =>
  page.getByRole('heading', {name: 'No longer available'});

const sendReport = async (page: Page) => {
  await page.getByRole('radio', {name: 'Spam'}).click();
  await pressButtons(page, 'Send report');
  await expect(page.getByText('Report sent')).toBeVisible();
};

test('a removed member loses the open chat', async ({server, openPhone}) => {
  const {maya, jonas} = await createLeague(server);
  const jonasPage = await openMessage(await openPhone(jonas));
  const mayaPage = await openPhone(maya);
  await openMembers(mayaPage);

  await pressButtons(
    mayaPage,
    'Options for Jonas',
    'Remove from league',
    'Remove$',
  );

  await expect(getNotice(jonasPage)).toBeVisible();
  await expect(jonasPage.getByText(MESSAGE_TEXT)).toHaveCount(0);
  await expect(mayaPage.getByText('1 of 20 spots taken')).toBeVisible();
});

test('a removed member becomes "Former member" in the open chat', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createLeague(server);
  const page = await openMessage(await openPhone(maya));

  await maya.send('DELETE', `/leagues/${league.id}/members/${jonas.id}`);

  await expect(page.getByText('Former member')).toBeVisible();
});

test('removal closes the member list and its open menu', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createLeague(server);
  const page = await openPhone(jonas);
  await openMembers(page);
  await pressButtons(page, 'Options for Maya');

  await maya.send('DELETE', `/leagues/${league.id}/members/${jonas.id}`);

  await expect(getNotice(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a new owner gets the owner’s controls', async ({server, openPhone}) => {
  const {maya, jonas} = await createLeague(server);
  const jonasPage = await openPhone(jonas);
  const mayaPage = await openPhone(maya);
  await openMembers(jonasPage);
  await openMembers(mayaPage);

  await pressButtons(mayaPage, 'Options for Jonas', 'Make owner', 'Hand over');

  const settingsEntry = {name: 'League settings'};
  await expect(jonasPage.getByRole('button', settingsEntry)).toBeVisible();
  await expect(
    mayaPage.getByRole('button', {name: /\(you\)/}),
  ).not.toContainText('Owner');
});

test('blocking and unblocking apply to the chat open on another phone', async ({
  server,
  openPhone,
}) => {
  const {maya} = await createLeague(server);
  const chatPage = await openMessage(await openPhone(maya));
  const membersPage = await openPhone(maya);
  await openMembers(membersPage);

  await pressButtons(membersPage, 'Options for Jonas', 'Report');
  await sendReport(membersPage);
  await pressButtons(membersPage, 'Block$');
  await expect(chatPage.getByText(MESSAGE_TEXT)).toHaveCount(0);

  await pressButtons(
    membersPage,
    'Back',
    'Profile',
    'Settings',
    'Blocked users',
    'Unblock Jonas',
  );
  await expect(chatPage.getByText(MESSAGE_TEXT)).toBeVisible();
});

test('a reported message disappears for the reporter only', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas} = await createLeague(server);
  const jonasPage = await openMessage(await openPhone(jonas));
  const mayaPage = await openMessage(await openPhone(maya));

  await longPress(mayaPage.getByText(MESSAGE_TEXT));
  await pressButtons(mayaPage, 'Report');
  await sendReport(mayaPage);

  await expect(mayaPage.getByText(MESSAGE_TEXT)).toHaveCount(0);
  await expect(jonasPage.getByText(MESSAGE_TEXT)).toBeVisible();
});

test('a reported selfie leaves the open profile', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createLeague(server);
  const selfie = await createApprovedSelfie(league, jonas, maya);
  const page = await openPhone(maya);
  await openMembers(page);
  await pressButtons(page, 'Jonas');
  await expect(page.getByRole('button', {name: /^Selfie from/})).toBeVisible();

  await maya.send('POST', '/reports', {
    leagueId: league.id,
    targetType: 'selfie',
    targetId: selfie.id,
    reason: 'inappropriate',
  });

  await expect(page.getByText('No selfies yet')).toBeVisible();
});

test('a member’s deletion closes their open selfie and profile', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createLeague(server);
  await createApprovedSelfie(league, jonas, maya);
  const page = await openPhone(maya);
  await openMembers(page);
  await pressButtons(page, 'Jonas', 'Selfie from');

  await jonas.send('DELETE', '/me');

  await expect(getNotice(page)).toBeVisible();
  await pressButtons(page, 'Back$');
  await expect(getNotice(page)).toBeVisible();
  await expect(page.getByText('Jonas')).toHaveCount(0);
});

test('a dismissed report reopens with its note', async ({
  server,
  openPhone,
}) => {
  const {maya} = await createLeague(server);
  const page = await openPhone(maya);
  await openMembers(page);
  await pressButtons(page, 'Options for Jonas', 'Report');
  await page.getByLabel('Note (optional)').fill('Rude replies');

  await page
    .getByRole('button', {name: 'Close'})
    .last()
    .click({position: {x: 9, y: 9}});
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButtons(page, 'Options for Jonas', 'Report');

  await expect(page.getByLabel('Note (optional)')).toHaveValue('Rude replies');
});
