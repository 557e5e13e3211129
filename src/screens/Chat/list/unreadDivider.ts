import type {RootState} from '../../../core/types';
import type {MessageWindow} from '../../../services/chat/messageWindow';
import {
  selectLatestSequence,
  selectReadSequence,
  selectUnreadCount,
} from '../../../services/chat/selectors';
import {selectServerTime} from '../../../services/sync/connectionSlice';

/** The state at the moment the chat was opened. The divider stays put while the user reads. */
export interface Visit {
  userId: string | null;
  readSequence: number;
  unreadCount: number;
  latestSequence: number;
  startedAt: number;
}

export const createVisit = (state: RootState, leagueId: string): Visit => ({
  userId: state.session.userId,
  readSequence: selectReadSequence(state, leagueId),
  unreadCount: selectUnreadCount(state, leagueId),
  latestSequence: selectLatestSequence(state, leagueId),
  startedAt: selectServerTime(state),
});

/** Counts the messages that were sent before the visit, even if they arrived after it began. */
export const findUnreadDivider = (
  {messages, newerCursor}: MessageWindow,
  visit: Visit,
) => {
  const unreadMessages = messages.filter(
    ({sequence, senderId, createdAt}) =>
      sequence > visit.readSequence &&
      senderId !== visit.userId &&
      (sequence <= visit.latestSequence ||
        Date.parse(createdAt) <= visit.startedAt),
  );
  const [firstMessage] = unreadMessages;
  return (
    firstMessage && {
      messageId: firstMessage.id,
      count:
        newerCursor === null
          ? unreadMessages.length
          : Math.max(unreadMessages.length, visit.unreadCount),
    }
  );
};

/** Whether the first unread message lies outside the window. */
export const isFirstUnreadMissing = (current: MessageWindow, visit: Visit) => {
  const heldCount = findUnreadDivider(current, visit)?.count ?? 0;
  const startsAfterReadPosition =
    (current.olderCursor ?? 0) > visit.readSequence + 1;
  return (
    visit.unreadCount > 0 &&
    (startsAfterReadPosition
      ? current.newerCursor !== null || heldCount < visit.unreadCount
      : current.newerCursor !== null && heldCount === 0)
  );
};
