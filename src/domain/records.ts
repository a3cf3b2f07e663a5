import {nanoid} from 'nanoid';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordBatch,
  type RecordSet,
  type StoredRecord,
} from '../types/records';

/** The `updatedAt` of a record that must lose against any edit or deletion. */
export const EPOCH_MS = 0;

export function createId(): string {
  return nanoid();
}

/** The common fields of a new record. Saving it sets `updatedAt`. */
export function createRecordBase(id: string = createId()): {
  id: string;
  updatedAt: number;
  deleted: boolean;
} {
  return {id, updatedAt: EPOCH_MS, deleted: false};
}

/** Later than the version it replaces, even if that came from a faster clock. */
export function getNextUpdatedAt(
  previous: StoredRecord | undefined,
  nowMs: number,
): number {
  return Math.max(nowMs, (previous?.updatedAt ?? EPOCH_MS) + 1);
}

export function omitDeleted<T extends StoredRecord>(
  records: readonly T[],
): T[] {
  return records.filter(record => !record.deleted);
}

export function mapCollections<T>(
  getValue: (name: CollectionName) => T,
): Record<CollectionName, T> {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, getValue(name)]),
  ) as Record<CollectionName, T>;
}

/** `getRecords` must return records of the collection that it is given. */
export function buildRecordSet(
  getRecords: (name: CollectionName) => StoredRecord[],
): RecordSet {
  return mapCollections(getRecords) as RecordSet;
}

/** `transform` must return records of the collection that it is given. */
export function mapBatch(
  batch: RecordBatch,
  transform: (
    records: readonly StoredRecord[],
    name: CollectionName,
  ) => StoredRecord[],
): RecordSet {
  return buildRecordSet(name => transform(batch[name] ?? [], name));
}

export function countRecords(batch: RecordBatch): number {
  return COLLECTION_NAMES.reduce(
    (recordCount, name) => recordCount + (batch[name]?.length ?? 0),
    0,
  );
}
