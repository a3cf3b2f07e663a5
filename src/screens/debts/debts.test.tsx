import {fireEvent, screen, within} from '@testing-library/react-native';
import {createLoan} from '../../../test/debtFactories';
import {
  createAccount,
  createDebt,
  createDebtPayment,
} from '../../../test/factories';
import {
  fillField,
  flushUpdates,
  navigate,
  openTab,
  press,
  renderApp,
} from '../../../test/renderApp';

const PARTLY_REPAID_RECORDS = {
  debts: [createDebt({id: 'debt'})],
  debtPayments: [createDebtPayment({amount: '150.00'})],
};

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectRowAmount(name: string, amount: string) {
  const row = screen.getByRole('button', {name});
  expect(within(row).getByText(amount)).toBeOnTheScreen();
}

test('acceptance check 8: a settled debt returns to Open with its remaining amount', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await openTab('Assets');
  await press('See all');

  fireEvent(screen.getByRole('button', {name: /^Sam/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'Settle'},
  });
  await flushUpdates();
  expectText('No open debts');
  await press('Ended', 'radio');
  await press('Restore Sam');
  await press('Open', 'radio');

  expectRowAmount('Sam', '$250.00');
});

test('lends from an account', async () => {
  await renderApp({
    records: {accounts: [createAccount({openingBalance: '1000.00'})]},
  });
  await openTab('Assets');
  await press(/^Add debt/);

  await press('Lent', 'radio');
  await fillField('Lent to', 'Sam');
  await fillField('Amount', '400');
  await press(/^Paid from/);
  await press(/^Checking/, 'radio');
  await press('Save');

  expectRowAmount('Checking', '$600.00');
  expectRowAmount('Sam', '$400.00');
});

test('adds a started loan by its instalment amount', async () => {
  await renderApp();
  await navigate('Debts');
  await press('Add debt');

  await press('Instalments', 'radio');
  await fillField('Loan name', 'Laptop');
  await press('By instalment', 'radio');
  await fillField('Each instalment', '90');
  await fillField('Instalments already paid', '3');
  await press('Save');

  expectRowAmount('Laptop', '−$810.00');
});

test('refuses an overpayment beside the field', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await navigate('DebtDetail', {debtId: 'debt'});
  await press('Record repayment');

  await fillField('Amount', '250.01');
  await press('Save');

  expectText('That is more than is left to repay ($250.00).');
});

test('records a partial repayment in the history', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await navigate('DebtDetail', {debtId: 'debt'});
  await press('Record repayment');

  await fillField('Amount', '30');
  await press('Save');

  expectText('$30.00');
  expect(screen.getByLabelText('Still owed to you $220.00')).toBeOnTheScreen();
});

test('refuses a principal below what was repaid', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await navigate('DebtEditor', {debtId: 'debt'});

  await fillField('Amount', '100');
  await press('Save');

  expectText('That is less than has already been repaid.');
});

test('deletes a debt and undoes that', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await navigate('Debts');
  await press(/^Sam/);

  await press('More');
  await press(/^Delete/);
  expectText('No open debts');
  await press('Undo');

  expectRowAmount('Sam', '$250.00');
});

test('ends a loan with one tap on its last instalment', async () => {
  await renderApp({
    records: createLoan({principal: '270.00', instalments: 3}, 2),
  });
  await navigate('Debts');

  await press('Pay $90.00 for Laptop');

  expectText('No open debts');
});

test('asks before a second instalment is paid early on one day', async () => {
  await renderApp({records: createLoan({}, 3)});
  await navigate('Debts');

  await press('Pay $90.00 for Laptop');
  await press('Pay $90.00 for Laptop');
  await press('Cancel');

  expectText('4 of 12 paid · next 1 May');
});

test('asks before restoring removes the last payment', async () => {
  await renderApp({
    records: createLoan({principal: '180.00', instalments: 2}, 2),
  });
  await navigate('DebtDetail', {debtId: 'loan'});

  await press('Restore');
  await press('Remove and restore');

  expectText('1 of 2 paid · overdue since 1 Feb');
});
