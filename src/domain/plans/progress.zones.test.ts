import {
  createAdHocPlan,
  createScheduledPlan,
  type PlanRecords,
} from '../../../test/planFactories';
import {addDays} from '../dates';
import {calculateOverview} from './overview';
import {getPeriodIndex} from './periods';
import {calculateProgress, countPlanStreak} from './progress';
import {summarizeSlots} from './slots';

const TODAY = '2027-03-12';

function getProgress({plans: [plan], planSlots}: PlanRecords) {
  return calculateProgress(plan, summarizeSlots(planSlots), TODAY);
}

function createDay365(dayNumber: number, doneCount: number) {
  return createScheduledPlan(
    {mode: 'day365', baseAmount: '1.00'},
    {startDate: addDays(TODAY, 1 - dayNumber), doneCount},
  );
}

function createWeek52(elapsedDays: number, doneCount: number) {
  return createScheduledPlan(
    {mode: 'week52', baseAmount: '10.00'},
    {startDate: addDays(TODAY, -elapsedDays), doneCount},
  );
}

describe('scheduled plans', () => {
  it('asks for 100.00 with 7 overdue slots of 721.00 on day 107 after 99 deposits', () => {
    const progress = getProgress(createDay365(107, 99));
    expect(progress).toMatchObject({
      todayAmount: '100.00',
      overdueAmount: '721.00',
      expectedAmount: '5671.00',
    });
    expect(progress.overdueSlots).toHaveLength(7);
  });

  it('takes the lowest undone index whatever the stored order', () => {
    const records = createDay365(5, 2);
    expect(
      getProgress({...records, planSlots: records.planSlots.reverse()})
        .todayAmount,
    ).toBe('3.00');
  });

  it('still shows the next amount when today is done', () => {
    expect(getProgress(createDay365(3, 3))).toMatchObject({
      isTodayDone: true,
      todayAmount: '4.00',
    });
  });

  it.each([
    [6, '0.00'],
    [7, '10.00'],
  ])(
    'after %d days, has %s overdue of a weekly plan',
    (elapsedDays, expected) => {
      expect(getProgress(createWeek52(elapsedDays, 0)).overdueAmount).toBe(
        expected,
      );
    },
  );

  it.each([
    ['2027-02-27', 0],
    ['2027-02-28', 1],
    ['2027-03-30', 1],
    ['2027-01-30', -1],
  ])(
    'puts %s in period %d of a monthly plan from 31 January',
    (date, expected) => {
      expect(
        getPeriodIndex({mode: 'twelve', startDate: '2027-01-31'}, date),
      ).toBe(expected);
    },
  );

  it.each([
    ['before the start', -1, 0, '2028-03-12'],
    ['with today open', 119, 118, '2027-11-13'],
    ['with today done', 119, 119, '2027-11-13'],
    ['two days overdue', 119, 116, '2027-11-15'],
    ['two days ahead', 119, 121, '2027-11-11'],
  ])('projects the finish %s', (_name, dayNumber, doneCount, expected) => {
    expect(getProgress(createDay365(dayNumber, doneCount)).finishDate).toBe(
      expected,
    );
  });

  it('is not complete while its slots have not synced', () => {
    expect(getProgress({...createDay365(1, 0), planSlots: []}).status).toBe(
      'active',
    );
  });
});

describe('ad-hoc plans', () => {
  const createFlexSave = (target: string, deadline: string) =>
    createAdHocPlan(
      {mode: 'flexSave', target, startDate: '2027-03-01', deadline},
      [['2027-03-02', '400.00']],
    );

  it('stays active without a target after a deposit of 10', () => {
    expect(getProgress(createAdHocPlan({}, [[TODAY, '10.00']])).status).toBe(
      'active',
    );
  });

  it.each([
    ['9.99', 'active'],
    ['10.00', 'complete'],
    ['11.00', 'complete'],
  ])('with %s of 10.00 is %s', (amount, expected) => {
    expect(
      getProgress(createAdHocPlan({target: '10.00'}, [[TODAY, amount]])).status,
    ).toBe(expected);
  });

  it('suggests 20.00 for 600 over 30 days including today', () => {
    expect(
      getProgress(createFlexSave('1000.00', '2027-04-10')).todayAmount,
    ).toBe('20.00');
  });

  it('rounds the suggestion up', () => {
    expect(
      getProgress(createFlexSave('500.00', '2027-03-14')).todayAmount,
    ).toBe('33.34');
  });

  it('suggests the whole remainder after the deadline', () => {
    expect(getProgress(createFlexSave('1000.00', '2027-03-11'))).toMatchObject({
      todayAmount: '600.00',
      isPastDeadline: true,
    });
  });

  it('projects the finish from the average daily deposit', () => {
    const records = createAdHocPlan(
      {target: '300.00', startDate: '2027-03-03'},
      [['2027-03-04', '100.00']],
    );
    expect(getProgress(records).finishDate).toBe('2027-04-01');
  });

  it('projects no finish beyond a century', () => {
    expect(
      getProgress(createAdHocPlan({target: '999999999.99'}, [[TODAY, '0.01']]))
        .finishDate,
    ).toBeNull();
  });
});

describe('streaks', () => {
  it.each([
    [10, 10],
    [9, 9],
    [8, 0],
  ])('on day 10 after %d daily deposits is %d', (doneCount, expected) => {
    expect(countPlanStreak(getProgress(createDay365(10, doneCount)))).toBe(
      expected,
    );
  });

  it('counts weeks for a weekly plan', () => {
    expect(countPlanStreak(getProgress(createWeek52(23, 3)))).toBe(3);
  });

  it('joins the days of all plans, archived ones included', () => {
    const progresses = [
      createAdHocPlan({archivedAt: `${TODAY}T09:00:00`}, [
        ['2027-03-11', '5.00'],
      ]),
      createAdHocPlan({}, [
        ['2027-03-10', '1.00'],
        [TODAY, '1.00'],
      ]),
    ].map(getProgress);
    expect(calculateOverview(progresses, TODAY)).toMatchObject({
      streakDays: 3,
      savedAmount: '2.00',
    });
  });
});

it('counts as due only the plans that have started and are not done today', () => {
  const progresses = [
    createDay365(5, 4),
    createDay365(3, 3),
    createDay365(0, 0),
    createWeek52(8, 1),
  ].map(getProgress);
  expect(calculateOverview(progresses, TODAY).dueToday).toBe('25.00');
});
