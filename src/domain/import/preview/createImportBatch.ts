import type {Entry, RecordBatch, StoredRecord} from '../../../types/records';
import {EPOCH_MS, getNextUpdatedAt} from '../../records';
import {MAX_NOTE_LENGTH, sanitizeText} from '../../text';
import {collectReferencedIds} from '../batches';
import {forEachInBatches, type ProgressListener} from '../progress';
import {getImportedEntryId, isIdAvailable} from './importIds';
import type {ExistingRecords, ImportPreview, PreviewRow} from './types';

export interface ImportRequest {
  preview: ImportPreview;
  /** The selected rows of `preview`, with any category that the user set. */
  rows: PreviewRow[];
  affectsBalance: boolean;
}

/** A selected duplicate takes the next free occurrence index after those of the file's rows. */
function createIdAllocator(
  {rows}: ImportPreview,
  getEntry: ExistingRecords['getEntry'],
): (row: PreviewRow) => string {
  const nextIndexes = new Map(
    rows.map(row => [row.importHash, row.occurrenceIndex + 1]),
  );
  return ({importHash, occurrenceIndex, status}) => {
    if (status === 'new') {
      return getImportedEntryId(importHash, occurrenceIndex);
    }
    let freeIndex = nextIndexes.get(importHash) ?? 0;
    while (
      !isIdAvailable(getEntry(getImportedEntryId(importHash, freeIndex)))
    ) {
      freeIndex++;
    }
    nextIndexes.set(importHash, freeIndex + 1);
    return getImportedEntryId(importHash, freeIndex);
  };
}

/** The entries, and the drafted records that they use, stamped for `mergeLocalRecords`. */
export async function createImportBatch(
  {preview, rows, affectsBalance}: ImportRequest,
  getEntry: ExistingRecords['getEntry'],
  nowMs: number,
  onProgress: ProgressListener,
): Promise<RecordBatch & {entries: Entry[]}> {
  const allocateId = createIdAllocator(preview, getEntry);
  const entries: Entry[] = [];
  await forEachInBatches(rows, onProgress, previewRow => {
    const {row, references, importHash} = previewRow;
    const id = allocateId(previewRow);
    const storedEntry = getEntry(id);
    // A sync can deliver the same row between the preview and the import.
    if (isIdAvailable(storedEntry)) {
      entries.push({
        id,
        updatedAt: storedEntry
          ? getNextUpdatedAt(storedEntry, nowMs)
          : EPOCH_MS,
        deleted: false,
        ledgerId: references.ledgerId,
        type: row.type,
        amount: row.amount,
        categoryId: references.categoryId,
        accountId: references.accountId,
        toAccountId: references.toAccountId,
        occurredAt: row.occurredAt,
        labelIds: references.labelIds,
        note:
          row.note.length > MAX_NOTE_LENGTH
            ? sanitizeText(row.note, MAX_NOTE_LENGTH)
            : row.note,
        source: 'import',
        importHash,
        importBatchId: preview.batchId,
        affectsBalance,
      });
    }
  });

  const {ledgers, categories, accounts, labels} = preview.newRecords;
  const usedIds = collectReferencedIds(entries);
  categories
    .filter(({id}) => usedIds.has(id))
    .forEach(({parentId}) => usedIds.add(parentId));
  const stampUsedRecords = <T extends StoredRecord>(records: T[]): T[] =>
    records
      .filter(({id}) => usedIds.has(id))
      .map(record => ({...record, updatedAt: nowMs}));
  return {
    ledgers: stampUsedRecords(ledgers),
    categories: stampUsedRecords(categories),
    accounts: stampUsedRecords(accounts),
    labels: stampUsedRecords(labels),
    entries,
  };
}
