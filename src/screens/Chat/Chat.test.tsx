import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createDashboard,
  createProgress,
  createRoutes,
  createSelfie,
  createUser,
  Failure,
  JONAS,
  launchApp,
  MAYA,
  openTab,
  pressControl,
} from '../../../dev/testing';
import {createDeferred, startPress} from '../../../dev/testing/account';
import {FakeChat} from '../../../dev/testing/FakeChat';
import {
  findBubble,
  launchChat,
  LEAGUE_PATH,
  listBubbleTexts,
  longPressBubble,
  sendMessage,
  typeMessage,
} from '../../../dev/testing/launchChat';
import {fonts} from '../../theme';

const LI = {
  id: '00000000-0000-7000-8000-000000000003',
  status: 'active',
  displayName: '李 明',
};
const FORMER_MEMBER = {
  id: '00000000-0000-7000-8000-000000000004',
  status: 'former',
};

const launchWithMessage = async (sender, text, fields) => {
  const chat = new FakeChat();
  const {message} = chat.send(sender, text, fields);
  return {...(await launchChat(chat)), message};
};

const getSendButton = () => screen.getByRole('button', {name: 'Send'});

describe('the list', () => {
  test('reads oldest first, with each sender and time', async () => {
    const chat = new FakeChat();
    chat.send(JONAS, 'One');
    chat.send(MAYA, 'Two');
    chat.send(JONAS, 'Three');

    await launchChat(chat);

    expect(await findBubble('Two')).toHaveAccessibleName(/^You, \d+:\d\d/);
    expect(listBubbleTexts()).toEqual(['One', 'Two', 'Three']);
  });

  test('opens at the unread divider', async () => {
    const chat = new FakeChat();
    for (let number = 1; number <= 80; number++) {
      chat.send(JONAS, `Note ${number}`);
    }
    chat.lastReadSequence = chat.messages[39].sequence;

    await launchChat(chat);

    expect(await screen.findByText('40 new messages')).toBeOnTheScreen();
    expect(listBubbleTexts()).toContain('Note 41');
    expect(listBubbleTexts()).not.toContain('Note 80');
  });

  test('dates a message by the server’s clock', async () => {
    const chat = new FakeChat();
    chat.send(JONAS, 'Hello');
    const app = await launchChat(chat);
    app.server.clockOffset = 24 * 60 * 60_000;

    await sendMessage('Hi');

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  test('offers Retry when it fails to load', async () => {
    const route = `GET ${LEAGUE_PATH}/messages`;
    const {server} = await launchApp({
      routes: {[route]: new Failure(400, 'invalid_request')},
    });
    await openTab('Chat');
    await screen.findByText('That didn’t load');
    server.routes[route] = createRoutes()[route];

    await pressControl('Retry');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('opens a web link', async () => {
    await launchWithMessage(JONAS, 'See https://example.com/route');
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);

    await pressControl('https://example.com/route', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/route');
  });

  test('opens a photo in the viewer', async () => {
    await launchWithMessage(JONAS, '', {image: createSelfie().image});

    await pressControl('View photo');

    expect(await screen.findByRole('img', {name: 'Photo'})).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  test('a message sent from older history shows as sending', async () => {
    const chat = new FakeChat();
    chat.send(JONAS, 'Hello');
    const {server} = await launchChat(chat, {
      [`GET ${LEAGUE_PATH}/messages`]: ({query}) =>
        query.after
          ? new Promise(() => {})
          : {...chat.getPage(), hasNewer: true},
    });
    server.isOffline = true;

    await sendMessage('Hi');

    expect(await screen.findByText('Sending')).toBeOnTheScreen();
  });

  test('a link opens its message when the connection is back', async () => {
    const {chat, server, services, connect} = await launchChat();
    const {message} = chat.send(JONAS, 'Linked');
    server.isOffline = true;
    await act(async () =>
      services.links.emitUrl(
        `sweatproof:/${LEAGUE_PATH}/messages/${message.id}`,
      ),
    );
    await screen.findByText(/Can’t reach/);
    server.isOffline = false;

    await connect();

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(
      /Linked/,
    );
  });
});

describe('the composer', () => {
  test('sends 2,000 emoji', async () => {
    const {chat} = await launchChat();

    await sendMessage('💪'.repeat(2000));

    await waitFor(() =>
      expect(chat.messages).toMatchObject([{text: '💪'.repeat(2000)}]),
    );
  });

  test('stops 2,001 characters and keeps them', async () => {
    await launchChat();

    await typeMessage('a'.repeat(2001));

    expect(getSendButton()).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^1 character too long/,
    );
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'a'.repeat(2001),
    );
  });

  test('does not send only spaces', async () => {
    await launchChat();

    await typeMessage('  \n\u3000');

    expect(getSendButton()).toBeDisabled();
  });

  test('explains a denied camera', async () => {
    const {services} = await launchChat();
    services.camera.permission = 'denied';

    await pressControl('Take a photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  test('erases the file of a removed photo', async () => {
    const {services} = await launchChat();
    await pressControl('Take a photo');
    expect(services.files.sourceUris.size).toBe(1);

    await pressControl('Remove photo');

    expect(services.files.sourceUris.size).toBe(0);
  });

  test('sends a reply with the original’s id', async () => {
    const {chat, message} = await launchWithMessage(JONAS, 'Who’s in');
    await longPressBubble('Who’s in');
    await pressControl('Reply');

    await sendMessage('Me');

    await waitFor(() => expect(chat.messages[1]?.replyToId).toBe(message.id));
  });
});

describe('mentions', () => {
  const launchWithMembers = () => {
    const standings = [MAYA, JONAS, LI, FORMER_MEMBER].map(member => ({
      member,
      progress: createProgress(),
    }));
    const route = `GET ${LEAGUE_PATH}/members`;
    const routes = createRoutes(createDashboard({standings}));
    return launchChat(undefined, {[route]: routes[route]});
  };

  test('suggest the other current members', async () => {
    await launchWithMembers();

    await typeMessage('@');

    expect(
      screen
        .getAllByRole('button', {name: /^Mention /})
        .map(({props}) => props.accessibilityLabel),
    ).toEqual(['Mention Jonas', 'Mention 李 明']);
  });

  test.each([
    ['', 0],
    ['💪 ', 2],
  ])(
    'after %j send the id and highlight exactly the name',
    async (prefix, offset) => {
      const {chat} = await launchWithMembers();
      await typeMessage(`${prefix}@李`);
      await pressControl('Mention 李 明');

      await sendMessage(`${prefix}@李 明 加油`);

      await waitFor(() =>
        expect(chat.messages).toMatchObject([
          {text: `${prefix}@ 加油`, mentions: [{userId: LI.id, offset}]},
        ]),
      );
      expect(screen.getByText('@李 明')).toHaveStyle({
        fontFamily: fonts.semiBold,
      });
    },
  );
});

describe('a long press', () => {
  const listMenuActions = () =>
    within(screen.getByTestId('message-actions')).getAllByRole('button');

  test('on an own message offers only Delete', async () => {
    await launchWithMessage(MAYA, 'Mine');

    await longPressBubble('Mine');

    expect(listMenuActions()).toHaveLength(1);
    expect(listMenuActions()[0]).toHaveTextContent(/Delete$/);
  });

  test('on another member’s message offers only Report and Block', async () => {
    await launchWithMessage(JONAS, 'Theirs');

    await longPressBubble('Theirs');

    expect(listMenuActions()).toHaveLength(2);
    expect(listMenuActions()[0]).toHaveTextContent(/Report$/);
    expect(listMenuActions()[1]).toHaveTextContent(/Block Jonas$/);
  });

  test('plays a haptic', async () => {
    const {services} = await launchWithMessage(JONAS, 'Theirs');

    await longPressBubble('Theirs');

    expect(services.playedHaptics).toEqual(['impact']);
  });

  test('has accessibility actions for its choices', async () => {
    await launchWithMessage(JONAS, 'Theirs');
    const bubble = await findBubble('Theirs');

    await act(async () =>
      fireEvent(bubble, 'accessibilityAction', {
        nativeEvent: {actionName: 'Reply'},
      }),
    );

    expect(bubble.props.accessibilityActions.map(({label}) => label)).toEqual([
      'Reply',
      'React',
      'Report',
      'Block Jonas',
    ]);
    expect(screen.getByText('Reply to Jonas')).toBeOnTheScreen();
  });

  test('Delete removes the message without the socket', async () => {
    const {chat, server, message} = await launchWithMessage(MAYA, 'Mine');
    server.routes[`DELETE /messages/${message.id}`] = () =>
      chat.delete(message.id);
    await longPressBubble('Mine');

    await pressControl(/Delete$/);
    await pressControl('Delete message');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('on a slow connection', () => {
  const launchWithQuote = async routes => {
    const chat = new FakeChat();
    const {message} = chat.send(JONAS, 'Rude');
    chat.send(MAYA, 'Stop', {replyToId: message.id});
    await launchChat(chat, routes);
    await longPressBubble('Rude');
  };

  test('a blocked member’s messages and quotes go before the refetch', async () => {
    await launchWithQuote({
      [`PUT /me/blocks/${JONAS.id}`]: createUser({blockedIds: [JONAS.id]}),
    });
    await pressControl(/Block Jonas$/);

    await pressControl('Block');

    await waitFor(() => expect(listBubbleTexts()).toEqual(['Stop']));
    expect(screen.getByText('Message hidden')).toBeOnTheScreen();
  });

  test('a reported message goes before the refetch', async () => {
    await launchWithQuote({'POST /reports': null});
    await pressControl(/Report$/);
    await pressControl('Spam', 'radio');

    await pressControl('Send report');

    await waitFor(() => expect(listBubbleTexts()).toEqual(['Stop']));
  });

  test('a late response leaves the next sheet open', async () => {
    const response = createDeferred();
    await launchWithQuote({
      [`PUT /me/blocks/${JONAS.id}`]: () => response.promise,
    });
    await pressControl(/Block Jonas$/);
    await startPress('Block');
    await pressControl('Cancel');
    await longPressBubble('Stop');

    response.resolve(createUser({blockedIds: [JONAS.id]}));

    await screen.findByText('Jonas is blocked');
    // An open sheet hides the list from screen readers.
    await act(async () => {});
    expect(listBubbleTexts()).toEqual([]);
  });
});

describe('reactions', () => {
  const getRoute = (method, {id}) =>
    `${method} /messages/${id}/reactions/${encodeURIComponent('🔥')}`;

  /** Reacts, and returns the function that answers the request. */
  const reactWithPendingRequest = async () => {
    const app = await launchWithMessage(JONAS, 'Done');
    let respond;
    const response = new Promise(resolve => (respond = resolve));
    app.server.routes[getRoute('PUT', app.message)] = () => response;
    await longPressBubble('Done');
    await pressControl('React with 🔥');
    return {...app, respond};
  };

  test('show at once and roll back with a toast', async () => {
    const {respond} = await reactWithPendingRequest();
    await screen.findByRole('button', {
      name: '🔥, 1 reaction, including yours',
    });

    respond(new Failure(409, 'reaction_limit_reached'));

    await screen.findByText(/up to 30 different reactions/);
    expect(screen.queryByRole('button', {name: /^🔥/})).toBeNull();
  });

  test('a second tap is sent after the first has been answered', async () => {
    const {server, message, respond} = await reactWithPendingRequest();
    const route = getRoute('DELETE', message);
    server.routes[route] = null;
    await pressControl(/^🔥/);
    expect(server.listRequests(route)).toEqual([]);

    respond(null);

    await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
  });

  test('a long press lists who reacted', async () => {
    await launchWithMessage(MAYA, 'Done', {reactions: {'🔥': [JONAS.id]}});
    const chip = await screen.findByRole('button', {name: /^🔥/});

    await act(async () => fireEvent(chip, 'longPress'));

    expect(await screen.findByText('Reactions')).toBeOnTheScreen();
    expect(screen.getByText('Jonas')).toBeOnTheScreen();
  });
});
