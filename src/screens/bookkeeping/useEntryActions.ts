import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useUndoToast} from '../../hooks/useUndoToast';
import {deleteEntries, duplicateEntry} from '../../store/entries/entryThunks';
import {useAppDispatch, useAppStore} from '../../store/hooks';
import type {Entry} from '../../types/records';
import {getBudgetAlertMessage} from '../manage/budgetAlert';

interface EntryActions {
  duplicateWithUndo(entry: Entry): void;
  deleteWithUndo(entryIds: readonly string[]): void;
}

export function useEntryActions(): EntryActions {
  const {t} = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  return {
    duplicateWithUndo(entry) {
      const previousState = store.getState();
      const {copy, undoBatch} = dispatch(duplicateEntry(entry));
      const budgetAlert = getBudgetAlertMessage({
        previousState,
        state: store.getState(),
        entry: copy,
        t,
        format,
      });
      showUndoToast(
        [t('bookkeeping.duplicated'), budgetAlert].filter(Boolean).join('\n'),
        undoBatch,
      );
    },
    deleteWithUndo(entryIds) {
      const {changedCount, undoBatch} = dispatch(deleteEntries(entryIds));
      // A second tap deletes nothing, and must not replace the first Undo.
      if (changedCount > 0) {
        showUndoToast(
          t('bookkeeping.deleted', {count: changedCount}),
          undoBatch,
        );
      }
    },
  };
}
