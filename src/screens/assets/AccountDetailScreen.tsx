import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {type MenuItem, usePickers} from '../../components/pickers/usePickers';
import {Screen} from '../../components/Screen';
import {Stat} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {isNegative} from '../../domain/money';
import type {ScreenProps} from '../../navigation/types';
import {selectBalance} from '../../store/assets/balanceSelectors';
import {useAppSelector} from '../../store/hooks';
import {selectAccountsById} from '../../store/records/catalogSelectors';
import {layout} from '../../theme/layout';
import type {Account} from '../../types/records';
import {AccountHistoryList} from './AccountHistoryList';
import {describeAccount} from './AccountRow';
import {BalanceVisibilityButton} from './BalanceVisibilityButton';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {useAccountActions} from './useAccountActions';

function AccountDetail({account}: {account: Account}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatBalance} = useFormat();
  const {showMenu} = usePickers();
  const {editBalance, editOpeningBalance, moveToTop, setHidden} =
    useAccountActions(account);
  const accountId = account.id;
  const balance = useAppSelector(state => selectBalance(state, accountId));

  const menuItems: MenuItem[] = [
    {
      title: t('assets.account.moveToTop'),
      icon: 'format-vertical-align-top',
      onPress: moveToTop,
    },
    {
      title: t('assets.account.hide'),
      subtitle: t('assets.account.hideHint'),
      icon: 'archive-arrow-down-outline',
      onPress: () => {
        navigation.goBack();
        setHidden(true);
      },
    },
  ];

  const summary = (
    <>
      <Card variant="summary" style={layout.tightStack}>
        <Stat
          isMain
          isOnSummary
          label={t('assets.balance.label')}
          value={formatBalance(balance)}
        />
        <Text variant="caption" color="onSummarySecondary">
          {describeAccount(t, account)}
        </Text>
      </Card>
      {account.kind === 'card' && !account.deleted && isNegative(balance) && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('assets.account.repayCard')}
          onPress={() =>
            navigation.navigate('EntryEditor', {repaidAccountId: accountId})
          }
        />
      )}
      {account.deleted && (
        <Notice
          icon="archive-outline"
          message={t('assets.account.hiddenNotice')}
          action={{
            label: t('assets.account.unhide'),
            onPress: () => setHidden(false),
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={account.name}>
          <BalanceVisibilityButton />
          <IconButton
            icon="pencil-outline"
            label={t('assets.editor.editTitle')}
            onPress={() => navigation.navigate('AccountEditor', {accountId})}
          />
          {!account.deleted && (
            <IconButton
              icon="dots-horizontal"
              label={t('common.actions.more')}
              onPress={() => showMenu({title: account.name, items: menuItems})}
            />
          )}
        </StackHeader>
      }
      footer={
        !account.deleted && (
          <View style={layout.wrappingRow}>
            <Button
              variant="secondary"
              label={t('assets.account.adjust')}
              onPress={() => editBalance(balance)}
              style={layout.grow}
            />
            <Button
              label={t('assets.account.addEntry')}
              onPress={() => navigation.navigate('EntryEditor', {accountId})}
              style={layout.grow}
            />
          </View>
        )
      }>
      <AccountHistoryList
        account={account}
        header={summary}
        onEditOpeningBalance={editOpeningBalance}
      />
    </Screen>
  );
}

export function AccountDetailScreen({
  route,
}: ScreenProps<'AccountDetail'>): ReactElement {
  const account = useAppSelector(selectAccountsById).get(
    route.params.accountId,
  );
  return account ? (
    <AccountDetail account={account} />
  ) : (
    <MissingRecordScreen />
  );
}
