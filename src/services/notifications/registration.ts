import {isAnyOf} from '@reduxjs/toolkit';
import {appResumed, sessionEnded, sessionStarted} from '../../core/actions';
import type {StartListening} from '../../core/types';
import {api} from '../api';
import {refreshPermission, requestPermission} from './permissionSlice';

/** Keeps the permission known and the server's copy of the device token current. */
export const addRegistrationListeners = (startListening: StartListening) => {
  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, {condition, dispatch, extra: {services}}) => {
      const unsubscribe = services.push.onToken(token =>
        dispatch(
          api.endpoints.registerDevice.initiate(
            {deviceInput: {token}},
            {track: false},
          ),
        ),
      );
      await condition(sessionEnded.match);
      unsubscribe();
      // After an offline sign-out the server still has the token.
      services.push.unregister();
    },
  });

  // Each registration reports the token again, which repeats a failed upload.
  startListening({
    matcher: isAnyOf(sessionStarted, appResumed),
    effect: (_action, {dispatch}) => dispatch(refreshPermission()),
  });

  startListening({
    matcher: isAnyOf(
      api.endpoints.createLeague.matchFulfilled,
      api.endpoints.joinLeague.matchFulfilled,
    ),
    effect: (_action, {dispatch}) => dispatch(requestPermission()),
  });
};
