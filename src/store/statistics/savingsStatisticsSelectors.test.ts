import fc from 'fast-check';
import {sumBy} from 'lodash-es';
import {openStore} from '../../../test/openStore';
import {
  createAdHocPlan,
  createScheduledPlan,
  mergePlanRecords,
} from '../../../test/planFactories';
import {addDays, isDateInRange} from '../../domain/dates';
import {fromCents, sumAmounts} from '../../domain/money';
import {getPeriod, PERIOD_UNITS} from '../../domain/statistics/periods';
import {
  buildCumulativePoints,
  buildDepositTrend,
  rankPlans,
} from '../../domain/statistics/savingsStatistics';
import {listSlices} from '../../domain/statistics/shares';
import type {RecordBatch} from '../../types/records';
import {markSlotDone} from '../plans/slotThunks';
import {selectSavingsHistory} from './savingsStatisticsSelectors';

const TODAY = '2027-03-12';
const WEEK = getPeriod('week', TODAY);

/** Slot n of n.00 is due on n March. */
function createDailyPlan(doneCount: number) {
  return createScheduledPlan(
    {mode: 'day365', baseAmount: '1.00'},
    {startDate: '2027-03-01', doneCount},
  );
}

async function loadHistory(records: RecordBatch, planId: string | null = null) {
  return selectSavingsHistory(
    (await openStore({records})).store.getState(),
    planId,
  );
}

const planMix = mergePlanRecords(
  createAdHocPlan({id: 'active'}, [[TODAY, '30.00']]),
  createAdHocPlan({id: 'archived', archivedAt: `${TODAY}T09:00:00`}, [
    [TODAY, '10.00'],
  ]),
  createAdHocPlan({id: 'deleted', deleted: true}, [[TODAY, '500.00']]),
);

it('counts a late deposit on the day when it was marked done', async () => {
  const {store} = await openStore({records: createDailyPlan(0)});
  store.dispatch(markSlotDone('plan:7'));
  const history = selectSavingsHistory(store.getState(), null);
  expect(
    buildDepositTrend(history, WEEK, TODAY).points.map(({amount}) => amount),
  ).toEqual(['0.00', '0.00', '0.00', '0.00', '8.00', null, null]);
});

it('includes archived plans and leaves out deleted ones', async () => {
  expect(rankPlans(await loadHistory(planMix), WEEK)).toMatchObject([
    {key: 'active', percent: 75},
    {key: 'archived', percent: 25},
  ]);
});

it('narrows the history to one plan', async () => {
  const history = await loadHistory(planMix, 'archived');
  expect(buildDepositTrend(history, WEEK, TODAY).total.amount).toBe('10.00');
});

it('carries earlier deposits into the running total, which ends today', async () => {
  const history = await loadHistory(createDailyPlan(9));
  expect(
    buildCumulativePoints(history, WEEK, TODAY).map(point => [
      point.savedAmount,
      point.dueAmount,
    ]),
  ).toEqual([
    ['36.00', '36.00'],
    ['45.00', '45.00'],
    ['45.00', '55.00'],
    ['45.00', '66.00'],
    ['45.00', '78.00'],
    [null, '91.00'],
    [null, '105.00'],
  ]);
});

it('counts the schedule of the running month through today only', async () => {
  const history = await loadHistory(createDailyPlan(12));
  expect(
    buildCumulativePoints(history, getPeriod('year', TODAY), TODAY)[2],
  ).toMatchObject({
    savedAmount: '78.00',
    dueAmount: '78.00',
  });
});

it('does not let a plan without a schedule hide overdue slots', async () => {
  const history = await loadHistory(
    mergePlanRecords(
      createDailyPlan(11),
      createAdHocPlan({id: 'free'}, [[TODAY, '100.00']]),
    ),
  );
  expect(buildCumulativePoints(history, WEEK, TODAY)[4]).toMatchObject({
    savedAmount: '166.00',
    dueAmount: '178.00',
  });
});

it('the points and the plan shares add up to the deposits of any period', async () => {
  const anyDate = fc.nat(80).map(offset => addDays('2023-12-20', offset));
  const anyDeposit = fc.tuple(
    anyDate,
    fc.integer({min: 1, max: 99_999}).map(fromCents),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(anyDeposit), {maxLength: 12}),
      fc.constantFrom(...PERIOD_UNITS),
      anyDate,
      async (depositLists, unit, date) => {
        const period = getPeriod(unit, date);
        const history = await loadHistory(
          mergePlanRecords(
            ...depositLists.map((deposits, index) =>
              createAdHocPlan({id: `plan${index}`}, deposits),
            ),
          ),
        );
        const expectedTotal = sumAmounts(
          depositLists
            .flat()
            .filter(([depositDate]) => isDateInRange(depositDate, period))
            .map(([, amount]) => amount),
        );
        const {points} = buildDepositTrend(history, period, TODAY);
        const slices = listSlices(rankPlans(history, period));
        expect(sumAmounts(points.flatMap(({amount}) => amount ?? []))).toBe(
          expectedTotal,
        );
        expect(sumAmounts(slices.map(({amount}) => amount))).toBe(
          expectedTotal,
        );
        expect(sumBy(slices, 'percent')).toBe(slices.length > 0 ? 100 : 0);
      },
    ),
    {seed: 2027, numRuns: 60},
  );
});
