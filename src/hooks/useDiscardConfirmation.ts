import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/OverlayContext';

/** Returns a function that resolves true when the user gives up their unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {showDialog} = useOverlays();
  return () =>
    showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
