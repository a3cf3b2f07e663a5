import type {AppStore} from '../src/store/appStore';
import {saveRecords} from '../src/store/records/recordThunks';
import {
  selectSyncStatus,
  type SyncStatus,
} from '../src/store/sync/syncSelectors';
import {syncRecords} from '../src/store/sync/syncThunks';
import type {Entry} from '../src/types/records';
import {createEntry} from './factories';
import type {TestDevice} from './openStore';

interface HasStore {
  store: AppStore;
}

export function createEntries(entryCount: number): Entry[] {
  return Array.from({length: entryCount}, () => createEntry());
}

export function saveEntry({store}: HasStore, fields?: Partial<Entry>): void {
  store.dispatch(saveRecords({entries: [createEntry(fields)]}));
}

/** Deleted entries included. */
export function listEntries({store}: HasStore): Entry[] {
  return Object.values(store.getState().records.entries).flat();
}

export function getSyncStatus({store}: HasStore): SyncStatus {
  return selectSyncStatus(store.getState());
}

export function getPendingCount({store}: HasStore): number {
  return store.getState().sync.pendingCount;
}

export async function syncInOrder(...devices: HasStore[]): Promise<void> {
  for (const {store} of devices) {
    await store.dispatch(syncRecords());
  }
}

/** Returns the paths requested since the last call. */
export function takeRequestPaths({services}: TestDevice): string[] {
  return services.network.requestUrls
    .splice(0)
    .map(url => new URL(url).pathname);
}
