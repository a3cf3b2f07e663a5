import {truncate} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconTileProps} from '../../../components/Icon';
import {TRANSFER_TILE} from '../../../components/recordTiles';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../context/FormatContext';
import {getDate} from '../../../domain/dates';
import type {PreviewRow} from '../../../domain/import/preview/types';
import type {SkippedRow, SkipReason} from '../../../domain/import/types';
import {sanitizeText} from '../../../domain/text';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {RowAmount} from '../RowAmount';

interface SelectableRowProps {
  previewRow: PreviewRow;
  isSelected: boolean;
  getCategoryName(categoryId: string | null): string;
  onToggle(): void;
  onEditCategory(): void;
}

// Aligns the text with the dividers, which start after an icon tile.
const CHECKBOX_WIDTH = 68;
const MAX_CONTENT_LENGTH = 90;
const FAULT_TILE: IconTileProps = {icon: 'alert-outline', color: 'orange'};
const SKIP_TILES: Partial<Record<SkipReason, IconTileProps>> = {
  neutral: TRANSFER_TILE,
  pending: {icon: 'clock-outline', color: 'grey'},
  failed: {icon: 'cancel', color: 'grey'},
  closed: {icon: 'cancel', color: 'grey'},
  balance: {icon: 'scale-balance', color: 'grey'},
  zeroAmount: {icon: 'numeric-0', color: 'grey'},
};

export function SelectableRow({
  previewRow: {row, references, status, similarEntry},
  isSelected,
  getCategoryName,
  onToggle,
  onEditCategory,
}: SelectableRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const categoryName = getCategoryName(references.categoryId);
  const detail =
    status === 'new' || isSelected
      ? categoryName
      : t(`importing.preview.${status}`);

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('importing.preview.includeRow', {
            lineNumber: row.lineNumber,
          })}
          onPress={onToggle}
          style={[layout.centered, styles.checkbox]}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'accentText' : 'outline'}
          />
        </Touchable>
        <Row
          isSingleLine
          title={row.note || categoryName}
          subtitle={`${formatDate(getDate(row.occurredAt))} · ${detail}`}
          amount={<RowAmount row={row} />}
          onPress={
            isSelected && references.categoryId ? onEditCategory : onToggle
          }
          style={styles.content}
        />
      </View>
      {similarEntry && (
        <Text
          variant="caption"
          color="warningText"
          numberOfLines={2}
          style={styles.warning}>
          {t('importing.preview.similar', {
            title:
              similarEntry.note || getCategoryName(similarEntry.categoryId),
            date: formatDate(getDate(similarEntry.occurredAt)),
          })}
        </Text>
      )}
    </View>
  );
}

export function SkippedRowView({row}: {row: SkippedRow}): ReactElement {
  const {t} = useTranslation();
  const content = row.cells
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      tile={SKIP_TILES[row.reason] ?? FAULT_TILE}
      title={t('importing.preview.skippedLine', {
        lineNumber: row.lineNumber,
        reason: t(`importing.skipReasons.${row.reason}`),
      })}
      subtitle={truncate(sanitizeText(content, Infinity), {
        length: MAX_CONTENT_LENGTH,
        omission: '…',
      })}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  checkbox: {width: CHECKBOX_WIDTH},
  content: {flex: 1, paddingLeft: 0},
  warning: {
    marginTop: -SPACING.xs,
    marginLeft: CHECKBOX_WIDTH,
    marginRight: SPACING.lg,
    marginBottom: SPACING.md,
  },
});
