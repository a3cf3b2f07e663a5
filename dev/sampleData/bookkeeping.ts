import {BUILT_IN_CATEGORIES} from '../../src/domain/builtInRecords';
import {
  addDays,
  getDayOfMonth,
  listDates,
  type LocalDate,
} from '../../src/domain/dates';
import {fromCents} from '../../src/domain/money';
import type {Entry, RecordBatch} from '../../src/types/records';
import {createCategory, createEntry, createLabel} from '../../test/factories';

interface RecurringEntry {
  /** Every so many days before today, or one day of each month. */
  schedule: {intervalDays: number} | {dayOfMonth: number};
  time: string;
  /** The amount, and the range by which it varies above that. */
  cents: [base: number, spread: number];
  fields: Partial<Entry>;
}

function createExpenseFields(
  categoryKey: string,
  note: string,
  fields: Partial<Entry> = {},
): Partial<Entry> {
  return {
    categoryId: `category.expense.${categoryKey}`,
    note,
    accountId: 'visa',
    ...fields,
  };
}

const RECURRING_ENTRIES: RecurringEntry[] = [
  {
    schedule: {intervalDays: 3},
    time: '12:20',
    cents: [1250, 1400],
    fields: createExpenseFields('food', 'Lunch with the team', {
      labelIds: ['me'],
    }),
  },
  {
    schedule: {intervalDays: 2},
    time: '08:12',
    cents: [290, 1],
    fields: createExpenseFields('transport', '', {accountId: 'cash'}),
  },
  {
    schedule: {intervalDays: 4},
    time: '09:05',
    cents: [380, 200],
    fields: createExpenseFields('food', 'Flat white', {
      categoryId: 'coffee',
      labelIds: ['cornerCafe'],
    }),
  },
  {
    schedule: {intervalDays: 5},
    time: '10:30',
    cents: [4800, 5200],
    fields: createExpenseFields('groceries', 'Weekly shop', {
      labelIds: ['alex', 'greenMarket'],
    }),
  },
  {
    schedule: {dayOfMonth: 6},
    time: '15:10',
    cents: [15500, 4000],
    fields: createExpenseFields('shopping', 'Clothes', {labelIds: ['me']}),
  },
  {
    schedule: {dayOfMonth: 9},
    time: '20:00',
    cents: [2400, 2500],
    fields: createExpenseFields('fun', 'Cinema', {labelIds: ['alex']}),
  },
  {
    schedule: {dayOfMonth: 1},
    time: '09:00',
    cents: [120000, 1],
    fields: createExpenseFields('housing', 'Rent', {accountId: 'checking'}),
  },
  {
    schedule: {dayOfMonth: 4},
    time: '09:00',
    cents: [7000, 4500],
    fields: createExpenseFields('utilities', 'Electricity', {
      accountId: 'checking',
    }),
  },
  {
    schedule: {dayOfMonth: 18},
    time: '09:00',
    cents: [2900, 1],
    fields: createExpenseFields('phone', ''),
  },
  {
    schedule: {dayOfMonth: 22},
    time: '17:40',
    cents: [1500, 6000],
    fields: createExpenseFields('health', 'Pharmacy'),
  },
  {
    schedule: {dayOfMonth: 7},
    time: '11:00',
    cents: [4000, 9000],
    fields: createExpenseFields('children', 'Swimming lessons', {
      ledgerId: 'ledger.family',
      accountId: 'checking',
    }),
  },
  {
    schedule: {dayOfMonth: 3},
    time: '16:00',
    cents: [6000, 20000],
    fields: createExpenseFields('housing', 'Tiles and paint', {
      ledgerId: 'ledger.renovation',
      accountId: 'checking',
      labelIds: ['kitchen'],
    }),
  },
  {
    schedule: {dayOfMonth: 11},
    time: '09:00',
    cents: [420000, 1],
    fields: {
      type: 'income',
      categoryId: 'category.income.salary',
      accountId: 'checking',
    },
  },
  {
    schedule: {dayOfMonth: 11},
    time: '08:00',
    cents: [91000, 1],
    fields: {
      type: 'transfer',
      categoryId: null,
      note: 'Card payment',
      accountId: 'checking',
      toAccountId: 'visa',
    },
  },
  {
    schedule: {dayOfMonth: 2},
    time: '13:00',
    cents: [5000, 1],
    fields: {
      type: 'transfer',
      categoryId: null,
      note: 'Cash machine',
      accountId: 'checking',
      toAccountId: 'cash',
    },
  },
];

const MONTHLY_BUDGETS: Record<string, string> = {
  'category.expense.food': '120.00',
  'category.expense.groceries': '500.00',
  'category.expense.transport': '150.00',
  'category.expense.shopping': '150.00',
};

// A prime step varies the amounts without a random generator.
const AMOUNT_STEP_CENTS = 7919;

function createDayEntries(date: LocalDate, daysAgo: number): Entry[] {
  return RECURRING_ENTRIES.flatMap(
    ({schedule, time, cents: [base, spread], fields}, index) => {
      const isDue =
        'intervalDays' in schedule
          ? daysAgo % schedule.intervalDays === 0
          : getDayOfMonth(date) === schedule.dayOfMonth;
      return isDue
        ? [
            createEntry({
              id: `sample.${index}.${date}`,
              occurredAt: `${date}T${time}:00`,
              amount: fromCents(
                base + ((daysAgo * AMOUNT_STEP_CENTS) % spread),
              ),
              ...fields,
            }),
          ]
        : [];
    },
  );
}

export function createSampleBookkeeping(today: LocalDate): RecordBatch {
  return {
    categories: [
      ...BUILT_IN_CATEGORIES.flatMap(category => {
        const budgetMonthly = MONTHLY_BUDGETS[category.id];
        return budgetMonthly ? [{...category, budgetMonthly}] : [];
      }),
      createCategory({id: 'coffee', parentId: 'category.expense.food'}),
    ],
    labels: [
      createLabel({id: 'me', name: 'Me'}),
      createLabel({id: 'alex', name: 'Alex'}),
      createLabel({id: 'cornerCafe', kind: 'merchant', name: 'Corner Café'}),
      createLabel({id: 'greenMarket', kind: 'merchant', name: 'Green Market'}),
      createLabel({id: 'kitchen', kind: 'project', name: 'New kitchen'}),
    ],
    entries: listDates({startDate: addDays(today, -380), endDate: today})
      .reverse()
      .flatMap(createDayEntries),
  };
}
