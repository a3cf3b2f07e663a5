import {createLoan} from '../../../test/debtFactories';
import {
  createAccount,
  createDebt,
  createDebtPayment,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {OverpaymentError} from '../../domain/debts/progress';
import {zDebt, zDebtPayment} from '../../types/api/zod.gen';
import type {RecordBatch} from '../../types/records';
import {selectBalance} from '../assets/balanceSelectors';
import {selectNetWorth} from '../assets/netWorthSelectors';
import {undoWrite} from '../undoThunks';
import {selectDebtProgress} from './debtSelectors';
import {
  addDebt,
  createPaymentDraft,
  restoreDebt,
  savePayment,
  settleDebt,
  updateDebt,
} from './debtThunks';

/** A store with a bank account of 1,000. */
async function openBank(records: RecordBatch = {}) {
  const accounts = [createAccount({id: 'bank', openingBalance: '1000.00'})];
  const {store} = await openStore({records: {accounts, ...records}});
  return {
    dispatch: store.dispatch,
    getBalance: () => selectBalance(store.getState(), 'bank'),
    getNetWorth: () => selectNetWorth(store.getState()).total,
    getProgress: (debtId = 'debt') =>
      selectDebtProgress(store.getState(), debtId)!,
  };
}

const LENT_DEBT = createDebt({id: 'debt', accountId: 'bank'});

it('restores 250 after lending 400, a repayment of 150 and settling', async () => {
  const {dispatch, getProgress} = await openBank({debts: [LENT_DEBT]});
  dispatch(savePayment(createDebtPayment({amount: '150.00'})));

  dispatch(settleDebt('debt'));
  expect(getProgress()).toMatchObject({status: 'ended', remaining: '0.00'});
  dispatch(restoreDebt('debt'));

  expect(getProgress()).toMatchObject({status: 'open', remaining: '250.00'});
});

it('takes a bank of 1,000 to 600 by lending 400, and back by deleting the debt', async () => {
  const {dispatch, getBalance} = await openBank({debts: [LENT_DEBT]});
  expect(getBalance()).toBe('600.00');

  dispatch(updateDebt('debt', {deleted: true}));

  expect(getBalance()).toBe('1000.00');
});

it('reverses the payments of a deleted debt', async () => {
  const {dispatch, getBalance} = await openBank({
    debts: [LENT_DEBT],
    debtPayments: [createDebtPayment({accountId: 'bank'})],
  });

  dispatch(updateDebt('debt', {deleted: true}));

  expect(getBalance()).toBe('1000.00');
});

describe.each([
  {direction: 'lent', balance: '600.00', balanceAfterPayment: '700.00'},
  {direction: 'borrowed', balance: '1400.00', balanceAfterPayment: '1300.00'},
] as const)('a $direction debt with an account', expected => {
  const debts = [{...LENT_DEBT, direction: expected.direction}];

  it('leaves net worth unchanged', async () => {
    const {getBalance, getNetWorth} = await openBank({debts});

    expect([getBalance(), getNetWorth()]).toEqual([
      expected.balance,
      '1000.00',
    ]);
  });

  it('leaves net worth unchanged by a repayment', async () => {
    const {dispatch, getBalance, getNetWorth} = await openBank({debts});

    dispatch(savePayment(createDebtPayment({accountId: 'bank'})));

    expect([getBalance(), getNetWorth()]).toEqual([
      expected.balanceAfterPayment,
      '1000.00',
    ]);
  });
});

it('moves no balance by settling', async () => {
  const {dispatch, getBalance} = await openBank({debts: [LENT_DEBT]});

  dispatch(settleDebt('debt'));

  expect(getBalance()).toBe('600.00');
});

it('refuses an overpayment', async () => {
  const {dispatch} = await openBank({debts: [LENT_DEBT]});

  expect(() =>
    dispatch(savePayment(createDebtPayment({amount: '400.01'}))),
  ).toThrow(OverpaymentError);
});

it('lets an edited payment grow to the full principal, which ends the debt', async () => {
  const payment = createDebtPayment({amount: '300.00'});
  const {dispatch, getProgress} = await openBank({
    debts: [LENT_DEBT],
    debtPayments: [payment],
  });

  dispatch(savePayment({...payment, amount: '400.00'}));

  expect(getProgress().status).toBe('ended');
});

it('removes the last payment when restoring a repaid loan', async () => {
  const {dispatch, getProgress} = await openBank(createLoan({}, 12));

  dispatch(restoreDebt('loan'));

  expect(getProgress('loan')).toMatchObject({
    status: 'open',
    remaining: '90.00',
    paidCount: 11,
  });
});

it('removes both payments when two phones each repaid in full', async () => {
  const {dispatch, getProgress} = await openBank({
    debts: [LENT_DEBT],
    debtPayments: [
      createDebtPayment({amount: '400.00'}),
      createDebtPayment({amount: '400.00'}),
    ],
  });

  dispatch(restoreDebt('debt'));

  expect(getProgress()).toMatchObject({status: 'open', remaining: '400.00'});
});

it('ends the loan again when restoring is undone', async () => {
  const {dispatch, getProgress} = await openBank(createLoan({}, 12));

  dispatch(undoWrite(dispatch(restoreDebt('loan'))));

  expect(getProgress('loan').status).toBe('ended');
});

it("moves a loan's account by its payments only", async () => {
  const {dispatch, getProgress, getBalance} = await openBank(
    createLoan({accountId: 'bank'}),
  );
  expect(getBalance()).toBe('1000.00');

  dispatch(
    savePayment(
      dispatch(createPaymentDraft('loan', getProgress('loan').nextInstalment)),
    ),
  );

  expect(getBalance()).toBe('910.00');
});

it('gives an instalment payment the same id on every phone', async () => {
  const {dispatch, getProgress} = await openBank(createLoan({}, 3));

  const draft = dispatch(
    createPaymentDraft('loan', getProgress('loan').nextInstalment),
  );

  expect(draft.id).toBe('loan:3');
});

it('proposes no account for a payment when the account is hidden', async () => {
  const {dispatch} = await openBank({
    accounts: [createAccount({id: 'bank', deleted: true})],
    debts: [LENT_DEBT],
  });

  expect(dispatch(createPaymentDraft('debt')).accountId).toBeNull();
});

describe('a new loan with paid instalments', () => {
  const {id, updatedAt, deleted, settledAt, ...fields} = createLoan({
    accountId: 'bank',
  }).debts[0]!;

  it('counts them without moving a balance', async () => {
    const {dispatch, getProgress, getBalance} = await openBank();

    const debt = dispatch(addDebt(fields, 3));

    expect([getProgress(debt.id).remaining, getBalance()]).toEqual([
      '810.00',
      '1000.00',
    ]);
  });

  it("satisfies the server's schemas", async () => {
    const {dispatch, getProgress} = await openBank();

    const {debt, payments} = getProgress(dispatch(addDebt(fields, 3)).id);

    expect(zDebt.safeParse(debt).error).toBeUndefined();
    expect(
      zDebtPayment.array().length(3).safeParse(payments).error,
    ).toBeUndefined();
  });
});
