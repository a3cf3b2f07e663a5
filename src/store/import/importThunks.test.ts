import {
  createAccount,
  createCategory,
  createEntry,
} from '../../../test/factories';
import {importFile, previewFile} from '../../../test/importFile';
import {openStore, reopenStore} from '../../../test/openStore';
import {ignoreProgress} from '../../domain/import/progress';
import {omitDeleted} from '../../domain/records';
import {zEntry} from '../../types/api/zod.gen';
import {selectBalances} from '../assets/balanceSelectors';
import {
  selectAccounts,
  selectCategoriesById,
  selectLabels,
} from '../records/catalogSelectors';
import {saveRecords} from '../records/recordThunks';
import {importRows, undoImport} from './importThunks';

const createBill = (...rows) => ['Date,Note,Amount', ...rows].join('\n');
const FARE = '2027-03-04,Fare,-2.90';
const FARES = createBill(FARE, FARE);

const listStoredEntries = store =>
  Object.values(store.getState().records.entries).flat();
const listEntries = store => omitDeleted(listStoredEntries(store));
const listStatuses = async (store, text) =>
  (await previewFile(store, text)).rows.map(({status}) => status);
const openPremiumStore = async records =>
  (await openStore({isPremium: true, records})).store;

function importAllRows(store, preview, onProgress = ignoreProgress) {
  return store.dispatch(
    importRows(
      {preview, rows: preview.rows, affectsBalance: false},
      onProgress,
    ),
  );
}

describe('duplicates', () => {
  it('imports two equal fares under ids that later releases must keep', async () => {
    const store = await openPremiumStore();

    await importFile(store, FARES);

    expect(
      listEntries(store).map(({id, updatedAt}) => [id, updatedAt]),
    ).toEqual([
      ['6ca86bc7268fcdcda7802cb2:0', 0],
      ['6ca86bc7268fcdcda7802cb2:1', 0],
    ]);
  });

  it('adds nothing when the file is imported again', async () => {
    const store = await openPremiumStore();
    await importFile(store, FARES);

    expect((await importFile(store, FARES)).entryCount).toBe(0);
  });

  it('tells apart notes that differ only after 200 characters', async () => {
    const store = await openPremiumStore();
    await importFile(store, createBill(`2027-03-04,${'x'.repeat(200)}a,-1`));

    expect(
      await listStatuses(
        store,
        createBill(`2027-03-04,${'x'.repeat(200)}b,-1`),
      ),
    ).toEqual(['new']);
  });

  it('tells a refund from its purchase', async () => {
    const store = await openPremiumStore();
    await importFile(store, FARES);

    expect(
      await listStatuses(store, createBill('2027-03-04,Fare,2.90', FARE)),
    ).toEqual(['new', 'duplicate']);
  });

  it('recognises a row whose entry was edited or deleted', async () => {
    const store = await openPremiumStore();
    await importFile(store, FARES);
    const [first, second] = listEntries(store);
    store.dispatch(
      saveRecords({
        entries: [
          {...first, amount: '3.00'},
          {...second, deleted: true},
        ],
      }),
    );

    expect(await listStatuses(store, FARES)).toEqual(['duplicate', 'deleted']);
  });

  it('gives a selected duplicate the next free occurrence index', async () => {
    const store = await openPremiumStore();
    await importFile(store, createBill(FARE));

    await importAllRows(store, await previewFile(store, FARES));

    expect(
      listEntries(store)
        .map(({id}) => id.split(':')[1])
        .sort(),
    ).toEqual(['0', '1', '2']);
  });

  it.each([
    ['three days before', {occurredAt: '2027-03-01T23:00:00'}, true],
    [
      'three days after',
      {occurredAt: '2027-03-07T23:00:00', source: 'auto'},
      true,
    ],
    [
      'as a transfer',
      {type: 'transfer', categoryId: null, toAccountId: 'cash'},
      true,
    ],
    ['four days after', {occurredAt: '2027-03-08T00:00:00'}, false],
    ['in another account', {accountId: 'cash'}, false],
    ['as income', {type: 'income'}, false],
    ['by another import', {source: 'import'}, false],
  ])(
    'an equal amount recorded %s: %j flags the row: %s',
    async (_, fields, isFlagged) => {
      const entry = createEntry({
        amount: '2.90',
        accountId: 'bank',
        occurredAt: '2027-03-04T12:00:00',
        ...fields,
      });
      const store = await openPremiumStore({entries: [entry]});

      const {rows} = await previewFile(store, createBill(FARE), {
        accountId: 'bank',
      });

      expect(rows[0].similarEntry !== null).toBe(isFlagged);
    },
  );
});

