import {getValue} from '../cells';
import type {DecimalSeparator, TableRow} from '../types';
import {inferDecimalSeparator, parseAmountText} from '../values/amounts';
import type {ColumnProfile} from './profileColumns';

/** One value per row; 0 for a blank cell. */
export type CentsColumn = number[];

export function readCents(
  rows: TableRow[],
  profile: ColumnProfile,
): CentsColumn {
  const separator: DecimalSeparator =
    inferDecimalSeparator(profile.values) ?? '.';
  return rows.map(
    row => parseAmountText(getValue(row, profile.index), separator)?.cents ?? 0,
  );
}

/** The number of rows whose change explains the balance, whether the file is sorted up or down. */
export function countBalanceMatches(
  balances: CentsColumn,
  changes: CentsColumn,
): number {
  const differences = balances
    .slice(1)
    .map((balance, index) => balance - (balances[index] ?? 0));
  const countEqual = (offset: number, sign: number): number =>
    differences.filter(
      (difference, index) =>
        difference !== 0 && difference * sign === changes[index + offset],
    ).length;
  return Math.max(countEqual(1, 1), countEqual(0, -1));
}

export function subtractMagnitudes(
  minuends: CentsColumn,
  subtrahends: CentsColumn,
): CentsColumn {
  return minuends.map(
    (cents, index) => cents - Math.abs(subtrahends[index] ?? 0),
  );
}
