import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createAccount, createEntry} from '../../test/factories';
import {openStore, reopenStore} from '../../test/openStore';
import {createAppStore} from './appStore';
import {WRITE_RETRY_DELAY_MS} from './persistence/WriteQueue';
import {preferencesChanged} from './preferencesSlice';
import {selectMonthEntries} from './records/entrySelectors';
import {saveRecords} from './records/recordThunks';
import {
  eraseLocalData,
  loadStoredData,
  retryWrite,
  waitUntilSaved,
} from './storageThunks';

const listNotes = store =>
  selectMonthEntries(store.getState(), '2027-03').map(entry => entry.note);

async function openWithOneEntry() {
  return openStore({
    records: {entries: [createEntry({note: 'Lunch'})]},
    preferences: {theme: 'dark'},
  });
}

async function loadNewStore(services) {
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  return store;
}

const waitForWriteAttempt = () => new Promise(resolve => setImmediate(resolve));

afterEach(() => jest.useRealTimers());

describe('a restart', () => {
  it('keeps records', async () => {
    const {store} = await reopenStore(await openWithOneEntry());
    expect(listNotes(store)).toEqual(['Lunch']);
  });

  it('keeps preferences', async () => {
    const {store} = await reopenStore(await openWithOneEntry());
    expect(store.getState().preferences.theme).toBe('dark');
  });
});

