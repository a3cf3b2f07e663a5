import fc from 'fast-check';
import {sumBy} from 'lodash-es';
import {
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {addDays} from '../../domain/dates';
import {fromCents, MAX_AMOUNT, sumAmounts} from '../../domain/money';
import {MEASURES, NO_LABEL_KEY} from '../../domain/statistics/entryStatistics';
import {
  getPeriod,
  PERIOD_UNITS,
  type PeriodUnit,
} from '../../domain/statistics/periods';
import {listSlices} from '../../domain/statistics/shares';
import type {Entry, RecordBatch} from '../../types/records';
import {saveRecords} from '../records/recordThunks';
import {selectSearchResult} from '../search/searchSelectors';
import {
  type PeriodScope,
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

describe('for any entries and period', () => {
  const categories = Array.from({length: 14}, (_, index) =>
    createCategory({
      id: `category${index}`,
      parentId: index >= 11 ? 'category0' : null,
      deleted: index % 5 === 4,
    }),
  );
  const labels = Array.from({length: 12}, (_, index) =>
    createLabel({
      id: `label${index}`,
      name: `Name ${index % 10}`,
      kind: index === 5 ? 'project' : 'member',
    }),
  );
  const anyRecordId = (records: {id: string}[]) =>
    fc.constantFrom('unknown', ...records.map(({id}) => id));
  const anyLedgerId = fc.constantFrom('ledger.daily', 'ledger.work');
  // Each base date has dates on both sides of a new year, a leap day or today.
  const anyCase = fc
    .constantFrom('2024-01-01', '2024-02-29', TODAY)
    .chain(baseDate => {
      const anyDate = fc
        .integer({min: -12, max: 12})
        .map(offset => addDays(baseDate, offset));
      const anyEntry = fc.record({
        occurredAt: fc
          .tuple(anyDate, fc.constantFrom('00:00:00', '23:59:59'))
          .map(parts => parts.join('T')),
        amount: fc
          .oneof(
            {weight: 20, arbitrary: fc.integer({min: 1, max: 50_000})},
            {weight: 1, arbitrary: fc.constant(99_999_999_999)},
          )
          .map(fromCents),
        type: fc.constantFrom('expense', 'expense', 'income', 'transfer'),
        ledgerId: anyLedgerId,
        categoryId: anyRecordId(categories),
        labelIds: fc.uniqueArray(anyRecordId(labels), {maxLength: 2}),
        deleted: fc.nat(9).map(value => value === 0),
      });
      return fc.record({
        entries: fc.array(anyEntry.map(createEntry), {
          maxLength: 120,
          size: 'max',
        }),
        scope: fc
          .tuple(
            fc.constantFrom(...PERIOD_UNITS),
            anyDate,
            fc.option(anyLedgerId, {freq: 2}),
          )
          .map(parameters => createScope(...parameters)),
      });
    });

  async function loadCase(entries: Entry[], scope: PeriodScope) {
    const state = await loadState({categories, labels, entries});
    const {startDate, endDate} = scope.range;
    const list = selectSearchResult(state, {
      query: '',
      filter: {startDate, endDate, ledgerId: scope.ledgerId ?? undefined},
      getCategoryName: ({id}) => id,
    });
    const rankings = (['expense', 'income'] as const).flatMap(type =>
      [
        selectCategoryShares(state, scope, type, null),
        selectLabelShares(state, scope, type, 'member'),
      ].flatMap(shares => [
        {type, shares},
        {type, shares: listSlices(shares)},
      ]),
    );
    return {
      state,
      scope,
      rankings,
      listTotals: list.totals,
    };
  }

  function checkCases(
    check: (loadedCase: Awaited<ReturnType<typeof loadCase>>) => void,
  ) {
    return fc.assert(
      fc.asyncProperty(anyCase, async ({entries, scope}) =>
        check(await loadCase(entries, scope)),
      ),
      {seed: 2027, numRuns: 60},
    );
  }

  it('the points of a chart add up to the total of the list', () =>
    checkCases(({state, scope, listTotals}) => {
      for (const measure of MEASURES) {
        const {points, total} = selectEntryTrend(state, scope, measure);
        expect(sumAmounts(points.flatMap(({amount}) => amount ?? []))).toBe(
          listTotals[measure],
        );
        expect(total.amount).toBe(listTotals[measure]);
      }
    }));

  it('each ranking and pie adds up to the total of the list', () =>
    checkCases(({rankings, listTotals}) => {
      for (const {type, shares} of rankings) {
        expect(sumAmounts(shares.map(({amount}) => amount))).toBe(
          listTotals[type],
        );
      }
    }));

  it('the percentages of each ranking and pie add up to 100', () =>
    checkCases(({rankings}) => {
      for (const {shares} of rankings) {
        expect(sumBy(shares, 'percent')).toBe(shares.length > 0 ? 100 : 0);
      }
    }));
});
