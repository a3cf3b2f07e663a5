import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DateField} from '../../components/form/PickerField';
import {AmountField, TextField} from '../../components/form/TextField';
import type {Form} from '../../components/form/useForm';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StatRow} from '../../components/Stat';
import {useFormat} from '../../context/FormatContext';
import {
  type AmountBasis,
  getInstalmentDueDate,
} from '../../domain/debts/instalments';
import {calculateDebtProgress} from '../../domain/debts/progress';
import {getBasisAmount} from '../../domain/debts/terms';
import {createRecordBase} from '../../domain/records';
import {
  createDebtSchema,
  type DebtFormContext,
  type DebtFormValues,
} from './debtForm';

const BASES: AmountBasis[] = ['total', 'instalment'];

export interface DebtFieldsProps {
  form: Form<DebtFormValues>;
  formContext: DebtFormContext;
}

function LoanPreview({
  form,
  formContext,
}: DebtFieldsProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatBalance, formatFullDate} = useFormat();
  const {existing} = formContext;
  // The preview does not wait for a name.
  const {data} = createDebtSchema(formContext).safeParse({
    ...form.values,
    counterparty: t('debts.kinds.instalment'),
  });
  if (!data?.fields.instalmentAmount) {
    return null;
  }
  const debt = {
    ...createRecordBase(existing?.debt.id),
    ...data.fields,
    settledAt: null,
  };
  const lastInstalment = calculateDebtProgress(
    debt,
    existing?.payments ?? [],
  ).schedule.at(-1);
  return (
    <Card>
      <StatRow
        stats={[
          form.values.basis === 'total'
            ? {
                label: t('debts.editor.bases.instalment'),
                value: formatBalance(data.fields.instalmentAmount),
              }
            : {
                label: t('debts.editor.bases.total'),
                value: formatBalance(debt.principal),
              },
          {
            label: t('debts.editor.lastInstalment', {
              date: formatFullDate(
                getInstalmentDueDate(debt, lastInstalment?.index ?? 0),
              ),
            }),
            value: formatBalance(lastInstalment?.amount ?? debt.principal),
          },
        ]}
      />
    </Card>
  );
}

export function LoanFields({form, formContext}: DebtFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {existing, maskedField} = formContext;
  const {basis} = form.values;

  const changeBasis = (nextBasis: AmountBasis): void => {
    const storedAmount = existing && getBasisAmount(existing, nextBasis);
    form.formik.setValues({
      ...form.values,
      basis: nextBasis,
      amount: storedAmount
        ? maskedField.getText(storedAmount)
        : form.values.amount,
    });
  };

  return (
    <>
      <SegmentedControl
        value={basis}
        onChange={changeBasis}
        segments={BASES.map(value => ({
          value,
          label: t(`debts.editor.basisOptions.${value}`),
        }))}
      />
      <AmountField
        label={t(`debts.editor.bases.${basis}`)}
        hint={t('debts.editor.totalHint')}
        {...maskedField.getProps(existing && getBasisAmount(existing, basis))}
        {...form.getFieldProps('amount')}
      />
      <TextField
        label={t('debts.editor.instalmentCount')}
        keyboardType="number-pad"
        maxLength={3}
        selectTextOnFocus
        {...form.getFieldProps('instalmentCount')}
      />
      <LoanPreview form={form} formContext={formContext} />
      <DateField
        label={t('debts.editor.firstDueDate')}
        {...form.getFieldProps('firstDueDate')}
      />
      {!existing && (
        <TextField
          label={t('debts.editor.paidCount')}
          hint={t('debts.editor.paidCountHint')}
          keyboardType="number-pad"
          maxLength={3}
          placeholder="0"
          {...form.getFieldProps('paidCount')}
        />
      )}
    </>
  );
}
