import type {KeyValueStorage} from '../../src/services/types';

export interface FailingStorage extends KeyValueStorage {
  /** While set, every read rejects with it. */
  readError: Error | null;
  /** While set, every write rejects with it and changes nothing. */
  writeError: Error | null;
}

export interface FakeStorage extends FailingStorage {
  /** The stored values. A test can inspect or corrupt them. */
  readonly values: Map<string, string>;
  /** The argument of every successful `setMany`, oldest first. */
  readonly writes: Record<string, string>[];
  /** Total length of all values, in UTF-16 code units, above which a write fails. */
  capacity: number;
}

export function injectFailures(target: KeyValueStorage): FailingStorage {
  const storage: FailingStorage = {
    readError: null,
    writeError: null,
    getAllKeys: () =>
      storage.readError
        ? Promise.reject(storage.readError)
        : target.getAllKeys(),
    getMany: keys =>
      storage.readError
        ? Promise.reject(storage.readError)
        : target.getMany(keys),
    setMany: entries =>
      storage.writeError
        ? Promise.reject(storage.writeError)
        : target.setMany(entries),
    clear: () =>
      storage.writeError ? Promise.reject(storage.writeError) : target.clear(),
  };
  return storage;
}

function sumLengths(values: Iterable<string>): number {
  return [...values].reduce((total, value) => total + value.length, 0);
}

export function createFakeStorage(
  initialValues: Record<string, string> = {},
): FakeStorage {
  const values = new Map(Object.entries(initialValues));

  const memoryStorage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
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
    clear: async () => values.clear(),
  };
  const storage: FakeStorage = Object.assign(injectFailures(memoryStorage), {
    values,
    writes: [],
    capacity: Infinity,
  });
  return storage;
}
