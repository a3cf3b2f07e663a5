import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../context/OverlayContext';
import {navigationRef} from '../../navigation/navigationRef';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {
  selectSyncStatus,
  type SyncStatus,
} from '../../store/sync/syncSelectors';

/** Tells the user, once until sync works again, of a stop that only they can end. */
export function useSyncPrompts(): void {
  const {t} = useTranslation();
  const store = useAppStore();
  const {showDialog, showToast} = useOverlays();
  const status = useAppSelector(selectSyncStatus);
  const promptedStatusesRef = useRef(new Set<SyncStatus>());

  const showPrompt = useEffectEvent(async () => {
    const message = t(`sync.status.${status}`);
    const hasSynced = store.getState().preferences.lastSyncAt !== null;
    if (status === 'sessionExpired') {
      const isConfirmed = await showDialog({
        title: message,
        message: t('sync.statusDetail.sessionExpired'),
        confirmLabel: t('sync.signIn.title'),
        cancelLabel: t('sync.signIn.notNow'),
      });
      if (isConfirmed) {
        navigationRef.navigate('SignIn');
      }
    } else if (status === 'premiumRequired' && hasSynced) {
      const onPress = (): void =>
        navigationRef.navigate('Paywall', {feature: 'sync'});
      showToast({
        message,
        action: {label: t('sync.seePremium'), onPress},
        isBackground: true,
      });
    } else if (status === 'updateRequired') {
      showToast({message, isBackground: true});
    }
  });

  useEffect(() => {
    const promptedStatuses = promptedStatusesRef.current;
    if (status === 'synced' || status === 'partlySynced') {
      promptedStatuses.clear();
    } else if (!promptedStatuses.has(status)) {
      promptedStatuses.add(status);
      // The Sync screen says the same.
      if (
        !navigationRef.isReady() ||
        navigationRef.getCurrentRoute()?.name !== 'Sync'
      ) {
        showPrompt();
      }
    }
  }, [status]);
}
