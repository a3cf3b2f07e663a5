import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {OverlayProvider} from '../../components/overlays/OverlayProvider';
import {Screen} from '../../components/Screen';
import {useOverlays} from '../../context/OverlayContext';
import {useEraseConfirmation} from '../../hooks/useEraseConfirmation';
import {useAppDispatch} from '../../store/hooks';
import {shareRawData, shareSalvagedBackup} from '../../store/recoveryThunks';
import type {ReadFailure} from '../../store/storageSlice';
import {loadStoredData} from '../../store/storageThunks';
import type {AppThunk} from '../../store/types';

interface RecoveryScreenProps {
  failure: ReadFailure;
}

function RecoveryOptions({failure}: RecoveryScreenProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useOverlays();
  const confirmErase = useEraseConfirmation();
  const shareFile = (thunk: AppThunk<Promise<void>>): Promise<void> =>
    dispatch(thunk).catch(() =>
      showToast({message: t('recovery.exportFailed'), isError: true}),
    );
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title={t('recovery.title')}
        message={t(`recovery.${failure}`)}
      />
      <Button
        label={t('common.actions.retry')}
        onPress={() => dispatch(loadStoredData())}
      />
      {failure !== 'newerFormat' && (
        <Button
          variant="secondary"
          label={t('recovery.exportBackup')}
          onPress={() => shareFile(shareSalvagedBackup())}
        />
      )}
      <Button
        variant="secondary"
        label={t('recovery.exportRaw')}
        onPress={() => shareFile(shareRawData())}
      />
      <Button
        variant="dangerText"
        label={t('recovery.reset')}
        onPress={confirmErase}
      />
    </Screen>
  );
}

export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  return (
    <OverlayProvider>
      <RecoveryOptions {...props} />
    </OverlayProvider>
  );
}
