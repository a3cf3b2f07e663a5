import {BUILT_IN_LEDGERS} from '../../../src/domain/builtInRecords';
import {
  createAutoRule,
  createCategory,
  createEntry,
  createLabel,
} from '../../factories';
import type {Scene} from '../scene';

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
  {name: 'menu', prepare: (_page, {navigate}) => navigate('Manage')},
  {
    name: 'ledgers',
    records: {
      ledgers: BUILT_IN_LEDGERS.slice(6).map(ledger => ({
        ...ledger,
        deleted: true,
      })),
    },
    prepare: (_page, {navigate}) => navigate('Ledgers'),
  },
  {
    name: 'ledgers-reorder',
    async prepare(page, {t, navigate}) {
      await navigate('Ledgers');
      await page.getByRole('button', {name: t('manage.reorder')}).click();
    },
  },
  {
    name: 'ledger-invalid',
    async prepare(page, {t, navigate}) {
      await navigate('LedgerEditor');
      await page.getByRole('button', {name: t('common.actions.save')}).click();
    },
  },
  {
    name: 'ledger-last',
    records: {
      ledgers: BUILT_IN_LEDGERS.slice(1).map(ledger => ({
        ...ledger,
        deleted: true,
      })),
    },
    async prepare(page, {t, navigate}) {
      await navigate('LedgerEditor', {ledgerId: 'ledger.daily'});
      await page.getByRole('button', {name: t('manage.ledgers.hide')}).click();
    },
  },
  {
    name: 'appearance',
    async prepare(page, {t, navigate}) {
      await navigate('LedgerEditor', {ledgerId: 'ledger.travel'});
      await page
        .getByRole('button', {name: t('common.fields.appearance')})
        .click();
    },
  },
  {
    name: 'categories',
    options: sample,
    prepare: (_page, {navigate}) => navigate('Categories'),
  },
  {
    name: 'category-editor',
    options: sample,
    prepare: (_page, {navigate}) =>
      navigate('CategoryEditor', {
        type: 'expense',
        categoryId: 'category.expense.food',
      }),
  },
  {name: 'labels-empty', prepare: (_page, {navigate}) => navigate('Labels')},
  {
    name: 'label-editor',
    options: sample,
    records: {labels: [createLabel({deleted: true})]},
    async prepare(page, {navigate}) {
      await navigate('Labels');
      await page.getByRole('button', {name: 'Alex'}).click();
    },
  },
  {name: 'budgets-empty', prepare: (_page, {navigate}) => navigate('Budgets')},
  {
    name: 'budgets',
    options: sample,
    prepare: (_page, {navigate}) => navigate('Budgets'),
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
    prepare: (_page, {navigate}) => navigate('Budgets'),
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
  {name: 'rules-empty', prepare: (_page, {navigate}) => navigate('AutoRules')},
  {
    name: 'rules',
    options: sample,
    records: {autoRules},
    prepare: (_page, {navigate}) => navigate('AutoRules'),
  },
  {
    name: 'rules-expired',
    records: {autoRules},
    prepare: (_page, {navigate}) => navigate('AutoRules'),
  },
  {
    name: 'rule-new',
    options: sample,
    prepare: (_page, {navigate}) => navigate('AutoRuleEditor'),
  },
  {
    name: 'rule-editor',
    options: sample,
    records: {autoRules},
    prepare: (_page, {navigate}) =>
      navigate('AutoRuleEditor', {ruleId: 'rent'}),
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
