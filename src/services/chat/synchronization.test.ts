import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createDashboard,
  createHome,
  createLeague,
  createRoutes,
  createSelfie,
  JONAS,
  launchApp,
  LEAGUE_ID,
  MAYA,
  openTab,
  pressControl,
} from '../../../dev/testing';
import {FakeChat} from '../../../dev/testing/FakeChat';
import {
  findBubble,
  launchChat,
  launchWithChat,
  LEAGUE_PATH,
  listBubbleTexts,
  longPressBubble,
  openChatTab,
  sendMessage,
  typeMessage,
} from '../../../dev/testing/launchChat';
import {sessionEnded} from '../../core/actions';
import {selectVisibleChatLeagueId} from './selectors';

const EVENTS_ROUTE = `GET ${LEAGUE_PATH}/events`;
const {image} = createSelfie();

const expectBubbles = texts =>
  waitFor(() => expect(listBubbleTexts()).toEqual(texts));

describe('catch-up', () => {
  test('messages sent while offline and during the catch-up appear once each, in order', async () => {
    const chat = new FakeChat();
    chat.send(JONAS, 'm1');
    const app = await launchChat(chat);
    chat.send(JONAS, 'm2');
    const listEvents = app.server.routes[EVENTS_ROUTE];
    app.server.routes[EVENTS_ROUTE] = async request => {
      app.server.routes[EVENTS_ROUTE] = listEvents;
      const response = listEvents(request);
      app.getSocket().emitFrame(chat.send(JONAS, 'm3'));
      return response;
    };

    await app.connect();

    await expectBubbles(['m1', 'm2', 'm3']);
  });

  test('a deletion and a reaction made while offline appear on reconnect', async () => {
    const chat = new FakeChat();
    const first = chat.send(JONAS, 'm1').message;
    const second = chat.send(JONAS, 'm2').message;
    const app = await launchChat(chat);
    chat.delete(first.id);
    chat.setReactions(second.id, {'🔥': [JONAS.id]});

    await app.connect();

    await screen.findByRole('button', {name: '🔥, 1 reaction'});
    expect(listBubbleTexts()).toEqual(['m2']);
  });

  test('reordered and repeated frames give each message once, in order', async () => {
    const app = await launchChat();
    const first = app.chat.send(JONAS, 'm1');
    const second = app.chat.send(JONAS, 'm2');

    for (const frame of [second, first, first, second]) {
      await app.emitFrame(frame);
    }

    await expectBubbles(['m1', 'm2']);
  });

  test('a long gap loads a snapshot and no events', async () => {
    const app = await launchWithChat();
    const {message} = app.chat.send(JONAS, 'Popular');
    for (let index = 0; index < 400; index++) {
      app.chat.setReactions(message.id, {});
    }

    await app.connect();
    await openChatTab();

    await expectBubbles(['Popular']);
    expect(app.server.listRequests(EVENTS_ROUTE)).toEqual([]);
  });
});

describe('unread counts', () => {
  const launchWithOneUnread = async () => {
    const app = await launchWithChat();
    await app.emitFrame(app.chat.send(JONAS, 'First'));
    await screen.findByRole('button', {name: 'Chat, 1 unread'});
    return app;
  };

  test('a deleted message leaves the badge', async () => {
    const app = await launchWithOneUnread();
    const second = app.chat.send(JONAS, 'Second');
    await app.emitFrame(second);
    await screen.findByRole('button', {name: 'Chat, 2 unread'});

    await app.emitFrame(app.chat.delete(second.message.id));

    expect(
      await screen.findByRole('button', {name: 'Chat, 1 unread'}),
    ).toBeOnTheScreen();
  });

  test('an own message from another device does not count', async () => {
    const app = await launchWithOneUnread();

    await app.emitFrame(app.chat.send(MAYA, 'Mine'));

    expect(
      screen.getByRole('button', {name: 'Chat, 1 unread'}),
    ).toBeOnTheScreen();
  });

  test('opening the chat reports the read position', async () => {
    const {chat} = await launchWithOneUnread();

    await openChatTab();

    await waitFor(() => expect(chat.getReadState().unreadCount).toBe(0));
  });

  test('reading on another device clears the badge', async () => {
    const app = await launchWithOneUnread();
    app.chat.lastReadSequence = app.chat.sequence;

    await app.emitFrame({
      type: 'read.updated',
      readState: app.chat.getReadState(),
    });

    expect(screen.getByRole('button', {name: 'Chat'})).toBeOnTheScreen();
  });

  test('reading offline clears the badge', async () => {
    const {server, store} = await launchWithOneUnread();
    server.isOffline = true;

    await openChatTab();
    await waitFor(() =>
      expect(store.getState().chat.seenSequences).toHaveProperty(LEAGUE_ID),
    );
    await openTab('Home');

    expect(screen.getByRole('button', {name: 'Chat'})).toBeOnTheScreen();
  });

  test('the visible chat is known only while its tab is shown', async () => {
    const {store} = await launchChat();
    expect(selectVisibleChatLeagueId(store.getState())).toBe(LEAGUE_ID);

    await openTab('Home');

    expect(selectVisibleChatLeagueId(store.getState())).toBeNull();
  });
});

