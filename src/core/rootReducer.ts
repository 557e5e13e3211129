import {combineReducers} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../platform';
import {api} from '../services/api';
import {createChatReducers} from '../services/chat/reducers';
import {notificationReducers} from '../services/notifications/reducers';
import {pendingSelfieSlice} from '../services/selfie/pendingSelfieSlice';
import {preferencesSlice} from '../services/session/preferencesSlice';
import {sessionSlice} from '../services/session/sessionSlice';
import {connectionSlice} from '../services/sync/connectionSlice';
import {persistSlice} from './persistence';

export const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    api: api.reducer,
    session: persistSlice(storage, sessionSlice.reducer, {
      key: 'session',
      // The access token is stored only in the keychain.
      whitelist: ['userId', 'visibilityVersion', 'leagueIds'],
    }),
    preferences: persistSlice(storage, preferencesSlice.reducer, {
      key: 'preferences',
    }),
    connection: persistSlice(storage, connectionSlice.reducer, {
      key: 'connection',
      whitelist: ['clockOffset', 'lastOnlineAt'],
    }),
    pendingSelfie: persistSlice(storage, pendingSelfieSlice.reducer, {
      key: 'pendingSelfie',
      whitelist: ['selfie'],
    }),
    ...createChatReducers(storage),
    ...notificationReducers,
  });
