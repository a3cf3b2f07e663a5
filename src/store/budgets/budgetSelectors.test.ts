import {createCategory, createEntry} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {findCrossedBudget} from '../../domain/budgets';
import {saveRecords} from '../records/recordThunks';
import {selectBudgetSummary, selectCategoryBudgets} from './budgetSelectors';

const meals = createCategory({id: 'meals', budgetMonthly: '100.00'});
const createExpense = (amount, fields = {}) =>
  createEntry({amount, categoryId: 'meals', ...fields});

async function getSummary(entries, {categories = [], month = '2027-03'} = {}) {
  const {store} = await openStore({
    records: {categories: [meals, ...categories], entries},
  });
  return selectBudgetSummary(store.getState(), month);
}

it.each([
  ['2026-10', 85],
  ['2026-11', 5],
])(
  'splits spending at midnight between months: %s is at %d%%',
  async (month, expectedPercent) => {
    const entries = [
      createExpense('85.00', {occurredAt: '2026-10-31T23:59:00'}),
      createExpense('5.00', {occurredAt: '2026-11-01T00:00:00'}),
    ];
    expect((await getSummary(entries, {month})).percent).toBe(expectedPercent);
  },
);

it('covers all ledgers', async () => {
  const entries = [
    createExpense('1.00'),
    createExpense('2.00', {ledgerId: 'ledger.work'}),
  ];
  expect((await getSummary(entries)).spent).toBe('3.00');
});

it('includes subcategories, hidden ones too', async () => {
  const categories = [
    createCategory({id: 'coffee', parentId: 'meals', deleted: true}),
  ];
  expect(
    (
      await getSummary([createExpense('4.00', {categoryId: 'coffee'})], {
        categories,
      })
    ).spent,
  ).toBe('4.00');
});

it('counts a subcategory with its own budget once in the total', async () => {
  const categories = [
    createCategory({id: 'coffee', parentId: 'meals', budgetMonthly: '20.00'}),
  ];
  expect(
    await getSummary([createExpense('4.00', {categoryId: 'coffee'})], {
      categories,
    }),
  ).toMatchObject({budget: '100.00', spent: '4.00'});
});

it('ignores transfers', async () => {
  expect(
    (await getSummary([createExpense('4.00', {type: 'transfer'})])).spent,
  ).toBe('0.00');
});

it.each([
  ['70.00', '10.00', 'warning'],
  ['85.00', '10.00', undefined],
  ['95.00', '10.00', 'exceeded'],
  ['10.00', '10.00', undefined],
])(
  'at %s, an expense of %s crosses into: %s',
  async (spent, amount, expectedLevel) => {
    const {store} = await openStore({
      records: {categories: [meals], entries: [createExpense(spent)]},
    });
    const previousBudgets = selectCategoryBudgets(store.getState(), '2027-03');

    store.dispatch(saveRecords({entries: [createExpense(amount)]}));

    expect(
      findCrossedBudget(
        previousBudgets,
        selectCategoryBudgets(store.getState(), '2027-03'),
      )?.level,
    ).toBe(expectedLevel);
  },
);
