import {toLocalDate} from '../../domain/dates';
import {compareEntriesNewestFirst} from '../../domain/entries';
import {type Backup, serializeBackup} from '../../domain/export/backup';
import {
  type CsvContext,
  formatEntriesCsv,
} from '../../domain/export/entriesCsv';
import {
  ignoreProgress,
  type ProgressListener,
} from '../../domain/import/progress';
import type {Entry} from '../../types/records';
import {
  selectAccountsById,
  selectCategoriesById,
  selectLabelsById,
  selectLedgersById,
} from '../records/catalogSelectors';

import {mergeLocalRecords} from '../records/recordThunks';
import {waitUntilSaved} from '../storageThunks';
import type {AppThunk} from '../types';

export type CsvNames = Pick<
  CsvContext,
  'columnNames' | 'typeNames' | 'getName'
>;

export function shareEntriesCsv(
  entries: readonly Entry[],
  names: CsvNames,
  onProgress: ProgressListener = ignoreProgress,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services}) => {
    const state = getState();
    const content = await formatEntriesCsv(
      [...entries].sort(compareEntriesNewestFirst),
      {
        ...names,
        ledgersById: selectLedgersById(state),
        categoriesById: selectCategoriesById(state),
        accountsById: selectAccountsById(state),
        labelsById: selectLabelsById(state),
      },
      onProgress,
    );
    await onProgress(1);
    await services.files.shareFile({
      name: `tallyjar-entries-${toLocalDate(services.clock.now())}.csv`,
      mimeType: 'text/csv',
      content,
    });
  };
}

/** Records only: the PIN, tokens, entitlement and other preferences are not records. */
export function shareBackup(
  onProgress: ProgressListener = ignoreProgress,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {database, services}) => {
    await onProgress(1);
    const nowMs = services.clock.now();
    await services.files.shareFile({
      name: `tallyjar-backup-${toLocalDate(nowMs)}.json`,
      mimeType: 'application/json',
      content: serializeBackup(database.listRecords(), nowMs),
    });
  };
}

/** Resolves, once they are stored, with the number of records that were absent or older here. */
export function restoreBackup({records}: Backup): AppThunk<Promise<number>> {
  return async dispatch => {
    const recordCount = dispatch(mergeLocalRecords(records));
    await dispatch(waitUntilSaved());
    return recordCount;
  };
}
