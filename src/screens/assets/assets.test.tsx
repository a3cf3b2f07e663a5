import {screen} from '@testing-library/react-native';
import {createLoan} from '../../../test/debtFactories';
import {
  createAccount,
  createBalanceAdjustment,
  createDebt,
  createDebtPayment,
  createEntry,
} from '../../../test/factories';
import {
  fillField,
  navigate,
  openTab,
  press,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {selectDebtProgress} from '../../store/debts/debtSelectors';

const BANK = createAccount({id: 'bank', openingBalance: '500.00'});

function expectLabel(label: string) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('accounts', () => {
  test("stores a card's amount owed as a negative balance", async () => {
    await renderApp();
    await openTab('Assets');
    await press('Add account');

    await press('Card', 'radio');
    await fillField('Name', 'Visa');
    await fillField('Amount owed', '642,4');
    await press('Save');

    expectLabel('Net worth −$642.40');
  });

  test('adjusts a balance, and keeps it when the account is renamed', async () => {
    await renderApp({records: {accounts: [BANK]}});
    await navigate('AccountDetail', {accountId: 'bank'});

    await press('Adjust balance');
    await fillField('Balance', '450');
    await press('Save');
    await press('Edit account');
    await fillField('Name', 'Salary');
    await press('Save');

    expect(screen.getByRole('heading', {name: 'Salary'})).toBeOnTheScreen();
    expect(
      screen.getByRole('group', {name: 'Balance $450.00'}),
    ).toBeOnTheScreen();
  });

  test('hides an account and brings it back', async () => {
    await renderApp({records: {accounts: [BANK]}});
    await openTab('Assets');
    await press(/^Checking/);

    await press('More');
    await press(/^Hide account/);
    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
    await press(/^Hidden accounts/);
    await press(/^Checking/);
    await press('Unhide');
    await press('Back');

    expectLabel('Net worth $500.00');
  });

  test('opens an entry of the history in the entry editor', async () => {
    const entry = createEntry({id: 'lunch', accountId: 'bank', note: 'Lunch'});
    await renderApp({records: {accounts: [BANK], entries: [entry]}});
    await navigate('AccountDetail', {accountId: 'bank'});

    await press(/^Lunch/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EntryEditor',
      params: {entryId: 'lunch'},
    });
  });
});

describe('hidden balances', () => {
  const loan = createLoan({accountId: 'bank'}, 2);
  const records = {
    accounts: [BANK],
    entries: [createEntry({accountId: 'bank'})],
    balanceAdjustments: [createBalanceAdjustment({accountId: 'bank'})],
    debts: [
      ...loan.debts,
      createDebt({id: 'debt', accountId: 'bank'}),
      createDebt({id: 'overpaid', counterparty: 'Priya', principal: '70.00'}),
    ],
    debtPayments: [
      ...loan.debtPayments,
      createDebtPayment({accountId: 'bank'}),
      createDebtPayment({debtId: 'overpaid'}),
    ],
  };
  const AMOUNT_PATTERN = /\$\s*\d|\d\.\d\d/;

  /** Amounts in texts, labels and input values, also of the screens under the top one. */
  function listRenderedAmounts(): string[] {
    return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
      .flatMap(({props}) => [
        [props.children]
          .flat()
          .filter(child => typeof child !== 'object')
          .join(''),
        props['aria-label'],
        props.accessibilityLabel,
        props.value,
      ])
      .filter(text => typeof text === 'string' && AMOUNT_PATTERN.test(text));
  }

  const openAccount = () => navigate('AccountDetail', {accountId: 'bank'});
  const openDebt = (debtId: string) => navigate('DebtDetail', {debtId});

  const ACTIONS_BY_SCREEN: Record<string, (() => Promise<void>)[]> = {
    'the tab': [() => openTab('Assets')],
    'an account and its adjustment sheet': [
      openAccount,
      () => press('Adjust balance'),
    ],
    'the open debts and the toast of a payment': [
      () => navigate('Debts'),
      () => press(/^Pay/),
    ],
    'the ended debts and the question to restore': [
      () => navigate('Debts'),
      () => press('Ended', 'radio'),
      () => press('Restore Priya'),
    ],
    'an overpaid debt': [() => openDebt('overpaid')],
    'a refused repayment and the account picker': [
      () => openDebt('debt'),
      () => press('Record repayment'),
      () => fillField('Amount', '9000'),
      () => press('Save'),
      () => press(/^Paid into/),
    ],
    "a loan's schedule and its editor": [
      () => openDebt('loan'),
      () => press('Edit debt'),
    ],
    "a debt's editor": [() => navigate('DebtEditor', {debtId: 'debt'})],
  };

  test('the check finds amounts while balances are shown', async () => {
    await renderApp({records});
    await navigate('DebtEditor', {debtId: 'debt'});

    expect(listRenderedAmounts()).toContain('400.00');
  });

  test.each(Object.entries(ACTIONS_BY_SCREEN))(
    'renders no amount in %s',
    async (_name, actions) => {
      await renderApp({records, preferences: {hideBalances: true}});

      for (const runAction of actions) {
        await runAction();
        expect(listRenderedAmounts()).toEqual([]);
      }
    },
  );

  test('is remembered after a restart', async () => {
    const device = await renderApp({records: {accounts: [BANK]}});
    await openTab('Assets');
    await press('Hide balances');

    await restartApp(device);
    await openTab('Assets');

    expectLabel('Net worth ****');
  });

  test('keeps the amount of a debt that is saved with the masked field empty', async () => {
    const {store} = await renderApp({
      records,
      preferences: {hideBalances: true},
    });
    await navigate('DebtEditor', {debtId: 'debt'});

    await fillField('Lent to', 'Samira');
    await press('Save');

    expect(selectDebtProgress(store.getState(), 'debt')?.debt).toMatchObject({
      counterparty: 'Samira',
      principal: '400.00',
    });
  });
});
