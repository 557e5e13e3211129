import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {leagueAccessEnded} from '../../core/actions';
import {eventsReceived} from './chatSlice';
import type {DraftText} from './mentions';
import {messageQueued, type StoredPhoto} from './outboxSlice';

export interface Draft extends DraftText {
  replyToId?: string;
  photo?: StoredPhoto;
}

export const EMPTY_DRAFT: Draft = {text: '', mentions: []};

const initialState: {byLeagueId: Record<string, Draft>} = {byLeagueId: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      {byLeagueId},
      {
        payload: {leagueId, ...changes},
      }: PayloadAction<{leagueId: string} & Partial<Draft>>,
    ) {
      byLeagueId[leagueId] = {
        ...(byLeagueId[leagueId] ?? EMPTY_DRAFT),
        ...changes,
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageQueued, ({byLeagueId}, {payload}) => {
        delete byLeagueId[payload.leagueId];
      })
      .addCase(leagueAccessEnded, ({byLeagueId}, {payload: leagueId}) => {
        delete byLeagueId[leagueId];
      })
      .addCase(eventsReceived, ({byLeagueId}, {payload}) => {
        const draft = byLeagueId[payload.leagueId];
        const isOriginalDeleted = payload.events.some(
          event =>
            event.type === 'message.deleted' &&
            event.messageId === draft?.replyToId,
        );
        if (draft && isOriginalDeleted) {
          delete draft.replyToId;
        }
      }),
});

export const {draftChanged} = draftsSlice.actions;
