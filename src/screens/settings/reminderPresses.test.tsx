import {act, screen} from '@testing-library/react-native';
import type {TestDevice} from '../../../test/openStore';
import {
  fillField,
  flushUpdates,
  getRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

let phone: TestDevice;

async function pressEntryReminder() {
  act(() => phone.services.notifier.simulatePress('entry'));
  await flushUpdates();
}

beforeEach(async () => {
  phone = await renderApp();
  await openScreen('Labels');
  await pressControl('Add label');
});

it('closes an unchanged sheet without a question', async () => {
  await pressEntryReminder();
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(getRouteName()).toBe('EntryEditor');
});

describe('over a changed sheet', () => {
  beforeEach(async () => {
    await fillField('Name', 'Alex');
    await pressEntryReminder();
  });

  it('keeps the text and the screen when the user keeps editing', async () => {
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alex');
    expect(getRouteName()).toBe('Labels');
  });

  it('opens the editor when the user discards the text', async () => {
    await pressControl('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(getRouteName()).toBe('EntryEditor');
  });

  it('asks only once after a second press', async () => {
    await pressEntryReminder();
    await pressControl('Keep editing');
    expect(screen.queryByText('Keep editing')).toBeNull();
  });
});
