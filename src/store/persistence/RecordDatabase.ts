import {sumBy} from 'lodash-es';
import {buildRecordSet, mapCollections} from '../../domain/records';
import type {KeyValueStorage} from '../../services/types';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordBatch,
  type RecordOf,
  type RecordSet,
  type StoredRecord,
} from '../../types/records';
import {
  ChunkedCollection,
  type RecordChange,
  type Rejection,
} from './ChunkedCollection';
import {createEmptyStoredData, type StoredData} from './readStoredData';
import {
  type Chunk,
  encodeChunk,
  getChunkKey,
  getFormatVersion,
  MANIFEST_KEY,
  type Manifest,
  PREFERENCES_KEY,
  type SyncCheckpoint,
} from './storageFormat';
import {type WriteListeners, WriteQueue} from './WriteQueue';

// 2,500 ids, which keeps a step within a frame.
const CHUNKS_PER_INDEX_STEP = 5;

export interface RejectedRecord extends Rejection {
  collection: CollectionName;
}

export type RecordChanges = Record<CollectionName, RecordChange[]>;

/**
 * Every record by id, with its sync state. Changes apply in memory at once and
 * reach storage through the write queue. Nothing is written before `open`.
 */
export class RecordDatabase {
  readonly writeQueue: WriteQueue;
  private data = createEmptyStoredData();
  private collections = this.createCollections();
  private isOpen = false;

  constructor(storage: KeyValueStorage, listeners: WriteListeners) {
    this.writeQueue = new WriteQueue(storage, listeners);
  }

  open(data: StoredData): void {
    this.data = data;
    this.collections = this.createCollections();
    this.isOpen = true;
    if (this.collections.entries.chunkCount > CHUNKS_PER_INDEX_STEP) {
      this.scheduleIndexStep();
    }
  }

  /** Refuses further writes, and drops the ones that are not stored yet. */
  async close(): Promise<void> {
    this.isOpen = false;
    await this.writeQueue.discard();
  }

  getRecord<Name extends CollectionName>(
    name: Name,
    id: string,
  ): RecordOf<Name> | undefined {
    return this.collections[name].getRecord(id);
  }

  /** Deleted records included. */
  listRecords(): RecordSet {
    return buildRecordSet(name => this.collections[name].listRecords());
  }

  putRecords(batch: RecordBatch, options: {isPending: boolean}): RecordChanges {
    this.assertOpen();
    return mapCollections(name =>
      this.collections[name].putRecords(batch[name] ?? [], options.isPending),
    );
  }

  countPending(): number {
    return sumBy(COLLECTION_NAMES, name =>
      this.collections[name].countPending(),
    );
  }

  listPending(maxCount: number): RecordSet {
    let remainingCount = maxCount;
    return buildRecordSet(name => {
      const records = this.collections[name].listPending(remainingCount);
      remainingCount -= records.length;
      return records;
    });
  }

  countRejected(): number {
    return sumBy(COLLECTION_NAMES, name =>
      this.collections[name].countRejected(),
    );
  }

  listRejected(): RejectedRecord[] {
    return COLLECTION_NAMES.flatMap(collection =>
      this.collections[collection]
        .listRejected()
        .map(rejection => ({...rejection, collection})),
    );
  }

  requeueRejected(): void {
    COLLECTION_NAMES.forEach(name => this.collections[name].requeueRejected());
  }

  clearPending(
    name: CollectionName,
    sentRecord: StoredRecord,
    rejectionReason?: string,
  ): void {
    this.collections[name].clearPending(sentRecord, rejectionReason);
  }

  /** Makes the next sync download and upload every record. */
  resetSyncState(syncGeneration: string | null): void {
    this.updateCheckpoint({cursor: 0, syncGeneration});
    COLLECTION_NAMES.forEach(name => this.collections[name].markAllPending());
  }

  getCheckpoint(): SyncCheckpoint {
    return this.data.checkpoint;
  }

  updateCheckpoint(fields: Partial<SyncCheckpoint>): void {
    this.enqueueManifest();
    this.data.checkpoint = {...this.data.checkpoint, ...fields};
  }

  getPreferences(): string | null {
    return this.data.preferences;
  }

  /** Ignored while closed, because redux-persist writes from a timer. */
  putPreferences(preferences: string): void {
    if (this.isOpen && preferences !== this.data.preferences) {
      this.data.preferences = preferences;
      this.writeQueue.enqueue(PREFERENCES_KEY, () => preferences);
      this.enqueueManifest();
    }
  }

  /** Spreads the id index over timers, so that neither the launch nor the first save waits for it. */
  private scheduleIndexStep(): void {
    setTimeout(() => {
      const {entries} = this.collections;
      entries.indexChunks(CHUNKS_PER_INDEX_STEP);
      if (!entries.isIndexed) {
        this.scheduleIndexStep();
      }
    }, 0);
  }

  private assertOpen(): void {
    if (!this.isOpen) {
      throw new Error('RecordDatabase was written to while it is not open');
    }
  }

  private createCollections(): Record<CollectionName, ChunkedCollection> {
    return mapCollections(
      name =>
        new ChunkedCollection(this.data.chunks[name], (chunkIndex, chunk) =>
          this.enqueueChunk(name, chunkIndex, chunk),
        ),
    );
  }

  private enqueueChunk(
    name: CollectionName,
    chunkIndex: number,
    chunk: Chunk,
  ): void {
    this.enqueueManifest();
    this.writeQueue.enqueue(getChunkKey(name, chunkIndex), () =>
      encodeChunk(name, chunk),
    );
  }

  private enqueueManifest(): void {
    this.assertOpen();
    this.writeQueue.enqueue(MANIFEST_KEY, this.encodeManifest);
  }

  private readonly encodeManifest = (): string => {
    const manifest: Manifest = {
      formatVersion: getFormatVersion(),
      chunkCounts: mapCollections(name => this.collections[name].chunkCount),
      checkpoint: this.data.checkpoint,
    };
    return JSON.stringify(manifest);
  };
}
