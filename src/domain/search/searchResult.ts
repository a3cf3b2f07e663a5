import {sumBy} from 'lodash-es';
import {type EntryGroup, sumGroupTotals} from '../bookkeeping/entryGroups';
import type {EntryTotals} from '../entries';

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
  return {
    groups,
    entryCount: sumBy(groups, group => group.entries.length),
    totals: sumGroupTotals(groups),
  };
}
