import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {ApiSession} from '../services/api/ApiSession';
import type {Services} from '../services/types';
import type {PreferencesPersistor} from './persistence/preferencesPersistence';
import type {RecordDatabase} from './persistence/RecordDatabase';
import type {createRootReducer} from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** The third argument of every thunk; one for each store. */
export interface ThunkContext {
  services: Services;
  database: RecordDatabase;
  preferencesPersistor: PreferencesPersistor;
  loadPromise: Promise<void> | null;
  /** The store's `subscribe`. */
  subscribe(listener: () => void): () => void;
  /** The latest session, which may be closed. Use `getSession`. */
  session: ApiSession | null;
  /** Resolves when the latest sync run, started or queued, has ended. */
  lastSync: Promise<void>;
  /** The sync run that has not started yet. */
  queuedSync: Promise<void> | null;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
