import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/OverlayContext';
import {useAppDispatch} from '../store/hooks';
import {eraseLocalData} from '../store/storageThunks';
import type {AppThunk} from '../store/types';

/** Returns a function that asks, and then erases this phone's data. */
export function useEraseConfirmation(
  erase: () => AppThunk<Promise<void>> = eraseLocalData,
): () => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showDialog} = useOverlays();
  return async () => {
    const isConfirmed = await showDialog({
      title: t('recovery.resetTitle'),
      message: t('recovery.resetMessage'),
      confirmLabel: t('recovery.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(erase());
    }
  };
}
