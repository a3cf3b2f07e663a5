import type {CollectionName, Entry, StoredRecord} from '../../types/records';
import {decodeEntries, encodeEntries, type EntryColumns} from './entryColumns';

/** Keeps a chunk of the longest records under 1 MB; Android cannot read about 2 MB. */
export const CHUNK_RECORD_COUNT = 500;

export const MANIFEST_KEY = 'manifest';
export const PREFERENCES_KEY = 'persist:preferences';

export type StoredValues = Record<string, string>;

/** Returns the values that change from one format version to the next. */
export type Migration = (values: StoredValues) => StoredValues;

/** The migration at index n converts format version n + 1 to n + 2. */
export const MIGRATIONS: readonly Migration[] = [];

export function getFormatVersion(
  migrations: readonly Migration[] = MIGRATIONS,
): number {
  return migrations.length + 1;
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

export interface Manifest {
  formatVersion: number;
  chunkCounts: Record<CollectionName, number>;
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
