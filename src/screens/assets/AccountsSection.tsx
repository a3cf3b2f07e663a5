import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '../../components/AmountText';
import {RowCard} from '../../components/Card';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {selectNetWorth} from '../../store/assets/netWorthSelectors';
import {useAppSelector} from '../../store/hooks';
import {selectAccounts} from '../../store/records/catalogSelectors';
import {AccountRow} from './AccountRow';

export function AccountsSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const accounts = useAppSelector(selectAccounts);
  const {accountTotal} = useAppSelector(selectNetWorth);
  return (
    <>
      <SectionHeader title={t('assets.accounts')}>
        <AmountText
          isBalance
          amount={accountTotal}
          variant="caption"
          color="textSecondary"
        />
      </SectionHeader>
      <RowCard>
        {accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
        {accounts.length === 0 && (
          <Row
            hasChevron
            title={t('assets.addAccount')}
            subtitle={t('assets.noAccounts')}
            tile={{icon: 'plus', color: 'blue'}}
            onPress={() => navigation.navigate('AccountEditor')}
          />
        )}
      </RowCard>
    </>
  );
}
