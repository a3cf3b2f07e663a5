import {createSelector} from '@reduxjs/toolkit';
import {sortBy, uniq} from 'lodash-es';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_LEDGERS,
  DEFAULT_LEDGER_ID,
} from '../../domain/builtInRecords';
import {
  buildCategoryTree,
  indexById,
  listVisibleLedgers,
  mapCanonicalLabels,
  mergeWithBuiltIns,
  sortBySortIndex,
} from '../../domain/catalog';
import {omitDeleted} from '../../domain/records';
import {foldText} from '../../domain/text';
import type {CategoryType} from '../../types/records';
import type {RootState} from '../types';
import {createCollectionSelector} from './partitionSelectors';

/*
 * "All" and "ById" selectors include hidden records, because past entries
 * still show their names. The others list what the user can choose.
 */

export const selectAllLedgers = createSelector(
  [createCollectionSelector('ledgers')],
  ledgers => mergeWithBuiltIns(BUILT_IN_LEDGERS, ledgers),
);
export const selectLedgersById = createSelector([selectAllLedgers], indexById);
export const selectLedgers = createSelector(
  [selectAllLedgers],
  listVisibleLedgers,
);

/** The ledger that the Bookkeeping tab shows. */
export function selectCurrentLedgerId(state: RootState): string {
  const ledgers = selectLedgers(state);
  const currentLedger =
    ledgers.find(({id}) => id === state.preferences.ledgerId) ?? ledgers[0];
  return currentLedger?.id ?? DEFAULT_LEDGER_ID;
}

export const selectAllCategories = createSelector(
  [createCollectionSelector('categories')],
  categories => mergeWithBuiltIns(BUILT_IN_CATEGORIES, categories),
);
export const selectCategoriesById = createSelector(
  [selectAllCategories],
  indexById,
);
export const selectCategoryTree = createSelector(
  [selectAllCategories, (_state: RootState, type: CategoryType) => type],
  buildCategoryTree,
);

export const selectAllLabels = createCollectionSelector('labels');
/** Ids of labels with one kind and name map to the same label. */
export const selectLabelsById = createSelector(
  [selectAllLabels],
  mapCanonicalLabels,
);
export const selectLabels = createSelector([selectLabelsById], labelsById =>
  sortBy(omitDeleted(uniq([...labelsById.values()])), ({name}) =>
    foldText(name),
  ),
);

export const selectAllAccounts = createSelector(
  [createCollectionSelector('accounts')],
  sortBySortIndex,
);
export const selectAccountsById = createSelector(
  [selectAllAccounts],
  indexById,
);
export const selectAccounts = createSelector([selectAllAccounts], omitDeleted);
