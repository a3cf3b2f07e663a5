import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {listDatabaseRecords} from '../test/openStore';
import {
  changeAppState,
  launchApp,
  openTab,
  pressControl,
  renderApp,
} from '../test/renderApp';
import {countRecords} from './domain/records';
import {selectToday} from './store/clockSlice';

afterEach(() => jest.useRealTimers());

it('acceptance check 1: shows empty states and holds no record after onboarding', async () => {
  const {store} = await launchApp(createFakeServices());
  await pressControl('Get started');
  await pressControl('Continue');
  await pressControl('Start using Tallyjar');

  expect(screen.getByRole('button', {name: 'Create plan'})).toBeOnTheScreen();
  await openTab('Bookkeeping');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  const records = listDatabaseRecords({store});
  expect(countRecords({...records, settings: []})).toBe(0);
});

it('moves to the next day at midnight while open', async () => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  const services = createFakeServices();
  services.clock.setTime('2027-03-12T23:59:58');
  const {store} = await launchApp(services);

  services.clock.advance(2000);
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(selectToday(store.getState())).toBe('2027-03-13');
});

it('moves to the current day on resume', async () => {
  const {store, services} = await renderApp();
  await changeAppState('background');
  services.clock.setTime('2027-03-15T08:00');

  await changeAppState('active');

  expect(selectToday(store.getState())).toBe('2027-03-15');
});
