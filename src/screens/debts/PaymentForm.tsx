import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {createAmountSchema} from '../../components/form/fieldSchemas';
import {DateField} from '../../components/form/PickerField';
import {AmountField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {useFormat} from '../../context/FormatContext';
import {getChangedFields} from '../../domain/changedFields';
import {getDate, replaceDate} from '../../domain/dates';
import {getMaxPaymentAmount} from '../../domain/debts/progress';
import {compareAmounts, ZERO_AMOUNT} from '../../domain/money';
import {useUndoToast} from '../../hooks/useUndoToast';
import {selectToday} from '../../store/clockSlice';
import {selectDebtProgress} from '../../store/debts/debtSelectors';
import {deletePayment} from '../../store/debts/debtThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {Debt, DebtPayment} from '../../types/records';
import {useMaskedAmountField} from '../assets/useMaskedAmountField';
import {AccountField} from './AccountField';
import {useSavePayment} from './useSavePayment';

interface PaymentFormProps {
  debt: Debt;
  /** A stored payment or a draft. */
  payment: DebtPayment;
  onClose(): void;
}

export function PaymentForm({
  debt,
  payment,
  onClose,
}: PaymentFormProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatBalance} = useFormat();
  const showUndoToast = useUndoToast();
  const savePaymentWithUndo = useSavePayment();
  const maskedField = useMaskedAmountField();
  const today = useAppSelector(selectToday);
  const progress = useAppSelector(state => selectDebtProgress(state, debt.id));
  const maxAmount = progress
    ? getMaxPaymentAmount(progress, payment.id)
    : ZERO_AMOUNT;
  const storedPayment = progress?.payments.find(({id}) => id === payment.id);
  const amountLabel = t('common.fields.amount');

  const form = useForm({
    initialValues: {
      amount: maskedField.getText(payment.amount),
      date: getDate(payment.occurredAt),
      accountId: payment.accountId,
    },
    schema: z.object({
      amount: maskedField
        .withFallback(createAmountSchema(t, amountLabel), payment.amount)
        .pipe(
          z.string().refine(
            amount => compareAmounts(amount, maxAmount) <= 0,
            t('debts.payment.overpayment', {
              amount: formatBalance(maxAmount),
            }),
          ),
        ),
      date: z.string(),
      accountId: z.string().nullable(),
    }),
    onSubmit: ({date, ...fields}) => {
      onClose();
      const occurredAt = replaceDate(payment.occurredAt, date);
      const changes = getChangedFields(payment, {...fields, occurredAt});
      savePaymentWithUndo({...(storedPayment ?? payment), ...changes});
    },
  });

  const deleteWithUndo = (deletedPayment: DebtPayment): void => {
    onClose();
    showUndoToast(
      t('debts.toasts.paymentDeleted'),
      dispatch(deletePayment(deletedPayment)),
    );
  };

  return (
    <>
      <AmountField
        selectTextOnFocus
        label={amountLabel}
        hint={t('debts.payment.remainingHint', {
          amount: formatBalance(progress?.remaining ?? ZERO_AMOUNT),
        })}
        {...maskedField.getProps(payment.amount)}
        {...form.getFieldProps('amount')}
      />
      <DateField
        label={t('common.fields.date')}
        minDate={debt.instalments === null ? debt.openedOn : undefined}
        maxDate={today}
        {...form.getFieldProps('date')}
      />
      <AccountField
        label={t(`debts.payment.accounts.${debt.direction}`)}
        {...form.getFieldProps('accountId')}
      />
      <Button label={t('common.actions.save')} onPress={form.submit} />
      {storedPayment && (
        <Button
          variant="dangerText"
          label={t('debts.payment.delete')}
          onPress={() => deleteWithUndo(storedPayment)}
        />
      )}
    </>
  );
}
