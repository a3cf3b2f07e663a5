import type {RecordBatch} from '../../../src/types/records';
import {createLoan} from '../../debtFactories';
import {createDebt, createDebtPayment} from '../../factories';
import type {Scene} from '../scene';
import {openRoute, pressControl, runSteps, type Step} from '../steps';

const LONG_NAME =
  'Northamptonshire Agricultural Machinery Finance Co-operative';

const OVERDUE_DEBT = createDebt({
  id: 'overdue',
  direction: 'borrowed',
  counterparty: 'Mum',
  principal: '600.00',
  openedOn: '2027-01-10',
  dueDate: '2027-03-05',
  note: 'For the boiler repair',
});

const ENDED_RECORDS: RecordBatch = {
  debts: [
    createDebt({id: 'settled', settledAt: '2027-03-10T10:00:00'}),
    createDebt({
      id: 'overpaid',
      direction: 'borrowed',
      counterparty: 'Priya',
      principal: '150.00',
    }),
  ],
  debtPayments: [
    createDebtPayment({debtId: 'settled', occurredAt: '2027-03-04T10:00:00'}),
    createDebtPayment({debtId: 'overpaid'}),
    createDebtPayment({debtId: 'overpaid'}),
  ],
};

const LARGEST_RECORDS = createLoan(
  {
    counterparty: LONG_NAME,
    principal: '999999999.99',
    instalments: 3,
    instalmentAmount: '333333333.33',
  },
  1,
);

const openList = openRoute('Debts');

const openEndedList = runSteps(
  openList,
  pressControl(t => t('debts.tabs.ended'), 'radio'),
);

function openDebt(debtId: string): Step {
  return openRoute('DebtDetail', {debtId});
}

export const scenes: Scene[] = [
  {
    name: 'list',
    options: {sample: true},
    records: {debts: [OVERDUE_DEBT]},
    prepare: openList,
  },
  {name: 'list-empty', prepare: openList},
  {name: 'list-ended', records: ENDED_RECORDS, prepare: openEndedList},
  {name: 'list-ended-empty', prepare: openEndedList},
  {name: 'list-largest', records: LARGEST_RECORDS, prepare: openList},
  {
    name: 'list-masked',
    options: {sample: true},
    async prepare(page, app) {
      await app.setPreferences({hideBalances: true});
      await openList(page, app);
    },
  },
  {
    name: 'restore-question',
    records: ENDED_RECORDS,
    async prepare(page, app) {
      await openEndedList(page, app);
      const name = app.t('debts.actions.restoreNamed', {name: 'Priya'});
      await page.getByRole('button', {name}).click();
    },
  },
  {name: 'detail', options: {sample: true}, prepare: openDebt('sam')},
  {name: 'detail-loan', options: {sample: true}, prepare: openDebt('laptop')},
  {
    name: 'detail-overdue',
    records: {debts: [OVERDUE_DEBT]},
    prepare: openDebt('overdue'),
  },
  {
    name: 'detail-settled',
    records: ENDED_RECORDS,
    prepare: openDebt('settled'),
  },
  {
    name: 'detail-overpaid',
    records: ENDED_RECORDS,
    prepare: openDebt('overpaid'),
  },
  {name: 'detail-largest', records: LARGEST_RECORDS, prepare: openDebt('loan')},
  {
    name: 'detail-deleted',
    records: {debts: [createDebt({id: 'deleted', deleted: true})]},
    prepare: openDebt('deleted'),
  },
  {
    name: 'detail-menu',
    options: {sample: true},
    async prepare(page, app) {
      await openDebt('sam')(page, app);
      const name = app.t('common.actions.more');
      await page.getByRole('button', {name}).click();
    },
  },
  {
    name: 'repayment-refused',
    options: {sample: true},
    async prepare(page, app) {
      const {t} = app;
      await openDebt('sam')(page, app);
      await page.getByRole('button', {name: t('debts.actions.repay')}).click();
      await page
        .getByLabel(t('common.fields.amount'), {exact: true})
        .fill('300');
      await page.getByRole('button', {name: t('common.actions.save')}).click();
    },
  },
  {name: 'editor', prepare: openRoute('DebtEditor')},
  {
    name: 'editor-errors',
    prepare: runSteps(
      openRoute('DebtEditor'),
      pressControl(t => t('common.actions.save')),
    ),
  },
  {
    name: 'editor-loan',
    async prepare(page, {t, navigate}) {
      await navigate('DebtEditor');
      await page
        .getByRole('radio', {name: t('debts.kinds.instalment')})
        .click();
      await page.getByLabel(t('debts.editor.bases.total')).fill('1000');
    },
  },
  {
    name: 'editor-masked',
    options: {sample: true},
    async prepare(_page, {navigate, setPreferences}) {
      await setPreferences({hideBalances: true});
      await navigate('DebtEditor', {debtId: 'sam'});
    },
  },
];
