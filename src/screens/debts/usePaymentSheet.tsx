import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../context/OverlayContext';
import type {Instalment} from '../../domain/debts/instalments';
import {createPaymentDraft} from '../../store/debts/debtThunks';
import {useAppDispatch} from '../../store/hooks';
import type {Debt, DebtPayment} from '../../types/records';
import {PaymentForm} from './PaymentForm';

interface PaymentRequest {
  /** The payment to edit. Without it, the sheet records a new one. */
  payment?: DebtPayment;
  instalment?: Instalment;
}

export function usePaymentSheet(debt: Debt): (request: PaymentRequest) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showSheet} = useOverlays();
  return ({payment, instalment}) => {
    const draft = payment ?? dispatch(createPaymentDraft(debt.id, instalment));
    showSheet({
      title: instalment
        ? t('debts.detail.instalment', {number: instalment.index + 1})
        : t('debts.detail.repayment'),
      renderContent: close => (
        <PaymentForm debt={debt} payment={draft} onClose={close} />
      ),
    });
  };
}
