import {
  addDays,
  addMonths,
  type DateRange,
  getMonth,
  getMonthRange,
  getWeekRange,
  getYearRange,
  listDates,
  listMonths,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../dates';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** The days of one chart point: a month in a year, and otherwise one day. */
export interface Bucket extends DateRange {
  /** The `Month` or the `LocalDate`. */
  key: string;
}

export function getPeriod(unit: PeriodUnit, date: LocalDate): Period {
  switch (unit) {
    case 'week':
      return {unit, ...getWeekRange(date)};
    case 'month':
      return {unit, ...getMonthRange(getMonth(date))};
    case 'year':
      return {unit, ...getYearRange(date)};
  }
}

/** Clamps to the last day of a shorter month. */
export function shiftDate(
  date: LocalDate,
  unit: PeriodUnit,
  periodCount: number,
): LocalDate {
  return unit === 'week'
    ? addDays(date, periodCount * 7)
    : addMonths(date, periodCount * (unit === 'year' ? 12 : 1));
}

export function hasPreviousPeriod(period: Period): boolean {
  return period.startDate > MIN_DATE;
}

export function hasNextPeriod(period: Period): boolean {
  return period.endDate < MAX_DATE;
}

export function listBuckets(period: Period): Bucket[] {
  return period.unit === 'year'
    ? listMonths(period).map(month => ({key: month, ...getMonthRange(month)}))
    : listDates(period).map(date => ({
        key: date,
        startDate: date,
        endDate: date,
      }));
}

/** The part of `period` through `today`, or null if `period` is in the future. */
export function getElapsedRange(
  {startDate, endDate}: Period,
  today: LocalDate,
): DateRange | null {
  return startDate > today
    ? null
    : {startDate, endDate: endDate < today ? endDate : today};
}

/** The previous period: all of it once `period` has ended, and until then the same part. */
export function getComparisonRange(
  {unit, startDate, endDate}: Period,
  today: LocalDate,
): DateRange {
  return {
    startDate: shiftDate(startDate, unit, -1),
    endDate:
      endDate < today ? addDays(startDate, -1) : shiftDate(today, unit, -1),
  };
}
