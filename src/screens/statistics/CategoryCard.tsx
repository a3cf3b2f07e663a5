import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRecordTile} from '../../components/recordTiles';
import {useRecordNames} from '../../hooks/useRecordNames';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectCategoriesById} from '../../store/records/catalogSelectors';
import {
  type PeriodScope,
  selectCategoryShares,
} from '../../store/statistics/entryStatisticsSelectors';
import type {CategoryType} from '../../types/records';
import {ShareBreakdown} from './ShareBreakdown';
import {TitledCard} from './TitledCard';
import {useEntryList} from './useEntryList';

interface CategoryCardProps {
  scope: PeriodScope;
  type: CategoryType;
  /** Null ranks the top-level categories. */
  parentId: string | null;
}

export function CategoryCard({
  scope,
  type,
  parentId,
}: CategoryCardProps): ReactElement {
  const {t} = useTranslation();
  const {getCategoryName} = useRecordNames();
  const navigation = useNavigation();
  const store = useAppStore();
  const openEntries = useEntryList(scope);
  const categoriesById = useAppSelector(selectCategoriesById);
  const shares = useAppSelector(state =>
    selectCategoryShares(state, scope, type, parentId),
  );

  const hasSubcategoryEntries = (categoryId: string): boolean =>
    selectCategoryShares(store.getState(), scope, type, categoryId).some(
      ({key}) => key !== categoryId,
    );
  const openCategory = (categoryId: string): void => {
    if (parentId === null && hasSubcategoryEntries(categoryId)) {
      navigation.navigate('CategoryStatistics', {categoryId, type, scope});
    } else {
      openEntries(getCategoryName(categoryId), {
        type,
        categoryId,
        excludesSubcategories: categoryId === parentId,
      });
    }
  };

  const title = t(
    parentId === null ? 'statistics.categories' : 'statistics.subcategories',
  );
  return (
    <TitledCard title={title}>
      <ShareBreakdown
        title={title}
        shares={shares}
        countKey="common.entryCount"
        getAppearance={categoryId => ({
          ...getRecordTile(categoriesById.get(categoryId)),
          name:
            categoryId === parentId
              ? t('statistics.withoutSubcategory')
              : getCategoryName(categoryId),
        })}
        onOpen={openCategory}
      />
    </TitledCard>
  );
}
