import {act, screen} from '@testing-library/react-native';
import {times} from 'lodash-es';
import {
  createAccount,
  createAutoRule,
  createEntry,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {
  flushUpdates,
  launchApp,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {saveRecords} from '../../store/records/recordThunks';

/** The corrupt chunk holds 500 entries of an old month. No timer has run, so it is not decoded yet. */
async function launchBeforeDecoding(records = {}) {
  const entries = [
    ...times(500, () => createEntry({occurredAt: '2020-01-05T12:00:00'})),
    ...times(3, () => createEntry({note: 'Lunch'})),
  ];
  const {services} = await openStore({
    records: {...records, entries},
    preferences: {isOnboarded: true},
    isPremium: true,
  });
  services.storage.values.set('entries/0', '{"records":[{"id"');
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  return launchApp({...services});
}

async function launchWithCorruptChunk() {
  const device = await launchBeforeDecoding();
  await act(() => jest.advanceTimersByTimeAsync(0));
  return device;
}

afterEach(() => jest.useRealTimers());

it('shows the current month before older entries are decoded, even with a rule to run', async () => {
  await launchBeforeDecoding({autoRules: [createAutoRule()]});
  await openTab('Bookkeeping');
  expect(screen.getAllByText('Lunch')).toHaveLength(3);
});

it('replaces a screen that reads a corrupt chunk', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await launchBeforeDecoding({accounts: [createAccount()]});
  await openTab('Assets');
  expect(screen.getByText('Save readable data as a backup')).toBeOnTheScreen();
});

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
