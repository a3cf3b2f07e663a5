import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {getRecordTile} from '../../components/recordTiles';
import {Row} from '../../components/Row';
import {useFormat} from '../../context/FormatContext';
import {moveRecord} from '../../domain/catalog';
import {SPACING} from '../../theme/tokens';
import type {Category, Ledger} from '../../types/records';

interface ReorderToggleProps {
  isReordering: boolean;
  onChange(isReordering: boolean): void;
}

export function ReorderToggle({
  isReordering,
  onChange,
}: ReorderToggleProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      variant="text"
      size="compact"
      label={t(isReordering ? 'common.actions.done' : 'manage.reorder')}
      onPress={() => onChange(!isReordering)}
    />
  );
}

interface ReorderableRowsProps<T> {
  records: T[];
  isReordering: boolean;
  getSubtitle?(record: T): string;
  onOpen(record: T): void;
  /** Receives the records whose `sortIndex` changed. */
  onReorder(changedRecords: T[]): void;
}

export function ReorderableRows<T extends Ledger | Category>({
  records,
  isReordering,
  getSubtitle,
  onOpen,
  onReorder,
}: ReorderableRowsProps<T>): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const renderArrows = (name: string, index: number): ReactElement => (
    <View style={styles.arrows}>
      <IconButton
        icon="arrow-up"
        color="accentText"
        label={t('manage.moveUp', {name})}
        isDisabled={index === 0}
        onPress={() => onReorder(moveRecord(records, index, -1))}
      />
      <IconButton
        icon="arrow-down"
        color="accentText"
        label={t('manage.moveDown', {name})}
        isDisabled={index === records.length - 1}
        onPress={() => onReorder(moveRecord(records, index, 1))}
      />
    </View>
  );
  return (
    <RowCard>
      {records.map((record, index) => (
        <Row
          key={record.id}
          tile={getRecordTile(record)}
          title={getName(record)}
          subtitle={getSubtitle?.(record)}
          isSingleLine={isReordering}
          hasChevron={!isReordering}
          trailing={isReordering && renderArrows(getName(record), index)}
          onPress={isReordering ? undefined : () => onOpen(record)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  arrows: {
    flexDirection: 'row',
    marginVertical: -SPACING.xs,
    marginRight: -SPACING.sm,
  },
});
