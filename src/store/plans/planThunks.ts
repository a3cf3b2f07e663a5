import {toLocalDateTime} from '../../domain/dates';
import {type Amount, isAmountInRange, MAX_AMOUNT} from '../../domain/money';
import {PlanError} from '../../domain/plans/errors';
import {isScheduledMode} from '../../domain/plans/modes';
import {isScheduleLocked} from '../../domain/plans/progress';
import {
  areSlotAmountsValid,
  buildSlots,
  diffSlots,
  MAX_SLOT_COUNT,
} from '../../domain/plans/schedule';
import {createRecordBase} from '../../domain/records';
import type {Plan, PlanMode} from '../../types/records';
import {assertRequestAllowed} from '../premiumSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk} from '../types';
import {requirePlan, requireWritablePlan} from './planGuards';
import {selectPlanRequest} from './planSelectors';

export type PlanAppearance = Pick<Plan, 'name' | 'icon' | 'color'>;

export interface PlanDraft
  extends
    PlanAppearance,
    Pick<Plan, 'startDate' | 'baseAmount' | 'target' | 'deadline'> {
  /** The slot amounts, exactly as previewed. Empty for a mode without a schedule. */
  amounts: Amount[];
}

function assertAmountsValid(mode: PlanMode, amounts: Amount[]): void {
  const isValid = isScheduledMode(mode)
    ? areSlotAmountsValid(amounts)
    : amounts.length === 0;
  if (!isValid) {
    throw new PlanError(
      'invalidAmount',
      `amounts (length=${amounts.length}) are invalid for mode=${mode}: a schedule has 1 to ${MAX_SLOT_COUNT} positive amounts totalling at most ${MAX_AMOUNT}, and other modes have none`,
    );
  }
}

/** Returns the id of the new plan. */
export function addPlan(
  mode: PlanMode,
  {amounts, ...fields}: PlanDraft,
): AppThunk<string> {
  return (dispatch, getState, {services}) => {
    assertRequestAllowed(getState(), selectPlanRequest(getState()));
    assertAmountsValid(mode, amounts);
    const plan: Plan = {
      ...createRecordBase(),
      ...fields,
      mode,
      periodCount: amounts.length,
      archivedAt: null,
      createdAt: services.clock.now(),
    };
    dispatch(
      saveRecords({plans: [plan], planSlots: buildSlots(plan, amounts)}),
    );
    return plan.id;
  };
}

export function updatePlan(
  planId: string,
  {
    amounts,
    ...fields
  }: Omit<PlanDraft, keyof PlanAppearance> & Partial<PlanAppearance>,
): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const progress = requireWritablePlan(getState(), planId, {
      acceptsDeleted: true,
    });
    if (isScheduleLocked(progress)) {
      throw new PlanError(
        'scheduleLocked',
        `planId=${planId} has done slots, so its schedule is read-only`,
      );
    }
    assertAmountsValid(progress.plan.mode, amounts);
    const plan = {
      ...progress.plan,
      ...fields,
      periodCount: amounts.length,
      deleted: false,
    };
    const planSlots = diffSlots(
      progress.undoneSlots,
      buildSlots(plan, amounts),
    );
    return dispatch(saveRecords({plans: [plan], planSlots}));
  };
}

export function updatePlanAppearance(
  planId: string,
  changes: Partial<PlanAppearance>,
): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const {plan} = requireWritablePlan(getState(), planId, {
      acceptsDeleted: true,
    });
    return dispatch(
      saveRecords({plans: [{...plan, ...changes, deleted: false}]}),
    );
  };
}

/** Completes a plan without a schedule, by making its saved amount the target. */
export function finishPlan(planId: string): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const {plan, savedAmount, deposits} = requireWritablePlan(
      getState(),
      planId,
    );
    if (isScheduledMode(plan.mode) || deposits.length === 0) {
      throw new PlanError(
        'wrongMode',
        `planId=${planId} must have deposits and no schedule`,
      );
    }
    // Deposits from two phones can add up to more than a target can hold.
    const target = isAmountInRange(savedAmount) ? savedAmount : MAX_AMOUNT;
    return dispatch(saveRecords({plans: [{...plan, target}]}));
  };
}

export function archivePlan(planId: string): AppThunk<UndoBatch> {
  return (dispatch, getState, {services}) => {
    const {plan, status} = requireWritablePlan(getState(), planId);
    if (status !== 'complete') {
      throw new PlanError(
        'notComplete',
        `planId=${planId} has status=${status}, expected complete`,
      );
    }
    const archivedAt = toLocalDateTime(services.clock.now());
    return dispatch(saveRecords({plans: [{...plan, archivedAt}]}));
  };
}

export function restorePlan(planId: string): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const {plan} = requirePlan(getState(), planId);
    assertRequestAllowed(getState(), selectPlanRequest(getState()));
    return dispatch(saveRecords({plans: [{...plan, archivedAt: null}]}));
  };
}

/** The plan's slots are hidden with it, and stay unchanged. */
export function deletePlan(planId: string): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const {plan} = requirePlan(getState(), planId);
    return dispatch(saveRecords({plans: [{...plan, deleted: true}]}));
  };
}
