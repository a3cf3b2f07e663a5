import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {memoize} from 'lodash-es';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import type {Files, PickedFile, SharedFile} from '../types';

const COPY_FILE_NAME = 'picked-file';

async function readDocument(
  document: DocumentPickerResponse,
  maxByteCount: number,
): Promise<Uint8Array | null> {
  if (document.size !== null && document.size > maxByteCount) {
    return null;
  }
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports an empty file as a failed copy.
    if (document.size === 0) {
      return new Uint8Array();
    }
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    const {size} = await stat(copyPath);
    return size > maxByteCount
      ? null
      : fromBase64(await readFile(copyPath, 'base64'));
  } finally {
    // The picker creates one directory per copy.
    await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: providers mislabel CSV files, and the importer validates the content.
    const [document] = await pick();
    return {
      name: document.name ?? '',
      byteCount: document.size,
      // iOS moves the file instead of copying it, so it can be read only once.
      readBytes: memoize(maxByteCount => readDocument(document, maxByteCount)),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function shareFile({name, mimeType, content}: SharedFile): Promise<void> {
  // Android's share provider exposes only the cache directory. The receiving app
  // reads the file after `open` has resolved, so the next export deletes it.
  const exportDirectory = `${CachesDirectoryPath}/export`;
  if (await exists(exportDirectory)) {
    await unlink(exportDirectory);
  }
  await mkdir(exportDirectory);
  // The library's own 'utf8' mode throws on a lone surrogate.
  await writeFile(
    `${exportDirectory}/${name}`,
    toBase64(utf8fromStringLoose(content)),
    'base64',
  );
  await Share.open({
    url: `file://${encodeURI(exportDirectory)}/${encodeURIComponent(name)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export function createFiles(): Files {
  return {pickFile, shareFile};
}
