import {createSelector} from '@reduxjs/toolkit';
import {
  calculateNetWorth,
  calculateNetWorthTrend,
} from '../../domain/assets/netWorth';
import {getMonth} from '../../domain/dates';
import {selectToday} from '../clockSlice';
import {selectDebtProgresses} from '../debts/debtSelectors';
import {selectAccounts} from '../records/catalogSelectors';
import type {RootState} from '../types';
import {selectBalances, selectMonthlyMovements} from './balanceSelectors';

const selectIncludedAccounts = createSelector([selectAccounts], accounts =>
  accounts.filter(account => account.includeInNet),
);

export const selectNetWorth = createSelector(
  [selectIncludedAccounts, selectBalances, selectDebtProgresses],
  calculateNetWorth,
);

export const selectNetWorthTrend = createSelector(
  [
    selectIncludedAccounts,
    selectMonthlyMovements,
    selectDebtProgresses,
    (state: RootState) => getMonth(selectToday(state)),
  ],
  calculateNetWorthTrend,
);
