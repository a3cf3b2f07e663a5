import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormat} from '../../context/FormatContext';
import {useOverlays} from '../../context/OverlayContext';
import {useServices} from '../../context/ServicesContext';
import type {ProgressListener} from '../../domain/import/progress';
import {shareBackup, shareEntriesCsv} from '../../store/export/exportThunks';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {type CsvFilter, CsvSection} from './export/CsvSection';
import {RestoreStep} from './export/RestoreStep';
import {useRestoreFlow} from './export/useRestoreFlow';
import {ProgressStep} from './ProgressStep';
import {RefusalStep} from './RefusalStep';
import {useBackToPreviousStep} from './useBackToPreviousStep';
import {useCancellableTask} from './useCancellableTask';

export function ExportScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getName} = useFormat();
  const {showToast} = useOverlays();
  const {crashReporter} = useServices();
  const task = useCancellableTask();
  const {step, ...flow} = useRestoreFlow(task);
  const [filter, setFilter] = useState<CsvFilter>({
    ledgerId: null,
    period: 'all',
  });
  const title = t('importing.export.title');

  useBackToPreviousStep(
    task.progress ? task.isCancellable : step !== null,
    task.progress ? task.cancel : flow.close,
  );

  function shareFile(
    createThunk: (onProgress: ProgressListener) => AppThunk<Promise<void>>,
  ): void {
    task.run('exporting', onProgress => dispatch(createThunk(onProgress)), {
      onError(error) {
        crashReporter.captureError(error);
        showToast({message: t('importing.export.shareFailed'), isError: true});
      },
    });
  }

  if (task.progress) {
    return <ProgressStep title={title} progress={task.progress} task={task} />;
  }
  if (step?.name === 'refusal') {
    return (
      <RefusalStep
        screenTitle={t('common.actions.restore')}
        title={t('importing.restore.errors.title')}
        message={step.message}
        onChooseFile={flow.chooseFile}
      />
    );
  }
  if (step) {
    return (
      <RestoreStep {...step} onRestore={() => flow.startRestore(step.backup)} />
    );
  }

  const csvNames = {
    columnNames: t('importing.columns', {returnObjects: true}),
    typeNames: t('common.entryTypes', {returnObjects: true}),
    getName,
  };
  return (
    <Screen header={<StackHeader title={title} />}>
      <CsvSection
        filter={filter}
        onChange={setFilter}
        onExport={entries =>
          shareFile(onProgress =>
            shareEntriesCsv(entries, csvNames, onProgress),
          )
        }
      />
      <SectionHeader title={t('importing.export.backup')} />
      <RowCard>
        <Row
          hasChevron
          tile={{icon: 'archive-arrow-down-outline', color: 'blue'}}
          title={t('importing.export.shareBackup')}
          subtitle={t('importing.export.shareBackupHint')}
          onPress={() => shareFile(shareBackup)}
        />
        <Row
          hasChevron
          tile={{icon: 'backup-restore', color: 'teal'}}
          title={t('importing.export.restore')}
          subtitle={t('importing.export.restoreHint')}
          onPress={flow.chooseFile}
        />
      </RowCard>
      <Notice icon="lock-outline" message={t('importing.export.privacy')} />
    </Screen>
  );
}
