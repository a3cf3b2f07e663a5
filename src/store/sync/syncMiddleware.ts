import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import type {RecordDatabase} from '../persistence/RecordDatabase';
import {recordsChanged, recordsLoaded} from '../records/recordsReducer';
import {storageStatusChanged} from '../storageSlice';
import type {ThunkContext} from '../types';
import {runStateReset, summaryChanged} from './syncSlice';

/** The action that copies the database's sync state into the store. */
export function createSummaryAction(
  database: RecordDatabase,
): ReturnType<typeof summaryChanged> {
  const {owner, sessionStatus} = database.getCheckpoint();
  return summaryChanged({
    owner,
    sessionStatus,
    pendingCount: database.countPending(),
    rejectedCount: database.countRejected(),
  });
}

const isRecordsAction = isAnyOf(recordsLoaded, recordsChanged);

/** Keeps the summary current, and closes the session when the database closes. */
export function createSyncMiddleware(context: ThunkContext): Middleware {
  return () => next => action => {
    const result = next(action);
    if (isRecordsAction(action)) {
      next(createSummaryAction(context.database));
    } else if (
      storageStatusChanged.match(action) &&
      action.payload !== 'ready'
    ) {
      context.session?.close();
      next(runStateReset());
    }
    return result;
  };
}
