import {isAnyOf} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';
import {AppState} from 'react-native';
import {appResumed} from '../../core/actions';
import type {RootState, StartListening} from '../../core/types';
import type {WorkoutStatus} from '../../platform';
import {formatTime} from '../../utils/time';
import {api, type Session} from '../api';
import {selectServerTime} from '../sync/connectionSlice';
import {formatRequestTitle, selectActiveSession} from './activeSession';

/** A request at the end of the window has this long. */
const SELFIE_WINDOW = 15 * millisecondsInMinute;

const {getHome, getMe, startSession} = api.endpoints;
const selectMe = getMe.select();

const describeWorkout = (
  session: Session,
  clockOffset: number,
): WorkoutStatus => {
  const {request, leagueId, leagueName, requestWindowEndsAt} = session;
  const endsAt =
    Date.parse(request?.deadlineAt ?? requestWindowEndsAt) - clockOffset;
  return request
    ? {
        title: formatRequestTitle(request),
        body: `Send a selfie by ${formatTime(request.deadlineAt)}`,
        url: `sweatproof://requests/${request.id}`,
        endsAt,
      }
    : {
        title: 'Workout in progress',
        body: `${leagueName} can ask for a selfie until ${formatTime(requestWindowEndsAt)}`,
        url: `sweatproof://leagues/${leagueId}`,
        endsAt,
      };
};

/** The user's active session and how long it can still last, if that is positive. */
const findRunningWorkout = (state: RootState) => {
  const session = selectActiveSession(state);
  if (!session) {
    return null;
  }
  const latestEnd = session.request
    ? Date.parse(session.request.deadlineAt)
    : Date.parse(session.requestWindowEndsAt) + SELFIE_WINDOW;
  const remainingTime = latestEnd - selectServerTime(state);
  return remainingTime > 0 ? {session, remainingTime} : null;
};

/**
 * On Android, runs the foreground service during the user's own workout. That
 * keeps the socket open in the background, so a selfie request arrives at once.
 */
export const addWorkoutServiceListener = (startListening: StartListening) => {
  startListening({
    matcher: isAnyOf(
      // The phone may be locked before Home has been refetched.
      startSession.matchFulfilled,
      getHome.matchFulfilled,
      appResumed,
    ),
    effect: async (_action, listener) => {
      const {dispatch, getState} = listener;
      const {platform, push} = listener.extra.services;
      if (platform !== 'android') {
        return;
      }
      let workout = findRunningWorkout(getState());
      if (
        !workout ||
        selectMe(getState()).data?.workoutNotif === false ||
        // Android refuses to start a service for an app in the background.
        AppState.currentState === 'background'
      ) {
        return;
      }
      listener.unsubscribe();
      // The screens' subscriptions end when the user swipes the app away.
      const subscription = dispatch(getHome.initiate());
      try {
        while (workout) {
          const {session, remainingTime} = workout;
          // The timeout ends the service on a phone that has lost its connection.
          const change = listener.condition(
            (_next, state) => selectActiveSession(state) !== session,
            remainingTime,
          );
          await push.showWorkout(
            describeWorkout(session, getState().connection.clockOffset),
          );
          await change;
          workout = findRunningWorkout(getState());
        }
      } finally {
        subscription.unsubscribe();
        listener.subscribe();
        await push.hideWorkout();
      }
    },
  });
};
