import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Camera} from '../api/api.gen';

/** A captured selfie that the server does not have yet. */
export interface PendingSelfie {
  requestId: string;
  leagueId: string;
  fileName: string;
  camera: Camera;
  capturedAt: string;
  deadlineAt: string;
  /** False while the user is still looking at the preview. */
  isSubmitted: boolean;
}

interface PendingSelfieState {
  selfie: PendingSelfie | null;
  /** The sent fraction of the current attempt; null between attempts. */
  progress: number | null;
}

const initialState: PendingSelfieState = {selfie: null, progress: null};

export const pendingSelfieSlice = createSlice({
  name: 'pendingSelfie',
  initialState,
  reducers: {
    selfieCaptured: (
      _state,
      action: PayloadAction<Omit<PendingSelfie, 'isSubmitted'>>,
    ) => ({
      selfie: {...action.payload, isSubmitted: false},
      progress: null,
    }),
    selfieSubmitted(state) {
      if (state.selfie) {
        state.selfie.isSubmitted = true;
        state.progress = 0;
      }
    },
    uploadProgressed(state, action: PayloadAction<number | null>) {
      state.progress = action.payload;
    },
    selfieCleared: () => initialState,
  },
});

export const {
  selfieCaptured,
  selfieSubmitted,
  uploadProgressed,
  selfieCleared,
} = pendingSelfieSlice.actions;
