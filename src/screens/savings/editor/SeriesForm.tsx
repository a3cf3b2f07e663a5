import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {AmountField} from '../../../components/form/TextField';
import {useForm} from '../../../components/form/useForm';
import {Notice} from '../../../components/Notice';
import type {Amount} from '../../../domain/money';
import {DayCountField} from './DayCountField';
import {createSeriesSchema} from './planFormSchemas';
import {DEFAULT_PERIOD_COUNT} from './planFormValues';

interface SeriesFormProps {
  replacesAmounts: boolean;
  onSubmit(amounts: Amount[]): void;
}

export function SeriesForm({
  replacesAmounts,
  onSubmit,
}: SeriesFormProps): ReactElement {
  const {t} = useTranslation();
  const schema = useMemo(() => createSeriesSchema(t), [t]);
  const form = useForm({
    schema,
    initialValues: {
      firstAmount: '',
      increase: '',
      periodCount: DEFAULT_PERIOD_COUNT,
    },
    onSubmit,
  });
  return (
    <>
      <AmountField
        {...form.getFieldProps('firstAmount')}
        label={t('savings.editor.firstAmount')}
      />
      <AmountField
        {...form.getFieldProps('increase')}
        label={t('common.fields.optional', {
          label: t('savings.editor.increase'),
        })}
      />
      <DayCountField {...form.getFieldProps('periodCount')} />
      {replacesAmounts && (
        <Notice tone="warning" message={t('savings.editor.fillWarning')} />
      )}
      <Button label={t('savings.editor.fill')} onPress={form.submit} />
    </>
  );
}
