import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/form/PickerField';
import {AmountField} from '../../../components/form/TextField';
import type {Form} from '../../../components/form/useForm';
import {parseAmount} from '../../../domain/money';
import type {ProgressiveMode} from '../../../domain/plans/modes';
import {
  calculateBaseAmount,
  MAX_START_DATE,
} from '../../../domain/plans/schedule';
import type {PlanMode} from '../../../types/records';
import {AmountListField} from './AmountListField';
import {DayCountField} from './DayCountField';
import {getBaseAmountLabel} from './planFormSchemas';
import type {PlanFormValues} from './planFormValues';

interface FieldsProps<Mode = PlanMode> {
  mode: Mode;
  form: Form<PlanFormValues>;
}

/** Typing a goal fills the base amount; typing a base amount clears the goal. */
function ProgressiveFields({
  mode,
  form,
}: FieldsProps<ProgressiveMode>): ReactElement {
  const {t} = useTranslation();
  const {setValues} = form.formik;
  const changeGoal = (target: string): void => {
    const {amount} = parseAmount(target);
    setValues(values => ({
      ...values,
      target,
      baseAmount: amount ? calculateBaseAmount(mode, amount) : '',
    }));
  };
  return (
    <>
      <AmountField
        {...form.getFieldProps('baseAmount')}
        label={getBaseAmountLabel(t, mode)}
        hint={t(`savings.editor.${mode}Hint`)}
        onChange={baseAmount =>
          setValues(values => ({...values, baseAmount, target: ''}))
        }
      />
      <AmountField
        {...form.getFieldProps('target')}
        label={t('savings.editor.orGoal')}
        hint={t('savings.editor.goalHint')}
        onChange={changeGoal}
      />
    </>
  );
}

function ModeFields({mode, form}: FieldsProps): ReactElement {
  const {t} = useTranslation();
  const goalLabel = t('savings.editor.goal');
  const goalProps = {...form.getFieldProps('target'), label: goalLabel};
  switch (mode) {
    case 'day365':
    case 'week52':
      return <ProgressiveFields mode={mode} form={form} />;
    case 'twelve':
      return <AmountField {...goalProps} />;
    case 'fixed':
      return (
        <>
          <AmountField
            {...form.getFieldProps('baseAmount')}
            label={getBaseAmountLabel(t, mode)}
          />
          <DayCountField {...form.getFieldProps('periodCount')} />
        </>
      );
    case 'random':
      return (
        <>
          <AmountField {...goalProps} />
          <DayCountField {...form.getFieldProps('periodCount')} />
        </>
      );
    case 'flexible':
      return <AmountListField {...form.getFieldProps('amounts')} />;
    default:
      return (
        <AmountField
          {...goalProps}
          label={t('common.fields.optional', {label: goalLabel})}
          hint={t('savings.editor.noGoalHint')}
        />
      );
  }
}

export function TermsFields({mode, form}: FieldsProps): ReactElement {
  const {t} = useTranslation();
  const deadlineProps = form.getFieldProps('deadline');
  return (
    <>
      <ModeFields mode={mode} form={form} />
      <DateField
        {...form.getFieldProps('startDate')}
        label={t('savings.editor.startDate')}
        maxDate={MAX_START_DATE}
      />
      {mode === 'flexSave' && (
        <DateField
          {...deadlineProps}
          label={t('common.fields.optional', {
            label: t('savings.editor.deadline'),
          })}

          minDate={form.values.startDate}
          onClear={() => deadlineProps.onChange(null)}
        />
      )}
    </>
  );
}
