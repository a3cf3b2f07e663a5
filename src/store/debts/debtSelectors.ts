import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {orderBy, sortBy} from 'lodash-es';
import {MAX_DATE} from '../../domain/dates';
import {
  calculateDebtProgress,
  type DebtProgress,
} from '../../domain/debts/progress';
import {omitDeleted} from '../../domain/records';
import {
  createCollectionSelector,
  getPartition,
} from '../records/partitionSelectors';
import type {RootState} from '../types';

const selectAllDebts = createCollectionSelector('debts');
const getProgress = weakMapMemoize(calculateDebtProgress);

/** Also of a deleted debt. */
export function selectDebtProgress(
  state: RootState,
  debtId: string | undefined,
): DebtProgress | undefined {
  const debt = selectAllDebts(state).find(({id}) => id === debtId);
  return (
    debt && getProgress(debt, getPartition(state.records.debtPayments, debt.id))
  );
}

/** Without the deleted debts. */
export const selectDebtProgresses = createSelector(
  [selectAllDebts, (state: RootState) => state.records.debtPayments],
  (debts, paymentsByDebt): DebtProgress[] =>
    omitDeleted(debts).map(debt =>
      getProgress(debt, getPartition(paymentsByDebt, debt.id)),
    ),
);

/** The earliest due date first. */
export const selectOpenDebts = createSelector(
  [selectDebtProgresses],
  progresses =>
    sortBy(
      progresses.filter(({status}) => status === 'open'),
      [({nextDueDate}) => nextDueDate ?? MAX_DATE, 'debt.openedOn', 'debt.id'],
    ),
);

/** The most recently ended first. */
export const selectEndedDebts = createSelector(
  [selectDebtProgresses],
  progresses =>
    orderBy(
      progresses.filter(({status}) => status === 'ended'),
      ['endedAt', 'debt.id'],
      ['desc'],
    ),
);
