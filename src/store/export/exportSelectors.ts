import {createSelector} from '@reduxjs/toolkit';

import type {DateRange} from '../../domain/dates';
import type {Entry} from '../../types/records';
import {
  getLiveEntries,
  listEntriesInRange,
  selectEntryMonths,
  selectEntryPartitions,
} from '../records/entrySelectors';
import {getPartition} from '../records/partitionSelectors';
import type {RootState} from '../types';

/** A null `ledgerId` or `range` selects all. */
export const selectExportedEntries = createSelector(
  [
    selectEntryPartitions,
    selectEntryMonths,
    (_state: RootState, ledgerId: string | null) => ledgerId,
    (_state: RootState, _ledgerId: string | null, range: DateRange | null) =>
      range,
  ],
  (partitions, months, ledgerId, range): Entry[] =>
    (range
      ? listEntriesInRange(partitions, range)
      : months.flatMap(month => getLiveEntries(getPartition(partitions, month)))
    ).filter(entry => ledgerId === null || entry.ledgerId === ledgerId),
);
