import {findBuiltInRecord} from '../../domain/builtInRecords';
import {countRecords, getNextUpdatedAt, mapBatch} from '../../domain/records';
import type {RecordBatch, RecordSet} from '../../types/records';
import type {AppThunk} from '../types';
import {sortByPartition} from './partitions';
import {recordsChanged} from './recordsReducer';

/** The records of a write, before and after it, for `undoWrite`. */
export interface UndoBatch {
  previous: RecordSet;
  saved: RecordSet;
}

function putRecords(batch: RecordSet, isLocal: boolean): AppThunk {
  return (dispatch, _getState, {database}) => {
    if (countRecords(batch) > 0) {
      // New entries fill the chunks in this order, and a launch decodes every
      // chunk that holds the current month.
      const entries = isLocal
        ? sortByPartition('entries', batch.entries)
        : batch.entries;
      const changes = database.putRecords(
        {...batch, entries},
        {isPending: isLocal},
      );
      dispatch(recordsChanged({changes, isLocal}));
    }
  };
}

/** Writes the user's changes as one atomic batch, with a new `updatedAt`. */
export function saveRecords(batch: RecordBatch): AppThunk<UndoBatch> {
  return (dispatch, _getState, {database, services}) => {
    const nowMs = services.clock.now();
    const previous = mapBatch(batch, (records, name) =>
      records.map(
        record =>
          database.getRecord(name, record.id) ??
          findBuiltInRecord(name, record.id) ?? {...record, deleted: true},
      ),
    );
    const saved = mapBatch(batch, (records, name) =>
      records.map(record => ({
        ...record,
        updatedAt: getNextUpdatedAt(database.getRecord(name, record.id), nowMs),
      })),
    );
    dispatch(putRecords(saved, true));
    return {previous, saved};
  };
}

/**
 * Writes the records that are absent or strictly later, keeping their
 * `updatedAt`, and returns how many those were. For backup files and for
 * records stamped with the epoch.
 */
export function mergeLocalRecords(batch: RecordBatch): AppThunk<number> {
  return (dispatch, _getState, {database}) => {
    const laterRecords = mapBatch(batch, (records, name) =>
      records.filter(record => {
        const stored = database.getRecord(name, record.id);
        return !stored || record.updatedAt > stored.updatedAt;
      }),
    );
    dispatch(putRecords(laterRecords, true));
    return countRecords(laterRecords);
  };
}

/** The server's version also wins a tie, so that all phones converge on it. */
export function mergeServerRecords(batch: RecordBatch): AppThunk {
  return (dispatch, _getState, {database}) => {
    const winningRecords = mapBatch(batch, (records, name) =>
      records.filter(record => {
        const stored = database.getRecord(name, record.id);
        return !stored || record.updatedAt >= stored.updatedAt;
      }),
    );
    dispatch(putRecords(winningRecords, false));
  };
}
