import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {createAmountSchema} from '../../../components/form/fieldSchemas';
import {AmountField} from '../../../components/form/TextField';
import {useForm} from '../../../components/form/useForm';
import {useSheetsDismissal} from '../../../components/overlays/useSheetsDismissal';
import {useFormat} from '../../../context/FormatContext';
import {getMonthRange, type Month} from '../../../domain/dates';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {setCategoryBudget} from '../../../store/catalog/categoryThunks';
import {useAppDispatch} from '../../../store/hooks';
import type {Category} from '../../../types/records';

interface BudgetFormProps {
  category: Category;
  month: Month;
  onDone(): void;
}

export function BudgetForm({
  category,
  month,
  onDone,
}: BudgetFormProps): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const dismissSheets = useSheetsDismissal();
  const label = t('manage.budgets.monthly');
  const isNew = category.budgetMonthly === null;
  const form = useForm({
    schema: z.object({budget: createAmountSchema(t, label)}),
    initialValues: {budget: category.budgetMonthly ?? ''},
    onSubmit: ({budget}) => {
      if (budget !== category.budgetMonthly) {
        dispatch(setCategoryBudget(category.id, budget));
      }
      onDone();
    },
  });
  const openEntries = async (): Promise<void> => {
    if (await dismissSheets()) {
      navigation.navigate('Search', {
        title: getName(category),
        filter: {categoryId: category.id, ...getMonthRange(month)},
      });
    }
  };
  const removeBudget = (): void => {
    onDone();
    showUndoToast(
      t('manage.budgets.removed'),
      dispatch(setCategoryBudget(category.id, null)),
    );
  };
  return (
    <>
      <AmountField
        autoFocus={isNew}
        label={label}
        hint={t('manage.budgets.hint')}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('budget')}
      />
      <Button label={t('common.actions.save')} onPress={form.submit} />
      {!isNew && (
        <>
          <Button
            variant="secondary"
            label={t('manage.budgets.viewEntries')}
            onPress={openEntries}
          />
          <Button
            variant="dangerText"
            label={t('manage.budgets.remove')}
            onPress={removeBudget}
          />
        </>
      )}
    </>
  );
}
