import {times} from 'lodash-es';
import type {Plan, PlanSlot} from '../../types/records';
import {indexById} from '../catalog';
import type {LocalDate} from '../dates';
import {
  type Amount,
  compareAmounts,
  divideAmount,
  fromCents,
  isAmountInRange,
  MAX_AMOUNT,
  MIN_AMOUNT,
  multiplyAmount,
  splitAmount,
  sumAmounts,
  toCents,
} from '../money';
import {createRecordBase} from '../records';
import type {ProgressiveMode} from './modes';
import {getDueDate} from './periods';
import {findNearestRandomTarget, splitRandomly} from './randomSplit';

/** The server's limit on `periodCount`. */
export const MAX_SLOT_COUNT = 3650;
/** Keeps the last of MAX_SLOT_COUNT daily slots within MAX_DATE. */
export const MAX_START_DATE: LocalDate = '2989-12-31';

const MONTHLY_SLOT_COUNT = 12;
const PROGRESSIVE_SLOT_COUNTS: Record<ProgressiveMode, number> = {
  day365: 365,
  week52: 52,
};

export type ScheduleParameters =
  | {mode: ProgressiveMode; baseAmount: Amount}
  | {mode: 'twelve'; target: Amount}
  | {mode: 'fixed'; baseAmount: Amount; periodCount: number}
  | {mode: 'flexible'; amounts: Amount[]}
  | {mode: 'random'; target: Amount; periodCount: number; seed: number};

export type ScheduleError =
  | {code: 'baseAmountTooLarge'; maxAmount: Amount}
  | {code: 'targetTooSmall'; minAmount: Amount}
  | {code: 'targetNotSplittable'; nearestTarget: Amount}
  | {code: 'invalidAmounts'};

/** The total of a progressive plan divided by its base amount. */
function getTotalFactor(mode: ProgressiveMode): number {
  const slotCount = PROGRESSIVE_SLOT_COUNTS[mode];
  return (slotCount * (slotCount + 1)) / 2;
}

/** The smallest base amount whose total reaches `goal`. */
export function calculateBaseAmount(
  mode: ProgressiveMode,
  goal: Amount,
): Amount {
  return divideAmount(goal, getTotalFactor(mode), 'up');
}

export function buildArithmeticSeries(
  firstAmount: Amount,
  increase: Amount,
  slotCount: number,
): Amount[] {
  const firstCents = Number(toCents(firstAmount));
  const increaseCents = Number(toCents(increase));
  return times(slotCount, index =>
    fromCents(firstCents + index * increaseCents),
  );
}

export function areSlotAmountsValid(amounts: readonly Amount[]): boolean {
  return (
    amounts.length <= MAX_SLOT_COUNT &&
    amounts.every(isAmountInRange) &&
    isAmountInRange(sumAmounts(amounts))
  );
}

function findBaseAmountError(
  baseAmount: Amount,
  totalFactor: number,
): ScheduleError | null {
  const maxAmount = divideAmount(MAX_AMOUNT, totalFactor, 'down');
  return compareAmounts(baseAmount, maxAmount) > 0
    ? {code: 'baseAmountTooLarge', maxAmount}
    : null;
}

/** Checks how the parameters combine. Each must already be within its own range. */
export function findScheduleError(
  parameters: ScheduleParameters,
): ScheduleError | null {
  switch (parameters.mode) {
    case 'day365':
    case 'week52':
      return findBaseAmountError(
        parameters.baseAmount,
        getTotalFactor(parameters.mode),
      );
    case 'fixed':
      return findBaseAmountError(parameters.baseAmount, parameters.periodCount);
    case 'twelve': {
      const minAmount = multiplyAmount(MIN_AMOUNT, MONTHLY_SLOT_COUNT);
      return compareAmounts(parameters.target, minAmount) < 0
        ? {code: 'targetTooSmall', minAmount}
        : null;
    }
    case 'flexible':
      return areSlotAmountsValid(parameters.amounts)
        ? null
        : {code: 'invalidAmounts'};
    case 'random': {
      const {target, periodCount} = parameters;
      const nearestTarget = findNearestRandomTarget(target, periodCount);
      return nearestTarget === target
        ? null
        : {code: 'targetNotSplittable', nearestTarget};
    }
  }
}

/** `parameters` must have no `findScheduleError`. */
export function buildSlotAmounts(parameters: ScheduleParameters): Amount[] {
  switch (parameters.mode) {
    case 'day365':
    case 'week52': {
      const {mode, baseAmount} = parameters;
      return buildArithmeticSeries(
        baseAmount,
        baseAmount,
        PROGRESSIVE_SLOT_COUNTS[mode],
      );
    }
    case 'twelve':
      return splitAmount(parameters.target, MONTHLY_SLOT_COUNT);
    case 'fixed':
      return Array<Amount>(parameters.periodCount).fill(parameters.baseAmount);
    case 'flexible':
      return parameters.amounts;
    case 'random':
      return splitRandomly(
        parameters.target,
        parameters.periodCount,
        parameters.seed,
      );
  }
}

/** Deterministic, so that two phones that edit one schedule write the same records. */
export function getSlotId(planId: string, index: number): string {
  return `${planId}:${index}`;
}

export function buildSlots(
  plan: Pick<Plan, 'id' | 'mode' | 'startDate'>,
  amounts: readonly Amount[],
): PlanSlot[] {
  return amounts.map((amount, index) => ({
    ...createRecordBase(getSlotId(plan.id, index)),
    planId: plan.id,
    index,
    dueDate: getDueDate(plan, index),
    amount,
    done: false,
    doneAt: null,
    note: null,
  }));
}

/** The writes that turn the live `storedSlots` into `slots`, without the unchanged ones. */
export function diffSlots(
  storedSlots: readonly PlanSlot[],
  slots: readonly PlanSlot[],
): PlanSlot[] {
  const storedSlotsById = indexById(storedSlots);
  const changedSlots = slots.filter(slot => {
    const stored = storedSlotsById.get(slot.id);
    return stored?.amount !== slot.amount || stored.dueDate !== slot.dueDate;
  });
  const surplusSlots = storedSlots.filter(slot => slot.index >= slots.length);
  return [
    ...changedSlots,
    ...surplusSlots.map(slot => ({...slot, deleted: true})),
  ];
}
