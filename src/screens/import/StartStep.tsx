import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {toLocalDateTime} from '../../domain/dates';
import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
} from '../../domain/import/errors';
import {useAppSelector} from '../../store/hooks';
import {selectImportBatches} from '../../store/import/importSelectors';
import {selectIsPremium} from '../../store/premiumSelectors';
import {SPACING} from '../../theme/tokens';

interface StartStepProps {
  onChooseFile(): void;
  onUndo(batchId: string): void;
}

const MAX_LISTED_BATCH_COUNT = 10;

export function StartStep({
  onChooseFile,
  onUndo,
}: StartStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const isPremium = useAppSelector(selectIsPremium);
  const batches = useAppSelector(selectImportBatches).slice(
    0,
    MAX_LISTED_BATCH_COUNT,
  );

  return (
    <Screen
      header={<StackHeader title={t('importing.title')} />}
      footer={
        <Button
          icon="file-upload-outline"
          label={t('importing.start.choose')}
          onPress={onChooseFile}
        />
      }>
      {!isPremium && (
        <Notice icon="crown-outline" message={t('importing.start.premium')} />
      )}
      <EmptyState
        icon="file-table-outline"
        isCompact={batches.length > 0}
        title={t('importing.start.title')}
        message={t('importing.start.message')}>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.limits}>
          {t('importing.start.limits', {
            megabytes: MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE,
            rowCount: MAX_ROW_COUNT,
          })}
        </Text>
      </EmptyState>

      {batches.length > 0 && (
        <>
          <SectionHeader title={t('importing.start.recent')} />
          <RowCard>
            {batches.map(({batchId, importedAtMs, entryCount}) => {
              const time = formatDateTime(toLocalDateTime(importedAtMs));
              return (
                <Row
                  key={batchId}
                  tile={{icon: 'tray-arrow-down', color: 'blue'}}
                  title={t('common.entryCount', {count: entryCount})}
                  subtitle={time}
                  trailing={
                    <Button
                      variant="text"
                      size="compact"
                      label={t('common.actions.undo')}
                      accessibilityLabel={t('importing.start.undoLabel', {
                        time,
                      })}
                      onPress={() => onUndo(batchId)}
                    />
                  }
                />
              );
            })}
          </RowCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({limits: {marginTop: SPACING.md}});
