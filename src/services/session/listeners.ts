import {isAnyOf} from '@reduxjs/toolkit';
import {millisecondsInDay} from 'date-fns/constants';
import {jwtDecode} from 'jwt-decode';
import {
  accountDataErased,
  appResumed,
  sessionEnded,
  sessionStarted,
} from '../../core/actions';
import type {StartListening} from '../../core/types';
import {api} from '../api';
import {
  selectServerTime,
  socketClosed,
  socketOpened,
} from '../sync/connectionSlice';
import {addAccountDeletionListeners} from './accountDeletion';
import {tokenRenewed} from './sessionSlice';

const RENEWAL_LEAD_TIME = 60 * millisecondsInDay;
const TOKEN_CHECK_INTERVAL = 15_000;

export const addSessionListeners = (startListening: StartListening) => {
  addAccountDeletionListeners(startListening);

  startListening({
    matcher: isAnyOf(sessionStarted, appResumed),
    effect: async (_action, {dispatch, getState, extra}) => {
      const {accessToken} = getState().session;
      if (!accessToken) {
        return;
      }
      const expiresAt = (jwtDecode(accessToken).exp ?? 0) * 1000;
      if (expiresAt - selectServerTime(getState()) > RENEWAL_LEAD_TIME) {
        return;
      }
      const {data} = await dispatch(
        api.endpoints.renewToken.initiate(undefined, {track: false}),
      );
      if (data && getState().session.accessToken === accessToken) {
        dispatch(tokenRenewed(data.accessToken));
        await extra.services.tokenStorage.save(data.accessToken);
      }
    },
  });

  // A handshake that gets a 401 looks like any other failure to connect, so only
  // a request can reveal a token that was revoked while the socket was closed.
  startListening({
    actionCreator: socketClosed,
    effect: async (_action, {condition, dispatch, getState}) => {
      if (getState().session.status !== 'signedIn') {
        return;
      }
      const options = {forceRefetch: true, subscribe: false};
      const timer = setInterval(
        () => dispatch(api.endpoints.getMe.initiate(undefined, options)),
        TOKEN_CHECK_INTERVAL,
      );
      await condition(isAnyOf(socketOpened, sessionEnded));
      clearInterval(timer);
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (
      _action,
      {dispatch, getOriginalState, extra: {services}},
    ) => {
      const hadToken = getOriginalState().session.status === 'signedIn';
      dispatch(api.util.resetApiState());
      if (hadToken) {
        await Promise.all([
          services.tokenStorage.clear(),
          services.images.clearCache(),
        ]);
      }
    },
  });

  startListening({
    actionCreator: accountDataErased,
    effect: async (_action, {dispatch, extra}) => {
      dispatch(api.util.resetApiState());
      await extra.services.files.removeAll();
    },
  });
};
