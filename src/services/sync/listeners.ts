import {isAnyOf, isRejectedWithValue} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';
import {
  appResumed,
  frameReceived,
  leagueAccessEnded,
  queriesRetained,
  sessionEnded,
  sessionStarted,
  visibilityChanged,
} from '../../core/actions';
import type {AppThunk, StartListening} from '../../core/types';
import {
  api,
  DETAIL_TAG,
  getLeagueTag,
  isTemporaryError,
  listLeagueTags,
  refreshAll,
  type HeartbeatFrame,
  type LeagueEvent,
} from '../api';
import {
  leagueIdsObserved,
  visibilityVersionObserved,
} from '../session/sessionSlice';
import {serverReached, socketClosed, socketOpened} from './connectionSlice';

/** A new day or week has no event, and starts on a quarter hour in every time zone. */
const CALENDAR_INTERVAL = 15 * millisecondsInMinute;

/** Chat applies these itself; they change nothing else. */
const CHAT_EVENT_TYPES: LeagueEvent['type'][] = [
  'message.new',
  'message.restored',
  'message.deleted',
  'reaction.changed',
];

const observeVisibilityVersion =
  (version: number): AppThunk =>
  (dispatch, getState) => {
    const knownVersion = getState().session.visibilityVersion;
    if (knownVersion === null || version > knownVersion) {
      dispatch(visibilityVersionObserved(version));
    }
    if (knownVersion !== null && version > knownVersion) {
      dispatch(visibilityChanged());
    }
  };

/** Refetches cached queries when the server reports, or may have made, a change. */
export const addSyncListeners = (startListening: StartListening) => {
  /** The latest sequence, by league id, that the cached queries reflect. */
  const knownSequences = new Map<string, number>();
  let calendarPeriod: number | undefined;
  /** Set by a temporary failure, which may have left a cached query out of date. */
  let hasFailedRequest = false;

  const handleHeartbeat =
    (frame: HeartbeatFrame): AppThunk<Promise<void>> =>
    async (dispatch, getState) => {
      const serverTime = Date.parse(frame.serverTime);
      const period = Math.floor(serverTime / CALENDAR_INTERVAL);
      const needsRefresh =
        getState().connection.isOffline ||
        hasFailedRequest ||
        period !== (calendarPeriod ?? period);
      calendarPeriod = period;
      hasFailedRequest = false;
      dispatch(serverReached({serverTime, receivedAt: Date.now()}));
      dispatch(observeVisibilityVersion(frame.visibilityVersion));

      // A Home request that is running brings the sequences to compare with.
      if (Object.keys(frame.sequences).some(id => !knownSequences.has(id))) {
        await dispatch(api.util.getRunningQueryThunk('getHome', undefined));
      }
      const staleLeagues = Object.entries(frame.sequences).filter(
        ([leagueId, sequence]) =>
          sequence > (knownSequences.get(leagueId) ?? 0),
      );
      staleLeagues.forEach(([leagueId, sequence]) =>
        knownSequences.set(leagueId, sequence),
      );
      dispatch(
        needsRefresh
          ? refreshAll()
          : api.util.invalidateTags(
              staleLeagues.flatMap(([leagueId]) => listLeagueTags(leagueId)),
            ),
      );
    };

  const handleEvent =
    ({type, leagueId, sequence}: LeagueEvent): AppThunk =>
    (dispatch, _getState, {services}) => {
      const knownSequence = knownSequences.get(leagueId) ?? 0;
      knownSequences.set(leagueId, Math.max(knownSequence, sequence));
      if (sequence > knownSequence + 1 || !CHAT_EVENT_TYPES.includes(type)) {
        dispatch(api.util.invalidateTags(listLeagueTags(leagueId)));
      }
      // Both can mean that an image was withdrawn, as by an account's deletion.
      if (type === 'selfie.moderated' || type === 'member.updated') {
        services.images.clearCache();
      }
    };

  startListening({
    matcher: isAnyOf(sessionStarted, appResumed),
    effect: async (action, {dispatch, getState, extra}) => {
      if (getState().session.status !== 'signedIn') {
        return;
      }
      if (appResumed.match(action)) {
        dispatch(refreshAll());
      }
      // A connection that the system suspended can look open, so it is replaced.
      await extra.socket.start({
        getAccessToken: () => getState().session.accessToken ?? '',
        onOpen: () => dispatch(socketOpened()),
        onFrame: frame => dispatch(frameReceived(frame)),
        onClose: () => dispatch(socketClosed()),
        onRevoked: () => dispatch(sessionEnded()),
      });
    },
  });

  // At launch Home is fetched first. What is fetched after it reflects at least
  // its sequences, so the first heartbeat need not invalidate anything again.
  startListening({
    actionCreator: queriesRetained,
    effect: (_action, {dispatch}) => {
      knownSequences.clear();
      // Unlike an invalidation, this joins a request that is already running.
      const options = {forceRefetch: true, subscribe: false};
      dispatch(api.endpoints.getMe.initiate(undefined, options));
      dispatch(api.endpoints.getHome.initiate(undefined, options));
    },
  });

  startListening({
    matcher: api.endpoints.getHome.matchFulfilled,
    effect: ({payload}, {dispatch}) => {
      const newLeagues = payload.leagues.filter(
        ({league}) => !knownSequences.has(league.id),
      );
      newLeagues.forEach(({league, sequence}) =>
        knownSequences.set(league.id, sequence),
      );
      dispatch(
        api.util.invalidateTags(
          newLeagues.flatMap(({league}) => [
            getLeagueTag(league.id),
            DETAIL_TAG,
          ]),
        ),
      );
    },
  });

  startListening({
    predicate: action => isRejectedWithValue(action),
    effect: action => {
      hasFailedRequest ||= isTemporaryError(action.payload);
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) => {
      extra.socket.stop();
      knownSequences.clear();
    },
  });

  startListening({
    actionCreator: frameReceived,
    effect: ({payload: frame}, {dispatch}) => {
      if (frame.type === 'heartbeat') {
        dispatch(handleHeartbeat(frame));
      } else if (frame.type === 'visibility.changed') {
        dispatch(observeVisibilityVersion(frame.visibilityVersion));
      } else if ('sequence' in frame) {
        dispatch(handleEvent(frame));
      }
    },
  });

  startListening({
    matcher: api.endpoints.getMe.matchFulfilled,
    effect: ({payload}, {dispatch}) =>
      dispatch(observeVisibilityVersion(payload.visibilityVersion)),
  });

  startListening({
    actionCreator: visibilityChanged,
    effect: async (_action, {dispatch, extra}) => {
      dispatch(refreshAll());
      await extra.services.images.clearCache();
    },
  });

  startListening({
    matcher: api.endpoints.getHome.matchFulfilled,
    effect: ({payload}, {dispatch, getState}) => {
      const leagueIds = payload.leagues.map(({league}) => league.id);
      const previousIds = getState().session.leagueIds;
      if (leagueIds.join() !== previousIds.join()) {
        dispatch(leagueIdsObserved(leagueIds));
      }
      previousIds
        .filter(id => !leagueIds.includes(id))
        .forEach(id => dispatch(leagueAccessEnded(id)));
    },
  });
};
