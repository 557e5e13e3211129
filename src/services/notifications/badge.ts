import {appResumed} from '../../core/actions';
import type {RootState, StartListening} from '../../core/types';
import {selectUnreadCount} from '../chat/selectors';
import {selectHome} from './activeSession';

/** The figure that the server also puts in each push. */
const selectBadgeCount = (state: RootState) =>
  (selectHome(state).data?.leagues ?? [])
    .filter(({league}) => league.chatAlertMode !== 'muted')
    .reduce((sum, {league}) => sum + selectUnreadCount(state, league.id), 0);

/** Keeps the icon's badge at the unread messages of the leagues that are not muted. */
export const addBadgeListener = (startListening: StartListening) => {
  let shownCount: number | undefined;
  startListening({
    // A push may have changed the badge while the app was away.
    predicate: (action, state) =>
      appResumed.match(action) || selectBadgeCount(state) !== shownCount,
    effect: (_action, {getState, extra}) => {
      shownCount = selectBadgeCount(getState());
      return extra.services.push.setBadgeCount(shownCount);
    },
  });
};
