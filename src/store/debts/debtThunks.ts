import {
  combineDateAndTime,
  toLocalDate,
  toLocalDateTime,
} from '../../domain/dates';
import {
  getInstalmentDueDate,
  getInstalmentPaymentId,
  type Instalment,
} from '../../domain/debts/instalments';
import {
  calculateDebtProgress,
  type DebtProgress,
  getMaxPaymentAmount,
  listClosingPayments,
  OverpaymentError,
} from '../../domain/debts/progress';
import {compareAmounts} from '../../domain/money';
import {createRecordBase} from '../../domain/records';
import type {Debt, DebtPayment, RecordFields} from '../../types/records';
import {selectAccounts} from '../records/catalogSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk, RootState} from '../types';
import {selectDebtProgress} from './debtSelectors';

export type DebtFields = Omit<RecordFields<Debt>, 'settledAt'>;

function requireProgress(state: RootState, debtId: string): DebtProgress {
  const progress = selectDebtProgress(state, debtId);
  if (!progress) {
    throw new Error(`No debt has debtId=${debtId}`);
  }
  return progress;
}

/** The first `paidCount` instalments predate the record, so they move no balance. */
export function addDebt(fields: DebtFields, paidCount = 0): AppThunk<Debt> {
  return (dispatch, _getState, {services}) => {
    const today = toLocalDate(services.clock.now());
    const debt = {...createRecordBase(), ...fields, settledAt: null};
    const debtPayments = calculateDebtProgress(debt, [])
      .schedule.slice(0, paidCount)
      .map(({index, amount}) => {
        const dueDate = getInstalmentDueDate(debt, index);
        return {
          ...createRecordBase(getInstalmentPaymentId(debt.id, index)),
          debtId: debt.id,
          amount,
          accountId: null,
          occurredAt: combineDateAndTime(
            dueDate < today ? dueDate : today,
            '00:00',
          ),
        };
      });
    dispatch(saveRecords({debts: [debt], debtPayments}));
    return debt;
  };
}

export function updateDebt(
  debtId: string,
  changes: Partial<Debt>,
): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const {debt} = requireProgress(getState(), debtId);
    return dispatch(saveRecords({debts: [{...debt, ...changes}]}));
  };
}

/** Ends the debt without a payment, so no balance moves. */
export function settleDebt(debtId: string): AppThunk<UndoBatch> {
  return (dispatch, _getState, {services}) =>
    dispatch(
      updateDebt(debtId, {settledAt: toLocalDateTime(services.clock.now())}),
    );
}

/** Reopens the debt, also a deleted one, and deletes the payment that ended it, if there is one. */
export function restoreDebt(debtId: string): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const progress = requireProgress(getState(), debtId);
    const {debt} = progress;
    return dispatch(
      saveRecords({
        debts:
          debt.settledAt !== null || debt.deleted
            ? [{...debt, settledAt: null, deleted: false}]
            : [],
        debtPayments: listClosingPayments(progress).map(payment => ({
          ...payment,
          deleted: true,
        })),
      }),
    );
  };
}

/** An unsaved payment of `instalment`, or else of all that remains. */
export function createPaymentDraft(
  debtId: string,
  instalment?: Instalment,
): AppThunk<DebtPayment> {
  return (_dispatch, getState, {services}) => {
    const {debt, remaining} = requireProgress(getState(), debtId);
    const account = selectAccounts(getState()).find(
      ({id}) => id === debt.accountId,
    );
    return {
      ...createRecordBase(
        instalment && getInstalmentPaymentId(debtId, instalment.index),
      ),
      debtId,
      amount: instalment?.amount ?? remaining,
      accountId: account?.id ?? null,
      occurredAt: toLocalDateTime(services.clock.now()),
    };
  };
}

/** Restores the debt if it is deleted, because that would hide `payment`. */
export function savePayment(payment: DebtPayment): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const progress = requireProgress(getState(), payment.debtId);
    const maxAmount = getMaxPaymentAmount(progress, payment.id);
    if (compareAmounts(payment.amount, maxAmount) > 0) {
      throw new OverpaymentError(payment.debtId);
    }
    const {debt} = progress;
    return dispatch(
      saveRecords({
        debts: debt.deleted ? [{...debt, deleted: false}] : [],
        debtPayments: [payment],
      }),
    );
  };
}

export function deletePayment(payment: DebtPayment): AppThunk<UndoBatch> {
  return saveRecords({debtPayments: [{...payment, deleted: true}]});
}
