import {
  createAccount,
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {
  type EntryDraft,
  replaceLabel,
} from '../../domain/bookkeeping/entryDraft';
import {selectBalances} from '../assets/balanceSelectors';
import {selectBudgetSummary} from '../budgets/budgetSelectors';
import {selectLabels, selectLabelsById} from '../records/catalogSelectors';
import {saveRecords} from '../records/recordThunks';
import {
  selectDefaultAccountId,
  selectDefaultCategoryId,
  selectNoteCategoryId,
  selectNotedEntries,
} from './entryEditorSelectors';
import {selectMonthTotals} from './entryListSelectors';
import {
  addEntry,
  duplicateEntry,
  getEntries,
  recategorizeEntries,
  updateEntry,
} from './entryThunks';

const ACCOUNTS = [
  createAccount({id: 'bank', openingBalance: '500.00'}),
  createAccount({id: 'card', kind: 'card'}),
];

function createDraft(fields: Partial<EntryDraft> = {}): EntryDraft {
  return {
    type: 'expense',
    amount: '120.00',
    ledgerId: 'ledger.daily',
    categoryId: 'category.expense.food',
    accountId: 'card',
    toAccountId: null,
    occurredAt: '2027-03-12T12:00:00',
    labelIds: [],
    note: '',
    ...fields,
  };
}

describe('a card purchase and its repayment by transfer', () => {
  async function recordPurchaseAndRepayment() {
    const categories = [
      createCategory({id: 'coffee', budgetMonthly: '200.00'}),
    ];
    const {store} = await openStore({
      records: {accounts: ACCOUNTS, categories},
    });
    store.dispatch(addEntry(createDraft({categoryId: 'coffee'})));
    const transfer = store.dispatch(
      addEntry(
        createDraft({
          type: 'transfer',
          categoryId: 'coffee',
          accountId: 'bank',
          toAccountId: 'card',
        }),
      ),
    );
    return {state: store.getState(), transfer};
  }

  it('stores the transfer without a category', async () => {
    expect((await recordPurchaseAndRepayment()).transfer.categoryId).toBeNull();
  });

  it('moves the balances of both accounts', async () => {
    const {state} = await recordPurchaseAndRepayment();
    expect(Object.fromEntries(selectBalances(state))).toEqual({
      bank: '380.00',
      card: '0.00',
    });
  });

  it('counts once in the month totals', async () => {
    const {state} = await recordPurchaseAndRepayment();
    expect(selectMonthTotals(state, '2027-03', 'ledger.daily')).toEqual({
      income: '0.00',
      expense: '120.00',
      balance: '-120.00',
    });
  });

  it('counts once in the budget', async () => {
    const {state} = await recordPurchaseAndRepayment();
    expect(selectBudgetSummary(state, '2027-03')?.spent).toBe('120.00');
  });
});

describe('labels', () => {
  const labels = [
    createLabel({id: 'sam'}),
    createLabel({id: 'samFromOtherPhone', name: 'sam'}),
    createLabel({id: 'alex', name: 'Alex'}),
    createLabel({id: 'store', kind: 'merchant', name: 'Sam'}),
  ];

  it('keeps at most one label of each kind on an entry', async () => {
    const {store} = await openStore({records: {labels}});
    const labelsById = selectLabelsById(store.getState());
    expect(
      replaceLabel(
        ['samFromOtherPhone', 'store'],
        'member',
        'alex',
        labelsById,
      ),
    ).toEqual(['store', 'alex']);
  });

  it('shows labels of one kind and name as one', async () => {
    const {store} = await openStore({records: {labels}});
    expect(selectLabels(store.getState()).map(({id}) => id)).toEqual([
      'alex',
      'sam',
      'store',
    ]);
  });
});

describe('changing entries', () => {
  const imported = createEntry({
    id: 'imported',
    source: 'import',
    importHash: 'hash',
    importBatchId: 'batch',
    affectsBalance: false,
    occurredAt: '2027-01-05T08:00:00',
  });

  it('keeps the import fields of an edited entry', async () => {
    const {store} = await openStore({records: {entries: [imported]}});
    expect(
      store.dispatch(updateEntry('imported', createDraft())),
    ).toMatchObject({
      amount: '120.00',
      importHash: 'hash',
      affectsBalance: false,
    });
  });

  it('restores an entry that was deleted while it was edited', async () => {
    const {store} = await openStore({
      records: {entries: [{...imported, deleted: true}]},
    });
    store.dispatch(updateEntry('imported', createDraft()));
    expect(store.dispatch(getEntries(['imported']))).toHaveLength(1);
  });

  it('duplicates an imported entry as a manual one, dated now', async () => {
    const {store} = await openStore({records: {entries: [imported]}});
    expect(store.dispatch(duplicateEntry(imported)).copy).toMatchObject({
      source: 'manual',
      importHash: null,
      importBatchId: null,
      affectsBalance: true,
      occurredAt: '2027-03-12T12:40:00',
    });
  });

  it('recategorises only the entries of the category’s type', async () => {
    const entries = [
      createEntry(),
      createEntry({type: 'income', categoryId: 'category.income.salary'}),
      createEntry({type: 'transfer', categoryId: null}),
    ];
    const ids = entries.map(({id}) => id);
    const {store} = await openStore({records: {entries}});
    store.dispatch(recategorizeEntries(ids, 'category.expense.fun'));
    expect(
      store.dispatch(getEntries(ids)).map(entry => entry.categoryId),
    ).toEqual(['category.expense.fun', 'category.income.salary', null]);
  });
});

describe('the editor’s defaults', () => {
  it('takes the first account when earlier entries had none to choose', async () => {
    const {store} = await openStore();
    store.dispatch(addEntry(createDraft({accountId: null})));
    store.dispatch(saveRecords({accounts: [ACCOUNTS[0]]}));
    expect(selectDefaultAccountId(store.getState())).toBe('bank');
  });

  it('keeps the choice of no account', async () => {
    const {store} = await openStore({records: {accounts: ACCOUNTS}});
    store.dispatch(addEntry(createDraft({accountId: null})));
    expect(selectDefaultAccountId(store.getState())).toBeNull();
  });

  it('skips a last-used account that is hidden', async () => {
    const {store} = await openStore({
      records: {accounts: [createAccount({id: 'card', deleted: true})]},
      preferences: {lastAccountId: 'card'},
    });
    expect(selectDefaultAccountId(store.getState())).toBeNull();
  });

  it('replaces a last-used category that is hidden with the first', async () => {
    const {store} = await openStore({
      records: {categories: [createCategory({id: 'coffee', deleted: true})]},
      preferences: {lastCategoryIds: {expense: 'coffee'}},
    });
    expect(selectDefaultCategoryId(store.getState(), 'expense')).toBe(
      'category.expense.food',
    );
  });

  it('keeps the last-used account after a transfer', async () => {
    const {store} = await openStore({records: {accounts: ACCOUNTS}});
    store.dispatch(addEntry(createDraft()));
    store.dispatch(
      addEntry(
        createDraft({type: 'transfer', accountId: 'bank', toAccountId: 'card'}),
      ),
    );
    expect(selectDefaultAccountId(store.getState())).toBe('card');
  });
});

describe('notes', () => {
  const entries = [
    createEntry({note: 'café', occurredAt: '2027-01-01T08:00:00'}),
    createEntry({note: 'Taxi', occurredAt: '2027-02-01T08:00:00'}),
    createEntry({note: 'Café', categoryId: 'category.expense.fun'}),
    createEntry({note: 'Pay', type: 'income'}),
    createEntry({note: ''}),
  ];

  it('lists each note of a type once, newest first', async () => {
    const {store} = await openStore({records: {entries}});
    expect(
      selectNotedEntries(store.getState(), 'expense').map(({note}) => note),
    ).toEqual(['Café', 'Taxi']);
  });

  it('finds the category that a note last had', async () => {
    const {store} = await openStore({records: {entries}});
    expect(selectNoteCategoryId(store.getState(), 'expense', 'CAFE ')).toBe(
      'category.expense.fun',
    );
  });

  it('finds no category for a note whose category is hidden', async () => {
    const {store} = await openStore({
      records: {
        categories: [createCategory({id: 'coffee', deleted: true})],
        entries: [createEntry({note: 'Latte', categoryId: 'coffee'})],
      },
    });
    expect(
      selectNoteCategoryId(store.getState(), 'expense', 'Latte'),
    ).toBeUndefined();
  });
});
