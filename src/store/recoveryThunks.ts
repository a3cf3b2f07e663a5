import {toLocalDate} from '../domain/dates';
import {serializeBackup} from '../domain/export/backup';
import {
  readSalvageableValues,
  salvageRecords,
} from './persistence/readStoredData';
import type {StoredValues} from './persistence/storageFormat';
import type {AppThunk} from './types';

function shareSalvagedValues(
  fileNamePrefix: string,
  serialize: (values: StoredValues, nowMs: number) => string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    const nowMs = services.clock.now();
    await services.files.shareFile({
      name: `${fileNamePrefix}-${toLocalDate(nowMs)}.json`,
      mimeType: 'application/json',
      content: serialize(await readSalvageableValues(services.storage), nowMs),
    });
  };
}

/** Shares the records of every intact chunk as a backup file. */
export function shareSalvagedBackup(): AppThunk<Promise<void>> {
  return shareSalvagedValues('tallyjar-recovered', (values, nowMs) =>
    serializeBackup(salvageRecords(values), nowMs),
  );
}

/** Shares every readable value as it is stored, for repair by hand. */
export function shareRawData(): AppThunk<Promise<void>> {
  return shareSalvagedValues('tallyjar-raw-data', values =>
    JSON.stringify(values),
  );
}
