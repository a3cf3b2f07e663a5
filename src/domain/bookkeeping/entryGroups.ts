import {flatten, groupBy} from 'lodash-es';
import type {Entry} from '../../types/records';
import {
  type DateRange,
  getDate,
  getMonthRange,
  getWeekRange,
  type Month,
} from '../dates';
import {calculateEntryTotals, type EntryTotals} from '../entries';
import {subtractAmounts, sumAmounts} from '../money';

export interface EntryGroup {
  /** The day, the week's Monday, or the month. */
  key: string;
  entries: readonly Entry[];
  totals: EntryTotals;
}

export type EntryListItem =
  {kind: 'header'; key: string; totals: EntryTotals} | EntryListRow;

export interface EntryListRow {
  kind: 'entry';
  key: string;
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
}

export function createEntryGroup(
  key: string,
  entries: readonly Entry[],
): EntryGroup {
  return {key, entries, totals: calculateEntryTotals(entries)};
}

/** Groups keep the order of `entries`. */
export function groupEntriesByDay(entries: readonly Entry[]): EntryGroup[] {
  return Object.entries(
    groupBy(entries, entry => getDate(entry.occurredAt)),
  ).map(([date, dayEntries]) => createEntryGroup(date, dayEntries));
}

export function sumGroupTotals(groups: readonly EntryGroup[]): EntryTotals {
  const income = sumAmounts(groups.map(group => group.totals.income));
  const expense = sumAmounts(groups.map(group => group.totals.expense));
  return {income, expense, balance: subtractAmounts(income, expense)};
}

/** Weeks keep the order of `days`. */
export function groupDaysByWeek(days: readonly EntryGroup[]): EntryGroup[] {
  const daysByWeek = groupBy(days, day => getWeekRange(day.key).startDate);
  return Object.entries(daysByWeek).map(([monday, weekDays]) => ({
    key: monday,
    entries: flatten(weekDays.map(day => day.entries)),
    totals: sumGroupTotals(weekDays),
  }));
}

/** `month`, extended at both ends to whole weeks. */
export function getWholeWeeksRange(month: Month): DateRange {
  const {startDate, endDate} = getMonthRange(month);
  return {
    startDate: getWeekRange(startDate).startDate,
    endDate: getWeekRange(endDate).endDate,
  };
}

/** The first `maxItemCount` headers and rows of a virtualised list. */
export function flattenEntryGroups(
  groups: readonly EntryGroup[],
  maxItemCount = Infinity,
): EntryListItem[] {
  const items: EntryListItem[] = [];
  for (const {key, entries, totals} of groups) {
    if (items.length >= maxItemCount) {
      break;
    }
    items.push({kind: 'header', key, totals});
    entries.slice(0, maxItemCount - items.length).forEach((entry, index) =>
      items.push({
        kind: 'entry',
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === entries.length - 1,
      }),
    );
  }
  return items;
}
