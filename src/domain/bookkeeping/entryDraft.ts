import type {Entry, Label, LabelKind} from '../../types/records';
import type {LocalDateTime} from '../dates';
import {createRecordBase} from '../records';

/** The fields of an entry that the user chooses. */
export type EntryDraft = Pick<
  Entry,
  | 'type'
  | 'amount'
  | 'ledgerId'
  | 'categoryId'
  | 'accountId'
  | 'toAccountId'
  | 'occurredAt'
  | 'labelIds'
  | 'note'
>;

function createManualEntryBase(): Omit<Entry, keyof EntryDraft> {
  return {
    ...createRecordBase(),
    source: 'manual',
    importHash: null,
    importBatchId: null,
    affectsBalance: true,
  };
}

/** Saving over an entry that a sync has just deleted restores it, so the edit is not lost. */
export function buildEntry(draft: EntryDraft, storedEntry?: Entry): Entry {
  const isTransfer = draft.type === 'transfer';
  return {
    ...(storedEntry ?? createManualEntryBase()),
    ...draft,
    deleted: false,
    categoryId: isTransfer ? null : draft.categoryId,
    toAccountId: isTransfer ? draft.toAccountId : null,
  };
}

/** The copy is a manual entry, so undoing an import or rerunning a rule ignores it. */
export function copyEntry(entry: Entry, occurredAt: LocalDateTime): Entry {
  return {...entry, ...createManualEntryBase(), occurredAt};
}

type LabelsById = ReadonlyMap<string, Label>;

/** Omits the labels that have not synced yet. */
export function listEntryLabels(
  labelIds: readonly string[],
  labelsById: LabelsById,
): Label[] {
  return labelIds.flatMap(id => labelsById.get(id) ?? []);
}

/** An entry has at most one label of each kind. A `labelId` of null removes it. */
export function replaceLabel(
  labelIds: readonly string[],
  kind: LabelKind,
  labelId: string | null,
  labelsById: LabelsById,
): string[] {
  // A label that has not synced yet has no known kind, and could exceed the limit.
  const otherIds = labelIds.filter(
    id => (labelsById.get(id)?.kind ?? kind) !== kind,
  );
  return labelId === null ? otherIds : [...otherIds, labelId];
}
