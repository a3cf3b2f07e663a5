import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Stat, StatRow} from '../../components/Stat';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/FormatContext';
import type {BudgetLevel} from '../../domain/budgets';
import type {Month} from '../../domain/dates';
import type {EntryTotals} from '../../domain/entries';
import {getAbsoluteAmount, getRatio, isNegative} from '../../domain/money';
import {selectBudgetSummary} from '../../store/budgets/budgetSelectors';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {type ColorName, MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';

const BAR_COLORS: Record<BudgetLevel, ColorName> = {
  normal: 'onPrimary',
  warning: 'warning',
  exceeded: 'errorOnSummary',
};

function BudgetLink({month}: {month: Month}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatMoney} = useFormat();
  const navigation = useNavigation();
  const summary = useAppSelector(state => selectBudgetSummary(state, month));
  const usageText = summary
    ? t('bookkeeping.budget.used', {percent: summary.percent})
    : t('bookkeeping.budget.set');
  const remainingText =
    summary &&
    t(
      isNegative(summary.remaining)
        ? 'bookkeeping.budget.over'
        : 'bookkeeping.budget.left',
      {amount: formatMoney(getAbsoluteAmount(summary.remaining))},
    );
  return (
    <Touchable
      aria-label={[usageText, remainingText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Budgets', {month})}
      style={styles.budgetLink}>
      {summary && (
        <View aria-hidden>
          <ProgressBar
            label={usageText}
            ratio={getRatio(summary.spent, summary.budget)}
            color={colors[BAR_COLORS[summary.level]]}
          />
        </View>
      )}
      <View style={layout.row}>
        <View style={[layout.wrappingRow, styles.budgetTexts]}>
          <Text variant="caption" color="onSummarySecondary">
            {usageText}
          </Text>
          <Text variant="captionStrong" color="onPrimary">
            {remainingText}
          </Text>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} color="onPrimary" />
        </View>
      </View>
    </Touchable>
  );
}

export function MonthSummaryCard({
  month,
  totals,
}: {
  month: Month;
  totals: EntryTotals;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  return (
    <Card variant="summary" style={styles.card}>
      <Stat
        isMain
        isOnSummary
        label={t('common.entryTypes.expense')}
        value={formatMoney(totals.expense)}
      />
      <StatRow
        isOnSummary
        stats={[
          {
            label: t('common.entryTypes.income'),
            value: formatMoney(totals.income),
          },
          {label: t('common.balance'), value: formatMoney(totals.balance)},
        ]}
      />
      <BudgetLink month={month} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.sm},
  budgetLink: {
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  budgetTexts: {flex: 1, justifyContent: 'space-between', rowGap: 0},
  chevron: {marginHorizontal: -6},
});
