import {strFromU8} from 'fflate';
import {sumBy} from 'lodash-es';

/*
 * Locates files through the ZIP central directory, whose offsets fflate does not
 * expose. Field offsets follow sections 4.3 and 4.5.3 of PKWARE's APPNOTE.
 */

export interface ArchiveFile {
  path: string;
  compressionMethod: number;
  /** As the directory states it. */
  declaredByteCount: number;
  compressedBytes: Uint8Array;
}

const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
const END_SIGNATURES = [END_RECORD_SIGNATURE, ZIP64_END_RECORD_SIGNATURE];
const LOCAL_HEADER_BYTE_COUNT = 30;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_EXTRA_FIELD_ID = 1;
// Replaces a value that a ZIP64 record holds. Below 4 GB, its low 32 bits suffice.
const ZIP64_PLACEHOLDER = 0xffffffff;

function findDirectoryOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTE_COUNT;
  let endOffset = lastOffset;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset--;
    if (lastOffset - endOffset > MAX_COMMENT_BYTE_COUNT) {
      throw new Error('The archive has no end of central directory record');
    }
  }
  const directoryOffset = view.getUint32(endOffset + 16, true);
  if (directoryOffset !== ZIP64_PLACEHOLDER) {
    return directoryOffset;
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_COUNT;
  return view.getUint32(view.getUint32(locatorOffset + 8, true) + 48, true);
}

/** Each call takes the next value of the ZIP64 field in place of a placeholder. */
function createZip64Resolver(extraFields: DataView): (value: number) => number {
  let valueIndex = 0;
  return value => {
    if (value !== ZIP64_PLACEHOLDER) {
      return value;
    }
    let fieldOffset = 0;
    while (extraFields.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
      fieldOffset += 4 + extraFields.getUint16(fieldOffset + 2, true);
    }
    return extraFields.getUint32(fieldOffset + 4 + 8 * valueIndex++, true);
  };
}

/** Inflates nothing. Throws if the directory is malformed. */
export function listArchiveFiles(bytes: Uint8Array): ArchiveFile[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const directoryOffset = findDirectoryOffset(view);
  const files: ArchiveFile[] = [];

  let headerOffset = directoryOffset;
  while (!END_SIGNATURES.includes(readUint32(headerOffset))) {
    if (readUint32(headerOffset) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new Error(`No directory header at headerOffset=${headerOffset}`);
    }
    const pathOffset = headerOffset + DIRECTORY_HEADER_BYTE_COUNT;
    const extraOffset = pathOffset + readUint16(headerOffset + 28);
    const extraByteCount = readUint16(headerOffset + 30);
    const resolveZip64 = createZip64Resolver(
      new DataView(
        bytes.buffer,
        bytes.byteOffset + extraOffset,
        extraByteCount,
      ),
    );
    const declaredByteCount = resolveZip64(readUint32(headerOffset + 24));
    const compressedByteCount = resolveZip64(readUint32(headerOffset + 20));
    const localOffset = resolveZip64(readUint32(headerOffset + 42));
    const dataOffset =
      localOffset +
      LOCAL_HEADER_BYTE_COUNT +
      readUint16(localOffset + 26) +
      readUint16(localOffset + 28);
    files.push({
      path: strFromU8(bytes.subarray(pathOffset, extraOffset)),
      compressionMethod: readUint16(headerOffset + 10),
      declaredByteCount,
      compressedBytes: bytes.subarray(
        dataOffset,
        dataOffset + compressedByteCount,
      ),
    });
    headerOffset = extraOffset + extraByteCount + readUint16(headerOffset + 32);
  }

  // Files that share their bytes would multiply the work of inflating them.
  const byteCount = sumBy(files, file => file.compressedBytes.length);
  if (byteCount > directoryOffset) {
    throw new Error(
      `Files overlap: byteCount=${byteCount}, directoryOffset=${directoryOffset}`,
    );
  }
  return files;
}
