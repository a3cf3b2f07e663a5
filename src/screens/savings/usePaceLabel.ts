import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {getDate} from '../../domain/dates';
import {isPositive} from '../../domain/money';
import {getPeriodUnit} from '../../domain/plans/modes';
import type {PlanProgress} from '../../domain/plans/progress';
import type {ColorName} from '../../theme/tokens';

interface PaceLabel {
  text: string;
  color: ColorName;
  isOnTrack?: boolean;
}

/** Null for an active plan with neither a schedule nor a deadline. */
export function usePaceLabel(progress: PlanProgress): PaceLabel | null {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  const {plan, overdueSlots, overdueAmount} = progress;
  if (plan.archivedAt !== null) {
    const date = formatDate(getDate(plan.archivedAt));
    return {text: t('savings.pace.archived', {date}), color: 'textSecondary'};
  }
  if (progress.status === 'complete') {
    return {text: t('savings.pace.complete'), color: 'income'};
  }
  if (progress.currentIndex < 0) {
    const date = formatDate(plan.startDate);
    return {text: t('savings.pace.starts', {date}), color: 'textSecondary'};
  }
  if (progress.isPastDeadline) {
    return {text: t('savings.pace.deadlinePassed'), color: 'warningText'};
  }
  if (isPositive(overdueAmount)) {
    const gap =
      overdueSlots.length > 0
        ? t(`savings.duration.${getPeriodUnit(plan.mode)}`, {
            count: overdueSlots.length,
          })
        : formatMoney(overdueAmount);
    return {text: t('savings.pace.overdue', {gap}), color: 'warningText'};
  }
  return progress.expectedAmount === null
    ? null
    : {text: t('savings.pace.onTrack'), color: 'income', isOnTrack: true};
}
