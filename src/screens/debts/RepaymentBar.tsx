import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../components/ProgressBar';
import type {DebtProgress} from '../../domain/debts/progress';
import {getRatio} from '../../domain/money';
import {selectAreBalancesHidden} from '../../store/assets/balanceSelectors';
import {useAppSelector} from '../../store/hooks';

interface RepaymentBarProps {
  progress: DebtProgress;
  color: string;
}

/** Absent while balances are hidden, because it carries the repaid percentage. */
export function RepaymentBar({
  progress,
  color,
}: RepaymentBarProps): ReactElement | null {
  const {t} = useTranslation();
  const isHidden = useAppSelector(selectAreBalancesHidden);
  return isHidden ? null : (
    <ProgressBar
      label={t('debts.detail.progress')}
      ratio={getRatio(progress.paidAmount, progress.debt.principal)}
      color={color}
    />
  );
}
