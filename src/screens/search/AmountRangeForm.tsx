import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {
  createAmountSchema,
  createOptionalSchema,
} from '../../components/form/fieldSchemas';
import {AmountField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {compareAmounts} from '../../domain/money';
import type {EntryFilter} from '../../domain/search/entryFilter';

type AmountRange = Pick<EntryFilter, 'minAmount' | 'maxAmount'>;

function createRangeSchema(t: TFunction): z.ZodType<AmountRange> {
  const createLimitSchema = (label: string): z.ZodType<string | undefined> =>
    createOptionalSchema(createAmountSchema(t, label)).transform(
      amount => amount ?? undefined,
    );
  return z
    .object({
      minAmount: createLimitSchema(t('bookkeeping.search.minAmount')),
      maxAmount: createLimitSchema(t('bookkeeping.search.maxAmount')),
    })
    .transform((range, context) => {
      const {minAmount, maxAmount} = range;
      if (minAmount && maxAmount && compareAmounts(minAmount, maxAmount) > 0) {
        context.addIssue({
          code: 'custom',
          path: ['maxAmount'],
          message: t('bookkeeping.search.amountOrder'),
        });
      }
      return range;
    });
}

interface AmountRangeFormProps {
  range: AmountRange;
  onSubmit(range: AmountRange): void;
}

export function AmountRangeForm({
  range,
  onSubmit,
}: AmountRangeFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    schema: createRangeSchema(t),
    initialValues: {
      minAmount: range.minAmount ?? '',
      maxAmount: range.maxAmount ?? '',
    },
    onSubmit,
  });
  return (
    <>
      {(['minAmount', 'maxAmount'] as const).map(name => (
        <AmountField
          key={name}
          label={t(`bookkeeping.search.${name}`)}
          placeholder={t('bookkeeping.search.noLimit')}
          {...form.getFieldProps(name)}
        />
      ))}
      <Button label={t('common.actions.done')} onPress={form.submit} />
    </>
  );
}
