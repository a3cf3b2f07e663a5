import {
  createAccount,
  createCategory,
  createEntry,
  createLabel,
} from '../../test/factories';
import {listDatabaseRecords} from '../../test/openStore';
import {receiveRecords} from '../../test/receiveRecords';
import {openScreen, pressControl, renderApp} from '../../test/renderApp';

const ACCOUNT = createAccount({id: 'bank', openingBalance: '500.00'});

describe('saving an unchanged sheet', () => {
  it('keeps a synced label name', async () => {
    const label = createLabel({kind: 'member', name: 'Alex'});
    const phone = await renderApp({records: {labels: [label]}});
    await openScreen('Labels');
    await pressControl('Alex');
    await receiveRecords(phone, {labels: [{...label, name: 'Alexandra'}]});
    await pressControl('Save');
    expect(listDatabaseRecords(phone).labels[0].name).toBe('Alexandra');
  });

  it('keeps a synced budget', async () => {
    const category = createCategory({name: 'Tea', budgetMonthly: '100.00'});
    const phone = await renderApp({records: {categories: [category]}});
    await openScreen('Budgets');
    await pressControl(/^Tea/);
    await receiveRecords(phone, {
      categories: [{...category, budgetMonthly: '250.00'}],
    });
    await pressControl('Save');
    expect(listDatabaseRecords(phone).categories[0].budgetMonthly).toBe(
      '250.00',
    );
  });

  it('keeps a synced opening balance', async () => {
    const phone = await renderApp({records: {accounts: [ACCOUNT]}});
    await openScreen('AccountDetail', {accountId: 'bank'});
    await pressControl(/^Opening balance/);
    await receiveRecords(phone, {
      accounts: [{...ACCOUNT, openingBalance: '700.00'}],
    });
    await pressControl('Save');
    expect(listDatabaseRecords(phone).accounts[0].openingBalance).toBe(
      '700.00',
    );
  });

  it('records no adjustment against a synced entry', async () => {
    const phone = await renderApp({records: {accounts: [ACCOUNT]}});
    await openScreen('AccountDetail', {accountId: 'bank'});
    await pressControl('Adjust balance');
    await receiveRecords(phone, {entries: [createEntry({accountId: 'bank'})]});
    await pressControl('Save');
    expect(listDatabaseRecords(phone).balanceAdjustments).toEqual([]);
  });
});
