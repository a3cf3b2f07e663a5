import {sumBy} from 'lodash-es';
import type {EntryGroup} from '../bookkeeping/entryGroups';
import type {EntryTotals} from '../entries';
import {subtractAmounts, sumAmounts} from '../money';

export interface SearchResult {
  /** The months that have matches, newest first. */
  groups: EntryGroup[];
  entryCount: number;
  totals: EntryTotals;
}

export function combineMonthResults(
  monthResults: readonly (EntryGroup | null)[],
): SearchResult {
  const groups = monthResults.filter(group => group !== null);
  const income = sumAmounts(groups.map(group => group.totals.income));
  const expense = sumAmounts(groups.map(group => group.totals.expense));
  return {
    groups,
    entryCount: sumBy(groups, group => group.entries.length),
    totals: {income, expense, balance: subtractAmounts(income, expense)},
  };
}
