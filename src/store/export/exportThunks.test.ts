import {readFileSync} from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import {
  createAccount,
  createCategory,
  createEntry,
  createLabel,
  createLedger,
  createPlan,
} from '../../../test/factories';
import {importFile} from '../../../test/importFile';
import {openStore, listDatabaseRecords} from '../../../test/openStore';
import {parseBackup} from '../../domain/export/backup';
import {getExportRange} from '../../domain/export/periods';
import {fromCents} from '../../domain/money';
import {MAX_NOTE_LENGTH, sanitizeText} from '../../domain/text';
import {createFormatter} from '../../i18n/createFormatter';
import {createI18n} from '../../i18n/createI18n';
import {saveRecords} from '../records/recordThunks';
import {selectExportedEntries} from './exportSelectors';
import {restoreBackup, shareBackup, shareEntriesCsv} from './exportThunks';

const PROPERTY_OPTIONS = {seed: 10, numRuns: 40};
const VERSION_1_BACKUP = readFileSync(
  path.join(__dirname, '../../../test/fixtures/backup/version1.json'),
  'utf8',
);

const CATALOG = {
  accounts: [
    createAccount({id: 'bank'}),
    createAccount({id: 'cash', name: '=Cash'}),
  ],
  ledgers: [createLedger({id: 'wedding'})],
  categories: [
    createCategory({id: 'coffee', parentId: 'category.expense.food'}),
    createCategory({id: 'dining', name: 'Dining'}),
  ],
  labels: [
    createLabel({id: 'sam'}),
    createLabel({id: 'shop', kind: 'merchant', name: '7-11'}),
  ],
};

const noteArbitrary = fc
  .oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom(
      '',
      '=1+1',
      "'=1",
      '-',
      '/',
      '+44',
      'a,"b";c',
      'Total',
      'Opening balance',
      'Refund',
      '12',
    ),
  )
  .map(text => sanitizeText(text, MAX_NOTE_LENGTH));
const entryArbitrary = fc
  .tuple(
    fc.record({
      amount: fc.integer({min: 1, max: 99_999_999_999}).map(fromCents),
      occurredAt: fc
        .date({
          min: new Date('1990-01-01'),
          max: new Date('2050-01-01'),
          noInvalidDate: true,
        })
        .map(date => date.toISOString().slice(0, 19)),
      note: noteArbitrary,
      ledgerId: fc.constantFrom('ledger.daily', 'wedding'),
      labelIds: fc.subarray(['sam', 'shop']),
    }),
    fc.constantFrom(
      {categoryId: 'coffee', accountId: 'cash'},
      {categoryId: 'dining'},
      {categoryId: 'category.expense.other'},
      {type: 'income', categoryId: 'category.income.gifts', accountId: 'bank'},
      {
        type: 'transfer',
        categoryId: null,
        accountId: 'bank',
        toAccountId: 'cash',
      },
    ),
  )
  .map(([values, references]) => createEntry({...values, ...references}));

async function exportCsv({store, services}, language = 'en') {
  const {t} = createI18n(language);
  const {getName} = createFormatter({
    t,
    language,
    currency: 'USD',
    today: '2027-03-12',
    hideBalances: false,
  });
  await store.dispatch(
    shareEntriesCsv(selectExportedEntries(store.getState(), null, null), {
      columnNames: t('importing.columns', {returnObjects: true}),
      typeNames: t('common.entryTypes', {returnObjects: true}),
      getName,
    }),
  );
  return services.files.sharedFiles.at(-1).content;
}

async function exportBackup({store, services}) {
  await store.dispatch(shareBackup());
  return services.files.sharedFiles.at(-1).content;
}

async function restoreText({store}, text) {
  return store.dispatch(restoreBackup(await parseBackup(Buffer.from(text))));
}

