import {isAnyOf} from '@reduxjs/toolkit';
import {backOff} from 'exponential-backoff';
import {leagueAccessEnded, sessionStarted} from '../../core/actions';
import type {AppThunk, RootState, StartListening} from '../../core/types';
import {showErrorToast, showToast} from '../../utils/toast';
import {
  api,
  isTemporaryError,
  listLeagueTags,
  type Selfie,
  type Session,
} from '../api';
import {applySelfie} from '../api/cachePatches';
import {sendRequest} from '../api/sendRequest';
import {RETRY_OPTIONS} from '../retryOptions';
import {selectServerTime} from '../sync/connectionSlice';
import {
  selfieCaptured,
  selfieCleared,
  selfieSubmitted,
  uploadProgressed,
  type PendingSelfie,
} from './pendingSelfieSlice';

/** Shorter than other retries, because the deadline is running. */
const MAX_RETRY_DELAY = 3000;

const isOverdue = (state: RootState, selfie: PendingSelfie) =>
  selectServerTime(state) >= Date.parse(selfie.deadlineAt);

/** Tells the user whether an earlier attempt, whose response was lost, arrived in time. */
const reportOutcome = (session: Session | undefined) => {
  if (session?.selfieId) {
    showToast('success', 'Selfie sent');
  } else if (session) {
    showErrorToast({code: 'upload_too_late'});
  } else {
    showToast('error', 'The deadline passed before your selfie was confirmed.');
  }
};

const cacheRequest = ({requestId}: PendingSelfie, session: Session) =>
  api.util.upsertQueryEntries([
    {endpointName: 'getRequest', arg: {requestId}, value: session},
  ]);

/** Makes one attempt. Rejects only when another attempt should follow. */
const attemptUpload =
  (selfie: PendingSelfie, isFirstAttempt: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const isStillPending = () =>
      getState().session.status === 'signedIn' &&
      getState().pendingSelfie.selfie === selfie;
    if (!isStillPending()) {
      return;
    }
    if (isOverdue(getState(), selfie)) {
      const {data: session} = await dispatch(
        sendRequest<Session>({url: `/requests/${selfie.requestId}`}),
      );
      if (!isStillPending()) {
        return;
      }
      // The response corrects the offset if the phone's clock has been changed.
      if (isOverdue(getState(), selfie)) {
        if (session) {
          dispatch(cacheRequest(selfie, session));
        }
        reportOutcome(session);
        dispatch(selfieCleared());
        return;
      }
    }

    const {data, error} = await dispatch(
      sendRequest<Selfie>({
        url: `/requests/${selfie.requestId}/selfie`,
        method: 'POST',
        upload: {
          uri: services.files.getUri(selfie.fileName),
          fields: {camera: selfie.camera, capturedAt: selfie.capturedAt},
          onProgress: fraction => dispatch(uploadProgressed(fraction)),
        },
      }),
    );
    if (!isStillPending()) {
      return;
    }
    if (isTemporaryError(error)) {
      dispatch(uploadProgressed(null));
      if (isFirstAttempt) {
        showToast(
          'error',
          'Your selfie hasn’t gone through yet. We’ll keep trying until the deadline.',
        );
      }
      throw new Error(`The selfie upload failed with code ${error?.code}`);
    }

    if (data) {
      dispatch(cacheRequest(selfie, data.session));
      dispatch(applySelfie(data));
      showToast('success', 'Selfie sent');
    } else {
      showErrorToast(error);
    }
    dispatch(selfieCleared());
    dispatch(api.util.invalidateTags(listLeagueTags(selfie.leagueId)));
  };

export const addSelfieListeners = (startListening: StartListening) => {
  startListening({
    matcher: isAnyOf(selfieSubmitted, sessionStarted),
    effect: async (_action, {dispatch, getState}) => {
      const {selfie} = getState().pendingSelfie;
      if (selfie?.isSubmitted) {
        let attemptCount = 0;
        await backOff(
          () => dispatch(attemptUpload(selfie, attemptCount++ === 0)),
          {
            ...RETRY_OPTIONS,
            maxDelay: MAX_RETRY_DELAY,
          },
        );
      } else if (selfie && isOverdue(getState(), selfie)) {
        dispatch(selfieCleared());
      }
    },
  });

  startListening({
    matcher: isAnyOf(selfieCaptured, selfieCleared),
    effect: async (_action, {getOriginalState, extra}) => {
      const replacedSelfie = getOriginalState().pendingSelfie.selfie;
      if (replacedSelfie) {
        await extra.services.files.remove(replacedSelfie.fileName);
      }
    },
  });

  startListening({
    actionCreator: leagueAccessEnded,
    effect: ({payload: leagueId}, {dispatch, getState}) => {
      if (getState().pendingSelfie.selfie?.leagueId === leagueId) {
        dispatch(selfieCleared());
      }
    },
  });
};
