import {waitFor} from '@testing-library/react-native';
import {JONAS} from '../../../dev/testing';
import {FakeChat} from '../../../dev/testing/FakeChat';
import {
  findBubble,
  launchChat,
  typeMessage,
} from '../../../dev/testing/launchChat';
import {MessageBubble} from './message/MessageBubble';

// Records the renders of the real component.
jest.mock('./message/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('./message/MessageBubble').MessageBubble,
  ),
}));

const listRenderedTexts = () => [
  ...new Set(MessageBubble.mock.calls.map(([{content}]) => content.text)),
];

const launchSettledChat = async () => {
  const chat = new FakeChat();
  ['One', 'Two', 'Three', 'Four'].forEach(text => chat.send(JONAS, text));
  const app = await launchChat(chat);
  await findBubble('Four');
  await waitFor(() => expect(chat.getReadState().unreadCount).toBe(0));
  MessageBubble.mockClear();
  return app;
};

test('a keystroke re-renders no message row', async () => {
  await launchSettledChat();

  await typeMessage('H');

  expect(listRenderedTexts()).toEqual([]);
});

test('a new message re-renders only its neighbor', async () => {
  const app = await launchSettledChat();
  const createdAt = new Date(Date.now() + 10_000).toISOString();

  await app.emitFrame(app.chat.send(JONAS, 'Five', {createdAt}));

  await findBubble('Five');
  expect(listRenderedTexts()).toEqual(['Four', 'Five']);
});
