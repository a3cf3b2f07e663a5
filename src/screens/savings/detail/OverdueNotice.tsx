import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../context/FormatContext';
import type {PlanProgress} from '../../../domain/plans/progress';
import {useDepositActions} from '../actions/useDepositActions';

/** Belongs in the footer: above the slots, it would move them under the finger as it comes and goes. */
export function OverdueNotice({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {depositOverdue} = useDepositActions();
  const {overdueSlots, overdueAmount} = progress;
  if (overdueSlots.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      message={t('savings.detail.overdue', {
        count: overdueSlots.length,
        amount: formatMoney(overdueAmount),
      })}
      action={{
        label: t('savings.detail.catchUp'),
        onPress: () => depositOverdue(progress),
      }}
    />
  );
}
