import {createSelector} from '@reduxjs/toolkit';
import {listCategoryBudgets, summarizeBudgets} from '../../domain/budgets';
import {
  selectAllCategories,
  selectCategoryTree,
} from '../records/catalogSelectors';
import {selectMonthEntries} from '../records/entrySelectors';
import type {RootState} from '../types';

const selectExpenseCategories = createSelector(
  [(state: RootState) => selectCategoryTree(state, 'expense')],
  tree => tree.flatMap(node => [node.category, ...node.subcategories]),
);

/** Takes the month. Covers all ledgers. */
export const selectCategoryBudgets = createSelector(
  [selectExpenseCategories, selectAllCategories, selectMonthEntries],
  listCategoryBudgets,
);

/** Takes the month. Null when no category has a budget. */
export const selectBudgetSummary = createSelector(
  [selectCategoryBudgets],
  summarizeBudgets,
);
