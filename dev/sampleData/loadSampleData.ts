import {DEFAULT_SETTINGS} from '../../src/domain/builtInRecords';
import type {AppStore} from '../../src/store/appStore';
import {selectToday} from '../../src/store/clockSlice';
import {saveRecords} from '../../src/store/records/recordThunks';
import {loadStoredData, waitUntilSaved} from '../../src/store/storageThunks';
import {completeOnboarding} from '../../src/store/syncedSettings';
import {createSampleAssets} from './assets';
import {createSampleBookkeeping} from './bookkeeping';
import {createSamplePlans} from './plans';

/** Adds a year of one household's records, ending today. The ids are fixed, so loading twice adds nothing. */
export async function loadSampleData(store: AppStore): Promise<void> {
  await store.dispatch(loadStoredData());
  const today = selectToday(store.getState());
  store.dispatch(completeOnboarding(DEFAULT_SETTINGS));
  store.dispatch(
    saveRecords({
      ...createSampleAssets(today),
      ...createSampleBookkeeping(today),
      ...createSamplePlans(today),
    }),
  );
  await store.dispatch(waitUntilSaved());
}
