import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {closeBefore} from '../../../components/overlays/closeBefore';
import {useOverlays} from '../../../context/OverlayContext';
import {useServices} from '../../../context/ServicesContext';
import {formatAmount, MAX_AMOUNT} from '../../../domain/money';
import {PlanError} from '../../../domain/plans/errors';
import type {PlanProgress} from '../../../domain/plans/progress';
import {useUndo, useUndoToast} from '../../../hooks/useUndoToast';
import {useAppStore} from '../../../store/hooks';
import {selectPlanProgress} from '../../../store/plans/planSelectors';
import {archivePlan} from '../../../store/plans/planThunks';
import type {UndoBatch} from '../../../store/records/recordThunks';
import {waitUntilSaved} from '../../../store/storageThunks';
import type {AppThunk} from '../../../store/types';
import {Celebration} from './Celebration';
import {DOUBLE_TAP_INTERVAL_MS} from './useDoubleTapGuard';

/** `message` is shown with Undo. Returns false when the plan refused the write. */
type PlanWrite = (
  planId: string,
  thunk: AppThunk<UndoBatch>,
  message?: string,
) => boolean;

/** Runs a write with its feedback: the refusal, the celebration of a completed plan, or a toast. */
export function usePlanWrite(): PlanWrite {
  const {t} = useTranslation();
  const store = useAppStore();
  const {haptics} = useServices();
  const {showSheet, showToast} = useOverlays();
  const showUndoToast = useUndoToast();
  const undo = useUndo();

  return useCallback<PlanWrite>(
    function writePlan(planId, thunk, message) {
      const getProgress = (): PlanProgress | undefined =>
        selectPlanProgress(store.getState(), planId);
      const showCelebration = async (undoBatch: UndoBatch): Promise<void> => {
        await store.dispatch(waitUntilSaved());
        const progress = getProgress();
        if (progress?.status !== 'complete') {
          return;
        }
        const archivedMessage = t('savings.toasts.archived', {
          name: progress.plan.name,
        });
        showSheet({
          title: t('savings.celebration.title'),
          renderContent: close => (
            <Celebration
              progress={progress}
              onArchive={closeBefore(close, () =>
                writePlan(planId, archivePlan(planId), archivedMessage),
              )}
              onUndo={closeBefore(close, () => undo(undoBatch))}
              onClose={close}
            />
          ),
        });
      };

      const previousProgress = getProgress();
      let undoBatch: UndoBatch;
      try {
        undoBatch = store.dispatch(thunk);
      } catch (error) {
        if (!(error instanceof PlanError)) {
          throw error;
        }
        haptics.trigger('error');
        showToast({
          isError: true,
          message: t(`savings.errors.${error.code}`, {
            maxTotal: formatAmount(MAX_AMOUNT),
          }),
        });
        return false;
      }
      const progress = getProgress();
      if (
        previousProgress?.status === 'active' &&
        progress?.status === 'complete'
      ) {
        haptics.trigger('success');
        // Any sooner, the second tap of a double tap would land on the sheet.
        setTimeout(() => showCelebration(undoBatch), DOUBLE_TAP_INTERVAL_MS);
        return true;
      }
      haptics.trigger('selection');
      if (progress && !previousProgress) {
        const {name} = progress.plan;
        showUndoToast(t('common.savedAndRestored', {name}), undoBatch);
      } else if (message !== undefined) {
        showUndoToast(message, undoBatch);
      }
      return true;
    },
    [haptics, showSheet, showToast, showUndoToast, store, t, undo],
  );
}
