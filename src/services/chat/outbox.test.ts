import {act, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  createAccessToken,
  createSelfie,
  createUser,
  Failure,
  JONAS,
  MAYA,
  pressControl,
} from '../../../dev/testing';
import {
  launchChat,
  LEAGUE_PATH,
  listBubbleTexts,
  longPressBubble,
  openChatTab,
  sendMessage,
} from '../../../dev/testing/launchChat';
import {sessionEnded} from '../../core/actions';
import {signOut} from '../session/thunks';

const SEND_ROUTE = `POST ${LEAGUE_PATH}/messages`;
const UPLOAD_ROUTE = `POST ${LEAGUE_PATH}/images`;
const {image} = createSelfie();

const listTexts = ({chat}) => chat.messages.map(({text}) => text);

const waitForEmptyOutbox = ({store}) =>
  waitFor(() => expect(store.getState().outbox.entries).toEqual([]));

/** Answers the route's next request with `failure`. */
const failOnce = ({server}, route, failure) => {
  const handler = server.routes[route];
  server.routes[route] = () => {
    server.routes[route] = handler;
    return failure;
  };
};

const sendOverSocket = async text => {
  const app = await launchChat();
  await app.connect();
  await sendMessage(text);
  await waitFor(() => expect(app.getSocket().sentFrames).toHaveLength(1));
  return {...app, input: app.getSocket().sentFrames[0].message};
};

const queueOffline = async (...texts) => {
  const app = await launchChat();
  app.server.isOffline = true;
  for (const text of texts) {
    await sendMessage(text);
  }
  return app;
};

test('a message shows as sending until it is acknowledged', async () => {
  const app = await sendOverSocket('Hello');
  expect(screen.getByText('Sending')).toBeOnTheScreen();

  const receipt = app.chat.accept(app.input);
  await app.emitFrame({type: 'message.acknowledged', receipt});

  expect(screen.queryByText('Sending')).toBeNull();
  expect(listBubbleTexts()).toEqual(['Hello']);
});

test('an outbox stored by 1.0.0, without discarded ids, is sent', async () => {
  const app = await queueOffline('Hello');
  await app.dumpState();
  const {items} = app.services.storage;
  const {entries, _persist} = JSON.parse(items.get('persist:outbox'));
  items.set('persist:outbox', JSON.stringify({entries, _persist}));
  app.persistor.pause();

  const relaunched = await app.relaunch();
  app.server.isOffline = false;

  await waitFor(() => expect(listTexts(app)).toEqual(['Hello']));
  expect(relaunched.store.getState().outbox.discardedClientIds).toEqual([]);
});

test('a resend after a lost acknowledgement gives one message', async () => {
  const app = await sendOverSocket('Hello');
  app.chat.accept(app.input);

  await act(async () => app.getSocket().emitClose());

  await waitForEmptyOutbox(app);
  expect(app.server.listRequests(SEND_ROUTE)).toMatchObject([
    {body: app.input},
  ]);
  expect(listBubbleTexts()).toEqual(['Hello']);
});

test('the message’s own event stands for its acknowledgement', async () => {
  const app = await sendOverSocket('Hello');

  await app.emitFrame(
    app.chat.send(MAYA, 'Hello', {clientId: app.input.clientId}),
  );

  expect(app.store.getState().outbox.entries).toEqual([]);
});

test('a message deleted while sending is deleted on the server if it arrived', async () => {
  const app = await sendOverSocket('Oops');
  const receipt = app.chat.accept(app.input);
  const {id} = receipt.message;
  app.server.routes[`DELETE /messages/${id}`] = () => app.chat.delete(id);
  await longPressBubble('Oops');
  await pressControl('Delete message');

  await app.emitFrame({type: 'message.acknowledged', receipt});

  await waitFor(() => expect(listTexts(app)).toEqual([]));
});

test('queued messages survive a restart and keep their order', async () => {
  const app = await queueOffline('One', 'Two', 'Three');

  const relaunched = await app.relaunch();
  await openChatTab();
  expect(screen.getAllByText('Sending')).toHaveLength(3);
  app.server.isOffline = false;
  await act(async () => app.getSocket().emitClose());

  await waitFor(() => expect(listTexts(app)).toHaveLength(3), {
    timeout: 20_000,
  });
  await waitForEmptyOutbox(relaunched);
  expect(listTexts(app)).toEqual(['One', 'Two', 'Three']);
});

