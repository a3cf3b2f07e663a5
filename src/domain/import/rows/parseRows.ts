import {findLastIndex} from 'lodash-es';

import {getCell, getValue} from '../cells';
import {
  forEachInBatches,
  ignoreProgress,
  type ProgressListener,
} from '../progress';
import type {Mapping, ParsedStatement, Table, TableRow} from '../types';
import {isAmountText} from '../values/amounts';
import {BALANCE_TEXT, SUMMARY_TEXT} from '../vocabulary/phrases';
import {normalizeTerm} from '../vocabulary/terms';
import {findRefundedOrders} from './findRefundedOrders';
import {createRowReader, type RowReading} from './readRow';

const DATE_LIKE_START = /^\d{1,4}[-/.年]\w+[-/.月]\d/;

function hasDate({reason}: RowReading): boolean {
  return reason !== 'missingDate' && reason !== 'invalidDate';
}

/** Whether a row without a valid date is a faulty transaction, not a title, total or repeated header. */
function isFaultyTransaction(
  row: TableRow,
  isBetweenTransactions: boolean,
  {header}: Table,
  {columns}: Mapping,
): boolean {
  const dateText = getCell(row, columns.date);
  if (
    DATE_LIKE_START.test(dateText) &&
    (isBetweenTransactions || row.cells.length > 1)
  ) {
    return true;
  }
  const isHeader = dateText !== '' && dateText === header?.[columns.date ?? -1];
  const isSummary = row.cells
    .map(normalizeTerm)
    .some(term => SUMMARY_TEXT.test(term) || BALANCE_TEXT.test(term));
  if (isHeader || isSummary) {
    return false;
  }
  return (
    isBetweenTransactions ||
    [columns.amount, columns.debit, columns.credit].some(columnIndex =>
      isAmountText(getValue(row, columnIndex)),
    )
  );
}

/** Every transaction of `table` ends up in `rows` or, with its reason, in `skippedRows`. */
export async function parseRows(
  table: Table,
  mapping: Mapping,
  onProgress: ProgressListener = ignoreProgress,
): Promise<ParsedStatement> {
  const readRow = createRowReader(table, mapping);
  const readings: RowReading[] = [];
  await forEachInBatches(table.rows, onProgress, row =>
    readings.push(readRow(row)),
  );

  const refundedOrders = findRefundedOrders(readings, mapping.columns);
  const firstIndex = readings.findIndex(hasDate);
  const lastIndex = findLastIndex(readings, hasDate);
  const statement: ParsedStatement = {
    rows: [],
    skippedRows: [],
    currencies: [],
  };
  const currencies = new Set<string>();
  await forEachInBatches(
    readings,
    () => onProgress(1),
    (reading, index) => {
      const {source, row, reason} = reading;
      if (row && (!reason || refundedOrders.has(reading))) {
        statement.rows.push(row);
        currencies.add(getValue(source, mapping.columns.currency));
      } else if (
        reason &&
        (hasDate(reading) ||
          isFaultyTransaction(
            source,
            index > firstIndex && index < lastIndex,
            table,
            mapping,
          ))
      ) {
        statement.skippedRows.push({...source, reason});
      }
    },
  );
  return {...statement, currencies: [...currencies].filter(Boolean)};
}
