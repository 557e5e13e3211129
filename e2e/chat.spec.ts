import type {Page} from '@playwright/test';
import type {League, MessagePage} from '../src/services/api/api.gen';
import {
  expect,
  longPress,
  openLink,
  relaunchApp,
  test,
  type UserClient,
} from './support';
import {
  addReaction,
  attachPhoto,
  getChatTab,
  getComposer,
  getMessage,
  markRead,
  openChat,
  sendNotes,
  sendText,
} from './support/chat';
import {createPair, getButton, openTab} from './support/steps';

const listMessages = async (user: UserClient, {id}: League) =>
  (await user.send<MessagePage>('GET', `/leagues/${id}/messages`)).messages;

const getLatestButton = (page: Page) => getButton(page, /^Jump to latest/);

const readStorage = (page: Page) =>
  page.evaluate(() => JSON.stringify({...sessionStorage}));

const scrollList = (page: Page, distance: number) =>
  page
    .getByTestId('message-list')
    .evaluate((list, top) => list.scrollBy({top}), distance);

const scrollUntilVisible = (page: Page, text: string, distance: number) =>
  expect(async () => {
    await scrollList(page, distance);
    await expect(getMessage(page, text)).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0], timeout: 60_000});

test('a message and its reaction arrive live', async ({server, openPhone}) => {
  const {maya, jonas} = await createPair(server);
  const page = await openChat(await openPhone(maya));
  const otherPage = await openChat(await openPhone(jonas));

  await sendText(page, 'Seven sharp');
  await longPress(getMessage(otherPage, 'Seven sharp'));
  await getButton(otherPage, 'More reactions').click();
  // The picker's cells have no role, and their text takes no pointer events.
  await otherPage.locator('[tabindex="0"]', {hasText: /^😅$/}).click();

  await expect(getButton(page, '😅, 1 reaction')).toBeVisible();
});

test('a mention after an emoji reaches the server by id', async ({
  server,
  openPhone,
}) => {
  const {maya, league} = await createPair(server);
  const li = await server.createUser('李 明');
  await li.joinLeague(league);
  const page = await openChat(await openPhone(maya));

  await getComposer(page).fill('💪 @李');
  await getButton(page, 'Mention 李 明').click();
  await page.keyboard.type('go');
  await getButton(page, 'Send').click();

  await expect
    .poll(() => listMessages(li, league))
    .toMatchObject([{text: '💪 @ go', mentionIds: [li.id]}]);
  await expect(page.getByText('@李 明', {exact: true})).toBeVisible();
});

test('a photo is sent and opens full screen', async ({server, openPhone}) => {
  const {maya, jonas} = await createPair(server);
  const page = await openChat(await openPhone(maya));
  const otherPage = await openChat(await openPhone(jonas));

  await attachPhoto(page, server);
  await sendText(page, 'New shoes');
  await getButton(otherPage, 'View photo').click();

  await expect(
    otherPage.getByRole('img', {name: 'Photo'}).getByTestId('loaded-image'),
  ).toBeVisible();
});

test('the outbox survives a restart and is sent in order', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await jonas.sendMessage(league, 'Who’s in?');
  const page = await openChat(await openPhone(maya));
  // Unlike `setOffline`, this still lets the preview's own files load.
  let isOffline = true;
  await expect.poll(() => readStorage(page)).toContain('Who’s in?');
  await expect.poll(() => readStorage(page)).toContain('listMembers');
  await page.route('**/api/**', route =>
    isOffline ? route.abort() : route.continue(),
  );
  await page.routeWebSocket(/\/api\//, socket =>
    isOffline ? socket.close() : socket.connectToServer(),
  );
  await relaunchApp(page);
  await openChat(page);
  await attachPhoto(page, server);
  await sendText(page, 'One');
  await sendText(page, 'Two');
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('persist:outbox')))
    .toContain('Two');

  await relaunchApp(page);
  await openChat(page);
  await expect(getMessage(page, 'Who’s in?')).toBeVisible();
  await expect(page.getByText('Sending')).toHaveCount(2);
  isOffline = false;

  await expect(page.getByText('Sending')).toHaveCount(0, {timeout: 30_000});
  expect(await listMessages(jonas, league)).toMatchObject([
    {text: 'Who’s in?'},
    {text: 'One', imageId: expect.any(String)},
    {text: 'Two'},
  ]);
});

test('changes made while offline appear on reconnect', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const secret = await jonas.sendMessage(league, 'door 4821');
  const reply = await jonas.sendMessage(league, 'Use this', {
    replyToId: secret.id,
  });
  const page = await openChat(await openPhone(maya));
  await expect.poll(() => readStorage(page)).toContain('door 4821');
  await page.context().setOffline(true);
  await jonas.send('DELETE', `/messages/${secret.id}`);
  await addReaction(jonas, reply, '🔥');

  await page.context().setOffline(false);

  await expect(getButton(page, '🔥, 1 reaction')).toBeVisible();
  await expect(page.getByText('Message deleted')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('door 4821');
});

