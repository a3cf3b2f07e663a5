import type {Page} from '@playwright/test';

import {disconnectNetwork, resumeOnDate} from '../support/deviceControls';
import {expect, test} from '../support/fixtures';
import {signInPreview} from '../support/signInPreview';
import {
  fillField,
  getControl,
  openTab,
  tapControl,
  tapDigits,
} from '../support/userActions';

const EMAIL = 'year@example.com';
// The server compares the subscription's expiry with the real time, so the year lies ahead of it.
const YEAR = new Date().getFullYear() + 1;

async function tapControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await tapControl(page, name);
  }
}

async function expectBalance(page: Page, account: string, balance: string) {
  await openTab(page, 'Assets');
  await expect(getControl(page, new RegExp(`^${account}`))).toContainText(
    balance,
  );
}

test('keeps two devices at the expected balances through a year', async ({
  app,
  page,
  secondApp,
  server,
}) => {
  const secondPage = secondApp.page;
  const options = {apiUrl: server.url, now: `${YEAR}-01-11T09:00`};

  await test.step('add a bank account of 3,000, a card, and a loan of 400 to a friend', async () => {
    await app.open({...options, onboarded: true});
    await openTab(page, 'Assets');
    await tapControl(page, 'Add account');
    await fillField(page, 'Name', 'Checking');
    await fillField(page, 'Balance', '3000');
    await tapControls(page, 'Save', 'Add account');
    await tapControl(page, 'Card', 'radio');
    await fillField(page, 'Name', 'Visa');
    await fillField(page, 'Amount owed', '200');
    await tapControls(page, 'Save', /^Add debt/);
    await tapControl(page, 'Lent', 'radio');
    await fillField(page, 'Lent to', 'Sam');
    await fillField(page, 'Amount', '400');
    await tapControl(page, /^Paid from/);
    await tapControl(page, /Checking/, 'radio');
    await tapControl(page, 'Save');
  });

  await test.step('subscribe, and add a monthly income of 1,000', async () => {
    await openTab(page, 'Settings');
    await tapControls(
      page,
      /^Automatic rules/,
      'Add rule',
      /^Subscribe/,
      'Continue',
    );
    await tapControl(page, 'Income', 'radio');
    await fillField(page, 'Amount', '1000');
    await tapControls(page, 'Save', 'Back');
  });

  await test.step('sign in on both devices', async () => {
    await tapControls(page, /^Backup and sync/, /^Sign in/);
    await signInPreview(app, EMAIL, server.getSignInCode);
    await expect(getControl(page, 'Up to date', 'heading')).toBeVisible();
    await tapControl(page, 'Back');
    await secondApp.open(options);
    await tapControl(secondPage, 'I already have an account');
    await signInPreview(secondApp, EMAIL, server.getSignInCode);
    await expect(getControl(secondPage, 'Up to date', 'heading')).toBeVisible();
    await tapControl(secondPage, 'Back');
    await expectBalance(secondPage, 'Checking', '$3,600.00');
  });

  await test.step('merge six months that both devices spent offline', async () => {
    const reconnectFirst = await disconnectNetwork(page);
    const reconnectSecond = await disconnectNetwork(secondPage);
    await resumeOnDate(page, `${YEAR}-07-12`);
    await resumeOnDate(secondPage, `${YEAR}-07-12`);
    await openTab(page, 'Assets');
    await tapControls(page, /^Sam/, 'Edit debt');
    await fillField(page, 'Amount', '300');
    await tapControls(page, 'Save', 'Back');
    await tapControls(secondPage, /^Sam/, 'Record repayment');
    await fillField(secondPage, 'Amount', '150');
    await tapControls(
      secondPage,
      'Save',
      'Back',
      /^Visa/,
      'Repay card',
      'Save',
      'Back',
    );
    await reconnectFirst();
    await reconnectSecond();
    // 3,000 + 7 × 1,000 − 300 + 150 − 200
    await expectBalance(page, 'Checking', '$9,650.00');
    await expectBalance(secondPage, 'Checking', '$9,650.00');
  });

  await test.step('record an expense of 50 after the subscription has ended', async () => {
    await resumeOnDate(page, `${YEAR + 1}-02-12`);
    await openTab(page, 'Bookkeeping');
    await expect(page.getByText(/rules are paused/)).toBeVisible();
    await tapControl(page, 'Add entry');
    await tapDigits(page, '50');
    await tapControl(page, 'Save');
    await expectBalance(page, 'Checking', '$9,600.00');
  });

  await test.step('renew, which records the seven missed months', async () => {
    await openTab(page, 'Bookkeeping');
    await tapControls(page, 'Get Premium', /^Subscribe/, 'Continue');
    await expectBalance(page, 'Checking', '$16,600.00');
    await expectBalance(secondPage, 'Checking', '$16,600.00');
  });
});
