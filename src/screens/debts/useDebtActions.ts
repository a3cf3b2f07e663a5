import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useOverlays} from '../../context/OverlayContext';
import {getDate} from '../../domain/dates';
import {
  type DebtProgress,
  listClosingPayments,
} from '../../domain/debts/progress';
import {sumAmounts} from '../../domain/money';
import {useUndoToast} from '../../hooks/useUndoToast';
import {selectToday} from '../../store/clockSlice';
import {selectDebtProgress} from '../../store/debts/debtSelectors';
import {
  createPaymentDraft,
  restoreDebt,
  settleDebt,
  updateDebt,
} from '../../store/debts/debtThunks';
import {useAppStore} from '../../store/hooks';
import {useSavePayment} from './useSavePayment';

interface DebtActions {
  settleWithUndo(): void;
  deleteWithUndo(): void;
  /** Asks first when that removes a payment. */
  restoreWithUndo(): Promise<void>;
  /** Asks first when the tap could be an accidental second one. */
  payNextInstalment(): Promise<void>;
}

export function useDebtActions(progress: DebtProgress): DebtActions {
  const {t} = useTranslation();
  const {dispatch, getState} = useAppStore();
  const {formatBalance, formatDate} = useFormat();
  const {showDialog} = useOverlays();
  const showUndoToast = useUndoToast();
  const savePaymentWithUndo = useSavePayment();
  const {id: debtId, counterparty: name} = progress.debt;

  const confirmRestore = async (): Promise<boolean> => {
    const payments = listClosingPayments(progress);
    return (
      payments.length === 0 ||
      showDialog({
        title: t('debts.restoreDialog.title', {count: payments.length}),
        message: t('debts.restoreDialog.message', {
          amount: formatBalance(sumAmounts(payments.map(({amount}) => amount))),
        }),
        confirmLabel: t('debts.restoreDialog.confirm'),
        isDestructive: true,
      })
    );
  };

  const confirmInstalment = async (): Promise<boolean> => {
    const today = selectToday(getState());
    const {payments, nextDueDate} = progress;
    const isPaidToday = payments.some(
      ({occurredAt}) => getDate(occurredAt) === today,
    );
    if (!isPaidToday || nextDueDate === null || nextDueDate <= today) {
      return true;
    }
    return showDialog({
      title: t('debts.payAheadDialog.title'),
      message: t('debts.payAheadDialog.message', {
        date: formatDate(nextDueDate),
      }),
      confirmLabel: t('debts.payAheadDialog.confirm'),
    });
  };

  return {
    settleWithUndo: () =>
      showUndoToast(
        t('debts.toasts.settled', {name}),
        dispatch(settleDebt(debtId)),
      ),
    deleteWithUndo: () =>
      showUndoToast(
        t('debts.toasts.deleted', {name}),
        dispatch(updateDebt(debtId, {deleted: true})),
      ),
    async restoreWithUndo() {
      if (await confirmRestore()) {
        showUndoToast(
          t('debts.toasts.restored', {name}),
          dispatch(restoreDebt(debtId)),
        );
      }
    },
    async payNextInstalment() {
      if (!(await confirmInstalment())) {
        return;
      }
      // A sync may have paid the instalment while the dialog was open.
      const instalment = selectDebtProgress(getState(), debtId)?.nextInstalment;
      if (instalment && instalment.index === progress.nextInstalment?.index) {
        savePaymentWithUndo(dispatch(createPaymentDraft(debtId, instalment)));
      }
    },
  };
}
