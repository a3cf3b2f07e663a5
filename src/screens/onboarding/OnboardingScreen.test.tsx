import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  fillField,
  launchApp,
  pressControl,
  restartApp,
} from '../../../test/renderApp';
import {selectSettings} from '../../store/syncedSettings';

async function openCurrencyStep(currencyCodes = ['USD']) {
  const services = createFakeServices();
  services.locale.getCurrencyCodes = () => currencyCodes;
  const device = await launchApp(services);
  await pressControl('Get started');
  return device;
}

it('offers 22 currencies', async () => {
  await openCurrencyStep();
  expect(screen.getAllByRole('radio')).toHaveLength(22);
});

it('preselects the first supported currency of the locale', async () => {
  await openCurrencyStep(['SEK', 'EUR']);
  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(/Euro/);
});

it('finds currencies by name', async () => {
  await openCurrencyStep();
  await fillField('Search currencies', 'PESO');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('keeps the chosen currency and first tab after a restart', async () => {
  const device = await openCurrencyStep();
  await pressControl(/Japanese yen/, 'radio');
  await pressControl('Continue');
  await pressControl(/Bookkeeping/, 'radio');
  await pressControl('Start using Tallyjar');

  const {store} = await restartApp(device);

  expect(selectSettings(store.getState()).currency).toBe('JPY');
  expect(screen.getByRole('tab', {name: 'Bookkeeping'})).toBeSelected();
});
