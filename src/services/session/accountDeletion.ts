import {isAnyOf} from '@reduxjs/toolkit';
import {sessionEnded} from '../../core/actions';
import type {AppThunk, StartListening} from '../../core/types';
import {showToast} from '../../utils/toast';
import {api} from '../api';
import {sendRequest} from '../api/sendRequest';
import {deletionDismissed, deletionUnanswered} from './sessionSlice';
import {eraseSession} from './thunks';

const completeDeletion = (): AppThunk => dispatch => {
  dispatch(deletionDismissed());
  dispatch(eraseSession());
  showToast('success', 'Your account has been deleted');
};

/**
 * The server revokes the socket before it responds. That ends the session and
 * resets the API cache, which would abort a mutation, so this is a plain request.
 */
export const deleteAccount =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const {error} = await dispatch(sendRequest({url: '/me', method: 'DELETE'}));
    const {status, userId} = getState().session;
    if (userId === null) {
      // The session's end has confirmed an earlier attempt.
      return;
    }
    const isUnanswered = error?.code === 'network';
    if (!error || (isUnanswered && status === 'signedOut')) {
      dispatch(completeDeletion());
      return;
    }
    if (isUnanswered) {
      dispatch(deletionUnanswered());
    }
    throw error;
  };

/** Learns the outcome of an unanswered deletion from the next contact with the server. */
export const addAccountDeletionListeners = (startListening: StartListening) => {
  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {dispatch, getOriginalState}) => {
      if (getOriginalState().session.isDeletionUnanswered) {
        dispatch(completeDeletion());
      }
    },
  });

  startListening({
    predicate: (action, state) =>
      state.session.isDeletionUnanswered &&
      isAnyOf(
        api.endpoints.getMe.matchFulfilled,
        api.endpoints.signOut.matchPending,
      )(action),
    effect: (_action, {dispatch}) => {
      dispatch(deletionDismissed());
    },
  });
};
