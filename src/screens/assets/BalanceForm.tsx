import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {createSignedAmountSchema} from '../../components/form/fieldSchemas';
import {useForm} from '../../components/form/useForm';
import {Text} from '../../components/Text';
import {
  type Amount,
  getAbsoluteAmount,
  isNegative,
  isZero,
} from '../../domain/money';
import type {AccountKind} from '../../types/records';
import {
  applySign,
  BalanceFields,
  type BalanceSign,
  getUsualSign,
} from './BalanceFields';
import {useMaskedAmountField} from './useMaskedAmountField';

export interface BalanceFormProps {
  kind: AccountKind;
  balance: Amount;
  explanation: string;
  onSave(balance: Amount): void;
}

/** The content of a sheet that replaces a balance. */
export function BalanceForm({
  kind,
  balance,
  explanation,
  onSave,
}: BalanceFormProps): ReactElement {
  const {t} = useTranslation();
  const {isHidden, getText} = useMaskedAmountField();
  const currentSign = isNegative(balance) ? 'negative' : 'positive';
  const form = useForm({
    initialValues: {
      amount: getText(getAbsoluteAmount(balance)),
      sign: isHidden || isZero(balance) ? getUsualSign(kind) : currentSign,
    },
    schema: z.object({
      amount: createSignedAmountSchema(t, t('assets.balance.label')),
      sign: z.custom<BalanceSign>(),
    }),
    onSubmit: ({amount, sign}) => onSave(applySign(amount, sign)),
  });
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
      <BalanceFields
        kind={kind}
        sign={form.getFieldProps('sign')}
        amount={{
          ...form.getFieldProps('amount'),
          autoFocus: true,
          selectTextOnFocus: true,
          onSubmitEditing: form.submit,
        }}
      />
      <Button label={t('common.actions.save')} onPress={form.submit} />
    </>
  );
}
