import {sumBy} from 'lodash-es';

import {getCell, getValue, sampleRows} from '../cells';
import type {Mapping, SkipReason, Table, TableRow} from '../types';
import {parseAmountText, type AmountValue} from '../values/amounts';
import {createDirectionParser, type Direction} from '../values/directions';

export interface RowAmount {
  /** The balance change, fee included. Unsigned when a direction column gives no side. */
  cents: number;
  direction: Direction | null;
}

export type AmountReader = (row: TableRow) => RowAmount | SkipReason;

const BLANK_VALUE: AmountValue = {cents: 0, marker: null};

export function createAmountReader(
  table: Table,
  mapping: Mapping,
): AmountReader {
  const {columns, decimalSeparator, sign} = mapping;
  const sample = sampleRows(table.rows);
  const parseDirection = createDirectionParser(
    table.header?.[columns.direction ?? -1] ?? '',
    sample.map(row => getCell(row, columns.direction)),
  );
  const readDirection = (row: TableRow): Direction | null =>
    parseDirection(getCell(row, columns.direction));

  function readValue(
    row: TableRow,
    columnIndex: number | undefined,
  ): AmountValue | null {
    const text = getValue(row, columnIndex);
    return text === '' ? BLANK_VALUE : parseAmountText(text, decimalSeparator);
  }

  /** Banks write a one-sided column with either sign; the rarer sign marks a reversal. */
  function getUsualSign(
    columnIndex: number | undefined,
    rows = sample,
  ): number {
    return sumBy(rows, row =>
      Math.sign(readValue(row, columnIndex)?.cents ?? 0),
    ) < 0
      ? -1
      : 1;
  }

  const debitSign = getUsualSign(columns.debit);
  const creditSign = getUsualSign(columns.credit);
  const feeSign = getUsualSign(columns.fee);
  const [expenseSign = 1, incomeSign = 1] = ['expense', 'income'].map(
    direction =>
      getUsualSign(
        columns.amount,
        sample.filter(row => readDirection(row) === direction),
      ),
  );
  const positiveSign = sign === 'positiveIsIncome' ? 1 : -1;
  const sampledValues = sample.map(row => readValue(row, columns.amount));
  const isPlusIncome =
    !sampledValues.some(value => value && value.cents < 0) &&
    sampledValues.some(value => value?.cents && !value.marker);

  function applySign(
    {cents, marker}: AmountValue,
    direction: Direction | null,
  ): number {
    if (marker === 'debit') {
      return -cents;
    }
    if (marker === 'credit' || (marker === 'plus' && isPlusIncome)) {
      return cents;
    }
    if (sign !== 'byDirection') {
      return cents * positiveSign;
    }
    return direction === 'income' ? cents * incomeSign : -cents * expenseSign;
  }

  return row => {
    const amount = readValue(row, columns.amount);
    const debit = readValue(row, columns.debit);
    const credit = readValue(row, columns.credit);
    const fee = readValue(row, columns.fee);
    if (!amount || !debit || !credit || !fee) {
      return 'invalidAmount';
    }
    if (
      amount === BLANK_VALUE &&
      debit === BLANK_VALUE &&
      credit === BLANK_VALUE
    ) {
      return 'missingAmount';
    }
    const direction = readDirection(row);
    const cents =
      columns.amount === undefined
        ? (debit.cents * debitSign - credit.cents * creditSign) * positiveSign
        : applySign(amount, direction);
    return {cents: cents - fee.cents * feeSign, direction};
  };
}
