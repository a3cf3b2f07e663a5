import type {LocalDateTime} from '../dates';
import type {Debt, DebtPayment, Entry} from '../../types/records';
import {combineDateAndTime} from '../dates';
import {type Amount, negateAmount, sumAmounts} from '../money';

/** A signed change of one account's balance. */
export interface Movement {
  accountId: string;
  amount: Amount;
  occurredAt: LocalDateTime;
}

export function getEntryMovements(entry: Entry): Movement[] {
  const {accountId, toAccountId, amount, occurredAt, type} = entry;
  const movements: Movement[] = [];
  if (entry.affectsBalance && accountId !== null) {
    movements.push({
      accountId,
      amount: type === 'income' ? amount : negateAmount(amount),
      occurredAt,
    });
  }
  if (entry.affectsBalance && type === 'transfer' && toAccountId !== null) {
    movements.push({accountId: toAccountId, amount, occurredAt});
  }
  return movements;
}

/** The principal changing hands. Of an instalment loan, only payments move a balance. */
export function getDebtMovements(debt: Debt): Movement[] {
  if (debt.accountId === null || debt.instalments !== null) {
    return [];
  }
  const amount =
    debt.direction === 'lent' ? negateAmount(debt.principal) : debt.principal;
  return [
    {
      accountId: debt.accountId,
      amount,
      occurredAt: combineDateAndTime(debt.openedOn, '00:00'),
    },
  ];
}

export function getPaymentMovements(
  debt: Debt,
  payment: DebtPayment,
): Movement[] {
  if (payment.accountId === null) {
    return [];
  }
  const amount =
    debt.direction === 'lent' ? payment.amount : negateAmount(payment.amount);
  return [
    {accountId: payment.accountId, amount, occurredAt: payment.occurredAt},
  ];
}

export type AccountAmount = Pick<Movement, 'accountId' | 'amount'>;

/** One total for each account that occurs in `movements`. */
export function sumByAccount(
  movements: readonly AccountAmount[],
): AccountAmount[] {
  const amountsByAccount = new Map<string, Amount[]>();
  for (const {accountId, amount} of movements) {
    const amounts = amountsByAccount.get(accountId) ?? [];
    amounts.push(amount);
    amountsByAccount.set(accountId, amounts);
  }
  return Array.from(amountsByAccount, ([accountId, amounts]) => ({
    accountId,
    amount: sumAmounts(amounts),
  }));
}
