import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRecordTile} from '../../../components/recordTiles';
import {useFormat} from '../../../context/FormatContext';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectAllCategories,
  selectCategoryTree,
} from '../../../store/records/catalogSelectors';
import {saveRecords} from '../../../store/records/recordThunks';
import type {Category, CategoryType} from '../../../types/records';
import {HiddenRows} from '../HiddenRows';
import {ReorderableRows} from '../ReorderableRows';

interface CategoryRowsProps {
  type: CategoryType;
  /** Null lists the top-level categories. */
  parentId: string | null;
  isReordering: boolean;
}

/** The visible categories under one parent, then the hidden ones. */
export function CategoryRows({
  type,
  parentId,
  isReordering,
}: CategoryRowsProps): ReactElement {
  const {t} = useTranslation();
  const {getName, formatMoney} = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tree = useAppSelector(state => selectCategoryTree(state, type));
  const siblings = useAppSelector(selectAllCategories).filter(
    category => category.type === type && category.parentId === parentId,
  );

  const getSubcategories = (id: string): Category[] =>
    tree.find(node => node.category.id === id)?.subcategories ?? [];
  const visibleCategories =
    parentId === null
      ? tree.map(node => node.category)
      : getSubcategories(parentId);
  const getSubtitle = ({id, budgetMonthly}: Category): string =>
    [
      budgetMonthly &&
        t('manage.categories.budgetDetail', {
          amount: formatMoney(budgetMonthly),
        }),
      ...getSubcategories(id).map(getName),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      {visibleCategories.length > 0 && (
        <ReorderableRows
          records={visibleCategories}
          isReordering={isReordering}
          getSubtitle={getSubtitle}
          onOpen={({id}) =>
            navigation.dispatch(
              StackActions.push('CategoryEditor', {type, categoryId: id}),
            )
          }
          onReorder={categories => dispatch(saveRecords({categories}))}
        />
      )}
      <HiddenRows
        records={siblings.filter(
          category => !visibleCategories.includes(category),
        )}
        getName={getName}
        getTile={getRecordTile}
        onUnhide={category =>
          dispatch(saveRecords({categories: [{...category, deleted: false}]}))
        }
      />
    </>
  );
}
