import type {Category, Entry} from '../types/records';
import {
  countDaysBetween,
  getDayOfMonth,
  getMonthRange,
  isDateInRange,
  type LocalDate,
  type Month,
} from './dates';
import {
  type Amount,
  clampToZero,
  compareAmounts,
  divideAmount,
  getPercent,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from './money';
import {sumByKey} from './statistics/subtotals';

const BUDGET_WARNING_PERCENT = 80;

export type BudgetLevel = 'normal' | 'warning' | 'exceeded';

export interface BudgetUsage {
  budget: Amount;
  spent: Amount;
  /** Negative when the budget is exceeded. */
  remaining: Amount;
  /** Rounded down. */
  percent: number;
  level: BudgetLevel;
}

export interface CategoryBudget extends BudgetUsage {
  category: Category;
}

export function calculateBudgetUsage(
  budget: Amount,
  spent: Amount,
): BudgetUsage {
  const percent = getPercent(spent, budget);
  const levelWithinBudget =
    percent >= BUDGET_WARNING_PERCENT ? 'warning' : 'normal';
  return {
    budget,
    spent,
    remaining: subtractAmounts(budget, spent),
    percent,
    level: compareAmounts(spent, budget) > 0 ? 'exceeded' : levelWithinBudget,
  };
}

/** The usage of each visible expense category that has a budget, the fullest first. */
export function listCategoryBudgets(
  visibleCategories: readonly Category[],
  allCategories: readonly Category[],
  monthEntries: readonly Entry[],
): CategoryBudget[] {
  const subtotals = sumByKey(
    monthEntries.filter(entry => entry.type === 'expense'),
    entry => entry.categoryId ?? '',
  );
  return visibleCategories
    .flatMap(category => {
      if (category.budgetMonthly === null) {
        return [];
      }
      const amounts = allCategories
        .filter(
          ({id, parentId}) => id === category.id || parentId === category.id,
        )
        .map(({id}) => subtotals.get(id)?.amount ?? ZERO_AMOUNT);
      const spent = sumAmounts(amounts);
      return [
        {category, ...calculateBudgetUsage(category.budgetMonthly, spent)},
      ];
    })
    .sort((left, right) => right.percent - left.percent);
}

/** A subcategory's budget is a part of its parent's, so it counts only without one. */
export function summarizeBudgets(
  budgets: readonly CategoryBudget[],
): BudgetUsage | null {
  const outerBudgets = budgets.filter(
    ({category}) =>
      !budgets.some(parent => parent.category.id === category.parentId),
  );
  return outerBudgets.length === 0
    ? null
    : calculateBudgetUsage(
        sumAmounts(outerBudgets.map(({budget}) => budget)),
        sumAmounts(outerBudgets.map(({spent}) => spent)),
      );
}

export interface DailyAllowance {
  amount: Amount;
  /** Today included. */
  remainingDayCount: number;
  elapsedRatio: number;
}

/** Null unless `month` is the current one. */
export function calculateDailyAllowance(
  remaining: Amount,
  month: Month,
  today: LocalDate,
): DailyAllowance | null {
  const range = getMonthRange(month);
  if (!isDateInRange(today, range)) {
    return null;
  }
  const remainingDayCount = countDaysBetween(today, range.endDate) + 1;
  return {
    amount: divideAmount(clampToZero(remaining), remainingDayCount, 'down'),
    remainingDayCount,
    elapsedRatio: getDayOfMonth(today) / getDayOfMonth(range.endDate),
  };
}

const LEVEL_RANKS: Record<BudgetLevel, number> = {
  normal: 0,
  warning: 1,
  exceeded: 2,
};

/** The first budget whose level rose between the two lists. */
export function findCrossedBudget(
  previousBudgets: readonly CategoryBudget[],
  budgets: readonly CategoryBudget[],
): CategoryBudget | undefined {
  return budgets.find(({category, level}) => {
    const previous = previousBudgets.find(
      budget => budget.category.id === category.id,
    );
    return LEVEL_RANKS[level] > LEVEL_RANKS[previous?.level ?? 'normal'];
  });
}
