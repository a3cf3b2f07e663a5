import {chunk as splitIntoBatches} from 'lodash-es';
import {buildRecordSet, mapCollections} from '../../domain/records';
import type {KeyValueStorage} from '../../services/types';
import type {CollectionName, RecordSet} from '../../types/records';
import {
  type Chunk,
  decodeChunk,
  EMPTY_CHECKPOINT,
  getChunkKey,
  getFormatVersion,
  MANIFEST_KEY,
  type Manifest,
  type Migration,
  MIGRATIONS,
  PREFERENCES_KEY,
  type StoredValues,
  type SyncCheckpoint,
} from './storageFormat';

// SQLite before Android 12 binds at most 999 parameters.
const MAX_KEYS_PER_READ = 900;

export interface StoredData {
  chunks: Record<CollectionName, Chunk[]>;
  checkpoint: SyncCheckpoint;
  /** redux-persist's serialised state. */
  preferences: string | null;
  isFirstLaunch: boolean;
}

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion=${formatVersion} is newer than this app's`);
    this.name = 'NewerFormatError';
  }
}

export class CorruptDataError extends Error {
  constructor(key: string) {
    super(`The stored value for key=${key} is missing or malformed`);
    this.name = 'CorruptDataError';
  }
}

async function readValues(
  storage: KeyValueStorage,
  keys: string[],
): Promise<StoredValues> {
  const values: StoredValues = {};
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_READ)) {
    for (const [key, value] of Object.entries(await storage.getMany(batch))) {
      if (value !== null) {
        values[key] = value;
      }
    }
  }
  return values;
}

function decodeValue<T>(
  values: StoredValues,
  key: string,
  decode: (value: string) => T,
): T {
  try {
    return decode(values[key] ?? '');
  } catch {
    throw new CorruptDataError(key);
  }
}

function decodeManifest(value: string): Manifest {
  const manifest = JSON.parse(value) as Manifest;
  if (!Number.isInteger(manifest.formatVersion) || manifest.formatVersion < 1) {
    throw new TypeError('manifest.formatVersion is not a positive integer');
  }
  return manifest;
}

/** redux-persist would replace a value that it cannot parse with defaults. */
function validatePreferences(value: string): string {
  const encodedFields = JSON.parse(value) as Record<string, string>;
  Object.values(encodedFields).forEach(field => JSON.parse(field));
  return value;
}

/** Writes all steps in one batch, so an interrupted migration leaves the old format whole. */
async function migrateValues(
  storage: KeyValueStorage,
  values: StoredValues,
  migrations: readonly Migration[],
): Promise<StoredValues> {
  const {formatVersion} = decodeValue(values, MANIFEST_KEY, decodeManifest);
  const currentVersion = getFormatVersion(migrations);
  if (formatVersion > currentVersion) {
    throw new NewerFormatError(formatVersion);
  }
  if (formatVersion === currentVersion) {
    return values;
  }
  const migratedValues = migrations
    .slice(formatVersion - 1)
    .reduce((result, migrate) => ({...result, ...migrate(result)}), values);
  const manifest = decodeValue(migratedValues, MANIFEST_KEY, decodeManifest);
  const currentValues = {
    ...migratedValues,
    [MANIFEST_KEY]: JSON.stringify({
      ...manifest,
      formatVersion: currentVersion,
    }),
  };
  await storage.setMany(currentValues);
  return currentValues;
}

export function createEmptyStoredData(): StoredData {
  return {
    chunks: mapCollections(() => []),
    checkpoint: EMPTY_CHECKPOINT,
    preferences: null,
    isFirstLaunch: true,
  };
}

/** Rejects unless everything was read, so that partial data is never written back. */
export async function readStoredData(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<StoredData> {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    return createEmptyStoredData();
  }
  const values = await migrateValues(
    storage,
    await readValues(storage, keys),
    migrations,
  );
  const manifest = decodeValue(values, MANIFEST_KEY, decodeManifest);
  return {
    chunks: mapCollections(name =>
      Array.from({length: manifest.chunkCounts[name]}, (_, chunkIndex) =>
        decodeValue(values, getChunkKey(name, chunkIndex), decodeChunk),
      ),
    ),
    checkpoint: manifest.checkpoint,
    preferences:
      PREFERENCES_KEY in values
        ? decodeValue(values, PREFERENCES_KEY, validatePreferences)
        : null,
    isFirstLaunch: false,
  };
}

/** Reads key by key, leaving out the values that fail. */
export async function readSalvageableValues(
  storage: KeyValueStorage,
): Promise<StoredValues> {
  const keys = await storage.getAllKeys();
  const results = await Promise.allSettled(
    keys.map(key => readValues(storage, [key])),
  );
  return Object.assign(
    {},
    ...results.map(result =>
      result.status === 'fulfilled' ? result.value : {},
    ),
  );
}

/** The records of every chunk that decodes. */
export function salvageRecords(values: StoredValues): RecordSet {
  return buildRecordSet(name =>
    Object.entries(values)
      .filter(([key]) => key.startsWith(`${name}/`))
      .flatMap(([, value]) => {
        try {
          return decodeChunk(value).records;
        } catch {
          return [];
        }
      }),
  );
}
