import {useOverlays} from '../../context/OverlayContext';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';

/** Returns a function that closes every sheet, or resolves false when the user keeps unsaved input. */
export function useSheetsDismissal(): () => Promise<boolean> {
  const {hasDirtySheet, closeSheets} = useOverlays();
  const confirmDiscard = useDiscardConfirmation();
  return async () => {
    const canClose = !hasDirtySheet() || (await confirmDiscard());
    if (canClose) {
      closeSheets();
    }
    return canClose;
  };
}
