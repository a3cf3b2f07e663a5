import {DAY_MS} from '../../dates';

/** What a workbook's other parts say about its cells. */
export interface CellContext {
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  /** Older Mac workbooks count days from 1904. */
  isDate1904: boolean;
}

export interface Cell {
  /** The `t` attribute; a number has none, or "n". */
  type: string | undefined;
  styleIndex: number;
  value: string;
}

// The built-in date and time formats of ECMA-376 part 1, 18.8.30, with the East Asian and Thai ones.
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
// Quoted text, escaped and padding characters, and colours or currencies in brackets.
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
const ESCAPED_CHARACTER = /_x([\da-f]{4})_/gi;

const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
// The day number of the year 10000.
const MAX_DAY_NUMBER = 2_958_466;

/** `formatCode` is undefined for a built-in format. */
export function isDateFormat(
  formatId: number,
  formatCode: string | undefined,
): boolean {
  return formatCode === undefined
    ? DATE_FORMAT_ID_RANGES.some(
        ([first, last]) => formatId >= first && formatId <= last,
      )
    : /[ymdhs]/i.test(formatCode.replace(FORMAT_LITERAL, ''));
}

/** Workbooks write a control character as its code, such as `_x000D_`. */
export function unescapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER, (_, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** The cell's wall-clock time, which is stored as a rounded fraction of a day. */
function formatDate(dayNumber: number, isDate1904: boolean): string {
  const elapsedMs = Math.round((dayNumber * DAY_MS) / 1000) * 1000;
  const dateTime = new Date(
    (isDate1904 ? EPOCH_1904_MS : EPOCH_1900_MS) + elapsedMs,
  ).toISOString();
  return dayNumber < 1
    ? dateTime.slice(11, 19)
    : dateTime.slice(0, 19).replace('T00:00:00', '');
}

function formatNumber({styleIndex, value}: Cell, context: CellContext): string {
  const number = Number(value);
  if (value === '' || Number.isNaN(number)) {
    return value;
  }
  if (
    context.isDateStyle[styleIndex] &&
    number >= 0 &&
    number < MAX_DAY_NUMBER
  ) {
    return formatDate(number, context.isDate1904);
  }
  const text = String(number);
  // A fourth decimal keeps the number 1.234 from reading as a thousand.
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** The cell as a CSV file would hold it. */
export function formatCell(cell: Cell, context: CellContext): string {
  switch (cell.type ?? 'n') {
    case 'n':
      return formatNumber(cell, context);
    case 's':
      return cell.value && (context.sharedStrings[Number(cell.value)] ?? '');
    case 'b':
      return String(cell.value === '1');
    default:
      return unescapeText(cell.value);
  }
}
