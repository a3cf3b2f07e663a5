import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RowCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {MonthNavigator} from '../../../components/MonthNavigator';
import {usePickers} from '../../../components/pickers/usePickers';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {Screen} from '../../../components/Screen';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {getMonth} from '../../../domain/dates';
import type {ScreenProps} from '../../../navigation/types';
import {
  selectBudgetSummary,
  selectCategoryBudgets,
} from '../../../store/budgets/budgetSelectors';
import {selectToday} from '../../../store/clockSlice';
import {useAppSelector} from '../../../store/hooks';
import {selectCategoriesById} from '../../../store/records/catalogSelectors';
import {SPACING} from '../../../theme/tokens';
import {BudgetForm} from './BudgetForm';
import {BudgetRow} from './BudgetRow';
import {BudgetSummaryCard} from './BudgetSummaryCard';

export function BudgetsScreen({route}: ScreenProps<'Budgets'>): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const {showSheet} = useOverlays();
  const {pickOption} = usePickers();
  const {listCategoryOptions} = useRecordOptions();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(route.params?.month ?? getMonth(today));
  const categoriesById = useAppSelector(selectCategoriesById);
  const budgets = useAppSelector(state => selectCategoryBudgets(state, month));
  const summary = useAppSelector(state => selectBudgetSummary(state, month));

  const showForm = (categoryId: string): void => {
    const category = categoriesById.get(categoryId);
    if (category) {
      showSheet({
        title: getName(category),
        renderContent: close => (
          <BudgetForm category={category} month={month} onDone={close} />
        ),
      });
    }
  };
  const addBudget = (): void =>
    pickOption({
      title: t('manage.budgets.add'),
      options: listCategoryOptions('expense'),
      value: '',
      onSelect: showForm,
    });

  return (
    <Screen
      header={
        <StackHeader title={t('manage.budgets.title')}>
          {summary && (
            <IconButton
              icon="plus"
              label={t('manage.budgets.add')}
              onPress={addBudget}
            />
          )}
        </StackHeader>
      }>
      {summary ? (
        <>
          <View style={styles.navigator}>
            <MonthNavigator month={month} onChange={setMonth} />
          </View>
          <BudgetSummaryCard summary={summary} month={month} />
          <RowCard>
            {budgets.map(usage => (
              <BudgetRow
                key={usage.category.id}
                usage={usage}
                onPress={() => showForm(usage.category.id)}
              />
            ))}
          </RowCard>
        </>
      ) : (
        <EmptyState
          icon="gauge"
          title={t('manage.budgets.emptyTitle')}
          message={t('manage.budgets.emptyMessage')}
          action={{label: t('manage.budgets.add'), onPress: addBudget}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  navigator: {marginLeft: -SPACING.md, marginBottom: -SPACING.sm},
});
