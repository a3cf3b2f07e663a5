import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {ListCardItem} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {
  getAccessibilityActionProps,
  type SwipeAction,
  SwipeRow,
} from '../../../components/SwipeRow';
import {useFormat} from '../../../context/FormatContext';
import type {PlanProgress} from '../../../domain/plans/progress';
import {
  compareDepositsNewestFirst,
  type Deposit,
} from '../../../domain/plans/slots';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import type {Plan} from '../../../types/records';
import {useDepositActions} from '../actions/useDepositActions';
import {PlanSummary} from './PlanSummary';

function DepositRow({
  plan,
  deposit,
}: {
  plan: Plan;
  deposit: Deposit;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {openDeposit, removeDeposit} = useDepositActions();
  const rowProps = {
    isSingleLine: true,
    tile: {icon: 'tray-arrow-down', color: plan.color},
    title: deposit.note || t('savings.deposit.untitled'),
    subtitle: formatDateTime(deposit.doneAt),
    amount: <AmountText hasPlusSign amount={deposit.amount} />,
  };
  if (plan.archivedAt !== null) {
    return <Row {...rowProps} />;
  }
  const actions: SwipeAction[] = [
    {
      label: t('common.actions.delete'),
      icon: 'trash-can-outline',
      fill: 'dangerFill',
      onPress: () => removeDeposit(deposit),
    },
  ];
  return (
    <SwipeRow recordId={deposit.id} actions={actions}>
      <Row
        {...rowProps}
        {...getAccessibilityActionProps(actions)}
        onPress={() => openDeposit(plan, deposit)}
      />
    </SwipeRow>
  );
}

/** The whole content of a plan without a schedule, as one virtualised list. */
export function DepositHistory({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement {
  const {t} = useTranslation();
  const deposits = useMemo(
    () => [...progress.deposits].sort(compareDepositsNewestFirst),
    [progress.deposits],
  );
  return (
    <FlashList
      data={deposits}
      keyExtractor={deposit => deposit.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[layout.stack, styles.header]}>
          <PlanSummary progress={progress} />
          {deposits.length > 0 && (
            <SectionHeader title={t('savings.detail.history')} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          title={t('savings.card.noDeposits')}
          message={t('savings.detail.noHistory')}
        />
      }
      renderItem={({item, index}) => (
        <ListCardItem
          isFirst={index === 0}
          isLast={index === deposits.length - 1}>
          <DepositRow plan={progress.plan} deposit={item} />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl},
  header: {paddingBottom: SPACING.md},
});
