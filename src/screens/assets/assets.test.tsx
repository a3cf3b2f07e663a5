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
  openScreen,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {selectBalance} from '../../store/assets/balanceSelectors';
import {selectDebtProgress} from '../../store/debts/debtSelectors';

const BANK = createAccount({id: 'bank', openingBalance: '500.00'});

function expectLabel(label: string) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('accounts', () => {
  it("stores a card's amount owed as a negative balance", async () => {
    await renderApp();
    await openTab('Assets');
    await pressControl('Add account');

    await pressControl('Card', 'radio');
    await fillField('Name', 'Visa');
    await fillField('Amount owed', '642,4');
    await pressControl('Save');

    expectLabel('Net worth −$642.40');
  });

  it('repays what a card owes from the first other account', async () => {
    const card = createAccount({
      id: 'card',
      kind: 'card',
      openingBalance: '-120.50',
    });
    const {store} = await renderApp({records: {accounts: [card, BANK]}});
    await openScreen('AccountDetail', {accountId: 'card'});

    await pressControl('Repay card');
    await pressControl('Save');

    expect(
      ['card', 'bank'].map(id => selectBalance(store.getState(), id)),
    ).toEqual(['0.00', '379.50']);
  });

  it('adjusts a balance, and keeps it when the account is renamed', async () => {
    await renderApp({records: {accounts: [BANK]}});
    await openScreen('AccountDetail', {accountId: 'bank'});

    await pressControl('Adjust balance');
    await fillField('Balance', '450');
    await pressControl('Save');
    await pressControl('Edit account');
    await fillField('Name', 'Salary');
    await pressControl('Save');

    expect(screen.getByRole('heading', {name: 'Salary'})).toBeOnTheScreen();
    expect(
      screen.getByRole('group', {name: 'Balance $450.00'}),
    ).toBeOnTheScreen();
  });

  it('hides an account and brings it back', async () => {
    await renderApp({records: {accounts: [BANK]}});
    await openTab('Assets');
    await pressControl(/^Checking/);

    await pressControl('More');
    await pressControl(/^Hide account/);
    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
    await pressControl(/^Hidden accounts/);
    await pressControl(/^Checking/);
    await pressControl('Unhide');
    await pressControl('Back');

    expectLabel('Net worth $500.00');
  });

  it('opens an entry of the history in the entry editor', async () => {
    const entry = createEntry({id: 'lunch', accountId: 'bank', note: 'Lunch'});
    await renderApp({records: {accounts: [BANK], entries: [entry]}});
    await openScreen('AccountDetail', {accountId: 'bank'});

    await pressControl(/^Lunch/);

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

  const openAccount = () => openScreen('AccountDetail', {accountId: 'bank'});
  const openDebt = (debtId: string) => openScreen('DebtDetail', {debtId});

  const ACTIONS_BY_SCREEN: Record<string, (() => Promise<void>)[]> = {
    'the tab': [() => openTab('Assets')],
    'an account and its adjustment sheet': [
      openAccount,
      () => pressControl('Adjust balance'),
    ],
    'the open debts and the toast of a payment': [
      () => openScreen('Debts'),
      () => pressControl(/^Pay/),
    ],
    'the ended debts and the question to restore': [
      () => openScreen('Debts'),
      () => pressControl('Ended', 'radio'),
      () => pressControl('Restore Priya'),
    ],
    'an overpaid debt': [() => openDebt('overpaid')],
    'a refused repayment and the account picker': [
      () => openDebt('debt'),
      () => pressControl('Record repayment'),
      () => fillField('Amount', '9000'),
      () => pressControl('Save'),
      () => pressControl(/^Paid into/),
    ],
    "a loan's schedule and its editor": [
      () => openDebt('loan'),
      () => pressControl('Edit debt'),
    ],
    "a debt's editor": [() => openScreen('DebtEditor', {debtId: 'debt'})],
  };

  it('the check finds amounts while balances are shown', async () => {
    await renderApp({records});
    await openScreen('DebtEditor', {debtId: 'debt'});

    expect(listRenderedAmounts()).toContain('400.00');
  });

  it.each(Object.entries(ACTIONS_BY_SCREEN))(
    'renders no amount in %s',
    async (_name, actions) => {
      await renderApp({records, preferences: {hideBalances: true}});

      for (const runAction of actions) {
        await runAction();
        expect(listRenderedAmounts()).toEqual([]);
      }
    },
  );

  it('is remembered after a restart', async () => {
    const device = await renderApp({records: {accounts: [BANK]}});
    await openTab('Assets');
    await pressControl('Hide balances');

    await restartApp(device);
    await openTab('Assets');

    expectLabel('Net worth ****');
  });

  it('keeps the amount of a debt that is saved with the masked field empty', async () => {
    const {store} = await renderApp({
      records,
      preferences: {hideBalances: true},
    });
    await openScreen('DebtEditor', {debtId: 'debt'});

    await fillField('Lent to', 'Samira');
    await pressControl('Save');

    expect(selectDebtProgress(store.getState(), 'debt')?.debt).toMatchObject({
      counterparty: 'Samira',
      principal: '400.00',
    });
  });
});
