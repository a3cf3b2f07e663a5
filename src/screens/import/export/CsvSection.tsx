import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {Row} from '../../../components/Row';
import {
  EXPORT_PERIODS,
  type ExportPeriod,
  getExportRange,
} from '../../../domain/export/periods';
import {selectToday} from '../../../store/clockSlice';
import {selectExportedEntries} from '../../../store/export/exportSelectors';
import {useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';
import type {Entry} from '../../../types/records';
import {SettingRow} from '../SettingRow';

export interface CsvFilter {
  /** Null selects all ledgers. */
  ledgerId: string | null;
  period: ExportPeriod;
}

interface CsvSectionProps {
  filter: CsvFilter;
  onChange(filter: CsvFilter): void;
  onExport(entries: Entry[]): void;
}

export function CsvSection({
  filter,
  onChange,
  onExport,
}: CsvSectionProps): ReactElement {
  const {t} = useTranslation();
  const {listLedgerOptions} = useRecordOptions();
  const today = useAppSelector(selectToday);
  const range = useMemo(
    () => getExportRange(filter.period, today),
    [filter.period, today],
  );
  const entries = useAppSelector(state =>
    selectExportedEntries(state, filter.ledgerId, range),
  );

  return (
    <RowCard hasIcons={false}>
      <Row
        tile={{icon: 'file-table-outline', color: 'green'}}
        title={t('importing.export.csv')}
        subtitle={t('importing.export.csvHint')}
      />
      <SettingRow
        title={t('common.fields.ledger')}
        value={filter.ledgerId}
        options={[
          {
            value: null,
            title: t('common.allLedgers'),
            tile: {icon: 'bookshelf', color: 'grey'},
          },
          ...listLedgerOptions(),
        ]}
        onSelect={ledgerId => onChange({...filter, ledgerId})}
      />
      <SettingRow
        title={t('importing.export.period')}
        value={filter.period}
        options={EXPORT_PERIODS.map(value => ({
          value,
          title: t(`importing.export.periods.${value}`),
        }))}
        onSelect={period => onChange({...filter, period})}
      />
      <View style={styles.action}>
        <Button
          icon="export-variant"
          label={
            entries.length > 0
              ? t('importing.export.shareCsv', {count: entries.length})
              : t('importing.export.noEntries')
          }
          isDisabled={entries.length === 0}
          onPress={() => onExport(entries)}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({action: {padding: SPACING.lg}});
