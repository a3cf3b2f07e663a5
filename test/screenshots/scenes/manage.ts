import {BUILT_IN_LEDGERS} from '../../../src/domain/builtInRecords';
import {
  createAutoRule,
  createCategory,
  createEntry,
  createLabel,
} from '../../factories';
import type {Scene} from '../scene';
import {openRoute, pressControl, runSteps} from '../steps';

const sample = {sample: true, premium: true};
const monthlyFromApril = {
  repeat: 'monthly',
  accountId: 'checking',
  anchorDate: '2027-04-01',
  effectiveFrom: '2027-04-01',
} as const;
const autoRules = [
  createAutoRule({
    ...monthlyFromApril,
    id: 'rent',
    note: 'Rent',
    amount: '1200.00',
    categoryId: 'category.expense.housing',
  }),
  createAutoRule({
    ...monthlyFromApril,
    type: 'income',
    amount: '4200.00',
    categoryId: 'category.income.salary',
    anchorDate: '2027-04-11',
  }),
  createAutoRule({
    note: 'Gym',
    amount: '9.50',
    repeat: 'weekly',
    active: false,
    categoryId: 'category.expense.health',
  }),
];

export const scenes: Scene[] = [
  {name: 'menu', prepare: openRoute('Manage')},
  {
    name: 'ledgers',
    records: {
      ledgers: BUILT_IN_LEDGERS.slice(6).map(ledger => ({
        ...ledger,
        deleted: true,
      })),
    },
    prepare: openRoute('Ledgers'),
  },
  {
    name: 'ledgers-reorder',
    prepare: runSteps(
      openRoute('Ledgers'),
      pressControl(t => t('manage.reorder')),
    ),
  },
  {
    name: 'ledger-invalid',
    prepare: runSteps(
      openRoute('LedgerEditor'),
      pressControl(t => t('common.actions.save')),
    ),
  },
  {
    name: 'ledger-last',
    records: {
      ledgers: BUILT_IN_LEDGERS.slice(1).map(ledger => ({
        ...ledger,
        deleted: true,
      })),
    },
    prepare: runSteps(
      openRoute('LedgerEditor', {ledgerId: 'ledger.daily'}),
      pressControl(t => t('manage.ledgers.hide')),
    ),
  },
  {
    name: 'appearance',
    prepare: runSteps(
      openRoute('LedgerEditor', {ledgerId: 'ledger.travel'}),
      pressControl(t => t('common.fields.appearance')),
    ),
  },
  {
    name: 'categories',
    options: sample,
    prepare: openRoute('Categories'),
  },
  {
    name: 'category-editor',
    options: sample,
    prepare: openRoute('CategoryEditor', {
      type: 'expense',
      categoryId: 'category.expense.food',
    }),
  },
  {name: 'labels-empty', prepare: openRoute('Labels')},
  {
    name: 'label-editor',
    options: sample,
    records: {labels: [createLabel({deleted: true})]},
    async prepare(page, {navigate}) {
      await navigate('Labels');
      await page.getByRole('button', {name: 'Alex'}).click();
    },
  },
  {name: 'budgets-empty', prepare: openRoute('Budgets')},
  {
    name: 'budgets',
    options: sample,
    prepare: openRoute('Budgets'),
  },
  {
    name: 'budgets-largest',
    records: {
      categories: [
        createCategory({
          id: 'long',
          name: 'Everything for the long summer holiday with the whole family',
          budgetMonthly: '500000000.00',
        }),
      ],
      entries: [createEntry({categoryId: 'long', amount: '999999999.99'})],
    },
    prepare: openRoute('Budgets'),
  },
  {
    name: 'budget-editor',
    options: sample,
    async prepare(page, {t, navigate}) {
      await navigate('Budgets');
      await page
        .getByRole('button', {name: t('builtIns.category.expense.food')})
        .click();
    },
  },
  {name: 'rules-empty', prepare: openRoute('AutoRules')},
  {
    name: 'rules',
    options: sample,
    records: {autoRules},
    prepare: openRoute('AutoRules'),
  },
  {
    name: 'rules-expired',
    records: {autoRules},
    prepare: openRoute('AutoRules'),
  },
  {
    name: 'rule-new',
    options: sample,
    prepare: openRoute('AutoRuleEditor'),
  },
  {
    name: 'rule-editor',
    options: sample,
    records: {autoRules},
    prepare: openRoute('AutoRuleEditor', {ruleId: 'rent'}),
  },
  {
    name: 'rule-date',
    options: sample,
    async prepare(page, {t, navigate}) {
      await navigate('AutoRuleEditor');
      await page
        .getByRole('button', {name: t('manage.rules.firstDate')})
        .click();
    },
  },
];
