import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../../components/Card';
import {closeBefore} from '../../../components/overlays/closeBefore';
import {usePickers} from '../../../components/pickers/usePickers';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {getRecordTile} from '../../../components/recordTiles';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {indexById} from '../../../domain/catalog';
import {
  type CategoryGroup,
  groupRowsByCategory,
  listRowsOfSamePayee,
  setRowsCategory,
} from '../../../domain/import/preview/editPreview';
import type {
  ImportPreview,
  PreviewRow,
} from '../../../domain/import/preview/types';
import {useAppSelector} from '../../../store/hooks';
import {selectAllCategories} from '../../../store/records/catalogSelectors';

interface PreviewCategories {
  getCategoryName(categoryId: string | null): string;
  /** Asks for a row's category, then whether it applies to the payee's other rows. */
  editRow(row: PreviewRow): void;
  /** Lists `rows` by category, and moves a whole group to another. */
  editGroups(rows: PreviewRow[]): void;
}

const MAX_LISTED_GROUP_COUNT = 100;

export function usePreviewCategories(
  preview: ImportPreview,
  onChange: (preview: ImportPreview) => void,
): PreviewCategories {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const {showSheet} = useOverlays();
  const {pickOption, showMenu} = usePickers();
  const {listCategoryOptions} = useRecordOptions();
  const storedCategories = useAppSelector(selectAllCategories);
  const newCategories = preview.newRecords.categories;
  const categoriesById = useMemo(
    () => indexById([...storedCategories, ...newCategories]),
    [storedCategories, newCategories],
  );

  function getCategoryName(categoryId: string | null): string {
    const category = categoriesById.get(categoryId ?? '');
    return category ? getName(category) : t('common.entryTypes.transfer');
  }

  function pickCategory(
    {categoryId, type}: Omit<CategoryGroup, 'rows'>,
    onSelect: (categoryId: string) => void,
  ): void {
    const newOptions = newCategories
      .filter(category => category.type === type)
      .slice(0, MAX_LISTED_GROUP_COUNT)
      .map(category => ({
        value: category.id,
        title: getName(category),
        tile: getRecordTile(category),
      }));
    const options = [...listCategoryOptions(type), ...newOptions];
    pickOption({
      title: t('common.fields.category'),
      value: categoryId,
      options,
      onSelect,
    });
  }

  function applyToPayee(row: PreviewRow, categoryId: string): void {
    const payeeRows = listRowsOfSamePayee(preview.rows, row);
    const applyTo = (rows: PreviewRow[]) => () =>
      onChange(setRowsCategory(preview, rows, categoryId));
    if (payeeRows.length === 1) {
      applyTo(payeeRows)();
      return;
    }
    showMenu({
      title: t('importing.preview.scopeTitle', {
        category: getCategoryName(categoryId),
      }),
      items: [
        {
          icon: 'check-all',
          title: t('importing.preview.samePayee', {count: payeeRows.length}),
          onPress: applyTo(payeeRows),
        },
        {
          icon: 'check',
          title: t('importing.preview.thisRow'),
          onPress: applyTo([row]),
        },
      ],
    });
  }

  function editGroup(group: CategoryGroup): void {
    pickCategory(group, categoryId =>
      onChange(setRowsCategory(preview, group.rows, categoryId)),
    );
  }

  return {
    getCategoryName,
    editRow: row =>
      groupRowsByCategory([row]).forEach(group =>
        pickCategory(group, categoryId => applyToPayee(row, categoryId)),
      ),
    editGroups: rows =>
      showSheet({
        title: t('importing.preview.bulkTitle'),
        renderContent: close => (
          <RowCard>
            {groupRowsByCategory(rows)
              .slice(0, MAX_LISTED_GROUP_COUNT)
              .map(group => (
                <Row
                  key={group.categoryId}
                  hasChevron
                  tile={getRecordTile(categoriesById.get(group.categoryId))}
                  title={getCategoryName(group.categoryId)}
                  subtitle={t(`common.entryTypes.${group.type}`)}
                  value={t('common.entryCount', {count: group.rows.length})}
                  onPress={closeBefore(close, () => editGroup(group))}
                />
              ))}
          </RowCard>
        ),
      }),
  };
}
