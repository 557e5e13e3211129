import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {createRootReducer} from './rootReducer';
import type {Runtime} from './runtime';
import type {createStore} from './store';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Runtime,
  UnknownAction
>;
export type AppStore = ReturnType<typeof createStore>['store'];
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Runtime
>;
