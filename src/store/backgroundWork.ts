import {reloadAccountEntitlement} from './auth/entitlementThunks';
import {runAutoRules} from './autoRules/autoRuleThunks';
import {refreshClock} from './clockSlice';
import {loadStoredData, waitUntilSaved} from './storageThunks';
import {selectSignedInUser, selectSyncStatus} from './sync/syncSelectors';
import {syncRecords} from './sync/syncThunks';
import type {AppThunk} from './types';

/**
 * Pulls, runs the automatic rules, and pushes their entries. Called on launch,
 * on foreground, and in background time, possibly without any UI.
 */
export function runBackgroundWork(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStoredData());
    if (selectSignedInUser(getState())) {
      // Another phone may have changed a rule, or renewed the premium that rules need.
      await Promise.all([
        dispatch(reloadAccountEntitlement()),
        dispatch(syncRecords()),
      ]);
    }
    if (getState().storage.status !== 'ready') {
      return;
    }
    dispatch(refreshClock());
    dispatch(runAutoRules());
    if (selectSyncStatus(getState()) === 'pending') {
      await dispatch(syncRecords());
    }
    await dispatch(waitUntilSaved());
  };
}
