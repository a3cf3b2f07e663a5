import fc from 'fast-check';
import {groupBy, mapValues, times} from 'lodash-es';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createFakeStorage} from '../../dev/fakes/storage';
import {createEntry} from '../../test/factories';
import {listDatabaseRecords, openStore} from '../../test/openStore';
import {createAppStore} from './appStore';
import {selectEntryMonths, selectMonthEntries} from './records/entrySelectors';
import {mergeServerRecords, saveRecords} from './records/recordThunks';
import {
  eraseLocalData,
  loadStoredData,
  waitUntilIndexed,
  waitUntilSaved,
} from './storageThunks';

const MONTHS = ['2027-01', '2027-02', '2027-03'];
const ENTRIES_PER_MONTH = 500;
const createEntryIn = month =>
  createEntry({occurredAt: `${month}-05T12:00:00`});
// Interleaved months, which saving sorts into one chunk each.
const entries = times(MONTHS.length * ENTRIES_PER_MONTH, index =>
  createEntryIn(MONTHS[index % MONTHS.length]),
);

let storedValues;

beforeAll(async () => {
  const {services} = await openStore({records: {entries}});
  storedValues = Object.fromEntries(services.storage.values);
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** No step of decoding runs until the test advances the timers. */
async function launchStore(changedValues = {}) {
  const storage = createFakeStorage({...storedValues, ...changedValues});
  const store = createAppStore(createFakeServices({storage}));
  await store.dispatch(loadStoredData());
  await store.dispatch(waitUntilSaved());
  storage.writes.length = 0;
  return {store, storage};
}

// Decoding January's chunk throws, so a test that passes has not decoded it.
const launchWithCorruptJanuary = () => launchStore({'entries/0': '{'});
const getStatus = store => store.getState().storage.status;

describe('without decoding other months, a launch', () => {
  it.each(['2027-02', '2027-03'])('lists the entries of %s', async month => {
    const {store} = await launchWithCorruptJanuary();
    expect(selectMonthEntries(store.getState(), month)).toHaveLength(500);
  });

  it('lists all months', async () => {
    const {store} = await launchWithCorruptJanuary();
    expect(selectEntryMonths(store.getState())).toEqual([
      '2027-03',
      '2027-02',
      '2027-01',
    ]);
  });

  it('counts the pending records', async () => {
    const {store} = await launchWithCorruptJanuary();
    expect(store.getState().sync.pendingCount).toBe(1500);
  });
});

it('keeps each month equal to its records, whether it is read before or after an edit', async () => {
  const month = fc.constantFrom('2026-12', ...MONTHS);
  const sortIds = records => records.map(({id}) => id).sort();
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(MONTHS),
      fc.nat(entries.length),
      month,
      async (readMonths, index, targetMonth) => {
        const {store} = await launchStore();
        readMonths.forEach(key => selectMonthEntries(store.getState(), key));
        const entry = createEntryIn(targetMonth);

        store.dispatch(
          saveRecords({
            entries: [{...entry, id: entries[index]?.id ?? entry.id}],
          }),
        );

        const expected = groupBy(
          listDatabaseRecords({store}).entries,
          ({occurredAt}) => occurredAt.slice(0, 7),
        );
        expect(mapValues(store.getState().records.entries, sortIds)).toEqual(
          mapValues(expected, sortIds),
        );
      },
    ),
    {seed: 1, numRuns: 25},
  );
});

it('lists an entry that moved to an older month after a restart', async () => {
  const {store, storage} = await launchStore();
  const movedEntry = {...entries[2], occurredAt: '2020-06-01T00:00:00'};
  store.dispatch(saveRecords({entries: [movedEntry]}));
  await store.dispatch(waitUntilSaved());

  const restarted = await launchStore(Object.fromEntries(storage.values));

  expect(
    selectMonthEntries(restarted.store.getState(), '2020-06'),
  ).toMatchObject([{id: movedEntry.id}]);
});

describe('a corrupt older chunk', () => {
  it('is reported without anything reading it', async () => {
    const {store} = await launchWithCorruptJanuary();
    await jest.runAllTimersAsync();
    expect(getStatus(store)).toBe('corrupt');
    expect(await store.dispatch(waitUntilIndexed())).toBe(false);
  });

  it('never reads as an empty month', async () => {
    const {store} = await launchWithCorruptJanuary();
    const selectJanuary = () => selectMonthEntries(store.getState(), '2027-01');
    expect(selectJanuary).toThrow('key=entries/0');
    expect(selectJanuary).toThrow('key=entries/0');
  });

  it('keeps a pulled page from advancing the stored cursor', async () => {
    const {store, storage} = await launchWithCorruptJanuary();

    expect(() =>
      store.dispatch((dispatch, _, {database}) => {
        database.updateCheckpoint({cursor: 9});
        dispatch(mergeServerRecords({entries: [createEntry()]}));
      }),
    ).toThrow('key=entries/0');
    await jest.runAllTimersAsync();

    expect(storage.writes).toEqual([]);
  });

  it('fails a retry before the app opens', async () => {
    const {store} = await launchWithCorruptJanuary();
    await jest.runAllTimersAsync();
    await store.dispatch(loadStoredData());
    expect(getStatus(store)).toBe('corrupt');
  });

  it('opens on a retry when the value is readable again', async () => {
    const {store, storage} = await launchWithCorruptJanuary();
    await jest.runAllTimersAsync();
    storage.values.set('entries/0', storedValues['entries/0']);

    await store.dispatch(loadStoredData());

    expect(selectMonthEntries(store.getState(), '2027-01')).toHaveLength(500);
  });

  it('is not reported after the data was erased', async () => {
    const {store} = await launchWithCorruptJanuary();
    await store.dispatch(eraseLocalData());
    await jest.runAllTimersAsync();
    expect(getStatus(store)).toBe('ready');
  });
});
