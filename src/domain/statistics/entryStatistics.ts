import type {
  Category,
  CategoryType,
  Entry,
  Label,
  LabelKind,
} from '../../types/records';
import {compareEntriesNewestFirst} from '../entries';
import {compareAmounts, negateAmount} from '../money';
import {rankShares, type Share} from './shares';
import {mergeSubtotals, sumByKey, type Subtotals} from './subtotals';

export const MEASURES = ['expense', 'income', 'balance'] as const;
export type Measure = (typeof MEASURES)[number];

/** Not a valid record id. */
export const NO_LABEL_KEY = '(no label)';
const LARGEST_ENTRY_COUNT = 5;

/** Leaves out transfers and deleted entries. A null `ledgerId` means all ledgers. */
export function groupEntriesByType(
  entries: readonly Entry[],
  ledgerId: string | null,
): Record<CategoryType, Entry[]> {
  const groups: Record<CategoryType, Entry[]> = {expense: [], income: []};
  for (const entry of entries) {
    if (
      !entry.deleted &&
      entry.type !== 'transfer' &&
      (ledgerId === null || entry.ledgerId === ledgerId)
    ) {
      groups[entry.type].push(entry);
    }
  }
  return groups;
}

/** The balance is income minus expense, key by key. */
export function applyMeasure(
  measure: Measure,
  getSubtotals: (type: CategoryType) => Subtotals,
): Subtotals {
  if (measure !== 'balance') {
    return getSubtotals(measure);
  }
  const negatedExpenses = new Map(
    [...getSubtotals('expense')].map(([key, {amount, count}]) => [
      key,
      {amount: negateAmount(amount), count},
    ]),
  );
  return mergeSubtotals([getSubtotals('income'), negatedExpenses]);
}

/** Only an entry's first label of `kind` counts, so no amount is counted twice. */
export function sumByLabel(
  entries: readonly Entry[],
  labelsById: ReadonlyMap<string, Label>,
  kind: LabelKind,
): Subtotals {
  return sumByKey(entries, ({labelIds}) => {
    for (const labelId of labelIds) {
      const label = labelsById.get(labelId);
      if (label?.kind === kind) {
        return label.id;
      }
    }
    return NO_LABEL_KEY;
  });
}

/**
 * With a null `parentId`, ranks the top-level categories, each including its
 * subcategories. Otherwise ranks that category's subcategories, and its own
 * entries under the key `parentId`.
 */
export function rankCategories(
  categorySubtotals: readonly Subtotals[],
  categoriesById: ReadonlyMap<string, Category>,
  parentId: string | null,
): Share[] {
  return rankShares(
    mergeSubtotals(categorySubtotals, categoryId => {
      const rootId = categoriesById.get(categoryId)?.parentId ?? categoryId;
      if (parentId === null) {
        return rootId;
      }
      return rootId === parentId ? categoryId : null;
    }),
  );
}

function compareEntriesLargestFirst(left: Entry, right: Entry): number {
  return (
    compareAmounts(right.amount, left.amount) ||
    compareEntriesNewestFirst(left, right)
  );
}

/** Takes linear time, because only the few leading entries are kept sorted. */
export function findLargestEntries(entries: readonly Entry[]): Entry[] {
  let largestEntries: Entry[] = [];
  for (const entry of entries) {
    const lastEntry = largestEntries[LARGEST_ENTRY_COUNT - 1];
    if (!lastEntry || compareEntriesLargestFirst(entry, lastEntry) < 0) {
      largestEntries = [...largestEntries, entry]
        .sort(compareEntriesLargestFirst)
        .slice(0, LARGEST_ENTRY_COUNT);
    }
  }
  return largestEntries;
}
