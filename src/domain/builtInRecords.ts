import type {
  Category,
  CategoryType,
  CollectionName,
  Ledger,
  PaletteColor,
  Settings,
  StoredRecord,
} from '../types/records';
import {DEFAULT_CURRENCY} from './currencies';
import {createRecordBase} from './records';

/*
 * Built-in records live in code and are stored only once edited, so a new
 * phone's defaults never overwrite an edit made on another phone.
 */

type Appearance = [icon: string, color: PaletteColor];

const LEDGER_APPEARANCES = {
  daily: ['notebook-outline', 'blue'],
  family: ['home-heart', 'pink'],
  travel: ['airplane', 'teal'],
  work: ['briefcase-outline', 'indigo'],
  business: ['store-outline', 'green'],
  renovation: ['hammer-wrench', 'orange'],
  gifts: ['gift-outline', 'purple'],
  baby: ['baby-carriage', 'pink'],
  study: ['school-outline', 'blue'],
} satisfies Record<string, Appearance>;

const EXPENSE_APPEARANCES = {
  food: ['silverware-fork-knife', 'orange'],
  groceries: ['cart-outline', 'teal'],
  transport: ['train-car', 'blue'],
  shopping: ['shopping-outline', 'pink'],
  housing: ['home-outline', 'indigo'],
  utilities: ['flash-outline', 'orange'],
  phone: ['cellphone', 'blue'],
  health: ['heart-pulse', 'pink'],
  education: ['school-outline', 'indigo'],
  fun: ['movie-open-outline', 'purple'],
  travel: ['airplane', 'teal'],
  gifts: ['gift-outline', 'purple'],
  children: ['baby-face-outline', 'orange'],
  pets: ['paw', 'green'],
  fees: ['receipt-text-outline', 'grey'],
  other: ['dots-horizontal', 'grey'],
} satisfies Record<string, Appearance>;

const INCOME_APPEARANCES = {
  salary: ['briefcase-outline', 'green'],
  bonus: ['trophy-outline', 'orange'],
  sideIncome: ['laptop', 'blue'],
  investment: ['chart-line', 'teal'],
  gifts: ['gift-outline', 'purple'],
  reimbursement: ['receipt-text-check-outline', 'indigo'],
  refund: ['cash-refund', 'pink'],
  other: ['dots-horizontal', 'grey'],
} satisfies Record<string, Appearance>;

export type BuiltInId =
  | `ledger.${keyof typeof LEDGER_APPEARANCES}`
  | `category.expense.${keyof typeof EXPENSE_APPEARANCES}`
  | `category.income.${keyof typeof INCOME_APPEARANCES}`;

function buildBuiltIns(
  idPrefix: string,
  appearances: Record<string, Appearance>,
): Ledger[] {
  return Object.entries(appearances).map(([key, [icon, color]], sortIndex) => ({
    ...createRecordBase(`${idPrefix}.${key}`),
    name: null,
    icon,
    color,
    builtIn: true,
    sortIndex,
  }));
}

function buildCategories(
  type: CategoryType,
  appearances: Record<string, Appearance>,
): Category[] {
  return buildBuiltIns(`category.${type}`, appearances).map(fields => ({
    ...fields,
    type,
    parentId: null,
    budgetMonthly: null,
  }));
}

export const DEFAULT_LEDGER_ID: BuiltInId = 'ledger.daily';
export const BUILT_IN_LEDGERS = buildBuiltIns('ledger', LEDGER_APPEARANCES);

export const BUILT_IN_CATEGORIES = [
  ...buildCategories('expense', EXPENSE_APPEARANCES),
  ...buildCategories('income', INCOME_APPEARANCES),
];

export const OTHER_CATEGORY_IDS: Record<CategoryType, BuiltInId> = {
  expense: 'category.expense.other',
  income: 'category.income.other',
};

export const DEFAULT_SETTINGS: Settings = {
  ...createRecordBase('settings'),
  currency: DEFAULT_CURRENCY,
  tabOrder: 'savingsFirst',
};

const BUILT_IN_RECORDS: Partial<Record<CollectionName, StoredRecord[]>> = {
  ledgers: BUILT_IN_LEDGERS,
  categories: BUILT_IN_CATEGORIES,
  settings: [DEFAULT_SETTINGS],
};

export function findBuiltInRecord(
  name: CollectionName,
  id: string,
): StoredRecord | undefined {
  return BUILT_IN_RECORDS[name]?.find(record => record.id === id);
}
