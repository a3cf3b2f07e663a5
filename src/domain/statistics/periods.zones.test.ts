import {getComparisonRange, getPeriod, listBuckets, shiftDate} from './periods';

it.each([
  ['a Monday', '2027-03-08', '2027-03-08', '2027-03-14'],
  [
    'a Sunday on which the clocks change',
    '2027-03-14',
    '2027-03-08',
    '2027-03-14',
  ],
  ['New Year’s Day', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['a leap day', '2028-02-29', '2028-02-28', '2028-03-05'],
])('finds the week of %s', (_name, date, startDate, endDate) => {
  expect(getPeriod('week', date)).toEqual({unit: 'week', startDate, endDate});
});

it.each([
  ['2027-02-10', 28],
  ['2028-02-10', 29],
  ['2100-02-10', 28],
])('gives the month of %s %i buckets', (date, bucketCount) => {
  expect(listBuckets(getPeriod('month', date))).toHaveLength(bucketCount);
});

it('ends the February bucket of a leap year on the 29th', () => {
  expect(listBuckets(getPeriod('year', '2028-07-01'))[1]).toEqual({
    key: '2028-02',
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

it('steps from 31 January into February', () => {
  expect(shiftDate('2027-01-31', 'month', 1)).toBe('2027-02-28');
});

it.each([
  ['week', '2027-01-01', '2026-12-21', '2026-12-25'],
  ['month', '2027-03-12', '2027-02-01', '2027-02-12'],
  ['month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
] as const)(
  'compares the %s running on %s with the same part of the previous one',
  (unit, today, startDate, endDate) => {
    expect(getComparisonRange(getPeriod(unit, today), today)).toEqual({
      startDate,
      endDate,
    });
  },
);

it('compares a finished February with all of January', () => {
  expect(
    getComparisonRange(getPeriod('month', '2027-02-10'), '2027-03-12'),
  ).toEqual({startDate: '2027-01-01', endDate: '2027-01-31'});
});
