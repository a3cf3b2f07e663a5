import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useServices} from '../../context/ServicesContext';
import {useUndoToast} from '../../hooks/useUndoToast';
import {selectDebtProgress} from '../../store/debts/debtSelectors';
import {savePayment} from '../../store/debts/debtThunks';
import {useAppStore} from '../../store/hooks';
import type {DebtPayment} from '../../types/records';

/** The returned function saves a payment and offers Undo. */
export function useSavePayment(): (payment: DebtPayment) => void {
  const {t} = useTranslation();
  const {dispatch, getState} = useAppStore();
  const {formatBalance} = useFormat();
  const {haptics} = useServices();
  const showUndoToast = useUndoToast();
  return payment => {
    const isOpen = (): boolean =>
      selectDebtProgress(getState(), payment.debtId)?.status === 'open';
    const wasOpen = isOpen();
    const undoBatch = dispatch(savePayment(payment));
    haptics.trigger('success');
    showUndoToast(
      t(`debts.toasts.${wasOpen && !isOpen() ? 'repaid' : 'paymentSaved'}`, {
        amount: formatBalance(payment.amount),
      }),
      undoBatch,
    );
  };
}
