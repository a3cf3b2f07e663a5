import {times} from 'lodash-es';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createFakeStorage} from '../../dev/fakes/storage';
import {buildRecordSet} from '../../src/domain/records';
import {moveEntries} from '../../src/store/entries/entryThunks';
import {restoreBackup, shareBackup} from '../../src/store/export/exportThunks';
import {addPlan} from '../../src/store/plans/planThunks';
import {saveRecords} from '../../src/store/records/recordThunks';
import {retryWrite, waitUntilSaved} from '../../src/store/storageThunks';
import {createAccount, createEntry} from '../factories';
import {importFile} from '../importFile';
import {openStore, listDatabaseRecords} from '../openStore';

// Each action spans several chunks.
const RECORD_COUNT = 1200;
const entries = times(RECORD_COUNT, () => createEntry());
const statement = [
  'Date,Description,Amount',
  ...times(RECORD_COUNT, index => `2027-02-20,Shop ${index},-1.50`),
].join('\n');
const backupRecords = {
  ...buildRecordSet(() => []),
  accounts: [createAccount()],
  entries: times(RECORD_COUNT, () => createEntry()),
};
const planDraft = {
  name: 'Car',
  icon: 'car-outline',
  color: 'blue',
  startDate: '2027-03-12',
  baseAmount: '1.00',
  target: null,
  deadline: null,
  amounts: Array(RECORD_COUNT).fill('1.00'),
};

/** The records that a new process finds in storage that holds `values`. */
async function reopenValues(values) {
  const services = createFakeServices({storage: createFakeStorage(values)});
  return listDatabaseRecords(await openStore({services}));
}

it.each([
  [
    'an edit of many entries',
    store =>
      store.dispatch(
        moveEntries(
          entries.map(({id}) => id),
          'ledger.work',
        ),
      ),
  ],
  ['a new plan', store => store.dispatch(addPlan('fixed', planDraft))],
  ['an import', store => importFile(store, statement)],
  [
    'a restore',
    store =>
      store.dispatch(restoreBackup({exportedAt: 0, records: backupRecords})),
  ],
])(
  'reopens with %s whole or absent, after a kill between any two writes',
  async (_name, runAction) => {
    const {store, services} = await openStore({
      records: {entries},
      isPremium: true,
    });
    const values = Object.fromEntries(services.storage.values);
    const recordsBefore = listDatabaseRecords({store});
    services.storage.writes.length = 0;
    await runAction(store);
    await store.dispatch(waitUntilSaved());

    const reopenedRecords = [await reopenValues(values)];
    for (const batch of services.storage.writes) {
      reopenedRecords.push(await reopenValues(Object.assign(values, batch)));
    }

    const distinctStates = new Set(
      reopenedRecords.map(records => JSON.stringify(records)),
    );
    expect([...distinctStates].map(state => JSON.parse(state))).toEqual([
      recordsBefore,
      listDatabaseRecords({store}),
    ]);
  },
);

it('exports the unsaved changes too while storage is full', async () => {
  const {store, services} = await openStore({
    records: {entries: [createEntry({note: 'Stored'})]},
  });
  services.storage.capacity = 0;
  store.dispatch(saveRecords({entries: [createEntry({note: 'Unsaved'})]}));

  await store.dispatch(shareBackup());

  const {records} = JSON.parse(services.files.sharedFiles[0].content);
  expect(records.entries.map(({note}) => note)).toEqual(['Stored', 'Unsaved']);
  services.storage.capacity = Infinity;
  store.dispatch(retryWrite());
});
