import {act, screen} from '@testing-library/react-native';
import {createEntry} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {saveRecords} from '../../store/records/recordThunks';

async function launchWithCorruptChunk() {
  const entries = Array.from({length: 503}, () => createEntry());
  const {services} = await openStore({records: {entries}});
  services.storage.values.set('entries/0', '{"records":[{"id"');
  return launchApp({...services});
}

it('opens the data when a retry succeeds', async () => {
  const {services} = await openStore({preferences: {isOnboarded: true}});
  services.storage.readError = new Error('disk I/O error');
  await launchApp({...services});

  services.storage.readError = null;
  await pressControl('Try again');

  expect(screen.getByRole('tab', {name: 'Savings'})).toBeOnTheScreen();
});

it('exports the records outside a corrupt chunk as a backup', async () => {
  const {services} = await launchWithCorruptChunk();
  await pressControl('Save readable data as a backup');
  expect(
    JSON.parse(services.files.sharedFiles[0].content).records.entries,
  ).toHaveLength(3);
});

it('exports a corrupt chunk unchanged in the raw data', async () => {
  const {services} = await launchWithCorruptChunk();
  await pressControl('Export raw data');
  expect(JSON.parse(services.files.sharedFiles[0].content)['entries/0']).toBe(
    '{"records":[{"id"',
  );
});

it('starts again from onboarding after a reset', async () => {
  await launchWithCorruptChunk();
  await pressControl('Reset this phone’s data');
  await pressControl('Erase');
  expect(screen.getByText('Welcome to Tallyjar')).toBeOnTheScreen();
});

it('shows a failed write until a retry succeeds', async () => {
  const {store, services} = await renderApp();
  services.storage.capacity = 0;
  act(() => {
    store.dispatch(saveRecords({entries: [createEntry()]}));
  });
  await flushUpdates();
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  services.storage.capacity = Infinity;
  await pressControl('Try again');

  expect(screen.queryByText(/not saved yet/)).toBeNull();
});
