import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistConfig} from 'redux-persist';
import type {KeyValueStorage} from '../platform';
import {accountDataErased} from './actions';

/** Raise it, with a `migrate` step, when a stored field changes its shape. */
const FORMAT_VERSION = 1;

export type PersistOptions<State> = Omit<PersistConfig<State>, 'storage'>;

export const createPersistConfig = <State>(
  storage: KeyValueStorage,
  options: PersistOptions<State>,
): PersistConfig<State> => ({
  storage,
  version: FORMAT_VERSION,
  // After its default timeout, redux-persist overwrites what it failed to read.
  timeout: 0,
  ...options,
});

/**
 * Stores a slice under a key of its own, so that a change rewrites only that
 * slice. `accountDataErased` resets the slice and its stored copy.
 */
export const persistSlice = <State>(
  storage: KeyValueStorage,
  reducer: Reducer<State>,
  options: PersistOptions<State>,
) =>
  persistReducer<State>(
    createPersistConfig(storage, options),
    (state, action) =>
      reducer(accountDataErased.match(action) ? undefined : state, action),
  );
