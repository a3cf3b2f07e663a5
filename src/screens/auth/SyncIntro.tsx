import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {selectIsPremium} from '../../store/premiumSelectors';
import {selectDataOwner} from '../../store/sync/syncSelectors';

/** The Sync screen while signed out. */
export function SyncIntro(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const owner = useAppSelector(selectDataOwner);
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <Screen
      header={<StackHeader title={t('sync.title')} />}
      footer={
        <Button
          label={t('sync.signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      }>
      <EmptyState
        icon="cloud-upload-outline"
        title={t('sync.intro.title')}
        message={t('sync.intro.message')}
      />
      <RowCard>
        <Row
          tile={{icon: 'cloud-check-outline', color: 'blue'}}
          title={t('sync.intro.backup')}
          subtitle={t('sync.intro.backupDetail')}
        />
        <Row
          tile={{icon: 'cellphone-link', color: 'teal'}}
          title={t('sync.intro.devices')}
          subtitle={t('sync.intro.devicesDetail')}
        />
      </RowCard>
      {owner && (
        <Notice
          icon="account-outline"
          message={t('sync.intro.owner', {email: owner.email})}
        />
      )}
      {!isPremium && (
        <Notice icon="crown-outline" message={t('sync.intro.premium')} />
      )}
    </Screen>
  );
}
