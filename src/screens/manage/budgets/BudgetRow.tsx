import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../../components/Icon';
import {getRecordTile} from '../../../components/recordTiles';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../context/FormatContext';
import type {CategoryBudget} from '../../../domain/budgets';
import {getAbsoluteAmount} from '../../../domain/money';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {BudgetBar, LEVEL_COLORS} from './BudgetBar';

interface BudgetRowProps {
  usage: CategoryBudget;
  onPress(): void;
}

export function BudgetRow({usage, onPress}: BudgetRowProps): ReactElement {
  const {t} = useTranslation();
  const {getName, formatMoney} = useFormat();
  const {category, level, percent, spent, budget, remaining} = usage;
  const name = getName(category);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...getRecordTile(category)} />
      <View style={styles.details}>
        <View style={layout.spacedRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {name}
          </Text>
          <Text
            variant="bodyStrong"
            color={LEVEL_COLORS[level].text}>{`${percent}%`}</Text>
        </View>
        <BudgetBar name={name} usage={usage} />
        <View style={styles.amounts}>
          <Text variant="caption" color="textSecondary">
            {t('manage.budgets.usage', {
              spent: formatMoney(spent),
              budget: formatMoney(budget),
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(
              level === 'exceeded'
                ? 'manage.budgets.over'
                : 'manage.budgets.left',
              {amount: formatMoney(getAbsoluteAmount(remaining))},
            )}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  details: {flex: 1, gap: 2},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
