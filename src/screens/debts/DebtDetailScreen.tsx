import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {type MenuItem, usePickers} from '../../components/pickers/usePickers';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../context/FormatContext';
import type {DebtProgress} from '../../domain/debts/progress';
import {buildTimeline} from '../../domain/debts/timeline';
import type {ScreenProps} from '../../navigation/types';
import {selectDebtProgress} from '../../store/debts/debtSelectors';
import {useAppSelector} from '../../store/hooks';
import {BalanceVisibilityButton} from '../assets/BalanceVisibilityButton';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {SectionedList} from '../../components/SectionedList';
import {DebtSummary} from './DebtSummary';
import {TimelineRow} from './TimelineRow';
import {useDebtActions} from './useDebtActions';
import {usePaymentSheet} from './usePaymentSheet';

interface ProgressProps {
  progress: DebtProgress;
}

function MainAction({progress}: ProgressProps): ReactElement {
  const {t} = useTranslation();
  const {formatBalance} = useFormat();
  const {restoreWithUndo, payNextInstalment} = useDebtActions(progress);
  const showPaymentSheet = usePaymentSheet(progress.debt);
  const {status, nextInstalment} = progress;
  if (status === 'ended') {
    return (
      <Button
        variant="secondary"
        icon="restore"
        label={t('common.actions.restore')}
        onPress={restoreWithUndo}
      />
    );
  }
  return nextInstalment ? (
    <Button
      label={t('debts.actions.payInstalment', {
        number: nextInstalment.index + 1,
        amount: formatBalance(nextInstalment.amount),
      })}
      onPress={payNextInstalment}
    />
  ) : (
    <Button
      label={t('debts.actions.repay')}
      onPress={() => showPaymentSheet({})}
    />
  );
}

function HeaderActions({progress}: ProgressProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showMenu} = usePickers();
  const {settleWithUndo, deleteWithUndo} = useDebtActions(progress);
  const {debt, status} = progress;
  const settleItem: MenuItem = {
    title: t('debts.actions.settle'),
    subtitle: t('debts.actions.settleHint'),
    icon: 'handshake-outline',
    onPress: settleWithUndo,
  };
  const deleteItem: MenuItem = {
    title: t('common.actions.delete'),
    subtitle: t('debts.actions.deleteHint'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => {
      navigation.goBack();
      deleteWithUndo();
    },
  };
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('debts.editor.editTitle')}
        onPress={() => navigation.navigate('DebtEditor', {debtId: debt.id})}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('common.actions.more')}
        onPress={() =>
          showMenu({
            title: debt.counterparty,
            items: status === 'open' ? [settleItem, deleteItem] : [deleteItem],
          })
        }
      />
    </>
  );
}

export function DebtDetailScreen({
  route,
}: ScreenProps<'DebtDetail'>): ReactElement {
  const {t} = useTranslation();
  const progress = useAppSelector(state =>
    selectDebtProgress(state, route.params.debtId),
  );
  if (!progress) {
    return <MissingRecordScreen />;
  }
  const {debt} = progress;
  const {history, schedule} = buildTimeline(progress);
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={debt.counterparty}>
          <BalanceVisibilityButton />
          {!debt.deleted && <HeaderActions progress={progress} />}
        </StackHeader>
      }
      footer={!debt.deleted && <MainAction progress={progress} />}>
      <SectionedList
        sections={[
          {title: t('debts.detail.history'), items: history},
          {title: t('debts.detail.schedule'), items: schedule},
        ]}
        getKey={item => item.key}
        renderItem={item => <TimelineRow progress={progress} item={item} />}
        header={<DebtSummary progress={progress} />}
      />
    </Screen>
  );
}
