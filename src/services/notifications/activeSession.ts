import type {RootState} from '../../core/types';
import {getFirstName} from '../../utils/text';
import {api, type SelfieRequest} from '../api';

export const selectHome = api.endpoints.getHome.select();

export const selectActiveSession = (state: RootState) =>
  state.session.status === 'signedIn'
    ? selectHome(state).data?.activeSession
    : undefined;

/** The server omits the requester whom the user has blocked. */
export const formatRequestTitle = ({requester}: SelfieRequest) =>
  requester?.displayName
    ? `${getFirstName(requester.displayName)} wants proof`
    : 'Time for a selfie';
