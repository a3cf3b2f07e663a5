import {TextDecoder} from '@exodus/bytes/encoding.js';
import {Unzip, UnzipInflate, unzipSync} from 'fflate';

import {
  BYTES_PER_MEGABYTE,
  ImportError,
  MAX_UNPACKED_BYTE_COUNT,
} from '../errors';
import {assertRowCount} from '../file/findTable';
import type {ProgressListener} from '../progress';

/** The text of each XML file in the archive, in chunks, by path. */
export type WorkbookParts = Map<string, string[]>;

export const WORKBOOK_PATH = 'xl/workbook.xml';

const XML_PATH = /\.(xml|rels)$/;
const ROW_END_TAG = /<\/(\w+:)?row>/g;
// Inflates to about 40 kB, and at most to 4 MB.
const ARCHIVE_CHUNK_BYTE_COUNT = 4096;

function assertUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new ImportError(
      'workbookTooLarge',
      MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE,
    );
  }
}

/** Reports fflate's errors as damage. */
function runArchiveStep(step: () => void): void {
  try {
    step();
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('damagedWorkbook');
  }
}

/** Reads the archive's directory only, so that an oversized workbook is refused at once. */
function assertWorkbook(bytes: Uint8Array): void {
  let declaredByteCount = 0;
  let hasWorkbookPart = false;
  unzipSync(bytes, {
    filter: ({name, originalSize}) => {
      declaredByteCount += originalSize;
      hasWorkbookPart ||= name === WORKBOOK_PATH;
      return false;
    },
  });
  if (!hasWorkbookPart) {
    throw new ImportError('zip');
  }
  assertUnpackedSize(declaredByteCount);
}

/** Checks the limits while inflating, which is much faster than parsing. The directory may understate sizes. */
export async function unpackWorkbook(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<WorkbookParts> {
  runArchiveStep(() => assertWorkbook(bytes));
  const parts: WorkbookParts = new Map();
  let unpackedByteCount = 0;
  let rowCount = 0;

  const archive = new Unzip(file => {
    if (!XML_PATH.test(file.name)) {
      return;
    }
    const chunks: string[] = [];
    const decoder = new TextDecoder();
    parts.set(file.name, chunks);
    file.ondata = (error, data, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedByteCount += data.length;
      assertUnpackedSize(unpackedByteCount);
      const chunk = decoder.decode(data, {stream: !isFinal});
      rowCount += chunk.match(ROW_END_TAG)?.length ?? 0;
      assertRowCount(rowCount);
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += ARCHIVE_CHUNK_BYTE_COUNT) {
    await onProgress(start / bytes.length);
    const end = start + ARCHIVE_CHUNK_BYTE_COUNT;
    runArchiveStep(() =>
      archive.push(bytes.subarray(start, end), end >= bytes.length),
    );
  }
  return parts;
}
