import {maxBy} from 'lodash-es';

import {ImportError, MAX_COLUMN_COUNT} from '../errors';
import type {TableRow} from '../types';
import {
  formatCell,
  unescapeText,
  type Cell,
  type CellContext,
} from './formatCell';
import type {XmlParser} from './parseXml';

const LETTER_A_CODE = 'A'.charCodeAt(0);
const LETTER_COUNT = 26;

/** The zero-based column of a reference such as "AB12". */
function parseColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= LETTER_A_CODE; index++) {
    columnNumber =
      columnNumber * LETTER_COUNT +
      reference.charCodeAt(index) -
      LETTER_A_CODE +
      1;
  }
  return columnNumber - 1;
}

/** Adds an element's text to the runs of a string, or of a cell's value. */
function collectRun(runs: string[], name: string, text: string): void {
  if (name === 't' || name === 'v') {
    runs.push(text);
  } else if (name === 'rPh') {
    // The run just read is a pronunciation hint.
    runs.pop();
  }
}

export async function readSharedStrings(
  parsePart: XmlParser,
): Promise<string[]> {
  const strings: string[] = [];
  const runs: string[] = [];
  await parsePart({
    onClose(name, text) {
      collectRun(runs, name, text);
      if (name === 'si') {
        strings.push(unescapeText(runs.splice(0).join('')));
      }
    },
  });
  return strings;
}

function padCells(cells: string[], cellCount: number): void {
  while (cells.length < cellCount) {
    cells.push('');
  }
}

function setCell({cells}: TableRow, columnIndex: number, text: string): void {
  if (columnIndex >= MAX_COLUMN_COUNT) {
    throw new ImportError('tooManyColumns', MAX_COLUMN_COUNT);
  }
  padCells(cells, columnIndex);
  cells[columnIndex] = text;
}

/** The non-blank rows, all as wide as the widest. */
export async function readWorksheet(
  parsePart: XmlParser,
  context: CellContext,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let row: TableRow = {lineNumber: 0, cells: []};
  let cell: Cell = {type: undefined, styleIndex: 0, value: ''};
  const runs: string[] = [];
  let columnIndex = -1;
  await parsePart({
    // A row or cell without a reference follows the previous one.
    onOpen(name, getAttributes) {
      if (name === 'c') {
        const {r: reference, t: type, s: style} = getAttributes();
        columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
        cell = {type, styleIndex: Number(style ?? 0), value: ''};
      } else if (name === 'row') {
        row = {
          lineNumber: Number(getAttributes().r ?? row.lineNumber + 1),
          cells: [],
        };
        columnIndex = -1;
      }
    },
    onClose(name, text) {
      collectRun(runs, name, text);
      if (name === 'c') {
        cell.value = runs.splice(0).join('');
        const cellText = formatCell(cell, context).trim();
        if (cellText !== '') {
          setCell(row, columnIndex, cellText);
        }
      } else if (name === 'row' && row.cells.length > 0) {
        rows.push(row);
      }
    },
  });
  const columnCount = maxBy(rows, ({cells}) => cells.length)?.cells.length ?? 0;
  rows.forEach(({cells}) => padCells(cells, columnCount));
  return rows;
}
