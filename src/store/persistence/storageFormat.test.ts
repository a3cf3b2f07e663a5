import {readFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {createEntry} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {COLLECTION_NAMES} from '../../types/records';
import {createEmptyChunk, decodeChunk, encodeChunk} from './storageFormat';

function readFixture(directory: string, version: number) {
  const fixturePath = `../../../test/fixtures/${directory}/version${version}.json`;
  return JSON.parse(readFileSync(path.join(__dirname, fixturePath), 'utf8'));
}

// Every release must open these fixtures. A new format adds a migration and a new fixture.
describe.each([1, 2])('stored data of format version %d', version => {
  async function openFixture() {
    const storage = createFakeStorage(readFixture('storage', version));
    const {store} = await openStore({services: createFakeServices({storage})});
    const database = store.dispatch((_, __, context) => context.database);
    return {state: store.getState(), database};
  }

  it.each(COLLECTION_NAMES)('keeps its %s', async name => {
    const {database} = await openFixture();
    expect(database.listRecords()[name]).toMatchObject(
      readFixture('backup', 1).records[name],
    );
  });

  it('lists its entries under their month', async () => {
    const {state} = await openFixture();
    expect(state.records.entries['2027-03'].map(({id}) => id)).toEqual([
      'espresso',
      'withdrawal',
      'removed',
    ]);
  });

  it('keeps the changes that the server has not received', async () => {
    const {database} = await openFixture();
    expect(database.countPending()).toBe(2);
    expect(database.listPending(2)).toMatchObject({
      labels: [{id: 'sam'}],
      entries: [{id: 'espresso'}],
    });
  });

  it('keeps a rejected record with its reason', async () => {
    const {database} = await openFixture();
    expect(database.listRejected()).toMatchObject([
      {record: {id: 'withdrawal'}, reason: 'amount: invalid'},
    ]);
  });

  it('keeps the owner and the sync cursor', async () => {
    const {database} = await openFixture();
    expect(database.getCheckpoint()).toMatchObject({
      owner: {email: 'sam@example.com'},
      sessionStatus: 'signedIn',
      cursor: 15,
    });
  });

  it('keeps the preferences', async () => {
    const {state} = await openFixture();
    expect(state.preferences).toMatchObject({
      isOnboarded: true,
      theme: 'dark',
      language: 'zh-Hans',
      depositReminderTime: '20:00',
      storeEntitlement: {lifetime: true},
    });
  });
});

describe('a chunk of entries', () => {
  const encodeRecords = records =>
    encodeChunk('entries', {...createEmptyChunk(), records});

  it('decodes to the entries that were encoded', () => {
    const id = fc.constantFrom('a', 'b', 'ab', 'null', 'true');
    const optionalId = fc.option(id);
    const fields = fc.record({
      id,
      updatedAt: fc.maxSafeNat(),
      deleted: fc.boolean(),
      ledgerId: id,
      type: fc.constantFrom('expense', 'income', 'transfer'),
      amount: fc.constantFrom('0.01', '999999999.99'),
      categoryId: optionalId,
      accountId: optionalId,
      toAccountId: optionalId,
      occurredAt: fc.constantFrom('1900-01-01T00:00:00', '2027-03-12T12:40:59'),
      labelIds: fc.array(id, {maxLength: 3}),
      note: fc.string({unit: 'grapheme'}),
      source: fc.constantFrom('manual', 'auto', 'import'),
      importHash: optionalId,
      importBatchId: optionalId,
      affectsBalance: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(fields.map(createEntry)), entries => {
        expect(decodeChunk(encodeRecords(entries)).records).toEqual(entries);
      }),
      {seed: 1},
    );
  });

  it.each([
    ['a missing column', columns => delete columns.note],
    ['a short column', columns => columns.amount.pop()],
    ['a missing dictionary value', columns => columns.type.values.pop()],
  ])('is refused with %s', (_, damageColumns) => {
    const chunk = JSON.parse(encodeRecords([createEntry(), createEntry()]));
    damageColumns(chunk.records);
    expect(() => decodeChunk(JSON.stringify(chunk))).toThrow();
  });
});
