import type {KeyValueStorage} from '../../platform';
import {permissionSlice} from './permissionSlice';

export const createNotificationReducers = (_storage: KeyValueStorage) => ({
  notificationPermission: permissionSlice.reducer,
});
