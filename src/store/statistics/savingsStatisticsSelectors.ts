import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  buildPlanHistory,
  mergeHistories,
} from '../../domain/statistics/savingsStatistics';
import {selectPlanProgresses} from '../plans/planSelectors';
import type {RootState} from '../types';

const getPlanHistory = weakMapMemoize(buildPlanHistory);

/** Of one plan, or with a null `planId` of all plans, archived ones included. */
export const selectSavingsHistory = createSelector(
  [selectPlanProgresses, (_state: RootState, planId: string | null) => planId],
  (progresses, planId) =>
    mergeHistories(
      progresses
        .filter(({plan}) => planId === null || plan.id === planId)
        .map(progress => getPlanHistory(progress)),
    ),
);
