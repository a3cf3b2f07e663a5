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
  openScreen,
  openTab,
  pressControl,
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

it('acceptance check 8: a settled debt returns to Open with its remaining amount', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await openTab('Assets');
  await pressControl('See all');

  fireEvent(screen.getByRole('button', {name: /^Sam/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'Settle'},
  });
  await flushUpdates();
  expectText('No open debts');
  await pressControl('Ended', 'radio');
  await pressControl('Restore Sam');
  await pressControl('Open', 'radio');

  expectRowAmount('Sam', '$250.00');
});

it('lends from an account', async () => {
  await renderApp({
    records: {accounts: [createAccount({openingBalance: '1000.00'})]},
  });
  await openTab('Assets');
  await pressControl(/^Add debt/);

  await pressControl('Lent', 'radio');
  await fillField('Lent to', 'Sam');
  await fillField('Amount', '400');
  await pressControl(/^Paid from/);
  await pressControl(/^Checking/, 'radio');
  await pressControl('Save');

  expectRowAmount('Checking', '$600.00');
  expectRowAmount('Sam', '$400.00');
});

it('adds a started loan by its instalment amount', async () => {
  await renderApp();
  await openScreen('Debts');
  await pressControl('Add debt');

  await pressControl('Instalments', 'radio');
  await fillField('Loan name', 'Laptop');
  await pressControl('By instalment', 'radio');
  await fillField('Each instalment', '90');
  await fillField('Instalments already paid', '3');
  await pressControl('Save');

  expectRowAmount('Laptop', '−$810.00');
});

it('refuses an overpayment beside the field', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await openScreen('DebtDetail', {debtId: 'debt'});
  await pressControl('Record repayment');

  await fillField('Amount', '250.01');
  await pressControl('Save');

  expectText('That is more than is left to repay ($250.00).');
});

it('records a partial repayment in the history', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await openScreen('DebtDetail', {debtId: 'debt'});
  await pressControl('Record repayment');

  await fillField('Amount', '30');
  await pressControl('Save');

  expectText('$30.00');
  expect(screen.getByLabelText('Still owed to you $220.00')).toBeOnTheScreen();
});

it('refuses a principal below what was repaid', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await openScreen('DebtEditor', {debtId: 'debt'});

  await fillField('Amount', '100');
  await pressControl('Save');

  expectText('That is less than has already been repaid.');
});

it('deletes a debt and undoes that', async () => {
  await renderApp({records: PARTLY_REPAID_RECORDS});
  await openScreen('Debts');
  await pressControl(/^Sam/);

  await pressControl('More');
  await pressControl(/^Delete/);
  expectText('No open debts');
  await pressControl('Undo');

  expectRowAmount('Sam', '$250.00');
});

it('ends a loan with one tap on its last instalment', async () => {
  await renderApp({
    records: createLoan({principal: '270.00', instalments: 3}, 2),
  });
  await openScreen('Debts');

  await pressControl('Pay $90.00 for Laptop');

  expectText('No open debts');
});

it('asks before a second instalment is paid early on one day', async () => {
  await renderApp({records: createLoan({}, 3)});
  await openScreen('Debts');

  await pressControl('Pay $90.00 for Laptop');
  await pressControl('Pay $90.00 for Laptop');
  await pressControl('Cancel');

  expectText('4 of 12 paid · next 1 May');
});

it('asks before restoring removes the last payment', async () => {
  await renderApp({
    records: createLoan({principal: '180.00', instalments: 2}, 2),
  });
  await openScreen('DebtDetail', {debtId: 'loan'});

  await pressControl('Restore');
  await pressControl('Remove and restore');

  expectText('1 of 2 paid · overdue since 1 Feb');
});
