import type {AppThunk} from '../../core/types';
import {sendRequest} from '../../services/api/sendRequest';
import {eraseSession} from '../../services/session/thunks';

/**
 * The server revokes the socket before it responds. That ends the session and
 * resets the API cache, which would abort a mutation, so this is a plain request.
 */
export const deleteAccount =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const {error} = await dispatch(sendRequest({url: '/me', method: 'DELETE'}));
    // The revocation confirms the deletion when the response is lost.
    const isConfirmedBySocket =
      error?.code === 'network' && getState().session.status === 'signedOut';
    if (error && !isConfirmedBySocket) {
      throw error;
    }
    dispatch(eraseSession());
  };
