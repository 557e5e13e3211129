import type {AppThunk} from '../../core/types';
import {showErrorToast} from '../../utils/toast';
import {api, type ChatAlertMode} from '../api';

/** Shows the new mode at once, and rolls it back with a toast if saving fails. */
export const setChatAlertMode =
  (leagueId: string, chatAlertMode: ChatAlertMode): AppThunk<Promise<void>> =>
  async dispatch => {
    const patch = dispatch(
      api.util.updateQueryData('getHome', undefined, home => {
        const summary = home.leagues.find(({league}) => league.id === leagueId);
        if (summary) {
          summary.league.chatAlertMode = chatAlertMode;
        }
      }),
    );
    const {error} = await dispatch(
      api.endpoints.updateMembership.initiate(
        {leagueId, membershipUpdate: {chatAlertMode}},
        {track: false},
      ),
    );
    if (error) {
      patch.undo();
      showErrorToast(error);
    }
  };
