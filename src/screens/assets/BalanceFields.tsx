import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AmountField,
  type TextFieldProps,
} from '../../components/form/TextField';
import type {FieldProps} from '../../components/form/useForm';
import {SegmentedControl} from '../../components/SegmentedControl';
import {type Amount, getAbsoluteAmount, negateAmount} from '../../domain/money';
import type {AccountKind} from '../../types/records';

export type BalanceSign = 'positive' | 'negative';

export function getUsualSign(kind: AccountKind): BalanceSign {
  return kind === 'card' ? 'negative' : 'positive';
}

/** A pasted minus sign gives a negative balance with either `sign`. */
export function applySign(amount: Amount, sign: BalanceSign): Amount {
  return sign === 'negative' ? negateAmount(getAbsoluteAmount(amount)) : amount;
}

function getAmountLabel(t: TFunction, sign: BalanceSign): string {
  return t(`assets.balance.${sign === 'negative' ? 'amountOwed' : 'label'}`);
}

interface BalanceFieldsProps {
  kind: AccountKind;
  sign: FieldProps<BalanceSign>;
  amount: Omit<TextFieldProps, 'label'>;
}

/** The sign has a control of its own, because phone keypads have no minus key. */
export function BalanceFields({
  kind,
  sign,
  amount,
}: BalanceFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AmountField label={getAmountLabel(t, sign.value)} {...amount} />
      <SegmentedControl<BalanceSign>
        value={sign.value}
        onChange={sign.onChange}
        segments={
          kind === 'card'
            ? [
                {value: 'negative', label: t('assets.balance.owed')},
                {value: 'positive', label: t('assets.balance.inCredit')},
              ]
            : [
                {value: 'positive', label: t('assets.balance.available')},
                {value: 'negative', label: t('assets.balance.overdrawn')},
              ]
        }
      />
    </>
  );
}
