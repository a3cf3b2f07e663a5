import {TextDecoder} from '@exodus/bytes/encoding.js';
import {Inflate} from 'fflate';
import {sumBy} from 'lodash-es';

import {
  BYTES_PER_MEGABYTE,
  ImportError,
  MAX_UNPACKED_BYTE_COUNT,
} from '../errors';
import {assertRowCount} from '../file/findTable';
import type {ProgressListener} from '../progress';
import {listArchiveFiles, type ArchiveFile} from './listArchiveFiles';

/** The text of each XML file in the archive, in chunks, by path. */
export type WorkbookParts = Map<string, string[]>;

export const WORKBOOK_PATH = 'xl/workbook.xml';

const XML_PATH = /\.(xml|rels)$/;
const ROW_END_TAG = /<\/(\w+:)?row>/g;
// Inflates to about 40 kB, and at most to 4 MB.
const ARCHIVE_CHUNK_BYTE_COUNT = 4096;
// Deflate is the only other compression method that a workbook may use.
const STORED_METHOD = 0;

function assertUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new ImportError(
      'workbookTooLarge',
      MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE,
    );
  }
}

/** Reports a malformed archive as damage. */
function runArchiveStep<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('damagedWorkbook');
  }
}

/** Reads the archive's directory only, so that an oversized workbook is refused at once. */
function listXmlFiles(bytes: Uint8Array): ArchiveFile[] {
  const files = runArchiveStep(() => listArchiveFiles(bytes));
  if (!files.some(({path}) => path === WORKBOOK_PATH)) {
    throw new ImportError('zip');
  }
  assertUnpackedSize(sumBy(files, file => file.declaredByteCount));
  return files.filter(({path}) => XML_PATH.test(path));
}

/** Waits for `onChunk` before each chunk of compressed bytes. */
async function unpackFile(
  {compressionMethod, compressedBytes}: ArchiveFile,
  onData: (data: Uint8Array, isFinal: boolean) => void,
  onChunk: (byteCount: number) => Promise<void>,
): Promise<void> {
  const stream =
    compressionMethod === STORED_METHOD ? {push: onData} : new Inflate(onData);
  for (
    let start = 0;
    start < compressedBytes.length;
    start += ARCHIVE_CHUNK_BYTE_COUNT
  ) {
    const end = start + ARCHIVE_CHUNK_BYTE_COUNT;
    const chunk = compressedBytes.subarray(start, end);
    await onChunk(chunk.length);
    runArchiveStep(() => stream.push(chunk, end >= compressedBytes.length));
  }
}

/** Checks the limits while inflating, which is much faster than parsing. The directory may understate sizes. */
export async function unpackWorkbook(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<WorkbookParts> {
  const parts: WorkbookParts = new Map();
  let readByteCount = 0;
  let unpackedByteCount = 0;
  let rowCount = 0;

  for (const file of listXmlFiles(bytes)) {
    const chunks: string[] = [];
    const decoder = new TextDecoder();
    parts.set(file.path, chunks);
    await unpackFile(
      file,
      (data, isFinal) => {
        unpackedByteCount += data.length;
        assertUnpackedSize(unpackedByteCount);
        const chunk = decoder.decode(data, {stream: !isFinal});
        rowCount += chunk.match(ROW_END_TAG)?.length ?? 0;
        assertRowCount(rowCount);
        chunks.push(chunk);
      },
      byteCount => {
        readByteCount += byteCount;
        return onProgress(readByteCount / bytes.length);
      },
    );
  }
  return parts;
}
