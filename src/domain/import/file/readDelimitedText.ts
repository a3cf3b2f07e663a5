import {maxBy} from 'lodash-es';
import Papa, {type ParseResult, type Parser} from 'papaparse';

import {ImportError, MAX_COLUMN_COUNT} from '../errors';
import type {ProgressListener} from '../progress';
import type {TableRow} from '../types';
import {assertRowCount, scoreRows} from './findTable';

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const CHUNK_LENGTH = 64 * 1024;
// Papa Parse scans an unfinished row again with every chunk, which is quadratic.
const MAX_CHUNKS_PER_ROW = 4;
const SCORED_ROW_COUNT = 100;

/**
 * The delimiter that reveals a statement. Papa Parse's own guess reads only the
 * first ten lines, which in a bank's file are often all preamble.
 */
function selectDelimiter(text: string): string | undefined {
  const head = text.slice(0, CHUNK_LENGTH);
  return maxBy(DELIMITERS, delimiter => {
    const {data} = Papa.parse<string[]>(head, {
      delimiter,
      preview: SCORED_ROW_COUNT,
      skipEmptyLines: 'greedy',
    });
    return scoreRows(data);
  });
}

/** Drops the blank cells past the column limit, which a spreadsheet may write, and refuses any other. */
function limitColumns(cells: string[]): string[] {
  if (cells.length <= MAX_COLUMN_COUNT) {
    return cells;
  }
  if (cells.slice(MAX_COLUMN_COUNT).join('').trim() !== '') {
    throw new ImportError('tooManyColumns', MAX_COLUMN_COUNT);
  }
  return cells.slice(0, MAX_COLUMN_COUNT);
}

/** Appends the chunk's non-blank rows, and returns the number of the next line. */
function appendRows(
  rows: TableRow[],
  {data, errors}: ParseResult<string[]>,
  firstLineNumber: number,
): number {
  const errorCodes = new Map(errors.map(error => [error.row, error.code]));
  let lineNumber = firstLineNumber;
  data.forEach((cells, rowIndex) => {
    const content = cells.join('');
    const lineCount = content.includes('\n') ? content.split('\n').length : 1;
    const errorCode = errorCodes.get(rowIndex);
    // A stray quote pulls the following rows into one cell, which would hide them.
    if (errorCode === 'MissingQuotes' || (errorCode && lineCount > 1)) {
      throw new ImportError('unclosedQuote', lineNumber);
    }
    if (content.trim() !== '') {
      rows.push({lineNumber, cells: limitColumns(cells)});
    }
    lineNumber += lineCount;
  });
  assertRowCount(rows.length);
  return lineNumber;
}

export function readDelimitedText(
  fileText: string,
  onProgress: ProgressListener,
): Promise<TableRow[]> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const rows: TableRow[] = [];
  let lineNumber = 1;
  let unfinishedChunkCount = 0;

  async function readChunk(
    chunk: ParseResult<string[]>,
    parser: Parser,
  ): Promise<void> {
    parser.pause();
    unfinishedChunkCount =
      chunk.data.length === 0 ? unfinishedChunkCount + 1 : 0;
    if (unfinishedChunkCount > MAX_CHUNKS_PER_ROW) {
      throw new ImportError('rowTooLong', lineNumber);
    }
    lineNumber = appendRows(rows, chunk, lineNumber);
    await onProgress(chunk.meta.cursor / text.length);
    parser.resume();
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: selectDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: ParseResult<string[]>, parser: Parser) => {
        readChunk(chunk, parser).catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
