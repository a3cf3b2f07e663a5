import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {selectDebtProgresses} from '../../store/debts/debtSelectors';
import {useAppSelector} from '../../store/hooks';
import {selectAccounts} from '../../store/records/catalogSelectors';
import {AccountsSection} from './AccountsSection';
import {BalanceVisibilityButton} from './BalanceVisibilityButton';
import {DebtsSection} from './DebtsSection';
import {HiddenAccountsSection} from './HiddenAccountsSection';
import {NetWorthCard} from './NetWorthCard';

export function AssetsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useAppSelector(
    state =>
      selectAccounts(state).length + selectDebtProgresses(state).length === 0,
  );
  const addAccountAction = {
    label: t('assets.addAccount'),
    onPress: () => navigation.navigate('AccountEditor'),
  };

  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.Assets')}>
          <BalanceVisibilityButton />
          {!isEmpty && <IconButton icon="plus" {...addAccountAction} />}
        </TabHeader>
      }>
      {isEmpty ? (
        <EmptyState
          icon="wallet-outline"
          title={t('assets.empty.title')}
          message={t('assets.empty.message')}
          action={addAccountAction}>
          <Button
            variant="text"
            label={t('assets.empty.debts')}
            onPress={() => navigation.navigate('DebtEditor')}
          />
        </EmptyState>
      ) : (
        <>
          <NetWorthCard />
          <AccountsSection />
          <DebtsSection />
        </>
      )}
      <HiddenAccountsSection />
    </Screen>
  );
}
