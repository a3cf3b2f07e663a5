import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ACCOUNT_TILES} from '../../components/recordTiles';
import {Row} from '../../components/Row';
import {selectBalance} from '../../store/assets/balanceSelectors';
import {useAppSelector} from '../../store/hooks';
import type {Account} from '../../types/records';
import {BalanceText} from './BalanceText';

export function describeAccount(t: TFunction, account: Account): string {
  const kindName = t(`common.accountKinds.${account.kind}`);
  return account.includeInNet
    ? kindName
    : `${kindName} · ${t('assets.notInNetWorth')}`;
}

export function AccountRow({account}: {account: Account}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const balance = useAppSelector(state => selectBalance(state, account.id));
  return (
    <Row
      isSingleLine
      title={account.name}
      subtitle={describeAccount(t, account)}
      tile={ACCOUNT_TILES[account.kind]}
      amount={<BalanceText amount={balance} />}
      onPress={() =>
        navigation.navigate('AccountDetail', {accountId: account.id})
      }
    />
  );
}
