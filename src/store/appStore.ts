import {configureStore, type Store} from '@reduxjs/toolkit';
import type {Services} from '../services/types';
import {createPreferencesPersistor} from './persistence/preferencesPersistence';
import {RecordDatabase} from './persistence/RecordDatabase';
import {createRootReducer} from './rootReducer';
import {storageStatusChanged, writeFailureChanged} from './storageSlice';
import {createSyncMiddleware} from './sync/syncMiddleware';
import type {AppDispatch, RootState, ThunkContext} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: Services): AppStore {
  const database = new RecordDatabase(services.storage, {
    onWriteFailed: error => {
      services.crashReporter.captureError(error);
      store.dispatch(writeFailureChanged(true));
    },
    onWriteRecovered: () => store.dispatch(writeFailureChanged(false)),
    onDecodeFailed: error => {
      services.crashReporter.captureError(error);
      store.dispatch(storageStatusChanged('corrupt'));
    },
  });
  const context: ThunkContext = {
    services,
    database,
    preferencesPersistor: createPreferencesPersistor(() => store),
    loadPromise: null,
    subscribe: listener => store.subscribe(listener),
    session: null,
    lastSync: Promise.resolve(),
    queuedSync: null,
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(database),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSyncMiddleware(context)),
  });
  return store;
}

const storesByServices = new WeakMap<Services, AppStore>();

/** The one store that the UI and the background task share. */
export function getAppStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}
