import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {leagueAccessEnded} from '../../core/actions';
import type {WorkoutKind} from '../api/api.gen';

const MAX_RECENT_LEAGUES = 6;

interface PreferencesState {
  /** May name a league that the user has lost, which shows "No longer available". */
  selectedLeagueId: string | null;
  /** Most recently selected first. Their screens are kept for offline use. */
  recentLeagueIds: string[];
  lastWorkoutKind: WorkoutKind | null;
  /** Set when What's new is dismissed, which may be before the server can be told. */
  seenIntroVersion: string | null;
  /** The last week, by league id, whose met goal was celebrated. */
  celebratedWeekKeys: Record<string, string>;
  /** The last week, by league id, whose recap was dismissed. */
  dismissedRecapKeys: Record<string, string>;
}

type LeagueWeekAction = PayloadAction<{leagueId: string; weekKey: string}>;

const initialState: PreferencesState = {
  selectedLeagueId: null,
  recentLeagueIds: [],
  lastWorkoutKind: null,
  seenIntroVersion: null,
  celebratedWeekKeys: {},
  dismissedRecapKeys: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    leagueSelected(state, {payload: leagueId}: PayloadAction<string>) {
      state.selectedLeagueId = leagueId;
      state.recentLeagueIds = [
        ...new Set([leagueId, ...state.recentLeagueIds]),
      ].slice(0, MAX_RECENT_LEAGUES);
    },
    leagueDeselected(state) {
      state.selectedLeagueId = null;
    },
    workoutKindChosen(state, action: PayloadAction<WorkoutKind | null>) {
      state.lastWorkoutKind = action.payload;
    },
    introDismissed(state, action: PayloadAction<string>) {
      state.seenIntroVersion = action.payload;
    },
    goalCelebrated(state, {payload}: LeagueWeekAction) {
      state.celebratedWeekKeys[payload.leagueId] = payload.weekKey;
    },
    recapDismissed(state, {payload}: LeagueWeekAction) {
      state.dismissedRecapKeys[payload.leagueId] = payload.weekKey;
    },
  },
  extraReducers: builder =>
    builder.addCase(leagueAccessEnded, (state, {payload: leagueId}) => {
      state.recentLeagueIds = state.recentLeagueIds.filter(
        id => id !== leagueId,
      );
      delete state.celebratedWeekKeys[leagueId];
      delete state.dismissedRecapKeys[leagueId];
    }),
});

export const {
  leagueSelected,
  leagueDeselected,
  workoutKindChosen,
  introDismissed,
  goalCelebrated,
  recapDismissed,
} = preferencesSlice.actions;

/** The leagues whose screens stay cached: the recent ones, then the oldest. */
export const listRetainedLeagueIds = (
  recentLeagueIds: string[],
  leagueIds: string[],
) =>
  [...new Set([...recentLeagueIds, ...leagueIds])]
    .filter(id => leagueIds.includes(id))
    .slice(0, MAX_RECENT_LEAGUES);
