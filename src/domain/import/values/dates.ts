import {addDays, DAY_MS, type LocalDate} from '../../dates';
import type {DateOrder} from '../types';
import {getMonthNumber} from '../vocabulary/months';

export interface DateValue {
  date: LocalDate;
  /** HH:mm:ss, or null when the text has no time. */
  time: string | null;
}

const MAX_DATE_TEXT_LENGTH = 64;
const ISO_DATE_TIME =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d))?$/;
// A zone after the time is dropped: the date counts as written.
const CLOCK_TIME =
  /(?:t|(上午|下午|午前|午後|오전|오후) ?)?(\d{1,2})[:h时時](\d\d)(?:[:分](\d\d)?)?(?:[.,]\d+|秒)? ?(?:([ap])\.? ?m\b\.?)?(?: ?(?:z|utc|gmt|uhr|[a-z]{1,3}t)\b)?(?: ?[+-]\d\d:?(?:\d\d)?$)?/;
const UNSEPARATED_TIME = /^(\d\d)\.?(\d\d)\.?(\d\d)?$/;
const AFTERNOON = /p|下午|午後|오후/;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? |\(.{1,3}\)|(?:星期|周|週)./;
const FILLER = /(\d)(?:st|nd|rd|th|er)\b|\b(?:de|of|at|um)\b| г\.?$|^'/g;
const THREE_NUMBERS =
  /^(\d{1,4}) ?[-/. 年년] ?(\d{1,2}) ?[-/. 月월'] ?(\d{1,4}) ?[.日일]?$/;
const NAMED_MONTH =
  /^(?:(\d{1,4})[-/. ]*)?([^\d,/-]{3,12}?)[-/., ]*(\d{1,4})(?:[-/., ']+(\d{2,4}))?$/;
const UNSEPARATED_DATE = /^(\d{8}|\d{6})(?:[ t]?(\d{6}))?$/;
const REIWA_YEAR = /^(?:r|令和) ?(\d{1,2})/;
// Spreadsheet day numbers from 1982 to 2064.
const SERIAL_DATE = /^([345]\d{4})(?:[.,](\d+))?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

const REIWA_YEAR_OFFSET = 2018;
const MINGUO_YEAR_OFFSET = 1911;
const BUDDHIST_YEAR_OFFSET = -543;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function toGregorianYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 2) {
    return 2000 + year;
  }
  if (digits.length === 3 && year < 200) {
    return year + MINGUO_YEAR_OFFSET;
  }
  return year >= 2500 && year < 2700 ? year + BUDDHIST_YEAR_OFFSET : year;
}

function createDate(
  yearDigits: string,
  month: number | string,
  day: string,
): LocalDate | null {
  const year = toGregorianYear(yearDigits);
  const utcDate = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const isValid =
    year >= 1900 &&
    year < 2200 &&
    day.length <= 2 &&
    utcDate.getUTCMonth() === Number(month) - 1;
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

function parseNumericDate(
  [first = '', second = '', third = '']: string[],
  order: DateOrder,
): LocalDate | null {
  if (first.length > 2 || (order === 'YMD' && third.length <= 2)) {
    return createDate(first, second, third);
  }
  if (order === 'YMD' || third.length === 3) {
    return null;
  }
  return order === 'DMY'
    ? createDate(third, second, first)
    : createDate(third, first, second);
}

function parseNamedMonthDate(text: string): LocalDate | null {
  const [, leading, name = '', first = '', second] =
    NAMED_MONTH.exec(text) ?? [];
  const month = name ? getMonthNumber(name) : null;
  if (month === null) {
    return null;
  }
  if (leading === undefined) {
    return second === undefined ? null : createDate(second, month, first);
  }
  return leading.length > 2
    ? createDate(leading, month, first)
    : createDate(first, month, leading);
}

function parseUnseparatedDate(
  digits: string,
  order: DateOrder,
): LocalDate | null {
  const yearFirstDate =
    digits.length === 8 &&
    createDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  return (
    yearFirstDate ||
    parseNumericDate(
      [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)],
      order,
    )
  );
}

function createTime(hour: number, minute = '', second = '00'): string | null {
  return hour < 24 && minute < '60' && second < '60'
    ? `${padNumber(hour)}:${minute}:${second}`
    : null;
}

function readClockTime(match: RegExpExecArray): string | null {
  const [, dayPeriod, hourDigits, minute, second, meridiem = dayPeriod] = match;
  const hour = Number(hourDigits);
  return createTime(
    meridiem && hour <= 12
      ? (hour % 12) + (AFTERNOON.test(meridiem) ? 12 : 0)
      : hour,
    minute,
    second,
  );
}

function normalizeDateText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** Parses a cell that holds only a time, to HH:mm:ss. */
export function parseTimeText(text: string): string | null {
  if (text === '' || text.length > MAX_DATE_TEXT_LENGTH) {
    return null;
  }
  const plainText = normalizeDateText(text);
  const clockMatch = CLOCK_TIME.exec(plainText);
  if (clockMatch) {
    return clockMatch[0] === plainText ? readClockTime(clockMatch) : null;
  }
  const match = UNSEPARATED_TIME.exec(plainText);
  return match && createTime(Number(match[1]), match[2], match[3]);
}

function parseSerialDate([, dayCount, fraction]: RegExpExecArray): DateValue {
  const timeMs = Math.min(Number(`0.${fraction}`) * DAY_MS + 500, DAY_MS - 1);
  return {
    date: addDays(SERIAL_DATE_EPOCH, Number(dayCount)),
    time: fraction ? new Date(timeMs).toISOString().slice(11, 19) : null,
  };
}

function parseDateWithoutClockTime(
  text: string,
  order: DateOrder,
): DateValue | null {
  const serialMatch = SERIAL_DATE.exec(text);
  if (serialMatch) {
    return parseSerialDate(serialMatch);
  }
  const [, digits, timeDigits = ''] = UNSEPARATED_DATE.exec(text) ?? [];
  const numbers = THREE_NUMBERS.exec(text)?.slice(1);
  const date = digits
    ? parseUnseparatedDate(digits, order)
    : numbers
      ? parseNumericDate(numbers, /[年년]/.test(text) ? 'YMD' : order)
      : parseNamedMonthDate(text);
  return date ? {date, time: parseTimeText(timeDigits)} : null;
}

/** `order` applies only where the text does not show which number is which. */
export function parseDateText(
  text: string,
  order: DateOrder,
): DateValue | null {
  const isoMatch = ISO_DATE_TIME.exec(text);
  if (isoMatch) {
    const [, year = '', month = '', day = '', time = null] = isoMatch;
    const date = createDate(year, month, day);
    return date ? {date, time} : null;
  }
  if (text.length > MAX_DATE_TEXT_LENGTH || !/[\d０-９]/.test(text)) {
    return null;
  }
  const plainText = normalizeDateText(text);
  const clockMatch = CLOCK_TIME.exec(plainText);
  const dateText = (
    clockMatch ? plainText.replace(clockMatch[0], ' ') : plainText
  )
    .replace(WEEKDAY, '')
    .replace(FILLER, '$1')
    .replace(REIWA_YEAR, (_, year) => String(Number(year) + REIWA_YEAR_OFFSET))
    .replace(/^[ ,]+|[ ,-]+$/g, '')
    .replace(/ +/g, ' ');
  const value = parseDateWithoutClockTime(dateText, order);
  return value && clockMatch
    ? {...value, time: readClockTime(clockMatch)}
    : value;
}

export function isDateText(text: string): boolean {
  return Boolean(
    parseDateText(text, 'DMY') ??
    parseDateText(text, 'MDY') ??
    parseDateText(text, 'YMD'),
  );
}

/** Excludes bare numbers that are dates only under a date header, such as 46083, 260302 or 260302101500. */
export function isEvidentDateText(text: string): boolean {
  return !/^(\d{5,6}([.,]\d+)?|\d{12})$/.test(text) && isDateText(text);
}
