import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountText} from '../../components/AmountText';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../context/FormatContext';
import type {ImportSummary} from './useImportFlow';

interface SummaryStepProps {
  summary: ImportSummary;
  onUndo(): void;
}

export function SummaryStep({summary, onUndo}: SummaryStepProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateRange} = useFormat();
  const {entryCount, dateRange, unselectedCount, skippedCount} = summary;

  return (
    <Screen
      header={<StackHeader title={t('importing.title')} leaveAction="close" />}
      footer={
        <>
          <Button
            label={t('common.actions.done')}
            onPress={navigation.goBack}
          />
          <Button
            variant="dangerText"
            label={t('importing.summary.undo')}
            onPress={onUndo}
          />
        </>
      }>
      <EmptyState
        icon="check-bold"
        title={t('importing.summary.title', {count: entryCount})}
        message={dateRange ? formatDateRange(dateRange) : ''}
      />
      <RowCard hasIcons={false}>
        {(['expense', 'income'] as const).map(type => (
          <Row
            key={type}
            title={t(`common.entryTypes.${type}`)}
            amount={<AmountText amount={summary[type]} color={type} />}
          />
        ))}
        {unselectedCount > 0 && (
          <Row
            title={t('importing.summary.leftOut')}
            value={t('importing.mapping.lineCount', {count: unselectedCount})}
          />
        )}
        {skippedCount > 0 && (
          <Row
            title={t('importing.summary.skipped')}
            value={t('importing.mapping.lineCount', {count: skippedCount})}
          />
        )}
      </RowCard>
    </Screen>
  );
}
