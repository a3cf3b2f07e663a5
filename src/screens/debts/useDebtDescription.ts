import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {getDate} from '../../domain/dates';
import {type DebtProgress, isDebtOverdue} from '../../domain/debts/progress';
import {isPositive} from '../../domain/money';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';

/** One line on a debt's state, such as "3 of 12 paid · next 1 Apr". */
export function useDebtDescription(
  progress: DebtProgress,
  {showsPrincipal = false} = {},
): {
  description: string;
  isOverdue: boolean;
} {
  const {t} = useTranslation();
  const {formatDate, formatBalance} = useFormat();
  const today = useAppSelector(selectToday);
  const {debt, kind, paidCount, nextDueDate, endedAt, overpaidAmount} =
    progress;
  const isOverdue = isDebtOverdue(progress, today);

  const describeDate = (): string | null => {
    if (endedAt !== null) {
      return t(`debts.state.${debt.settledAt ? 'settled' : 'repaid'}`, {
        date: formatDate(getDate(endedAt)),
      });
    }
    if (nextDueDate === null) {
      return null;
    }
    if (nextDueDate === today) {
      return t('debts.state.dueToday');
    }
    const upcomingKey = kind === 'instalment' ? 'next' : 'due';
    return t(`debts.state.${isOverdue ? 'overdue' : upcomingKey}`, {
      date: formatDate(nextDueDate),
    });
  };

  const kindName = t(`debts.kinds.${kind}`);
  const parts = [
    kind === 'instalment'
      ? t('debts.state.paidCount', {
          paidCount,
          instalmentCount: debt.instalments,
        })
      : showsPrincipal
        ? `${kindName} ${formatBalance(debt.principal)}`
        : kindName,
    describeDate(),
    isPositive(overpaidAmount) &&
      t('debts.state.overpaid', {amount: formatBalance(overpaidAmount)}),
  ];
  return {description: parts.filter(Boolean).join(' · '), isOverdue};
}
