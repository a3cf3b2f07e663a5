import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {IconTile} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {layout} from '../../theme/layout';

const TOPICS = [
  {key: 'phone', icon: 'cellphone-lock', color: 'green'},
  {key: 'account', icon: 'cloud-outline', color: 'blue'},
  {key: 'purchases', icon: 'credit-card-outline', color: 'orange'},
  {key: 'crashes', icon: 'bug-outline', color: 'purple'},
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      {TOPICS.map(({key, icon, color}) => (
        <Card key={key} style={layout.stack}>
          <View style={layout.row}>
            <IconTile icon={icon} color={color} size={32} />
            <Text role="heading" variant="heading" style={layout.fill}>
              {t(`settings.privacy.${key}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`settings.privacy.${key}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
