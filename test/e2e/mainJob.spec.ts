import {expect, test} from '../support/fixtures';
import {
  fillField,
  getControl,
  openTab,
  tapControl,
  tapDigits,
} from '../support/userActions';

test('saves toward a plan, records and deletes an expense, and keeps each step across a restart', async ({
  app,
  page,
}) => {
  await test.step('finish onboarding', async () => {
    await app.open();
    await tapControl(page, 'Get started');
    await tapControl(page, 'Continue');
    await tapControl(page, 'Start using Tallyjar');
  });

  await test.step('create a 365-day plan', async () => {
    await tapControl(page, 'Create plan');
    await tapControl(page, /^365-day/);
    await fillField(page, 'Base amount', '2');
    await expect(page.getByText('Total $133,590.00')).toBeVisible();
    await tapControl(page, 'Create plan');
  });

  await test.step("tick today's deposit", async () => {
    await tapControl(page, 'Deposit $2.00');
    await expect(getControl(page, 'Deposit $4.00 early')).toBeVisible();
    await tapControl(page, 'Back');
  });

  await test.step('add an account', async () => {
    await openTab(page, 'Assets');
    await tapControl(page, 'Add account');
    await fillField(page, 'Name', 'Everyday');
    await fillField(page, 'Balance', '500');
    await tapControl(page, 'Save');
  });

  await test.step('record an expense against the account', async () => {
    await openTab(page, 'Bookkeeping');
    await tapControl(page, 'Add entry');
    await tapDigits(page, '120');
    await expect(getControl(page, 'Account, Everyday')).toBeVisible();
    await tapControl(page, 'Save');
    await expect(getControl(page, /Food.*120\.00/)).toBeVisible();
  });

  await test.step('find the deposit and the expense after a restart', async () => {
    await app.restart();
    await expect(page.getByText('Today is done')).toBeVisible();
    await openTab(page, 'Assets');
    await expect(getControl(page, /Everyday.*\$380\.00/)).toBeVisible();
  });

  await test.step('delete the expense', async () => {
    await openTab(page, 'Bookkeeping');
    await tapControl(page, /Food.*120\.00/);
    await tapControl(page, 'Delete');
    await expect(page.getByText('No entries yet')).toBeVisible();
  });

  await test.step('find the balance restored after a restart', async () => {
    await app.restart();
    await openTab(page, 'Assets');
    await expect(getControl(page, /Everyday.*\$500\.00/)).toBeVisible();
  });
});
