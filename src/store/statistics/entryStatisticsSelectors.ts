import {createSelector} from '@reduxjs/toolkit';
import type {Amount} from '../../domain/money';
import {
  applyMeasure,
  findLargestEntries,
  type Measure,
  rankCategories,
  sumByLabel,
} from '../../domain/statistics/entryStatistics';
import type {Period} from '../../domain/statistics/periods';
import {rankShares} from '../../domain/statistics/shares';
import {getGrandTotal, mergeSubtotals} from '../../domain/statistics/subtotals';
import {buildTrend} from '../../domain/statistics/trend';
import type {CategoryType, Entry, LabelKind} from '../../types/records';
import {selectToday} from '../clockSlice';
import {
  selectCategoriesById,
  selectLabelsById,
} from '../records/catalogSelectors';
import {selectEntryPartitions} from '../records/entrySelectors';
import {memoizeByPartition} from '../records/partitionSelectors';
import type {RootState} from '../types';
import {
  type EntryScope,
  listMonthlyEntries,
  sumByDay,
  sumByMonth,
  sumByMonthAndCategory,
} from './entrySums';

/* Results are cached by the identity of `scope`, so callers memoise it. */

export interface PeriodScope extends EntryScope {
  range: Period;
}

function getScope(_state: RootState, scope: PeriodScope): PeriodScope {
  return scope;
}

function getType(
  _state: RootState,
  _scope: PeriodScope,
  type: CategoryType,
): CategoryType {
  return type;
}

export const selectEntryTrend = createSelector(
  [
    selectEntryPartitions,
    selectToday,
    getScope,
    (_state: RootState, _scope: PeriodScope, measure: Measure) => measure,
  ],
  (partitions, today, scope, measure) => {
    const sumByBucket = scope.range.unit === 'year' ? sumByMonth : sumByDay;
    return buildTrend(scope.range, today, {
      bucketSubtotals: applyMeasure(measure, type =>
        sumByBucket(partitions, scope, type),
      ),
      sumRange: (range): Amount =>
        getGrandTotal(
          applyMeasure(measure, type =>
            sumByMonth(partitions, {...scope, range}, type),
          ),
        ).amount,
    });
  },
);

export const selectCategoryShares = createSelector(
  [
    selectEntryPartitions,
    selectCategoriesById,
    getScope,
    getType,
    (
      _state: RootState,
      _scope: PeriodScope,
      _type: CategoryType,
      parentId: string | null,
    ) => parentId,
  ],
  (partitions, categoriesById, scope, type, parentId) =>
    rankCategories(
      sumByMonthAndCategory(partitions, scope).map(sums => sums[type]),
      categoriesById,
      parentId,
    ),
);

const selectEntryGroups = createSelector(
  [selectEntryPartitions, getScope, getType],
  (partitions, scope, type) =>
    listMonthlyEntries(partitions, scope).map(entries => entries[type]),
);

/** The function's cache lasts until a label changes. */
const selectLabelSumFunction = createSelector(
  [
    selectLabelsById,
    (
      _state: RootState,
      _scope: PeriodScope,
      _type: CategoryType,
      kind: LabelKind,
    ) => kind,
  ],
  (labelsById, kind) =>
    memoizeByPartition((entries: readonly Entry[]) =>
      sumByLabel(entries, labelsById, kind),
    ),
);

export const selectLabelShares = createSelector(
  [selectEntryGroups, selectLabelSumFunction],
  (entryGroups, getLabelSubtotals) =>
    rankShares(mergeSubtotals(entryGroups.map(getLabelSubtotals))),
);

const getLargestEntries = memoizeByPartition(findLargestEntries);

export const selectLargestEntries = createSelector(
  [selectEntryGroups],
  entryGroups => findLargestEntries(entryGroups.flatMap(getLargestEntries)),
);
