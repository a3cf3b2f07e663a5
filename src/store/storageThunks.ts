import {SECURE_KEYS} from '../services/types';
import {refreshClock} from './clockSlice';
import {NewerFormatError} from './persistence/migrations';
import {
  createEmptyStoredData,
  readStoredData,
  type StoredData,
} from './persistence/readStoredData';
import {CorruptDataError} from './persistence/storageFormat';
import {recordsLoaded} from './records/recordsReducer';
import {
  dataErased,
  eraseFailureChanged,
  type ReadFailure,
  storageStatusChanged,
} from './storageSlice';
import type {AppThunk} from './types';

function getReadFailure(error: unknown): ReadFailure {
  if (error instanceof NewerFormatError) {
    return 'newerFormat';
  }
  return error instanceof CorruptDataError ? 'corrupt' : 'unreadable';
}

function clearSecureStorage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    await Promise.all(
      SECURE_KEYS.map(key => services.secureStorage.removeItem(key)),
    );
  };
}

function openDatabase(data: StoredData): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, preferencesPersistor}) => {
    dispatch(recordsLoaded(database.open(data)));
    await preferencesPersistor.start();
    dispatch(storageStatusChanged('ready'));
  };
}

function readAndOpen(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    dispatch(refreshClock());
    try {
      const data = await readStoredData(services.storage);
      if (data.isFirstLaunch) {
        // Keychain items survive a reinstall on iOS.
        await dispatch(clearSecureStorage());
      }
      if (getState().storage.status === 'corrupt') {
        // A retry must not open the app only to fail on an older chunk again.
        data.chunks.entries.forEach(chunk => chunk.decode());
      }
      await dispatch(openDatabase(data));
    } catch (error) {
      services.crashReporter.captureError(error);
      dispatch(storageStatusChanged(getReadFailure(error)));
    }
  };
}

/** The UI and the background task share one read. After a failure, a call reads again. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (getState().storage.status !== 'ready') {
      context.loadPromise ??= dispatch(readAndOpen());
      await context.loadPromise;
      context.loadPromise = null;
    }
  };
}

/** Older entries are decoded in steps after a launch. Resolves whether all of them were. */
export function waitUntilIndexed(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {database}) => database.waitUntilIndexed();
}

/** Resolves when every change so far is stored; stays pending while writes fail. */
export function waitUntilSaved(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {database, preferencesPersistor}) => {
    await preferencesPersistor.flush();
    await database.writeQueue.flush();
  };
}

export function retryWrite(): AppThunk {
  return (_dispatch, _getState, {database}) => database.writeQueue.retryNow();
}

/** Erases this phone's records, settings, PIN and tokens. The server's copy stays. */
export function eraseLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, database}) => {
    dispatch(storageStatusChanged('loading'));
    dispatch(eraseFailureChanged(false));
    await database.close();
    try {
      // The PIN goes last, so an interruption never leaves the data unlocked.
      await services.storage.clear();
      await dispatch(clearSecureStorage());
    } catch (error) {
      services.crashReporter.captureError(error);
      dispatch(eraseFailureChanged(true));
      await dispatch(loadStoredData());
      return;
    }
    dispatch(dataErased());
    await dispatch(openDatabase(createEmptyStoredData()));
  };
}
