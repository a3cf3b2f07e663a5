import {createSelector} from '@reduxjs/toolkit';
import {
  type AccountAmount,
  getAdjustmentMovement,
  getEntryAmounts,
  listDebtMovements,
  type Movement,
  sumByAccount,
} from '../../domain/assets/balances';
import type {MonthAmount} from '../../domain/assets/netWorth';
import {getMonth} from '../../domain/dates';
import {type Amount, ZERO_AMOUNT} from '../../domain/money';
import {omitDeleted} from '../../domain/records';
import type {Entry} from '../../types/records';
import {selectDebtProgresses} from '../debts/debtSelectors';
import {selectAllAccounts} from '../records/catalogSelectors';
import {selectEntryPartitions} from '../records/entrySelectors';
import {
  createCollectionSelector,
  memoizeByPartition,
} from '../records/partitionSelectors';
import type {RootState} from '../types';

type MonthlyMovement = AccountAmount & MonthAmount;

const sumMonthByAccount = memoizeByPartition<Entry, MonthlyMovement[]>(
  partition => {
    const month = getMonth(partition[0]?.occurredAt ?? '');
    const amounts = partition
      .filter(entry => entry.affectsBalance && !entry.deleted)
      .flatMap(getEntryAmounts);
    return sumByAccount(amounts).map(total => ({...total, month}));
  },
);

/** Adjustments, debts and payments: all movements except those of entries. */
export const selectNonEntryMovements = createSelector(
  [createCollectionSelector('balanceAdjustments'), selectDebtProgresses],
  (adjustments, debts): Movement[] => [
    ...omitDeleted(adjustments).map(getAdjustmentMovement),
    ...debts.flatMap(listDebtMovements),
  ],
);

/** All movements, with the entries reduced to one total per account and month. */
export const selectMonthlyMovements = createSelector(
  [selectEntryPartitions, selectNonEntryMovements],
  (entryPartitions, movements): MonthlyMovement[] => [
    ...Object.values(entryPartitions).flatMap(sumMonthByAccount),
    ...movements.map(({accountId, amount, occurredAt}) => ({
      accountId,
      amount,
      month: getMonth(occurredAt),
    })),
  ],
);

/** Every account's balance by id, hidden accounts included. */
export const selectBalances = createSelector(
  [selectAllAccounts, selectMonthlyMovements],
  (accounts, movements): Map<string, Amount> => {
    const totals = sumByAccount([
      ...accounts.map(({id, openingBalance}) => ({
        accountId: id,
        amount: openingBalance,
      })),
      ...movements,
    ]);
    return new Map(totals.map(({accountId, amount}) => [accountId, amount]));
  },
);

export function selectBalance(state: RootState, accountId: string): Amount {
  return selectBalances(state).get(accountId) ?? ZERO_AMOUNT;
}

export function selectAreBalancesHidden(state: RootState): boolean {
  return state.preferences.hideBalances;
}
