import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {noteSchema} from '../../../components/form/fieldSchemas';
import {useSheetDiscardGuard} from '../../../components/overlays/useSheetDiscardGuard';
import {usePickers} from '../../../components/pickers/usePickers';
import {TextInput} from '../../../components/TextInput';
import {useFormat} from '../../../context/FormatContext';
import {getDate} from '../../../domain/dates';
import type {Amount} from '../../../domain/money';
import type {Deposit} from '../../../domain/plans/slots';
import {MAX_NOTE_LENGTH} from '../../../domain/text';
import {selectToday} from '../../../store/clockSlice';
import {useAppSelector} from '../../../store/hooks';
import type {DepositDraft} from '../../../store/plans/slotThunks';
import {layout} from '../../../theme/layout';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createStyles} from '../../../theme/useTheme';
import {AmountEditor} from '../AmountEditor';

interface DepositEditorProps {
  /** Undefined for a new deposit. */
  deposit?: Deposit;
  initialAmount?: Amount;
  hasNote: boolean;
  onSubmit(draft: DepositDraft): void;
  onDelete?(): void;
}

export function DepositEditor({
  deposit,
  initialAmount,
  hasNote,
  onSubmit,
  onDelete,
}: DepositEditorProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRelativeDate} = useFormat();
  const {pickDate} = usePickers();
  const today = useAppSelector(selectToday);
  const initialDate = deposit && getDate(deposit.doneAt);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const initialNote = deposit?.note ?? '';
  const [note, setNote] = useState(initialNote);
  useSheetDiscardGuard(note !== initialNote || chosenDate !== initialDate);
  const date = chosenDate ?? today;
  const dateLabel = t('common.fields.date');
  return (
    <AmountEditor
      initialAmount={initialAmount}
      onDelete={onDelete}
      onSubmit={amount =>
        onSubmit({amount, date, note: noteSchema.parse(note) || null})
      }>
      <View style={[layout.wrappingRow, layout.centered]}>
        <Chip
          hasMenu
          icon="calendar-blank-outline"
          label={formatRelativeDate(date)}
          accessibilityLabel={`${dateLabel}, ${formatRelativeDate(date)}`}
          onPress={() =>
            pickDate({
              title: dateLabel,
              value: date,
              maxDate: today,
              onSelect: setChosenDate,
            })
          }
        />
        {hasNote && (
          <View style={styles.note}>
            <TextInput
              aria-label={t('common.fields.note')}
              placeholder={t('savings.deposit.note')}
              maxLength={MAX_NOTE_LENGTH}
              returnKeyType="done"
              value={note}
              onChangeText={setNote}
            />
          </View>
        )}
      </View>
    </AmountEditor>
  );
}

const useStyles = createStyles(({colors}) => ({
  note: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 200,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surface,
  },
}));
