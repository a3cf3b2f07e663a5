import {act, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {pressKeys} from '../../../test/bookkeepingActions';
import type {TestDevice} from '../../../test/openStore';
import {createAdHocPlan} from '../../../test/planFactories';
import {
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {preferencesChanged} from '../../store/preferencesSlice';
import {retryWrite} from '../../store/storageThunks';

const AUTO_ENTRY_MESSAGE = 'Recorded 3 automatic entries';

let phone: TestDevice;

async function reportAutoEntries() {
  act(() => {
    phone.store.dispatch(preferencesChanged({unseenAutoEntryCount: 3}));
  });
  await flushUpdates();
}

beforeEach(async () => {
  phone = await renderApp({
    records: createAdHocPlan({mode: 'anywhere'}, [
      ['2027-03-01', '999999990.00'],
    ]),
  });
});

describe('the toast about automatic entries', () => {
  it('waits until the entry editor is closed', async () => {
    await openScreen('EntryEditor');
    await reportAutoEntries();
    expect(screen.queryByText(AUTO_ENTRY_MESSAGE)).toBeNull();
    await pressControl('Close');
    expect(screen.getByText(AUTO_ENTRY_MESSAGE)).toBeOnTheScreen();
  });

  it('waits until the deposit sheet is closed', async () => {
    await openScreen('PlanDetail', {planId: 'plan'});
    await pressControl('Add deposit');
    await reportAutoEntries();
    expect(screen.queryByText(AUTO_ENTRY_MESSAGE)).toBeNull();
    await pressControl('Close');
    expect(screen.getByText(AUTO_ENTRY_MESSAGE)).toBeOnTheScreen();
  });

  it('leaves the keyboard of a form open', async () => {
    await openScreen('DebtEditor');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await reportAutoEntries();
    expect(dismiss).not.toHaveBeenCalled();
  });

  it('follows a toast with Undo instead of replacing it', async () => {
    await pressControl('Deposit $5.00 into Rainy day');
    await reportAutoEntries();
    await pressControl('Undo');
    expect(screen.getByText(AUTO_ENTRY_MESSAGE)).toBeOnTheScreen();
  });
});

it('drops a toast that was waiting for storage when a keypad opened', async () => {
  phone.services.storage.writeError = new Error('Disk full');
  await pressControl('Deposit $5.00 into Rainy day');
  await openScreen('EntryEditor');
  phone.services.storage.writeError = null;
  await act(async () => phone.store.dispatch(retryWrite()));
  await flushUpdates();
  expect(screen.queryByText('Undo')).toBeNull();
});

it('shows a refusal above the sheet, away from its keypad', async () => {
  await openScreen('PlanDetail', {planId: 'plan'});
  await pressControl('Add deposit');
  await pressKeys('9', '0', 'Save');
  const toast = screen.UNSAFE_getAllByProps({role: 'status'}).at(-1);
  expect(toast).toHaveStyle({top: 8});
});
