import {isEmpty} from 'lodash-es';
import {isEntitlementActive} from '../../domain/premium';
import {
  type ApiFailureCode,
  getFailureCode,
  getRetryAfterMs,
} from '../../services/api/apiFailure';
import type {ApiSession} from '../../services/api/ApiSession';
import {
  linkPurchases,
  reloadAccountEntitlement,
} from '../auth/entitlementThunks';
import {getSession} from '../auth/session';
import type {RejectedRecord} from '../persistence/RecordDatabase';
import {preferencesChanged} from '../preferencesSlice';
import {selectIsPremium} from '../premiumSelectors';
import type {AppThunk, RootState} from '../types';
import {exchangeRecords, WriteFailedError} from './exchangeRecords';
import {createSummaryAction} from './syncMiddleware';
import {
  restoreProgressed,
  runStateReset,
  syncFailed,
  type SyncFailure,
  syncStarted,
} from './syncSlice';

const FAILURES_BY_CODE: Partial<Record<ApiFailureCode, SyncFailure>> = {
  offline: 'offline',
  rateLimited: 'rateLimited',
  premiumRequired: 'premiumRequired',
  appUpdateRequired: 'updateRequired',
};

function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof WriteFailedError
    ? 'storageError'
    : (FAILURES_BY_CODE[getFailureCode(error)] ?? 'serverError');
}

function reportFailure(failure: SyncFailure, error?: unknown): AppThunk {
  return (dispatch, _getState, {services}) => {
    if (failure === 'serverError' && getFailureCode(error) === 'unexpected') {
      services.crashReporter.captureError(error);
    }
    const retryAtMs =
      failure === 'rateLimited'
        ? services.clock.now() + getRetryAfterMs(error)
        : 0;
    dispatch(syncFailed({failure, retryAtMs}));
  };
}

/** A new version of the app may send a rejected record in an acceptable form. */
function requeueRejectedAfterUpdate(): AppThunk {
  return (dispatch, getState, {database, services}) => {
    if (getState().preferences.syncedAppVersion !== services.appVersion) {
      database.requeueRejected();
      dispatch(createSummaryAction(database));
      dispatch(preferencesChanged({syncedAppVersion: services.appVersion}));
    }
  };
}

/** After a 403, links this phone's purchases and tries once more. */
function exchangeWithPurchases(
  session: ApiSession,
): AppThunk<Promise<SyncFailure | null>> {
  return async (dispatch, getState, {services}) => {
    try {
      await dispatch(exchangeRecords(session));
      return null;
    } catch (error) {
      if (getFailureCode(error) !== 'premiumRequired') {
        throw error;
      }
    }
    await dispatch(reloadAccountEntitlement());
    const refusals = await dispatch(linkPurchases(session));
    const {accountEntitlement} = getState().preferences;
    if (isEntitlementActive(accountEntitlement, services.clock.now())) {
      await dispatch(exchangeRecords(session));
      return null;
    }
    return refusals.includes('purchaseOwnedByAnotherUser')
      ? 'purchaseOwnedByAnotherUser'
      : 'premiumRequired';
  };
}

/**
 * The size of the first download is unknown until its first page arrives. A
 * phone with entries or plans is more likely making its first backup.
 */
function selectIsRestoreStarting(state: RootState): boolean {
  return (
    state.preferences.lastSyncAt === null &&
    state.sync.restoreProgress === null &&
    isEmpty(state.records.entries) &&
    isEmpty(state.records.plans) &&
    selectIsPremium(state)
  );
}

function runSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const session = dispatch(getSession());
    if (!session || services.clock.now() < getState().sync.retryAtMs) {
      return;
    }
    try {
      dispatch(syncStarted());
      if (selectIsRestoreStarting(getState())) {
        dispatch(restoreProgressed(0));
      }
      dispatch(requeueRejectedAfterUpdate());
      const failure = await dispatch(exchangeWithPurchases(session));
      session.assertOpen();
      if (failure) {
        dispatch(reportFailure(failure));
      } else {
        dispatch(preferencesChanged({lastSyncAt: services.clock.now()}));
        dispatch(runStateReset());
      }
    } catch (error) {
      dispatch(
        session.isClosed
          ? runStateReset()
          : reportFailure(getSyncFailure(error), error),
      );
    }
  };
}

/**
 * Resolves when a run that started after this call has ended or failed, and
 * never rejects. Calls made during a run share the next one.
 */
export function syncRecords(): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    context.queuedSync ??= context.lastSync.then(() => {
      context.queuedSync = null;
      return dispatch(runSync());
    });
    context.lastSync = context.queuedSync;
    return context.queuedSync;
  };
}

/**
 * Sends this phone's purchases to the signed-in account, then syncs. Never
 * rejects: a purchase that could not be sent is sent again after a 403.
 */
export function submitStorePurchases(): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = dispatch(getSession());
    if (session) {
      await dispatch(linkPurchases(session)).catch(() => []);
      await dispatch(syncRecords());
    }
  };
}

export function listRejectedRecords(): AppThunk<RejectedRecord[]> {
  return (_dispatch, _getState, {database}) => database.listRejected();
}
