import fc from 'fast-check';
import {sumBy} from 'lodash-es';
import {
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {addDays} from '../../domain/dates';
import {fromCents, sumAmounts} from '../../domain/money';
import {MEASURES} from '../../domain/statistics/entryStatistics';
import {getPeriod, PERIOD_UNITS} from '../../domain/statistics/periods';
import {listSlices} from '../../domain/statistics/shares';
import type {Entry} from '../../types/records';
import {selectSearchResult} from '../search/searchSelectors';
import {
  type PeriodScope,
  selectCategoryShares,
  selectEntryTrend,
  selectLabelShares,
} from './entryStatisticsSelectors';

const TODAY = '2027-03-12';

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
  const createIdArbitrary = (records: {id: string}[]) =>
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
        categoryId: createIdArbitrary(categories),
        labelIds: fc.uniqueArray(createIdArbitrary(labels), {maxLength: 2}),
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
          .map(([unit, date, ledgerId]) => ({
            range: getPeriod(unit, date),
            ledgerId,
          })),
      });
    });

  async function loadCase(entries: Entry[], scope: PeriodScope) {
    const {store} = await openStore({records: {categories, labels, entries}});
    const state = store.getState();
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
