import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../core/hooks';
import type {RootState} from '../../core/types';
import {selectUnreadCount, selectVisibleChatLeagueId} from './selectors';

const selectUnreadCounts = (state: RootState): Record<string, number> =>
  Object.fromEntries(
    state.session.leagueIds.map(leagueId => [
      leagueId,
      leagueId === selectVisibleChatLeagueId(state)
        ? 0
        : selectUnreadCount(state, leagueId),
    ]),
  );

/** Unread message counts by league id. The chat on screen shows its own, and counts as 0. */
export const useUnreadCounts = () =>
  useAppSelector(selectUnreadCounts, shallowEqual);