describe('CSV', () => {
  it('has a byte order mark, numeric amounts and notes that stay text', async () => {
    const device = await openStore({
      records: {entries: [createEntry({note: '=1+1'})]},
    });

    expect(await exportCsv(device)).toBe(
      '\ufeffDate,Time,Type,Amount,Category,Subcategory,Note,Account,To account,Ledger,Merchant,Member,Project\r\n' +
        `2027-03-12,12:00:00,Expense,-10.00,Food,,'=1+1,,,Daily,,,\r\n`,
    );
  });

  it.each(['en', 'zh-Hans'])(
    'in %s imports on an empty phone with the same values',
    async language => {
      await fc.assert(
        fc.asyncProperty(
          fc.array(entryArbitrary, {minLength: 1}),
          async entries => {
            const csv = await exportCsv(
              await openStore({records: {...CATALOG, entries}}),
              language,
            );
            const device = await openStore({isPremium: true});

            await importFile(device.store, csv);

            expect(
              (await exportCsv(device, language)).split('\r\n').sort(),
            ).toEqual(csv.split('\r\n').sort());
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('adds nothing to the phone that exported it', async () => {
    const entries = fc.sample(entryArbitrary, PROPERTY_OPTIONS);
    const device = await openStore({
      isPremium: true,
      records: {...CATALOG, entries},
    });

    expect(
      (await importFile(device.store, await exportCsv(device))).entryCount,
    ).toBe(0);
  });

  it('can be limited to a ledger and a period', async () => {
    const occurredAt = '2027-02-28T23:59:59';
    const entries = [
      createEntry({id: 'match', occurredAt}),
      createEntry({occurredAt, ledgerId: 'ledger.work'}),
      createEntry(),
    ];
    const {store} = await openStore({records: {entries}});

    expect(
      selectExportedEntries(
        store.getState(),
        'ledger.daily',
        getExportRange('lastMonth', '2027-03-31'),
      ),
    ).toMatchObject([{id: 'match'}]);
  });
});

describe('backup', () => {
  it('followed by restore gives equal records, deleted ones included', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(entryArbitrary, fc.boolean())),
        async pairs => {
          const entries = pairs.map(([entry, deleted]) => ({
            ...entry,
            deleted,
          }));
          const source = await openStore({
            records: {...CATALOG, entries, plans: [createPlan()]},
          });
          const target = await openStore();

          await restoreText(target, await exportBackup(source));

          expect(listDatabaseRecords(target)).toEqual(
            listDatabaseRecords(source),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('of format version 1 restores every record', async () => {
    const device = await openStore();

    await restoreText(device, VERSION_1_BACKUP);

    expect(listDatabaseRecords(device)).toMatchObject(
      JSON.parse(VERSION_1_BACKUP).records,
    );
  });

  it('does not replace a later change', async () => {
    const entry = createEntry();
    const device = await openStore({records: {entries: [entry]}});
    const backup = await exportBackup(device);
    device.store.dispatch(saveRecords({entries: [{...entry, note: 'Later'}]}));

    expect(await restoreText(device, backup)).toBe(0);
    expect(listDatabaseRecords(device).entries).toMatchObject([
      {note: 'Later'},
    ]);
  });

  it('holds no PIN, token or entitlement', async () => {
    const device = await openStore({isPremium: true});
    await device.services.secureStorage.setItem('pinHash', 'secret');
    await device.services.secureStorage.setItem('authTokens', 'secret');

    expect(await exportBackup(device)).not.toMatch(/secret|lifetime|premium/i);
  });

  it.each([
    ['another kind of file', 'notBackup', 'Date,Amount'],
    ['other JSON', 'notBackup', '{"records": []}'],
    [
      'a newer format',
      'newerVersion',
      VERSION_1_BACKUP.replace('"formatVersion":1', '"formatVersion":2'),
    ],
    ['a truncated file', 'damaged', VERSION_1_BACKUP.slice(0, -20)],
    [
      'an invalid amount',
      'damaged',
      VERSION_1_BACKUP.replace('"3.20"', '"3.2"'),
    ],
    [
      'a repeated id',
      'damaged',
      VERSION_1_BACKUP.replace('"removed"', '"espresso"'),
    ],
  ])('refuses %s as %s', async (_, code, text) => {
    await expect(parseBackup(Buffer.from(text))).rejects.toMatchObject({code});
  });
});
