import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {PlatformServices} from '../platform';
import {api} from '../services/api';
import {addCachePatchListeners} from '../services/api/cachePatches';
import {addCacheListeners, persistCache} from '../services/api/storedCache';
import {addChatListeners} from '../services/chat/listeners';
import {addNotificationListeners} from '../services/notifications/listeners';
import {addSelfieListeners} from '../services/selfie/listeners';
import {addSessionListeners} from '../services/session/listeners';
import {restoreSession} from '../services/session/thunks';
import {addSyncListeners} from '../services/sync/listeners';
import {ServerSocket} from '../services/sync/ServerSocket';
import {createRootReducer} from './rootReducer';
import type {Runtime} from './runtime';
import type {AppDispatch, RootState} from './types';

/** Creates the store, loads the stored state and then restores the session. */
export const createStore = (services: PlatformServices) => {
  const runtime: Runtime = {services, socket: new ServerSocket(services)};
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch,
    Runtime
  >({
    extra: runtime,
  });
  addCacheListeners(startListening);
  addCachePatchListeners(startListening);
  addSessionListeners(startListening);
  addSyncListeners(startListening);
  addSelfieListeners(startListening);
  addChatListeners(startListening);
  addNotificationListeners(startListening);

  const store = configureStore({
    reducer: persistCache(
      services.storage,
      createRootReducer(services.storage),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        // Both checks walk the whole cache on every action of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(restoreSession()),
  );
  return {store, persistor};
};

// Android can unmount and remount the app within one JavaScript runtime. The
// store, which owns the socket and the uploads, has to exist only once.
const storesByServices = new WeakMap<
  PlatformServices,
  ReturnType<typeof createStore>
>();

export const getStore = (services: PlatformServices) => {
  const created = storesByServices.get(services) ?? createStore(services);
  storesByServices.set(services, created);
  return created;
};
