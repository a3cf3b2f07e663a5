import {FlashList} from '@shopify/flash-list';
import {partition} from 'lodash-es';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {ListCardItem} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {setRowsSelected} from '../../../domain/import/preview/editPreview';
import type {PreviewRow} from '../../../domain/import/preview/types';
import type {SkippedRow} from '../../../domain/import/types';
import {layout} from '../../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';
import type {PreviewState} from '../useImportFlow';
import {SelectableRow, SkippedRowView} from './PreviewRows';
import {PreviewSummary} from './PreviewSummary';
import {usePreviewCategories} from './usePreviewCategories';

interface PreviewStepProps {
  state: PreviewState;
  onChange(state: PreviewState): void;
  onConfirm(): void;
}

const TABS = ['new', 'duplicate', 'skipped'] as const;

export function PreviewStep({
  state,
  onChange,
  onConfirm,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {preview, selection} = state;
  const categories = usePreviewCategories(preview, next =>
    onChange({...state, preview: next}),
  );
  const rowsByTab = useMemo(() => {
    const [newRows, duplicateRows] = partition(
      preview.rows,
      ({status}) => status === 'new',
    );
    // Rows that may repeat an entry come first, where they are seen.
    const [similarRows, otherRows] = partition(
      newRows,
      ({similarEntry}) => similarEntry,
    );
    return {
      new: [...similarRows, ...otherRows],
      duplicate: duplicateRows,
      skipped: preview.skippedRows,
    };
  }, [preview]);
  const selectedRows = useMemo(
    () => preview.rows.filter(({row}) => selection.has(row.lineNumber)),
    [preview, selection],
  );
  const [tab, setTab] = useState(
    TABS.find(name => rowsByTab[name].length > 0) ?? 'new',
  );
  const items: (PreviewRow | SkippedRow)[] = rowsByTab[tab];
  const selectableRows = tab === 'skipped' ? [] : rowsByTab[tab];
  const isAllSelected = selectableRows.every(({row}) =>
    selection.has(row.lineNumber),
  );

  const updateSelection = (rows: PreviewRow[], isSelected: boolean): void =>
    onChange({
      ...state,
      selection: setRowsSelected(selection, rows, isSelected),
    });

  function renderRow(item: PreviewRow | SkippedRow): ReactElement {
    if ('reason' in item) {
      return <SkippedRowView row={item} />;
    }
    const isSelected = selection.has(item.row.lineNumber);
    return (
      <SelectableRow
        previewRow={item}
        isSelected={isSelected}
        getCategoryName={categories.getCategoryName}
        onToggle={() => updateSelection([item], !isSelected)}
        onEditCategory={() => categories.editRow(item)}
      />
    );
  }

  const listHeader = (
    <View style={layout.stack}>
      <PreviewSummary preview={preview} selectedRows={selectedRows} />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}>
          <SegmentedControl
            style={styles.tabs}
            value={tab}
            onChange={name => setTab(name)}
            segments={TABS.map(name => ({
              value: name,
              label: t(`importing.preview.tabs.${name}`, {
                rowCount: rowsByTab[name].length,
              }),
            }))}
          />
        </ScrollView>
        <View style={[layout.spacedRow, styles.toolbar]}>
          <Text variant="caption" color="textSecondary" style={layout.shrink}>
            {t(
              `importing.preview.${items.length > 0 ? 'hints' : 'empty'}.${tab}`,
            )}
          </Text>
          {selectableRows.length > 0 && (
            <Button
              variant="text"
              size="compact"
              label={t(
                `importing.preview.${isAllSelected ? 'selectNone' : 'selectAll'}`,
              )}
              onPress={() => updateSelection(selectableRows, !isAllSelected)}
            />
          )}
        </View>
      </View>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('importing.preview.title')}>
          {selectedRows.length > 0 && (
            <Button
              variant="text"
              size="compact"
              label={t('importing.preview.setCategories')}
              onPress={() => categories.editGroups(selectedRows)}
            />
          )}
        </StackHeader>
      }
      footer={
        <Button
          label={
            selectedRows.length > 0
              ? t('importing.preview.confirm', {count: selectedRows.length})
              : t('importing.preview.nothingSelected')
          }
          isDisabled={selectedRows.length === 0}
          onPress={onConfirm}
        />
      }>
      <FlashList
        data={items}
        keyExtractor={item =>
          String(('reason' in item ? item : item.row).lineNumber)
        }
        getItemType={item => ('reason' in item ? 'skipped' : 'selectable')}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={listHeader}
        renderItem={({item, index}) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  tabs: {flexGrow: 1},
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
});
