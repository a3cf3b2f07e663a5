import {
  type DateRange,
  getDate,
  getMonth,
  isDateInRange,
  type LocalDate,
} from '../dates';
import {addAmounts, type Amount, sumAmounts, ZERO_AMOUNT} from '../money';
import {isScheduledMode} from '../plans/modes';
import type {PlanProgress} from '../plans/progress';
import {type Bucket, listBuckets, type Period} from './periods';
import {rankShares, type Share} from './shares';
import {sumByKey, type Subtotals} from './subtotals';
import {buildTrend, type Trend} from './trend';

export interface DatedAmount {
  planId: string;
  date: LocalDate;
  amount: Amount;
}

export interface SavingsHistory {
  /** Each on the day when it was made. */
  deposits: DatedAmount[];
  /**
   * Each slot on its due date. A plan without a schedule contributes its
   * deposits, so that it opens no gap between the two running totals.
   */
  dueAmounts: DatedAmount[];
  hasSchedule: boolean;
}

export interface CumulativePoint extends Bucket {
  /** Null for a future bucket. */
  savedAmount: Amount | null;
  dueAmount: Amount;
}

export function buildPlanHistory(progress: PlanProgress): SavingsHistory {
  const hasSchedule = isScheduledMode(progress.plan.mode);
  const deposits = progress.deposits.map(({planId, doneAt, amount}) => ({
    planId,
    date: getDate(doneAt),
    amount,
  }));
  const dueAmounts = hasSchedule
    ? [...progress.deposits, ...progress.undoneSlots].map(
        ({planId, dueDate, amount}) => ({planId, date: dueDate, amount}),
      )
    : deposits;
  return {deposits, dueAmounts, hasSchedule};
}

export function mergeHistories(
  histories: readonly SavingsHistory[],
): SavingsHistory {
  return {
    deposits: histories.flatMap(({deposits}) => deposits),
    dueAmounts: histories.flatMap(({dueAmounts}) => dueAmounts),
    hasSchedule: histories.some(({hasSchedule}) => hasSchedule),
  };
}

function listInRange(
  amounts: readonly DatedAmount[],
  range: DateRange,
): DatedAmount[] {
  return amounts.filter(({date}) => isDateInRange(date, range));
}

function sumDatedAmounts(amounts: readonly DatedAmount[]): Amount {
  return sumAmounts(amounts.map(({amount}) => amount));
}

export function sumByDate(
  amounts: readonly DatedAmount[],
  range: DateRange,
): Subtotals {
  return sumByKey(listInRange(amounts, range), ({date}) => date);
}

function sumByBucket(
  amounts: readonly DatedAmount[],
  period: Period,
): Subtotals {
  return period.unit === 'year'
    ? sumByKey(listInRange(amounts, period), ({date}) => getMonth(date))
    : sumByDate(amounts, period);
}

export function buildDepositTrend(
  {deposits}: SavingsHistory,
  period: Period,
  today: LocalDate,
): Trend {
  return buildTrend(period, today, {
    bucketSubtotals: sumByBucket(deposits, period),
    sumRange: range => sumDatedAmounts(listInRange(deposits, range)),
  });
}

export function rankPlans({deposits}: SavingsHistory, period: Period): Share[] {
  return rankShares(
    sumByKey(listInRange(deposits, period), ({planId}) => planId),
  );
}

/** Includes the amounts from before `period`. The bucket of `today` counts through `today`. */
function listRunningTotals(
  amounts: readonly DatedAmount[],
  period: Period,
  buckets: readonly Bucket[],
  today: LocalDate,
): Amount[] {
  const subtotals = sumByBucket(amounts, period);
  let runningTotal = sumDatedAmounts(
    amounts.filter(({date}) => date < period.startDate),
  );
  return buckets.map(bucket => {
    runningTotal = addAmounts(
      runningTotal,
      subtotals.get(bucket.key)?.amount ?? ZERO_AMOUNT,
    );
    return isDateInRange(today, bucket)
      ? sumDatedAmounts(amounts.filter(({date}) => date <= today))
      : runningTotal;
  });
}

export function buildCumulativePoints(
  {deposits, dueAmounts}: SavingsHistory,
  period: Period,
  today: LocalDate,
): CumulativePoint[] {
  const buckets = listBuckets(period);
  const savedTotals = listRunningTotals(deposits, period, buckets, today);
  const dueTotals = listRunningTotals(dueAmounts, period, buckets, today);
  return buckets.map((bucket, index) => ({
    ...bucket,
    savedAmount: bucket.startDate > today ? null : (savedTotals[index] ?? null),
    dueAmount: dueTotals[index] ?? ZERO_AMOUNT,
  }));
}
