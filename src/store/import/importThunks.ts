import type {DateRange} from '../../domain/dates';
import {createUndoBatch, getDateSpan} from '../../domain/import/batches';
import {readStatement} from '../../domain/import/file/readStatement';
import {proposeMapping} from '../../domain/import/mapping/proposeMapping';
import {
  applyRememberedMapping,
  getHeaderSignature,
  type RememberedMapping,
} from '../../domain/import/mapping/rememberedMapping';
import {buildPreview} from '../../domain/import/preview/buildPreview';
import {
  createImportBatch,
  type ImportRequest,
} from '../../domain/import/preview/createImportBatch';
import type {
  ImportDestination,
  ImportPreview,
} from '../../domain/import/preview/types';
import {
  ignoreProgress,
  scaleProgress,
  type ProgressListener,
} from '../../domain/import/progress';
import {parseRows} from '../../domain/import/rows/parseRows';
import type {
  MappingProposal,
  ReadOptions,
  Statement,
} from '../../domain/import/types';
import {calculateEntryTotals, type EntryTotals} from '../../domain/entries';
import {preferencesChanged} from '../preferencesSlice';
import {assertRequestAllowed} from '../premiumSelectors';
import {selectAccounts} from '../records/catalogSelectors';
import {
  mergeLocalRecords,
  saveRecords,
  type UndoBatch,
} from '../records/recordThunks';
import {waitUntilSaved} from '../storageThunks';
import type {AppThunk, RootState} from '../types';
import {getExistingRecords} from './existingRecords';
import {selectDefaultDestination} from './importSelectors';

export interface OpenedStatement extends MappingProposal {
  statement: Statement;
  options: ReadOptions;
  /** What the file alone suggests, before a remembered one is applied. */
  proposal: MappingProposal;
  isRemembered: boolean;
}

export interface ImportResult extends EntryTotals {
  batchId: string;
  entryCount: number;
  /** Null when no entry was added. */
  dateRange: DateRange | null;
}

const MAX_REMEMBERED_MAPPING_COUNT = 30;

function findRememberedMapping(
  state: RootState,
  statement: Statement,
): RememberedMapping | null {
  const signature = getHeaderSignature(statement);
  const pair = state.preferences.importMappings.find(
    ([key]) => key === signature,
  );
  return pair ? (JSON.parse(pair[1]) as RememberedMapping) : null;
}

/** Reads a file and proposes its mapping. Rejects with an ImportError. */
export function openStatement(
  bytes: Uint8Array,
  options: ReadOptions = {},
  onProgress: ProgressListener = ignoreProgress,
): AppThunk<Promise<OpenedStatement>> {
  return async (dispatch, getState) => {
    const statement = await readStatement(bytes, options, onProgress);
    const remembered = findRememberedMapping(getState(), statement);
    if (remembered?.encoding && statement.encoding && !options.encoding) {
      return dispatch(
        openStatement(bytes, {encoding: remembered.encoding}, onProgress),
      );
    }
    await onProgress(1);
    const proposal = proposeMapping(statement);
    return {
      ...(remembered
        ? applyRememberedMapping(statement, proposal, remembered)
        : proposal),
      statement,
      options,
      proposal,
      isRemembered: remembered !== null,
    };
  };
}

/** Takes the account of the last import with this header, unless it has been hidden. */
export function proposeDestination(
  statement: Statement,
): AppThunk<ImportDestination> {
  return (_dispatch, getState) => {
    const state = getState();
    const account = findRememberedMapping(state, statement)?.account;
    const isAvailable =
      account?.accountId === null ||
      selectAccounts(state).some(({id}) => id === account?.accountId);
    return {...selectDefaultDestination(state), ...(isAvailable && account)};
  };
}

/** `detectedStatement` is the file as first read: a wrong encoding garbles its header. */
export function rememberMapping(
  {statement, options, proposal, mapping}: OpenedStatement,
  {accountId, usesFileAccounts}: ImportDestination,
  detectedStatement: Statement = statement,
): AppThunk {
  return (dispatch, getState) => {
    const remembered: RememberedMapping = {
      proposed: proposal,
      chosen: mapping,
      encoding: options.encoding,
      account: {accountId, usesFileAccounts},
    };
    const mappings = new Map(getState().preferences.importMappings);
    for (const signature of [detectedStatement, statement].map(
      getHeaderSignature,
    )) {
      if (signature !== null) {
        mappings.delete(signature);
        mappings.set(signature, JSON.stringify(remembered));
      }
    }
    dispatch(
      preferencesChanged({
        importMappings: [...mappings].slice(-MAX_REMEMBERED_MAPPING_COUNT),
      }),
    );
  };
}

/** Writes nothing. */
export function previewImport(
  {statement, mapping}: Pick<OpenedStatement, 'statement' | 'mapping'>,
  destination: ImportDestination,
  onProgress: ProgressListener = ignoreProgress,
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState, {database, services}) =>
    buildPreview(
      {
        statement: await parseRows(
          statement,
          mapping,
          scaleProgress(onProgress, 0, 0.5),
        ),
        destination,
        existing: getExistingRecords(getState(), database),
        nowMs: services.clock.now(),
      },
      scaleProgress(onProgress, 0.5, 1),
    );
}

/**
 * Saves all rows in one write, and resolves once they are stored. A rejection
 * from `onProgress` cancels it, at the latest when it reports 1.
 */
export function importRows(
  request: ImportRequest,
  onProgress: ProgressListener = ignoreProgress,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, {database, services}) => {
    assertRequestAllowed(getState(), {feature: 'import'});
    const batch = await createImportBatch(
      request,
      id => database.getRecord('entries', id),
      services.clock.now(),
      onProgress,
    );
    await onProgress(1);
    dispatch(mergeLocalRecords(batch));
    await dispatch(waitUntilSaved());
    return {
      batchId: request.preview.batchId,
      entryCount: batch.entries.length,
      dateRange: getDateSpan(batch.entries),
      ...calculateEntryTotals(batch.entries),
    };
  };
}

/** Also allowed after premium has expired. */
export function undoImport(batchId: string): AppThunk<UndoBatch> {
  return (dispatch, _getState, {database}) =>
    dispatch(saveRecords(createUndoBatch(database.listRecords(), batchId)));
}
