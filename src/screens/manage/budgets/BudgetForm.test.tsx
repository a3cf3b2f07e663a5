import {screen} from '@testing-library/react-native';
import {createCategory} from '../../../../test/factories';
import {
  fillField,
  getRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

beforeEach(async () => {
  const category = createCategory({name: 'Tea', budgetMonthly: '100.00'});
  await renderApp({records: {categories: [category]}});
  await openScreen('Budgets');
  await pressControl(/^Tea/);
});

it('opens the entries of an unchanged budget', async () => {
  await pressControl(/entries/);
  expect(getRouteName()).toBe('Search');
});

it('asks before opening the entries discards a typed budget', async () => {
  await fillField('Monthly budget', '250');
  await pressControl(/entries/);
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Monthly budget')).toHaveDisplayValue('250');
});
