import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountKeypad} from '../../components/AmountKeypad';
import {Button} from '../../components/Button';
import {getAmountErrorMessage} from '../../components/form/fieldSchemas';
import {useSheetDiscardGuard} from '../../components/overlays/useSheetDiscardGuard';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {
  applyKey,
  evaluateExpression,
  formatExpression,
  hasOperator,
  isOperator,
  type KeypadKey,
  parseExpression,
} from '../../domain/keypad';
import {type Amount, type AmountError, ZERO_AMOUNT} from '../../domain/money';
import {layout} from '../../theme/layout';

interface AmountEditorProps {
  /** The first digit typed replaces it. */
  initialAmount?: Amount;
  onSubmit(amount: Amount): void;
  onDelete?(): void;
}

/** A sheet's content: an amount above its keypad, with `children` between them. */
export function AmountEditor({
  initialAmount,
  onSubmit,
  onDelete,
  children,
}: PropsWithChildren<AmountEditorProps>): ReactElement {
  const {t} = useTranslation();
  const {currencySymbol, formatMoney} = useFormat();
  const [typedExpression, setTypedExpression] = useState<string | null>(null);
  const [error, setError] = useState<AmountError>();
  const initialExpression = initialAmount ? String(Number(initialAmount)) : '';
  const expression = typedExpression ?? initialExpression;
  useSheetDiscardGuard(expression !== initialExpression);

  const pressKey = (key: KeypadKey): void => {
    const keepsInitialAmount = isOperator(key) || key === 'backspace';
    setError(undefined);
    setTypedExpression(current =>
      applyKey(current ?? (keepsInitialAmount ? initialExpression : ''), key),
    );
  };
  const submitAmount = (): void => {
    const result = parseExpression(expression);
    if (result.error) {
      setError(result.error);
    } else {
      onSubmit(result.amount);
    }
  };

  return (
    <>
      <View aria-live="polite">
        <Text
          shrinksToFit
          variant="display"
          align="center"
          color={expression ? 'text' : 'textSecondary'}>
          {typedExpression && !hasOperator(typedExpression)
            ? currencySymbol + typedExpression
            : formatMoney(evaluateExpression(expression) ?? ZERO_AMOUNT)}
        </Text>
        {hasOperator(expression) && (
          <Text shrinksToFit color="textSecondary" align="center">
            {formatExpression(expression)}
          </Text>
        )}
        {error && (
          <Text role="alert" variant="caption" color="error" align="center">
            {getAmountErrorMessage(t, t('common.fields.amount'), error)}
          </Text>
        )}
      </View>
      {children}
      <AmountKeypad onKey={pressKey} />
      <View style={layout.row}>
        {onDelete && (
          <Button
            variant="dangerText"
            label={t('common.actions.delete')}
            onPress={onDelete}
          />
        )}
        <Button
          label={t('common.actions.save')}
          onPress={submitAmount}
          style={layout.fill}
        />
      </View>
    </>
  );
}
