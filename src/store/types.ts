import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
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
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
