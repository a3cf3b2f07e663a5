import {maxBy} from 'lodash-es';
import {countDaysBetween, type DateRange, type LocalDate} from '../dates';
import {
  type Amount,
  divideAmount,
  getAbsoluteAmount,
  getRatio,
  isNegative,
  isPositive,
  subtractAmounts,
  ZERO_AMOUNT,
} from '../money';
import {
  type Bucket,
  getComparisonRange,
  getElapsedRange,
  listBuckets,
  type Period,
} from './periods';
import {getGrandTotal, type Subtotal, type Subtotals} from './subtotals';

export interface TrendPoint extends Bucket {
  /** Null for a future bucket without records. */
  amount: Amount | null;
  count: number;
}

export interface Change {
  /** The current amount minus the previous one. */
  difference: Amount;
  /** Unsigned. Null where a percentage would mislead. */
  percent: number | null;
  /** True while the period is running, so that only parts are compared. */
  isPartial: boolean;
}

/** These figures count the days through today only. */
export interface ElapsedFigures {
  dailyAverage: Amount;
  bucketAverage: Amount;
  change: Change;
}

export interface Trend {
  period: Period;
  points: TrendPoint[];
  total: Subtotal;
  /** Null for a future period. */
  elapsed: ElapsedFigures | null;
}

export interface TrendSource {
  /** The period's subtotals by `Bucket.key`. */
  bucketSubtotals: Subtotals;
  sumRange(range: DateRange): Amount;
}

const MAX_CHANGE_PERCENT = 999;

function calculateChangePercent(
  current: Amount,
  previous: Amount,
): number | null {
  if (!isPositive(previous) || isNegative(current)) {
    return null;
  }
  const distance = getAbsoluteAmount(subtractAmounts(current, previous));
  const percent = Math.round(getRatio(distance, previous) * 100);
  return percent >= 1 && percent <= MAX_CHANGE_PERCENT ? percent : null;
}

function calculateElapsedFigures(
  period: Period,
  today: LocalDate,
  buckets: readonly Bucket[],
  {sumRange}: TrendSource,
): ElapsedFigures | null {
  const range = getElapsedRange(period, today);
  if (!range) {
    return null;
  }
  const current = sumRange(range);
  const previous = sumRange(getComparisonRange(period, today));
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const bucketCount = buckets.filter(
    ({startDate}) => startDate <= today,
  ).length;
  return {
    dailyAverage: divideAmount(current, dayCount),
    bucketAverage: divideAmount(current, bucketCount),
    change: {
      difference: subtractAmounts(current, previous),
      percent: calculateChangePercent(current, previous),
      isPartial: period.endDate >= today,
    },
  };
}

export function buildTrend(
  period: Period,
  today: LocalDate,
  source: TrendSource,
): Trend {
  const buckets = listBuckets(period);
  return {
    period,
    points: buckets.map(bucket => ({
      ...bucket,
      ...(source.bucketSubtotals.get(bucket.key) ?? {
        amount: bucket.startDate > today ? null : ZERO_AMOUNT,
        count: 0,
      }),
    })),
    total: getGrandTotal(source.bucketSubtotals),
    elapsed: calculateElapsedFigures(period, today, buckets, source),
  };
}

/** Of the points with records, the first that is farthest from zero. */
export function findPeakPoint(
  points: readonly TrendPoint[],
): TrendPoint | undefined {
  return maxBy(
    points.filter(({count}) => count > 0),
    ({amount}) => Math.abs(Number(amount)),
  );
}
