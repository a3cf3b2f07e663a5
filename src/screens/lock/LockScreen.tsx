import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useBackHandler} from '../../hooks/useBackHandler';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {loadLock, unlockApp} from '../../store/lock/lockThunks';
import {ForgotPinScreen} from './ForgotPinScreen';
import {PinPrompt} from './PinPrompt';
import {useBiometricUnlock} from './useBiometricUnlock';

export function LockScreen({
  isAppActive,
}: {
  isAppActive: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const pinStatus = useAppSelector(state => state.lock.pinStatus);
  const hasEraseFailed = useAppSelector(state => state.storage.hasEraseFailed);
  const biometricKey = useBiometricUnlock(isAppActive);
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const showPinPrompt = (): void => setIsPinForgotten(false);
  // Back leaves the app instead of reaching the hidden navigator.
  useBackHandler(() => BackHandler.exitApp());

  if (isPinForgotten) {
    return <ForgotPinScreen onLeave={showPinPrompt} />;
  }
  return (
    <Screen
      footer={
        <Button
          variant="text"
          size="compact"
          label={t('lock.forgot.title')}
          onPress={() => setIsPinForgotten(true)}
        />
      }>
      {hasEraseFailed && (
        <Notice tone="error" message={t('recovery.eraseFailed')} />
      )}
      {pinStatus === 'unreadable' ? (
        <EmptyState
          icon="lock-alert-outline"
          title={t('lock.unreadable.title')}
          message={t('lock.unreadable.message')}
          action={{
            label: t('common.actions.retry'),
            onPress: () => dispatch(loadLock()),
          }}
        />
      ) : (
        <PinPrompt
          title={t('lock.enterPin')}
          extraKey={biometricKey}
          onCorrect={() => dispatch(unlockApp())}
        />
      )}
    </Screen>
  );
}
