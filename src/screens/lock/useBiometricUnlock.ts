import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {unlockWithBiometrics} from '../../store/lock/lockThunks';
import type {PinKey} from './PinPad';
import {BIOMETRY_ICONS, useBiometryKind} from './useBiometryKind';

/** Prompts once when the lock screen shows, and returns the key that prompts again. */
export function useBiometricUnlock(isAppActive: boolean): PinKey | undefined {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const kind = useBiometryKind();
  const isEnabled = useAppSelector(
    ({preferences, lock}) =>
      preferences.isBiometricUnlockEnabled && lock.pinStatus === 'enabled',
  );
  const isAvailable = isEnabled && kind !== null;
  // The prompt itself makes the app inactive, so each return to active would prompt again.
  const hasPromptedRef = useRef(false);

  const showPrompt = useCallback(
    () =>
      dispatch(
        unlockWithBiometrics({
          title: t('lock.biometrics.prompt'),
          cancel: t('lock.biometrics.usePin'),
        }),
      ),
    [dispatch, t],
  );

  useEffect(() => {
    if (isAvailable && isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      showPrompt();
    }
  }, [isAvailable, isAppActive, showPrompt]);

  return isAvailable
    ? {
        label: t(`lock.biometrics.${kind}`),
        icon: BIOMETRY_ICONS[kind],
        onPress: showPrompt,
      }
    : undefined;
}
