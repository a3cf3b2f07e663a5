export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTE_COUNT = 25 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 200;

export type ImportErrorCode =
  | 'empty'
  | 'fileTooLarge'
  | 'workbookTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'pdf'
  | 'zip'
  | 'legacyWorkbook'
  | 'damagedWorkbook'
  | 'notText'
  | 'notTable'
  | 'unclosedQuote'
  | 'rowTooLong'
  | 'noRows'
  | 'noDateColumn'
  | 'noAmountColumn';

/** A file that cannot be imported. `code` selects the message that the user sees. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    /** The exceeded limit or the line number, for the codes that have one. */
    readonly value?: number,
  ) {
    super(`Import refused: code=${code}, value=${value}`);
    this.name = 'ImportError';
  }
}

export function createFileTooLargeError(): ImportError {
  return new ImportError(
    'fileTooLarge',
    MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE,
  );
}
