import {findLastIndex} from 'lodash-es';

import {
  countMatches,
  hasSplitNumber,
  normalizeCell,
  sampleRows,
} from '../cells';
import {ImportError, MAX_COLUMN_COUNT, MAX_ROW_COUNT} from '../errors';
import type {Table, TableRow} from '../types';
import {isAmountText} from '../values/amounts';
import {isEvidentDateText} from '../values/dates';
import {listHeaderKinds} from '../vocabulary/headers';

const MAX_PREAMBLE_ROW_COUNT = 100;

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT) {
    throw new ImportError('tooManyRows', MAX_ROW_COUNT);
  }
}

function listTexts(cells: string[]): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map(normalizeCell);
}

function isTransaction(cells: string[]): boolean {
  const texts = cells.length > 1 ? listTexts(cells) : [];
  const dateIndex = texts.findIndex(isEvidentDateText);
  return (
    dateIndex >= 0 &&
    texts.some(
      (text, columnIndex) => columnIndex !== dateIndex && isAmountText(text),
    )
  );
}

function hasOnlyLabels(cells: string[]): boolean {
  const texts = listTexts(cells).filter(Boolean);
  return (
    texts.length > 1 &&
    !texts.some(isAmountText) &&
    !texts.some(isEvidentDateText)
  );
}

/** The number of recognised column names; 0 without one for the date and another for the amount. */
function scoreHeader(cells: string[]): number {
  if (!hasOnlyLabels(cells)) {
    return 0;
  }
  const kindLists = listTexts(cells).map(listHeaderKinds);
  const dateIndex = kindLists.findIndex(kinds => kinds.includes('date'));
  const hasAmount = kindLists.some(
    (kinds, columnIndex) =>
      columnIndex !== dateIndex &&
      kinds.some(
        kind => kind === 'amount' || kind === 'debit' || kind === 'credit',
      ),
  );
  return dateIndex >= 0 && hasAmount
    ? countMatches(kindLists, kinds => kinds.length)
    : 0;
}

/** How much the first rows resemble a statement, for comparing delimiters or sheets. */
export function scoreRows(cellLists: string[][]): number {
  const head = cellLists.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const multiCellShare =
    countMatches(head, cells => cells.length > 1) / (head.length + 1);
  return countMatches(head, isTransaction) + multiCellShare;
}

function countFilledColumns(cells: string[]): number {
  return findLastIndex(cells, cell => cell.trim() !== '') + 1;
}

function getMedian(values: number[]): number {
  return (
    [...values].sort((left, right) => left - right)[
      Math.floor(values.length / 2)
    ] ?? 0
  );
}

/** Negative when no row is a header. */
function findHeaderIndex(head: TableRow[]): number {
  const scores = head.map(({cells}) => scoreHeader(cells));
  const bestScore = Math.max(...scores);
  if (bestScore > 0) {
    return scores.indexOf(bestScore);
  }
  // In an unknown language, the header is the last row of labels that spans the transactions.
  const transactions = head.filter(({cells}) => isTransaction(cells));
  const filledCount = getMedian(
    transactions.map(({cells}) => countMatches(cells, cell => cell.trim())),
  );
  const firstRow = transactions.find(({cells}) => cells.length >= filledCount);
  const lastIndex = firstRow ? head.indexOf(firstRow) : 0;
  return findLastIndex(
    head,
    ({cells}) =>
      countMatches(cells, cell => cell.trim()) >= filledCount &&
      hasOnlyLabels(cells),
    lastIndex,
  );
}

/** Cells beyond the header are columns if most rows have them, unless they are split-off digits. */
function countColumns(header: string[] | null, rows: TableRow[]): number {
  const sample = sampleRows(rows, 100);
  const transactions = sample.filter(({cells}) => isTransaction(cells));
  const typicalRows = transactions.length > 0 ? transactions : sample;
  if (!header) {
    return getMedian(typicalRows.map(({cells}) => cells.length));
  }
  const filledCount = getMedian(
    typicalRows.map(({cells}) => countFilledColumns(cells)),
  );
  const hasSplitNumbers = typicalRows.some(({cells}) => hasSplitNumber(cells));
  return hasSplitNumbers ? header.length : Math.max(header.length, filledCount);
}

/** Separates the preamble and the header from the rows below them. */
export function findTable(fileRows: TableRow[]): Table {
  assertRowCount(fileRows.length);
  if (fileRows.length === 0) {
    throw new ImportError('empty');
  }
  const head = fileRows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  if (head.every(({cells}) => cells.length < 2)) {
    throw new ImportError('notTable');
  }
  const headerIndex = findHeaderIndex(head);
  const headerCells = fileRows[headerIndex]?.cells;
  const header = headerCells ? listTexts(headerCells) : null;
  const rows = fileRows.slice(headerIndex + 1);
  if (rows.length === 0) {
    throw new ImportError('noRows');
  }
  return {header, columnCount: countColumns(header, rows), rows};
}
