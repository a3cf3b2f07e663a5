import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {StackHeader} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/types';
import {ReorderToggle} from '../ReorderableRows';
import {CategoryRows} from './CategoryRows';
import {CategoryTypeControl} from '../../../components/CategoryTypeControl';

export function CategoriesScreen({
  route,
  navigation,
}: ScreenProps<'Categories'>): ReactElement {
  const {t} = useTranslation();
  const [type, setType] = useState(route.params?.type ?? 'expense');
  const [isReordering, setIsReordering] = useState(false);
  return (
    <Screen
      header={
        <StackHeader title={t('manage.categories.title')}>
          <ReorderToggle
            isReordering={isReordering}
            onChange={setIsReordering}
          />
        </StackHeader>
      }
      footer={
        <Button
          icon="plus"
          label={t('manage.categories.add')}
          onPress={() => navigation.navigate('CategoryEditor', {type})}
        />
      }>
      <CategoryTypeControl value={type} onChange={setType} />
      <CategoryRows type={type} parentId={null} isReordering={isReordering} />
    </Screen>
  );
}
