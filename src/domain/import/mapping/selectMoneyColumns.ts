import {countMatches, getValue} from '../cells';
import type {ColumnIndexes, DecimalSeparator, TableRow} from '../types';
import {inferDecimalSeparator, parseAmountText} from '../values/amounts';
import {NET_AMOUNT_HEADER, PAYMENTS_HEADER} from '../vocabulary/headers';
import type {ColumnProfile} from './profileColumns';
import {rankColumns} from './selectColumns';

export interface MoneyColumns {
  columns: Pick<ColumnIndexes, 'amount' | 'debit' | 'credit' | 'fee'>;
  hasBalance: boolean;
  /** True for two unnamed columns of which either could be the debit. */
  isPairAmbiguous: boolean;
}

/** One value per row; 0 for a blank cell. */
type CentsColumn = number[];

const MIN_BALANCE_SHARE = 0.9;

function readCents(rows: TableRow[], profile: ColumnProfile): CentsColumn {
  const separator: DecimalSeparator =
    inferDecimalSeparator(profile.values) ?? '.';
  return rows.map(
    row => parseAmountText(getValue(row, profile.index), separator)?.cents ?? 0,
  );
}

/** The number of rows whose change explains the balance, whether the file is sorted up or down. */
function countBalanceMatches(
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

function subtractMagnitudes(
  minuends: CentsColumn,
  subtrahends: CentsColumn,
): CentsColumn {
  return minuends.map(
    (cents, index) => cents - Math.abs(subtrahends[index] ?? 0),
  );
}

/** False when the amount is already net of the fee, as its name or the balance shows. */
function isFeeSeparate(
  rows: TableRow[],
  amount: ColumnProfile,
  fee: ColumnProfile,
  balance: ColumnProfile | undefined,
): boolean {
  if (NET_AMOUNT_HEADER.test(amount.term)) {
    return false;
  }
  if (!balance) {
    return true;
  }
  const balances = readCents(rows, balance);
  const amounts = readCents(rows, amount);
  const netAmounts = subtractMagnitudes(amounts, readCents(rows, fee));
  return (
    countBalanceMatches(balances, netAmounts) >=
    countBalanceMatches(balances, amounts)
  );
}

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
function selectUnnamedColumns(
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
      const firstLead =
        countMatchedRows(subtractMagnitudes(second.cents, first.cents)) -
        countMatchedRows(subtractMagnitudes(first.cents, second.cents));
      const [debit, credit] = firstLead < 0 ? [second, first] : [first, second];
      return {
        columns: {debit: debit.index, credit: credit.index},
        hasBalance: firstLead !== 0,
        isPairAmbiguous: firstLead === 0,
      };
    }
  }

  const filled = candidates.filter(
    ({cents}) => countMatches(cents, Boolean) >= rows.length / 2,
  );
  const balanced = filled.find(
    ({cents}) => countMatchedRows(cents) >= rows.length / 2,
  );
  const amount =
    balanced ??
    filled.find(({values}) => values.some(value => /\D/.test(value))) ??
    filled[0];
  return {
    columns: {amount: amount?.index},
    hasBalance: Boolean(balanced),
    isPairAmbiguous: false,
  };
}

/** The debit and credit columns. Beside a card's charges, its payments are the credits. */
function selectSideColumns(
  profiles: ColumnProfile[],
): (ColumnProfile | undefined)[] {
  const debits = rankColumns(profiles, 'debit');
  const [credit] = rankColumns(profiles, 'credit');
  const payments = debits.find(({term}) => PAYMENTS_HEADER.test(term));
  return !credit && payments && debits.length > 1
    ? [debits.find(profile => profile !== payments), payments]
    : [debits[0], credit];
}

function selectAmountColumn(
  profiles: ColumnProfile[],
  debit: ColumnProfile | undefined,
  credit: ColumnProfile | undefined,
): ColumnProfile | undefined {
  const [amount] = rankColumns(profiles, 'amount');
  if (amount || (debit && credit)) {
    return amount;
  }
  const hasBothSides =
    profiles.some(({kind}) => kind === 'direction') ||
    credit?.values.some(value => value.includes('-'));
  return hasBothSides ? (debit ?? credit) : undefined;
}

/** `rows` must be consecutive, so that their balances can be compared. */
export function selectMoneyColumns(
  profiles: ColumnProfile[],
  rows: TableRow[],
): MoneyColumns {
  const [debit, credit] = selectSideColumns(profiles);
  const amount = selectAmountColumn(profiles, debit, credit);
  const [fee] = rankColumns(profiles, 'fee');
  const [balance] = rankColumns(profiles, 'balance');
  const evidence = {hasBalance: balance !== undefined, isPairAmbiguous: false};
  const sideValueCount =
    (debit?.values.length ?? 0) + (credit?.values.length ?? 0);
  const coversAmounts =
    debit && credit && sideValueCount >= (amount?.values.length ?? 0);

  if (sideValueCount > 0 && (coversAmounts || !amount)) {
    return {columns: {debit: debit?.index, credit: credit?.index}, ...evidence};
  }
  if (!amount) {
    return selectUnnamedColumns(profiles, rows);
  }
  const feeIndex =
    fee && fee !== amount && isFeeSeparate(rows, amount, fee, balance)
      ? fee.index
      : undefined;
  return {columns: {amount: amount.index, fee: feeIndex}, ...evidence};
}
