import type {KeyValueStorage} from '../../src/services/types';

export interface FakeStorage extends KeyValueStorage {
  /** The stored values. A test can inspect or corrupt them. */
  readonly values: Map<string, string>;
  /** The argument of every successful `setMany`, oldest first. */
  readonly writes: Record<string, string>[];
  /** While set, every read rejects with it. */
  readError: Error | null;
  /** While set, every write rejects with it and changes nothing. */
  writeError: Error | null;
  /** Total length of all values, in UTF-16 code units, above which a write fails. */
  capacity: number;
}

function sumLengths(values: Iterable<string>): number {
  return [...values].reduce((total, value) => total + value.length, 0);
}

export function createFakeStorage(
  initialValues: Record<string, string> = {},
): FakeStorage {
  const values = new Map(Object.entries(initialValues));

  const storage: FakeStorage = {
    values,
    writes: [],
    readError: null,
    writeError: null,
    capacity: Infinity,
    async getAllKeys() {
      if (storage.readError) {
        throw storage.readError;
      }
      return [...values.keys()];
    },
    async getMany(keys) {
      if (storage.readError) {
        throw storage.readError;
      }
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      const changes = Object.entries(entries);
      const length = sumLengths(new Map([...values, ...changes]).values());
      if (length > storage.capacity) {
        throw new Error(
          `Total length ${length} exceeds capacity ${storage.capacity}`,
        );
      }
      changes.forEach(([key, value]) => values.set(key, value));
      storage.writes.push({...entries});
    },
    async clear() {
      if (storage.writeError) {
        throw storage.writeError;
      }
      values.clear();
    },
  };
  return storage;
}
