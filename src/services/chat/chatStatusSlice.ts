import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  leagueAccessEnded,
  sessionEnded,
  visibilityChanged,
} from '../../core/actions';
import type {ApiError} from '../api/errors';
import {eventsReceived, snapshotLoaded} from './chatSlice';
import {messageDelivered} from './outboxSlice';

/** What chat knows only while the app runs. */
interface ChatStatusState {
  /** The league whose chat is on screen. */
  visibleLeagueId: string | null;
  /** The lowest message on that screen, where a refetch keeps the reader. */
  anchorSequence: number | null;
  /** The highest sequence that the server is known to have, by league id. */
  latestSequences: Record<string, number>;
  /** Why a league's snapshot failed to load, by league id. */
  loadErrors: Record<string, ApiError>;
  /** The user's unconfirmed reactions (true) and removals, by message id and emoji. */
  pendingReactions: Record<string, Record<string, boolean>>;
  /** The sent fraction of a photo, by client id. */
  uploadFractions: Record<string, number>;
  /** Increases when a response in transit may hold what must no longer be shown. */
  revision: number;
}

interface ReactionKey {
  messageId: string;
  emoji: string;
}

const initialState: ChatStatusState = {
  visibleLeagueId: null,
  anchorSequence: null,
  latestSequences: {},
  loadErrors: {},
  pendingReactions: {},
  uploadFractions: {},
  revision: 0,
};

const observeSequence = (
  {latestSequences}: ChatStatusState,
  {leagueId, sequence}: {leagueId: string; sequence: number},
) => {
  latestSequences[leagueId] = Math.max(
    latestSequences[leagueId] ?? 0,
    sequence,
  );
};

export const chatStatusSlice = createSlice({
  name: 'chatStatus',
  initialState,
  reducers: {
    chatShown(state, {payload: leagueId}: PayloadAction<string>) {
      state.visibleLeagueId = leagueId;
    },
    chatHidden(state) {
      state.visibleLeagueId = null;
      state.anchorSequence = null;
    },
    anchorMoved(state, {payload}: PayloadAction<number>) {
      state.anchorSequence = payload;
    },
    sequencesObserved(state, {payload}: PayloadAction<Record<string, number>>) {
      Object.entries(payload).forEach(([leagueId, sequence]) =>
        observeSequence(state, {leagueId, sequence}),
      );
    },
    snapshotFailed(
      state,
      {payload}: PayloadAction<{leagueId: string; error: ApiError}>,
    ) {
      state.loadErrors[payload.leagueId] = payload.error;
    },
    snapshotRetried(state, {payload: leagueId}: PayloadAction<string>) {
      delete state.loadErrors[leagueId];
    },
    reactionChosen(
      state,
      {payload}: PayloadAction<ReactionKey & {isAdded: boolean}>,
    ) {
      state.pendingReactions[payload.messageId] = {
        ...state.pendingReactions[payload.messageId],
        [payload.emoji]: payload.isAdded,
      };
    },
    reactionSettled(state, {payload}: PayloadAction<ReactionKey>) {
      delete state.pendingReactions[payload.messageId]?.[payload.emoji];
    },
    photoUploadProgressed(
      state,
      {payload}: PayloadAction<{clientId: string; fraction: number}>,
    ) {
      state.uploadFractions[payload.clientId] = payload.fraction;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventsReceived, (state, {payload}) =>
        payload.events.forEach(event => observeSequence(state, event)),
      )
      .addCase(snapshotLoaded, (state, {payload}) => {
        delete state.loadErrors[payload.leagueId];
      })
      .addCase(messageDelivered, (state, {payload: {clientId, message}}) => {
        delete state.uploadFractions[clientId];
        if (message) {
          observeSequence(state, message);
        }
      })
      .addCase(visibilityChanged, state => {
        state.revision += 1;
      })
      .addCase(leagueAccessEnded, (state, {payload: leagueId}) => {
        state.revision += 1;
        delete state.latestSequences[leagueId];
        delete state.loadErrors[leagueId];
      })
      .addCase(sessionEnded, state => ({
        ...initialState,
        revision: state.revision + 1,
      })),
});

export const {
  chatShown,
  chatHidden,
  anchorMoved,
  sequencesObserved,
  snapshotFailed,
  snapshotRetried,
  reactionChosen,
  reactionSettled,
  photoUploadProgressed,
} = chatStatusSlice.actions;
