import {maxBy} from 'lodash-es';
import {
  getDate,
  type LocalDate,
  toLocalDateTime,
  replaceDate,
} from '../../domain/dates';
import {
  addAmounts,
  type Amount,
  isAmountInRange,
  MAX_AMOUNT,
  MIN_AMOUNT,
  subtractAmounts,
} from '../../domain/money';
import {PlanError} from '../../domain/plans/errors';
import {isScheduledMode} from '../../domain/plans/modes';
import type {PlanProgress} from '../../domain/plans/progress';
import {isDeposit} from '../../domain/plans/slots';
import {createRecordBase} from '../../domain/records';
import type {Plan, PlanSlot} from '../../types/records';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk, RootState, ThunkContext} from '../types';
import {type GuardOptions, requireWritablePlan} from './planGuards';

type PlanKind = 'scheduled' | 'adHoc';

export interface DepositDraft {
  amount: Amount;
  /** Defaults to today. */
  date?: LocalDate;
  note?: string | null;
}

function requirePlanOfKind(
  state: RootState,
  planId: string,
  kind: PlanKind,
  options?: GuardOptions,
): PlanProgress {
  const progress = requireWritablePlan(state, planId, options);
  const {mode} = progress.plan;
  if (isScheduledMode(mode) !== (kind === 'scheduled')) {
    throw new PlanError(
      'wrongMode',
      `planId=${planId} has mode=${mode}, expected kind=${kind}`,
    );
  }
  return progress;
}

function requireSlot(
  {database}: ThunkContext,
  slotId: string,
  {acceptsDeleted = false}: GuardOptions = {},
): PlanSlot {
  const slot = database.getRecord('planSlots', slotId);
  if (!slot || (slot.deleted && !acceptsDeleted)) {
    throw new PlanError('notFound', `slotId=${slotId} is unknown or deleted`);
  }
  return slot;
}

function saveSlotsAsDone(slots: readonly PlanSlot[]): AppThunk<UndoBatch> {
  return (dispatch, _getState, {services}) => {
    const doneAt = toLocalDateTime(services.clock.now());
    return dispatch(
      saveRecords({
        planSlots: slots.map(slot => ({...slot, done: true, doneAt})),
      }),
    );
  };
}

/** A slot that is already done keeps its `doneAt`. */
export function markSlotDone(slotId: string): AppThunk<UndoBatch> {
  return (dispatch, getState, context) => {
    const slot = requireSlot(context, slotId);
    requirePlanOfKind(getState(), slot.planId, 'scheduled');
    return dispatch(saveSlotsAsDone(isDeposit(slot) ? [] : [slot]));
  };
}

export function markSlotUndone(slotId: string): AppThunk<UndoBatch> {
  return (dispatch, getState, context) => {
    const slot = requireSlot(context, slotId);
    requirePlanOfKind(getState(), slot.planId, 'scheduled');
    return dispatch(
      saveRecords({planSlots: [{...slot, done: false, doneAt: null}]}),
    );
  };
}

export function markOverdueSlotsDone(planId: string): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const {overdueSlots} = requirePlanOfKind(getState(), planId, 'scheduled');
    return dispatch(saveSlotsAsDone(overdueSlots));
  };
}

/** `otherSavedAmount` is what the plan holds without this deposit. */
function assertDepositFits(amount: Amount, otherSavedAmount: Amount): void {
  if (
    !isAmountInRange(amount) ||
    !isAmountInRange(addAmounts(otherSavedAmount, amount))
  ) {
    throw new PlanError(
      'invalidAmount',
      `amount must be at least ${MIN_AMOUNT} and keep the plan's total within ${MAX_AMOUNT}`,
    );
  }
}

/** Restores `plan` if it is deleted, because that would hide `deposit`. */
function saveDeposit(plan: Plan, deposit: PlanSlot): AppThunk<UndoBatch> {
  return saveRecords({
    plans: plan.deleted ? [{...plan, deleted: false}] : [],
    planSlots: [deposit],
  });
}

export function addDeposit(
  planId: string,
  {amount, date, note = null}: DepositDraft,
): AppThunk<UndoBatch> {
  return (dispatch, getState, {services}) => {
    const {plan, deposits, savedAmount} = requirePlanOfKind(
      getState(),
      planId,
      'adHoc',
      {acceptsDeleted: true},
    );
    assertDepositFits(amount, savedAmount);
    const now = toLocalDateTime(services.clock.now());
    const doneAt = date ? replaceDate(now, date) : now;
    const deposit: PlanSlot = {
      ...createRecordBase(),
      planId,
      index: (maxBy(deposits, 'index')?.index ?? -1) + 1,
      dueDate: getDate(doneAt),
      amount,
      done: true,
      doneAt,
      note,
    };
    return dispatch(saveDeposit(plan, deposit));
  };
}

export function updateDeposit(
  slotId: string,
  {date, ...changes}: Partial<DepositDraft>,
): AppThunk<UndoBatch> {
  return (dispatch, getState, context) => {
    const slot = requireSlot(context, slotId, {acceptsDeleted: true});
    const {plan, savedAmount} = requirePlanOfKind(
      getState(),
      slot.planId,
      'adHoc',
      {acceptsDeleted: true},
    );
    const deposit: PlanSlot = {
      ...slot,
      ...changes,
      dueDate: date ?? slot.dueDate,
      doneAt:
        slot.doneAt && date ? replaceDate(slot.doneAt, date) : slot.doneAt,
      deleted: false,
    };
    assertDepositFits(
      deposit.amount,
      slot.deleted ? savedAmount : subtractAmounts(savedAmount, slot.amount),
    );
    return dispatch(saveDeposit(plan, deposit));
  };
}

export function deleteDeposit(slotId: string): AppThunk<UndoBatch> {
  return (dispatch, getState, context) => {
    const slot = requireSlot(context, slotId);
    requirePlanOfKind(getState(), slot.planId, 'adHoc');
    return dispatch(saveRecords({planSlots: [{...slot, deleted: true}]}));
  };
}
