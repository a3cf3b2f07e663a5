import {range} from 'lodash-es';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {createEntry} from '../../../test/factories';
import {readStoredData} from './readStoredData';
import {RecordDatabase} from './RecordDatabase';

const ENTRY_COUNT = 5200;

async function openDatabase(storage) {
  const listeners = {onWriteFailed: jest.fn(), onWriteRecovered: jest.fn()};
  const database = new RecordDatabase(storage, listeners);
  database.open(await readStoredData(storage));
  return database;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([0, 1, 3])(
  'replaces and appends records after %d steps of indexing',
  async stepCount => {
    const storage = createFakeStorage();
    const entries = range(ENTRY_COUNT).map(() => createEntry());
    const firstDatabase = await openDatabase(storage);
    firstDatabase.putRecords({entries}, {isPending: false});
    await firstDatabase.writeQueue.flush();
    const database = await openDatabase(storage);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      await jest.advanceTimersToNextTimerAsync();
    }
    const editedEntry = {...entries[0], note: 'Edited'};
    const newEntry = createEntry();

    database.putRecords({entries: [newEntry, editedEntry]}, {isPending: true});
    await jest.runAllTimersAsync();

    const storedEntries = database.listRecords().entries;
    expect(storedEntries).toHaveLength(ENTRY_COUNT + 1);
    expect(storedEntries[0]).toBe(editedEntry);
    expect(database.getRecord('entries', newEntry.id)).toBe(newEntry);
  },
);
