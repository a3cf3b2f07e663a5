import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getMsUntilMidnight,
  getWeekRange,
  getYearRange,
  listDates,
  listMonths,
  shiftMonth,
  toLocalDateTime,
} from './dates';

// In New York, daylight saving starts on 14 March 2027 and ends on 7 November.

it.each([
  '2027-01-01T00:00:00',
  '2027-03-14T03:30:00',
  '2027-11-07T01:30:00',
  '2027-12-31T23:59:59',
])('reads the local time %s back from its timestamp', dateTime => {
  expect(toLocalDateTime(new Date(dateTime).getTime())).toBe(dateTime);
});

it('clamps a monthly date from 31 January to each month', () => {
  expect([1, 2, 3].map(count => addMonths('2027-01-31', count))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

it.each([
  ['2027-03-08', '2027-03-08', '2027-03-14'],
  ['2027-03-14', '2027-03-08', '2027-03-14'],
  ['2019-01-02', '2018-12-31', '2019-01-06'],
])('starts the week of %s on Monday %s', (date, startDate, endDate) => {
  expect(getWeekRange(date)).toEqual({startDate, endDate});
});

it('puts 31 December in its calendar year, whatever its week', () => {
  expect(getYearRange('2018-12-31')).toEqual({
    startDate: '2018-01-01',
    endDate: '2018-12-31',
  });
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

it('shifts a month across a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('adds days across the end of daylight saving', () => {
  expect(addDays('2027-11-07', 1)).toBe('2027-11-08');
});

it('counts whole days across the start of daylight saving', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('lists the dates of a range, both ends included', () => {
  expect(listDates({startDate: '2027-03-13', endDate: '2027-03-15'})).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

it('lists the months that a range touches', () => {
  expect(listMonths({startDate: '2026-12-31', endDate: '2027-01-01'})).toEqual([
    '2026-12',
    '2027-01',
  ]);
});

it.each([
  ['2027-03-14T00:30:00', '2027-03-15T00:00:00'],
  ['2027-11-07T00:00:00', '2027-11-08T00:00:00'],
])('finds the midnight after %s', (dateTime, expected) => {
  const timestampMs = new Date(dateTime).getTime();
  expect(toLocalDateTime(timestampMs + getMsUntilMidnight(timestampMs))).toBe(
    expected,
  );
});
