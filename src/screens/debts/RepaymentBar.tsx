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

/** Counts a loan's instalments. Another debt's bar derives from amounts, so it hides with them. */
export function RepaymentBar({
  progress,
  color,
}: RepaymentBarProps): ReactElement | null {
  const {t} = useTranslation();
  const isHidden = useAppSelector(selectAreBalancesHidden);
  const {debt, paidAmount, paidCount} = progress;
  return isHidden && debt.instalments === null ? null : (
    <ProgressBar
      label={t('debts.detail.progress')}
      ratio={
        debt.instalments === null
          ? getRatio(paidAmount, debt.principal)
          : paidCount / debt.instalments
      }
      color={color}
    />
  );
}
