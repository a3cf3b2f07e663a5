import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EditorScreen} from '../../../components/form/EditorScreen';
import {
  createAmountSchema,
  createOptionalSchema,
} from '../../../components/form/fieldSchemas';
import {AmountField} from '../../../components/form/TextField';
import {useScreenForm} from '../../../components/form/useScreenForm';
import type {Appearance} from '../../../components/pickers/AppearancePicker';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {getChangedFields} from '../../../domain/changedFields';
import {useUndoToast} from '../../../hooks/useUndoToast';
import type {ScreenProps} from '../../../navigation/types';
import {
  addCategory,
  hideCategory,
  selectIsLastCategory,
} from '../../../store/catalog/categoryThunks';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {selectCategoriesById} from '../../../store/records/catalogSelectors';
import {saveRecords} from '../../../store/records/recordThunks';
import type {Category} from '../../../types/records';
import {createIdentitySchema, IdentityFields} from '../IdentityFields';
import {SubcategorySection} from './SubcategorySection';

const DEFAULT_APPEARANCE: Appearance = {icon: 'star-outline', color: 'blue'};

export function CategoryEditorScreen({
  route,
  navigation,
}: ScreenProps<'CategoryEditor'>): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const store = useAppStore();
  const {showDialog} = useOverlays();
  const showUndoToast = useUndoToast();
  const {type, categoryId = '', parentId = ''} = route.params;
  const categoriesById = useAppSelector(selectCategoriesById);
  const category = categoriesById.get(categoryId);
  const [original] = useState(category);
  const parent = categoriesById.get(category?.parentId ?? parentId);
  const {icon, color} = category ?? parent ?? DEFAULT_APPEARANCE;
  const budgetLabel = t('manage.budgets.monthly');

  const form = useScreenForm({
    schema: createIdentitySchema(t).extend({
      budgetMonthly: createOptionalSchema(createAmountSchema(t, budgetLabel)),
    }),
    initialValues: {
      name: category ? getName(category) : '',
      appearance: {icon, color},
      budgetMonthly: category?.budgetMonthly ?? '',
    },
    onSubmit: ({name, appearance, budgetMonthly}) => {
      if (category && original) {
        const changes = getChangedFields(
          {...original, name: getName(original)},
          {...appearance, name, budgetMonthly},
        );
        // An unchanged built-in name stays null, so that it remains translated.
        store.dispatch(saveRecords({categories: [{...category, ...changes}]}));
      } else {
        store.dispatch(
          addCategory({
            ...appearance,
            type,
            name,
            budgetMonthly,
            parentId: parent?.id ?? null,
          }),
        );
      }
      navigation.goBack();
    },
  });

  const hideWithUndo = (target: Category): void => {
    if (selectIsLastCategory(store.getState(), target)) {
      showDialog({
        title: t('manage.categories.lastTitle'),
        message: t('manage.categories.lastMessage'),
        confirmLabel: t('common.actions.ok'),
        cancelLabel: null,
      });
      return;
    }
    showUndoToast(
      t('manage.hiddenToast', {name: getName(target)}),
      store.dispatch(hideCategory(target)),
    );
    form.leave();
  };

  return (
    <EditorScreen
      title={t(
        category ? 'manage.categories.edit' : 'manage.categories.newTitle',
      )}
      onSave={form.submit}>
      <IdentityFields
        name={form.getFieldProps('name')}
        appearance={form.getFieldProps('appearance')}
        hint={parent && t('manage.categories.parent', {name: getName(parent)})}
      />
      {type === 'expense' && (
        <AmountField
          label={t('common.fields.optional', {label: budgetLabel})}
          hint={t('manage.budgets.hint')}
          {...form.getFieldProps('budgetMonthly')}
        />
      )}
      {category?.parentId === null && <SubcategorySection parent={category} />}
      {category && (
        <Button
          variant="dangerText"
          icon="eye-off-outline"
          label={t('manage.categories.hide')}
          onPress={() => hideWithUndo(category)}
        />
      )}
    </EditorScreen>
  );
}
