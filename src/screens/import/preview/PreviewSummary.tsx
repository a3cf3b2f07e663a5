import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Stat, StatRow} from '../../../components/Stat';
import {useFormat} from '../../../context/FormatContext';
import {calculateEntryTotals} from '../../../domain/entries';
import {countMatches} from '../../../domain/import/cells';
import {hasUndecodedText} from '../../../domain/import/preview/editPreview';
import type {
  ImportPreview,
  PreviewRow,
} from '../../../domain/import/preview/types';
import {layout} from '../../../theme/layout';

interface PreviewSummaryProps {
  preview: ImportPreview;
  selectedRows: PreviewRow[];
}

const MAX_LISTED_CURRENCY_COUNT = 5;

export function PreviewSummary({
  preview,
  selectedRows,
}: PreviewSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {totals, similarCount} = useMemo(
    () => ({
      totals: calculateEntryTotals(selectedRows.map(({row}) => row)),
      similarCount: countMatches(
        selectedRows,
        ({similarEntry}) => similarEntry,
      ),
    }),
    [selectedRows],
  );
  const isUndecoded = useMemo(() => hasUndecodedText(preview), [preview]);
  const currencies = preview.currencies
    .slice(0, MAX_LISTED_CURRENCY_COUNT)
    .join(', ');
  const warnings = [
    similarCount > 0
      ? t('importing.preview.similarNotice', {count: similarCount})
      : '',
    preview.currencies.length > 1
      ? t('importing.preview.currencies', {currencies})
      : '',
    isUndecoded ? t('importing.preview.undecoded') : '',
  ];

  return (
    <>
      <Card variant="summary" style={layout.stack}>
        <Stat
          isMain
          isOnSummary
          label={t('importing.preview.selected')}
          value={t('common.entryCount', {count: selectedRows.length})}
        />
        <StatRow
          isOnSummary
          stats={(['expense', 'income'] as const).map(type => ({
            label: t(`common.entryTypes.${type}`),
            value: formatMoney(totals[type]),
          }))}
        />
      </Card>
      {warnings.filter(Boolean).map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
