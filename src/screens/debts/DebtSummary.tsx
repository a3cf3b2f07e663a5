import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Stat, StatRow} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {countDaysBetween} from '../../domain/dates';
import type {DebtProgress} from '../../domain/debts/progress';
import {isPositive} from '../../domain/money';
import {selectToday} from '../../store/clockSlice';
import {updateDebt} from '../../store/debts/debtThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';
import {RepaymentBar} from './RepaymentBar';
import {useDebtDescription} from './useDebtDescription';

export function DebtSummary({
  progress,
}: {
  progress: DebtProgress;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {formatBalance, formatDate} = useFormat();
  const today = useAppSelector(selectToday);
  const {description, isOverdue} = useDebtDescription(progress);
  const {debt, remaining, paidAmount, overpaidAmount, nextDueDate} = progress;

  return (
    <>
      <Card variant="summary" style={layout.stack}>
        <View style={layout.tightStack}>
          <Stat
            isMain
            isOnSummary
            label={t(
              progress.status === 'open'
                ? `debts.detail.remaining.${debt.direction}`
                : 'debts.detail.ended',
            )}
            value={formatBalance(remaining)}
          />
          <Text variant="caption" color="onSummarySecondary">
            {description}
          </Text>
        </View>
        <RepaymentBar progress={progress} color={colors.onPrimary} />
        <StatRow
          isOnSummary
          stats={[
            {label: t('debts.detail.repaid'), value: formatBalance(paidAmount)},
            {
              label: t('debts.detail.total'),
              value: formatBalance(debt.principal),
            },
          ]}
        />
      </Card>
      {debt.deleted && (
        <Notice
          tone="warning"
          message={t('debts.detail.deleted')}
          action={{
            label: t('common.actions.restore'),
            onPress: () => dispatch(updateDebt(debt.id, {deleted: false})),
          }}
        />
      )}
      {isOverdue && nextDueDate && (
        <Notice
          tone="error"
          icon="clock-alert-outline"
          message={t('debts.detail.overdue', {
            count: countDaysBetween(nextDueDate, today),
            date: formatDate(nextDueDate),
          })}
        />
      )}
      {isPositive(overpaidAmount) && (
        <Notice
          tone="warning"
          message={t('debts.detail.overpaid', {
            amount: formatBalance(overpaidAmount),
          })}
        />
      )}
      {debt.note !== '' && (
        <Card style={layout.tightStack}>
          <Text variant="caption" color="textSecondary">
            {t('common.fields.note')}
          </Text>
          <Text>{debt.note}</Text>
        </Card>
      )}
    </>
  );
}
