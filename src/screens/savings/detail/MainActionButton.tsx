import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {useFormat} from '../../../context/FormatContext';
import {isScheduledMode} from '../../../domain/plans/modes';
import type {PlanProgress} from '../../../domain/plans/progress';
import {useDepositActions} from '../actions/useDepositActions';
import {useDoubleTapGuard} from '../actions/useDoubleTapGuard';
import {usePlanActions} from '../actions/usePlanActions';

function useMainAction(progress: PlanProgress): ButtonProps | null {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const planActions = usePlanActions();
  const depositActions = useDepositActions();
  const {plan, status, nextSlot} = progress;
  if (status === 'archived') {
    return {
      label: t('savings.menu.restore'),
      icon: 'restore',
      variant: 'secondary',
      onPress: () => planActions.restore(plan),
    };
  }
  if (status === 'complete') {
    return {
      label: t('savings.menu.archive'),
      icon: 'archive-outline',
      onPress: () => planActions.archive(plan),
    };
  }
  if (!isScheduledMode(plan.mode)) {
    return {
      label: t('savings.deposit.add'),
      icon: 'plus',
      onPress: () => depositActions.openNewDeposit(progress),
    };
  }
  if (!nextSlot) {
    return null;
  }
  const isEarly = nextSlot.index > progress.currentIndex;
  return {
    label: t(
      isEarly ? 'savings.detail.depositAhead' : 'savings.detail.deposit',
      {amount: formatMoney(nextSlot.amount)},
    ),
    variant: isEarly ? 'secondary' : 'primary',
    onPress: () => depositActions.depositAmount(progress, nextSlot.amount),
  };
}

export function MainActionButton({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement | null {
  const action = useMainAction(progress);
  const guardPress = useDoubleTapGuard();
  return (
    action && <Button {...action} onPress={() => guardPress(action.onPress)} />
  );
}
