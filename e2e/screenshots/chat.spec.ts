import type {Page} from '@playwright/test';
import {expect, longPress, test, type ServerClient} from '../support';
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
} from '../support/chat';
import {createPair, getButton} from '../support/steps';

const LONG_NAME = 'Maximiliana Featherstonehaugh';
const LONG_TEXT =
  'Warm up for ten minutes, then run six laps at a steady pace. '
    .repeat(40)
    .slice(0, 2000);

const pressButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).last().click();

const closeSheet = async (page: Page) => {
  await page.mouse.click(160, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

const createConversation = async (server: ServerClient) => {
  const {maya, jonas, league} = await createPair(server);
  const priya = await server.createUser('Priya');
  const theo = await server.createUser('Theo');
  await priya.joinLeague(league);
  await theo.joinLeague(league);
  const image = await priya.uploadChatImage(league);
  const photo = await priya.sendMessage(league, '', {imageId: image.id});
  for (const user of [maya, jonas, theo]) {
    await addReaction(user, photo, '🔥');
  }
  await addReaction(theo, photo, '💪');
  await server.advanceClock({minutes: 3});
  const answer = await maya.sendMessage(league, 'Show-off. Heading in now');
  await markRead(maya, answer);
  await server.advanceClock({minutes: 5});
  await jonas.sendMessage(league, '@ we’ll be checking 👀', {
    replyToId: answer.id,
    mentions: [{userId: maya.id, offset: 0}],
  });
  await theo.sendMessage(league, 'Track on Saturday, anyone?');
  return {maya, league};
};

test('chat and its sheets', async ({server, openPhone, captureScreen}) => {
  const {maya} = await createConversation(server);
  const page = await openChat(await openPhone(maya));
  await expect(page.getByText('2 new messages')).toBeVisible();
  await captureScreen(page, 'chat');

  await longPress(getMessage(page, 'anyone?'));
  await captureScreen(page, 'chat-menu-other');
  await pressButton(page, 'More reactions');
  await expect(page.getByText('😀')).toBeVisible();
  await captureScreen(page, 'chat-emoji-picker');
  await closeSheet(page);

  await longPress(getMessage(page, 'Heading in now'));
  await captureScreen(page, 'chat-menu-own');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'chat-delete');
  await closeSheet(page);

  await longPress(getMessage(page, 'Photo'));
  await captureScreen(page, 'chat-menu-photo');
  await pressButton(page, 'See who reacted');
  await captureScreen(page, 'chat-reactors');
  await closeSheet(page);

  await pressButton(page, 'View photo');
  await expect(page.getByRole('img', {name: 'Photo'})).toBeVisible();
  await captureScreen(page, 'image-viewer');
});

test('the composer', async ({server, openPhone, captureScreen}) => {
  const {maya} = await createConversation(server);
  const page = await openChat(
    await openPhone(maya, {cameraPermission: 'denied'}),
  );
  await getComposer(page).fill('Count me in @');
  await captureScreen(page, 'chat-mention');

  await pressButton(page, 'Mention Theo');
  await longPress(getMessage(page, 'anyone?'));
  await pressButton(page, 'Reply');
  await attachPhoto(page, server);
  await captureScreen(page, 'chat-reply-with-photo');

  await page.route('**/api/leagues/*/images', () => {});
  await pressButton(page, 'Send');
  await expect(page.getByText('Sending')).toBeInViewport();
  await captureScreen(page, 'chat-uploading');

  await getComposer(page).fill(`${LONG_TEXT} and stretch`);
  await captureScreen(page, 'chat-too-long');

  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'chat-camera-denied');
});

test('unsent messages', async ({server, openPhone, captureScreen}) => {
  const {maya} = await createConversation(server);
  const page = await openChat(await openPhone(maya));
  await page.route('**/api/leagues/*/images', route =>
    route.fulfill({status: 413}),
  );
  await attachPhoto(page, server);
  await sendText(page, 'New shoes');
  await expect(getButton(page, 'Retry')).toBeInViewport();
  await captureScreen(page, 'chat-failed');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'chat-discard');
  await pressButton(page, 'Delete message');
  await page.context().setOffline(true);
  await sendText(page, 'I’m in');
  await expect(page.getByText('Sending')).toBeInViewport();
  await expect(
    page
      .getByText(/^Offline/)
      .filter({visible: true})
      .last(),
  ).toBeVisible();
  await captureScreen(page, 'chat-offline');
});

test('kinds of message', async ({server, openPhone, captureScreen}) => {
  const {maya, jonas, league} = await createPair(server);
  const member = await server.createUser(LONG_NAME);
  const deletedUser = await server.createUser('Lena Fischer');
  await member.joinLeague(league);
  await deletedUser.joinLeague(league);
  const original = await member.sendMessage(league, LONG_TEXT);
  const image = await deletedUser.uploadChatImage(league);
  await deletedUser.sendMessage(league, '', {imageId: image.id});
  await deletedUser.send('DELETE', '/me');
  await server.advanceClock({days: 1});
  const deleted = await jonas.sendMessage(league, 'Door 4821');
  await maya.sendMessage(league, 'Got it, thanks', {replyToId: deleted.id});
  await jonas.send('DELETE', `/messages/${deleted.id}`);
  await maya.sendMessage(league, 'That plan is brutal', {
    replyToId: original.id,
  });
  const link = await member.sendMessage(
    league,
    'The route is on https://example.com/routes/river-loop',
  );
  for (const emoji of ['👍🏽', '🏃', '🎉', '😅', '🙌', '❤️', '🥇']) {
    await addReaction(jonas, link, emoji);
  }
  await member.sendMessage(league, 'Seven sharp');
  await markRead(maya, await member.sendMessage(league, '💪🔥'));
  const page = await openChat(await openPhone(maya));
  await expect(getMessage(page, '💪🔥')).toBeInViewport();
  await captureScreen(page, 'chat-message-kinds');

  await pressButton(page, 'Go to the original message');
  await expect(page.getByTestId('highlighted-message')).toBeInViewport();
  await expect(getButton(page, /^Jump to/)).toBeVisible();
  await captureScreen(page, 'chat-long-message');
});

test('many unread messages', async ({server, openPhone, captureScreen}) => {
  const {maya, jonas, league} = await createPair(server);
  const notes = await sendNotes(server, jonas, league, 60);
  await markRead(maya, notes[19]!);
  const page = await openChat(await openPhone(maya));
  await expect(getButton(page, /^Jump to/)).toBeVisible();
  await captureScreen(page, 'chat-unread');
});

test('no messages', async ({server, openPhone, captureScreen}) => {
  const maya = await server.createUser('Maya Okafor');
  const page = await openPhone(maya);
  await getChatTab(page).click();
  await expect(page.getByText(/private chat/)).toBeVisible();
  await captureScreen(page, 'chat-no-league');

  const messagesUrl = '**/api/leagues/*/messages?*';
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(messagesUrl, route => failure.then(() => route.abort()));
  await maya.createLeague();
  await expect(page.getByText('1 member', {exact: true})).toBeVisible();
  await captureScreen(page, 'chat-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chat-error');

  await page.unroute(messagesUrl);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');
});
