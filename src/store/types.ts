import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { DatabaseConnection } from './persistence/DatabaseConnection';
import type { rootReducer } from './rootReducer';

/** One instance per store, passed to every thunk. */
export interface ThunkDependencies {
  services: Services;
  connection: DatabaseConnection;
  /** Calls `listener` after each state change. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
