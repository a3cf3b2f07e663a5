import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../components/ProgressBar';
import {getRatio, isPositive} from '../../domain/money';
import type {PlanProgress} from '../../domain/plans/progress';
import {useTheme} from '../../theme/useTheme';

/** While the plan is behind, a marker shows where it should be. */
export function PlanProgressBar({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement | null {
  const {t} = useTranslation();
  const {palette} = useTheme();
  const {plan, savedAmount, target, expectedAmount, overdueAmount} = progress;
  if (target === null) {
    return null;
  }
  return (
    <ProgressBar
      label={t('savings.progress', {name: plan.name})}
      color={palette[plan.color]}
      ratio={getRatio(savedAmount, target)}
      markerRatio={
        expectedAmount !== null && isPositive(overdueAmount)
          ? getRatio(expectedAmount, target)
          : undefined
      }
    />
  );
}
