import type {CollectionName, Entry, StoredRecord} from '../../types/records';
import {getPartitionKeyGetter} from '../records/partitions';
import {decodeEntries, encodeEntries, type EntryColumns} from './entryColumns';

/** Keeps a chunk of the longest records under 1 MB; Android cannot read about 2 MB. */
export const CHUNK_RECORD_COUNT = 500;

export const MANIFEST_KEY = 'manifest';
export const PREFERENCES_KEY = 'persist:preferences';

export type StoredValues = Record<string, string>;

export class CorruptDataError extends Error {
  constructor(key: string) {
    super(`The stored value for key=${key} is missing or malformed`);
    this.name = 'CorruptDataError';
  }
}

/** `expired` prompts the user to sign in again. */
export type SessionStatus = 'signedOut' | 'signedIn' | 'expired';

/** Stored in the same batch as the records that it describes. */
export interface SyncCheckpoint {
  /** The account that the records belong to. */
  owner: {id: string; email: string} | null;
  sessionStatus: SessionStatus;
  /** The server revision up to which every change is stored here. */
  cursor: number;
  syncGeneration: string | null;
}

export const EMPTY_CHECKPOINT: SyncCheckpoint = {
  owner: null,
  sessionStatus: 'signedOut',
  cursor: 0,
  syncGeneration: null,
};

/** What a launch needs to know of a chunk without decoding it. */
export interface ChunkSummary {
  /** The partitions that have a record in the chunk: for entries, the months. */
  partitionKeys: string[];
  pendingCount: number;
  rejectedCount: number;
}

export interface Manifest {
  formatVersion: number;
  chunks: Record<CollectionName, ChunkSummary[]>;
  checkpoint: SyncCheckpoint;
}

export interface Chunk {
  records: StoredRecord[];
  /** Offsets into `records` of the changes that the server has not received. */
  pendingOffsets: Set<number>;
  /** The server's reason for each record that it refused, by offset. */
  rejections: Map<number, string>;
}

interface EncodedChunk {
  /** Entries by column; the records of every other collection as they are. */
  records: EntryColumns | StoredRecord[];
  pendingOffsets: number[];
  rejections: [offset: number, reason: string][];
}

export function getChunkKey(name: CollectionName, chunkIndex: number): string {
  return `${name}/${chunkIndex}`;
}

export function createEmptyChunk(): Chunk {
  return {records: [], pendingOffsets: new Set(), rejections: new Map()};
}

export function summarizeChunk(
  name: CollectionName,
  chunk: Chunk,
): ChunkSummary {
  return {
    partitionKeys: [...new Set(chunk.records.map(getPartitionKeyGetter(name)))],
    pendingCount: chunk.pendingOffsets.size,
    rejectedCount: chunk.rejections.size,
  };
}

export function encodeChunk(name: CollectionName, chunk: Chunk): string {
  const encodedChunk: EncodedChunk = {
    records:
      name === 'entries'
        ? encodeEntries(chunk.records as Entry[])
        : chunk.records,
    pendingOffsets: [...chunk.pendingOffsets],
    rejections: [...chunk.rejections],
  };
  return JSON.stringify(encodedChunk);
}

/** Throws when `value` is not an encoded chunk. */
export function decodeChunk(value: string): Chunk {
  const encodedChunk = JSON.parse(value) as EncodedChunk;
  const records: StoredRecord[] = Array.isArray(encodedChunk.records)
    ? encodedChunk.records
    : decodeEntries(encodedChunk.records);
  if (!records.every(record => typeof record.id === 'string')) {
    throw new TypeError('chunk.records contains a record without an id');
  }
  return {
    records,
    pendingOffsets: new Set(encodedChunk.pendingOffsets),
    rejections: new Map(encodedChunk.rejections),
  };
}

/** Throws a `CorruptDataError` when `value` is missing or `decode` throws. */
export function decodeValue<T>(
  key: string,
  value: string | undefined,
  decode: (value: string) => T,
): T {
  try {
    return decode(value ?? '');
  } catch {
    throw new CorruptDataError(key);
  }
}

export function decodeManifest(values: StoredValues): Manifest {
  return decodeValue(MANIFEST_KEY, values[MANIFEST_KEY], value => {
    const manifest = JSON.parse(value) as Manifest;
    if (
      !Number.isInteger(manifest.formatVersion) ||
      manifest.formatVersion < 1
    ) {
      throw new TypeError('manifest.formatVersion is not a positive integer');
    }
    return manifest;
  });
}
