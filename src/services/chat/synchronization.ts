// The requests that keep messages and read states equal to the server's.
import type {AppThunk, RootState} from '../../core/types';
import {
  api,
  hasErrorCode,
  isApiError,
  listLeagueTags,
  type EventPage,
  type ListMessagesApiArg,
  type MessagePage,
  type ReadState,
  type ReadStateList,
} from '../api';
import {
  eventsReceived,
  pageLoaded,
  readStatesReceived,
  snapshotLoaded,
  windowExpired,
} from './chatSlice';
import {sequencesObserved, snapshotFailed} from './chatStatusSlice';
import {getCursor, type PageDirection} from './messageWindow';
import {fetchVisibleData, getLeagueUrl} from './requests';
import {
  selectCachedLeagueIds,
  selectLatestSequence,
  selectWindow,
} from './selectors';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;
/** A snapshot is cheaper than more events than this. */
const MAX_CATCH_UP_COUNT = 300;
/** How far past the reader's position a refetched window extends. */
const ANCHOR_MARGIN = 25;

export type PageQuery = Omit<ListMessagesApiArg, 'leagueId'>;

const fetchPage = (leagueId: string, query: PageQuery) =>
  fetchVisibleData<MessagePage>({
    url: getLeagueUrl(leagueId, 'messages'),
    params: {limit: PAGE_SIZE, ...query},
  });

/** Replaces the window with the page of `query`: by default, the latest one. */
export const loadSnapshot =
  (leagueId: string, query: PageQuery = {}): AppThunk<Promise<void>> =>
  async dispatch => {
    const page = await dispatch(fetchPage(leagueId, query));
    dispatch(snapshotLoaded({leagueId, page}));
  };

export const loadPage =
  (leagueId: string, direction: PageDirection): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const current = selectWindow(getState(), leagueId);
    const cursor = current ? getCursor(current, direction) : null;
    if (cursor !== null) {
      const query = direction === 'older' ? {before: cursor} : {after: cursor};
      const page = await dispatch(fetchPage(leagueId, query));
      dispatch(sequencesObserved({[leagueId]: page.sequence}));
      dispatch(pageLoaded({leagueId, direction, cursor, page}));
    }
  };

/** Applies the next page of the events that the window lacks. */
export const fetchEvents =
  (leagueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const current = selectWindow(getState(), leagueId);
    if (!current) {
      return;
    }
    const {events, sequence} = await dispatch(
      fetchVisibleData<EventPage>({
        url: getLeagueUrl(leagueId, 'events'),
        params: {after: current.sequence, limit: MAX_PAGE_SIZE},
      }),
    );
    if (events.length > 0) {
      const {userId} = getState().session;
      dispatch(sequencesObserved({[leagueId]: sequence}));
      dispatch(eventsReceived({leagueId, events, userId}));
    }
  };

const needsSnapshot = (state: RootState, leagueId: string) =>
  selectCachedLeagueIds(state).includes(leagueId) &&
  (selectWindow(state, leagueId)?.isStale ?? true);

const refreshWindow =
  (leagueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {visibleLeagueId, anchorSequence} = getState().chatStatus;
    const query =
      visibleLeagueId === leagueId && anchorSequence !== null
        ? {before: anchorSequence + ANCHOR_MARGIN, limit: MAX_PAGE_SIZE}
        : {aroundUnread: true};
    try {
      const page = await dispatch(fetchPage(leagueId, query));
      // Meanwhile the user may have opened another part of the chat.
      if (needsSnapshot(getState(), leagueId)) {
        dispatch(snapshotLoaded({leagueId, page}));
      }
    } catch (error) {
      if (isApiError(error) && error.code !== 'unauthenticated') {
        dispatch(snapshotFailed({leagueId, error}));
      }
      throw error;
    }
  };

/** Takes one step toward the server's state. Each step's actions request the next. */
export const synchronizeWindow =
  (leagueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const state = getState();
    const missingCount =
      selectLatestSequence(state, leagueId) -
      (selectWindow(state, leagueId)?.sequence ?? Infinity);
    if (needsSnapshot(state, leagueId)) {
      await dispatch(refreshWindow(leagueId));
    } else if (missingCount > MAX_CATCH_UP_COUNT) {
      dispatch(windowExpired(leagueId));
      // The skipped events may include the deletion of a photo.
      await services.images.clearCache();
    } else if (missingCount > 0) {
      await dispatch(fetchEvents(leagueId));
    }
  };

export const refreshReadStates =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    const isBehind = state.session.leagueIds.some(
      leagueId =>
        (state.chat.readStates[leagueId]?.sequence ?? -1) <
        selectLatestSequence(state, leagueId),
    );
    if (isBehind) {
      const {readStates} = await dispatch(
        fetchVisibleData<ReadStateList>({url: '/me/read-states'}),
      );
      dispatch(readStatesReceived(readStates));
    }
  };

export const reportReadPosition =
  (leagueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {seenSequences, readStates} = getState().chat;
    const sequence = seenSequences[leagueId] ?? 0;
    if (sequence > (readStates[leagueId]?.lastReadSequence ?? 0)) {
      const readState = await dispatch(
        fetchVisibleData<ReadState>({
          url: getLeagueUrl(leagueId, 'read'),
          method: 'PUT',
          body: {sequence},
        }),
      );
      dispatch(readStatesReceived([readState]));
    }
  };

/** After a 404, refetches Home, which tells whether access to the league has ended. */
export const verifyAccess =
  (leagueId: string, error: unknown): AppThunk =>
  dispatch => {
    if (hasErrorCode(error, 'not_found')) {
      dispatch(api.util.invalidateTags(listLeagueTags(leagueId)));
    }
  };
