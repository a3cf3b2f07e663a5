import {createSelector} from '@reduxjs/toolkit';
import {groupBy} from 'lodash-es';
import {
  type EntryGroup,
  getWholeWeeksRange,
  groupDaysByWeek,
  groupEntriesByDay,
} from '../../domain/bookkeeping/entryGroups';
import {
  getDate,
  isDateInRange,
  type Month,
  shiftMonth,
} from '../../domain/dates';
import {
  calculateEntryTotals,
  compareEntriesNewestFirst,
  type EntryTotals,
} from '../../domain/entries';
import {omitDeleted} from '../../domain/records';
import type {Entry, Ledger} from '../../types/records';
import {selectLedgers} from '../records/catalogSelectors';
import {
  selectEntryPartitions,
  selectMonthEntries,
} from '../records/entrySelectors';
import {getPartition} from '../records/partitionSelectors';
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

/** The selector returns the days of a neighbouring month that share a week with the given one. */
function createAdjacentDaysSelector(
  monthOffset: -1 | 1,
): (state: RootState, month: Month, ledgerId: string) => EntryGroup[] {
  return createSelector(
    [
      (state: RootState, month: Month) =>
        getPartition(
          selectEntryPartitions(state),
          shiftMonth(month, monthOffset),
        ),
      getMonthArgument,
      getLedgerIdArgument,
    ],
    (partition, month, ledgerId) => {
      const range = getWholeWeeksRange(month);
      const entries = partition.filter(
        entry =>
          isDateInRange(getDate(entry.occurredAt), range) &&
          entry.ledgerId === ledgerId,
      );
      return groupEntriesByDay(
        omitDeleted(entries).sort(compareEntriesNewestFirst),
      );
    },
  );
}

/** A week that spans two months is listed whole in both, so its total is the week's. */
export const selectWeekGroups = createSelector(
  [
    createAdjacentDaysSelector(1),
    selectDayGroups,
    createAdjacentDaysSelector(-1),
  ],
  (laterDays, days, earlierDays) =>
    groupDaysByWeek([...laterDays, ...days, ...earlierDays]),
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
