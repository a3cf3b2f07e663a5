import type {CollectionName, RecordOf} from '../../types/records';
import type {RootState} from '../types';
import {type Partitions, SINGLE_PARTITION} from './partitions';

// One shared array, so that an absent partition keeps memoised results.
const NO_RECORDS: readonly never[] = [];

export function getPartition<T>(
  partitions: Partitions<T>,
  key: string,
): readonly T[] {
  return partitions[key] ?? NO_RECORDS;
}

type SmallCollectionName = Exclude<
  CollectionName,
  'entries' | 'planSlots' | 'debtPayments'
>;

/** The selector returns the collection's stored records, deleted ones included. */
export function createCollectionSelector<Name extends SmallCollectionName>(
  name: Name,
): (state: RootState) => readonly RecordOf<Name>[] {
  return state =>
    getPartition<RecordOf<Name>>(state.records[name], SINGLE_PARTITION);
}

/**
 * Caches `compute` for each partition array. The result is released together
 * with the array, which a write to that partition replaces.
 */
export function memoizeByPartition<T, Result>(
  compute: (partition: readonly T[]) => Result,
): (partition: readonly T[]) => Result {
  const results = new WeakMap<readonly T[], Result>();
  return partition => {
    if (!results.has(partition)) {
      results.set(partition, compute(partition));
    }
    return results.get(partition) as Result;
  };
}
