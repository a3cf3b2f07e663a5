import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useUndoToast} from '../../hooks/useUndoToast';
import {useAppDispatch} from '../../store/hooks';
import {undoImport} from '../../store/import/importThunks';
import {MappingStep} from './mapping/MappingStep';
import {PreviewStep} from './preview/PreviewStep';
import {ProgressStep} from './ProgressStep';
import {RefusalStep} from './RefusalStep';
import {StartStep} from './StartStep';
import {SummaryStep} from './SummaryStep';
import {useBackToPreviousStep} from './useBackToPreviousStep';
import {useCancellableTask} from './useCancellableTask';
import {useImportFlow} from './useImportFlow';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requirePremium = usePremiumGate();
  const showUndoToast = useUndoToast();
  const task = useCancellableTask();
  const {step, setStep, ...flow} = useImportFlow(task);

  const hasPreviousStep = step.name !== 'start' && step.name !== 'summary';
  useBackToPreviousStep(
    task.progress ? task.isCancellable : hasPreviousStep,
    () => {
      if (task.progress) {
        task.cancel();
      } else {
        setStep(
          step.name === 'preview'
            ? {name: 'mapping', draft: step.draft}
            : {name: 'start'},
        );
      }
    },
  );

  const chooseFile = (): void =>
    requirePremium({feature: 'import'}, flow.chooseFile);
  const undoBatch = (batchId: string): void => {
    showUndoToast(t('importing.start.undone'), dispatch(undoImport(batchId)));
    setStep({name: 'start'});
  };

  if (task.progress) {
    return (
      <ProgressStep
        title={t('importing.title')}
        progress={task.progress}
        task={task}
      />
    );
  }
  switch (step.name) {
    case 'start':
      return <StartStep onChooseFile={chooseFile} onUndo={undoBatch} />;
    case 'refusal':
      return (
        <RefusalStep
          screenTitle={t('importing.title')}
          title={t('importing.errors.title')}
          message={step.message}
          onChooseFile={chooseFile}
        />
      );
    case 'mapping':
      return (
        <MappingStep
          draft={step.draft}
          onChange={draft => setStep({name: 'mapping', draft})}
          onReopen={options => flow.reopenFile(step.draft, options)}
          onContinue={() => flow.showPreview(step.draft)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          state={step}
          onChange={setStep}
          onConfirm={() => flow.confirmImport(step)}
        />
      );
    case 'summary':
      return (
        <SummaryStep
          summary={step.summary}
          onUndo={() => undoBatch(step.summary.batchId)}
        />
      );
  }
}
