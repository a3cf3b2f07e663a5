import {memoize} from 'lodash-es';
import {
  type DateRange,
  getDate,
  isDateInRange,
  listMonths,
  type Month,
} from '../../domain/dates';
import {groupEntriesByType} from '../../domain/statistics/entryStatistics';
import {
  getGrandTotal,
  mergeSubtotals,
  sumByKey,
  type Subtotals,
} from '../../domain/statistics/subtotals';
import type {CategoryType, Entry} from '../../types/records';
import {getPartition, memoizeByPartition} from '../records/partitionSelectors';
import type {Partitions} from '../records/partitions';

/*
 * A whole month's entries of one ledger and type are one array until that
 * month is written to, so the sums of that array are calculated once.
 */

export interface EntryScope {
  range: DateRange;
  /** Null for all ledgers. */
  ledgerId: string | null;
}

type MonthlyValues<Value> = ({month: Month} & Record<CategoryType, Value>)[];

const getLedgerGrouper = memoizeByPartition((partition: readonly Entry[]) =>
  memoize((ledgerId: string | null) => groupEntriesByType(partition, ledgerId)),
);
const getCategorySubtotals = memoizeByPartition((entries: readonly Entry[]) =>
  sumByKey(entries, entry => entry.categoryId ?? ''),
);
const getDaySubtotals = memoizeByPartition((entries: readonly Entry[]) =>
  sumByKey(entries, entry => getDate(entry.occurredAt)),
);
const getMonthTotal = memoizeByPartition((entries: readonly Entry[]) =>
  getGrandTotal(getCategorySubtotals(entries)),
);

/** Returns `entries` itself if all are in `range`, which keeps their cached sums. */
function restrictToRange(entries: Entry[], range: DateRange): Entry[] {
  const entriesInRange = entries.filter(entry =>
    isDateInRange(getDate(entry.occurredAt), range),
  );
  return entriesInRange.length === entries.length ? entries : entriesInRange;
}

export function listMonthlyEntries(
  partitions: Partitions<Entry>,
  {range, ledgerId}: EntryScope,
): MonthlyValues<readonly Entry[]> {
  return listMonths(range).map((month, index, months) => {
    const {expense, income} = getLedgerGrouper(getPartition(partitions, month))(
      ledgerId,
    );
    const isInnerMonth = index > 0 && index < months.length - 1;
    return isInnerMonth
      ? {month, expense, income}
      : {
          month,
          expense: restrictToRange(expense, range),
          income: restrictToRange(income, range),
        };
  });
}

/** For each month of the scope, the subtotals by category id. */
export function sumByMonthAndCategory(
  partitions: Partitions<Entry>,
  scope: EntryScope,
): MonthlyValues<Subtotals> {
  return listMonthlyEntries(partitions, scope).map(
    ({month, expense, income}) => ({
      month,
      expense: getCategorySubtotals(expense),
      income: getCategorySubtotals(income),
    }),
  );
}

/** Leaves out the months without entries. */
export function sumByMonth(
  partitions: Partitions<Entry>,
  scope: EntryScope,
  type: CategoryType,
): Subtotals {
  return new Map(
    listMonthlyEntries(partitions, scope)
      .filter(entries => entries[type].length > 0)
      .map(entries => [entries.month, getMonthTotal(entries[type])]),
  );
}

export function sumByDay(
  partitions: Partitions<Entry>,
  scope: EntryScope,
  type: CategoryType,
): Subtotals {
  return mergeSubtotals(
    listMonthlyEntries(partitions, scope).map(entries =>
      getDaySubtotals(entries[type]),
    ),
  );
}
