import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/OverlayContext';
import {useAppDispatch} from '../store/hooks';
import type {UndoBatch} from '../store/records/recordThunks';
import {undoWrite} from '../store/undoThunks';

/** The returned function reverses a write, or says why it cannot. */
export function useUndo(): (undoBatch: UndoBatch) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useOverlays();
  return useCallback(
    undoBatch => {
      if (!dispatch(undoWrite(undoBatch))) {
        showToast({isError: true, message: t('common.undoRefused')});
      }
    },
    [dispatch, showToast, t],
  );
}

export function useUndoToast(): (
  message: string,
  undoBatch: UndoBatch,
) => void {
  const {t} = useTranslation();
  const {showToast} = useOverlays();
  const undo = useUndo();
  return useCallback(
    (message, undoBatch) =>
      showToast({
        message,
        action: {
          label: t('common.actions.undo'),
          onPress: () => undo(undoBatch),
        },
      }),
    [showToast, t, undo],
  );
}
