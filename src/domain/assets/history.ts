import type {Entry} from '../../types/records';
import {type Amount, subtractAmounts, sumAmounts} from '../money';
import {compareStrings} from '../text';
import {getEntryAmounts, type Movement} from './balances';

export interface HistoryItem {
  movement: Movement;
  /** After the movement. Null for an imported entry that the balance already included. */
  balance: Amount | null;
}

export function listEntryMovements(
  entries: readonly Entry[],
  accountId: string,
): Movement[] {
  return entries
    .filter(
      entry =>
        entry.accountId === accountId ||
        (entry.type === 'transfer' && entry.toAccountId === accountId),
    )
    .map(entry => ({
      kind: 'entry',
      entry,
      id: entry.id,
      accountId,
      amount: sumAmounts(
        getEntryAmounts(entry)
          .filter(side => side.accountId === accountId)
          .map(side => side.amount),
      ),
      occurredAt: entry.occurredAt,
    }));
}

export function compareMovementsNewestFirst(
  left: Movement,
  right: Movement,
): number {
  return (
    compareStrings(right.occurredAt, left.occurredAt) ||
    compareStrings(right.id, left.id)
  );
}

/** Counts back from `currentBalance`, so older movements need not be read. */
export function addRunningBalances(
  newestMovements: readonly Movement[],
  currentBalance: Amount,
): HistoryItem[] {
  let balance = currentBalance;
  return newestMovements.map(movement => {
    if (movement.kind === 'entry' && !movement.entry.affectsBalance) {
      return {movement, balance: null};
    }
    const item = {movement, balance};
    balance = subtractAmounts(balance, movement.amount);
    return item;
  });
}