describe('a failed read', () => {
  it('overwrites nothing', async () => {
    const {services} = await openWithOneEntry();
    const expectedValues = new Map(services.storage.values);
    services.storage.readError = new Error('disk I/O error');
    const store = await loadNewStore(services);

    store.dispatch(preferencesChanged({theme: 'light'}));
    await store.dispatch(waitUntilSaved());

    expect(store.getState().storage.status).toBe('unreadable');
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('refuses record writes', async () => {
    const services = createFakeServices();
    services.storage.readError = new Error('disk I/O error');
    const store = await loadNewStore(services);
    expect(() =>
      store.dispatch(saveRecords({entries: [createEntry()]})),
    ).toThrow('not open');
  });

  it('loads the data on a retry', async () => {
    const {services} = await openWithOneEntry();
    services.storage.readError = new Error('disk I/O error');
    const store = await loadNewStore(services);

    services.storage.readError = null;
    await store.dispatch(loadStoredData());

    expect(listNotes(store)).toEqual(['Lunch']);
  });

  it.each(['entries/0', 'manifest', 'persist:preferences'])(
    'reports a truncated value of %s as corrupt',
    async key => {
      const {services} = await openWithOneEntry();
      services.storage.values.set(
        key,
        services.storage.values.get(key).slice(0, 20),
      );
      const store = await loadNewStore(services);
      expect(store.getState().storage.status).toBe('corrupt');
    },
  );

  it.each(['entries/0', 'manifest'])(
    'reports a missing %s as corrupt',
    async key => {
      const {services} = await openWithOneEntry();
      services.storage.values.delete(key);
      const store = await loadNewStore(services);
      expect(store.getState().storage.status).toBe('corrupt');
    },
  );

  it('refuses a newer format version untouched', async () => {
    const {services} = await openWithOneEntry();
    services.storage.values.set('manifest', '{"formatVersion":999}');
    const writeCount = services.storage.writes.length;

    const store = await loadNewStore(services);

    expect(store.getState().storage.status).toBe('newerFormat');
    expect(services.storage.writes).toHaveLength(writeCount);
  });
});

describe('a failed write', () => {
  async function failToWriteEntry() {
    const device = await openStore();
    jest.useFakeTimers({doNotFake: ['setImmediate']});
    device.services.storage.writeError = new Error('database or disk is full');
    device.store.dispatch(
      saveRecords({entries: [createEntry({note: 'Taxi'})]}),
    );
    await waitForWriteAttempt();
    return device;
  }

  it('is reported', async () => {
    const {store} = await failToWriteEntry();
    expect(store.getState().storage.hasWriteFailed).toBe(true);
  });

  it('does not count as saved', async () => {
    const {store} = await failToWriteEntry();
    const onSaved = jest.fn();
    store.dispatch(waitUntilSaved()).then(onSaved);
    await jest.advanceTimersByTimeAsync(2 * WRITE_RETRY_DELAY_MS);
    expect(onSaved).not.toHaveBeenCalled();
  });

  it('is retried after a delay', async () => {
    const {store, services} = await failToWriteEntry();
    services.storage.writeError = null;

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(store.getState().storage.hasWriteFailed).toBe(false);
    expect(listNotes(await loadNewStore(services))).toEqual(['Taxi']);
  });

  it('is retried at once on request', async () => {
    const {store, services} = await failToWriteEntry();
    services.storage.writeError = null;

    store.dispatch(retryWrite());
    await waitForWriteAttempt();

    expect(listNotes(await loadNewStore(services))).toEqual(['Taxi']);
  });
});

describe('writes', () => {
  it('store one action in one batch', async () => {
    const {store, services} = await openStore();
    services.storage.writes.length = 0;

    store.dispatch(saveRecords({accounts: [createAccount()]}));
    store.dispatch(saveRecords({entries: [createEntry()]}));
    await store.dispatch(waitUntilSaved());

    expect(
      services.storage.writes.map(batch => Object.keys(batch).sort()),
    ).toEqual([['accounts/0', 'entries/0', 'manifest']]);
  });

  it('rewrite only the chunk of an edited record', async () => {
    const entries = Array.from({length: 1200}, () => createEntry());
    const {store, services} = await openStore({records: {entries}});

    store.dispatch(saveRecords({entries: [{...entries[600], note: 'Edited'}]}));
    await store.dispatch(waitUntilSaved());

    expect(Object.keys(services.storage.writes.at(-1)).sort()).toEqual([
      'entries/1',
      'manifest',
    ]);
  });

  it('leave the manifest alone when a preference changes', async () => {
    const {store, services} = await openWithOneEntry();

    store.dispatch(preferencesChanged({theme: 'light'}));
    await store.dispatch(waitUntilSaved());

    expect(Object.keys(services.storage.writes.at(-1))).toEqual([
      'persist:preferences',
    ]);
  });

  it('keep every value under 1 MB with 20,000 entries of the longest notes', async () => {
    const id = 'x'.repeat(80);
    const entries = Array.from({length: 20_000}, () =>
      createEntry({
        note: '🫙'.repeat(200),
        accountId: id,
        labelIds: [id, id, id],
        importHash: id,
      }),
    );
    const {services} = await openStore({records: {entries}});

    const byteCounts = [...services.storage.values.values()].map(value =>
      Buffer.byteLength(value),
    );

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});

describe('erasing', () => {
  it('removes records and preferences for good', async () => {
    const device = await openWithOneEntry();
    await device.store.dispatch(eraseLocalData());

    const {store} = await reopenStore(device);

    expect(listNotes(store)).toEqual([]);
    expect(store.getState().preferences.theme).toBe('system');
  });

  it('keeps the data and the PIN when storage cannot be cleared', async () => {
    const {store, services} = await openWithOneEntry();
    services.secureStorage.values.set('pinHash', 'hash');
    services.storage.writeError = new Error('disk I/O error');

    await store.dispatch(eraseLocalData());

    expect(store.getState().storage.hasEraseFailed).toBe(true);
    expect(listNotes(store)).toEqual(['Lunch']);
    expect(services.secureStorage.values.get('pinHash')).toBe('hash');
  });
});

it('clears keychain items left by an earlier install', async () => {
  const services = createFakeServices();
  services.secureStorage.values.set('pinHash', 'stale');
  await loadNewStore(services);
  expect(services.secureStorage.values.size).toBe(0);
});
