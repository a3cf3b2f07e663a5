import type {Category, Entry, Label} from '../../types/records';
import {getDate} from '../dates';
import {compareAmounts} from '../money';
import {getAmountPrefix} from './amountPrefix';
import type {EntryFilter} from './entryFilter';
import {createSubstringPattern} from './textPattern';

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

export type EntryMatcher = (entry: Entry) => boolean;

function collectIds<T>(
  recordsById: ReadonlyMap<string, T>,
  isMatch: (record: T) => boolean,
): Set<string | null> {
  const ids = new Set<string | null>();
  recordsById.forEach((record, id) => {
    if (isMatch(record)) {
      ids.add(id);
    }
  });
  return ids;
}

function hasAnyLabel(entry: Entry, labelIds: Set<string | null>): boolean {
  return entry.labelIds.some(id => labelIds.has(id));
}

function createTermMatcher(
  term: string,
  {getCategoryName}: SearchRequest,
  {categoriesById, labelsById}: SearchCatalog,
): EntryMatcher {
  const pattern = createSubstringPattern(term);
  const namedCategoryIds = collectIds(categoriesById, category =>
    pattern.test(getCategoryName(category)),
  );
  const categoryIds = collectIds(
    categoriesById,
    ({id, parentId}) =>
      namedCategoryIds.has(id) || namedCategoryIds.has(parentId),
  );
  const labelIds = collectIds(labelsById, label => pattern.test(label.name));
  const amountPrefix = getAmountPrefix(term);
  const matchesNote: EntryMatcher = entry => pattern.test(entry.note);
  if (categoryIds.size === 0 && labelIds.size === 0 && amountPrefix === null) {
    return matchesNote;
  }
  return entry =>
    matchesNote(entry) ||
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

/** Resolves names to id sets once, so that only the note is matched for each entry. */
export function createEntryMatcher(
  request: SearchRequest,
  catalog: SearchCatalog,
): EntryMatcher {
  const terms = request.query.match(/\S+/g) ?? [];
  const [firstMatcher = () => true, ...otherMatchers] = [
    ...createFilterMatchers(request.filter, catalog),
    ...terms.map(term => createTermMatcher(term, request, catalog)),
  ];
  return otherMatchers.reduce(
    (left, right) => entry => left(entry) && right(entry),
    firstMatcher,
  );
}
