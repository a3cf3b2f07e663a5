import {createSelector} from '@reduxjs/toolkit';
import {groupBy} from 'lodash-es';
import {
  type EntryGroup,
  getWholeWeeksRange,
  groupEntriesByDay,
  groupEntriesByWeek,
} from '../../domain/bookkeeping/entryGroups';
import type {Month} from '../../domain/dates';
import {
  calculateEntryTotals,
  compareEntriesNewestFirst,
  type EntryTotals,
} from '../../domain/entries';
import type {Entry, Ledger} from '../../types/records';
import {selectLedgers} from '../records/catalogSelectors';
import {
  listEntriesInRange,
  selectEntryPartitions,
  selectMonthEntries,
} from '../records/entrySelectors';
import type {RootState} from '../types';

const LATEST_ENTRY_COUNT = 2;

const getMonthArgument = (_state: RootState, month: Month): Month => month;
const getLedgerIdArgument = (
  _state: RootState,
  _month: Month,
  ledgerId: string,
): string => ledgerId;

const selectLedgerEntries = createSelector(
  [selectMonthEntries, getLedgerIdArgument],
  (entries, ledgerId) => entries.filter(entry => entry.ledgerId === ledgerId),
);

export const selectMonthTotals = createSelector(
  [selectLedgerEntries],
  calculateEntryTotals,
);

/** The days of a month that have entries in a ledger, newest first. */
export const selectDayGroups = createSelector(
  [selectLedgerEntries],
  groupEntriesByDay,
);

/** A week that spans two months is listed whole in both, so its total is the week's. */
export const selectWeekGroups = createSelector(
  [selectEntryPartitions, getMonthArgument, getLedgerIdArgument],
  (partitions, month, ledgerId): EntryGroup[] =>
    groupEntriesByWeek(
      listEntriesInRange(partitions, getWholeWeeksRange(month))
        .filter(entry => entry.ledgerId === ledgerId)
        .sort(compareEntriesNewestFirst),
    ),
);

export interface LedgerSummary {
  ledger: Ledger;
  totals: EntryTotals;
  entryCount: number;
  latestEntries: Entry[];
}

/** One month of each visible ledger. */
export const selectLedgerSummaries = createSelector(
  [selectLedgers, selectMonthEntries],
  (ledgers, monthEntries): LedgerSummary[] => {
    const entriesByLedger = groupBy(monthEntries, entry => entry.ledgerId);
    return ledgers.map(ledger => {
      const entries = entriesByLedger[ledger.id] ?? [];
      return {
        ledger,
        totals: calculateEntryTotals(entries),
        entryCount: entries.length,
        latestEntries: entries.slice(0, LATEST_ENTRY_COUNT),
      };
    });
  },
);
