import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import type {Files, PickedFile, SharedFile} from '../../src/services/types';

export interface FakeFiles extends Files {
  readonly sharedFiles: SharedFile[];
  /** The result of the next `pickFile`. Null means that the user cancels. */
  nextPickedFile: PickedFile | null;
  /** While set, both methods reject with it. */
  error: Error | null;
  /** Sets `nextPickedFile`. A string is encoded as UTF-8. */
  setNextPickedFile(name: string, content: string | Uint8Array): void;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedFiles: [],
    nextPickedFile: null,
    error: null,
    setNextPickedFile(name, content) {
      const bytes =
        typeof content === 'string'
          ? utf8fromStringLoose(content)
          : new Uint8Array(content);
      files.nextPickedFile = {
        name,
        byteCount: bytes.length,
        readBytes: async maxByteCount =>
          bytes.length > maxByteCount ? null : bytes,
      };
    },
    async pickFile() {
      if (files.error) {
        throw files.error;
      }
      const file = files.nextPickedFile;
      files.nextPickedFile = null;
      return file;
    },
    async shareFile(file) {
      if (files.error) {
        throw files.error;
      }
      files.sharedFiles.push(file);
    },
  };
  return files;
}
