import {memoize} from 'lodash-es';

import type {Entry} from '../../../types/records';
import {
  addDays,
  countDaysBetween,
  getDate,
  MIN_DATE,
  type LocalDate,
} from '../../dates';
import {getSignedAmount} from '../../entries';
import {negateAmount} from '../../money';
import {getDateSpan} from '../batches';
import {
  forEachInBatches,
  scaleProgress,
  type ProgressListener,
} from '../progress';
import type {ParsedRow} from '../types';
import {
  getContentKey,
  getImportedEntryId,
  getImportHash,
  isIdAvailable,
} from './importIds';
import type {EntryReferences, ExistingRecords, PreviewRow} from './types';

const SIMILAR_DAY_COUNT = 3;
// Nearest first.
const SIMILAR_DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3];

type EntryIndex = Map<string, Entry[]>;

function addToIndex(index: EntryIndex, key: string, entry: Entry): void {
  const entries = index.get(key) ?? [];
  entries.push(entry);
  index.set(key, entries);
}

const getDayNumberOfDate = memoize((date: LocalDate) =>
  countDaysBetween(MIN_DATE, date),
);

function getDayNumber({occurredAt}: {occurredAt: string}): number {
  return getDayNumberOfDate(getDate(occurredAt));
}

/** A transfer appears under both its accounts, as each one's statement shows it. */
function listPaymentKeys(entry: Entry): string[] {
  return entry.type === 'transfer'
    ? [
        `${entry.accountId} ${negateAmount(entry.amount)}`,
        `${entry.toAccountId} ${entry.amount}`,
      ]
    : [`${entry.accountId} ${getSignedAmount(entry)}`];
}

/** The entries that have a row's amount and are close to its day. */
function listCandidates(
  rows: PreviewRow[],
  existing: ExistingRecords,
): Entry[] {
  const span = getDateSpan(rows.map(({row}) => row));
  if (!span) {
    return [];
  }
  const range = {
    startDate: addDays(span.startDate, -SIMILAR_DAY_COUNT),
    endDate: addDays(span.endDate, SIMILAR_DAY_COUNT),
  };
  const daysByAmount = new Map<string, Set<number>>();
  for (const {row} of rows) {
    const days = daysByAmount.get(row.amount) ?? new Set();
    daysByAmount.set(row.amount, days.add(getDayNumber(row)));
  }
  return existing.listEntries(range).filter(entry => {
    const days = daysByAmount.get(entry.amount);
    const dayNumber = days ? getDayNumber(entry) : 0;
    return (
      days && SIMILAR_DAY_OFFSETS.some(offset => days.has(dayNumber + offset))
    );
  });
}

/**
 * Compares the rows that no earlier import holds with the other entries of
 * their days. Each entry accounts for one row at most.
 */
async function matchByContent(
  newRows: PreviewRow[],
  existing: ExistingRecords,
  matchedIds: Set<string>,
  onProgress: ProgressListener,
): Promise<void> {
  const candidates = listCandidates(newRows, existing).filter(
    ({id}) => !matchedIds.has(id),
  );
  if (candidates.length === 0) {
    return;
  }
  const entriesByContent: EntryIndex = new Map();
  const entriesByPaymentDay: EntryIndex = new Map();
  const paymentKeys = new Set<string>();
  await forEachInBatches(
    candidates,
    scaleProgress(onProgress, 0, 0.4),
    entry => {
      addToIndex(entriesByContent, getContentKey(entry), entry);
      if (entry.source === 'import') {
        return;
      }
      for (const key of listPaymentKeys(entry)) {
        paymentKeys.add(key);
        addToIndex(entriesByPaymentDay, `${key} ${getDayNumber(entry)}`, entry);
      }
    },
  );

  await forEachInBatches(
    newRows,
    scaleProgress(onProgress, 0.4, 0.7),
    previewRow => {
      const entry = entriesByContent.get(getContentKey(previewRow.row))?.pop();
      if (entry) {
        previewRow.status = 'duplicate';
        matchedIds.add(entry.id);
      }
    },
  );

  await forEachInBatches(
    newRows,
    scaleProgress(onProgress, 0.7, 1),
    previewRow => {
      const {row, references, status} = previewRow;
      const key = `${references.accountId} ${getSignedAmount(row)}`;
      if (status === 'new' && paymentKeys.has(key)) {
        const dayNumber = getDayNumber(row);
        previewRow.similarEntry =
          SIMILAR_DAY_OFFSETS.map(offset =>
            entriesByPaymentDay
              .get(`${key} ${dayNumber + offset}`)
              ?.find(({id}) => !matchedIds.has(id)),
          ).find(Boolean) ?? null;
      }
    },
  );
}

/** `entry` is the stored entry with the row's id. */
function getRowStatus(entry: Entry | undefined): PreviewRow['status'] {
  if (isIdAvailable(entry)) {
    return 'new';
  }
  return entry?.deleted ? 'deleted' : 'duplicate';
}

/** Finds which rows the phone already has. */
export async function matchRows(
  rows: ParsedRow[],
  existing: ExistingRecords,
  resolveReferences: (row: ParsedRow) => EntryReferences,
  onProgress: ProgressListener,
): Promise<PreviewRow[]> {
  const previewRows: PreviewRow[] = [];
  const occurrenceCounts = new Map<string, number>();
  const matchedIds = new Set<string>();
  await forEachInBatches(rows, scaleProgress(onProgress, 0, 0.7), row => {
    const importHash = getImportHash(row);
    const occurrenceIndex = occurrenceCounts.get(importHash) ?? 0;
    occurrenceCounts.set(importHash, occurrenceIndex + 1);
    const id = getImportedEntryId(importHash, occurrenceIndex);
    const entry = existing.getEntry(id);
    const status = getRowStatus(entry);
    if (status === 'duplicate') {
      matchedIds.add(id);
    }
    const references = resolveReferences(row);
    previewRows.push({
      row,
      references,
      importHash,
      occurrenceIndex,
      status,
      similarEntry: null,
    });
  });

  const newRows = previewRows.filter(({status}) => status === 'new');
  await matchByContent(
    newRows,
    existing,
    matchedIds,
    scaleProgress(onProgress, 0.7, 1),
  );
  return previewRows;
}
