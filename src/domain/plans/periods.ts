import type {Plan} from '../../types/records';
import {
  addDays,
  addMonths,
  countDaysBetween,
  type LocalDate,
  getMonthIndex,
  getYear,
} from '../dates';
import {getPeriodUnit} from './modes';

/* Period n of a plan starts on the due date of slot n and lasts a day, a week or a month. */

export type PlanTiming = Pick<Plan, 'mode' | 'startDate'>;

export function getDueDate(
  {mode, startDate}: PlanTiming,
  index: number,
): LocalDate {
  switch (getPeriodUnit(mode)) {
    case 'day':
      return addDays(startDate, index);
    case 'week':
      return addDays(startDate, index * 7);
    case 'month':
      return addMonths(startDate, index);
  }
}

function getMonthNumber(date: LocalDate): number {
  return Number(getYear(date)) * 12 + getMonthIndex(date);
}

/** The index of the period that contains `date`; negative before the start date. */
export function getPeriodIndex(plan: PlanTiming, date: LocalDate): number {
  switch (getPeriodUnit(plan.mode)) {
    case 'day':
      return countDaysBetween(plan.startDate, date);
    case 'week':
      return Math.floor(countDaysBetween(plan.startDate, date) / 7);
    case 'month': {
      const index = getMonthNumber(date) - getMonthNumber(plan.startDate);
      return getDueDate(plan, index) <= date ? index : index - 1;
    }
  }
}

/** Counts consecutive periods back from `currentIndex`, which may still lack its deposit. */
export function countStreak(
  currentIndex: number,
  hasDeposit: (periodIndex: number) => boolean,
): number {
  const lastIndex = hasDeposit(currentIndex) ? currentIndex : currentIndex - 1;
  let periodCount = 0;
  while (hasDeposit(lastIndex - periodCount)) {
    periodCount += 1;
  }
  return periodCount;
}
