import {memoize, once} from 'lodash-es';

import type {CategoryType, Entry} from '../../../types/records';
import {OTHER_CATEGORY_IDS} from '../../builtInRecords';
import {indexById} from '../../catalog';
import {MAX_NOTE_LENGTH} from '../../text';
import type {ParsedRow} from '../types';
import {findBuiltInCategoryId} from '../vocabulary/categories';
import type {CatalogDraft} from './CatalogDraft';
import type {ExistingRecords} from './types';

/** Equal for two payments to one payee, whose descriptions differ in dates and reference numbers. */
export function getPayeeKey(type: string, text: string): string {
  const words = text
    .slice(0, MAX_NOTE_LENGTH)
    .toLowerCase()
    .replace(/[\d\s#*./:-]+/g, '');
  return words && `${type} ${words}`;
}

/** The latest categorised entry for each merchant and note. */
function indexHistory(
  {catalog, recentEntries}: ExistingRecords,
  getMerchantKey: typeof getPayeeKey,
): Map<string, Entry> {
  const categoriesById = indexById(catalog.categories);
  const labelsById = indexById(catalog.labels);
  const entriesByPayee = new Map<string, Entry>();
  const addEntry = (key: string, entry: Entry): void => {
    if (
      key &&
      entry.occurredAt >= (entriesByPayee.get(key)?.occurredAt ?? '')
    ) {
      entriesByPayee.set(key, entry);
    }
  };
  for (const entry of recentEntries) {
    const category = categoriesById.get(entry.categoryId ?? '');
    if (category && category.id !== OTHER_CATEGORY_IDS[category.type]) {
      addEntry(getPayeeKey(entry.type, entry.note), entry);
      for (const labelId of entry.labelIds) {
        const label = labelsById.get(labelId);
        if (label?.kind === 'merchant') {
          addEntry(getMerchantKey(entry.type, label.name), entry);
        }
      }
    }
  }
  return entriesByPayee;
}

/** Takes the category from the file's name, else from earlier entries, else "Other". */
export function createCategoryResolver(
  existing: ExistingRecords,
  draft: CatalogDraft,
  createsCategories: boolean,
): (row: ParsedRow, type: CategoryType) => string {
  const {categories} = existing.catalog;
  const categoriesById = indexById(categories);
  const getMerchantKey = memoize(
    getPayeeKey,
    (type, name) => `${type} ${name}`,
  );
  const getHistory = once(() => indexHistory(existing, getMerchantKey));
  const findSynonymId = memoize(
    (type: CategoryType, name: string) =>
      categoriesById.get(findBuiltInCategoryId(type, name) ?? '')?.id,
    (type, name) => `${type} ${name}`,
  );
  const getDefaultId = memoize(
    (type: CategoryType) =>
      (
        categoriesById.get(OTHER_CATEGORY_IDS[type]) ??
        categories.find(category => category.type === type)
      )?.id ?? OTHER_CATEGORY_IDS[type],
  );

  function resolveByName(
    type: CategoryType,
    parentId: string | null,
    name: string,
  ): string | undefined {
    return createsCategories
      ? draft.resolveCategoryId(type, parentId, name)
      : draft.findCategoryId(type, parentId, name);
  }

  function resolveFromFile(
    row: ParsedRow,
    type: CategoryType,
  ): string | undefined {
    // In a file with ledgers the user chose the names, so none is replaced by a synonym.
    const categoryId =
      draft.findCategoryId(type, null, row.categoryName) ??
      (row.ledgerName ? undefined : findSynonymId(type, row.categoryName)) ??
      resolveByName(type, null, row.categoryName);
    const canHaveSubcategory =
      categoryId && !categoriesById.get(categoryId)?.parentId;
    return canHaveSubcategory && row.subcategoryName
      ? (resolveByName(type, categoryId, row.subcategoryName) ?? categoryId)
      : categoryId;
  }

  function findInHistory(row: ParsedRow): string | undefined {
    const history = getHistory();
    const entry =
      history.get(getMerchantKey(row.type, row.merchantName)) ??
      history.get(getPayeeKey(row.type, row.note));
    return entry?.categoryId ?? undefined;
  }

  return (row, type) => {
    const fileCategoryId = row.categoryName
      ? resolveFromFile(row, type)
      : undefined;
    const isUncategorized =
      !fileCategoryId ||
      (fileCategoryId === OTHER_CATEGORY_IDS[type] && !row.ledgerName);
    return isUncategorized
      ? (findInHistory(row) ?? getDefaultId(type))
      : fileCategoryId;
  };
}
