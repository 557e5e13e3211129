import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../../core/types';
import type {PermissionStatus} from '../../platform';

export const permissionSlice = createSlice({
  name: 'notificationPermission',
  // Null until the system has been asked.
  initialState: null as PermissionStatus | null,
  reducers: {
    permissionObserved: (_state, action: PayloadAction<PermissionStatus>) =>
      action.payload,
  },
});

const {permissionObserved} = permissionSlice.actions;

/** Shows the system's prompt unless the user has already answered it. */
export const requestPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    dispatch(permissionObserved(await services.push.register()));
  };

/** Reads the permission and renews the device's registration, without a prompt. */
export const refreshPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const permission = await services.push.getPermission();
    dispatch(permissionObserved(permission));
    if (permission === 'granted' && getState().session.status === 'signedIn') {
      await services.push.register();
    }
  };
