import {buildRecordSet, mapCollections} from '../../src/domain/records';
import type {
  PullResponse,
  PushResponse,
  Rejection,
} from '../../src/types/api/types.gen';
import {zRecordId, zRecordSet} from '../../src/types/api/zod.gen';
import type {
  CollectionName,
  RecordSet,
  StoredRecord,
} from '../../src/types/records';
import {createUuid} from './createUuid';

interface Row {
  record: StoredRecord;
  revision: number;
}

export type PushedRecords = Partial<Record<CollectionName, {id?: unknown}[]>>;

const RECORD_SCHEMAS = mapCollections(name =>
  zRecordSet.shape[name].element.strict(),
);

/** One user's records, each with the revision of its latest change. */
export class RecordLog {
  private readonly syncGeneration = createUuid();
  private revision = 0;
  private rows = mapCollections(() => new Map<string, Row>());

  /** The copy has its own `syncGeneration`, like a restored database backup. */
  clone(): RecordLog {
    const copy = new RecordLog();
    copy.revision = this.revision;
    copy.rows = mapCollections(name => new Map(this.rows[name]));
    return copy;
  }

  push(pushedRecords: PushedRecords): PushResponse {
    const previousRevision = this.revision;
    const rejections: Rejection[] = [];
    const keptRecords = buildRecordSet(collection =>
      (pushedRecords[collection] ?? []).flatMap((value, index) => {
        const result = RECORD_SCHEMAS[collection].safeParse(value);
        if (result.success) {
          return this.putRecord(collection, result.data) ?? [];
        }
        const [issue] = result.error.issues;
        rejections.push({
          collection,
          index,
          id: zRecordId.safeParse(value.id).data ?? null,
          reason: `${issue?.path.join('.')}: ${issue?.message}`,
        });
        return [];
      }),
    );
    const {syncGeneration, revision} = this;
    return {
      syncGeneration,
      previousRevision,
      revision,
      rejections,
      keptRecords,
    };
  }

  pull(since: number, limit: number): PullResponse {
    const cursor = Math.min(since + limit, this.revision);
    return {
      syncGeneration: this.syncGeneration,
      cursor,
      hasMore: cursor < this.revision,
      remainingCount: this.revision - cursor,
      records: this.listRecords(since, cursor),
    };
  }

  listRecords(since = 0, until = this.revision): RecordSet {
    return buildRecordSet(name =>
      [...this.rows[name].values()]
        .filter(({revision}) => revision > since && revision <= until)
        .map(({record}) => record),
    );
  }

  /** The Python server also leaves gaps, which make pull pages short. */
  skipRevisions(revisionCount: number): void {
    this.revision += revisionCount;
  }

  /** Returns the stored version if `record` does not replace it. */
  private putRecord(
    name: CollectionName,
    record: StoredRecord,
  ): StoredRecord | undefined {
    const stored = this.rows[name].get(record.id)?.record;
    if (stored && stored.updatedAt >= record.updatedAt) {
      return stored;
    }
    this.revision += 1;
    this.rows[name].set(record.id, {record, revision: this.revision});
    return undefined;
  }
}
