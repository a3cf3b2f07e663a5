import type {MoneyColumns, TableRow} from '../types';
import {NET_AMOUNT_HEADER, PAYMENTS_HEADER} from '../vocabulary/headers';
import {
  countBalanceMatches,
  readCents,
  subtractMagnitudes,
} from './centsColumns';
import type {ColumnProfile} from './profileColumns';
import {rankColumns} from './selectColumns';
import {selectUnnamedColumns} from './selectUnnamedColumns';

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
