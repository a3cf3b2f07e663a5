import {act, screen} from '@testing-library/react-native';

import {createEntry} from '../../../test/factories';
import {importFile} from '../../../test/importFile';
import {openStore} from '../../../test/openStore';
import {
  flushUpdates,
  getRouteName,
  launchApp,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {omitDeleted} from '../../domain/records';

const HEADER = 'Date,Note,Amount\n';
const RENT = '2027-03-01,Rent,-900.00\n';
const BILL = `${HEADER}${RENT}2027-03-02,Fare 1,-2.90\n2027-03-03,Fare 2,-2.90\n`;

const listEntries = ({store}) =>
  omitDeleted(Object.values(store.getState().records.entries).flat());

async function chooseFile({services}, content) {
  await openScreen('Import');
  services.files.setNextPickedFile('bill.csv', content);
  await pressControl('Choose a file');
}

/** These bills are too short to show their sign, so it is asked. */
async function showPreview() {
  await screen.findByText('Check the columns');
  await pressControl(/^Expense /, 'radio');
  await pressControl('Preview');
  await screen.findByText('To import');
}

async function previewBill() {
  const device = await renderApp({isPremium: true});
  await chooseFile(device, BILL);
  await showPreview();
  return device;
}

async function confirmImport() {
  await pressControl(/^Import \d+ entr/);
  await screen.findByText(/imported$/);
}

it('acceptance check 12: skips a row that was already imported as a duplicate', async () => {
  const {store, services} = await openStore({
    isPremium: true,
    preferences: {isOnboarded: true},
  });
  await importFile(store, HEADER + RENT);
  const device = await launchApp(services);

  await chooseFile(device, BILL);
  await showPreview();
  await pressControl('Duplicates 1', 'radio');
  expect(
    screen.getByRole('checkbox', {name: 'Import line 2'}),
  ).not.toBeChecked();
  await confirmImport();

  expect(listEntries(device).map(({note}) => note)).toEqual([
    'Rent',
    'Fare 1',
    'Fare 2',
  ]);
});

it('waits for the date order, and imports the chosen reading', async () => {
  const device = await renderApp({isPremium: true});
  await chooseFile(device, `${HEADER}03/04/2027,Rent,-900`);
  await screen.findByText('Which date is 03/04/2027?');
  expect(screen.getByRole('button', {name: 'Preview'})).toBeDisabled();

  await pressControl(/4 Mar 2027/, 'radio');
  await showPreview();
  await confirmImport();

  expect(listEntries(device)).toMatchObject([
    {occurredAt: '2027-03-04T00:00:00'},
  ]);
});

it('imports a column that the user adds', async () => {
  const device = await renderApp({isPremium: true});
  await chooseFile(
    device,
    'Date,Note,Amount,Extra\n2027-03-01,Cash,-200.00,4.00',
  );
  await screen.findByText('Check the columns');

  await pressControl('Add a column');
  await pressControl('Fee', 'radio');
  await pressControl(/Extra/, 'radio');
  await showPreview();
  await confirmImport();

  expect(listEntries(device)).toMatchObject([{amount: '204.00'}]);
});

it("sets the category of a payee's rows together", async () => {
  const device = await previewBill();

  await pressControl(/Fare 1/);
  await pressControl('Transport', 'radio');
  await pressControl('All 2 rows like it');
  await confirmImport();

  expect(
    listEntries(device).map(({categoryId}) => categoryId.split('.')[2]),
  ).toEqual(['other', 'transport', 'transport']);
});

it('returns to the preview, with nothing saved, when the import is cancelled', async () => {
  const device = await previewBill();
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});

  await pressControl('Import 3 entries');
  await pressControl('Cancel');
  await act(() => jest.runAllTimersAsync());
  jest.useRealTimers();

  expect(screen.getByText('To import')).toBeOnTheScreen();
  expect(listEntries(device)).toEqual([]);
});

it('undoes the whole import from its summary', async () => {
  const device = await previewBill();
  await confirmImport();

  await pressControl('Undo this import');

  expect(listEntries(device)).toEqual([]);
});

it('names the cause of a refusal', async () => {
  await chooseFile(await renderApp({isPremium: true}), '%PDF-1.7');

  expect(await screen.findByText(/This is a PDF/)).toBeOnTheScreen();
});

it.each([
  ['Import', 'Choose a file', 25, /larger than 25 MB/],
  ['Export', /Restore from a backup/, 200, /too large to be a Tallyjar backup/],
])(
  '%s refuses an oversized file without reading it',
  async (routeName, controlName, maxMegabyteCount, expectedMessage) => {
    const {services} = await renderApp({isPremium: true});
    const readBytes = jest.fn(async () => null);
    services.files.nextPickedFile = {
      name: 'film.mp4',
      byteCount: 4e9,
      readBytes,
    };

    await openScreen(routeName);
    await pressControl(controlName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(readBytes.mock.calls).toEqual([[maxMegabyteCount * 1024 * 1024]]);
  },
);

it('does not open the file picker without premium', async () => {
  const device = await renderApp();

  await chooseFile(device, BILL);

  expect(device.services.files.nextPickedFile).not.toBeNull();
});

describe('a deposit reminder over the preview', () => {
  beforeEach(async () => {
    const {services} = await previewBill();
    act(() => services.notifier.simulatePress('deposit'));
    await flushUpdates();
  });

  it('keeps the preview when the user keeps editing', async () => {
    await pressControl('Keep editing');
    expect(screen.getByText('To import')).toBeOnTheScreen();
  });

  it('opens Savings when the user discards it', async () => {
    await pressControl('Discard');
    expect(getRouteName()).toBe('Savings');
  });
});

it('steps back from the preview without a question', async () => {
  await previewBill();
  await pressControl('Back');
  expect(screen.getByText('Check the columns')).toBeOnTheScreen();
});

it('saves a backup and restores it on another phone, without premium', async () => {
  const source = await renderApp({
    records: {entries: [createEntry({note: 'Lunch'})]},
  });
  await openScreen('Export');
  await pressControl(/Save a backup/);
  await screen.findByText('Spreadsheet');
  const [{name, content}] = source.services.files.sharedFiles;
  screen.unmount();

  const target = await renderApp();
  await openScreen('Export');
  target.services.files.setNextPickedFile(name, content);
  await pressControl(/Restore from a backup/);
  await screen.findByText('In this backup');
  await pressControl('Restore');
  await screen.findByText('Restored 1 record');

  expect(listEntries(target)).toMatchObject([{note: 'Lunch'}]);
});
