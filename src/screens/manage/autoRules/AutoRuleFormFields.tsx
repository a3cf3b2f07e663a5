import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, OptionField} from '../../../components/form/PickerField';
import {AmountField, TextField} from '../../../components/form/TextField';
import type {Form} from '../../../components/form/useForm';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {addMonths} from '../../../domain/dates';
import {MAX_NOTE_LENGTH} from '../../../domain/text';
import type {AutoRuleFields} from '../../../store/autoRules/autoRuleThunks';
import {selectToday} from '../../../store/clockSlice';
import {useAppSelector} from '../../../store/hooks';
import {zRepeatInterval} from '../../../types/api/zod.gen';
import type {CategoryType} from '../../../types/records';
import {CategoryTypeControl} from '../../../components/CategoryTypeControl';
import {NextDatesCard} from './NextDatesCard';

// Limits how many past entries a mistyped year can create.
const MAX_BACKFILL_MONTHS = 60;

interface AutoRuleFormFieldsProps {
  form: Form<AutoRuleFields>;
  isNewRule: boolean;
}

export function AutoRuleFormFields({
  form,
  isNewRule,
}: AutoRuleFormFieldsProps): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const {listCategoryOptions, listLedgerOptions, listOptionalAccountOptions} =
    useRecordOptions();
  const {values, getFieldProps} = form;
  const fallbackText = t('manage.hidden');
  const changeType = (type: CategoryType): void => {
    if (type !== values.type) {
      form.formik.setValues({
        ...values,
        type,
        categoryId: listCategoryOptions(type)[0]?.value ?? '',
      });
    }
  };
  return (
    <>
      <CategoryTypeControl value={values.type} onChange={changeType} />
      <AmountField
        label={t('common.fields.amount')}
        {...getFieldProps('amount')}
      />
      <OptionField
        label={t('common.fields.category')}
        options={listCategoryOptions(values.type)}
        fallbackText={fallbackText}
        {...getFieldProps('categoryId')}
      />
      <SegmentedControl
        segments={zRepeatInterval.options.map(value => ({
          value,
          label: t(`manage.rules.intervals.${value}`),
        }))}
        {...getFieldProps('repeat')}
      />
      <DateField
        label={t('manage.rules.firstDate')}
        minDate={addMonths(today, -MAX_BACKFILL_MONTHS)}
        {...getFieldProps('anchorDate')}
      />
      <NextDatesCard
        repeat={values.repeat}
        anchorDate={values.anchorDate}
        isNewRule={isNewRule}
      />
      <OptionField
        label={t('common.fields.account')}
        options={listOptionalAccountOptions()}
        fallbackText={fallbackText}
        {...getFieldProps('accountId')}
      />
      <OptionField
        label={t('common.fields.ledger')}
        options={listLedgerOptions()}
        fallbackText={fallbackText}
        {...getFieldProps('ledgerId')}
      />
      <TextField
        label={t('common.fields.optional', {label: t('common.fields.note')})}
        maxLength={MAX_NOTE_LENGTH}
        {...getFieldProps('note')}
      />
    </>
  );
}
