import {memoize} from 'lodash-es';

import {fromCents, MAX_AMOUNT, toCents} from '../../money';
import {unescapeFormula} from '../../export/formulas';
import {sanitizeText} from '../../text';
import {getCell, getValue, hasSplitNumber} from '../cells';
import type {
  ColumnIndexes,
  Mapping,
  ParsedRow,
  SkipReason,
  Table,
  TableRow,
} from '../types';
import {hasRefundAnnotation} from '../values/amounts';
import {parseDateText, parseTimeText} from '../values/dates';
import {parseStatusText} from '../values/statuses';
import {BALANCE_TEXT, REFUND_TEXT} from '../vocabulary/phrases';
import {normalizeTerm} from '../vocabulary/terms';
import {createAmountReader} from './readAmount';

/** A closed order has both a row and a reason, because a refund can prove that it was paid. */
export interface RowReading {
  source: TableRow;
  row?: ParsedRow;
  reason?: SkipReason;
}

const MAX_CENTS = Number(toCents(MAX_AMOUNT));
const NOTE_SEPARATOR = ' · ';
const MIDNIGHT = '00:00:00';

function readText(row: TableRow, columnIndex: number | undefined): string {
  const text = getValue(row, columnIndex);
  return text && sanitizeText(unescapeFormula(text), Infinity);
}

/** Leaves out a part that another part already contains. */
function joinNoteParts(parts: string[]): string {
  return parts.reduce((note, part) => {
    if (part.includes(note)) {
      return part;
    }
    return note.includes(part) ? note : note + NOTE_SEPARATOR + part;
  });
}

export function isRefund(source: TableRow, columns: ColumnIndexes): boolean {
  return [columns.status, columns.category, columns.note].some(columnIndex =>
    REFUND_TEXT.test(normalizeTerm(getValue(source, columnIndex))),
  );
}

/** An unquoted delimiter, as in 1,200.00, shifts every later cell. */
function hasShiftedCells({cells}: TableRow, columnCount: number): boolean {
  return (
    cells.length > columnCount &&
    (cells.slice(columnCount).join('').trim() !== '' || hasSplitNumber(cells))
  );
}

export function createRowReader(
  table: Table,
  mapping: Mapping,
): (source: TableRow) => RowReading {
  const {columns, dateOrder, sign} = mapping;
  const readAmount = createAmountReader(table, mapping);
  const parseDate = memoize((text: string) => parseDateText(text, dateOrder));
  const parseStatus = memoize(parseStatusText);
  // A file with ledgers is a bookkeeping export, whose notes are complete as they are.
  const isBookkeepingExport = columns.ledger !== undefined;

  function readNote(source: TableRow, merchantName: string): string {
    const note = joinNoteParts([
      isBookkeepingExport ? '' : merchantName,
      readText(source, columns.note),
      readText(source, columns.memo),
    ]);
    return isBookkeepingExport
      ? note
      : note.replace(/\s{2,}|\u00a0/g, ' ').normalize();
  }

  function readRow(source: TableRow): RowReading {
    const dateText = getValue(source, columns.date);
    const dateValue = parseDate(dateText);
    const status = parseStatus(
      getValue(source, columns.status) || (dateValue ? '' : dateText),
    );
    if (status === 'pending' || status === 'failed') {
      return {source, reason: status};
    }
    if (!dateValue) {
      return {source, reason: dateText ? 'invalidDate' : 'missingDate'};
    }
    if (hasShiftedCells(source, table.columnCount)) {
      return {source, reason: 'extraCells'};
    }
    const merchantName = readText(source, columns.merchant);
    const note = readNote(source, merchantName);
    if (!isBookkeepingExport && BALANCE_TEXT.test(normalizeTerm(note))) {
      return {source, reason: 'balance'};
    }
    const rowAmount = readAmount(source);
    if (typeof rowAmount === 'string') {
      return {source, reason: rowAmount};
    }
    const {cents, direction} = rowAmount;
    if (cents === 0 || Math.abs(cents) > MAX_CENTS) {
      return {source, reason: cents === 0 ? 'zeroAmount' : 'amountTooLarge'};
    }

    const row: ParsedRow = {
      lineNumber: source.lineNumber,
      occurredAt: `${dateValue.date}T${
        parseTimeText(getCell(source, columns.time)) ??
        dateValue.time ??
        MIDNIGHT
      }`,
      type: cents < 0 ? 'expense' : 'income',
      amount: fromCents(Math.abs(cents)),
      note,
      merchantName,
      categoryName: readText(source, columns.category),
      subcategoryName: readText(source, columns.subcategory),
      accountName: readText(source, columns.account),
      toAccountName: readText(source, columns.toAccount),
      ledgerName: readText(source, columns.ledger),
      memberName: readText(source, columns.member),
      projectName: readText(source, columns.project),
    };
    const isRefundedOrder =
      direction === 'neutral' &&
      hasRefundAnnotation(getValue(source, columns.amount));
    if (status === 'closed' || isRefundedOrder) {
      return {source, row, reason: 'closed'};
    }
    if (direction === 'transfer') {
      return row.accountName && row.toAccountName
        ? {source, row: {...row, type: 'transfer'}}
        : {source, reason: 'neutral'};
    }
    if (
      direction === 'neutral' ||
      (direction === null && sign === 'byDirection')
    ) {
      return isRefund(source, columns)
        ? {source, row: {...row, type: 'income'}}
        : {source, reason: direction ?? 'unknownDirection'};
    }
    return {source, row};
  }

  return readRow;
}
