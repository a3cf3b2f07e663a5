import {fireEvent, screen} from '@testing-library/react-native';
import {createEntry} from '../../../test/factories';
import {
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {getEntries} from '../../store/entries/entryThunks';
import type {SearchParamList} from './routes';

const ENTRIES = [
  createEntry({id: 'latte', note: 'Café latte', amount: '4.50'}),
  createEntry({
    id: 'cake',
    note: 'Cafe cake',
    amount: '6.00',
    ledgerId: 'ledger.work',
  }),
  createEntry({
    id: 'pay',
    note: 'March pay',
    type: 'income',
    categoryId: 'category.income.salary',
  }),
];

async function openSearch(params?: SearchParamList['Search']) {
  const {store} = await renderApp({records: {entries: ENTRIES}});
  await openScreen('Search', params);
  return {
    listEntries: () => store.dispatch(getEntries(ENTRIES.map(({id}) => id))),
  };
}

async function selectMatches(query: string) {
  const search = await openSearch();
  await fillField('Search entries', query);
  await pressControl('Select');
  await pressControl('Select all');
  return search;
}

it('totals the matches of all ledgers', async () => {
  await openSearch();
  await fillField('Search entries', 'CAFE');
  expect(screen.getByLabelText('Expense $10.50')).toBeVisible();
});

it('finds a built-in category by its translated name', async () => {
  await openSearch();
  await fillField('Search entries', 'salary');
  expect(screen.getByText('March pay')).toBeVisible();
});

it('opens with a filter and its title', async () => {
  await openSearch({filter: {ledgerId: 'ledger.work'}, title: 'Work in March'});
  expect(screen.getByText('Work in March')).toBeVisible();
  expect(screen.getByText('1 entry')).toBeVisible();
});

it('takes a new filter while it is open', async () => {
  await openSearch({filter: {type: 'income'}});
  await openScreen('Search', {filter: {type: 'expense'}});
  expect(screen.getByText('2 entries')).toBeVisible();
});

it('filters by an amount typed with a decimal comma', async () => {
  await openSearch();
  await pressControl('Amount', 'checkbox');
  await fillField('Maximum', '4,5');
  await pressControl('Done');
  expect(screen.getByLabelText('Expense $4.50')).toBeVisible();
});

it.each(['.', '1e3', '0', '1.005'])(
  'shows a message beside the amount "%s"',
  async text => {
    await openSearch();
    await pressControl('Amount', 'checkbox');
    await fillField('Minimum', text);
    await pressControl('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Minimum must be/);
  },
);

it('recategorises the selected entries', async () => {
  const {listEntries} = await selectMatches('cafe');
  await pressControl('Recategorise');
  await pressControl('Fun', 'radio');
  expect(listEntries().map(entry => entry.categoryId)).toEqual([
    'category.expense.fun',
    'category.expense.fun',
    'category.income.salary',
  ]);
});

it('explains why expenses and income cannot be recategorised together', async () => {
  await selectMatches('a');
  await pressControl('Recategorise');
  expect(screen.getByText('Select expenses or income')).toBeOnTheScreen();
});

it('moves an entry selected by a long press', async () => {
  const {listEntries} = await openSearch({filter: {type: 'expense'}});
  fireEvent(screen.getByRole('button', {name: /latte/}), 'longPress');
  await pressControl('Move');
  await pressControl('Travel', 'radio');
  expect(listEntries().map(entry => entry.ledgerId)).toEqual([
    'ledger.travel',
    'ledger.work',
    'ledger.daily',
  ]);
});

it('restores the deleted selection with Undo', async () => {
  await selectMatches('cafe');
  await pressControl('Delete');
  expect(screen.getByText('No matching entries')).toBeVisible();
  await pressControl('Undo');
  expect(screen.getByText('2 entries')).toBeVisible();
});
