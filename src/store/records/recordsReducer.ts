import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import {groupBy, mapValues} from 'lodash-es';
import {indexById} from '../../domain/catalog';
import {mapCollections} from '../../domain/records';
import type {StoredRecord} from '../../types/records';
import type {RecordChange} from '../persistence/ChunkedCollection';
import type {RecordChanges} from '../persistence/RecordDatabase';
import {
  getPartitionKeyGetter,
  type PartitionKeyGetter,
  type Partitions,
  type RecordsState,
} from './partitions';

/*
 * Each collection is split into partitions, and a write copies only the ones
 * that it touches. Selectors memoised on a partition's array therefore cost the
 * same with ten years of history as with one. Immer is not used, because its
 * proxies and freezing would visit every record.
 */

export const recordsLoaded = createAction<RecordsState>('records/loaded');
export const recordsChanged = createAction<{
  changes: RecordChanges;
  /** False for records that came from the server. */
  isLocal: boolean;
}>('records/changed');

function appendRecords(
  partitions: Partitions<StoredRecord>,
  records: StoredRecord[],
  getKey: PartitionKeyGetter<StoredRecord>,
): Partitions<StoredRecord> {
  return {
    ...partitions,
    ...mapValues(groupBy(records, getKey), (addedRecords, key) =>
      (partitions[key] ?? []).concat(addedRecords),
    ),
  };
}

function applyChanges(
  partitions: Partitions<StoredRecord>,
  changes: RecordChange[],
  getKey: PartitionKeyGetter<StoredRecord>,
): Partitions<StoredRecord> {
  if (changes.length === 0) {
    return partitions;
  }
  if (changes.every(({previous}) => !previous)) {
    return appendRecords(
      partitions,
      changes.map(({next}) => next),
      getKey,
    );
  }
  const drafts = new Map<string, Map<string, StoredRecord>>();
  const getDraft = (key: string): Map<string, StoredRecord> => {
    const draft = drafts.get(key) ?? indexById(partitions[key] ?? []);
    drafts.set(key, draft);
    return draft;
  };
  for (const {previous, next} of changes) {
    const key = getKey(next);
    if (previous && getKey(previous) !== key) {
      getDraft(getKey(previous)).delete(previous.id);
    }
    getDraft(key).set(next.id, next);
  }
  const nextPartitions = {...partitions};
  drafts.forEach((draft, key) => {
    nextPartitions[key] = Array.from(draft.values());
  });
  return nextPartitions;
}

const INITIAL_STATE: RecordsState = mapCollections(() => ({}));

export function recordsReducer(
  state: RecordsState = INITIAL_STATE,
  action: UnknownAction,
): RecordsState {
  if (recordsLoaded.match(action)) {
    return action.payload;
  }
  if (recordsChanged.match(action)) {
    return mapCollections(name =>
      applyChanges(
        state[name],
        action.payload.changes[name],
        getPartitionKeyGetter(name),
      ),
    ) as RecordsState;
  }
  return state;
}
