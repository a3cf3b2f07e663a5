import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {clockSlice} from './clockSlice';
import {lockSlice} from './lock/lockSlice';
import {createPreferencesReducer} from './persistence/preferencesPersistence';
import type {RecordDatabase} from './persistence/RecordDatabase';
import type {Preferences} from './preferencesSlice';
import type {RecordsState} from './records/partitions';
import {recordsReducer} from './records/recordsReducer';
import {storageSlice} from './storageSlice';
import {syncSlice} from './sync/syncSlice';

interface State {
  records: RecordsState;
  preferences: Preferences;
  storage: ReturnType<typeof storageSlice.reducer>;
  clock: ReturnType<typeof clockSlice.reducer>;
  lock: ReturnType<typeof lockSlice.reducer>;
  sync: ReturnType<typeof syncSlice.reducer>;
}

export function createRootReducer(database: RecordDatabase): Reducer<State> {
  return combineReducers({
    records: recordsReducer,
    preferences: createPreferencesReducer(database),
    storage: storageSlice.reducer,
    clock: clockSlice.reducer,
    lock: lockSlice.reducer,
    sync: syncSlice.reducer,
  });
}
