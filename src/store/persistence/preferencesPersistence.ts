import type {Reducer, Store} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';
import {type Preferences, preferencesSlice} from '../preferencesSlice';
import type {RecordDatabase} from './RecordDatabase';

/**
 * redux-persist overwrites stored data after a failed read, and does not retry
 * a failed write. It therefore sees only the value that the database has
 * already read, and writes through the database's queue.
 */
export function createPreferencesReducer(
  database: RecordDatabase,
): Reducer<Preferences> {
  const storage = {
    getItem: async (): Promise<string | null> => database.getPreferences(),
    setItem: async (_key: string, value: string): Promise<void> =>
      database.putPreferences(value),
    removeItem: async (): Promise<void> => database.putPreferences('{}'),
  };
  return persistReducer(
    {key: 'preferences', storage, timeout: 0},
    preferencesSlice.reducer,
  ) as unknown as Reducer<Preferences>;
}

export interface PreferencesPersistor {
  /** Resolves when the stored preferences are in the store. */
  start(): Promise<void>;
  /** Hands the latest preferences to the write queue. */
  flush(): Promise<void>;
}

export function createPreferencesPersistor(
  getStore: () => Store,
): PreferencesPersistor {
  let persistor: Persistor | undefined;
  return {
    start: () =>
      new Promise(resolve => {
        if (persistor) {
          resolve();
        } else {
          persistor = persistStore(getStore(), null, resolve);
        }
      }),
    flush: async () => {
      await persistor?.flush();
    },
  };
}
