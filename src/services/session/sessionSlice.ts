import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  accountDataErased,
  sessionEnded,
  sessionStarted,
} from '../../core/actions';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  accessToken: string | null;
  /** The user whom the stored state belongs to. It outlasts a 401. */
  userId: string | null;
  /** The provider's name for the user, which prefills Profile setup. */
  suggestedName: string;
  visibilityVersion: number | null;
  /** The user's leagues when Home was last fetched. */
  leagueIds: string[];
  /** A request to delete the account got no response, so it may have succeeded. */
  isDeletionUnanswered: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  accessToken: null,
  userId: null,
  suggestedName: '',
  visibilityVersion: null,
  leagueIds: [],
  isDeletionUnanswered: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRenewed(state, action: PayloadAction<string>) {
      state.accessToken = action.payload;
    },
    nameSuggested(state, action: PayloadAction<string>) {
      state.suggestedName = action.payload;
    },
    visibilityVersionObserved(state, action: PayloadAction<number>) {
      state.visibilityVersion = action.payload;
    },
    leagueIdsObserved(state, action: PayloadAction<string[]>) {
      state.leagueIds = action.payload;
    },
    deletionUnanswered(state) {
      state.isDeletionUnanswered = true;
    },
    deletionDismissed(state) {
      state.isDeletionUnanswered = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, {payload}) => ({
        ...state,
        ...payload,
        status: 'signedIn',
      }))
      .addCase(sessionEnded, state => ({
        ...state,
        status: 'signedOut',
        accessToken: null,
        // A restored database can hold a lower version.
        visibilityVersion: null,
      }))
      .addCase(accountDataErased, () => ({
        ...initialState,
        status: 'signedOut',
      })),
});

export const {
  tokenRenewed,
  nameSuggested,
  visibilityVersionObserved,
  leagueIdsObserved,
  deletionUnanswered,
  deletionDismissed,
} = sessionSlice.actions;