test('the badge follows a deletion and clears on every device', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const page = await openPhone(maya);
  const secondPage = await openPhone(maya);
  await jonas.sendMessage(league, 'First');
  const second = await jonas.sendMessage(league, 'Second');
  await expect(getChatTab(page)).toHaveAccessibleName('Chat, 2 unread');

  await jonas.send('DELETE', `/messages/${second.id}`);
  await expect(getChatTab(secondPage)).toHaveAccessibleName('Chat, 1 unread');
  await openChat(page);

  await expect(getChatTab(secondPage)).toHaveAccessibleName('Chat');
});

test('the list opens at the unread divider and pages to the end', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const notes = await sendNotes(server, jonas, league, 130);
  await markRead(maya, notes[39]!);

  const page = await openChat(await openPhone(maya));

  await expect(page.getByText('90 new messages')).toBeInViewport();
  await expect(getMessage(page, 'Note 41')).toBeInViewport();
  await expect(getLatestButton(page)).toHaveAccessibleName(/\d\d unread/);
  await scrollUntilVisible(page, 'Note 130', 500);
  await expect(getLatestButton(page)).toBeHidden();
});

test('messages that arrive on another tab get the divider', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await markRead(maya, await jonas.sendMessage(league, 'Morning'));
  const page = await openChat(await openPhone(maya));
  await openTab(page, 'Home');
  await sendNotes(server, jonas, league, 40);
  await expect(getChatTab(page)).toHaveAccessibleName('Chat, 40 unread');

  await openChat(page);

  await expect(page.getByText('40 new messages')).toBeInViewport();
});

test('the list follows new messages at its end', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await sendNotes(server, maya, league, 30);
  const page = await openChat(await openPhone(maya));
  await expect(getMessage(page, 'Note 30')).toBeInViewport();

  for (const text of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await jonas.sendMessage(league, text);
  }

  await expect(getMessage(page, 'Five')).toBeInViewport({ratio: 1});
});

test('the last message stays above a growing composer', async ({
  server,
  openPhone,
}) => {
  const {maya, league} = await createPair(server);
  await sendNotes(server, maya, league, 30);
  const page = await openChat(await openPhone(maya));
  await expect(getMessage(page, 'Note 30')).toBeInViewport();

  await getComposer(page).fill('One\nTwo\nThree\nFour');

  await expect(getMessage(page, 'Note 30')).toBeInViewport({ratio: 1});
});

test('history stays in position while pages and new messages arrive', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  await sendNotes(server, maya, league, 120);
  const page = await openChat(await openPhone(maya));
  let releasePage = () => {};
  const release = new Promise<void>(resolve => (releasePage = resolve));
  await page.route(/messages\?.*before/, route =>
    release.then(() => route.continue()),
  );
  await expect(getMessage(page, 'Note 120')).toBeInViewport();
  await scrollUntilVisible(page, 'Note 82', -200);
  const getTop = async () =>
    Math.round((await getMessage(page, 'Note 82').boundingBox())!.y);
  const top = await getTop();

  const response = page.waitForResponse(/messages\?.*before/);
  releasePage();
  await response;
  await jonas.sendMessage(league, 'Anyone there?');

  await expect(getLatestButton(page)).toHaveAccessibleName(/1 unread/);
  expect(Math.abs((await getTop()) - top)).toBeLessThanOrEqual(2);
  await scrollUntilVisible(page, 'Note 1', -500);
});

test('a quote jumps to an old original, and the button back', async ({
  server,
  openPhone,
}) => {
  const {maya, league} = await createPair(server);
  const notes = await sendNotes(server, maya, league, 130);
  await maya.sendMessage(league, 'As I said', {replyToId: notes[29]!.id});
  const page = await openChat(await openPhone(maya));

  await getButton(page, 'Go to the original message').click();

  const highlight = page.getByTestId('highlighted-message');
  await expect(highlight).toContainText('Note 30');
  await expect(getMessage(page, '. Note 30')).toBeInViewport();
  await getLatestButton(page).click();
  await expect(getMessage(page, 'As I said')).toBeInViewport();
});

test('a link to a deleted message says that it is gone', async ({
  server,
  openPhone,
}) => {
  const {maya, jonas, league} = await createPair(server);
  const {id} = await jonas.sendMessage(league, 'Oops');
  await jonas.send('DELETE', `/messages/${id}`);
  const page = await openPhone(maya);
  await expect(getChatTab(page)).toBeVisible();

  await openLink(page, `sweatproof://leagues/${league.id}/messages/${id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
});
