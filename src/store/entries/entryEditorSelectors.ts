import {createSelector} from '@reduxjs/toolkit';
import {
  findEntryByNote,
  listNotedEntries,
} from '../../domain/bookkeeping/noteSuggestions';
import type {CategoryType, Entry, EntryType} from '../../types/records';
import {selectAccounts, selectCategoryTree} from '../records/catalogSelectors';
import {
  getSortedEntries,
  selectEntryMonths,
  selectEntryPartitions,
} from '../records/entrySelectors';
import {getPartition} from '../records/partitionSelectors';
import type {RootState} from '../types';

// Bounds the cost of suggestions, however long the history is.
const RECENT_ENTRY_COUNT = 2000;

const selectRecentEntries = createSelector(
  [selectEntryPartitions, selectEntryMonths],
  (partitions, months): Entry[] => {
    const entries: Entry[] = [];
    for (const month of months) {
      const missingCount = RECENT_ENTRY_COUNT - entries.length;
      if (missingCount === 0) {
        break;
      }
      const monthEntries = getSortedEntries(getPartition(partitions, month));
      entries.push(...monthEntries.slice(0, missingCount));
    }
    return entries;
  },
);

/** The latest entry of each recent note of one type, newest first. */
export const selectNotedEntries = createSelector(
  [selectRecentEntries, (_state: RootState, type: EntryType) => type],
  (entries, type): Entry[] =>
    listNotedEntries(entries.filter(entry => entry.type === type)),
);

const selectVisibleCategoryIds = createSelector([selectCategoryTree], tree =>
  tree.flatMap(({category, subcategories}) =>
    [category, ...subcategories].map(({id}) => id),
  ),
);

/** The category that `note` last had, unless it is hidden now. */
export function selectNoteCategoryId(
  state: RootState,
  type: CategoryType,
  note: string,
): string | undefined {
  const entry = findEntryByNote(selectNotedEntries(state, type), note);
  return selectVisibleCategoryIds(state, type).find(
    id => id === entry?.categoryId,
  );
}

/** The last-used category, or the first if that one is hidden now. */
export function selectDefaultCategoryId(
  state: RootState,
  type: CategoryType,
): string | null {
  const visibleIds = selectVisibleCategoryIds(state, type);
  const lastId = state.preferences.lastCategoryIds[type];
  return visibleIds.find(id => id === lastId) ?? visibleIds[0] ?? null;
}

/** The last-used account unless it is hidden now, or the first until the user has chosen. */
export function selectDefaultAccountId(state: RootState): string | null {
  const {lastAccountId, isAccountDeclined} = state.preferences;
  const accounts = selectAccounts(state);
  const account =
    lastAccountId === null && !isAccountDeclined
      ? accounts[0]
      : accounts.find(({id}) => id === lastAccountId);
  return account?.id ?? null;
}
