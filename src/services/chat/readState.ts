// Pure updates of a league's read position and unread count.
import type {LeagueEvent, ReadState} from '../api/api.gen';
import type {MessageWindow} from './messageWindow';

/** Responses and frames can overtake each other; the position only moves forward. */
export const mergeReadState = (
  current: ReadState | undefined,
  received: ReadState,
) =>
  !current ||
  received.lastReadSequence > current.lastReadSequence ||
  (received.lastReadSequence === current.lastReadSequence &&
    received.sequence >= current.sequence)
    ? received
    : current;

/**
 * Counts the event that follows the state's sequence. When only the server can
 * tell the new count, the sequence stays behind, which causes a refetch.
 */
export const countEvent = (
  current: ReadState,
  event: LeagueEvent,
  userId: string | null,
): ReadState => {
  if (
    event.sequence !== current.sequence + 1 ||
    event.type === 'message.restored' ||
    (event.type === 'message.deleted' && current.unreadCount > 0)
  ) {
    return current;
  }
  const isUnread =
    event.type === 'message.new' &&
    event.message.senderId !== userId &&
    event.sequence > current.lastReadSequence;
  return {
    ...current,
    sequence: event.sequence,
    unreadCount: current.unreadCount + Number(isUnread),
  };
};

/** The server's count, less what this device has shown and not yet reported. */
export const countUnread = (
  {lastReadSequence, unreadCount}: ReadState,
  seenSequence: number,
  current: MessageWindow | undefined,
  userId: string | null,
) => {
  if (seenSequence <= lastReadSequence || !current) {
    return unreadCount;
  }
  const unreadMessages = current.messages.filter(
    ({sequence, senderId}) =>
      sequence > lastReadSequence && senderId !== userId,
  );
  const seenCount = unreadMessages.filter(
    ({sequence}) => sequence <= seenSequence,
  ).length;
  const totalCount =
    current.newerCursor === null ? unreadMessages.length : unreadCount;
  return Math.max(totalCount - seenCount, 0);
};
