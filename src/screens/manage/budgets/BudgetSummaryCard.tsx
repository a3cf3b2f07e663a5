import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Stat} from '../../../components/Stat';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import {
  type BudgetUsage,
  calculateDailyAllowance,
} from '../../../domain/budgets';
import type {Month} from '../../../domain/dates';
import {getAbsoluteAmount} from '../../../domain/money';
import {selectToday} from '../../../store/clockSlice';
import {useAppSelector} from '../../../store/hooks';
import {layout} from '../../../theme/layout';
import {BudgetBar} from './BudgetBar';

interface BudgetSummaryCardProps {
  summary: BudgetUsage;
  month: Month;
}

export function BudgetSummaryCard({
  summary,
  month,
}: BudgetSummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const allowance = calculateDailyAllowance(
    summary.remaining,
    month,
    useAppSelector(selectToday),
  );
  const isExceeded = summary.level === 'exceeded';
  return (
    <Card style={layout.tightStack}>
      <Stat
        isMain
        label={t(
          isExceeded
            ? 'manage.budgets.overBudget'
            : 'manage.budgets.leftToSpend',
        )}
        value={formatMoney(getAbsoluteAmount(summary.remaining))}
      />
      <BudgetBar
        name={t('manage.budgets.total')}
        usage={summary}
        markerRatio={allowance?.elapsedRatio}
      />
      <Text variant="caption" color="textSecondary">
        {allowance && !isExceeded
          ? t('manage.budgets.allowance', {
              amount: formatMoney(allowance.amount),
              count: allowance.remainingDayCount,
            })
          : t('manage.budgets.usage', {
              spent: formatMoney(summary.spent),
              budget: formatMoney(summary.budget),
            })}
      </Text>
    </Card>
  );
}