test('a rate-limited send is retried', async () => {
  const app = await launchChat();
  failOnce(app, SEND_ROUTE, new Failure(429, 'rate_limited'));

  await sendMessage('Hello');

  await waitFor(() => expect(listTexts(app)).toEqual(['Hello']));
});

describe('a refused message', () => {
  const sendRefusedMessage = async () => {
    const app = await sendOverSocket('Hello');
    await app.emitFrame({
      type: 'message.refused',
      clientId: app.input.clientId,
      error: {code: 'forbidden', message: ''},
    });
    await act(async () => app.getSocket().emitClose());
    return app;
  };

  test('keeps its text and shows the reason', async () => {
    await sendRefusedMessage();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Not sent. You’re not allowed to do that.',
    );
    expect(listBubbleTexts()).toEqual(['Hello']);
  });

  test('is announced', async () => {
    await sendRefusedMessage();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Not sent/),
    );
  });

  test('does not hold back later messages', async () => {
    const app = await sendRefusedMessage();

    await sendMessage('Later');

    await waitFor(() => expect(listTexts(app)).toEqual(['Later']));
  });

  test('is sent by Retry', async () => {
    const app = await sendRefusedMessage();

    await pressControl('Retry');

    await waitFor(() => expect(listTexts(app)).toEqual(['Hello']));
  });

  test('is removed by Delete', async () => {
    await sendRefusedMessage();

    await pressControl('Delete');
    await pressControl('Delete message');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  const sendPhoto = async app => {
    await pressControl('Add a photo');
    await pressControl('Send');
    await waitForEmptyOutbox(app);
  };

  test('is stored at 2048 px', async () => {
    const app = await queueOffline();

    await pressControl('Add a photo');
    await pressControl('Send');

    expect(app.store.getState().outbox.entries).toMatchObject([
      {photo: {height: 2048}},
    ]);
  });

  test('is uploaded, attached and erased from the device', async () => {
    const app = await launchChat(undefined, {[UPLOAD_ROUTE]: image});

    await sendPhoto(app);

    expect(app.server.listRequests(SEND_ROUTE)).toMatchObject([
      {body: {text: '', imageId: image.id}},
    ]);
    expect(app.services.files.sourceUris.size).toBe(0);
  });

  test('is uploaded again when its upload has expired', async () => {
    const app = await launchChat(undefined, {[UPLOAD_ROUTE]: image});
    failOnce(app, SEND_ROUTE, new Failure(400, 'invalid_image'));
    failOnce(app, SEND_ROUTE, new Failure(503, 'unavailable'));

    await sendPhoto(app);

    expect(app.server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
  });

  test('that is too large shows the limit', async () => {
    await launchChat(undefined, {
      [UPLOAD_ROUTE]: new Failure(413, 'payload_too_large'),
    });

    await pressControl('Add a photo');
    await pressControl('Send');

    expect(await screen.findByRole('alert')).toHaveTextContent(/10 MB/);
  });
});

describe('with a queued message', () => {
  const relaunchAs = async (app, {id}) => {
    app.services.tokenStorage.accessToken = createAccessToken(id);
    app.server.routes['GET /me'] = createUser({id});
    app.server.isOffline = false;
    const relaunched = await app.relaunch();
    await openChatTab();
    return relaunched;
  };

  test.each([
    ['a sign-out', signOut],
    ['a 401', sessionEnded],
  ])(
    'nothing is shown or sent for another user after %s',
    async (_name, endSession) => {
      const app = await queueOffline('Private');
      await act(async () => app.store.dispatch(endSession()));

      const {store} = await relaunchAs(app, JONAS);

      expect(JSON.stringify(store.getState())).not.toContain('Private');
      expect(listTexts(app)).toEqual([]);
    },
  );

  test('it is sent when the same user returns after a 401', async () => {
    const app = await queueOffline('Private');
    await act(async () => app.store.dispatch(sessionEnded()));

    await relaunchAs(app, MAYA);

    await waitFor(() => expect(listTexts(app)).toEqual(['Private']));
  });
});
