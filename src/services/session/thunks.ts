import {jwtDecode} from 'jwt-decode';
import {
  accountDataErased,
  leagueAccessEnded,
  sessionEnded,
  sessionStarted,
} from '../../core/actions';
import type {AppThunk} from '../../core/types';
import {api, hasErrorCode, type Provider} from '../api';
import {leagueSelected} from './preferencesSlice';
import {leagueIdsObserved, nameSuggested} from './sessionSlice';

export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    // An unreadable keychain means signing in again.
    const accessToken = await services.tokenStorage.load().catch(() => null);
    const userId = accessToken && jwtDecode(accessToken).sub;
    dispatch(
      accessToken && userId
        ? startSession(userId, accessToken)
        : sessionEnded(),
    );
  };

const startSession =
  (userId: string, accessToken: string): AppThunk =>
  (dispatch, getState) => {
    const previousUserId = getState().session.userId;
    if (previousUserId !== null && previousUserId !== userId) {
      dispatch(accountDataErased());
    }
    dispatch(sessionStarted({userId, accessToken}));
  };

/** Runs the provider's sign-in. Does nothing more if the user cancels it. */
export const signIn =
  (provider: Provider): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    const providerCredentials = await services.authorize(provider);
    if (!providerCredentials) {
      return;
    }
    const {suggestedName = '', ...proof} = providerCredentials;
    const signInInput = {providerId: provider.id, ...proof};
    const {accessToken, user} = await dispatch(
      api.endpoints.signIn.initiate({signInInput}, {track: false}),
    ).unwrap();
    await services.tokenStorage.save(accessToken);
    dispatch(startSession(user.id, accessToken));
    dispatch(nameSuggested(suggestedName));
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getMe', arg: undefined, value: user},
      ]),
    );
  };

/** Ends the session on this device and erases everything stored for it. */
export const eraseSession = (): AppThunk => dispatch => {
  dispatch(sessionEnded());
  dispatch(accountDataErased());
};

/** Signs out on this device even when the server cannot be told. */
export const signOut = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(api.endpoints.signOut.initiate(undefined, {track: false}));
  dispatch(eraseSession());
};

/** Erases the league's data at once, since the refetch of Home may not arrive. */
export const leaveLeague =
  (leagueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {error} = await dispatch(
      api.endpoints.leaveLeague.initiate({leagueId}, {track: false}),
    );
    // A repeat after a lost response finds no membership.
    if (error && !hasErrorCode(error, 'not_found')) {
      throw error;
    }
    dispatch(
      api.util.updateQueryData('getHome', undefined, home => {
        home.leagues = home.leagues.filter(
          ({league}) => league.id !== leagueId,
        );
      }),
    );
    const {preferences, session} = getState();
    const otherLeagueIds = session.leagueIds.filter(id => id !== leagueId);
    if (preferences.selectedLeagueId === leagueId && otherLeagueIds[0]) {
      dispatch(leagueSelected(otherLeagueIds[0]));
    }
    dispatch(leagueIdsObserved(otherLeagueIds));
    dispatch(leagueAccessEnded(leagueId));
  };
