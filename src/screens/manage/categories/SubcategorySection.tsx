import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SectionHeader} from '../../../components/SectionHeader';
import {useAppSelector} from '../../../store/hooks';
import {selectAllCategories} from '../../../store/records/catalogSelectors';
import type {Category} from '../../../types/records';
import {ReorderToggle} from '../ReorderableRows';
import {CategoryRows} from './CategoryRows';

export function SubcategorySection({parent}: {parent: Category}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isReordering, setIsReordering] = useState(false);
  const subcategories = useAppSelector(selectAllCategories).filter(
    ({parentId, deleted}) => parentId === parent.id && !deleted,
  );
  const canReorder = subcategories.length > 1;
  return (
    <>
      <SectionHeader title={t('manage.categories.subcategories')}>
        {canReorder && (
          <ReorderToggle
            isReordering={isReordering}
            onChange={setIsReordering}
          />
        )}
      </SectionHeader>
      <CategoryRows
        type={parent.type}
        parentId={parent.id}
        isReordering={canReorder && isReordering}
      />
      <Button
        variant="secondary"
        icon="plus"
        label={t('manage.categories.addSubcategory')}
        onPress={() =>
          navigation.dispatch(
            StackActions.push('CategoryEditor', {
              type: parent.type,
              parentId: parent.id,
            }),
          )
        }
      />
    </>
  );
}
