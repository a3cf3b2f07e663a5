import {calculateBudgetUsage, calculateDailyAllowance} from './budgets';

it.each([
  ['79.99', 'normal'],
  ['80.00', 'warning'],
  ['100.00', 'warning'],
  ['100.01', 'exceeded'],
])('rates %s spent of 100 as %s', (spent, expectedLevel) => {
  expect(calculateBudgetUsage('100.00', spent).level).toBe(expectedLevel);
});

it('spreads what is left over the remaining days, today included', () => {
  expect(
    calculateDailyAllowance('431.00', '2027-03', '2027-03-12'),
  ).toMatchObject({amount: '21.55', remainingDayCount: 20});
});

it('allows nothing once the budget is exceeded', () => {
  expect(calculateDailyAllowance('-5.00', '2027-03', '2027-03-12').amount).toBe(
    '0.00',
  );
});

it('has no allowance for another month', () => {
  expect(calculateDailyAllowance('10.00', '2027-02', '2027-03-12')).toBeNull();
});
