import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import type {IconTileProps} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import type {SyncStatus} from '../../store/sync/syncSelectors';
import {layout} from '../../theme/layout';
import {StatusHeading} from '../../components/StatusHeading';

type AccountStatus = Exclude<SyncStatus, 'signedOut'>;

const STATUS_TILES: Record<AccountStatus, IconTileProps> = {
  synced: {icon: 'cloud-check-outline', color: 'green'},
  partlySynced: {icon: 'cloud-alert-outline', color: 'orange'},
  pending: {icon: 'cloud-upload-outline', color: 'blue'},
  syncing: {icon: 'cloud-sync-outline', color: 'blue'},
  restoring: {icon: 'cloud-download-outline', color: 'blue'},
  offline: {icon: 'cloud-off-outline', color: 'grey'},
  serverError: {icon: 'cloud-alert-outline', color: 'orange'},
  rateLimited: {icon: 'cloud-clock-outline', color: 'orange'},
  storageError: {icon: 'database-alert-outline', color: 'orange'},
  sessionExpired: {icon: 'account-alert-outline', color: 'orange'},
  premiumRequired: {icon: 'crown-outline', color: 'purple'},
  purchaseOwnedByAnotherUser: {icon: 'account-switch-outline', color: 'purple'},
  updateRequired: {icon: 'cellphone-arrow-down', color: 'orange'},
};

export function SyncStatusCard({
  status,
}: {
  status: AccountStatus;
}): ReactElement {
  const {t} = useTranslation();
  const progress = useAppSelector(state => state.sync.restoreProgress);
  // An interrupted restore keeps its bar.
  const ratio = status === 'restoring' ? progress : progress || null;
  return (
    <Card aria-live="polite" style={layout.tightStack}>
      <StatusHeading
        tile={STATUS_TILES[status]}
        title={t(`sync.status.${status}`)}
        message={t(`sync.statusDetail.${status}`)}
      />
      {ratio !== null && (
        <>
          <ProgressBar ratio={ratio} label={t('sync.status.restoring')} />
          <Text variant="captionStrong" color="textSecondary" align="center">
            {t('sync.restoredPercent', {percent: Math.floor(ratio * 100)})}
          </Text>
        </>
      )}
    </Card>
  );
}
