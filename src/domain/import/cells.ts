import type {TableRow} from './types';

// Banks write ="0012" so that spreadsheets keep the leading zeros.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const PLACEHOLDER_PATTERN = /^(\/|[-–—]+)$/;

export function normalizeCell(cell: string): string {
  const text = cell.trim();
  return text[0] === '=' ? text.replace(TEXT_FORMULA_PATTERN, '$1') : text;
}

/** Empty for an unmapped column or a row that ends before it. */
export function getCell(
  row: TableRow,
  columnIndex: number | undefined,
): string {
  return columnIndex === undefined
    ? ''
    : normalizeCell(row.cells[columnIndex] ?? '');
}

/** Like `getCell`, but a placeholder such as "/" or "--" is empty too. */
export function getValue(
  row: TableRow,
  columnIndex: number | undefined,
): string {
  const text = getCell(row, columnIndex);
  return text !== '' && text.length <= 3 && PLACEHOLDER_PATTERN.test(text)
    ? ''
    : text;
}

/** The non-empty values of one column. */
export function listValues(
  rows: readonly TableRow[],
  columnIndex: number | undefined,
): string[] {
  return rows.map(row => getValue(row, columnIndex)).filter(Boolean);
}

/** At most `maxRowCount` rows, spread evenly over the file. */
export function sampleRows(
  rows: readonly TableRow[],
  maxRowCount = 500,
): TableRow[] {
  const step = Math.ceil(rows.length / maxRowCount);
  return rows.filter((_, rowIndex) => rowIndex % step === 0);
}

export function countMatches<Item>(
  items: readonly Item[],
  predicate: (item: Item) => unknown,
): number {
  return items.filter(item => predicate(item)).length;
}

/** Whether two adjacent cells look like one number cut at a comma, as in 1,200.00 or 12,50. */
export function hasSplitNumber(cells: readonly string[]): boolean {
  return /(^|\0)[-+$€£]{0,2}\d{1,9}\0(\d\d|\d{3}\.\d\d)(\0|$)/.test(
    cells.join('\0'),
  );
}
