import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {SwitchRow} from '../../components/ChoiceRow';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useOverlays} from '../../context/OverlayContext';
import {useServices} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsLockEnabled} from '../../store/lock/lockSlice';
import {preferencesChanged} from '../../store/preferencesSlice';
import {
  selectDataOwner,
  selectSignedInUser,
} from '../../store/sync/syncSelectors';
import {StatusHeading} from '../../components/StatusHeading';
import {BIOMETRY_ICONS, useBiometryKind} from './useBiometryKind';

export function LockSettingsScreen({
  navigation,
}: ScreenProps<'LockSettings'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {biometrics} = useServices();
  const {showDialog} = useOverlays();
  const isEnabled = useAppSelector(selectIsLockEnabled);
  const owner = useAppSelector(selectDataOwner);
  const isSignedIn = useAppSelector(selectSignedInUser) !== null;
  const isBiometricUnlockEnabled = useAppSelector(
    state => state.preferences.isBiometricUnlockEnabled,
  );
  const biometryKind = useBiometryKind();
  const recoveryMessage = owner
    ? t('lock.recovery.byEmail', {email: owner.email})
    : t('lock.recovery.resetOnly');

  async function enableLock(): Promise<void> {
    const isConfirmed =
      isSignedIn ||
      (await showDialog({
        title: t('lock.recovery.signedOutTitle'),
        message: recoveryMessage,
        confirmLabel: t('lock.editor.titles.create'),
      }));
    if (isConfirmed) {
      navigation.navigate('PinEditor', {action: 'create'});
    }
  }

  async function setBiometricUnlock(isOn: boolean): Promise<void> {
    const isAllowed =
      !isOn ||
      (await biometrics.authenticate({
        title: t('lock.biometrics.prompt'),
        cancel: t('common.actions.cancel'),
      }));
    if (isAllowed) {
      dispatch(preferencesChanged({isBiometricUnlockEnabled: isOn}));
    }
  }

  return (
    <Screen header={<StackHeader title={t('lock.title')} />}>
      <StatusHeading
        tile={
          isEnabled
            ? {icon: 'shield-lock-outline', color: 'green'}
            : {icon: 'lock-open-variant-outline', color: 'grey'}
        }
        title={t(isEnabled ? 'lock.enabledHeading' : 'lock.disabledHeading')}
        message={t('lock.description')}
      />
      <RowCard>
        <SwitchRow
          tile={{icon: 'lock-outline', color: 'green'}}
          title={t('lock.switch')}
          isOn={isEnabled}
          onChange={isOn =>
            isOn
              ? enableLock()
              : navigation.navigate('PinEditor', {action: 'disable'})
          }
        />
        {isEnabled && biometryKind && (
          <SwitchRow
            tile={{icon: BIOMETRY_ICONS[biometryKind], color: 'purple'}}
            title={t(`lock.biometrics.${biometryKind}`)}
            isOn={isBiometricUnlockEnabled}
            onChange={setBiometricUnlock}
          />
        )}
        {isEnabled && (
          <Row
            tile={{icon: 'dialpad', color: 'blue'}}
            title={t('lock.editor.titles.change')}
            hasChevron
            onPress={() => navigation.navigate('PinEditor', {action: 'change'})}
          />
        )}
      </RowCard>
      <Notice
        tone={isEnabled && !owner ? 'warning' : 'info'}
        message={recoveryMessage}
        action={
          owner
            ? undefined
            : {
                label: t('sync.signIn.title'),
                onPress: () => navigation.navigate('SignIn'),
              }
        }
      />
    </Screen>
  );
}
