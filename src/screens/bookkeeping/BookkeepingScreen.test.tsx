import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  listEntries,
  openBookkeeping,
  pressKeys,
  runRowAction,
} from '../../../test/bookkeepingActions';
import {createEntry} from '../../../test/factories';
import {changeAppState, pressControl} from '../../../test/renderApp';

describe('the tab', () => {
  const records = {
    entries: [
      createEntry({note: 'Lunch', occurredAt: '2027-03-10T12:00:00'}),
      createEntry({note: 'Rent', occurredAt: '2027-02-01T09:00:00'}),
      createEntry({note: 'Hotel', ledgerId: 'ledger.travel'}),
    ],
  };

  it('switches to a ledger, chosen by its latest entries', async () => {
    await openBookkeeping({records});
    await pressControl('Daily, switch ledger');
    await pressControl(/Hotel/, 'radio');
    expect(screen.getByRole('button', {name: /Hotel/})).toBeVisible();
    expect(screen.queryByText('Lunch')).toBeNull();
  });

  it('steps to the previous month', async () => {
    await openBookkeeping({records});
    await pressControl('Previous month');
    expect(screen.getByText('Rent')).toBeVisible();
  });

  it('adds an entry on the day selected in the calendar', async () => {
    const device = await openBookkeeping();
    await pressControl('Show calendar');
    await pressControl('Wed 3 Mar', 'radio');
    await pressKeys('Add entry', '8', 'Save');
    expect(listEntries(device)).toMatchObject([
      {occurredAt: '2027-03-03T12:40:00'},
    ]);
  });

  it('restores a deleted row with Undo', async () => {
    await openBookkeeping({records});
    await runRowAction(/Lunch/, 'Delete');
    expect(screen.getByText('No entries yet')).toBeVisible();
    await pressControl('Undo');
    expect(screen.getByText('Lunch')).toBeVisible();
  });

  it('duplicates a row to today', async () => {
    await openBookkeeping({records});
    await runRowAction(/Lunch/, 'Duplicate');
    expect(screen.getByText('Today · Fri 12 Mar')).toBeVisible();
  });

  it('moves to the new month on resume', async () => {
    const {services} = await openBookkeeping();
    await changeAppState('background');
    services.clock.setTime('2027-04-01T00:01');
    await changeAppState('active');
    expect(screen.getByText('April 2027')).toBeVisible();
  });

  it('moves to the new month at midnight', async () => {
    const services = createFakeServices();
    services.clock.setTime('2027-03-31T23:59:59.950');
    await openBookkeeping({services});
    services.clock.advance(50);
    expect(await screen.findByText('April 2027')).toBeVisible();
  });
});
