import type {
  BalanceAdjustment,
  Debt,
  DebtPayment,
  Entry,
} from '../../types/records';
import {combineDateAndTime, type LocalDateTime} from '../dates';
import {applyDirection, type DebtProgress} from '../debts/progress';
import {type Amount, negateAmount} from '../money';
import {sumByKey} from '../statistics/subtotals';

export interface AccountAmount {
  accountId: string;
  amount: Amount;
}

/** A signed change of one account's balance, with the record that causes it. */
export type Movement = AccountAmount & {
  /** Unique among one account's movements. */
  id: string;
  occurredAt: LocalDateTime;
} & (
    | {kind: 'entry'; entry: Entry}
    | {kind: 'adjustment'; adjustment: BalanceAdjustment}
    | {kind: 'debt'; debt: Debt}
    | {kind: 'payment'; debt: Debt; payment: DebtPayment}
  );

/** The signed amount for each account that `entry` names, whatever its `affectsBalance`. */
export function getEntryAmounts(entry: Entry): AccountAmount[] {
  const {accountId, toAccountId, amount, type} = entry;
  const amounts: AccountAmount[] = [];
  if (accountId !== null) {
    amounts.push({
      accountId,
      // An entry's amount is positive. This runs for every entry at launch.
      amount: type === 'income' ? amount : `-${amount}`,
    });
  }
  if (type === 'transfer' && toAccountId !== null) {
    amounts.push({accountId: toAccountId, amount});
  }
  return amounts;
}

export function getAdjustmentMovement(adjustment: BalanceAdjustment): Movement {
  const {id, accountId, amount, occurredAt} = adjustment;
  return {kind: 'adjustment', adjustment, id, accountId, amount, occurredAt};
}

/** Of an instalment loan, only the payments move a balance. */
export function listDebtMovements({debt, payments}: DebtProgress): Movement[] {
  const movements: Movement[] = [];
  if (debt.accountId !== null && debt.instalments === null) {
    movements.push({
      kind: 'debt',
      debt,
      id: debt.id,
      accountId: debt.accountId,
      amount: negateAmount(applyDirection(debt, debt.principal)),
      occurredAt: combineDateAndTime(debt.openedOn, '00:00'),
    });
  }
  for (const payment of payments) {
    if (payment.accountId !== null) {
      movements.push({
        kind: 'payment',
        debt,
        payment,
        id: payment.id,
        accountId: payment.accountId,
        amount: applyDirection(debt, payment.amount),
        occurredAt: payment.occurredAt,
      });
    }
  }
  return movements;
}

/** One total for each account that occurs in `movements`. */
export function sumByAccount(
  movements: readonly AccountAmount[],
): AccountAmount[] {
  return Array.from(
    sumByKey(movements, ({accountId}) => accountId),
    ([accountId, {amount}]) => ({accountId, amount}),
  );
}
