import {createAction, type Reducer} from '@reduxjs/toolkit';
import {createTransform, persistReducer, REHYDRATE} from 'redux-persist';
import {api} from '.';
import {createPersistConfig} from '../../core/persistence';
import type {RootState, StartListening} from '../../core/types';
import type {KeyValueStorage} from '../../platform';
import {listRetainedLeagueIds} from '../session/preferencesSlice';

const WRITE_INTERVAL = 1000;

type CacheEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

/** The queries that open without the network. `useRetainedQueries` keeps them in memory. */
const listStoredEntries = (state: RootState) => {
  const {endpoints} = api;
  const leagueIds = listRetainedLeagueIds(
    state.preferences.recentLeagueIds,
    state.session.leagueIds,
  );
  const activityEntries = leagueIds.slice(0, 1).map(leagueId => {
    const pages = endpoints.listActivityPages.select({leagueId})(state).data
      ?.pages;
    const value = pages && {pages: pages.slice(0, 1), pageParams: [null]};
    return {endpointName: 'listActivityPages', arg: {leagueId}, value};
  });
  return [
    {endpointName: 'getMe', value: endpoints.getMe.select()(state).data},
    {endpointName: 'getHome', value: endpoints.getHome.select()(state).data},
    ...leagueIds.flatMap(leagueId =>
      (['getDashboard', 'listMembers'] as const).map(endpointName => ({
        endpointName,
        arg: {leagueId},
        value: endpoints[endpointName].select({leagueId})(state).data,
      })),
    ),
    ...activityEntries,
  ].filter(entry => entry.value !== undefined);
};

/** Stores endpoint names, arguments and results, which do not depend on RTK Query's internals. */
export const persistCache = (
  storage: KeyValueStorage,
  rootReducer: Reducer<RootState>,
) =>
  persistReducer(
    createPersistConfig<RootState>(storage, {
      key: 'cache',
      whitelist: ['api'],
      transforms: [
        createTransform(
          (_apiState, _key, state: RootState) => listStoredEntries(state),
          null,
          {
            whitelist: ['api'],
          },
        ),
      ],
      throttle: WRITE_INTERVAL,
      // `addCacheListeners` puts the entries back.
      stateReconciler: false,
    }),
    rootReducer,
  );

const rehydrated = createAction<{api?: CacheEntries} | undefined>(REHYDRATE);

export const addCacheListeners = (startListening: StartListening) => {
  startListening({
    actionCreator: rehydrated,
    effect: ({payload}, {dispatch}) => {
      if (payload?.api) {
        dispatch(api.util.upsertQueryEntries(payload.api));
      }
    },
  });
};
