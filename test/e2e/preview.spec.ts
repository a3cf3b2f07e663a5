import type {Page} from '@playwright/test';

import {createAccount} from '../factories';
import {expect, test} from '../support/fixtures';

function getRecordsJson(page: Page): Promise<string> {
  return page.evaluate(() =>
    JSON.stringify(window.tallyjar.store.getState().records),
  );
}

test('keeps records across a restart', async ({app, page}) => {
  await app.open({onboarded: true});
  await app.saveRecords({accounts: [createAccount({name: 'Travel fund'})]});

  await app.restart();

  expect(await getRecordsJson(page)).toContain('Travel fund');
});

test('loads sample data from the dev panel, and resets it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  const startButton = phone.getByRole('button', {name: 'Get started'});
  await expect(startButton).toBeVisible();

  await page.getByRole('button', {name: 'Load sample data'}).click();
  await expect(phone.getByRole('tab', {name: 'Assets'})).toBeVisible();
  await page.getByRole('button', {name: 'Reset'}).click();

  await expect(startButton).toBeVisible();
  expect(app.errors).toEqual([]);
});
