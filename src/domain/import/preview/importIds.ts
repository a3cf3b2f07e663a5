import SparkMD5 from 'spark-md5';

import type {Entry} from '../../../types/records';
import {getDate} from '../../dates';
import {getSignedAmount} from '../../entries';

// 96 bits. MD5 identifies rows here and guards nothing.
const HASH_LENGTH = 24;

type EntryContent = Pick<Entry, 'occurredAt' | 'type' | 'amount' | 'note'>;

/** Stored ids depend on this format; a change would import every old row again. */
export function getContentKey(entry: EntryContent): string {
  return `${getDate(entry.occurredAt)}|${getSignedAmount(entry)}|${entry.note}`;
}

export function getImportHash(row: EntryContent): string {
  return SparkMD5.hash(getContentKey(row)).slice(0, HASH_LENGTH);
}

export function getImportedEntryId(
  importHash: string,
  occurrenceIndex: number,
): string {
  return `${importHash}:${occurrenceIndex}`;
}

/** Undoing an import clears the batch id, which tells it apart from a deletion by the user. */
export function isIdAvailable(storedEntry: Entry | undefined): boolean {
  return (
    !storedEntry || (storedEntry.deleted && storedEntry.importBatchId === null)
  );
}
