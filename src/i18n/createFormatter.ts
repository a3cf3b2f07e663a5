import type {TFunction} from 'i18next';
import type {BuiltInId} from '../domain/builtInRecords';
import {CURRENCY_SYMBOLS} from '../domain/currencies';
import {
  countDaysBetween,
  type DateRange,
  getDate,
  getDayOfMonth,
  getMonth,
  getTime,
  getWeekdayIndex,
  type LocalDate,
  type LocalDateTime,
  type Month,
  getMonthIndex,
  getYear,
} from '../domain/dates';
import {
  type Amount,
  type AmountFormat,
  type CompactUnit,
  formatAmount,
  formatCompactNumber,
} from '../domain/money';
import type {Language} from '../types/language';
import type {Category, CurrencyCode, Ledger} from '../types/records';

export const HIDDEN_AMOUNT = '****';

const COMPACT_UNITS: Record<Language, CompactUnit[]> = {
  en: [
    {size: 1e12, suffix: 'T'},
    {size: 1e9, suffix: 'B'},
    {size: 1e6, suffix: 'M'},
    {size: 1e3, suffix: 'k'},
  ],
  'zh-Hans': [
    {size: 1e12, suffix: '万亿'},
    {size: 1e8, suffix: '亿'},
    {size: 1e4, suffix: '万'},
  ],
};

export type MoneyFormat = Omit<AmountFormat, 'symbol'>;

export interface FormatterOptions {
  t: TFunction;
  language: Language;
  currency: CurrencyCode;
  today: LocalDate;
  hideBalances: boolean;
}

/** The examples are English. A date shows its year when that is not the current one. */
export interface Formatter {
  language: Language;
  currencySymbol: string;
  /** Monday first. */
  shortWeekdayNames: string[];
  shortMonthNames: string[];
  /** "−$1,234.50" */
  formatMoney(amount: Amount, format?: MoneyFormat): string;
  /** As `formatMoney`, or "****" while balances are hidden. */
  formatBalance(amount: Amount, format?: MoneyFormat): string;
  /** "1.2k" */
  formatCompact(value: number): string;
  /** "12 Mar" */
  formatDate(date: LocalDate): string;
  /** "12 Mar 2027" */
  formatFullDate(date: LocalDate): string;
  /** "Today" or "12 Mar" */
  formatRelativeDate(date: LocalDate): string;
  /** "Today · Fri 12 Mar" */
  formatDayHeading(date: LocalDate): string;
  /** "Today 12:40" */
  formatDateTime(dateTime: LocalDateTime): string;
  /** "8–14 Mar" */
  formatDateRange(range: DateRange): string;
  /** "March 2027" */
  formatMonth(month: Month): string;
  /** The user's name for the record, or else its translated built-in name. */
  getName(record: Ledger | Category): string;
}

export function createFormatter({
  t,
  language,
  currency,
  today,
  hideBalances,
}: FormatterOptions): Formatter {
  const symbol = CURRENCY_SYMBOLS[currency];
  const monthNames = t('dates.months', {returnObjects: true});
  const shortMonthNames = t('dates.shortMonths', {returnObjects: true});
  const shortWeekdayNames = t('dates.shortWeekdays', {returnObjects: true});
  const relativeDayNames = [
    t('dates.yesterday'),
    t('dates.today'),
    t('dates.tomorrow'),
  ];

  const getRelativeDayName = (date: LocalDate): string | undefined =>
    relativeDayNames[countDaysBetween(today, date) + 1];
  const addYear = (text: string, date: LocalDate | Month): string =>
    t('dates.withYear', {date: text, year: getYear(date)});
  const addOtherYear = (text: string, date: LocalDate): string =>
    getYear(date) === getYear(today) ? text : addYear(text, date);
  const formatDayAndMonth = (date: LocalDate): string =>
    t('dates.dayAndMonth', {
      day: getDayOfMonth(date),
      month: shortMonthNames[getMonthIndex(date)],
    });
  const formatDate = (date: LocalDate): string =>
    addOtherYear(formatDayAndMonth(date), date);
  const formatRelativeDate = (date: LocalDate): string =>
    getRelativeDayName(date) ?? formatDate(date);
  const formatMoney = (amount: Amount, format?: MoneyFormat): string =>
    formatAmount(amount, {...format, symbol});

  return {
    language,
    currencySymbol: symbol,
    shortWeekdayNames,
    shortMonthNames,
    formatMoney,
    formatDate,
    formatRelativeDate,
    formatBalance: hideBalances ? () => HIDDEN_AMOUNT : formatMoney,
    formatCompact: value => formatCompactNumber(value, COMPACT_UNITS[language]),
    formatFullDate: date => addYear(formatDayAndMonth(date), date),
    formatDayHeading(date) {
      const text = t('dates.withWeekday', {
        weekday: shortWeekdayNames[getWeekdayIndex(date)],
        date: formatDate(date),
      });
      const relativeName = getRelativeDayName(date);
      return relativeName ? `${relativeName} · ${text}` : text;
    },
    formatDateTime: dateTime =>
      `${formatRelativeDate(getDate(dateTime))} ${getTime(dateTime)}`,
    formatDateRange({startDate, endDate}) {
      if (startDate === endDate) {
        return formatDate(startDate);
      }
      if (getMonth(startDate) !== getMonth(endDate)) {
        return `${formatDate(startDate)} – ${formatDate(endDate)}`;
      }
      const text = t('dates.dayRange', {
        startDay: getDayOfMonth(startDate),
        endDay: getDayOfMonth(endDate),
        month: shortMonthNames[getMonthIndex(startDate)],
      });
      return addOtherYear(text, startDate);
    },
    formatMonth: month =>
      addYear(monthNames[getMonthIndex(month)] ?? '', month),
    getName: record => record.name ?? t(`builtIns.${record.id as BuiltInId}`),
  };
}
