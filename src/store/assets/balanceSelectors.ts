import {createSelector} from '@reduxjs/toolkit';
import {
  type AccountAmount,
  getDebtMovements,
  getEntryMovements,
  getPaymentMovements,
  type Movement,
  sumByAccount,
} from '../../domain/assets/balances';
import type {Amount} from '../../domain/money';
import {omitDeleted} from '../../domain/records';
import type {Entry} from '../../types/records';
import {selectAllAccounts} from '../records/catalogSelectors';
import {getLiveEntries, selectEntryPartitions} from '../records/entrySelectors';
import {
  createCollectionSelector,
  getPartition,
  memoizeByPartition,
} from '../records/partitionSelectors';
import type {RootState} from '../types';

const sumMonthByAccount = memoizeByPartition<Entry, AccountAmount[]>(
  partition =>
    sumByAccount(getLiveEntries(partition).flatMap(getEntryMovements)),
);

const selectAdjustments = createSelector(
  [createCollectionSelector('balanceAdjustments')],
  omitDeleted,
);

const selectDebtMovements = createSelector(
  [
    createCollectionSelector('debts'),
    (state: RootState) => state.records.debtPayments,
  ],
  (debts, paymentsByDebt): Movement[] =>
    omitDeleted(debts).flatMap(debt => [
      ...getDebtMovements(debt),
      ...omitDeleted(getPartition(paymentsByDebt, debt.id)).flatMap(payment =>
        getPaymentMovements(debt, payment),
      ),
    ]),
);

/** Every account's balance by id, hidden accounts included. */
export const selectBalances = createSelector(
  [
    selectAllAccounts,
    selectEntryPartitions,
    selectAdjustments,
    selectDebtMovements,
  ],
  (
    accounts,
    entryPartitions,
    adjustments,
    debtMovements,
  ): Map<string, Amount> => {
    const totals = sumByAccount([
      ...accounts.map(({id, openingBalance}) => ({
        accountId: id,
        amount: openingBalance,
      })),
      ...Object.values(entryPartitions).flatMap(sumMonthByAccount),
      ...adjustments,
      ...debtMovements,
    ]);
    return new Map(totals.map(({accountId, amount}) => [accountId, amount]));
  },
);
