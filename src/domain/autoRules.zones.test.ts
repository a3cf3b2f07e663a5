import {listDueDates, listNextDates} from './autoRules';

const createSchedule = (repeat, anchorDate, effectiveFrom = anchorDate) => ({
  repeat,
  anchorDate,
  effectiveFrom,
});

it('clamps a monthly rule from the 31st to 28 February, and returns to the 31st', () => {
  expect(
    listNextDates(createSchedule('monthly', '2027-01-31'), '2027-01-31', 3),
  ).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

it('lists every overdue week up to today', () => {
  expect(
    listDueDates(
      createSchedule('weekly', '2027-04-30'),
      '2027-04-30',
      '2027-05-29',
    ),
  ).toEqual(['2027-05-07', '2027-05-14', '2027-05-21', '2027-05-28']);
});

it('runs next on 4 June after the week of 28 May', () => {
  expect(
    listNextDates(createSchedule('weekly', '2027-04-30'), '2027-05-28', 1),
  ).toEqual(['2027-06-04']);
});

it('lists each day once across a daylight saving change', () => {
  expect(
    listDueDates(
      createSchedule('daily', '2027-03-13'),
      undefined,
      '2027-03-15',
    ),
  ).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
});

it('finds the next month of a rule anchored decades ago', () => {
  expect(
    listNextDates(
      createSchedule('monthly', '1990-01-15', '2027-03-15'),
      undefined,
      1,
    ),
  ).toEqual(['2027-03-15']);
});

it('lists nothing before the first date', () => {
  expect(
    listDueDates(
      createSchedule('daily', '2027-04-01', '2027-03-01'),
      undefined,
      '2027-03-31',
    ),
  ).toEqual([]);
});
