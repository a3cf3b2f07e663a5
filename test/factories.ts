import {createRecordBase} from '../src/domain/records';
import type {
  Account,
  AutoRule,
  BalanceAdjustment,
  Category,
  Debt,
  DebtPayment,
  Entry,
  Label,
  Ledger,
  Plan,
  PlanSlot,
} from '../src/types/records';

/* The default dates match the fake clock: Friday 12 March 2027, 12:40. */

export function createEntry(fields: Partial<Entry> = {}): Entry {
  return {
    ...createRecordBase(),
    ledgerId: 'ledger.daily',
    type: 'expense',
    amount: '10.00',
    categoryId: 'category.expense.food',
    accountId: null,
    toAccountId: null,
    occurredAt: '2027-03-12T12:00:00',
    labelIds: [],
    note: '',
    source: 'manual',
    importHash: null,
    importBatchId: null,
    affectsBalance: true,
    ...fields,
  };
}

export function createAccount(fields: Partial<Account> = {}): Account {
  return {
    ...createRecordBase(),
    name: 'Checking',
    kind: 'bank',
    openingBalance: '0.00',
    openedOn: '2027-01-01',
    includeInNet: true,
    sortIndex: 0,
    ...fields,
  };
}

export function createBalanceAdjustment(
  fields: Partial<BalanceAdjustment> = {},
): BalanceAdjustment {
  return {
    ...createRecordBase(),
    accountId: 'account',
    amount: '5.00',
    occurredAt: '2027-03-12T12:00:00',
    ...fields,
  };
}

export function createLedger(fields: Partial<Ledger> = {}): Ledger {
  return {
    ...createRecordBase(),
    name: 'Wedding',
    icon: 'ring',
    color: 'pink',
    builtIn: false,
    sortIndex: 100,
    ...fields,
  };
}

export function createCategory(fields: Partial<Category> = {}): Category {
  return {
    ...createRecordBase(),
    type: 'expense',
    name: 'Coffee',
    icon: 'coffee-outline',
    color: 'orange',
    parentId: null,
    budgetMonthly: null,
    builtIn: false,
    sortIndex: 100,
    ...fields,
  };
}

export function createLabel(fields: Partial<Label> = {}): Label {
  return {...createRecordBase(), kind: 'member', name: 'Sam', ...fields};
}

export function createPlan(fields: Partial<Plan> = {}): Plan {
  return {
    ...createRecordBase(),
    name: 'Rainy day',
    mode: 'free',
    baseAmount: null,
    target: null,
    startDate: '2027-03-12',
    periodCount: 0,
    icon: 'piggy-bank-outline',
    color: 'blue',
    deadline: null,
    archivedAt: null,
    createdAt: 0,
    ...fields,
  };
}

export function createPlanSlot(fields: Partial<PlanSlot> = {}): PlanSlot {
  return {
    ...createRecordBase(),
    planId: 'plan',
    index: 0,
    dueDate: '2027-03-12',
    amount: '1.00',
    done: false,
    doneAt: null,
    note: null,
    ...fields,
  };
}

export function createDebt(fields: Partial<Debt> = {}): Debt {
  return {
    ...createRecordBase(),
    direction: 'lent',
    counterparty: 'Sam',
    principal: '400.00',
    instalments: null,
    instalmentAmount: null,
    dueDate: null,
    accountId: null,
    openedOn: '2027-03-01',
    note: '',
    settledAt: null,
    ...fields,
  };
}

export function createDebtPayment(
  fields: Partial<DebtPayment> = {},
): DebtPayment {
  return {
    ...createRecordBase(),
    debtId: 'debt',
    amount: '100.00',
    accountId: null,
    occurredAt: '2027-03-12T12:00:00',
    ...fields,
  };
}

export function createAutoRule(fields: Partial<AutoRule> = {}): AutoRule {
  return {
    ...createRecordBase(),
    type: 'expense',
    amount: '3.00',
    categoryId: 'category.expense.food',
    accountId: null,
    ledgerId: 'ledger.daily',
    repeat: 'daily',
    active: true,
    note: '',
    anchorDate: '2027-03-12',
    effectiveFrom: '2027-03-12',
    ...fields,
  };
}