describe('saving', () => {
  it.each([
    [true, '94.20'],
    [false, '100.00'],
  ])(
    'with affectsBalance=%s leaves a balance of %s',
    async (affectsBalance, expected) => {
      const store = await openPremiumStore({
        accounts: [createAccount({id: 'bank', openingBalance: '100.00'})],
      });

      await importFile(store, FARES, {accountId: 'bank', affectsBalance});

      expect(selectBalances(store.getState()).get('bank')).toBe(expected);
    },
  );

  it('stores a large import in one write', async () => {
    const device = await openStore({isPremium: true});
    const writeCount = device.services.storage.writes.length;

    await importFile(device.store, createBill(...Array(1200).fill(FARE)));

    expect(device.services.storage.writes).toHaveLength(writeCount + 1);
    expect(listEntries((await reopenStore(device)).store)).toHaveLength(1200);
  });

  it('saves nothing when cancelled at the last moment', async () => {
    const store = await openPremiumStore();
    const cancelAtEnd = async fraction => {
      if (fraction === 1) {
        throw new Error('cancelled');
      }
    };

    await expect(
      importAllRows(store, await previewFile(store, FARES), cancelAtEnd),
    ).rejects.toThrow('cancelled');
    expect(listStoredEntries(store)).toEqual([]);
  });

  it('stores a long note with control characters as a record that the server accepts', async () => {
    const store = await openPremiumStore();

    await importFile(
      store,
      createBill(`2027-03-04,"a\tb\n${'🥐'.repeat(300)}",-1`),
    );

    expect(zEntry.parse(listEntries(store)[0]).note).toBe(
      `a b ${'🥐'.repeat(196)}`,
    );
  });

  it('needs premium', async () => {
    const {store} = await openStore();

    await expect(importFile(store, FARES)).rejects.toMatchObject({
      name: 'PremiumRequiredError',
    });
  });
});

describe('undo', () => {
  const NAMED_BILL =
    'Date,Payee,Category,Account,Amount\n2027-03-04,Hollowmere,Books,Visa,-9';

  it('makes the rows new again, and importable', async () => {
    const store = await openPremiumStore();
    store.dispatch(undoImport((await importFile(store, FARES)).batchId));

    expect(listEntries(store)).toEqual([]);
    expect((await importFile(store, FARES)).entryCount).toBe(2);
    expect(listEntries(store)).toHaveLength(2);
  });

  it('removes the records that the import created, unless another entry uses them', async () => {
    const store = await openPremiumStore();
    const {batchId} = await importFile(store, NAMED_BILL);
    store.dispatch(
      saveRecords({
        entries: [createEntry({accountId: listEntries(store)[0].accountId})],
      }),
    );

    store.dispatch(undoImport(batchId));

    expect(selectLabels(store.getState())).toEqual([]);
    expect(selectAccounts(store.getState())).toMatchObject([{name: 'Visa'}]);
  });
});

describe('categories', () => {
  async function importCategory(store, row, destination) {
    const {batchId} = await importFile(
      store,
      `Date,Payee,Category,Amount\n2027-03-04,${row},-9`,
      destination,
    );
    const {categoryId} = listEntries(store).find(
      entry => entry.importBatchId === batchId,
    );
    return selectCategoriesById(store.getState()).get(categoryId);
  }

  it.each([
    ['COFFEE', 'coffee'],
    ['Pets', 'category.expense.pets'],
    ['餐饮美食', 'category.expense.food'],
    ['', 'category.expense.other'],
  ])('the name "%s" selects %s', async (name, id) => {
    const store = await openPremiumStore({
      categories: [createCategory({id: 'coffee'})],
    });

    expect((await importCategory(store, `Shop,${name}`)).id).toBe(id);
  });

  it('an unknown name creates a category', async () => {
    expect(
      await importCategory(await openPremiumStore(), 'Shop,Books'),
    ).toMatchObject({name: 'Books', type: 'expense'});
  });

  it("a row without a usable name takes the payee's latest category", async () => {
    const store = await openPremiumStore({
      entries: [
        createEntry({
          note: 'QUILLBY 02/14',
          categoryId: 'category.expense.groceries',
          occurredAt: '2027-02-14T12:00:00',
        }),
        createEntry({note: 'QUILLBY 01/02', occurredAt: '2027-01-02T12:00:00'}),
      ],
    });

    const category = await importCategory(store, 'Quillby 03/04,Books', {
      createsCategories: false,
    });

    expect(category.id).toBe('category.expense.groceries');
  });
});
