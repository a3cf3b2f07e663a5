import {times} from 'lodash-es';
import {mapCollections} from '../../domain/records';
import type {CollectionName} from '../../types/records';
import {
  decodeChunk,
  decodeManifest,
  decodeValue,
  getChunkKey,
  MANIFEST_KEY,
  type StoredValues,
  summarizeChunk,
} from './storageFormat';

/** Returns the values that change from one format version to the next. */
export type Migration = (values: StoredValues) => StoredValues;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion=${formatVersion} is newer than this app's`);
    this.name = 'NewerFormatError';
  }
}

/** The manifest of version 1 has only the number of each collection's chunks. */
function addChunkSummaries(values: StoredValues): StoredValues {
  const {chunkCounts, ...manifest} = JSON.parse(values[MANIFEST_KEY]!) as {
    chunkCounts: Record<CollectionName, number>;
  };
  const chunks = mapCollections(name =>
    times(chunkCounts[name], chunkIndex => {
      const key = getChunkKey(name, chunkIndex);
      return summarizeChunk(name, decodeValue(key, values[key], decodeChunk));
    }),
  );
  return {[MANIFEST_KEY]: JSON.stringify({...manifest, chunks})};
}

/** The migration at index n converts format version n + 1 to n + 2. */
export const MIGRATIONS: readonly Migration[] = [addChunkSummaries];

export function getFormatVersion(
  migrations: readonly Migration[] = MIGRATIONS,
): number {
  return migrations.length + 1;
}

/** Returns the values that differ in the current format: none if `values` has that format. */
export function migrateValues(
  values: StoredValues,
  migrations: readonly Migration[],
): StoredValues {
  const {formatVersion} = decodeManifest(values);
  const currentVersion = getFormatVersion(migrations);
  if (formatVersion > currentVersion) {
    throw new NewerFormatError(formatVersion);
  }
  if (formatVersion === currentVersion) {
    return {};
  }
  const changes: StoredValues = {};
  for (const migrate of migrations.slice(formatVersion - 1)) {
    Object.assign(changes, migrate({...values, ...changes}));
  }
  const manifest = decodeManifest({...values, ...changes});
  return {
    ...changes,
    [MANIFEST_KEY]: JSON.stringify({
      ...manifest,
      formatVersion: currentVersion,
    }),
  };
}
