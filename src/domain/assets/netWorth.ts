import type {Account} from '../../types/records';
import {getMonth, type Month, shiftMonth} from '../dates';
import {
  applyDirection,
  type DebtProgress,
  sumRemaining,
} from '../debts/progress';
import {
  type Amount,
  clampToZero,
  isNegative,
  negateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '../money';
import type {AccountAmount} from './balances';

const TREND_MONTH_COUNT = 12;

export interface NetWorth {
  total: Amount;
  /** Positive balances and open lent debts. */
  owned: Amount;
  /** Negative balances and open borrowed debts, as a positive amount. */
  owed: Amount;
  accountTotal: Amount;
}

export interface MonthAmount {
  month: Month;
  amount: Amount;
}

export function calculateNetWorth(
  includedAccounts: readonly Account[],
  balances: ReadonlyMap<string, Amount>,
  debts: readonly DebtProgress[],
): NetWorth {
  const amounts = includedAccounts.map(
    ({id}) => balances.get(id) ?? ZERO_AMOUNT,
  );
  const owned = sumAmounts([
    ...amounts.map(clampToZero),
    sumRemaining(debts, 'lent'),
  ]);
  const owed = sumAmounts([
    ...amounts.filter(isNegative).map(negateAmount),
    sumRemaining(debts, 'borrowed'),
  ]);
  return {
    total: subtractAmounts(owned, owed),
    owned,
    owed,
    accountTotal: sumAmounts(amounts),
  };
}

/** The opening balance precedes every movement, also one dated before `openedOn`. */
function listAccountChanges(
  account: Account,
  movements: readonly (AccountAmount & MonthAmount)[],
): MonthAmount[] {
  const changes = movements.filter(({accountId}) => accountId === account.id);
  const firstMonth = changes.reduce(
    (earliest, {month}) => (month < earliest ? month : earliest),
    getMonth(account.openedOn),
  );
  return [{month: firstMonth, amount: account.openingBalance}, ...changes];
}

/** The changes add up to the debt's signed `remaining`. */
function listDebtChanges({
  debt,
  payments,
  endedAt,
}: DebtProgress): MonthAmount[] {
  const changes: MonthAmount[] = [];
  let remaining = ZERO_AMOUNT;
  const changeRemaining = (date: string, nextRemaining: Amount): void => {
    const amount = subtractAmounts(nextRemaining, remaining);
    changes.push({month: getMonth(date), amount: applyDirection(debt, amount)});
    remaining = nextRemaining;
  };
  changeRemaining(debt.openedOn, debt.principal);
  for (const {occurredAt, amount} of [...payments].reverse()) {
    changeRemaining(
      occurredAt,
      clampToZero(subtractAmounts(remaining, amount)),
    );
  }
  if (endedAt !== null) {
    changeRemaining(endedAt, ZERO_AMOUNT);
  }
  return changes;
}

/**
 * Net worth at the end of each of the last twelve months, oldest first, from
 * the first month with a record. The last point equals the current net worth,
 * so it includes records dated in the future.
 */
export function calculateNetWorthTrend(
  includedAccounts: readonly Account[],
  movements: readonly (AccountAmount & MonthAmount)[],
  debts: readonly DebtProgress[],
  currentMonth: Month,
): MonthAmount[] {
  const changes = [
    ...includedAccounts.flatMap(account =>
      listAccountChanges(account, movements),
    ),
    ...debts.flatMap(listDebtChanges),
  ];
  return Array.from({length: TREND_MONTH_COUNT}, (_, index) =>
    shiftMonth(currentMonth, index + 1 - TREND_MONTH_COUNT),
  ).flatMap(month => {
    const isCurrent = month === currentMonth;
    const amounts = changes
      .filter(change => isCurrent || change.month <= month)
      .map(change => change.amount);
    return isCurrent || amounts.length > 0
      ? [{month, amount: sumAmounts(amounts)}]
      : [];
  });
}
