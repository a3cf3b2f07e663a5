import type {Category, Entry, Label} from '../../types/records';
import {getDate} from '../dates';
import {compareAmounts} from '../money';
import type {EntryFilter} from './entryFilter';
import {foldSearchText, getAmountPrefix, splitSearchTerms} from './searchText';

export interface SearchRequest {
  /** Each word must occur in the note, the category, a label or the amount. */
  query: string;
  filter: EntryFilter;
  /** Built-in categories are found by their translated names. */
  getCategoryName(category: Category): string;
}

export interface SearchCatalog {
  categoriesById: ReadonlyMap<string, Category>;
  /** Ids of labels with one kind and name map to the same label. */
  labelsById: ReadonlyMap<string, Label>;
}

/** `foldedNote` is the entry's note after `foldSearchText`. */
export type EntryMatcher = (entry: Entry, foldedNote: string) => boolean;

function collectIds<T>(
  recordsById: ReadonlyMap<string, T>,
  isMatch: (record: T) => boolean,
): Set<string | null> {
  return new Set(
    [...recordsById].filter(([, record]) => isMatch(record)).map(([id]) => id),
  );
}

function hasAnyLabel(entry: Entry, labelIds: Set<string | null>): boolean {
  return labelIds.size > 0 && entry.labelIds.some(id => labelIds.has(id));
}

function createTermMatcher(
  term: string,
  {getCategoryName}: SearchRequest,
  {categoriesById, labelsById}: SearchCatalog,
): EntryMatcher {
  const hasTerm = (name: string): boolean =>
    foldSearchText(name).includes(term);
  const namedCategoryIds = collectIds(categoriesById, category =>
    hasTerm(getCategoryName(category)),
  );
  const categoryIds = collectIds(
    categoriesById,
    ({id, parentId}) =>
      namedCategoryIds.has(id) || namedCategoryIds.has(parentId),
  );
  const labelIds = collectIds(labelsById, label => hasTerm(label.name));
  const amountPrefix = getAmountPrefix(term);
  return (entry, foldedNote) =>
    foldedNote.includes(term) ||
    categoryIds.has(entry.categoryId) ||
    hasAnyLabel(entry, labelIds) ||
    (amountPrefix !== null && entry.amount.startsWith(amountPrefix));
}

function createFilterMatchers(
  filter: EntryFilter,
  {categoriesById, labelsById}: SearchCatalog,
): EntryMatcher[] {
  const {ledgerId, type, source, categoryId, accountId, labelId} = filter;
  const {missingLabelKind, startDate, endDate, minAmount, maxAmount} = filter;
  const matchers: EntryMatcher[] = [];
  if (ledgerId) {
    matchers.push(entry => entry.ledgerId === ledgerId);
  }
  if (type) {
    matchers.push(entry => entry.type === type);
  }
  if (source) {
    matchers.push(entry => entry.source === source);
  }
  if (categoryId) {
    const categoryIds = collectIds(
      categoriesById,
      ({parentId}) => !filter.excludesSubcategories && parentId === categoryId,
    ).add(categoryId);
    matchers.push(entry => categoryIds.has(entry.categoryId));
  }
  if (accountId) {
    matchers.push(
      entry => entry.accountId === accountId || entry.toAccountId === accountId,
    );
  }
  if (labelId) {
    const labelIds = collectIds(
      labelsById,
      label => label === labelsById.get(labelId),
    ).add(labelId);
    matchers.push(entry => hasAnyLabel(entry, labelIds));
  }
  if (missingLabelKind) {
    const labelIds = collectIds(
      labelsById,
      label => label.kind === missingLabelKind,
    );
    matchers.push(entry => !hasAnyLabel(entry, labelIds));
  }
  if (startDate) {
    matchers.push(entry => getDate(entry.occurredAt) >= startDate);
  }
  if (endDate) {
    matchers.push(entry => getDate(entry.occurredAt) <= endDate);
  }
  if (minAmount) {
    matchers.push(entry => compareAmounts(entry.amount, minAmount) >= 0);
  }
  if (maxAmount) {
    matchers.push(entry => compareAmounts(entry.amount, maxAmount) <= 0);
  }
  return matchers;
}

/** Resolves names to id sets once, so that a test of an entry folds no text. */
export function createEntryMatcher(
  request: SearchRequest,
  catalog: SearchCatalog,
): EntryMatcher {
  const isLive: EntryMatcher = entry => !entry.deleted;
  return [
    ...createFilterMatchers(request.filter, catalog),
    ...splitSearchTerms(request.query).map(term =>
      createTermMatcher(term, request, catalog),
    ),
  ].reduceRight(
    (matchesRest, matcher) => (entry, foldedNote) =>
      matcher(entry, foldedNote) && matchesRest(entry, foldedNote),
    isLive,
  );
}
