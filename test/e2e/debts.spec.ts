import {createDebt, createDebtPayment} from '../factories';
import {expect, test} from '../support/fixtures';
import {swipeLeft} from '../support/userActions';

const OPEN_ROW_NAME = /Sam.*\$250\.00/;

test.beforeEach(async ({app, page}) => {
  await app.open({onboarded: true});
  await app.saveRecords({
    debts: [createDebt({id: 'debt'})],
    debtPayments: [createDebtPayment({amount: '150.00'})],
  });
  await page.getByRole('tab', {name: 'Assets'}).click();
  await page.getByRole('button', {name: 'See all'}).click();
  await app.waitUntilIdle();
});

test('acceptance check 8: a debt settled by a swipe is restored with its remaining amount', async ({
  app,
  page,
}) => {
  const row = page.getByRole('button', {name: OPEN_ROW_NAME});

  await swipeLeft(row);
  await expect(page.getByText('No open debts')).toBeVisible();
  await page.getByRole('radio', {name: 'Ended'}).click();
  await page.getByRole('button', {name: 'Restore Sam'}).click();
  await page.getByRole('radio', {name: 'Open'}).click();

  await expect(row).toBeVisible();
  expect(app.errors).toEqual([]);
});

test('undoes a swipe, and can swipe the row again', async ({page}) => {
  const row = page.getByRole('button', {name: OPEN_ROW_NAME});
  await swipeLeft(row);

  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(row).toBeInViewport({ratio: 1});
  await swipeLeft(row);

  await expect(page.getByText('No open debts')).toBeVisible();
});
