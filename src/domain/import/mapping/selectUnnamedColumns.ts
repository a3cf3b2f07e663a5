import {countMatches} from '../cells';
import type {MoneyColumns, TableRow} from '../types';
import {
  countBalanceMatches,
  readCents,
  subtractMagnitudes,
  type CentsColumn,
} from './centsColumns';
import type {ColumnProfile} from './profileColumns';
import {rankColumns} from './selectColumns';

const MIN_BALANCE_SHARE = 0.9;

/** Row numbers, cheque numbers and account numbers. */
function isIdentifierColumn({values}: ColumnProfile): boolean {
  if (!values.every(value => /^-?\d+$/.test(value))) {
    return false;
  }
  const isSequence = values.every(
    (value, index) => Number(value) === Number(values[0]) + index,
  );
  return (
    values.some(value => /^-?(0\d|\d{10})/.test(value)) ||
    (values.length > 2 && isSequence)
  );
}

/** Finds the money among columns whose names are missing or in an unknown language. */
export function selectUnnamedColumns(
  profiles: ColumnProfile[],
  rows: TableRow[],
): MoneyColumns {
  const candidates = profiles
    .filter(
      profile =>
        profile.isNumeric && !profile.kind && !isIdentifierColumn(profile),
    )
    .map(profile => ({...profile, cents: readCents(rows, profile)}));
  const namedBalances = rankColumns(profiles, 'balance').map(profile =>
    readCents(rows, profile),
  );
  const balances = candidates
    .map(({cents}) => cents)
    .filter(
      cents => countMatches(cents, Boolean) >= rows.length * MIN_BALANCE_SHARE,
    )
    .concat(namedBalances);
  const countMatchedRows = (changes: CentsColumn): number =>
    Math.max(
      0,
      ...balances.map(balance => countBalanceMatches(balance, changes)),
    );

  for (const [candidateIndex, first] of candidates.entries()) {
    const second = candidates[candidateIndex + 1];
    const isPair =
      second?.index === first.index + 1 &&
      first.cents.some(Boolean) &&
      second.cents.some(Boolean) &&
      first.cents.every((cents, index) => !cents || !second.cents[index]);
    if (isPair) {
      const firstDebitScore =
        countMatchedRows(subtractMagnitudes(second.cents, first.cents)) -
        countMatchedRows(subtractMagnitudes(first.cents, second.cents));
      const [debit, credit] =
        firstDebitScore < 0 ? [second, first] : [first, second];
      return {
        columns: {debit: debit.index, credit: credit.index},
        hasBalance: firstDebitScore !== 0,
        // A card's balance is the amount owed, which rises with its debits.
        isPairAmbiguous: firstDebitScore <= 0,
      };
    }
  }

  const filledColumns = candidates.filter(
    ({cents}) => countMatches(cents, Boolean) >= rows.length / 2,
  );
  const balanceMatch = filledColumns.find(
    ({cents}) => countMatchedRows(cents) >= rows.length / 2,
  );
  const amount =
    balanceMatch ??
    filledColumns.find(({values}) => values.some(value => /\D/.test(value))) ??
    filledColumns[0];
  return {
    columns: {amount: amount?.index},
    hasBalance: Boolean(balanceMatch),
    isPairAmbiguous: false,
  };
}
