import type {TFunction} from 'i18next';
import {findCrossedBudget} from '../../domain/budgets';
import {getMonth} from '../../domain/dates';
import {getAbsoluteAmount} from '../../domain/money';
import type {Formatter} from '../../i18n/createFormatter';
import {selectCategoryBudgets} from '../../store/budgets/budgetSelectors';
import type {RootState} from '../../store/types';
import type {Entry} from '../../types/records';

interface BudgetAlertOptions {
  /** From before `entry` was saved. */
  previousState: RootState;
  state: RootState;
  entry: Pick<Entry, 'occurredAt'>;
  t: TFunction;
  format: Formatter;
}

/** Null unless saving `entry` took a budget to 80%, or past 100%. */
export function getBudgetAlertMessage({
  previousState,
  state,
  entry,
  t,
  format,
}: BudgetAlertOptions): string | null {
  const month = getMonth(entry.occurredAt);
  const budget = findCrossedBudget(
    selectCategoryBudgets(previousState, month),
    selectCategoryBudgets(state, month),
  );
  if (!budget) {
    return null;
  }
  return t(
    budget.level === 'exceeded'
      ? 'manage.budgets.exceededAlert'
      : 'manage.budgets.warningAlert',
    {
      name: format.getName(budget.category),
      percent: budget.percent,
      amount: format.formatMoney(getAbsoluteAmount(budget.remaining)),
    },
  );
}
