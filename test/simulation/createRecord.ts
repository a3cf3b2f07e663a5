import {DEFAULT_SETTINGS} from '../../src/domain/builtInRecords';
import {buildRecordSet} from '../../src/domain/records';
import type {
  CollectionName,
  RecordOf,
  RecordSet,
  StoredRecord,
} from '../../src/types/records';
import * as factories from '../factories';

/** Few ids, so that phones often edit the same record. */
const IDS_PER_COLLECTION = 3;

function getId(name: CollectionName, value: number): string {
  return name === 'settings'
    ? DEFAULT_SETTINGS.id
    : `${name}.${value % IDS_PER_COLLECTION}`;
}

function getAmount(value: number): string {
  return `${value + 1}.25`;
}

/** The fields of each record depend on `value`, so that two edits differ. */
const RECORD_FACTORIES: {
  [Name in CollectionName]: (value: number) => RecordOf<Name>;
} = {
  settings: value => ({
    ...DEFAULT_SETTINGS,
    currency: value % 2 === 0 ? 'EUR' : 'JPY',
  }),
  ledgers: value => factories.createLedger({name: `Ledger ${value}`}),
  categories: value =>
    factories.createCategory({budgetMonthly: getAmount(value)}),
  labels: value => factories.createLabel({name: `Label ${value}`}),
  accounts: value =>
    factories.createAccount({openingBalance: getAmount(value)}),
  balanceAdjustments: value =>
    factories.createBalanceAdjustment({
      accountId: getId('accounts', value),
      amount: getAmount(value),
    }),
  plans: value => factories.createPlan({target: getAmount(value)}),
  planSlots: value =>
    factories.createPlanSlot({
      planId: getId('plans', value),
      amount: getAmount(value),
    }),
  debts: value =>
    factories.createDebt({
      accountId: getId('accounts', value),
      principal: getAmount(value),
    }),
  debtPayments: value =>
    factories.createDebtPayment({
      debtId: getId('debts', value),
      accountId: getId('accounts', value),
      amount: getAmount(value),
    }),
  autoRules: value =>
    factories.createAutoRule({
      accountId: getId('accounts', value),
      amount: getAmount(value),
    }),
  entries: value =>
    factories.createEntry({
      accountId: getId('accounts', value),
      amount: getAmount(value),
      occurredAt: `2027-0${(value % 4) + 1}-12T12:00:00`,
    }),
};

export function createRecord(
  name: CollectionName,
  idIndex: number,
  value: number,
): StoredRecord {
  return {...RECORD_FACTORIES[name](value), id: getId(name, idIndex)};
}

/** One record of each collection. */
export function createEveryRecord(): RecordSet {
  return buildRecordSet(name => [createRecord(name, 0, 0)]);
}
