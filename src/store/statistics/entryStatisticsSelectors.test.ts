import {
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {addDays} from '../../domain/dates';
import {MAX_AMOUNT} from '../../domain/money';
import {NO_LABEL_KEY} from '../../domain/statistics/entryStatistics';
import {getPeriod, type PeriodUnit} from '../../domain/statistics/periods';
import type {Entry, RecordBatch} from '../../types/records';
import {saveRecords} from '../records/recordThunks';
import {
  selectCategoryShares,
  selectEntryTrend,
  selectLabelShares,
  selectLargestEntries,
} from './entryStatisticsSelectors';

const TODAY = '2027-03-12';
const FOOD_ID = 'category.expense.food';

function createDatedEntry(
  date: string,
  amount: string,
  fields: Partial<Entry> = {},
) {
  return createEntry({occurredAt: `${date}T12:00:00`, amount, ...fields});
}

function createScope(
  unit: PeriodUnit,
  date = TODAY,
  ledgerId: string | null = null,
) {
  return {range: getPeriod(unit, date), ledgerId};
}

async function loadState(records: RecordBatch) {
  return (await openStore({records})).store.getState();
}

async function loadWeekTrend(entries: Entry[]) {
  return selectEntryTrend(
    await loadState({entries}),
    createScope('week'),
    'expense',
  );
}

describe('trend', () => {
  it('counts 31 December and 2 January in one week and in two years', async () => {
    const state = await loadState({
      entries: [
        createDatedEntry('2018-12-31', '10.00'),
        createDatedEntry('2019-01-02', '20.00'),
      ],
    });
    const getTotal = (unit: PeriodUnit, date: string) =>
      selectEntryTrend(state, createScope(unit, date), 'expense').total.amount;
    expect(getTotal('week', '2019-01-02')).toBe('30.00');
    expect(getTotal('year', '2018-12-31')).toBe('10.00');
    expect(getTotal('year', '2019-01-02')).toBe('20.00');
  });

  it('divides a leap year by 366 days', async () => {
    const state = await loadState({
      entries: [createDatedEntry('2024-02-29', '732.00')],
    });
    const {elapsed} = selectEntryTrend(
      state,
      createScope('year', '2024-06-01'),
      'expense',
    );
    expect(elapsed?.dailyAverage).toBe('2.00');
  });

  it('leaves future days empty unless they have an entry', async () => {
    const {points} = await loadWeekTrend([
      createDatedEntry('2027-03-09', '5.00'),
      createDatedEntry('2027-03-14', '7.00'),
    ]);
    expect(points.map(({amount}) => amount)).toEqual([
      '0.00',
      '5.00',
      '0.00',
      '0.00',
      '0.00',
      null,
      '7.00',
    ]);
  });

  it('averages over the days through today', async () => {
    const {elapsed} = await loadWeekTrend([
      createDatedEntry('2027-03-09', '263.60'),
      createDatedEntry('2027-03-14', '1000.00'),
    ]);
    expect(elapsed?.dailyAverage).toBe('52.72');
  });

  it('compares Monday to Friday with the same days of the previous week', async () => {
    const {elapsed} = await loadWeekTrend([
      createDatedEntry('2027-03-05', '100.00'),
      createDatedEntry('2027-03-06', '900.00'),
      createDatedEntry('2027-03-12', '19.00'),
    ]);
    expect(elapsed?.change).toEqual({
      difference: '-81.00',
      percent: 81,
      isPartial: true,
    });
  });

  it('gives no percentage for a change from nothing', async () => {
    const {elapsed} = await loadWeekTrend([createDatedEntry(TODAY, '19.00')]);
    expect(elapsed?.change).toMatchObject({difference: '19.00', percent: null});
  });

  it('has no average or change in a future period', async () => {
    const scope = createScope('month', '2027-04-01');
    expect(
      selectEntryTrend(await loadState({}), scope, 'expense').elapsed,
    ).toBeNull();
  });

  it('follows an edit to a month whose sums are cached', async () => {
    const entry = createDatedEntry('2027-02-10', '10.00');
    const {store} = await openStore({records: {entries: [entry]}});
    const scope = createScope('year');
    selectEntryTrend(store.getState(), scope, 'expense');
    store.dispatch(saveRecords({entries: [{...entry, amount: '25.00'}]}));
    expect(
      selectEntryTrend(store.getState(), scope, 'expense').total.amount,
    ).toBe('25.00');
  });
});

describe('rankings', () => {
  const coffeeRecords = {
    categories: [createCategory({id: 'coffee', parentId: FOOD_ID})],
    entries: [
      createEntry({amount: '30.00'}),
      createEntry({amount: '10.00', categoryId: 'coffee'}),
    ],
  };

  it('counts a subcategory in its parent', async () => {
    const state = await loadState(coffeeRecords);
    expect(
      selectCategoryShares(state, createScope('week'), 'expense', null),
    ).toEqual([{key: FOOD_ID, amount: '40.00', count: 2, percent: 100}]);
  });

  it('splits a parent into its own entries and its subcategories', async () => {
    const state = await loadState(coffeeRecords);
    expect(
      selectCategoryShares(state, createScope('week'), 'expense', FOOD_ID),
    ).toMatchObject([
      {key: FOOD_ID, percent: 75},
      {key: 'coffee', percent: 25},
    ]);
  });

  it('shows labels of one name as one share, beside "No label"', async () => {
    const state = await loadState({
      labels: [createLabel({id: 'sam1'}), createLabel({id: 'sam2'})],
      entries: [['sam1'], ['sam2'], []].map(labelIds =>
        createEntry({labelIds}),
      ),
    });
    expect(
      selectLabelShares(state, createScope('week'), 'expense', 'member'),
    ).toMatchObject([
      {key: 'sam1', amount: '20.00'},
      {key: NO_LABEL_KEY, amount: '10.00'},
    ]);
  });

  it('lists the five largest entries across months', async () => {
    const state = await loadState({
      entries: [
        '9.00',
        '100.00',
        '3.00',
        '20.00',
        MAX_AMOUNT,
        '1.00',
        '8.00',
      ].map((amount, index) =>
        createDatedEntry(addDays(TODAY, -10 * index), amount),
      ),
    });
    expect(
      selectLargestEntries(state, createScope('year'), 'expense').map(
        ({amount}) => amount,
      ),
    ).toEqual([MAX_AMOUNT, '100.00', '20.00', '9.00', '8.00']);
  });
});
