import {
  createAccount,
  createBalanceAdjustment,
  createDebt,
  createDebtPayment,
  createEntry,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import type {RecordBatch} from '../../types/records';
import {selectAccounts} from '../records/catalogSelectors';
import {saveRecords} from '../records/recordThunks';
import {adjustBalance, moveAccountToTop, updateAccount} from './accountThunks';
import {selectBalance, selectMonthlyMovements} from './balanceSelectors';
import {selectAccountHistory} from './historySelectors';
import {selectNetWorth, selectNetWorthTrend} from './netWorthSelectors';

const BANK = createAccount({id: 'bank', openingBalance: '1000.00'});
const CARD = createAccount({
  id: 'card',
  kind: 'card',
  openingBalance: '-200.00',
  sortIndex: 1,
});
const TRANSFER = createEntry({
  type: 'transfer',
  categoryId: null,
  accountId: 'bank',
  toAccountId: 'card',
  amount: '150.00',
});

async function openWith(records: RecordBatch = {}) {
  const {store} = await openStore({records: {accounts: [BANK], ...records}});
  return store;
}

function createExpense(amount: string, date: string) {
  return createEntry({
    accountId: 'bank',
    amount,
    occurredAt: `${date}T10:00:00`,
  });
}

describe('accounts', () => {
  it('keeps 105,000 after adjusting 105,500 and renaming, without an entry', async () => {
    const store = await openWith({
      accounts: [{...BANK, openingBalance: '106000.00'}],
      entries: [createExpense('500.00', '2027-02-01')],
    });
    const {entries} = store.getState().records;
    expect(selectBalance(store.getState(), 'bank')).toBe('105500.00');

    store.dispatch(adjustBalance('bank', '105000.00'));
    expect(selectBalance(store.getState(), 'bank')).toBe('105000.00');
    store.dispatch(updateAccount('bank', {name: 'Salary'}));

    expect(selectBalance(store.getState(), 'bank')).toBe('105000.00');
    expect(store.getState().records.entries).toBe(entries);
  });

  it('records no adjustment for an unchanged balance', async () => {
    const store = await openWith();

    store.dispatch(adjustBalance('bank', '1000.00'));

    expect(store.getState().records.balanceAdjustments).toEqual({});
  });

  it('moves an account to the top', async () => {
    const store = await openWith({accounts: [BANK, CARD]});

    store.dispatch(moveAccountToTop('card'));

    expect(selectAccounts(store.getState()).map(({id}) => id)).toEqual([
      'card',
      'bank',
    ]);
  });

  it("reuses other months' totals after an entry is saved", async () => {
    const store = await openWith({
      entries: [createExpense('5.00', '2027-01-05')],
    });
    const [januaryTotal] = selectMonthlyMovements(store.getState());

    store.dispatch(
      saveRecords({entries: [createExpense('7.00', '2027-03-05')]}),
    );

    expect(selectMonthlyMovements(store.getState())[0]).toBe(januaryTotal);
  });
});

describe('net worth', () => {
  it('is the accounts plus lent minus borrowed', async () => {
    const store = await openWith({
      accounts: [BANK, CARD],
      debts: [
        createDebt(),
        createDebt({direction: 'borrowed', principal: '50.00'}),
      ],
    });

    expect(selectNetWorth(store.getState())).toEqual({
      total: '1150.00',
      owned: '1400.00',
      owed: '250.00',
      accountTotal: '800.00',
    });
  });

  it('is unchanged by a transfer', async () => {
    const store = await openWith({accounts: [BANK, CARD], entries: [TRANSFER]});

    expect(selectBalance(store.getState(), 'card')).toBe('-50.00');
    expect(selectNetWorth(store.getState()).total).toBe('800.00');
  });

  it.each([{includeInNet: false}, {deleted: true}])(
    'omits an account with %o',
    async fields => {
      const store = await openWith({accounts: [BANK, {...CARD, ...fields}]});

      expect(selectNetWorth(store.getState()).total).toBe('1000.00');
    },
  );
});

describe('trend', () => {
  async function getTrend(records: RecordBatch) {
    const store = await openWith(records);
    return selectNetWorthTrend(store.getState()).map(
      ({month, amount}) => `${month} ${amount}`,
    );
  }

  it('covers twelve months and carries earlier records into the first', async () => {
    const trend = await getTrend({
      accounts: [{...BANK, openedOn: '2020-01-01'}],
      entries: [createExpense('100.00', '2021-06-01')],
    });

    expect(trend).toHaveLength(12);
    expect(trend[0]).toBe('2026-04 900.00');
  });

  it('starts the opening balance before an entry that predates the account', async () => {
    const trend = await getTrend({
      entries: [createExpense('100.00', '2026-12-31')],
    });

    expect(trend[0]).toBe('2026-12 900.00');
  });

  it('counts a future entry in the last point only', async () => {
    expect(
      await getTrend({entries: [createExpense('100.00', '2027-05-01')]}),
    ).toEqual(['2027-01 1000.00', '2027-02 1000.00', '2027-03 900.00']);
  });

  it('follows a debt through a repayment and its settlement', async () => {
    expect(
      await getTrend({
        debts: [
          createDebt({
            id: 'debt',
            openedOn: '2027-01-05',
            settledAt: '2027-03-01T09:00:00',
          }),
        ],
        debtPayments: [createDebtPayment({occurredAt: '2027-02-05T09:00:00'})],
      }),
    ).toEqual(['2027-01 1400.00', '2027-02 1300.00', '2027-03 1000.00']);
  });
});

describe('history', () => {
  async function getHistory(
    records: RecordBatch,
    limit = 100,
    accountId = 'bank',
  ) {
    const store = await openWith(records);
    const {items, isComplete} = selectAccountHistory(
      store.getState(),
      accountId,
      limit,
    );
    const rows = items.map(({movement, balance}) => [
      movement.kind,
      movement.amount,
      balance,
    ]);
    return {rows, isComplete};
  }

  it('lists every kind of movement, newest first, with the running balance', async () => {
    const {rows} = await getHistory({
      entries: [TRANSFER, createExpense('20.00', '2027-01-10')],
      balanceAdjustments: [
        createBalanceAdjustment({
          accountId: 'bank',
          occurredAt: '2027-02-01T09:00:00',
        }),
      ],
      debts: [createDebt({id: 'debt', accountId: 'bank'})],
      debtPayments: [
        createDebtPayment({
          accountId: 'bank',
          occurredAt: '2027-03-05T09:00:00',
        }),
      ],
    });

    expect(rows).toEqual([
      ['entry', '-150.00', '535.00'],
      ['payment', '100.00', '685.00'],
      ['debt', '-400.00', '585.00'],
      ['adjustment', '5.00', '985.00'],
      ['entry', '-20.00', '980.00'],
    ]);
  });

  it('shows a transfer as positive in the receiving account', async () => {
    const {rows} = await getHistory(
      {accounts: [BANK, CARD], entries: [TRANSFER]},
      100,
      'card',
    );

    expect(rows).toEqual([['entry', '150.00', '-50.00']]);
  });

  it('gives no running balance to an entry that the balance already included', async () => {
    const {rows} = await getHistory({
      entries: [
        {...createExpense('30.00', '2027-03-02'), affectsBalance: false},
        createExpense('20.00', '2027-03-01'),
      ],
    });

    expect(rows).toEqual([
      ['entry', '-30.00', null],
      ['entry', '-20.00', '980.00'],
    ]);
  });

  it('is incomplete when the limit ends at a month boundary', async () => {
    const entries = [
      createExpense('1.00', '2027-03-01'),
      createExpense('2.00', '2027-02-01'),
    ];

    expect(await getHistory({entries}, 1)).toEqual({
      rows: [['entry', '-1.00', '997.00']],
      isComplete: false,
    });
  });
});
