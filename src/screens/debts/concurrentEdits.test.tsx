import {screen} from '@testing-library/react-native';
import {createLoan} from '../../../test/debtFactories';
import {
  createAccount,
  createDebt,
  createDebtPayment,
} from '../../../test/factories';
import {listDatabaseRecords, type TestDevice} from '../../../test/openStore';
import {receiveRecords} from '../../../test/receiveRecords';
import {
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type {RecordBatch} from '../../types/records';

const DEBT = createDebt({id: 'debt'});
const PAYMENT = createDebtPayment({amount: '150.00'});

let phone: TestDevice;

const getPayment = () => listDatabaseRecords(phone).debtPayments[0];

async function openDebt(debtId: string, records: RecordBatch) {
  const accounts = [createAccount({id: 'bank'})];
  phone = await renderApp({records: {accounts, ...records}});
  await openScreen('DebtDetail', {debtId});
}

function receiveDebtDeletion() {
  const [debt] = listDatabaseRecords(phone).debts;
  return receiveRecords(phone, {debts: [{...debt, deleted: true}]});
}

describe('the sheet of a stored repayment', () => {
  beforeEach(async () => {
    await openDebt('debt', {debts: [DEBT], debtPayments: [PAYMENT]});
    await pressControl(/^Repayment/);
  });

  it('keeps a synced account and date when the amount is edited', async () => {
    const fields = {accountId: 'bank', occurredAt: '2027-03-11T08:00:00'};
    await receiveRecords(phone, {debtPayments: [{...PAYMENT, ...fields}]});
    await fillField('Amount', '30');
    await pressControl('Save');
    expect(getPayment()).toMatchObject({...fields, amount: '30.00'});
  });

  it('keeps a synced amount when the account is edited', async () => {
    await receiveRecords(phone, {
      debtPayments: [{...PAYMENT, amount: '90.00'}],
    });
    await pressControl(/^Paid into/);
    await pressControl(/^Checking/, 'radio');
    await pressControl('Save');
    expect(getPayment()).toMatchObject({amount: '90.00', accountId: 'bank'});
  });

  it('restores the repayment that a sync deleted', async () => {
    await receiveRecords(phone, {debtPayments: [{...PAYMENT, deleted: true}]});
    await fillField('Amount', '30');
    await pressControl('Save');
    expect(getPayment()).toMatchObject({amount: '30.00', deleted: false});
  });
});

it('keeps the account of an instalment that a sync paid while its sheet was open', async () => {
  await openDebt('loan', createLoan());
  await pressControl(/^Instalment 1(?!\d)/);
  const [payment] = createLoan({}, 1).debtPayments;
  await receiveRecords(phone, {
    debtPayments: [{...payment, accountId: 'bank'}],
  });
  await pressControl('Save');
  expect(getPayment().accountId).toBe('bank');
});

describe('a debt that a sync deleted', () => {
  it('is restored by the open repayment sheet, which reports that', async () => {
    await openDebt('debt', {debts: [DEBT]});
    await pressControl('Record repayment');
    await receiveDebtDeletion();
    await fillField('Amount', '30');
    await pressControl('Save');
    expect(screen.queryByText('This debt has been deleted.')).toBeNull();
    expect(screen.getByText(/Sam had been deleted/)).toBeOnTheScreen();
  });

  it('is restored by confirming the open restore dialog', async () => {
    await openDebt('loan', createLoan({}, 12));
    await pressControl('Restore');
    await receiveDebtDeletion();
    await pressControl('Remove and restore');
    expect(screen.queryByText('This debt has been deleted.')).toBeNull();
  });
});
