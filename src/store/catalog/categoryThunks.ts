import {getNextSortIndex, LastVisibleRecordError} from '../../domain/catalog';
import type {Amount} from '../../domain/money';
import {createRecordBase} from '../../domain/records';
import type {Category, RecordFields} from '../../types/records';
import {
  selectAllCategories,
  selectCategoriesById,
  selectCategoryTree,
} from '../records/catalogSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk, RootState} from '../types';

export function selectIsLastCategory(
  state: RootState,
  {id, type}: Category,
): boolean {
  return selectCategoryTree(state, type).every(node => node.category.id === id);
}

/** `parentId` never changes afterwards, so edits on two phones cannot form a cycle. */
export function addCategory(
  fields: Omit<RecordFields<Category>, 'builtIn' | 'sortIndex'>,
): AppThunk {
  return (dispatch, getState) => {
    const sortIndex = getNextSortIndex(selectAllCategories(getState()));
    dispatch(
      saveRecords({
        categories: [
          {...createRecordBase(), ...fields, builtIn: false, sortIndex},
        ],
      }),
    );
  };
}

export function hideCategory(category: Category): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    if (selectIsLastCategory(getState(), category)) {
      throw new LastVisibleRecordError(category.id);
    }
    return dispatch(saveRecords({categories: [{...category, deleted: true}]}));
  };
}

/** Null removes the budget. */
export function setCategoryBudget(
  id: string,
  budgetMonthly: Amount | null,
): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const category = selectCategoriesById(getState()).get(id);
    return dispatch(
      saveRecords({categories: category ? [{...category, budgetMonthly}] : []}),
    );
  };
}
