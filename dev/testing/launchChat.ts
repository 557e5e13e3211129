import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {ServerFrame} from '../../src/services/api';
import type {Route} from './apiServer';
import {LEAGUE_ID} from './factories';
import {FakeChat} from './FakeChat';
import {launchApp, openTab, pressControl} from './launchApp';

export const LEAGUE_PATH = `/leagues/${LEAGUE_ID}`;

/** Launches the app on Home and waits until it has loaded `chat`. The socket is not open yet. */
export const launchWithChat = async (
  chat = new FakeChat(),
  routes: Record<string, Route> = {},
) => {
  const app = await launchApp({routes: {...chat.createRoutes(), ...routes}});
  await waitFor(() => {
    if (!app.store.getState().chat.windows[LEAGUE_ID]) {
      throw new Error(`The messages of league ${LEAGUE_ID} are not loaded`);
    }
  });
  const getSocket = () => app.services.sockets.at(-1)!;
  const emitFrame = (frame: object) =>
    act(async () => getSocket().emitFrame(frame as ServerFrame));
  return {
    ...app,
    chat,
    getSocket,
    emitFrame,
    /** Opens the socket and sends its first frame, as the server does. */
    connect: async () => {
      await act(async () => getSocket().emitOpen());
      await emitFrame({
        type: 'heartbeat',
        serverTime: new Date().toISOString(),
        visibilityVersion: 1,
        sequences: {[LEAGUE_ID]: chat.sequence},
      });
    },
    /** Everything that the app holds in memory and in storage. */
    dumpState: async () => {
      await act(() => app.persistor.flush());
      return JSON.stringify([
        app.store.getState(),
        [...app.services.storage.items],
      ]);
    },
  };
};

export const openChatTab = async () => {
  await openTab('Chat');
  await screen.findByLabelText('Message');
};

export const launchChat = async (
  ...options: Parameters<typeof launchWithChat>
) => {
  const app = await launchWithChat(...options);
  await openChatTab();
  return app;
};

export const typeMessage = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));

export const sendMessage = async (text: string) => {
  await typeMessage(text);
  await pressControl('Send');
};

export const findBubble = (text: string) =>
  screen.findByRole('article', {name: new RegExp(`\\. ${text}$`)});

export const longPressBubble = async (text: string) => {
  const bubble = await findBubble(text);
  await act(async () => fireEvent(bubble, 'longPress'));
};

/** The texts of the rendered bubbles, in the order in which a screen reader meets them. */
export const listBubbleTexts = () =>
  screen
    .queryAllByRole('article')
    .map(({props}) => String(props.accessibilityLabel).split('. ').at(-1));
