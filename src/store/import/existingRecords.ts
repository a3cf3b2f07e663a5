import {get} from 'lodash-es';

import type {ExistingRecords} from '../../domain/import/preview/types';
import {omitDeleted} from '../../domain/records';
import {builtIns as englishNames} from '../../i18n/en/builtIns';
import {builtIns as chineseNames} from '../../i18n/zh-Hans/builtIns';
import type {Category, Entry, Ledger} from '../../types/records';
import type {RecordDatabase} from '../persistence/RecordDatabase';
import {
  selectAccounts,
  selectAllCategories,
  selectLabels,
  selectLedgers,
} from '../records/catalogSelectors';
import {
  getLiveEntries,
  listEntriesInRange,
  selectEntryMonths,
} from '../records/entrySelectors';
import {getPartition} from '../records/partitionSelectors';
import type {RootState} from '../types';

// Category suggestions come from about this many entries, however long the history is.
const RECENT_ENTRY_COUNT = 5_000;

/** A file may have been exported in another language than the app's current one. */
function listNames({id, name}: Ledger | Category): string[] {
  return name === null
    ? [englishNames, chineseNames].map(names => get(names, id, ''))
    : [name];
}

function listRecentEntries(state: RootState): Entry[] {
  const partitions: (readonly Entry[])[] = [];
  let entryCount = 0;
  for (const month of selectEntryMonths(state)) {
    if (entryCount >= RECENT_ENTRY_COUNT) {
      break;
    }
    const entries = getLiveEntries(getPartition(state.records.entries, month));
    partitions.push(entries);
    entryCount += entries.length;
  }
  return partitions.flat();
}

export function getExistingRecords(
  state: RootState,
  database: RecordDatabase,
): ExistingRecords {
  return {
    catalog: {
      ledgers: selectLedgers(state),
      categories: omitDeleted(selectAllCategories(state)),
      accounts: selectAccounts(state),
      labels: selectLabels(state),
    },
    listNames,
    getEntry: id => database.getRecord('entries', id),
    listEntries: range => listEntriesInRange(state.records.entries, range),
    recentEntries: listRecentEntries(state),
  };
}
