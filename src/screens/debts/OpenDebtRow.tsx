import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {
  getAccessibilityActionProps,
  type SwipeAction,
  SwipeRow,
} from '../../components/SwipeRow';
import {useFormat} from '../../context/FormatContext';
import {applyDirection, type DebtProgress} from '../../domain/debts/progress';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {BalanceText} from '../assets/BalanceText';
import {DEBT_TILES} from './debtTiles';
import {RepaymentBar} from './RepaymentBar';
import {useDebtActions} from './useDebtActions';
import {useDebtDescription} from './useDebtDescription';

interface OpenDebtRowProps {
  progress: DebtProgress;
  /** Adds a loan's progress and its button to pay. */
  isExpanded?: boolean;
}

export function OpenDebtRow({
  progress,
  isExpanded = false,
}: OpenDebtRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {palette} = useTheme();
  const {formatBalance} = useFormat();
  const {settleWithUndo, payNextInstalment} = useDebtActions(progress);
  const {description, isOverdue} = useDebtDescription(progress);
  const {debt, kind, remaining, nextInstalment} = progress;
  const tile = DEBT_TILES[kind];
  const actions: SwipeAction[] = [
    {
      label: t('debts.actions.settle'),
      icon: 'check',
      fill: 'successFill',
      onPress: settleWithUndo,
    },
  ];

  return (
    <SwipeRow runsOnSwipe recordId={debt.id} actions={actions}>
      <Row
        title={debt.counterparty}
        subtitle={description}
        subtitleColor={isOverdue ? 'error' : undefined}
        tile={tile}
        amount={<BalanceText amount={applyDirection(debt, remaining)} />}
        onPress={() => navigation.navigate('DebtDetail', {debtId: debt.id})}
        {...getAccessibilityActionProps(actions)}
      />
      {isExpanded && nextInstalment && (
        <View style={[layout.row, styles.payment]}>
          <View style={styles.bar}>
            <RepaymentBar progress={progress} color={palette[tile.color]} />
          </View>
          <Button
            variant="secondary"
            size="compact"
            label={t('debts.actions.pay', {
              amount: formatBalance(nextInstalment.amount),
            })}
            accessibilityLabel={t('debts.actions.payNamed', {
              amount: formatBalance(nextInstalment.amount),
              name: debt.counterparty,
            })}
            onPress={payNextInstalment}
            style={layout.shrink}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  payment: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bar: {flex: 1, minWidth: 56},
});
