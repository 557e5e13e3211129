// Chat's requests bypass the query cache, which would keep a copy of deleted text.
import type {AppThunk} from '../../core/types';
import type {ApiError} from '../api';
import {sendRequest, type ApiRequest} from '../api/sendRequest';

export const getLeagueUrl = (leagueId: string, resource: string) =>
  `/leagues/${encodeURIComponent(leagueId)}/${resource}`;

export const getMessageUrl = (messageId: string) =>
  `/messages/${encodeURIComponent(messageId)}`;

/** Rejects with an `ApiError`, also when the session ended before the response. */
export const requestData =
  <Data>(request: ApiRequest): AppThunk<Promise<Data>> =>
  async (dispatch, getState) => {
    const {userId} = getState().session;
    const result = await dispatch(sendRequest<Data>(request));
    const {session} = getState();
    if (session.status !== 'signedIn' || session.userId !== userId) {
      throw {code: 'unauthenticated'} satisfies ApiError;
    }
    if (result.error) {
      throw result.error;
    }
    return result.data;
  };

/** Repeats a read during which the user's visibility changed. */
export const fetchVisibleData =
  <Data>(request: ApiRequest): AppThunk<Promise<Data>> =>
  async (dispatch, getState) => {
    const {revision} = getState().chatStatus;
    const data = await dispatch(requestData<Data>(request));
    return getState().chatStatus.revision === revision
      ? data
      : dispatch(fetchVisibleData<Data>(request));
  };
