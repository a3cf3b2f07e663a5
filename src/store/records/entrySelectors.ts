import {createSelector} from '@reduxjs/toolkit';
import {
  type DateRange,
  getDate,
  isDateInRange,
  listMonths,
  type Month,
} from '../../domain/dates';
import {compareEntriesNewestFirst} from '../../domain/entries';
import {omitDeleted} from '../../domain/records';
import type {Entry} from '../../types/records';
import type {RootState} from '../types';
import {getPartition, memoizeByPartition} from './partitionSelectors';
import type {Partitions} from './partitions';

/** Entries by month, unsorted, deleted ones included. */
export function selectEntryPartitions(state: RootState): Partitions<Entry> {
  return state.records.entries;
}

/** Newest first. */
export const selectEntryMonths = createSelector(
  [selectEntryPartitions],
  (partitions): Month[] => Object.keys(partitions).sort().reverse(),
);

/** A partition's entries without the deleted ones, unsorted. */
export const getLiveEntries = memoizeByPartition<Entry, readonly Entry[]>(
  omitDeleted,
);

/** A partition's entries without the deleted ones, newest first. */
export const getSortedEntries = memoizeByPartition<Entry, readonly Entry[]>(
  partition => omitDeleted(partition).sort(compareEntriesNewestFirst),
);

/** All ledgers, newest first. */
export function selectMonthEntries(
  state: RootState,
  month: Month,
): readonly Entry[] {
  return getSortedEntries(getPartition(state.records.entries, month));
}

/** All ledgers, unsorted. */
export function listEntriesInRange(
  partitions: Partitions<Entry>,
  range: DateRange,
): Entry[] {
  return listMonths(range).flatMap(month =>
    getLiveEntries(getPartition(partitions, month)).filter(entry =>
      isDateInRange(getDate(entry.occurredAt), range),
    ),
  );
}
