import {sortBy} from 'lodash-es';
import type {Category, CategoryType, Label, Ledger} from '../types/records';
import {BUILT_IN_CATEGORIES, BUILT_IN_LEDGERS} from './builtInRecords';
import {omitDeleted} from './records';
import {foldText} from './text';

export function indexById<T extends {id: string}>(
  records: readonly T[],
): Map<string, T> {
  return new Map(records.map(record => [record.id, record]));
}

/** The id breaks ties, so every phone shows the same order. */
export function sortBySortIndex<T extends {id: string; sortIndex: number}>(
  records: readonly T[],
): T[] {
  return sortBy(records, ['sortIndex', 'id']);
}

export function getNextSortIndex(
  records: readonly {sortIndex: number}[],
): number {
  return Math.max(-1, ...records.map(record => record.sortIndex)) + 1;
}

export function mergeWithBuiltIns<T extends Ledger | Category>(
  builtInRecords: readonly T[],
  storedRecords: readonly T[],
): T[] {
  return sortBySortIndex([
    ...indexById([...builtInRecords, ...storedRecords]).values(),
  ]);
}

/** Two phones can each hide a different "last" record; the first built-in then shows. */
function ensureVisibleRecord<T extends Ledger | Category>(
  visibleRecords: T[],
  allRecords: readonly T[],
  firstBuiltIn: T | undefined,
): T[] {
  return visibleRecords.length > 0
    ? visibleRecords
    : allRecords.filter(record => record.id === firstBuiltIn?.id);
}

export function listVisibleLedgers(ledgers: readonly Ledger[]): Ledger[] {
  return ensureVisibleRecord(
    omitDeleted(ledgers),
    ledgers,
    BUILT_IN_LEDGERS[0],
  );
}

export interface CategoryNode {
  category: Category;
  subcategories: Category[];
}

/** The visible top-level categories of `type`, each with its visible subcategories. */
export function buildCategoryTree(
  categories: readonly Category[],
  type: CategoryType,
): CategoryNode[] {
  const visibleCategories = omitDeleted(categories).filter(
    category => category.type === type,
  );
  return ensureVisibleRecord(
    visibleCategories.filter(category => category.parentId === null),
    categories,
    BUILT_IN_CATEGORIES.find(category => category.type === type),
  ).map(category => ({
    category,
    subcategories: visibleCategories.filter(
      ({parentId}) => parentId === category.id,
    ),
  }));
}

/**
 * Maps every label id to the label that represents it. Labels of one kind and
 * name, created on two phones, share one representative: a visible one if any.
 */
export function mapCanonicalLabels(
  labels: readonly Label[],
): Map<string, Label> {
  const labelsByName = new Map<string, Label>();
  const labelsById = new Map<string, Label>();
  for (const label of sortBy(labels, ['deleted', 'id'])) {
    const nameKey = `${label.kind}:${foldText(label.name)}`;
    const canonicalLabel = labelsByName.get(nameKey) ?? label;
    labelsByName.set(nameKey, canonicalLabel);
    labelsById.set(label.id, canonicalLabel);
  }
  return labelsById;
}

/**
 * Moves the record at `index` one step, and returns only the records whose
 * `sortIndex` changes: rewriting the others could undo another phone's edits.
 */
export function moveRecord<T extends {sortIndex: number}>(
  sortedRecords: readonly T[],
  index: number,
  step: number,
): T[] {
  const reordered = [...sortedRecords];
  reordered.splice(Math.max(0, index + step), 0, ...reordered.splice(index, 1));
  let previousSortIndex = -Infinity;
  return reordered.flatMap((record, position) => {
    const sortIndex = Math.max(
      sortedRecords[position]?.sortIndex ?? 0,
      previousSortIndex + 1,
    );
    previousSortIndex = sortIndex;
    return sortIndex === record.sortIndex ? [] : [{...record, sortIndex}];
  });
}

export class LastVisibleRecordError extends Error {
  constructor(id: string) {
    super(`Cannot hide id=${id}: it is the last visible record of its kind`);
    this.name = 'LastVisibleRecordError';
  }
}
