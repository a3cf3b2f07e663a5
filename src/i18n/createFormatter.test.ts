import {BUILT_IN_CATEGORIES} from '../domain/builtInRecords';
import {createFormatter} from './createFormatter';
import {createI18n} from './createI18n';

function getFormatter(language, options = {}) {
  return createFormatter({
    t: createI18n(language).t,
    language,
    currency: 'USD',
    today: '2027-03-12',
    hideBalances: false,
    ...options,
  });
}

it.each([
  ['en', '2027-03-12', 'Today · Fri 12 Mar'],
  ['en', '2026-12-31', 'Thu 31 Dec 2026'],
  ['zh-Hans', '2027-03-11', '昨天 · 3月11日 周四'],
  ['zh-Hans', '2026-12-31', '2026年12月31日 周四'],
])('in %s, heads the day %s with "%s"', (language, date, expectedText) => {
  expect(getFormatter(language).formatDayHeading(date)).toBe(expectedText);
});

it.each([
  ['2027-03-08', '2027-03-14', '8–14 Mar'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
])('formats the range %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(getFormatter('en').formatDateRange({startDate, endDate})).toBe(
    expectedText,
  );
});

it.each([
  ['en', 12_000, '12k'],
  ['zh-Hans', 12_000, '1.2万'],
])('in %s, abbreviates %d as %s', (language, value, expectedText) => {
  expect(getFormatter(language).formatCompact(value)).toBe(expectedText);
});

it('masks a balance while balances are hidden', () => {
  expect(getFormatter('en', {hideBalances: true}).formatBalance('12.00')).toBe(
    '****',
  );
});

it.each([
  [null, '餐饮'],
  ['Meals', 'Meals'],
])(
  'names a built-in category with the stored name %s as %s',
  (name, expectedName) => {
    expect(
      getFormatter('zh-Hans').getName({...BUILT_IN_CATEGORIES[0], name}),
    ).toBe(expectedName);
  },
);
