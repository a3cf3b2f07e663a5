import {sumBy} from 'lodash-es';
import type {StoredRecord} from '../../types/records';
import {
  type Chunk,
  CHUNK_RECORD_COUNT,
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

/** One collection's records in insertion order. A record never changes chunk. */
export class ChunkedCollection {
  private readonly positionsById = new Map<string, number>();
  /** Chunks are indexed after loading, because the first screen needs no id. */
  private unindexedChunkCount: number;

  constructor(
    private readonly chunks: Chunk[],
    private readonly onChunkChanged: (chunkIndex: number, chunk: Chunk) => void,
  ) {
    this.unindexedChunkCount = chunks.length;
  }

  get chunkCount(): number {
    return this.chunks.length;
  }

  get isIndexed(): boolean {
    return this.unindexedChunkCount === 0;
  }

  /** Adds up to `maxCount` chunks to the id index. A lookup adds all that remain. */
  indexChunks(maxCount: number): void {
    for (let count = 0; count < maxCount && !this.isIndexed; count++) {
      const chunkIndex = --this.unindexedChunkCount;
      this.chunks[chunkIndex]?.records.forEach((record, offset) =>
        this.positionsById.set(
          record.id,
          chunkIndex * CHUNK_RECORD_COUNT + offset,
        ),
      );
    }
  }

  getRecord(id: string): StoredRecord | undefined {
    const location = this.findLocation(id);
    return location?.chunk.records[location.offset];
  }

  listRecords(): StoredRecord[] {
    return ([] as StoredRecord[]).concat(
      ...this.chunks.map(chunk => chunk.records),
    );
  }

  putRecords(
    records: readonly StoredRecord[],
    isPending: boolean,
  ): RecordChange[] {
    const changedChunks = new Map<number, Chunk>();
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
      changedChunks.set(chunkIndex, chunk);
      return {previous, next};
    });
    changedChunks.forEach((chunk, chunkIndex) =>
      this.onChunkChanged(chunkIndex, chunk),
    );
    return changes;
  }

  countPending(): number {
    return sumBy(this.chunks, chunk => chunk.pendingOffsets.size);
  }

  listPending(maxCount: number): StoredRecord[] {
    const records: StoredRecord[] = [];
    for (const chunk of this.chunks) {
      if (chunk.pendingOffsets.size > 0 && records.length < maxCount) {
        records.push(
          ...chunk.records.filter((_, offset) =>
            chunk.pendingOffsets.has(offset),
          ),
        );
      }
    }
    return records.slice(0, maxCount);
  }

  countRejected(): number {
    return sumBy(this.chunks, chunk => chunk.rejections.size);
  }

  listRejected(): Rejection[] {
    return this.chunks.flatMap(chunk =>
      [...chunk.rejections].flatMap(([offset, reason]) => {
        const record = chunk.records[offset];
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
    this.onChunkChanged(chunkIndex, chunk);
  }

  requeueRejected(): void {
    this.putRecords(
      this.listRejected().map(({record}) => record),
      true,
    );
  }

  markAllPending(): void {
    this.chunks.forEach((chunk, chunkIndex) => {
      chunk.pendingOffsets = new Set(chunk.records.keys());
      chunk.rejections.clear();
      this.onChunkChanged(chunkIndex, chunk);
    });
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
    const chunk = (this.chunks[chunkIndex] ??= createEmptyChunk());
    return {chunk, chunkIndex, offset: position % CHUNK_RECORD_COUNT};
  }
}
