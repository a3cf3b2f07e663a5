import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {selectAllAccounts} from '../../store/records/catalogSelectors';
import {layout} from '../../theme/layout';
import {AccountRow} from './AccountRow';

export function HiddenAccountsSection(): ReactElement | null {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const accounts = useAppSelector(selectAllAccounts).filter(
    account => account.deleted,
  );
  if (accounts.length === 0) {
    return null;
  }
  return (
    <RowCard>
      <Row
        aria-expanded={isExpanded}
        title={t('assets.hiddenAccounts')}
        tile={{icon: 'archive-outline', color: 'grey'}}
        trailing={
          <View style={layout.row}>
            <Text color="textSecondary">{accounts.length}</Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textSecondary"
            />
          </View>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
    </RowCard>
  );
}
