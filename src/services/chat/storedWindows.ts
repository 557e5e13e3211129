import {createTransform} from 'redux-persist';
import type {ChatState} from './chatSlice';
import type {MessageWindow} from './messageWindow';

/** In UTF-16 units of JSON, at most 3 bytes each. Six leagues then take under 500 KB. */
const MAX_STORED_LENGTH = 25_000;

/** Keeps the newest messages that fit `MAX_STORED_LENGTH`. */
const truncateWindow = (current: MessageWindow): MessageWindow => {
  const {messages} = current;
  let length = 0;
  for (let index = messages.length - 1; index >= 0; index--) {
    const message = messages[index];
    length += JSON.stringify(message).length;
    if (message && length > MAX_STORED_LENGTH) {
      return {
        ...current,
        messages: messages.slice(index + 1),
        olderCursor: message.sequence + 1,
      };
    }
  }
  return current;
};

type Windows = ChatState['windows'];

export const storedWindowsTransform = createTransform<Windows, Windows>(
  windows =>
    Object.fromEntries(
      Object.entries(windows)
        .filter(([, current]) => !current.isStale)
        .map(([leagueId, current]) => [leagueId, truncateWindow(current)]),
    ),
  // A window that was left in old history is shown only until a snapshot arrives.
  windows =>
    Object.fromEntries(
      Object.entries(windows).map(([leagueId, current]) => [
        leagueId,
        {...current, isStale: current.newerCursor !== null},
      ]),
    ),
  {whitelist: ['windows']},
);
