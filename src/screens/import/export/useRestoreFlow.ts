import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useOverlays} from '../../../context/OverlayContext';
import {useServices} from '../../../context/ServicesContext';
import {
  type Backup,
  BackupError,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
} from '../../../domain/export/backup';
import {restoreBackup} from '../../../store/export/exportThunks';
import {useAppDispatch} from '../../../store/hooks';
import type {CancellableTask} from '../useCancellableTask';

type RestoreState =
  | {name: 'refusal'; message: string}
  | {name: 'review'; fileName: string; backup: Backup};

interface RestoreFlow {
  /** Null until a file is chosen. */
  step: RestoreState | null;
  close(): void;
  chooseFile(): Promise<void>;
  startRestore(backup: Backup): void;
}

export function useRestoreFlow({run}: CancellableTask): RestoreFlow {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {files, crashReporter} = useServices();
  const {showToast} = useOverlays();
  const [step, setStep] = useState<RestoreState | null>(null);

  function refuseFile(error: unknown): void {
    if (error instanceof BackupError) {
      setStep({
        name: 'refusal',
        message: t(`importing.restore.errors.${error.code}`),
      });
    } else {
      crashReporter.captureError(error);
      setStep({name: 'refusal', message: t('importing.errors.unreadable')});
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await files.pickFile().catch(refuseFile);
    if (!file) {
      return;
    }
    await run(
      'verifying',
      async onProgress => {
        const bytes = await file.readBytes(MAX_BACKUP_BYTE_COUNT);
        if (!bytes) {
          throw new BackupError('tooLarge');
        }
        return parseBackup(bytes, onProgress);
      },
      {
        onSuccess: backup =>
          setStep({name: 'review', fileName: file.name, backup}),
        onError: refuseFile,
      },
    );
  }

  function startRestore(backup: Backup): void {
    run(
      'restoring',
      async onProgress => {
        await onProgress(1);
        return dispatch(restoreBackup(backup));
      },
      {
        onSuccess(count) {
          setStep(null);
          showToast({
            message:
              count > 0
                ? t('importing.restore.done', {count})
                : t('importing.restore.unchanged'),
          });
        },
        onError: refuseFile,
      },
    );
  }

  return {step, close: () => setStep(null), chooseFile, startRestore};
}
