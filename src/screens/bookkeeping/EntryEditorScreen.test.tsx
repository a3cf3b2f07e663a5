import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  listEntries,
  openBookkeeping,
  pressKeys,
  runRowAction,
} from '../../../test/bookkeepingActions';
import {
  createAccount,
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import type {StoreOptions} from '../../../test/openStore';
import {
  fillField,
  flushUpdates,
  openTab,
  pressControl,
} from '../../../test/renderApp';
import {deleteEntries, updateEntry} from '../../store/entries/entryThunks';

const ACCOUNTS = [
  createAccount({id: 'checking', openingBalance: '500.00'}),
  createAccount({id: 'cash', name: 'Wallet', kind: 'cash', sortIndex: 1}),
];

async function openEditor(options?: StoreOptions) {
  const device = await openBookkeeping(options);
  await pressControl('Add entry');
  return device;
}

it('acceptance check 6: an expense of 120 takes a balance of 500 to 380, and deleting it restores 500', async () => {
  await openEditor({records: {accounts: ACCOUNTS.slice(0, 1)}});
  await pressKeys('1', '2', '0');
  await pressControl('Save');
  await openTab('Assets');
  expect(screen.getByRole('button', {name: /Checking/})).toHaveTextContent(
    /\$380\.00/,
  );

  await openTab('Bookkeeping');
  await pressControl(/Food/);
  await pressControl('Delete');
  await openTab('Assets');
  expect(screen.getByRole('button', {name: /Checking/})).toHaveTextContent(
    /\$500\.00/,
  );
});

describe('the editor', () => {
  it('records an expense with "+", the digits and Save', async () => {
    await openEditor();
    await pressKeys('4', '2', 'Save');
    expect(screen.getByRole('button', {name: /Food/})).toHaveTextContent(
      /−\$42\.00/,
    );
  });

  it.each(['Save', 'Save and add another'])(
    'creates one entry on a double tap of "%s"',
    async name => {
      const device = await openEditor();
      await pressControl('5');
      const button = screen.getByRole('button', {name});
      fireEvent.press(button);
      fireEvent.press(button);
      await flushUpdates();
      expect(listEntries(device)).toHaveLength(1);
    },
  );

  it('shows a message and saves nothing for an amount of zero', async () => {
    const device = await openEditor();
    await pressKeys('0', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Amount must be between 0.01 and 999,999,999.99.',
    );
    expect(listEntries(device)).toEqual([]);
  });

  it('keeps an amount that a sync changes while the note is edited', async () => {
    const entry = createEntry({note: 'Lunch'});
    const device = await openBookkeeping({records: {entries: [entry]}});
    await pressControl(/Lunch/);
    await act(async () =>
      device.store.dispatch(updateEntry(entry.id, {amount: '7.00'})),
    );
    await fillField('Note', 'Dinner');
    await pressControl('Save');
    expect(listEntries(device)).toMatchObject([
      {amount: '7.00', note: 'Dinner'},
    ]);
  });

  it('opens without the toast that would cover its keypad', async () => {
    await openBookkeeping({records: {entries: [createEntry({note: 'Lunch'})]}});
    await runRowAction(/Lunch/, 'Delete');
    await pressControl('Add entry');
    expect(screen.queryByText('Entry deleted')).toBeNull();
  });

  it('starts the next entry with the last account and category, and no note', async () => {
    const device = await openEditor({records: {accounts: ACCOUNTS}});
    await pressControl('Transport', 'radio');
    await pressKeys('3', 'Account, Checking');
    await pressControl(/Wallet/, 'radio');
    await fillField('Note', 'Bus');
    await pressControl('Save and add another');
    device.services.clock.advance(1000);
    await pressKeys('4', 'Save');
    const choices = {
      accountId: 'cash',
      categoryId: 'category.expense.transport',
    };
    expect(listEntries(device)).toMatchObject([
      {...choices, amount: '4.00', note: ''},
      {...choices, amount: '3.00', note: 'Bus'},
    ]);
  });

  describe('with an earlier note', () => {
    const records = {
      entries: [
        createEntry({note: 'Cinema', categoryId: 'category.expense.fun'}),
      ],
    };

    it('fills in the category of a suggested note', async () => {
      await openEditor({records});
      fireEvent(screen.getByLabelText('Note'), 'focus');
      await fillField('Note', 'cin');
      await pressControl(/Cinema/);
      expect(screen.getByRole('radio', {name: 'Fun'})).toBeChecked();
    });

    it('keeps a category that the user chose', async () => {
      await openEditor({records});
      await pressControl('Gifts', 'radio');
      await fillField('Note', 'Cinema');
      expect(screen.getByRole('radio', {name: 'Gifts'})).toBeChecked();
    });
  });

  it('saves a subcategory', async () => {
    const categories = [
      createCategory({id: 'coffee', parentId: 'category.expense.food'}),
    ];
    const device = await openEditor({records: {categories}});
    await pressControl('Coffee', 'checkbox');
    await pressKeys('3', 'Save');
    expect(listEntries(device)).toMatchObject([{categoryId: 'coffee'}]);
  });

  it('replaces a member with one created on the spot', async () => {
    await openEditor({records: {labels: [createLabel()]}});
    await pressControl('Labels, None');
    await pressControl('Sam', 'checkbox');
    await fillField('Find or create a label', 'Alex');
    await pressKeys('Member, Create “Alex”', 'Done');
    expect(screen.getByRole('button', {name: 'Labels, Alex'})).toBeVisible();
  });

  it('refuses a transfer from an account to itself', async () => {
    await openEditor({
      records: {accounts: ACCOUNTS},
      preferences: {lastAccountId: 'checking'},
    });
    await pressControl('Transfer', 'radio');
    await pressKeys('5', 'To, Choose');
    await pressControl(/Checking/, 'radio');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose two different accounts.',
    );
  });

  it('saves a transfer between two accounts', async () => {
    await openEditor({
      records: {accounts: ACCOUNTS},
      preferences: {lastAccountId: 'checking'},
    });
    await pressControl('Transfer', 'radio');
    await pressKeys('5', 'To, Choose');
    await pressControl(/Wallet/, 'radio');
    await pressControl('Save');
    expect(screen.getByText('Checking → Wallet')).toBeVisible();
  });

  it.each(['Save', 'Save and add another'])(
    'says that "%s" exceeded a budget',
    async name => {
      await openEditor({
        records: {categories: [createCategory({budgetMonthly: '5.00'})]},
      });
      await pressControl('Coffee', 'radio');
      await pressKeys('7', name);
      expect(
        await screen.findByText('Coffee is $2.00 over its budget.'),
      ).toBeOnTheScreen();
    },
  );

  it('keeps an edit when the entry is deleted elsewhere meanwhile', async () => {
    const device = await openBookkeeping({
      records: {entries: [createEntry({id: 'lunch'})]},
    });
    await pressControl(/Food/);
    act(() => {
      device.store.dispatch(deleteEntries(['lunch']));
    });
    await pressKeys('5', 'Save');
    expect(listEntries(device)).toMatchObject([
      {id: 'lunch', amount: '105.00'},
    ]);
  });
});
