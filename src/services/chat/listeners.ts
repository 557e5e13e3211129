import {isAnyOf} from '@reduxjs/toolkit';
import {appResumed, frameReceived, visibilityChanged} from '../../core/actions';
import type {AppThunk, StartListening} from '../../core/types';
import {api} from '../api';
import {leagueSelected} from '../session/preferencesSlice';
import {leagueIdsObserved} from '../session/sessionSlice';
import {
  eventsReceived,
  messageSeen,
  pageLoaded,
  readStatesReceived,
  snapshotLoaded,
  windowExpired,
  windowsEvicted,
} from './chatSlice';
import {chatShown, sequencesObserved, snapshotRetried} from './chatStatusSlice';
import {addOutboxListeners} from './outboxListeners';
import {messageDelivered} from './outboxSlice';
import {selectCachedLeagueIds, selectMessage} from './selectors';
import {
  refreshReadStates,
  reportReadPosition,
  synchronizeWindow,
} from './synchronization';
import {TaskRunner} from './TaskRunner';

/** The actions after which the app's copy may differ from the server's. */
const isSynchronizationTrigger = isAnyOf(
  appResumed,
  visibilityChanged,
  leagueSelected,
  leagueIdsObserved,
  chatShown,
  sequencesObserved,
  snapshotRetried,
  snapshotLoaded,
  pageLoaded,
  eventsReceived,
  windowExpired,
  messageSeen,
  messageDelivered,
);

export const addChatListeners = (startListening: StartListening) => {
  addOutboxListeners(startListening);
  const runner = new TaskRunner();

  startListening({
    actionCreator: frameReceived,
    effect: ({payload: frame}, {dispatch, getState}) => {
      if (frame.type === 'heartbeat') {
        dispatch(sequencesObserved(frame.sequences));
      } else if (frame.type === 'read.updated') {
        const {leagueId, sequence} = frame.readState;
        dispatch(readStatesReceived([frame.readState]));
        dispatch(sequencesObserved({[leagueId]: sequence}));
      } else if (frame.type === 'message.acknowledged') {
        dispatch(messageDelivered(frame.receipt));
      } else if ('sequence' in frame) {
        const {userId} = getState().session;
        const {leagueId} = frame;
        dispatch(eventsReceived({leagueId, events: [frame], userId}));
      }
    },
  });

  // Home's sequences keep chat current on a network that blocks the socket.
  startListening({
    matcher: api.endpoints.getHome.matchFulfilled,
    effect: ({payload}, {dispatch}) => {
      const entries = payload.leagues.map(
        ({league, sequence}) => [league.id, sequence] as const,
      );
      dispatch(sequencesObserved(Object.fromEntries(entries)));
    },
  });

  startListening({
    matcher: isSynchronizationTrigger,
    effect: async (_action, {dispatch, getState}) => {
      const runTask = (key: string, task: AppThunk<Promise<void>>) =>
        runner.run(key, async () => {
          if (getState().session.status === 'signedIn') {
            await dispatch(task);
          }
        });
      const {windows, seenSequences} = getState().chat;
      const leagueIds = selectCachedLeagueIds(getState());
      const evictedIds = Object.keys(windows).filter(
        leagueId => !leagueIds.includes(leagueId),
      );
      if (evictedIds.length > 0) {
        dispatch(windowsEvicted(evictedIds));
      }
      await Promise.all([
        runTask('readStates', refreshReadStates()),
        ...leagueIds.map(leagueId =>
          runTask(`window ${leagueId}`, synchronizeWindow(leagueId)),
        ),
        ...Object.keys(seenSequences).map(leagueId =>
          runTask(`read ${leagueId}`, reportReadPosition(leagueId)),
        ),
      ]);
    },
  });

  startListening({
    actionCreator: eventsReceived,
    effect: async (
      {payload: {leagueId, events}},
      {getOriginalState, extra},
    ) => {
      const state = getOriginalState();
      const mayHavePhoto = (messageId: string) => {
        // A message outside the window may have been shown earlier.
        const message = selectMessage(state, leagueId, messageId);
        return !message || message.image !== undefined;
      };
      if (
        events.some(
          event =>
            event.type === 'message.deleted' && mayHavePhoto(event.messageId),
        )
      ) {
        await extra.services.images.clearCache();
      }
    },
  });
};
