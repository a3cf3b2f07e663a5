import type {SecureKey, SecureStorage} from '../../src/services/types';

export interface FakeSecureStorage extends SecureStorage {
  readonly values: Map<SecureKey, string>;
  /** While set, `getItem` rejects with it. */
  readError: Error | null;
  /** While set, `setItem` and `removeItem` reject with it. */
  writeError: Error | null;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const storage: FakeSecureStorage = {
    values: new Map(),
    readError: null,
    writeError: null,
    async getItem(key) {
      if (storage.readError) {
        throw storage.readError;
      }
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      storage.values.set(key, value);
    },
    async removeItem(key) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      storage.values.delete(key);
    },
  };
  return storage;
}
