import {sumBy} from 'lodash-es';
import type {CollectionName, StoredRecord} from '../../types/records';
import {createLazyPartitions, type Partitions} from '../records/partitions';
import {LazyChunk} from './LazyChunk';
import {
  type Chunk,
  CHUNK_RECORD_COUNT,
  type ChunkSummary,
  createEmptyChunk,
} from './storageFormat';

export interface Rejection {
  record: StoredRecord;
  reason: string;
}

export interface RecordChange {
  previous: StoredRecord | undefined;
  next: StoredRecord;
}

interface RecordLocation {
  chunk: Chunk;
  chunkIndex: number;
  offset: number;
}

/** Copies in bulk, where `flat` visits each record. */
function concatRecords(lists: (readonly StoredRecord[])[]): StoredRecord[] {
  return ([] as StoredRecord[]).concat(...lists);
}

/** One collection's records in insertion order. A record never changes chunk. */
export class ChunkedCollection {
  private readonly positionsById = new Map<string, number>();
  /** Indexing decodes a chunk, so it waits until after the first screen, which needs no id. */
  private unindexedChunkCount: number;

  constructor(
    private readonly name: CollectionName,
    private readonly chunks: LazyChunk[],
    private readonly onChunkChanged: (chunkIndex: number, chunk: Chunk) => void,
  ) {
    this.unindexedChunkCount = chunks.length;
  }

  get isIndexed(): boolean {
    return this.unindexedChunkCount === 0;
  }

  /** Adds up to `maxCount` chunks to the id index, newest first. A lookup adds all that remain. */
  indexChunks(maxCount: number): void {
    for (let count = 0; count < maxCount && !this.isIndexed; count++) {
      const chunkIndex = this.unindexedChunkCount - 1;
      this.chunks[chunkIndex]!.read().records.forEach((record, offset) =>
        this.positionsById.set(
          record.id,
          chunkIndex * CHUNK_RECORD_COUNT + offset,
        ),
      );
      this.unindexedChunkCount = chunkIndex;
    }
  }

  listSummaries(): ChunkSummary[] {
    return this.chunks.map(chunk => chunk.getSummary());
  }

  /** The records as they were in storage. Reading a partition decodes only the chunks that hold it. */
  getInitialPartitions(): Partitions<StoredRecord> {
    const chunksByKey: Record<string, LazyChunk[]> = {};
    for (const chunk of this.chunks) {
      for (const key of chunk.getSummary().partitionKeys) {
        (chunksByKey[key] ??= []).push(chunk);
      }
    }
    return createLazyPartitions(Object.keys(chunksByKey), key =>
      concatRecords(
        chunksByKey[key]!.map(chunk => chunk.readInitialPartition(key)),
      ),
    );
  }

  getRecord(id: string): StoredRecord | undefined {
    const location = this.findLocation(id);
    return location?.chunk.records[location.offset];
  }

  listRecords(): StoredRecord[] {
    return concatRecords(this.chunks.map(chunk => chunk.read().records));
  }

  putRecords(
    records: readonly StoredRecord[],
    isPending: boolean,
  ): RecordChange[] {
    const changedChunkIndexes = new Set<number>();
    const changes = records.map(next => {
      const {chunk, chunkIndex, offset} =
        this.findLocation(next.id) ?? this.appendLocation(next.id);
      const previous = chunk.records[offset];
      chunk.records[offset] = next;
      if (previous) {
        chunk.rejections.delete(offset);
        chunk.pendingOffsets.delete(offset);
      }
      if (isPending) {
        chunk.pendingOffsets.add(offset);
      }
      changedChunkIndexes.add(chunkIndex);
      return {previous, next};
    });
    changedChunkIndexes.forEach(chunkIndex => this.markChanged(chunkIndex));
    return changes;
  }

  countPending(): number {
    return sumBy(this.chunks, chunk => chunk.getSummary().pendingCount);
  }

  listPending(maxCount: number): StoredRecord[] {
    const pending: StoredRecord[] = [];
    for (const chunk of this.chunks) {
      if (chunk.getSummary().pendingCount > 0 && pending.length < maxCount) {
        const {records, pendingOffsets} = chunk.read();
        pending.push(
          ...records.filter((_, offset) => pendingOffsets.has(offset)),
        );
      }
    }
    return pending.slice(0, maxCount);
  }

  countRejected(): number {
    return sumBy(this.chunks, chunk => chunk.getSummary().rejectedCount);
  }

  listRejected(): Rejection[] {
    return this.chunks
      .filter(chunk => chunk.getSummary().rejectedCount > 0)
      .map(chunk => chunk.read())
      .flatMap(({records, rejections}) =>
        [...rejections].flatMap(([offset, reason]) => {
          const record = records[offset];
          return record ? [{record, reason}] : [];
        }),
      );
  }

  /** Takes `sentRecord` out of the queue, unless it was changed after being sent. */
  clearPending(sentRecord: StoredRecord, rejectionReason?: string): void {
    const location = this.findLocation(sentRecord.id);
    if (location?.chunk.records[location.offset] !== sentRecord) {
      return;
    }
    const {chunk, chunkIndex, offset} = location;
    chunk.pendingOffsets.delete(offset);
    if (rejectionReason !== undefined) {
      chunk.rejections.set(offset, rejectionReason);
    }
    this.markChanged(chunkIndex);
  }

  requeueRejected(): void {
    this.putRecords(
      this.listRejected().map(({record}) => record),
      true,
    );
  }

  markAllPending(): void {
    this.chunks.forEach((lazyChunk, chunkIndex) => {
      const chunk = lazyChunk.read();
      chunk.pendingOffsets = new Set(chunk.records.keys());
      chunk.rejections.clear();
      this.markChanged(chunkIndex);
    });
  }

  private markChanged(chunkIndex: number): void {
    const chunk = this.chunks[chunkIndex]!;
    chunk.invalidateSummary();
    this.onChunkChanged(chunkIndex, chunk.read());
  }

  private findLocation(id: string): RecordLocation | undefined {
    this.indexChunks(this.unindexedChunkCount);
    const position = this.positionsById.get(id);
    return position === undefined ? undefined : this.getLocation(position);
  }

  private appendLocation(id: string): RecordLocation {
    const position = this.positionsById.size;
    this.positionsById.set(id, position);
    return this.getLocation(position);
  }

  private getLocation(position: number): RecordLocation {
    const chunkIndex = Math.floor(position / CHUNK_RECORD_COUNT);
    this.chunks[chunkIndex] ??= new LazyChunk(this.name, createEmptyChunk());
    const chunk = this.chunks[chunkIndex].read();
    return {chunk, chunkIndex, offset: position % CHUNK_RECORD_COUNT};
  }
}
