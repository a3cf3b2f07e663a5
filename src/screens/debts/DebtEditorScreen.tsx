import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorScreen} from '../../components/form/EditorScreen';
import {DateField} from '../../components/form/PickerField';
import {AmountField, TextField} from '../../components/form/TextField';
import {useScreenForm} from '../../components/form/useScreenForm';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getChangedFields} from '../../domain/changedFields';
import {getDate} from '../../domain/dates';
import {DEBT_KINDS} from '../../domain/debts/progress';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../domain/text';
import type {ScreenProps} from '../../navigation/types';
import {selectToday} from '../../store/clockSlice';
import {selectDebtProgress} from '../../store/debts/debtSelectors';
import {addDebt, updateDebt} from '../../store/debts/debtThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useMaskedAmountField} from '../assets/useMaskedAmountField';
import {AccountField} from './AccountField';
import {createDebtSchema, getInitialValues} from './debtForm';
import {type DebtFieldsProps, LoanFields} from './LoanFields';

const LINKED_KEYS = [
  'direction',
  'principal',
  'instalments',
  'instalmentAmount',
  'openedOn',
  'dueDate',
] as const;

function SimpleDebtFields({form, formContext}: DebtFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {today, existing, maskedField} = formContext;
  const firstPayment = existing?.payments.at(-1);
  const dueDateProps = form.getFieldProps('dueDate');
  return (
    <>
      <AmountField
        label={t('common.fields.amount')}
        {...maskedField.getProps(existing?.debt.principal)}
        {...form.getFieldProps('amount')}
      />
      <DateField
        label={t('common.fields.date')}
        maxDate={firstPayment ? getDate(firstPayment.occurredAt) : today}
        {...form.getFieldProps('openedOn')}
      />
      <DateField
        label={t('common.fields.optional', {label: t('debts.editor.dueDate')})}
        minDate={form.values.openedOn}
        onClear={() => dueDateProps.onChange(null)}
        {...dueDateProps}
      />
    </>
  );
}

export function DebtEditorScreen({
  route,
  navigation,
}: ScreenProps<'DebtEditor'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const existing = useAppSelector(state =>
    selectDebtProgress(state, route.params?.debtId),
  );
  const [originalDebt] = useState(existing?.debt);
  const formContext = {t, today, existing, maskedField: useMaskedAmountField()};
  const form = useScreenForm({
    initialValues: getInitialValues(formContext),
    schema: createDebtSchema(formContext),
    onSubmit: ({fields, paidCount}) => {
      if (originalDebt) {
        const changes = getChangedFields(originalDebt, fields, LINKED_KEYS);
        // Saving keeps the typed changes even if another phone deleted the debt.
        dispatch(updateDebt(originalDebt.id, {...changes, deleted: false}));
      } else {
        dispatch(addDebt(fields, paidCount));
      }
      navigation.goBack();
    },
  });
  const {kind} = form.values;
  const KindFields = kind === 'instalment' ? LoanFields : SimpleDebtFields;

  return (
    <EditorScreen
      title={t(`debts.editor.${existing ? 'editTitle' : 'newTitle'}`)}
      onSave={form.submit}>
      {/* Another kind would reverse or orphan the payments. */}
      {!existing?.payments.length && (
        <SegmentedControl
          value={kind}
          onChange={form.getFieldProps('kind').onChange}
          segments={DEBT_KINDS.map(value => ({
            value,
            label: t(`debts.kinds.${value}`),
          }))}
        />
      )}
      <TextField
        label={t(`debts.editor.counterparty.${kind}`)}
        placeholder={t(`debts.editor.counterpartyPlaceholders.${kind}`)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        {...form.getFieldProps('counterparty')}
      />
      <KindFields form={form} formContext={formContext} />
      <AccountField
        label={t(`debts.editor.accounts.${kind}`)}
        hint={t(`debts.editor.accountHints.${kind}`)}
        {...form.getFieldProps('accountId')}
      />
      <TextField
        label={t('common.fields.optional', {label: t('common.fields.note')})}
        maxLength={MAX_NOTE_LENGTH}
        {...form.getFieldProps('note')}
      />
    </EditorScreen>
  );
}
