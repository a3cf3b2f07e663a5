import {toLocalDate} from '../../dates';
import {createBatchId} from '../batches';
import type {ProgressListener} from '../progress';
import type {ParsedRow, ParsedStatement} from '../types';
import {CatalogDraft} from './CatalogDraft';
import {matchRows} from './matchRows';
import {createCategoryResolver} from './resolveCategories';
import type {
  EntryReferences,
  ExistingRecords,
  ImportDestination,
  ImportPreview,
} from './types';

export interface PreviewInput {
  statement: ParsedStatement;
  destination: ImportDestination;
  existing: ExistingRecords;
  nowMs: number;
}

export async function buildPreview(
  {statement, destination, existing, nowMs}: PreviewInput,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  const batchId = createBatchId(nowMs);
  const draft = new CatalogDraft(existing, batchId, toLocalDate(nowMs));
  const resolveCategoryId = createCategoryResolver(
    existing,
    draft,
    destination.createsCategories,
  );

  function resolveLabelIds({
    merchantName,
    memberName,
    projectName,
  }: ParsedRow): string[] {
    return [
      memberName && draft.resolveLabelId('member', memberName),
      merchantName && draft.resolveLabelId('merchant', merchantName),
      projectName && draft.resolveLabelId('project', projectName),
    ].filter(Boolean);
  }

  function resolveReferences(row: ParsedRow): EntryReferences {
    const isTransfer = row.type === 'transfer';
    return {
      ledgerId:
        destination.usesFileLedgers && row.ledgerName
          ? draft.resolveLedgerId(row.ledgerName)
          : destination.ledgerId,
      categoryId:
        row.type === 'transfer' ? null : resolveCategoryId(row, row.type),
      accountId:
        isTransfer || (destination.usesFileAccounts && row.accountName)
          ? draft.resolveAccountId(row.accountName)
          : destination.accountId,
      toAccountId: isTransfer
        ? draft.resolveAccountId(row.toAccountName)
        : null,
      labelIds: resolveLabelIds(row),
    };
  }

  const rows = await matchRows(
    statement.rows,
    existing,
    resolveReferences,
    onProgress,
  );
  return {...statement, batchId, rows, newRecords: draft.newRecords};
}
