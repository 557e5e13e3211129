import {isAnyOf} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {
  appResumed,
  frameReceived,
  leagueAccessEnded,
  sessionEnded,
  sessionStarted,
  visibilityChanged,
} from '../../core/actions';
import type {StartListening} from '../../core/types';
import {api, type ServerFrame} from '../api';
import {selectVisibleChatLeagueId} from '../chat/selectors';
import {socketOpened} from '../sync/connectionSlice';
import {addBadgeListener} from './badge';
import {displayOnce, eraseDisplayed} from './display';
import {pollNotifications, removeOutdated, setPollStart} from './poll';
import {addRegistrationListeners} from './registration';
import {addWorkoutServiceListener} from './workoutService';

/** Collects a burst of changes into one request. */
const REMOVAL_DELAY = 300;

/** The frames after which a displayed notification may no longer matter. */
const OUTDATING_FRAME_PATTERN =
  /^(read\.|request\.|selfie\.|session\.|member\.|comment\.(deleted|moderated)|message\.deleted)/;

const isOutdatingFrame = (frame: ServerFrame) =>
  OUTDATING_FRAME_PATTERN.test(frame.type);

const isInBackground = () => AppState.currentState === 'background';

const addDisplayListeners = (startListening: StartListening) => {
  startListening({
    actionCreator: frameReceived,
    effect: async ({payload: frame}, {getState, extra: {services}}) => {
      const isAndroid = services.platform === 'android';
      // What happens while the app is open is no news for the next poll.
      if (frame.type === 'heartbeat' && isAndroid && !isInBackground()) {
        await setPollStart(services, frame.serverTime);
      }
      if (frame.type !== 'notification') {
        return;
      }
      const {channel, leagueId} = frame.notification;
      const isChatOnScreen =
        channel === 'chat' &&
        leagueId === selectVisibleChatLeagueId(getState());
      // In the background, iOS shows the same notification from APNs.
      if (isInBackground() ? isAndroid : !isChatOnScreen) {
        await displayOnce(services, frame.notification);
      }
    },
  });

  // Catches up on the frames that a background connection has missed.
  startListening({
    matcher: isAnyOf(socketOpened, api.endpoints.getHome.matchFulfilled),
    effect: async (_action, {extra: {services}}) => {
      if (services.platform === 'android' && isInBackground()) {
        await Promise.allSettled([pollNotifications(services)]);
      }
    },
  });
};

const addRemovalListeners = (startListening: StartListening) => {
  startListening({
    predicate: action =>
      frameReceived.match(action)
        ? isOutdatingFrame(action.payload)
        : isAnyOf(sessionStarted, appResumed, visibilityChanged)(action),
    effect: async (
      _action,
      {delay, extra: {services}, subscribe, unsubscribe},
    ) => {
      if ((await services.push.listDisplayed()).length === 0) {
        return;
      }
      unsubscribe();
      await delay(REMOVAL_DELAY);
      subscribe();
      // After a failure, the next change or return to the app tries again.
      await Promise.allSettled([removeOutdated(services)]);
    },
  });

  startListening({
    actionCreator: leagueAccessEnded,
    effect: async ({payload: leagueId}, {extra: {services}}) => {
      const displayed = await services.push.listDisplayed();
      await services.push.remove(
        displayed.filter(item => item.leagueId === leagueId).map(({id}) => id),
      );
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) => eraseDisplayed(extra.services),
  });
};

export const addNotificationListeners = (startListening: StartListening) => {
  addRegistrationListeners(startListening);
  addDisplayListeners(startListening);
  addRemovalListeners(startListening);
  addBadgeListener(startListening);
  addWorkoutServiceListener(startListening);
};
