import {useTranslation} from 'react-i18next';
import {getPercent, getRatio, isPositive} from '../../domain/money';
import type {PlanProgress} from '../../domain/plans/progress';
import {useTheme} from '../../theme/useTheme';

/** The props of a plan's progress bar or ring. */
export interface ProgressIndicator {
  label: string;
  /** A #rrggbb value from the theme. */
  color: string;
  ratio: number;
  /** From 0 to 100. */
  percent: number;
  /** Where the plan should be, while an amount is overdue. */
  markerRatio?: number;
}

/** Null for a plan without a target. */
export function useProgressIndicator({
  plan,
  savedAmount,
  target,
  expectedAmount,
  overdueAmount,
}: PlanProgress): ProgressIndicator | null {
  const {t} = useTranslation();
  const {palette} = useTheme();
  if (target === null) {
    return null;
  }
  return {
    label: t('savings.progress', {name: plan.name}),
    color: palette[plan.color],
    ratio: getRatio(savedAmount, target),
    percent: Math.min(100, getPercent(savedAmount, target)),
    markerRatio:
      expectedAmount !== null && isPositive(overdueAmount)
        ? getRatio(expectedAmount, target)
        : undefined,
  };
}
