import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {leagueAccessEnded} from '../../core/actions';
import type {Mention, MessageReceipt} from '../api/api.gen';
import type {ApiError} from '../api/errors';

/** A photo in the file store. */
export interface StoredPhoto {
  fileName: string;
  width: number;
  height: number;
}

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  clientId: string;
  leagueId: string;
  text: string;
  mentions: Mention[];
  /** Only the id is kept, so that a deleted original leaves no copy here. */
  replyToId?: string;
  photo?: StoredPhoto;
  /** Set once `photo` is uploaded. */
  imageId?: string;
  createdAt: string;
  /** The permanent refusal that the user has to retry or delete. */
  error?: ApiError;
}

interface OutboxState {
  /** In sending order. */
  entries: OutboxEntry[];
  /** The latest entries that the user deleted. The server may have received them. */
  discardedClientIds: string[];
}

type EntryAction<Changes> = PayloadAction<{clientId: string} & Changes>;

const MAX_DISCARDED_COUNT = 50;

const initialState: OutboxState = {entries: [], discardedClientIds: []};

const updateEntry = (
  state: OutboxState,
  changes: Partial<OutboxEntry> & {clientId: string},
) => {
  state.entries = state.entries.map(entry =>
    entry.clientId === changes.clientId ? {...entry, ...changes} : entry,
  );
};

const removeEntry = (state: OutboxState, clientId: string) => {
  state.entries = state.entries.filter(entry => entry.clientId !== clientId);
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(state, {payload}: PayloadAction<OutboxEntry>) {
      state.entries.push(payload);
    },
    imageIdChanged: (
      state,
      {payload}: EntryAction<{imageId: string | undefined}>,
    ) => updateEntry(state, payload),
    messageRefused: (state, {payload}: EntryAction<{error: ApiError}>) =>
      updateEntry(state, payload),
    messageRetried: (state, {payload: clientId}: PayloadAction<string>) =>
      updateEntry(state, {clientId, error: undefined}),
    messageDiscarded(state, {payload: clientId}: PayloadAction<string>) {
      removeEntry(state, clientId);
      state.discardedClientIds = [...state.discardedClientIds, clientId].slice(
        -MAX_DISCARDED_COUNT,
      );
    },
    messageDelivered: (state, {payload}: PayloadAction<MessageReceipt>) =>
      removeEntry(state, payload.clientId),
  },
  extraReducers: builder =>
    builder.addCase(leagueAccessEnded, (state, {payload: leagueId}) => {
      state.entries = state.entries.filter(
        entry => entry.leagueId !== leagueId,
      );
    }),
});

export const {
  messageQueued,
  imageIdChanged,
  messageRefused,
  messageRetried,
  messageDiscarded,
  messageDelivered,
} = outboxSlice.actions;
