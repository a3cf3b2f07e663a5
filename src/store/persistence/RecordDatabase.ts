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
import type {RecordsState} from '../records/partitions';
import {
  ChunkedCollection,
  type RecordChange,
  type Rejection,
} from './ChunkedCollection';
import {LazyChunk} from './LazyChunk';
import {getFormatVersion} from './migrations';
import type {StoredChunk, StoredData} from './readStoredData';
import {
  type Chunk,
  EMPTY_CHECKPOINT,
  encodeChunk,
  getChunkKey,
  MANIFEST_KEY,
  type Manifest,
  PREFERENCES_KEY,
  type SyncCheckpoint,
} from './storageFormat';
import {type WriteListeners, WriteQueue} from './WriteQueue';

// Decoding and indexing 2,000 entries takes about a frame.
const CHUNKS_PER_INDEX_STEP = 4;

export interface RejectedRecord extends Rejection {
  collection: CollectionName;
}

export type RecordChanges = Record<CollectionName, RecordChange[]>;

export interface DatabaseListeners extends WriteListeners {
  /** A chunk failed to decode, and the database has closed. */
  onDecodeFailed(error: unknown): void;
}

/**
 * Every record by id, with its sync state. Changes apply in memory at once and
 * reach storage through the write queue. Nothing is written before `open`.
 */
export class RecordDatabase {
  readonly writeQueue: WriteQueue;
  private checkpoint = EMPTY_CHECKPOINT;
  private preferences: string | null = null;
  private collections = mapCollections(name => this.createCollection(name, []));
  private indexPromise = Promise.resolve(false);
  private isOpen = false;

  constructor(
    storage: KeyValueStorage,
    private readonly listeners: DatabaseListeners,
  ) {
    this.writeQueue = new WriteQueue(storage, listeners);
  }

  /**
   * Decodes everything but the older chunks of entries, and throws if that
   * fails. Returns the stored records, whose partitions decode when read.
   */
  open(data: StoredData): RecordsState {
    this.checkpoint = data.checkpoint;
    this.preferences = data.preferences;
    this.collections = mapCollections(name =>
      this.createCollection(name, data.chunks[name]),
    );
    for (const name of COLLECTION_NAMES) {
      this.collections[name].indexChunks(name === 'entries' ? 1 : Infinity);
    }
    this.isOpen = true;
    // In one batch, so an interrupted migration leaves the old format whole.
    for (const [key, value] of Object.entries(data.migratedValues)) {
      this.writeQueue.enqueue(key, () => value);
    }
    this.indexPromise = this.indexInSteps(this.collections.entries);
    return mapCollections(name =>
      this.collections[name].getInitialPartitions(),
    ) as RecordsState;
  }

  /** Resolves true when every chunk is decoded, and false if the database closes first. */
  waitUntilIndexed(): Promise<boolean> {
    return this.indexPromise;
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
    return this.checkpoint;
  }

  updateCheckpoint(fields: Partial<SyncCheckpoint>): void {
    this.enqueueManifest();
    this.checkpoint = {...this.checkpoint, ...fields};
  }

  getPreferences(): string | null {
    return this.preferences;
  }

  /** Ignored while closed, because redux-persist writes from a timer. */
  putPreferences(preferences: string): void {
    if (this.isOpen && preferences !== this.preferences) {
      // Storage without a manifest counts as corrupt, and this may be the first write.
      if (this.preferences === null) {
        this.enqueueManifest();
      }
      this.preferences = preferences;
      this.writeQueue.enqueue(PREFERENCES_KEY, () => preferences);
    }
  }

  /** Yields between steps, so that neither the launch nor the first save waits for all chunks. */
  private async indexInSteps(entries: ChunkedCollection): Promise<boolean> {
    while (!entries.isIndexed) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (!this.isOpen || entries !== this.collections.entries) {
        return false;
      }
      try {
        entries.indexChunks(CHUNKS_PER_INDEX_STEP);
      } catch {
        // `decodeChunk` has reported the error.
        return false;
      }
    }
    return true;
  }

  /** Closing drops the interrupted action's other changes, such as an advanced sync cursor. */
  private decodeChunk(chunk: StoredChunk): Chunk {
    try {
      return chunk.decode();
    } catch (error) {
      if (this.isOpen) {
        this.close().then(() => this.listeners.onDecodeFailed(error));
      }
      throw error;
    }
  }

  private assertOpen(): void {
    if (!this.isOpen) {
      throw new Error('RecordDatabase was written to while it is not open');
    }
  }

  private createCollection(
    name: CollectionName,
    storedChunks: StoredChunk[],
  ): ChunkedCollection {
    return new ChunkedCollection(
      name,
      storedChunks.map(chunk => this.createLazyChunk(name, chunk)),
      (chunkIndex, chunk) => this.enqueueChunk(name, chunkIndex, chunk),
    );
  }

  private createLazyChunk(name: CollectionName, chunk: StoredChunk): LazyChunk {
    return new LazyChunk(name, () => this.decodeChunk(chunk), chunk.summary);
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
      chunks: mapCollections(name => this.collections[name].listSummaries()),
      checkpoint: this.checkpoint,
    };
    return JSON.stringify(manifest);
  };
}
