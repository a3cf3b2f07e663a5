import type {LocalDate} from '../dates';
import {type Amount, sumAmounts, ZERO_AMOUNT} from '../money';
import {countStreak} from './periods';
import type {PlanProgress} from './progress';
import {toDayNumber} from './slots';

export interface SavingsOverview {
  savedAmount: Amount;
  savedThisMonth: Amount;
  dueToday: Amount;
  /** Consecutive days with a deposit into any plan. */
  streakDays: number;
}

function getDueAmount({
  todayAmount,
  isTodayDone,
  currentIndex,
}: PlanProgress): Amount {
  return todayAmount === null || isTodayDone || currentIndex < 0
    ? ZERO_AMOUNT
    : todayAmount;
}

/** Archived plans count in the streak only, so that archiving does not break it. */
export function calculateOverview(
  progresses: readonly PlanProgress[],
  today: LocalDate,
): SavingsOverview {
  const unarchived = progresses.filter(({status}) => status !== 'archived');
  return {
    savedAmount: sumAmounts(unarchived.map(({savedAmount}) => savedAmount)),
    savedThisMonth: sumAmounts(
      unarchived.map(({savedThisMonth}) => savedThisMonth),
    ),
    dueToday: sumAmounts(unarchived.map(getDueAmount)),
    streakDays: countStreak(toDayNumber(today), dayNumber =>
      progresses.some(({depositDayNumbers}) =>
        depositDayNumbers.has(dayNumber),
      ),
    ),
  };
}
