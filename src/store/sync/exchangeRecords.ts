import type {ApiSession} from '../../services/api/ApiSession';
import {
  fetchPages,
  MAX_PUSH_RECORD_COUNT,
  sendRecords,
} from '../../services/api/syncRequests';
import type {PullResponse, PushResponse} from '../../types/api/types.gen';
import {COLLECTION_NAMES, type RecordSet} from '../../types/records';
import {mergeServerRecords} from '../records/recordThunks';
import type {AppThunk} from '../types';
import {createSummaryAction} from './syncMiddleware';
import {restoreProgressed} from './syncSlice';

export class WriteFailedError extends Error {
  override name = 'WriteFailedError';
}

/** Rejects when a write fails, where `waitUntilSaved` would stay pending. */
function waitUntilDurable(): AppThunk<Promise<void>> {
  return (_dispatch, getState, {database, subscribe}) =>
    new Promise((resolve, reject) => {
      const rejectIfFailed = (): void => {
        if (getState().storage.hasWriteFailed) {
          unsubscribe();
          reject(new WriteFailedError('Pending records are not stored yet'));
        }
      };
      const unsubscribe = subscribe(rejectIfFailed);
      rejectIfFailed();
      database.writeQueue.flush().finally(unsubscribe).then(resolve, reject);
    });
}

/**
 * Returns whether a response continues the history that the cursor refers to.
 * If not, the server was restored from a backup, and sync starts from zero.
 */
function acceptGeneration(
  syncGeneration: string,
  serverRevision: number,
): AppThunk<boolean> {
  return (dispatch, _getState, {database}) => {
    const checkpoint = database.getCheckpoint();
    if (checkpoint.syncGeneration === null) {
      database.updateCheckpoint({syncGeneration});
    } else if (
      checkpoint.syncGeneration !== syncGeneration ||
      serverRevision < checkpoint.cursor
    ) {
      database.resetSyncState(syncGeneration);
      dispatch(createSummaryAction(database));
      return false;
    }
    return true;
  };
}

function applyPage(page: PullResponse): AppThunk {
  return (dispatch, _getState, {database}) => {
    const {cursor, hasMore, remainingCount, records} = page;
    if (cursor !== database.getCheckpoint().cursor) {
      database.updateCheckpoint({cursor});
      dispatch(mergeServerRecords(records));
    }
    dispatch(
      restoreProgressed(hasMore ? cursor / (cursor + remainingCount) : null),
    );
  };
}

/** Resolves whether the phone has every change that the server has. */
function pullPages(session: ApiSession): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {database}) => {
    const since = database.getCheckpoint().cursor;
    const expectsManyPages = getState().sync.restoreProgress !== null;
    let isCurrent = false;
    await fetchPages(session, {since, expectsManyPages}, page => {
      session.assertOpen();
      const isAccepted = dispatch(
        acceptGeneration(page.syncGeneration, page.cursor),
      );
      if (isAccepted) {
        dispatch(applyPage(page));
        isCurrent = !page.hasMore;
      }
      return isAccepted;
    });
    return isCurrent;
  };
}

function acknowledgeRecords(
  sentRecords: RecordSet,
  {rejections, keptRecords}: PushResponse,
): AppThunk {
  return (dispatch, _getState, {database}) => {
    for (const name of COLLECTION_NAMES) {
      const reasonsByIndex = new Map(
        rejections
          .filter(({collection}) => collection === name)
          .map(({index, reason}) => [index, reason]),
      );
      sentRecords[name].forEach((record, index) =>
        database.clearPending(name, record, reasonsByIndex.get(index)),
      );
    }
    dispatch(mergeServerRecords(keptRecords));
    dispatch(createSummaryAction(database));
  };
}

/** Resolves whether the phone has every change that the server has. */
function pushBatch(session: ApiSession): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {database}) => {
    const records = database.listPending(MAX_PUSH_RECORD_COUNT);
    // Otherwise a restart could forget the owner, or a version that the server
    // has, and stamp a later edit with an earlier `updatedAt`.
    await dispatch(waitUntilDurable());
    const response = await sendRecords(session, records);
    session.assertOpen();
    const {syncGeneration, previousRevision, revision} = response;
    if (!dispatch(acceptGeneration(syncGeneration, previousRevision))) {
      return false;
    }
    const isCurrent = previousRevision === database.getCheckpoint().cursor;
    if (isCurrent) {
      database.updateCheckpoint({cursor: revision});
    }
    dispatch(acknowledgeRecords(records, response));
    return isCurrent;
  };
}

/**
 * Pushes and pulls until nothing is pending and the cursor is current. A push
 * response tells whether a pull is needed, so one edit costs one request.
 */
export function exchangeRecords(session: ApiSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    let needsPull =
      database.countPending() === 0 || database.getCheckpoint().cursor === 0;
    while (needsPull || database.countPending() > 0) {
      const step = needsPull ? pullPages : pushBatch;
      needsPull = !(await dispatch(step(session)));
    }
  };
}
