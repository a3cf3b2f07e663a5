import type {Entry} from '../../types/records';

/*
 * Entries are stored by column, with each repeated value once. That is a third
 * of the size of an array of objects, parses faster, and lets the decoded
 * entries of a chunk share their strings.
 */

interface DictionaryColumn<Value> {
  values: Value[];
  /** For each entry, an index into `values`. */
  indexes: number[];
}

type PlainField = 'id' | 'updatedAt' | 'amount' | 'occurredAt' | 'note';

export type EntryColumns = {
  [Field in keyof Entry]: Field extends PlainField
    ? Entry[Field][]
    : DictionaryColumn<Entry[Field]>;
};

function encodeDictionary<Value>(column: Value[]): DictionaryColumn<Value> {
  const values: Value[] = [];
  const indexesByKey = new Map<unknown, number>();
  const indexes = column.map(value => {
    // Most columns hold one value, which then needs no lookup.
    if (value === values[0]) {
      return 0;
    }
    // An id contains no comma, so `join` identifies a list of ids.
    const key = Array.isArray(value) ? value.join() : value;
    let index = indexesByKey.get(key);
    if (index === undefined) {
      index = values.push(value) - 1;
      indexesByKey.set(key, index);
    }
    return index;
  });
  return {values, indexes};
}

export function encodeEntries(entries: readonly Entry[]): EntryColumns {
  return {
    id: entries.map(entry => entry.id),
    updatedAt: entries.map(entry => entry.updatedAt),
    deleted: encodeDictionary(entries.map(entry => entry.deleted)),
    ledgerId: encodeDictionary(entries.map(entry => entry.ledgerId)),
    type: encodeDictionary(entries.map(entry => entry.type)),
    amount: entries.map(entry => entry.amount),
    categoryId: encodeDictionary(entries.map(entry => entry.categoryId)),
    accountId: encodeDictionary(entries.map(entry => entry.accountId)),
    toAccountId: encodeDictionary(entries.map(entry => entry.toAccountId)),
    occurredAt: entries.map(entry => entry.occurredAt),
    labelIds: encodeDictionary(entries.map(entry => entry.labelIds)),
    note: entries.map(entry => entry.note),
    source: encodeDictionary(entries.map(entry => entry.source)),
    importHash: encodeDictionary(entries.map(entry => entry.importHash)),
    importBatchId: encodeDictionary(entries.map(entry => entry.importBatchId)),
    affectsBalance: encodeDictionary(
      entries.map(entry => entry.affectsBalance),
    ),
  };
}

function assertComplete(columns: EntryColumns): void {
  for (const [field, column] of Object.entries(columns)) {
    const isPlain = Array.isArray(column);
    if (
      (isPlain ? column : column.indexes).length !== columns.id.length ||
      (!isPlain && Math.max(...column.indexes) >= column.values.length)
    ) {
      throw new RangeError(`Column ${field} lacks a value for some entries`);
    }
  }
}

/** Throws when a column is missing or incomplete. */
export function decodeEntries(columns: EntryColumns): Entry[] {
  assertComplete(columns);
  const {deleted, ledgerId, type, categoryId, accountId, toAccountId} = columns;
  const {labelIds, source, importHash, importBatchId, affectsBalance} = columns;
  // One literal without calls: this runs for every entry at each launch.
  return columns.id.map((id, row) => ({
    id,
    updatedAt: columns.updatedAt[row]!,
    deleted: deleted.values[deleted.indexes[row]!]!,
    ledgerId: ledgerId.values[ledgerId.indexes[row]!]!,
    type: type.values[type.indexes[row]!]!,
    amount: columns.amount[row]!,
    categoryId: categoryId.values[categoryId.indexes[row]!]!,
    accountId: accountId.values[accountId.indexes[row]!]!,
    toAccountId: toAccountId.values[toAccountId.indexes[row]!]!,
    occurredAt: columns.occurredAt[row]!,
    labelIds: labelIds.values[labelIds.indexes[row]!]!,
    note: columns.note[row]!,
    source: source.values[source.indexes[row]!]!,
    importHash: importHash.values[importHash.indexes[row]!]!,
    importBatchId: importBatchId.values[importBatchId.indexes[row]!]!,
    affectsBalance: affectsBalance.values[affectsBalance.indexes[row]!]!,
  }));
}
