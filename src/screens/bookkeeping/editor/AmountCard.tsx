import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {usePickers} from '../../../components/pickers/usePickers';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {Text} from '../../../components/Text';
import {TextInput} from '../../../components/TextInput';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../context/FormatContext';
import {
  evaluateExpression,
  formatExpression,
  hasOperator,
} from '../../../domain/keypad';
import {ZERO_AMOUNT} from '../../../domain/money';
import {MAX_NOTE_LENGTH} from '../../../domain/text';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {layout} from '../../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';
import {createStyles} from '../../../theme/useTheme';
import type {EntryForm} from './useEntryForm';

const NOTE_COUNTER_MIN_LENGTH = MAX_NOTE_LENGTH - 40;

/** The line above the amount: the calculation, or else the entry that was just saved. */
function AmountCaption({form}: {form: EntryForm}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {expression} = form.values;
  if (expression === '' && form.previousSave) {
    return (
      <Text
        aria-live="polite"
        shrinksToFit
        variant="caption"
        color="income"
        maxFontSizeMultiplier={1.2}>
        {t('bookkeeping.editor.savedAmount', {
          amount: formatMoney(form.previousSave.entry.amount),
        })}
      </Text>
    );
  }
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      ellipsizeMode="head"
      maxFontSizeMultiplier={1.2}>
      {hasOperator(expression)
        ? formatExpression(expression)
        : t('common.fields.amount')}
    </Text>
  );
}

interface AmountCardProps {
  form: EntryForm;
  isCompact: boolean;
  onStartNote(): void;
  onEndNote(): void;
}

export function AmountCard({
  form,
  isCompact,
  onStartNote,
  onEndNote,
}: AmountCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {pickOption} = usePickers();
  const {listLedgerOptions} = useRecordOptions();
  const {expression, ledgerId, note} = form.values;
  const ledgerName = useRecordNames().getLedgerName(ledgerId);
  const {error} = form.getFieldProps('expression');
  const previousSave = expression === '' ? form.previousSave : null;
  const message = error ?? previousSave?.budgetAlert;
  const amount = evaluateExpression(expression) ?? ZERO_AMOUNT;
  // A message replaces the line that says least, so that it pushes no category out of view.
  const showsAmount = !message || expression !== '';
  const showsCaption = !message || expression === '' || hasOperator(expression);

  return (
    <Card style={styles.card}>
      <View style={[styles.amountRow, !isCompact && styles.regularAmountRow]}>
        <Touchable onPress={onEndNote} style={styles.amount}>
          {showsCaption && <AmountCaption form={form} />}
          {showsAmount && (
            <AmountText
              aria-live="polite"
              amount={amount}
              // As it was typed: "12" is not yet "12.00".
              trimsZeroCents={!expression.includes('.') && expression !== ''}
              variant={isCompact ? 'title' : 'display'}
              color={expression === '' ? 'textSecondary' : 'text'}
              maxFontSizeMultiplier={1.2}
            />
          )}
          {message ? (
            <Text
              role="alert"
              variant="caption"
              color={error ? 'error' : 'warningText'}
              maxFontSizeMultiplier={isCompact ? 1.1 : 1.3}>
              {message}
            </Text>
          ) : null}
        </Touchable>
        <Touchable
          aria-label={`${t('common.fields.ledger')}, ${ledgerName}`}
          onPress={() =>
            pickOption({
              title: t('common.fields.ledger'),
              options: listLedgerOptions(),
              value: ledgerId,
              onSelect: id => form.changeValues({ledgerId: id}),
            })
          }
          style={styles.ledgerButton}>
          <Text
            variant="captionStrong"
            color="accentText"
            numberOfLines={1}
            style={layout.shrink}>
            {ledgerName}
          </Text>
          <Icon name="menu-down" size={18} color="accentText" />
        </Touchable>
      </View>
      <View style={[layout.row, styles.noteRow]}>
        <Icon name="pencil-outline" size={20} color="textSecondary" />
        <TextInput
          aria-label={t('common.fields.note')}
          placeholder={t('bookkeeping.editor.notePlaceholder')}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          onChangeText={text => form.changeValues({note: text})}
          onFocus={onStartNote}
          onSubmitEditing={onEndNote}
        />
        {note.length >= NOTE_COUNTER_MIN_LENGTH && (
          <Text variant="small" color="textSecondary">
            {`${note.length}/${MAX_NOTE_LENGTH}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {paddingVertical: 0},
  amount: {flex: 1, minHeight: MIN_TOUCH_SIZE},
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  regularAmountRow: {paddingTop: SPACING.sm},
  ledgerButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '35%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  noteRow: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
