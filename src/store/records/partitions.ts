import {groupBy} from 'lodash-es';
import {getMonth} from '../../domain/dates';
import type {CollectionName, RecordOf, StoredRecord} from '../../types/records';

export type Partitions<T> = Readonly<Record<string, readonly T[]>>;
export type RecordsState = {
  readonly [Name in CollectionName]: Partitions<RecordOf<Name>>;
};

/** The key of the only partition of a small collection. */
export const SINGLE_PARTITION = 'all';

export type PartitionKeyGetter<T> = (record: T) => string;

// The manifest stores these keys, so changing one needs a storage migration.
const PARTITION_KEY_GETTERS: {
  [Name in CollectionName]?: PartitionKeyGetter<RecordOf<Name>>;
} = {
  entries: entry => getMonth(entry.occurredAt),
  planSlots: slot => slot.planId,
  debtPayments: payment => payment.debtId,
};

export function getPartitionKeyGetter(
  name: CollectionName,
): PartitionKeyGetter<StoredRecord> {
  return (PARTITION_KEY_GETTERS[name] ??
    (() => SINGLE_PARTITION)) as PartitionKeyGetter<StoredRecord>;
}

export function groupByPartition<T extends StoredRecord>(
  name: CollectionName,
  records: readonly T[],
): Partitions<T> {
  return groupBy(records, getPartitionKeyGetter(name));
}

/** Keeps the order within each partition. */
export function sortByPartition<T extends StoredRecord>(
  name: CollectionName,
  records: readonly T[],
): T[] {
  const partitions = groupByPartition(name, records);
  return Object.keys(partitions)
    .sort()
    .flatMap(key => partitions[key]!);
}

/** Each partition is a getter, which calls `loadPartition` until it has returned once. */
export function createLazyPartitions<T>(
  keys: Iterable<string>,
  loadPartition: (key: string) => readonly T[],
): Partitions<T> {
  const partitions = {};
  for (const key of keys) {
    let records: readonly T[] | undefined;
    Object.defineProperty(partitions, key, {
      enumerable: true,
      get: () => (records ??= loadPartition(key)),
    });
  }
  return partitions;
}
