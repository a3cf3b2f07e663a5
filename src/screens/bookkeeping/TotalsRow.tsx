import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatRow} from '../../components/Stat';
import {useFormat} from '../../context/FormatContext';
import type {EntryTotals} from '../../domain/entries';

export function TotalsRow({totals}: {totals: EntryTotals}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  return (
    <StatRow
      stats={[
        {
          label: t('common.entryTypes.income'),
          value: formatMoney(totals.income),
        },
        {
          label: t('common.entryTypes.expense'),
          value: formatMoney(totals.expense),
        },
        {label: t('common.balance'), value: formatMoney(totals.balance)},
      ]}
    />
  );
}
