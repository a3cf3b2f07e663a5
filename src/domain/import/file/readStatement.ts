import {
  createFileTooLargeError,
  ImportError,
  MAX_FILE_BYTE_COUNT,
  type ImportErrorCode,
} from '../errors';
import {ignoreProgress, type ProgressListener} from '../progress';
import type {ReadOptions, Statement} from '../types';
import {readWorkbook} from '../workbook/readWorkbook';
import {decodeText, detectEncoding} from './decodeText';
import {findTable, scoreRows} from './findTable';
import {readDelimitedText} from './readDelimitedText';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const REFUSED_SIGNATURES: [string, ImportErrorCode][] = [
  ['%PDF-', 'pdf'],
  // Also the container of a workbook that has a password.
  ['\xd0\xcf\x11\xe0', 'legacyWorkbook'],
];
// HTML saved as .xls, XML, OFX, QIF and JSON.
const OTHER_TEXT_FORMAT = /^\s*(<[a-z?!]|OFXHEADER|!Type:|\[?\s*\{)/i;

async function readWorkbookStatement(
  bytes: Uint8Array,
  options: ReadOptions,
  onProgress: ProgressListener,
): Promise<Statement> {
  const sheets = (await readWorkbook(bytes, onProgress)).filter(
    ({rows}) => rows.length > 0,
  );
  const scores = sheets.map(({rows}) =>
    scoreRows(rows.map(({cells}) => cells)),
  );
  const sheetIndex = options.sheetIndex ?? scores.indexOf(Math.max(...scores));
  return {
    ...findTable(sheets[sheetIndex]?.rows ?? []),
    encoding: null,
    sheetNames: sheets.map(({name}) => name),
    sheetIndex,
  };
}

/** Reads a CSV, TSV or xlsx file, whatever its name. Rejects with an ImportError. */
export async function readStatement(
  bytes: Uint8Array,
  options: ReadOptions = {},
  onProgress: ProgressListener = ignoreProgress,
): Promise<Statement> {
  if (bytes.length === 0) {
    throw new ImportError('empty');
  }
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw createFileTooLargeError();
  }
  const leadingBytes = String.fromCharCode(...bytes.subarray(0, 8));
  const refusal = REFUSED_SIGNATURES.find(([signature]) =>
    leadingBytes.startsWith(signature),
  );
  if (refusal) {
    throw new ImportError(refusal[1]);
  }
  await onProgress(0);
  if (ZIP_SIGNATURES.some(signature => leadingBytes.startsWith(signature))) {
    return readWorkbookStatement(bytes, options, onProgress);
  }
  const encoding = options.encoding ?? detectEncoding(bytes);
  await onProgress(0);
  const text = decodeText(bytes, encoding);
  if (OTHER_TEXT_FORMAT.test(text.slice(0, 1000))) {
    throw new ImportError('notTable');
  }
  const rows = await readDelimitedText(text, onProgress);
  return {...findTable(rows), encoding, sheetNames: [], sheetIndex: 0};
}
