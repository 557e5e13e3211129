// A choice shows at once, over the cached value, until it is saved or has failed.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../../core/actions';
import type {AppThunk, RootState} from '../../core/types';
import {sendLatestChoice} from '../../utils/sendLatestChoice';
import {showErrorToast} from '../../utils/toast';
import {api, type ChatAlertMode, type League} from '../api';
import {cacheMe} from '../session/cacheMe';

interface PendingAlertSettings {
  workoutNotif?: boolean;
  /** By league id. */
  chatAlertModes: Record<string, ChatAlertMode | undefined>;
}

const initialState: PendingAlertSettings = {chatAlertModes: {}};

export const pendingAlertSettingsSlice = createSlice({
  name: 'pendingAlertSettings',
  initialState,
  reducers: {
    workoutNotifChanged(state, action: PayloadAction<boolean | undefined>) {
      state.workoutNotif = action.payload;
    },
    chatAlertModeChanged(
      state,
      {payload}: PayloadAction<{leagueId: string; mode?: ChatAlertMode}>,
    ) {
      state.chatAlertModes[payload.leagueId] = payload.mode;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

const {workoutNotifChanged, chatAlertModeChanged} =
  pendingAlertSettingsSlice.actions;

const selectMe = api.endpoints.getMe.select();

export const selectWorkoutNotif = (state: RootState) =>
  state.pendingAlertSettings.workoutNotif ?? selectMe(state).data?.workoutNotif;

export const selectChatAlertMode = (state: RootState, league: League) =>
  state.pendingAlertSettings.chatAlertModes[league.id] ?? league.chatAlertMode;

export const setWorkoutNotif =
  (choice: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const getChoice = () => getState().pendingAlertSettings.workoutNotif;
    const isSaving = getChoice() !== undefined;
    dispatch(workoutNotifChanged(choice));
    if (isSaving) {
      return;
    }
    await sendLatestChoice(getChoice, async workoutNotif => {
      const user = await dispatch(
        api.endpoints.updateMe.initiate(
          {userUpdate: {workoutNotif}},
          {track: false},
        ),
      ).unwrap();
      dispatch(cacheMe(user));
    }).catch(showErrorToast);
    dispatch(workoutNotifChanged(undefined));
  };

const cacheChatAlertMode = (leagueId: string, mode: ChatAlertMode) =>
  api.util.updateQueryData('getHome', undefined, home => {
    const summary = home.leagues.find(({league}) => league.id === leagueId);
    if (summary) {
      summary.league.chatAlertMode = mode;
    }
  });

export const setChatAlertMode =
  (leagueId: string, mode: ChatAlertMode): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const getChoice = () =>
      getState().pendingAlertSettings.chatAlertModes[leagueId];
    const isSaving = getChoice() !== undefined;
    dispatch(chatAlertModeChanged({leagueId, mode}));
    if (isSaving) {
      return;
    }
    await sendLatestChoice(getChoice, async chatAlertMode => {
      await dispatch(
        api.endpoints.updateMembership.initiate(
          {leagueId, membershipUpdate: {chatAlertMode}},
          {track: false},
        ),
      ).unwrap();
      dispatch(cacheChatAlertMode(leagueId, chatAlertMode));
    }).catch(showErrorToast);
    dispatch(chatAlertModeChanged({leagueId}));
  };
