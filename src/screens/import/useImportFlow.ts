import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useOverlays} from '../../context/OverlayContext';
import {useServices} from '../../context/ServicesContext';
import {
  createFileTooLargeError,
  ImportError,
  MAX_FILE_BYTE_COUNT,
} from '../../domain/import/errors';
import {preloadEncodingDetector} from '../../domain/import/file/decodeText';
import {getInitialSelection} from '../../domain/import/preview/editPreview';
import type {
  ImportDestination,
  ImportPreview,
} from '../../domain/import/preview/types';
import type {
  AmbiguousField,
  ReadOptions,
  Statement,
} from '../../domain/import/types';
import {PremiumRequiredError} from '../../domain/premium';
import {useAppDispatch} from '../../store/hooks';
import {
  importRows,
  type ImportResult,
  type OpenedStatement,
  openStatement,
  previewImport,
  proposeDestination,
  rememberMapping,
} from '../../store/import/importThunks';
import type {CancellableTask} from './useCancellableTask';

/** A file with the user's choices for it. */
export interface ImportDraft extends OpenedStatement {
  fileName: string;
  bytes: Uint8Array;
  detectedStatement: Statement;
  answeredFields: AmbiguousField[];
  destination: ImportDestination;
}

export interface ImportSummary extends ImportResult {
  unselectedCount: number;
  skippedCount: number;
}

export interface PreviewState {
  name: 'preview';
  draft: ImportDraft;
  preview: ImportPreview;
  /** The line numbers of the rows to import. */
  selection: ReadonlySet<number>;
}

export type ImportStep =
  | {name: 'start'}
  | {name: 'refusal'; message: string}
  | {name: 'mapping'; draft: ImportDraft}
  | PreviewState
  | {name: 'summary'; summary: ImportSummary};

interface ImportFlow {
  step: ImportStep;
  setStep(step: ImportStep): void;
  chooseFile(): Promise<void>;
  /** Reads the file again with another encoding or sheet. */
  reopenFile(draft: ImportDraft, options: ReadOptions): void;
  showPreview(draft: ImportDraft): void;
  confirmImport(state: PreviewState): void;
}

export function useImportFlow({run}: CancellableTask): ImportFlow {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {files, crashReporter, haptics} = useServices();
  const {showToast} = useOverlays();
  const [step, setStep] = useState<ImportStep>({name: 'start'});

  function describeError(
    error: unknown,
    unknownCause: 'unreadable' | 'unexpected',
  ): string {
    if (error instanceof ImportError) {
      return t(`importing.errors.${error.code}`, {value: error.value});
    }
    if (error instanceof PremiumRequiredError) {
      return t('importing.errors.premium');
    }
    crashReporter.captureError(error);
    return t(`importing.errors.${unknownCause}`);
  }
  const refuseFile = (error: unknown): void =>
    setStep({name: 'refusal', message: describeError(error, 'unreadable')});
  const showError = (error: unknown): void =>
    showToast({message: describeError(error, 'unexpected'), isError: true});
  const showMapping = (draft: ImportDraft): void =>
    setStep({name: 'mapping', draft});

  async function chooseFile(): Promise<void> {
    const filePromise = files.pickFile().catch(refuseFile);
    preloadEncodingDetector();
    const file = await filePromise;
    if (!file) {
      return;
    }
    await run(
      'reading',
      async (onProgress): Promise<ImportDraft> => {
        const bytes = await file.readBytes(MAX_FILE_BYTE_COUNT);
        if (!bytes) {
          throw createFileTooLargeError();
        }
        const opened = await dispatch(openStatement(bytes, {}, onProgress));
        const detectedStatement = opened.statement;
        return {
          ...opened,
          fileName: file.name,
          bytes,
          detectedStatement,
          answeredFields: [],
          destination: dispatch(proposeDestination(opened.statement)),
        };
      },
      {onSuccess: showMapping, onError: refuseFile},
    );
  }

  return {
    step,
    setStep,
    chooseFile,
    reopenFile: (draft, options) =>
      run(
        'reading',
        onProgress => dispatch(openStatement(draft.bytes, options, onProgress)),
        {
          onSuccess: opened =>
            showMapping({...draft, ...opened, answeredFields: []}),
          onError: showError,
        },
      ),
    showPreview: draft =>
      run(
        'checking',
        onProgress =>
          dispatch(previewImport(draft, draft.destination, onProgress)),
        {
          onSuccess: preview =>
            setStep({
              name: 'preview',
              draft,
              preview,
              selection: getInitialSelection(preview),
            }),
          onError: showError,
        },
      ),
    confirmImport({draft, preview, selection}) {
      const rows = preview.rows.filter(({row}) =>
        selection.has(row.lineNumber),
      );
      const {affectsBalance} = draft.destination;
      run(
        'importing',
        onProgress =>
          dispatch(importRows({preview, rows, affectsBalance}, onProgress)),
        {
          onSuccess(result) {
            dispatch(
              rememberMapping(
                draft,
                draft.destination,
                draft.detectedStatement,
              ),
            );
            haptics.trigger('success');
            const unselectedCount = preview.rows.length - result.entryCount;
            const skippedCount = preview.skippedRows.length;
            setStep({
              name: 'summary',
              summary: {...result, unselectedCount, skippedCount},
            });
          },
          onError: showError,
        },
      );
    },
  };
}
