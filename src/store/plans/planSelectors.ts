import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash-es';
import {calculateOverview} from '../../domain/plans/overview';
import {
  calculateProgress,
  type PlanProgress,
} from '../../domain/plans/progress';
import {summarizeSlots} from '../../domain/plans/slots';
import type {PremiumRequest} from '../../domain/premium';
import {omitDeleted} from '../../domain/records';
import type {LocalDate} from '../../domain/dates';
import type {Plan, PlanSlot} from '../../types/records';
import {selectToday} from '../clockSlice';
import {
  createCollectionSelector,
  getPartition,
  memoizeByPartition,
} from '../records/partitionSelectors';
import type {Partitions} from '../records/partitions';
import type {RootState} from '../types';

const selectAllPlans = createCollectionSelector('plans');

/** Oldest first, archived plans included. */
export const selectPlans = createSelector([selectAllPlans], plans =>
  sortBy(omitDeleted(plans), ['createdAt', 'id']),
);

function selectSlotPartitions(state: RootState): Partitions<PlanSlot> {
  return state.records.planSlots;
}

const getSlotSummary = memoizeByPartition(summarizeSlots);

/** Keeps one result per plan, so a write recalculates only the plan that it touches. */
const getProgress = createSelector(
  [
    (plan: Plan) => plan,
    (plan: Plan, partitions: Partitions<PlanSlot>) =>
      getSlotSummary(getPartition(partitions, plan.id)),
    (_plan: Plan, _partitions: Partitions<PlanSlot>, today: LocalDate) => today,
  ],
  calculateProgress,
);

/** In the order of `selectPlans`. */
export const selectPlanProgresses = createSelector(
  [selectPlans, selectSlotPartitions, selectToday],
  (plans, partitions, today) =>
    plans.map(plan => getProgress(plan, partitions, today)),
);

/** Undefined for a deleted or unknown plan. */
export function selectPlanProgress(
  state: RootState,
  planId: string,
): PlanProgress | undefined {
  return selectPlanProgresses(state).find(({plan}) => plan.id === planId);
}

/** Also of a deleted plan. */
export function selectStoredPlanProgress(
  state: RootState,
  planId: string,
): PlanProgress | undefined {
  const plan = selectAllPlans(state).find(({id}) => id === planId);
  return (
    plan && getProgress(plan, selectSlotPartitions(state), selectToday(state))
  );
}

export const selectUnarchivedProgresses = createSelector(
  [selectPlanProgresses],
  progresses => progresses.filter(({status}) => status !== 'archived'),
);

/** The most recently archived first. */
export const selectArchivedProgresses = createSelector(
  [selectPlanProgresses],
  progresses =>
    sortBy(
      progresses.filter(({status}) => status === 'archived'),
      ({plan}) => plan.archivedAt,
    ).reverse(),
);

export const selectSavingsOverview = createSelector(
  [selectPlanProgresses, selectToday],
  calculateOverview,
);

/** The request to create a plan or to restore one from the archive. */
export function selectPlanRequest(state: RootState): PremiumRequest {
  const activePlans = selectPlanProgresses(state).filter(
    ({status}) => status === 'active',
  );
  return {feature: 'plans', activePlanCount: activePlans.length};
}
