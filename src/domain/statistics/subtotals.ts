import {type Amount, sumAmounts} from '../money';

export interface Subtotal {
  amount: Amount;
  /** The number of records in `amount`. */
  count: number;
}

export type Subtotals = ReadonlyMap<string, Subtotal>;

function appendToGroup<T>(
  groups: Map<string, T[]>,
  key: string,
  value: T,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

export function sumByKey<T extends {amount: Amount}>(
  records: readonly T[],
  getKey: (record: T) => string,
): Subtotals {
  const groups = new Map<string, Amount[]>();
  for (const record of records) {
    appendToGroup(groups, getKey(record), record.amount);
  }
  const subtotals = new Map<string, Subtotal>();
  groups.forEach((amounts, key) =>
    subtotals.set(key, {amount: sumAmounts(amounts), count: amounts.length}),
  );
  return subtotals;
}

export function addSubtotals(subtotals: readonly Subtotal[]): Subtotal {
  return {
    amount: sumAmounts(subtotals.map(({amount}) => amount)),
    count: subtotals.reduce((sum, {count}) => sum + count, 0),
  };
}

export function getGrandTotal(subtotals: Subtotals): Subtotal {
  return addSubtotals([...subtotals.values()]);
}

/** Adds up the subtotals for which `mapKey` returns the same key, and drops those for which it returns null. */
export function mergeSubtotals(
  sources: readonly Subtotals[],
  mapKey: (key: string) => string | null = key => key,
): Subtotals {
  const groups = new Map<string, Subtotal[]>();
  for (const source of sources) {
    source.forEach((subtotal, sourceKey) => {
      const key = mapKey(sourceKey);
      if (key !== null) {
        appendToGroup(groups, key, subtotal);
      }
    });
  }
  const merged = new Map<string, Subtotal>();
  groups.forEach((group, key) => merged.set(key, addSubtotals(group)));
  return merged;
}
