import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';

const BENEFITS = [
  {key: 'savingsBenefit', tile: {icon: 'piggy-bank-outline', color: 'blue'}},
  {key: 'bookkeepingBenefit', tile: {icon: 'notebook-outline', color: 'teal'}},
  {
    key: 'privacyBenefit',
    tile: {icon: 'shield-check-outline', color: 'purple'},
  },
] as const;

export function WelcomeStep({onStart}: {onStart(): void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button label={t('onboarding.start')} onPress={onStart} />
          <Button
            variant="text"
            label={t('onboarding.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }>
      <EmptyState
        title={t('onboarding.welcomeTitle')}
        message={t('onboarding.welcomeMessage')}
      />
      <RowCard>
        {BENEFITS.map(({key, tile}) => (
          <Row
            key={key}
            tile={tile}
            title={t(`onboarding.${key}`)}
            subtitle={t(`onboarding.${key}Detail`)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
