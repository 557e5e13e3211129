import type {RootState} from '../../core/types';
import {listRetainedLeagueIds} from '../session/preferencesSlice';
import {EMPTY_DRAFT} from './draftsSlice';
import {countUnread} from './readState';

/** The league whose chat is on screen: focused, with the app active. */
export const selectVisibleChatLeagueId = (state: RootState) =>
  state.chatStatus.visibleLeagueId;

export const selectWindow = (state: RootState, leagueId: string) =>
  state.chat.windows[leagueId];

export const selectMessage = (
  state: RootState,
  leagueId: string,
  messageId: string | undefined,
) =>
  messageId === undefined
    ? undefined
    : selectWindow(state, leagueId)?.messages.find(({id}) => id === messageId);

export const selectDraft = (state: RootState, leagueId: string) =>
  state.drafts.byLeagueId[leagueId] ?? EMPTY_DRAFT;

export const selectLatestSequence = (state: RootState, leagueId: string) =>
  state.chatStatus.latestSequences[leagueId] ?? 0;

export const selectReadSequence = ({chat}: RootState, leagueId: string) =>
  Math.max(
    chat.readStates[leagueId]?.lastReadSequence ?? 0,
    chat.seenSequences[leagueId] ?? 0,
  );

export const selectUnreadCount = (
  {chat, session}: RootState,
  leagueId: string,
) => {
  const readState = chat.readStates[leagueId];
  return readState
    ? countUnread(
        readState,
        chat.seenSequences[leagueId] ?? 0,
        chat.windows[leagueId],
        session.userId,
      )
    : 0;
};

/** The badge counts by league id. The chat on screen shows its own count, so its badge is 0. */
export const selectUnreadCounts = (state: RootState): Record<string, number> =>
  Object.fromEntries(
    state.session.leagueIds.map(leagueId => [
      leagueId,
      leagueId === selectVisibleChatLeagueId(state)
        ? 0
        : selectUnreadCount(state, leagueId),
    ]),
  );

/** The leagues whose messages are kept in memory and in storage. */
export const selectCachedLeagueIds = ({preferences, session}: RootState) =>
  listRetainedLeagueIds(preferences.recentLeagueIds, session.leagueIds);
