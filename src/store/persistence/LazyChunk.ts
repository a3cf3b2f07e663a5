import type {CollectionName, StoredRecord} from '../../types/records';
import {groupByPartition, type Partitions} from '../records/partitions';
import {type Chunk, type ChunkSummary, summarizeChunk} from './storageFormat';

/** A chunk that is decoded on first use. Its summary needs no decoding. */
export class LazyChunk {
  private initialPartitions: Partitions<StoredRecord> = {};

  constructor(
    private readonly name: CollectionName,
    /** The chunk replaces the function that decodes it, which releases the encoded text. */
    private content: Chunk | (() => Chunk),
    private summary: ChunkSummary | null = null,
  ) {}

  read(): Chunk {
    if (typeof this.content === 'function') {
      this.content = this.content();
      this.initialPartitions = groupByPartition(
        this.name,
        this.content.records,
      );
    }
    return this.content;
  }

  /** The partition's records as they were in storage, without later changes. */
  readInitialPartition(key: string): readonly StoredRecord[] {
    this.read();
    return this.initialPartitions[key] ?? [];
  }

  getSummary(): ChunkSummary {
    return (this.summary ??= summarizeChunk(this.name, this.read()));
  }

  invalidateSummary(): void {
    this.summary = null;
  }
}
