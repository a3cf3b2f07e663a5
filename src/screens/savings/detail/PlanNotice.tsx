import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../context/FormatContext';
import type {PlanProgress} from '../../../domain/plans/progress';

/** Why the plan is read-only, or the suggestion for its deadline. */
export function PlanNotice({
  progress: {plan, status, todayAmount, isPastDeadline},
}: {
  progress: PlanProgress;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  if (status === 'archived') {
    return (
      <Notice icon="archive-outline" message={t('savings.errors.archived')} />
    );
  }
  if (plan.deadline === null || todayAmount === null) {
    return null;
  }
  const values = {
    amount: formatMoney(todayAmount),
    date: formatDate(plan.deadline),
  };
  return isPastDeadline ? (
    <Notice tone="warning" message={t('savings.detail.remainder', values)} />
  ) : (
    <Notice
      icon="lightbulb-on-outline"
      message={t('savings.detail.suggestion', values)}
    />
  );
}
