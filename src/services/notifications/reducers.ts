import {pendingAlertSettingsSlice} from './alertSettings';
import {permissionSlice} from './permissionSlice';

export const notificationReducers = {
  notificationPermission: permissionSlice.reducer,
  pendingAlertSettings: pendingAlertSettingsSlice.reducer,
};
