import type {Page} from '@playwright/test';

import {
  createAccount,
  createCategory,
  createEntry,
  createLabel,
  createLedger,
} from '../../factories';
import type {Scene} from '../scene';
import {openRoute, openTab, type Step} from '../steps';

const SAMPLE = {sample: true};
const LONG_NAME = 'Grandmother’s eightieth birthday trip to the Scottish isles';
const LARGEST_AMOUNT = '999999999.99';

const EXTREME_RECORDS = {
  ledgers: [createLedger({id: 'long', name: LONG_NAME})],
  categories: [createCategory({id: 'long', name: LONG_NAME})],
  accounts: [createAccount({id: 'long', name: LONG_NAME})],
  labels: [createLabel({id: 'long', name: LONG_NAME})],
  entries: [
    createEntry({
      id: 'largest',
      ledgerId: 'long',
      categoryId: 'long',
      accountId: 'long',
      labelIds: ['long'],
      amount: LARGEST_AMOUNT,
      note: LONG_NAME.repeat(3),
    }),
    createEntry({
      ledgerId: 'long',
      type: 'income',
      categoryId: 'category.income.bonus',
      amount: LARGEST_AMOUNT,
    }),
  ],
};

const openBookkeeping = openTab('Bookkeeping');

async function pressExactButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

/** A scene that opens the editor, then runs `prepare`. */
function createEditorScene(name: string, prepare?: Step): Scene {
  return {
    name,
    options: SAMPLE,
    async prepare(page, app) {
      await app.setPreferences({lastAccountId: 'visa'});
      await openBookkeeping(page, app);
      await app.navigate('EntryEditor');
      await prepare?.(page, app);
    },
  };
}

export const scenes: Scene[] = [
  {name: 'tab-empty', prepare: openBookkeeping},
  {name: 'tab-days', options: SAMPLE, prepare: openBookkeeping},
  {
    name: 'tab-weeks',
    options: SAMPLE,
    async prepare(page, app) {
      await app.setPreferences({entryGrouping: 'week'});
      await openBookkeeping(page, app);
    },
  },
  {
    name: 'tab-calendar',
    options: SAMPLE,
    async prepare(page, app) {
      await app.setPreferences({bookkeepingView: 'calendar'});
      await openBookkeeping(page, app);
    },
  },
  {
    name: 'tab-calendar-empty',
    async prepare(page, app) {
      await app.setPreferences({bookkeepingView: 'calendar'});
      await openBookkeeping(page, app);
    },
  },
  {
    name: 'tab-ledgers',
    options: SAMPLE,
    async prepare(page, app) {
      await openBookkeeping(page, app);
      const name = app.t('bookkeeping.ledgers.switch', {name: ''});
      await page.getByRole('button', {name}).click();
    },
  },
  {
    name: 'tab-swipe',
    options: SAMPLE,
    async prepare(page, app) {
      await openBookkeeping(page, app);
      const row = page.getByText('Lunch with the team').first();
      await row.hover();
      const box = await row.boundingBox();
      await page.mouse.move(260, box?.y ?? 0);
      await page.mouse.down();
      await page.mouse.move(60, box?.y ?? 0, {steps: 10});
      // Unlike a finger, a mouse clicks the row at the end of a drag.
      await page.evaluate(() =>
        window.addEventListener('click', event => event.stopPropagation(), {
          capture: true,
          once: true,
        }),
      );
      await page.mouse.up();
    },
  },
  {
    name: 'tab-extremes',
    records: EXTREME_RECORDS,
    async prepare(page, app) {
      await app.setPreferences({ledgerId: 'long'});
      await openBookkeeping(page, app);
    },
  },
  createEditorScene('editor-expense', async (page, {t}) => {
    const point = t('common.keypad.point');
    for (const key of ['1', '2', point, '5', t('common.keypad.plus'), '6']) {
      await pressExactButton(page, key);
    }
  }),
  createEditorScene('editor-income-error', async (page, {t}) => {
    await page
      .getByRole('radio', {name: t('common.entryTypes.income')})
      .click();
    await pressExactButton(page, t('common.actions.save'));
  }),
  createEditorScene('editor-zero-error', async (page, {t}) => {
    await pressExactButton(page, '0');
    await pressExactButton(page, t('common.actions.save'));
  }),
  createEditorScene('editor-transfer-error', async (page, {t}) => {
    await page
      .getByRole('radio', {name: t('common.entryTypes.transfer')})
      .click();
    await pressExactButton(page, '5');
    await pressExactButton(page, t('common.actions.save'));
  }),
  createEditorScene('editor-note', (page, {t}) =>
    page.getByRole('textbox', {name: t('common.fields.note')}).click(),
  ),
  // What a 320 × 568 phone leaves visible above its keyboard.
  createEditorScene('editor-above-keyboard', async (page, {t}) => {
    await page.getByRole('textbox', {name: t('common.fields.note')}).fill('L');
    await page.setViewportSize({width: 320, height: 315});
  }),
  createEditorScene('editor-labels', async (page, {t}) => {
    await page
      .getByRole('button', {name: t('bookkeeping.labels.title')})
      .click();
    await page.getByRole('checkbox', {name: 'Alex'}).click();
    await page.getByRole('searchbox').fill('Al');
  }),
  createEditorScene('editor-accounts', (page, {t}) =>
    pressExactButton(page, `${t('common.fields.account')}, Visa`),
  ),
  createEditorScene('editor-added', async (page, {t}) => {
    await pressExactButton(page, '9');
    await pressExactButton(page, '0');
    await pressExactButton(page, t('bookkeeping.editor.saveAndAddAnother'));
  }),
  {
    name: 'editor-extremes',
    records: EXTREME_RECORDS,
    prepare: openRoute('EntryEditor', {entryId: 'largest'}),
  },
  {
    name: 'deleted-entry',
    prepare: openRoute('EntryEditor', {entryId: 'absent'}),
  },
];
