import type {RecordBatch} from '../../../src/types/records';
import {
  createAccount,
  createBalanceAdjustment,
  createDebt,
  createEntry,
} from '../../factories';
import type {Scene} from '../scene';
import {openRoute, openTab, type Step} from '../steps';

const LONG_NAME =
  'Joint savings account at the building society in Northampton';

const LARGEST_RECORDS: RecordBatch = {
  accounts: [
    createAccount({
      id: 'large',
      name: LONG_NAME,
      openingBalance: '999999999.99',
    }),
    createAccount({
      name: LONG_NAME,
      kind: 'card',
      openingBalance: '-999999999.99',
      sortIndex: 1,
    }),
    createAccount({
      name: 'Club treasury',
      kind: 'other',
      includeInNet: false,
      openingBalance: '820.00',
      sortIndex: 2,
    }),
  ],
  entries: [
    createEntry({
      accountId: 'large',
      type: 'income',
      categoryId: 'category.income.salary',
      amount: '999999999.99',
      note: LONG_NAME,
    }),
  ],
  debts: [createDebt({counterparty: LONG_NAME, principal: '999999999.99'})],
};

const HISTORY_RECORDS: RecordBatch = {
  accounts: [
    createAccount({id: 'bank', openingBalance: '1500.00'}),
    createAccount({id: 'wallet', name: 'Wallet', kind: 'cash'}),
  ],
  balanceAdjustments: [createBalanceAdjustment({accountId: 'bank'})],
  debts: [createDebt({accountId: 'bank', openedOn: '2027-03-11'})],
  entries: [
    createEntry({
      type: 'transfer',
      categoryId: null,
      accountId: 'bank',
      toAccountId: 'wallet',
      amount: '60.00',
      occurredAt: '2027-03-12T09:00:00',
    }),
    createEntry({
      accountId: 'bank',
      source: 'import',
      affectsBalance: false,
      occurredAt: '2027-03-11T08:00:00',
    }),
  ],
};

const HIDDEN_ACCOUNT_RECORDS: RecordBatch = {
  accounts: [
    createAccount({openingBalance: '500.00', openedOn: '2027-03-12'}),
    createAccount({id: 'old', name: 'Old card', kind: 'card', deleted: true}),
  ],
};

const openAssets = openTab('Assets');

function openAccount(accountId: string): Step {
  return openRoute('AccountDetail', {accountId});
}

export const scenes: Scene[] = [
  {name: 'tab', options: {sample: true}, prepare: openAssets},
  {
    name: 'tab-month-selected',
    options: {sample: true},
    async prepare(page, app) {
      await openAssets(page, app);
      const name = app.t('assets.trend', {values: ''});
      await page.getByRole('img', {name}).click();
    },
  },
  {
    name: 'tab-masked',
    options: {sample: true},
    async prepare(page, app) {
      await app.setPreferences({hideBalances: true});
      await openAssets(page, app);
    },
  },
  {name: 'tab-empty', prepare: openAssets},
  {name: 'tab-largest', records: LARGEST_RECORDS, prepare: openAssets},
  {
    name: 'tab-hidden-accounts',
    records: HIDDEN_ACCOUNT_RECORDS,
    async prepare(page, app) {
      await openAssets(page, app);
      const name = app.t('assets.hiddenAccounts');
      await page.getByRole('button', {name}).click();
    },
  },
  {
    name: 'editor-card',
    async prepare(page, {t, navigate}) {
      await navigate('AccountEditor');
      await page
        .getByRole('radio', {name: t('common.accountKinds.card')})
        .click();
      await page.getByLabel(t('assets.balance.amountOwed')).fill('642.40');
    },
  },
  {
    name: 'editor-errors',
    async prepare(page, {t, navigate}) {
      await navigate('AccountEditor');
      await page
        .getByRole('textbox', {name: t('assets.balance.label')})
        .fill('1.005');
      await page.getByRole('button', {name: t('common.actions.save')}).click();
    },
  },
  {name: 'account', options: {sample: true}, prepare: openAccount('checking')},
  {
    name: 'account-history',
    records: HISTORY_RECORDS,
    prepare: openAccount('bank'),
  },
  {
    name: 'account-largest',
    records: LARGEST_RECORDS,
    prepare: openAccount('large'),
  },
  {
    name: 'account-hidden',
    records: HIDDEN_ACCOUNT_RECORDS,
    prepare: openAccount('old'),
  },
  {
    name: 'account-adjust',
    options: {sample: true},
    async prepare(page, app) {
      await openAccount('visa')(page, app);
      const name = app.t('assets.account.adjust');
      await page.getByRole('button', {name}).click();
    },
  },
  {
    name: 'account-menu',
    records: HISTORY_RECORDS,
    async prepare(page, app) {
      await app.setPreferences({hideBalances: true});
      await openAccount('bank')(page, app);
      const name = app.t('common.actions.more');
      await page.getByRole('button', {name}).click();
    },
  },
  {
    name: 'account-edit',
    records: HISTORY_RECORDS,
    prepare: openRoute('AccountEditor', {accountId: 'bank'}),
  },
  {name: 'account-missing', prepare: openAccount('unknown')},
];
