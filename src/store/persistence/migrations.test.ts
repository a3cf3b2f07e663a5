import {createEntry} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {readStoredData} from './readStoredData';
import {MIGRATIONS} from './storageFormat';

const replaceInChunk = (text, replacement) => values => ({
  'entries/0': values['entries/0'].replace(text, replacement),
});
const TWO_MORE_VERSIONS = [
  ...MIGRATIONS,
  replaceInChunk('first', 'second'),
  replaceInChunk('second', 'third'),
];

async function createStorage() {
  const {services} = await openStore({
    records: {entries: [createEntry({note: 'first'})]},
  });
  services.storage.writes.length = 0;
  return services.storage;
}

const readNote = async (storage, migrations) =>
  (await readStoredData(storage, migrations)).chunks.entries[0].records[0].note;

it('applies the migrations in order', async () => {
  expect(await readNote(await createStorage(), TWO_MORE_VERSIONS)).toBe(
    'third',
  );
});

it('writes all steps in one batch, and only at the first read', async () => {
  const storage = await createStorage();
  await readStoredData(storage, TWO_MORE_VERSIONS);
  await readStoredData(storage, TWO_MORE_VERSIONS);
  expect(storage.writes).toHaveLength(1);
});

it('leaves the old format whole when the write is interrupted', async () => {
  const storage = await createStorage();
  storage.writeError = new Error('process killed');
  await expect(readStoredData(storage, TWO_MORE_VERSIONS)).rejects.toThrow(
    'process killed',
  );
  expect(await readNote(storage, MIGRATIONS)).toBe('first');
});
