import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EntryRow} from '../../components/EntryRow';
import {usePickers} from '../../components/pickers/usePickers';
import {Row, type RowProps} from '../../components/Row';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import type {HistoryItem} from '../../domain/assets/history';
import {getTime} from '../../domain/dates';
import {getDebtKind} from '../../domain/debts/progress';
import {useUndoToast} from '../../hooks/useUndoToast';
import {deleteAdjustment} from '../../store/assets/accountThunks';
import {useAppDispatch} from '../../store/hooks';
import {useIsNarrow} from '../../theme/useIsNarrow';
import type {BalanceAdjustment} from '../../types/records';
import {DEBT_TILES} from '../debts/debtTiles';
import {BalanceText} from './BalanceText';

function HistoryAmounts({movement, balance}: HistoryItem): ReactElement {
  const {t} = useTranslation();
  const {formatBalance} = useFormat();
  const isNarrow = useIsNarrow();
  const balanceText = balance && formatBalance(balance);
  return (
    <View style={[styles.amounts, !isNarrow && styles.rightAligned]}>
      <BalanceText isChange amount={movement.amount} />
      <Text
        shrinksToFit
        aria-label={
          balanceText
            ? t('assets.history.balanceAfter', {amount: balanceText})
            : undefined
        }
        variant="caption"
        color="textSecondary">
        {balanceText ?? t('assets.history.alreadyIncluded')}
      </Text>
    </View>
  );
}

function AdjustmentRow({
  adjustment,
  amount,
}: Pick<RowProps, 'amount'> & {
  adjustment: BalanceAdjustment;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const {showMenu} = usePickers();
  const title = t('assets.history.adjustment');
  const deleteItem = {
    title: t('assets.history.deleteAdjustment'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () =>
      showUndoToast(
        t('assets.history.adjustmentDeleted'),
        dispatch(deleteAdjustment(adjustment)),
      ),
  } as const;
  return (
    <Row
      isSingleLine
      title={title}
      subtitle={getTime(adjustment.occurredAt)}
      tile={{icon: 'scale-balance', color: 'grey'}}
      amount={amount}
      onPress={() => showMenu({title, items: [deleteItem]})}
    />
  );
}

export function HistoryRow({item}: {item: HistoryItem}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {movement} = item;
  const amounts = <HistoryAmounts {...item} />;

  if (movement.kind === 'entry') {
    return (
      <EntryRow
        entry={movement.entry}
        showsAccount={false}
        amount={amounts}
        onPress={() =>
          navigation.navigate('EntryEditor', {entryId: movement.entry.id})
        }
      />
    );
  }
  if (movement.kind === 'adjustment') {
    return <AdjustmentRow adjustment={movement.adjustment} amount={amounts} />;
  }
  const {debt} = movement;
  const debtKind = getDebtKind(debt);
  return (
    <Row
      isSingleLine
      title={debt.counterparty}
      subtitle={t(
        movement.kind === 'debt'
          ? `debts.kinds.${debt.direction}`
          : `assets.history.payments.${debtKind}`,
      )}
      tile={DEBT_TILES[debtKind]}
      amount={amounts}
      onPress={() => navigation.navigate('DebtDetail', {debtId: debt.id})}
    />
  );
}

const styles = StyleSheet.create({
  amounts: {gap: 2},
  rightAligned: {alignItems: 'flex-end'},
});
