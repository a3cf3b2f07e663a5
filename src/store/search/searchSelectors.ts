import {createSelector} from '@reduxjs/toolkit';
import {
  createEntryGroup,
  type EntryGroup,
} from '../../domain/bookkeeping/entryGroups';
import {getMonth, MAX_DATE, MIN_DATE} from '../../domain/dates';
import {compareEntriesNewestFirst} from '../../domain/entries';
import {omitDeleted} from '../../domain/records';
import type {EntryFilter} from '../../domain/search/entryFilter';
import {
  createEntryMatcher,
  type SearchCatalog,
  type SearchRequest,
} from '../../domain/search/entryMatcher';
import {
  combineMonthResults,
  type SearchResult,
} from '../../domain/search/searchResult';
import type {Entry} from '../../types/records';
import {
  selectCategoriesById,
  selectLabelsById,
} from '../records/catalogSelectors';
import {
  selectEntryMonths,
  selectEntryPartitions,
} from '../records/entrySelectors';
import {getPartition, memoizeByPartition} from '../records/partitionSelectors';
import type {RootState} from '../types';

/** Returns a month's matches, newest first, or null when it has none. */
export type MonthSearch = (partition: readonly Entry[]) => EntryGroup | null;

const selectSearchCatalog = createSelector(
  [selectCategoriesById, selectLabelsById],
  (categoriesById, labelsById): SearchCatalog => ({categoriesById, labelsById}),
);

/** The search caches each month, so after a write it visits only the changed ones. */
export const selectMonthSearch = createSelector(
  [selectSearchCatalog, (_state: RootState, request: SearchRequest) => request],
  (catalog, request): MonthSearch => {
    const isMatch = createEntryMatcher(request, catalog);
    return memoizeByPartition(partition => {
      const entries = omitDeleted(partition.filter(isMatch)).sort(
        compareEntriesNewestFirst,
      );
      return entries[0]
        ? createEntryGroup(getMonth(entries[0].occurredAt), entries)
        : null;
    });
  },
);

/** The partitions of the months that the dates of `filter` touch, newest first. */
export const selectSearchedPartitions = createSelector(
  [
    selectEntryPartitions,
    selectEntryMonths,
    (_state: RootState, filter: EntryFilter) => filter,
  ],
  (partitions, months, {startDate = MIN_DATE, endDate = MAX_DATE}) =>
    months
      .filter(
        month => month >= getMonth(startDate) && month <= getMonth(endDate),
      )
      .map(month => getPartition(partitions, month)),
);

/** Searches all months in one call. The Search screen spreads the same steps over frames. */
export function selectSearchResult(
  state: RootState,
  request: SearchRequest,
): SearchResult {
  return combineMonthResults(
    selectSearchedPartitions(state, request.filter).map(
      selectMonthSearch(state, request),
    ),
  );
}