describe('erasure', () => {
  const launchWithSecret = async (fields = {}) => {
    const chat = new FakeChat();
    const {message} = chat.send(JONAS, 'door 4821', fields);
    const app = await launchChat(chat);
    expect(await app.dumpState()).toContain('door 4821');
    return {...app, message};
  };

  test('a deleted message is in no quote, outbox entry or cache', async () => {
    const app = await launchWithSecret();
    await app.emitFrame(
      app.chat.send(MAYA, 'Thanks', {replyToId: app.message.id}),
    );
    app.server.isOffline = true;
    await longPressBubble('door 4821');
    await pressControl('Reply');
    await sendMessage('On my way');

    await app.emitFrame(app.chat.delete(app.message.id));

    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
    expect(await app.dumpState()).not.toContain('door 4821');
  });

  test.each([
    ['a photo', {image}, 1],
    ['text', {}, 0],
  ])(
    'the deletion of %s clears the image cache only for a photo',
    async (_name, fields, count) => {
      const app = await launchWithSecret(fields);

      await app.emitFrame(app.chat.delete(app.message.id));

      expect(app.services.images.clearCacheCount).toBe(count);
    },
  );

  test('a change of visibility erases what the server no longer returns', async () => {
    const app = await launchWithSecret();
    app.chat.messages = [];

    await app.emitFrame({type: 'visibility.changed', visibilityVersion: 2});

    await screen.findByText('No messages yet');
    expect(await app.dumpState()).not.toContain('door 4821');
  });

  test('a deleted account’s photo is removed', async () => {
    const chat = new FakeChat();
    const {message} = chat.send(JONAS, '', {image});
    const app = await launchChat(chat);
    chat.messages = [{...message, image: undefined}];
    app.server.routes[`GET ${LEAGUE_PATH}/members`] = {
      members: [{person: {id: JONAS.id, status: 'deleted'}}],
    };

    await app.emitFrame({
      type: 'member.updated',
      leagueId: LEAGUE_ID,
      sequence: chat.sequence + 1,
      refId: JONAS.id,
    });

    expect(
      await screen.findByRole('article', {
        name: /^Deleted user, .*Photo removed$/,
      }),
    ).toBeOnTheScreen();
  });

  test('losing a league erases its messages, draft, outbox and files', async () => {
    const app = await launchWithSecret();
    app.server.isOffline = true;
    await pressControl('Add a photo');
    await sendMessage('queued 4821');
    await typeMessage('draft 4821');
    app.server.routes = {...createRoutes(), 'GET /leagues': createHome([])};
    delete app.server.routes['GET /me/read-states'];
    app.server.isOffline = false;

    await app.emitFrame({type: 'visibility.changed', visibilityVersion: 2});

    await screen.findByText('No longer available');
    expect(await app.dumpState()).not.toContain(' 4821');
    expect(app.services.files.sourceUris.size).toBe(0);
  });

  test('an ended session erases messages and keeps the draft', async () => {
    const app = await launchWithSecret();
    await typeMessage('Half a thought');

    await act(async () => app.store.dispatch(sessionEnded()));

    const dump = await app.dumpState();
    expect(dump).not.toContain('door 4821');
    expect(dump).toContain('Half a thought');
  });
});

describe('the stored cache', () => {
  test('chat and the draft open offline after a restart', async () => {
    const chat = new FakeChat();
    chat.send(JONAS, 'See you at seven');
    const app = await launchChat(chat);
    await typeMessage('I’ll be');
    app.server.isOffline = true;

    await app.relaunch();
    await openChatTab();

    expect(await findBubble('See you at seven')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I’ll be');
  });

  test('a keystroke rewrites only the drafts', async () => {
    const app = await launchChat();
    await app.dumpState();
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await typeMessage('H');
    await app.dumpState();

    const keys = setItem.mock.calls.map(([key]) => key);
    expect(keys).toContain('persist:drafts');
    expect(keys).not.toContain('persist:chat');
  });

  test('50 leagues of long messages take under 500 KB', async () => {
    const chat = new FakeChat();
    for (let index = 0; index < 50; index++) {
      chat.send(JONAS, '練'.repeat(2000));
    }
    const leagueIds = Array.from({length: 50}, (_, index) => `league-${index}`);
    const dashboards = leagueIds.map(id =>
      createDashboard({league: createLeague({id})}),
    );
    const readStates = leagueIds.map(leagueId => ({
      ...chat.getReadState(),
      leagueId,
    }));
    const {store, persistor, services} = await launchApp({
      routes: {
        ...Object.assign({}, ...dashboards.map(item => createRoutes(item))),
        ...Object.fromEntries(
          leagueIds.map(id => [`GET /leagues/${id}/messages`, chat.getPage()]),
        ),
        'GET /leagues': createHome(dashboards),
        'GET /me/read-states': {readStates},
      },
    });
    await waitFor(() =>
      expect(Object.keys(store.getState().chat.windows)).toHaveLength(6),
    );

    await act(() => persistor.flush());

    const size = Buffer.byteLength(services.storage.items.get('persist:chat'));
    expect(size).toBeGreaterThan(100_000);
    expect(size).toBeLessThan(500_000);
  });
});
