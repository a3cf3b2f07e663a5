import './installTextDecoder';

import {strFromU8, type Unzipped, unzipSync, zipSync} from 'fflate';
import readXlsxFile, {type Sheet} from 'read-excel-file/universal';

import {
  BYTES_PER_MEGABYTE,
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from '../errors';
import type {TableRow} from '../types';
import {assertRowCount} from './findTable';

export interface Worksheet {
  name: string;
  rows: TableRow[];
}

// A cell with content beyond column Z or row 99,999.
const DISTANT_CELL = / r="(?=[A-Z]{2}|[A-Z]\d{6})([A-Z]+)(\d+)"[^>/]*>/g;

type Cell = Sheet['data'][number][number];

/** Reads the archive's directory only, so an oversized workbook is never unpacked. */
function assertWorkbook(bytes: Uint8Array): void {
  let unpackedByteCount = 0;
  let hasWorkbookPart = false;
  unzipSync(bytes, {
    filter: ({name, originalSize}) => {
      unpackedByteCount += originalSize;
      hasWorkbookPart ||= name === 'xl/workbook.xml';
      return false;
    },
  });
  if (!hasWorkbookPart) {
    throw new ImportError('zip');
  }
  if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new ImportError(
      'workbookTooLarge',
      MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE,
    );
  }
}

/** read-excel-file allocates every cell up to the farthest one, however empty the sheet is. */
function assertSheetSize(sheetXml: string): void {
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(DISTANT_CELL)) {
    assertRowCount(Number(rowNumber));
    const columnNumber = Array.from(letters).reduce(
      (number, letter) => number * 26 + parseInt(letter, 36) - 9,
      0,
    );
    if (columnNumber > MAX_COLUMN_COUNT) {
      throw new ImportError('tooManyColumns', MAX_COLUMN_COUNT);
    }
  }
}

function formatDateCell(cell: Date): string {
  // The UTC fields are the cell's wall-clock time, stored as a rounded fraction of a day.
  const dateTime = new Date(
    Math.round(cell.getTime() / 1000) * 1000,
  ).toISOString();
  const isTimeOnly = cell.getUTCFullYear() < 1905;
  return isTimeOnly
    ? dateTime.slice(11, 19)
    : dateTime.slice(0, 19).replace('T00:00:00', '');
}

function formatCell(cell: Cell): string {
  if (cell instanceof Date) {
    return formatDateCell(cell);
  }
  const text = String(cell ?? '');
  // A fourth decimal keeps the number 1.234 from reading as a thousand.
  return typeof cell === 'number' && /\.\d{3}$/.test(text) ? `${text}0` : text;
}

function toWorksheet({sheet, data}: Sheet): Worksheet {
  const rows = data
    .map((cells, rowIndex) => ({
      lineNumber: rowIndex + 1,
      cells: cells.map(formatCell),
    }))
    .filter(({cells}) => cells.some(Boolean));
  return {name: sheet, rows};
}

function unpackWorkbook(bytes: Uint8Array): Unzipped {
  assertWorkbook(bytes);
  const parts = unzipSync(bytes);
  for (const [name, content] of Object.entries(parts)) {
    if (name.startsWith('xl/worksheets/')) {
      assertSheetSize(strFromU8(content));
    }
  }
  return parts;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    // read-excel-file inflates large parts in a Web Worker, which Hermes lacks.
    const uncompressedArchive = zipSync(unpackWorkbook(bytes), {level: 0});
    return (await readXlsxFile(uncompressedArchive)).map(toWorksheet);
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('damagedWorkbook');
  }
}
