import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {mapCollections} from '../../src/domain/records';
import {decodeChunk} from '../../src/store/persistence/storageFormat';
import {
  COLLECTION_NAMES,
  type RecordSet,
  type StoredRecord,
} from '../../src/types/records';

/** The oracle: for each id, the versions with the greatest `updatedAt` that a phone stored. */
export class VersionLog {
  private readonly latestVersions = mapCollections(
    () => new Map<string, StoredRecord[]>(),
  );

  addStoredValues(values: Record<string, string>): void {
    for (const [key, value] of Object.entries(values)) {
      const name = COLLECTION_NAMES.find(prefix =>
        key.startsWith(`${prefix}/`),
      );
      if (name) {
        decodeChunk(value).records.forEach(record =>
          addVersion(this.latestVersions[name], record),
        );
      }
    }
  }

  assertLatest(records: RecordSet): void {
    for (const name of COLLECTION_NAMES) {
      const versionsById = this.latestVersions[name];
      assert.deepEqual(
        records[name].map(({id}) => id).sort(),
        [...versionsById.keys()].sort(),
      );
      for (const record of records[name]) {
        assert(
          versionsById
            .get(record.id)
            ?.some(version => isDeepStrictEqual(version, record)),
          `${name} id=${record.id} is not the version with the greatest updatedAt`,
        );
      }
    }
  }
}

function addVersion(
  versionsById: Map<string, StoredRecord[]>,
  record: StoredRecord,
): void {
  const versions = versionsById.get(record.id) ?? [];
  const latestUpdatedAt = versions[0]?.updatedAt ?? -1;
  if (record.updatedAt > latestUpdatedAt) {
    versionsById.set(record.id, [record]);
  } else if (record.updatedAt === latestUpdatedAt) {
    versions.push(record);
  }
}
