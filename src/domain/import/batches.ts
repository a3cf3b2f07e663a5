import {maxBy, minBy} from 'lodash-es';

import type {
  Entry,
  RecordBatch,
  RecordSet,
  StoredRecord,
} from '../../types/records';
import {type DateRange, getDate} from '../dates';
import {createId, omitDeleted} from '../records';

export interface ImportBatchSummary {
  batchId: string;
  importedAtMs: number;
  entryCount: number;
}

const TIMESTAMP_RADIX = 36;

/** Starts with the time of the import, which the entries, stamped with the epoch, lack. */
export function createBatchId(nowMs: number): string {
  return `${nowMs.toString(TIMESTAMP_RADIX)}.${createId().slice(0, 8)}`;
}

/** The imports that still have entries, the latest first. */
export function summarizeBatches(
  entries: readonly Entry[],
): ImportBatchSummary[] {
  const entryCounts = new Map<string, number>();
  for (const {importBatchId, deleted} of entries) {
    if (importBatchId !== null && !deleted) {
      entryCounts.set(importBatchId, (entryCounts.get(importBatchId) ?? 0) + 1);
    }
  }
  return Array.from(entryCounts, ([batchId, entryCount]) => ({
    batchId,
    importedAtMs: parseInt(batchId, TIMESTAMP_RADIX),
    entryCount,
  })).sort((left, right) => right.importedAtMs - left.importedAtMs);
}

/** From the first to the last day of `entries`; null without any. */
export function getDateSpan(
  entries: readonly Pick<Entry, 'occurredAt'>[],
): DateRange | null {
  const first = minBy(entries, ({occurredAt}) => occurredAt);
  const last = maxBy(entries, ({occurredAt}) => occurredAt);
  return first && last
    ? {startDate: getDate(first.occurredAt), endDate: getDate(last.occurredAt)}
    : null;
}

export function collectReferencedIds(
  entries: readonly Entry[],
): Set<string | null> {
  const ids = new Set<string | null>();
  for (const {
    ledgerId,
    categoryId,
    accountId,
    toAccountId,
    labelIds,
  } of entries) {
    ids.add(ledgerId).add(categoryId).add(accountId).add(toAccountId);
    labelIds.forEach(labelId => ids.add(labelId));
  }
  return ids;
}

/** Deletes an import's entries, and the records it created that nothing else uses. */
export function createUndoBatch(
  records: RecordSet,
  batchId: string,
): RecordBatch {
  const usedIds = collectReferencedIds(
    omitDeleted(records.entries).filter(
      entry => entry.importBatchId !== batchId,
    ),
  );
  const {autoRules, debts, debtPayments, balanceAdjustments} = records;
  omitDeleted([
    ...autoRules,
    ...debts,
    ...debtPayments,
    ...balanceAdjustments,
  ]).forEach(({accountId}) => usedIds.add(accountId));
  omitDeleted(autoRules).forEach(({ledgerId, categoryId}) =>
    usedIds.add(ledgerId).add(categoryId),
  );
  const isRemovable = ({id}: StoredRecord): boolean =>
    id.startsWith(`${batchId}:`) && !usedIds.has(id);
  omitDeleted(records.categories)
    .filter(category => !isRemovable(category))
    .forEach(({parentId}) => usedIds.add(parentId));

  const deleteRemovable = <T extends StoredRecord>(collection: T[]): T[] =>
    omitDeleted(collection)
      .filter(isRemovable)
      .map(record => ({...record, deleted: true}));
  return {
    ledgers: deleteRemovable(records.ledgers),
    categories: deleteRemovable(records.categories),
    accounts: deleteRemovable(records.accounts),
    labels: deleteRemovable(records.labels),
    entries: records.entries
      .filter(entry => entry.importBatchId === batchId)
      .map(entry => ({...entry, deleted: true, importBatchId: null})),
  };
}
