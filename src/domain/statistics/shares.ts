import {sumBy} from 'lodash-es';
import {compareAmounts, toCents} from '../money';
import {compareStrings} from '../text';
import {
  addSubtotals,
  getGrandTotal,
  type Subtotal,
  type Subtotals,
} from './subtotals';

export interface Share extends Subtotal {
  key: string;
  /** A whole number. The percentages of one ranking add up to 100. */
  percent: number;
}

/** One slice for each palette colour. */
const MAX_SLICE_COUNT = 8;
/** Not a valid record id. */
export const REMAINDER_KEY = '(remainder)';

/**
 * Ranks positive subtotals, largest first. Percentages follow the largest
 * remainder method, because rounding each by itself can total 99 or 101.
 */
export function rankShares(subtotals: Subtotals): Share[] {
  const totalCents = toCents(getGrandTotal(subtotals).amount);
  const quotas = [...subtotals]
    .map(([key, subtotal]) => {
      const scaledCents = toCents(subtotal.amount) * BigInt(100);
      return {
        share: {key, ...subtotal, percent: Number(scaledCents / totalCents)},
        remainder: Number(scaledCents % totalCents),
      };
    })
    .sort(
      (left, right) =>
        compareAmounts(right.share.amount, left.share.amount) ||
        compareStrings(left.share.key, right.share.key),
    );
  const shares = quotas.map(({share}) => share);
  const unassignedPercent = 100 - sumBy(shares, 'percent');
  quotas
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, unassignedPercent)
    .forEach(({share}) => {
      share.percent += 1;
    });
  return shares;
}

/** The slices of a pie: `shares`, with the smallest combined if there are too many. */
export function listSlices(shares: readonly Share[]): readonly Share[] {
  if (shares.length <= MAX_SLICE_COUNT) {
    return shares;
  }
  const smallestShares = shares.slice(MAX_SLICE_COUNT - 1);
  return [
    ...shares.slice(0, MAX_SLICE_COUNT - 1),
    {
      key: REMAINDER_KEY,
      ...addSubtotals(smallestShares),
      percent: sumBy(smallestShares, 'percent'),
    },
  ];
}

/** Every share is positive, so none is shown as 0%. */
export function formatPercent({percent}: Share): string {
  return percent === 0 ? '<1%' : `${percent}%`;
}
