import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../context/FormatContext';
import {toLocalDateTime} from '../../domain/dates';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectSyncStatus,
  type SyncStatus,
} from '../../store/sync/syncSelectors';
import {syncRecords} from '../../store/sync/syncThunks';
import {AccountCard} from './AccountCard';
import {RejectedRecords} from './RejectedRecords';
import {SyncIntro} from './SyncIntro';
import {SyncStatusCard} from './SyncStatusCard';

function MainAction({status}: {status: SyncStatus}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  switch (status) {
    case 'sessionExpired':
      return (
        <Button
          label={t('sync.signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      );
    case 'premiumRequired':
      return (
        <Button
          label={t('sync.seePremium')}
          onPress={() => navigation.navigate('Paywall', {feature: 'sync'})}
        />
      );
    default:
      return (
        <Button
          label={t('sync.syncNow')}
          isDisabled={status === 'rateLimited'}
          isLoading={status === 'syncing' || status === 'restoring'}
          onPress={() => dispatch(syncRecords())}
        />
      );
  }
}

export function SyncScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  const lastSyncAt = useAppSelector(state => state.preferences.lastSyncAt);
  if (status === 'signedOut') {
    return <SyncIntro />;
  }
  return (
    <Screen
      header={<StackHeader title={t('sync.title')} />}
      footer={<MainAction status={status} />}>
      <SyncStatusCard status={status} />
      <RowCard>
        <Row
          tile={{icon: 'history', color: 'teal'}}
          title={t('sync.lastSync')}
          value={
            lastSyncAt === null
              ? t('sync.neverSynced')
              : formatDateTime(toLocalDateTime(lastSyncAt))
          }
        />
        <Row
          tile={{icon: 'tray-arrow-up', color: 'indigo'}}
          title={t('sync.pending')}
          value={
            pendingCount === 0
              ? t('sync.nothingPending')
              : t('sync.changeCount', {count: pendingCount})
          }
        />
      </RowCard>
      <RejectedRecords />
      <AccountCard />
    </Screen>
  );
}
