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

interface RecordLocation {
  chunk: Chunk;
  chunkIndex: number;
  offset: number;
}

/** One collection's records in insertion order. A record never changes chunk. */
export class ChunkedCollection {
  private cachedPositions: Map<string, number> | null = null;

  constructor(
    private readonly chunks: Chunk[],
    private readonly onChunkChanged: (chunkIndex: number, chunk: Chunk) => void,
  ) {}

  get chunkCount(): number {
    return this.chunks.length;
  }

  /** Built at first use, because the first screen does not need it. */
  private get positionsById(): Map<string, number> {
    this.cachedPositions ??= new Map(
      this.listRecords().map((record, position) => [record.id, position]),
    );
    return this.cachedPositions;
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

  /** Returns the version that `record` replaced. */
  putRecord(
    record: StoredRecord,
    isPending: boolean,
  ): StoredRecord | undefined {
    const {chunk, chunkIndex, offset} =
      this.findLocation(record.id) ?? this.appendLocation(record.id);
    const previous = chunk.records[offset];
    chunk.records[offset] = record;
    chunk.rejections.delete(offset);
    if (isPending) {
      chunk.pendingOffsets.add(offset);
    } else {
      chunk.pendingOffsets.delete(offset);
    }
    this.onChunkChanged(chunkIndex, chunk);
    return previous;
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
    this.listRejected().forEach(({record}) => this.putRecord(record, true));
  }

  markAllPending(): void {
    this.chunks.forEach((chunk, chunkIndex) => {
      chunk.pendingOffsets = new Set(chunk.records.keys());
      chunk.rejections.clear();
      this.onChunkChanged(chunkIndex, chunk);
    });
  }

  private findLocation(id: string): RecordLocation | undefined {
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
