import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';

export function RulesPausedNotice({
  onDismiss,
}: {
  onDismiss?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('manage.rules.paused')}
      action={{
        label: t('manage.rules.getPremium'),
        onPress: () => navigation.navigate('Paywall', {feature: 'autoRules'}),
      }}
      onDismiss={onDismiss}
    />
  );
}
