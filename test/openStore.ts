import {
  createFakeServices,
  type FakeServices,
} from '../dev/fakes/createFakeServices';
import {type AppStore, getAppStore} from '../src/store/appStore';
import {
  type Preferences,
  preferencesChanged,
} from '../src/store/preferencesSlice';
import {saveRecords} from '../src/store/records/recordThunks';
import {loadStoredData, waitUntilSaved} from '../src/store/storageThunks';
import type {RecordBatch, RecordSet} from '../src/types/records';
import {PRODUCT_IDS} from '../src/services/types';

export interface StoreOptions {
  services?: FakeServices;
  records?: RecordBatch;
  preferences?: Partial<Preferences>;
  /** Buys the one-time product from the fake store. */
  isPremium?: boolean;
}

export interface TestDevice {
  store: AppStore;
  services: FakeServices;
}

/** Loads a store on fake services, and stores the given data in it. */
export async function openStore({
  services = createFakeServices({}),
  records = {},
  preferences,
  isPremium = false,
}: StoreOptions = {}): Promise<TestDevice> {
  const store = getAppStore(services);
  await store.dispatch(loadStoredData());
  store.dispatch(saveRecords(records));
  if (preferences) {
    store.dispatch(preferencesChanged(preferences));
  }
  if (isPremium) {
    await services.billing.purchase(PRODUCT_IDS.lifetime);
    store.dispatch(
      preferencesChanged({
        storeEntitlement: {premiumUntil: null, lifetime: true},
      }),
    );
  }
  await store.dispatch(waitUntilSaved());
  return {store, services};
}

/** A new process on the same phone, after everything was written. */
export async function reopenStore({
  store,
  services,
}: TestDevice): Promise<TestDevice> {
  await store.dispatch(waitUntilSaved());
  return openStore({services: {...services}});
}

/** Deleted records included. */
export function listDatabaseRecords({
  store,
}: Pick<TestDevice, 'store'>): RecordSet {
  return store.dispatch((_dispatch, _getState, {database}) =>
    database.listRecords(),
  );
}
