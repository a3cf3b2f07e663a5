import type {Page} from '@playwright/test';

import {
  createAccount,
  createCategory,
  createEntry,
  createLabel,
  createLedger,
} from '../../factories';
import type {PreviewDriver} from '../../support/PreviewDriver';
import type {Scene} from '../scene';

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

async function openTab(_page: Page, app: PreviewDriver): Promise<void> {
  await app.navigate('Tabs', {screen: 'Bookkeeping'});
}

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

/** A scene that opens the editor, then runs `prepare`. */
function createEditorScene(name: string, prepare?: Scene['prepare']): Scene {
  return {
    name,
    options: SAMPLE,
    async prepare(page, app) {
      await app.setPreferences({lastAccountId: 'visa'});
      await openTab(page, app);
      await app.navigate('EntryEditor');
      await prepare?.(page, app);
    },
  };
}

export const scenes: Scene[] = [
  {name: 'tab-empty', prepare: openTab},
  {name: 'tab-days', options: SAMPLE, prepare: openTab},
  {
    name: 'tab-weeks',
    options: SAMPLE,
    async prepare(page, app) {
      await app.setPreferences({entryGrouping: 'week'});
      await openTab(page, app);
    },
  },
  {
    name: 'tab-calendar',
    options: SAMPLE,
    async prepare(page, app) {
      await app.setPreferences({bookkeepingView: 'calendar'});
      await openTab(page, app);
    },
  },
  {
    name: 'tab-calendar-empty',
    async prepare(page, app) {
      await app.setPreferences({bookkeepingView: 'calendar'});
      await openTab(page, app);
    },
  },
  {
    name: 'tab-ledgers',
    options: SAMPLE,
    async prepare(page, app) {
      await openTab(page, app);
      const name = app.t('bookkeeping.ledgers.switch', {name: ''});
      await page.getByRole('button', {name}).click();
    },
  },
  {
    name: 'tab-swipe',
    options: SAMPLE,
    async prepare(page, app) {
      await openTab(page, app);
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
      await openTab(page, app);
    },
  },
  createEditorScene('editor-expense', async (page, {t}) => {
    const point = t('common.keypad.point');
    for (const key of ['1', '2', point, '5', t('common.keypad.plus'), '6']) {
      await pressButton(page, key);
    }
  }),
  createEditorScene('editor-income-error', async (page, {t}) => {
    await page
      .getByRole('radio', {name: t('common.entryTypes.income')})
      .click();
    await pressButton(page, t('common.actions.save'));
  }),
  createEditorScene('editor-transfer-error', async (page, {t}) => {
    await page
      .getByRole('radio', {name: t('common.entryTypes.transfer')})
      .click();
    await pressButton(page, '5');
    await pressButton(page, t('common.actions.save'));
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
    pressButton(page, `${t('common.fields.account')}, Visa`),
  ),
  createEditorScene('editor-added', async (page, {t}) => {
    await pressButton(page, '9');
    await pressButton(page, '0');
    await pressButton(page, t('bookkeeping.editor.saveAndAddAnother'));
  }),
  {
    name: 'editor-extremes',
    records: EXTREME_RECORDS,
    prepare: (_page, app) => app.navigate('EntryEditor', {entryId: 'largest'}),
  },
  {
    name: 'deleted-entry',
    prepare: (_page, app) => app.navigate('EntryEditor', {entryId: 'absent'}),
  },
];
