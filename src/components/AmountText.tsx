import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../context/FormatContext';
import type {Amount} from '../domain/money';
import type {MoneyFormat} from '../i18n/createFormatter';
import {Text, type TextProps} from './Text';

interface AmountTextProps extends Omit<TextProps, 'children'>, MoneyFormat {
  amount: Amount;
  /** Shows "****" while the user hides balances. */
  isBalance?: boolean;
}

export const AmountText = memo(function AmountTextContent({
  amount,
  isBalance = false,
  hasPlusSign,
  trimsZeroCents,
  variant = 'bodyStrong',
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const {formatBalance, formatMoney} = useFormat();
  const format = isBalance ? formatBalance : formatMoney;
  return (
    <Text
      shrinksToFit
      variant={variant}
      style={[styles.amount, style]}
      {...textProps}>
      {format(amount, {hasPlusSign, trimsZeroCents})}
    </Text>
  );
});

const styles = StyleSheet.create({amount: {fontVariant: ['tabular-nums']}});
