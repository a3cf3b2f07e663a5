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
    const previousProgress = selectDebtProgress(getState(), payment.debtId);
    const undoBatch = dispatch(savePayment(payment));
    const isRepaid =
      previousProgress?.status === 'open' &&
      selectDebtProgress(getState(), payment.debtId)?.status === 'ended';
    haptics.trigger('success');
    showUndoToast(
      previousProgress?.debt.deleted
        ? t('common.savedAndRestored', {
            name: previousProgress.debt.counterparty,
          })
        : t(`debts.toasts.${isRepaid ? 'repaid' : 'paymentSaved'}`, {
            amount: formatBalance(payment.amount),
          }),
      undoBatch,
    );
  };
}
