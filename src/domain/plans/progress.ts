import {clamp, range} from 'lodash-es';
import type {Plan, PlanSlot} from '../../types/records';
import {
  addDays,
  countDaysBetween,
  getDate,
  getMonth,
  type LocalDate,
} from '../dates';
import {
  addAmounts,
  type Amount,
  clampToZero,
  compareAmounts,
  divideAmount,
  getRatio,
  multiplyAmount,
  subtractAmounts,
  ZERO_AMOUNT,
} from '../money';
import {getPeriodUnit, isScheduledMode} from './modes';
import {countStreak, getDueDate, getPeriodIndex} from './periods';
import {type SlotSummary, sumSlots, toDayNumber} from './slots';

export type PlanStatus = 'active' | 'complete' | 'archived';

/** How an unfinished plan stands against its schedule or deadline. */
interface Pace {
  /** The next slot's amount, or the suggestion for a deadline. */
  todayAmount: Amount | null;
  /** Whether the plan has started and expects nothing more today. */
  isTodayDone: boolean;
  isPastDeadline: boolean;
  overdueSlots: PlanSlot[];
  overdueAmount: Amount;
  /** What would be saved with nothing overdue. Null without a schedule or deadline. */
  expectedAmount: Amount | null;
  /** Projected, or the day of the last deposit once finished. */
  finishDate: LocalDate | null;
}

export interface PlanProgress extends SlotSummary, Pace {
  plan: Plan;
  status: PlanStatus;
  target: Amount | null;
  /** The index of today's period; negative before the start date. */
  currentIndex: number;
  savedThisMonth: Amount;
}

const NO_PACE: Pace = {
  todayAmount: null,
  isTodayDone: false,
  isPastDeadline: false,
  overdueSlots: [],
  overdueAmount: ZERO_AMOUNT,
  expectedAmount: null,
  finishDate: null,
};

// A projection beyond a century says nothing useful.
const MAX_PROJECTION_DAYS = 36_500;

function calculateScheduledPace(
  plan: Plan,
  summary: SlotSummary,
  today: LocalDate,
): Pace {
  const {undoneSlots, nextSlot, savedAmount} = summary;
  if (!nextSlot) {
    return NO_PACE;
  }
  const currentIndex = getPeriodIndex(plan, today);
  const overdueSlots = undoneSlots.filter(slot => slot.index < currentIndex);
  const overdueAmount = sumSlots(overdueSlots);
  // The projection assumes one deposit in each period from this one on.
  const nextIndex = Math.max(
    0,
    nextSlot.index > currentIndex ? currentIndex + 1 : currentIndex,
  );
  const lastDueDate = getDueDate(plan, nextIndex + undoneSlots.length - 1);
  return {
    todayAmount: nextSlot.amount,
    isTodayDone: currentIndex >= 0 && nextSlot.index > currentIndex,
    isPastDeadline: false,
    overdueSlots,
    overdueAmount,
    expectedAmount: addAmounts(savedAmount, overdueAmount),
    finishDate: lastDueDate > today ? lastDueDate : today,
  };
}

/** Spreads `amount` over the days from `firstDate` to `deadline`, or over one day once that has passed. */
export function suggestDailyAmount(
  amount: Amount,
  firstDate: LocalDate,
  deadline: LocalDate,
): Amount {
  return divideAmount(
    amount,
    Math.max(1, countDaysBetween(firstDate, deadline) + 1),
    'up',
  );
}

function calculateAdHocPace(
  {target, startDate, deadline}: Plan,
  {savedAmount, deposits, depositDayNumbers}: SlotSummary,
  today: LocalDate,
): Pace {
  if (target === null) {
    return NO_PACE;
  }
  const remainingAmount = subtractAmounts(target, savedAmount);
  const elapsedDays = Math.max(0, countDaysBetween(startDate, today));
  const projectedDays = Math.ceil(
    getRatio(remainingAmount, savedAmount) * (elapsedDays + 1),
  );
  const finishDate =
    deposits.length > 0 && projectedDays <= MAX_PROJECTION_DAYS
      ? addDays(today, projectedDays)
      : null;
  if (deadline === null) {
    return {...NO_PACE, finishDate};
  }
  const totalDays = Math.max(1, countDaysBetween(startDate, deadline) + 1);
  const expectedAmount = multiplyAmount(
    target,
    clamp(elapsedDays / totalDays, 0, 1),
  );
  return {
    ...NO_PACE,
    todayAmount: suggestDailyAmount(
      remainingAmount,
      addDays(startDate, elapsedDays),
      deadline,
    ),
    isTodayDone: depositDayNumbers.has(toDayNumber(today)),
    isPastDeadline: today > deadline,
    overdueAmount: clampToZero(subtractAmounts(expectedAmount, savedAmount)),
    expectedAmount,
    finishDate,
  };
}

function getTarget(plan: Plan, summary: SlotSummary): Amount | null {
  return isScheduledMode(plan.mode)
    ? addAmounts(summary.savedAmount, sumSlots(summary.undoneSlots))
    : plan.target;
}

function getStatus(
  plan: Plan,
  {savedAmount, deposits}: SlotSummary,
  target: Amount | null,
): PlanStatus {
  if (plan.archivedAt !== null) {
    return 'archived';
  }
  // A scheduled plan whose slots have not synced yet has a target of zero.
  const isReached =
    deposits.length > 0 &&
    target !== null &&
    compareAmounts(savedAmount, target) >= 0;
  return isReached ? 'complete' : 'active';
}

export function calculateProgress(
  plan: Plan,
  summary: SlotSummary,
  today: LocalDate,
): PlanProgress {
  const target = getTarget(plan, summary);
  const status = getStatus(plan, summary, target);
  const calculatePace = isScheduledMode(plan.mode)
    ? calculateScheduledPace
    : calculateAdHocPace;
  const month = getMonth(today);
  return {
    ...summary,
    ...(status === 'active'
      ? calculatePace(plan, summary, today)
      : {
          ...NO_PACE,
          finishDate:
            summary.lastDeposit && getDate(summary.lastDeposit.doneAt),
        }),
    plan,
    status,
    target,
    currentIndex: getPeriodIndex(plan, today),
    savedThisMonth: sumSlots(
      summary.deposits.filter(({doneAt}) => doneAt.startsWith(month)),
    ),
  };
}

/** The consecutive days, weeks or months in which the plan received a deposit. */
export function countPlanStreak({
  plan,
  currentIndex,
  depositDayNumbers,
}: PlanProgress): number {
  const getFirstDayNumber = (index: number): number =>
    toDayNumber(getDueDate(plan, index));
  if (getPeriodUnit(plan.mode) === 'day') {
    return countStreak(getFirstDayNumber(currentIndex), dayNumber =>
      depositDayNumbers.has(dayNumber),
    );
  }
  return countStreak(currentIndex, index =>
    range(getFirstDayNumber(index), getFirstDayNumber(index + 1)).some(
      dayNumber => depositDayNumbers.has(dayNumber),
    ),
  );
}

/** A schedule is editable only while none of its slots is done. */
export function isScheduleLocked({plan, deposits}: PlanProgress): boolean {
  return isScheduledMode(plan.mode) && deposits.length > 0;
}
