import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createFakeStorage} from '../../../dev/fakes/storage';
import version1Values from '../../../test/fixtures/storage/version1.json';
import version2Values from '../../../test/fixtures/storage/version2.json';
import {listDatabaseRecords, openStore} from '../../../test/openStore';
import {createAppStore} from '../appStore';
import {shareSalvagedBackup} from '../recoveryThunks';
import {loadStoredData, retryWrite, waitUntilSaved} from '../storageThunks';
import {migrateValues, MIGRATIONS} from './migrations';

const createServices = values =>
  createFakeServices({storage: createFakeStorage(values)});

async function loadStore(services) {
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  return store;
}

it('applies the migrations in order', () => {
  const appendText = text => values => ({key: values.key + text});
  const migrations = [...MIGRATIONS, appendText('b'), appendText('c')];
  expect(migrateValues({...version1Values, key: 'a'}, migrations).key).toBe(
    'abc',
  );
});

it('changes nothing in data of the current version', () => {
  expect(migrateValues(version2Values, MIGRATIONS)).toEqual({});
});

describe('opening version 1', () => {
  it('stores the manifest of version 2', async () => {
    const {services} = await openStore({
      services: createServices(version1Values),
    });
    expect(JSON.parse(services.storage.values.get('manifest'))).toEqual(
      JSON.parse(version2Values.manifest),
    );
  });

  it('reopens whole after a kill before or after any write', async () => {
    const {store, services} = await openStore({
      services: createServices(version1Values),
    });
    const values = {...version1Values};

    for (const batch of [{}, ...services.storage.writes]) {
      const device = await openStore({
        services: createServices(Object.assign(values, batch)),
      });
      expect(listDatabaseRecords(device)).toEqual(listDatabaseRecords({store}));
    }
  });

  it('succeeds while storage is full', async () => {
    const services = createServices(version1Values);
    services.storage.capacity = 0;

    const store = await loadStore(services);

    expect(store.getState().storage).toMatchObject({
      status: 'ready',
      hasWriteFailed: true,
    });
    services.storage.capacity = Infinity;
    store.dispatch(retryWrite());
    await store.dispatch(waitUntilSaved());
  });

  describe('with a corrupt chunk', () => {
    const corruptValues = {...version1Values, 'labels/0': '{'};

    it('writes nothing', async () => {
      const services = createServices(corruptValues);
      const store = await loadStore(services);
      expect(store.getState().storage.status).toBe('corrupt');
      expect(services.storage.writes).toEqual([]);
    });

    it('can export the other chunks', async () => {
      const services = createServices(corruptValues);
      await (await loadStore(services)).dispatch(shareSalvagedBackup());
      const {records} = JSON.parse(services.files.sharedFiles[0].content);
      expect(records.entries).toHaveLength(3);
    });
  });
});
