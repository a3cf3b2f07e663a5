import moment from 'moment';

/*
 * Dates are wall-clock strings without an offset, so a record keeps its day in
 * any time zone, and strings sort in date order. Arithmetic runs in UTC, which
 * has no daylight saving. A moment costs 0.1 ms on Hermes, so the functions
 * that run once per record or slot use the built-in Date.
 */

/** YYYY-MM-DD */
export type LocalDate = string;
/** YYYY-MM-DDTHH:mm:ss */
export type LocalDateTime = string;
/** YYYY-MM */
export type Month = string;
/** HH:mm */
export type LocalTime = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '2999-12-31';
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
const DATE_FORMAT = 'YYYY-MM-DD';

export function toLocalDateTime(timestampMs: number): LocalDateTime {
  const offsetMs = new Date(timestampMs).getTimezoneOffset() * MINUTE_MS;
  return new Date(timestampMs - offsetMs).toISOString().slice(0, 19);
}

export function toLocalDate(timestampMs: number): LocalDate {
  return getDate(toLocalDateTime(timestampMs));
}

export function getDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getMonth(date: LocalDate | LocalDateTime): Month {
  return date.slice(0, 7);
}

/** YYYY */
export function getYear(date: LocalDate | Month): string {
  return date.slice(0, 4);
}

/** 0 for January, up to 11 for December. */
export function getMonthIndex(date: LocalDate | Month): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getTime(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function combineDateAndTime(
  date: LocalDate,
  time: LocalTime,
): LocalDateTime {
  return `${date}T${time}:00`;
}

export function replaceDate(
  dateTime: LocalDateTime,
  date: LocalDate,
): LocalDateTime {
  return date + dateTime.slice(date.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

/** Clamps to the month's last day, so always add to a series' first date. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function shiftMonth(month: Month, monthCount: number): Month {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 for Monday, up to 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekRange(date: LocalDate): DateRange {
  const startDate = addDays(date, -getWeekdayIndex(date));
  return {startDate, endDate: addDays(startDate, 6)};
}

export function getMonthRange(month: Month): DateRange {
  return {
    startDate: `${month}-01`,
    endDate: addDays(`${shiftMonth(month, 1)}-01`, -1),
  };
}

export function getYearRange(date: LocalDate): DateRange {
  const year = getYear(date);
  return {startDate: `${year}-01-01`, endDate: `${year}-12-31`};
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function listDates({startDate, endDate}: DateRange): LocalDate[] {
  return Array.from(
    {length: countDaysBetween(startDate, endDate) + 1},
    (_, dayIndex) => addDays(startDate, dayIndex),
  );
}

/** The months that `range` touches, in ascending order. */
export function listMonths({startDate, endDate}: DateRange): Month[] {
  const months: Month[] = [];
  const lastMonth = getMonth(endDate);
  for (
    let month = getMonth(startDate);
    month <= lastMonth;
    month = shiftMonth(month, 1)
  ) {
    months.push(month);
  }
  return months;
}

export function getMsUntilMidnight(timestampMs: number): number {
  return (
    moment(timestampMs).add(1, 'day').startOf('day').valueOf() - timestampMs
  );
}
