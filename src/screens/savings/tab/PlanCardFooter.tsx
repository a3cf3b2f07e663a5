import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import {type Amount, formatAmount} from '../../../domain/money';
import {isScheduledMode} from '../../../domain/plans/modes';
import type {PlanProgress} from '../../../domain/plans/progress';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {useDepositActions} from '../actions/useDepositActions';
import {useDoubleTapGuard} from '../actions/useDoubleTapGuard';
import {usePlanActions} from '../actions/usePlanActions';

const QUICK_AMOUNTS: Amount[] = ['1.00', '5.00', '10.00'];

function AmountLabel({
  label,
  amount,
}: {
  label: string;
  amount: Amount;
}): ReactElement {
  const {formatMoney} = useFormat();
  return (
    <Text variant="caption" color="textSecondary">
      {label} <Text variant="bodyStrong">{formatMoney(amount)}</Text>
    </Text>
  );
}

function DoneLabel({text}: {text: string}): ReactElement {
  return (
    <View style={[layout.row, styles.doneLabel]}>
      <Icon name="check-circle" size={16} color="income" />
      <Text variant="captionStrong" color="income" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

function FooterRow({
  label,
  children,
}: {
  label: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <View style={styles.label}>{label}</View>
      {children}
    </View>
  );
}

export function PlanCardFooter({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {plan, todayAmount, isTodayDone, lastDeposit} = progress;
  const {name} = plan;
  const planActions = usePlanActions();
  const depositActions = useDepositActions();
  const guardPress = useDoubleTapGuard();

  if (progress.status === 'complete') {
    return (
      <FooterRow label={<DoneLabel text={t('savings.card.reached')} />}>
        <Button
          size="compact"
          variant="secondary"
          icon="archive-outline"
          label={t('savings.card.archive')}
          accessibilityLabel={t('savings.card.archivePlan', {name})}
          onPress={() => guardPress(() => planActions.archive(plan))}
        />
      </FooterRow>
    );
  }
  if (todayAmount !== null) {
    const isDue = !isTodayDone && progress.currentIndex >= 0;
    const labelKey = progress.nextSlot
      ? isDue
        ? 'today'
        : 'next'
      : 'suggested';
    return (
      <FooterRow
        label={
          <>
            {isTodayDone && <DoneLabel text={t('savings.card.todayDone')} />}
            <AmountLabel
              label={t(`savings.card.${labelKey}`)}
              amount={todayAmount}
            />
          </>
        }>
        <Button
          size="compact"
          variant={isDue ? 'primary' : 'secondary'}
          icon="check"
          label={t('savings.card.deposit')}
          accessibilityLabel={t('savings.card.depositInto', {
            name,
            amount: formatMoney(todayAmount),
          })}
          onPress={() =>
            guardPress(() =>
              depositActions.depositAmount(progress, todayAmount),
            )
          }
        />
      </FooterRow>
    );
  }
  if (plan.mode === 'anywhere') {
    return (
      <FooterRow
        label={
          <Text variant="caption" color="textSecondary">
            {t('savings.card.quickAdd')}
          </Text>
        }>
        <View style={layout.row}>
          {QUICK_AMOUNTS.map(amount => (
            <Button
              key={amount}
              size="compact"
              variant="secondary"
              label={formatAmount(amount, {
                hasPlusSign: true,
                trimsZeroCents: true,
              })}
              accessibilityLabel={t('savings.card.depositInto', {
                name,
                amount: formatMoney(amount),
              })}
              onPress={() =>
                guardPress(() => depositActions.depositAmount(progress, amount))
              }
            />
          ))}
        </View>
      </FooterRow>
    );
  }
  return (
    <FooterRow
      label={
        lastDeposit ? (
          <AmountLabel
            label={t('savings.card.last')}
            amount={lastDeposit.amount}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('savings.card.noDeposits')}
          </Text>
        )
      }>
      {!isScheduledMode(plan.mode) && (
        <Button
          size="compact"
          icon="plus"
          label={t('savings.deposit.add')}
          accessibilityLabel={t('savings.card.addDepositTo', {name})}
          onPress={() =>
            guardPress(() => depositActions.openNewDeposit(progress))
          }
        />
      )}
    </FooterRow>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
  label: {flexGrow: 1, maxWidth: '100%'},
  doneLabel: {gap: SPACING.xs},
});
