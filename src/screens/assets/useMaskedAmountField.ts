import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Amount} from '../../domain/money';
import {HIDDEN_AMOUNT} from '../../i18n/createFormatter';
import {selectAreBalancesHidden} from '../../store/assets/balanceSelectors';
import {useAppSelector} from '../../store/hooks';

export interface MaskedAmountField {
  isHidden: boolean;
  /** The field's text for a stored amount. */
  getText(amount: Amount | undefined): string;
  /** Spread on the `AmountField`. */
  getProps(amount: Amount | undefined): {placeholder?: string; hint?: string};
  /** Makes `schema` read an empty field as `amount` while balances are hidden. */
  withFallback(
    schema: z.ZodType<Amount, string>,
    amount: Amount | undefined,
  ): z.ZodType<Amount, string>;
}

/** While balances are hidden, a stored amount stays out of its field, and an empty field keeps it. */
export function useMaskedAmountField(): MaskedAmountField {
  const {t} = useTranslation();
  const isHidden = useAppSelector(selectAreBalancesHidden);
  return {
    isHidden,
    getText: amount => (isHidden ? '' : (amount ?? '')),
    getProps: amount =>
      isHidden && amount
        ? {placeholder: HIDDEN_AMOUNT, hint: t('assets.keepHiddenAmount')}
        : {},
    withFallback: (schema, amount) =>
      z
        .string()
        .transform(text => text.trim() || (isHidden && amount) || '')
        .pipe(schema),
  };
}
