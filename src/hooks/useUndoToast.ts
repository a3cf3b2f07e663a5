import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/OverlayContext';
import {useAppDispatch} from '../store/hooks';
import {saveRecords, type UndoBatch} from '../store/records/recordThunks';

export function useUndoToast(): (
  message: string,
  undoBatch: UndoBatch,
) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useOverlays();
  return useCallback(
    (message, undoBatch) =>
      showToast({
        message,
        action: {
          label: t('common.actions.undo'),
          onPress: () => dispatch(saveRecords(undoBatch)),
        },
      }),
    [dispatch, showToast, t],
  );
}
