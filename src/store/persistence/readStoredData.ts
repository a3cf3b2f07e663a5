import {chunk as splitIntoBatches} from 'lodash-es';
import {buildRecordSet, mapCollections} from '../../domain/records';
import type {KeyValueStorage} from '../../services/types';
import type {CollectionName, RecordSet} from '../../types/records';
import {type Migration, migrateValues, MIGRATIONS} from './migrations';
import {
  type Chunk,
  type ChunkSummary,
  decodeChunk,
  decodeManifest,
  decodeValue,
  EMPTY_CHECKPOINT,
  getChunkKey,
  PREFERENCES_KEY,
  type StoredValues,
  type SyncCheckpoint,
} from './storageFormat';

// SQLite before Android 12 binds at most 999 parameters.
const MAX_KEYS_PER_READ = 900;

export interface StoredChunk {
  summary: ChunkSummary;
  /** Throws a `CorruptDataError` when the stored value is malformed. */
  decode(): Chunk;
}

export interface StoredData {
  chunks: Record<CollectionName, StoredChunk[]>;
  checkpoint: SyncCheckpoint;
  /** redux-persist's serialised state. */
  preferences: string | null;
  /** What a migration changed, which storage does not have yet. */
  migratedValues: StoredValues;
  isFirstLaunch: boolean;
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

/** redux-persist would replace a value that it cannot parse with defaults. */
function validatePreferences(value: string): string {
  const encodedFields = JSON.parse(value) as Record<string, string>;
  Object.values(encodedFields).forEach(field => JSON.parse(field));
  return value;
}

function createStoredChunk(
  key: string,
  value: string | undefined,
  summary: ChunkSummary,
): StoredChunk {
  return {summary, decode: () => decodeValue(key, value, decodeChunk)};
}

export function createEmptyStoredData(): StoredData {
  return {
    chunks: mapCollections(() => []),
    checkpoint: EMPTY_CHECKPOINT,
    preferences: null,
    migratedValues: {},
    isFirstLaunch: true,
  };
}

/** Rejects unless every value was read. Decodes no chunk, unless a migration does. */
export async function readStoredData(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<StoredData> {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    return createEmptyStoredData();
  }
  const storedValues = await readValues(storage, keys);
  const migratedValues = migrateValues(storedValues, migrations);
  const values = {...storedValues, ...migratedValues};
  const manifest = decodeManifest(values);
  return {
    chunks: mapCollections(name =>
      manifest.chunks[name].map((summary, chunkIndex) => {
        const key = getChunkKey(name, chunkIndex);
        return createStoredChunk(key, values[key], summary);
      }),
    ),
    checkpoint: manifest.checkpoint,
    preferences:
      PREFERENCES_KEY in values
        ? decodeValue(
            PREFERENCES_KEY,
            values[PREFERENCES_KEY],
            validatePreferences,
          )
        : null,
    migratedValues,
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
