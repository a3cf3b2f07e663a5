import type {Entry, EntryType} from '../types/records';
import {type Amount, negateAmount, subtractAmounts, sumAmounts} from './money';
import {compareStrings} from './text';

export interface EntryTotals {
  income: Amount;
  expense: Amount;
  /** Income minus expense. */
  balance: Amount;
}

type TypedAmount = Pick<Entry, 'type' | 'amount'>;

export function sumEntries(
  entries: readonly TypedAmount[],
  type: EntryType,
): Amount {
  return sumAmounts(
    entries.filter(entry => entry.type === type).map(entry => entry.amount),
  );
}

/** Transfers count in neither income nor expense. */
export function calculateEntryTotals(
  entries: readonly TypedAmount[],
): EntryTotals {
  const income = sumEntries(entries, 'income');
  const expense = sumEntries(entries, 'expense');
  return {income, expense, balance: subtractAmounts(income, expense)};
}

export function getSignedAmount(entry: TypedAmount): Amount {
  return entry.type === 'expense' ? negateAmount(entry.amount) : entry.amount;
}

export function compareEntriesNewestFirst(left: Entry, right: Entry): number {
  return (
    compareStrings(right.occurredAt, left.occurredAt) ||
    compareStrings(right.id, left.id)
  );
}
