import type {AutoRule, Entry} from '../types/records';
import {
  addDays,
  addMonths,
  combineDateAndTime,
  countDaysBetween,
  type LocalDate,
} from './dates';
import {createRecordBase} from './records';

export type RuleSchedule = Pick<
  AutoRule,
  'repeat' | 'anchorDate' | 'effectiveFrom'
>;

const MAX_INTERVAL_DAYS = {daily: 1, weekly: 7, monthly: 31} as const;

function getDueDate(
  {repeat, anchorDate}: RuleSchedule,
  index: number,
): LocalDate {
  return repeat === 'monthly'
    ? addMonths(anchorDate, index)
    : addDays(anchorDate, index * MAX_INTERVAL_DAYS[repeat]);
}

/** The index of the first due date from `effectiveFrom` on, after `latestDate`. */
function findNextIndex(
  schedule: RuleSchedule,
  latestDate: LocalDate | undefined,
): number {
  const startDate =
    latestDate && latestDate >= schedule.effectiveFrom
      ? addDays(latestDate, 1)
      : schedule.effectiveFrom;
  const elapsedDays = countDaysBetween(schedule.anchorDate, startDate);
  // The estimate is never too high, because no interval is longer than its maximum.
  let index = Math.max(
    0,
    Math.floor(elapsedDays / MAX_INTERVAL_DAYS[schedule.repeat]),
  );
  while (getDueDate(schedule, index) < startDate) {
    index += 1;
  }
  return index;
}

/** `latestDate` is the due date of the rule's latest entry, deleted or not. */
export function listNextDates(
  schedule: RuleSchedule,
  latestDate: LocalDate | undefined,
  dateCount: number,
): LocalDate[] {
  const nextIndex = findNextIndex(schedule, latestDate);
  return Array.from({length: dateCount}, (_, offset) =>
    getDueDate(schedule, nextIndex + offset),
  );
}

export function listDueDates(
  schedule: RuleSchedule,
  latestDate: LocalDate | undefined,
  today: LocalDate,
): LocalDate[] {
  const dueDates: LocalDate[] = [];
  for (let index = findNextIndex(schedule, latestDate); ; index += 1) {
    const dueDate = getDueDate(schedule, index);
    if (dueDate > today) {
      return dueDates;
    }
    dueDates.push(dueDate);
  }
}

/** Two phones create the same id, stamped with the epoch so that any edit wins. */
export function createAutoEntry(rule: AutoRule, dueDate: LocalDate): Entry {
  return {
    ...createRecordBase(`${rule.id}:${dueDate}`),
    ledgerId: rule.ledgerId,
    type: rule.type,
    amount: rule.amount,
    categoryId: rule.categoryId,
    accountId: rule.accountId,
    toAccountId: null,
    occurredAt: combineDateAndTime(dueDate, '00:00'),
    labelIds: [],
    note: rule.note,
    source: 'auto',
    importHash: null,
    importBatchId: null,
    affectsBalance: true,
  };
}

/** By rule id. The date comes from an entry's id, because the user can change `occurredAt`. */
export function mapLatestDueDates(
  autoEntryIds: readonly string[],
): Map<string, LocalDate> {
  const latestDates = new Map<string, LocalDate>();
  for (const id of autoEntryIds) {
    const [ruleId = '', dueDate = ''] = id.split(':');
    if (dueDate > (latestDates.get(ruleId) ?? '')) {
      latestDates.set(ruleId, dueDate);
    }
  }
  return latestDates;
}
