import {refreshClock} from './clockSlice';
import {loadStoredData, waitUntilSaved} from './storageThunks';
import type {AppThunk} from './types';

/** Runs when the system grants background time, possibly without any UI. */
export function runBackgroundWork(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStoredData());
    if (getState().storage.status === 'ready') {
      dispatch(refreshClock());
      await dispatch(waitUntilSaved());
    }
  };
}
