import fs from 'node:fs';
import path from 'node:path';

import type {Page} from '@playwright/test';

import {createAccount, createEntry} from '../../factories';
import type {PreviewDriver} from '../../support/PreviewDriver';
import type {Scene} from '../scene';

type Step = (page: Page, app: PreviewDriver) => Promise<unknown>;
type GetName = (t: PreviewDriver['t']) => string;

const BILL = `Date,Payee,Memo,Category,Amount,Status
2027-03-10,Quillby Grocers,,Groceries,-64.18,Completed
2027-03-09,Copperwren Diner,Lunch,Dining,-18.50,Completed
2027-03-08,Fernvale Transit,,,-2.90,Completed
2027-03-05,Fernvale Transit,,,-2.90,Completed
2027-03-04,Hollowmere Books,,Books,-22.30,Completed
2027-03-03,Voltamber,,Electronics,-899.00,Declined
2027-03-02,Larkmoor Studio,March pay,Paycheck,2450.00,Completed
2027-02-30,Alderwick Homes,,Rent,-1325.00,Completed
2027-03-01,Pimberly Fuel,,Fuel,-46.09,Pending`;

const EXTREME_BILL = `Date,Description,Amount,Currency
2026-03-14,${'A very long description from the bank '.repeat(5)},-999999999.99,EUR
2026-03-15,Caf\ufffd,-999999999.99,USD
2026-03-16,Salary,999999999.99,EUR`;

const LARGE_BILL = `Date,Note,Amount\n${'2027-03-01,Fare,-2.90\n'.repeat(150_000)}`;

function readFixture(name: string): Buffer {
  return fs.readFileSync(path.join(__dirname, '../../fixtures', name));
}

function pressFirstMatch(
  getName: GetName,
  role: 'button' | 'radio' = 'button',
): Step {
  return (page, {t}) =>
    page
      .getByRole(role, {name: getName(t)})
      .first()
      .click();
}

function pickFile(
  getName: GetName,
  fileName: string,
  content: string | Buffer,
): Step {
  return (page, app) =>
    app.pickFile(
      async () => {
        await pressFirstMatch(getName)(page, app);
      },
      fileName,
      content,
    );
}

function waitForText(getText: GetName): Step {
  return (page, {t}) =>
    page.getByText(getText(t), {exact: true}).first().waitFor();
}

function chooseBill(
  content: string | Buffer,
  fileName = 'statement-march.csv',
): Step {
  return pickFile(t => t('importing.start.choose'), fileName, content);
}

function openBill(content: string | Buffer, fileName?: string): Step[] {
  return [
    chooseBill(content, fileName),
    waitForText(t => t('importing.mapping.title')),
  ];
}

function previewBill(content: string): Step[] {
  return [
    ...openBill(content),
    pressFirstMatch(t => t('importing.mapping.preview')),
    waitForText(t => t('importing.preview.selected')),
  ];
}

function chooseBackup(content: string | Buffer): Step {
  return pickFile(
    t => t('importing.export.restore'),
    'tallyjar-backup-2027-03-12.json',
    content,
  );
}

function createScene(
  routeName: string,
  name: string,
  steps: Step[],
  fields: Partial<Scene> = {},
): Scene {
  return {
    name,
    options: {premium: true},
    ...fields,
    async prepare(page, app) {
      await app.navigate(routeName);
      for (const step of steps) {
        await step(page, app);
      }
    },
  };
}

const importBill = [
  ...previewBill(BILL),
  pressFirstMatch(t => t('importing.preview.confirm', {count: 6})),
  waitForText(t => t('importing.summary.undo')),
];
const reopenImport: Step[] = [
  pressFirstMatch(t => t('common.actions.done')),
  (_page, app) => app.waitUntilIdle(),
  (_page, app) => app.navigate('Import'),
];
/** Drops the next zero-delay timer, with which a running task would resume. */
const suspendTask: Step = page =>
  page.evaluate(`{
  const setTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs) =>
    delayMs === 0 ? void (window.setTimeout = setTimeout) : setTimeout(callback, delayMs);
}`);
const scrollToEnd: Step = (page, {t}) =>
  page.getByText(t('importing.mapping.encoding')).scrollIntoViewIfNeeded();
const records = {
  accounts: [createAccount()],
  entries: [
    createEntry({
      amount: '18.50',
      note: 'Lunch with Sam',
      occurredAt: '2027-03-08T12:30:00',
    }),
    createEntry({
      amount: '22.30',
      note: 'Hollowmere Books',
      occurredAt: '2027-03-04T09:00:00',
    }),
  ],
};
const alipayBill = readFixture('import/alipay_app.csv');

export const scenes: Scene[] = [
  createScene('Import', 'start', []),
  createScene('Import', 'start-free', [], {options: {}}),
  createScene('Import', 'start-recent', [...importBill, ...reopenImport]),
  createScene('Import', 'refused', [
    chooseBill('%PDF-1.7'),
    waitForText(t => t('importing.errors.title')),
  ]),
  createScene(
    'Import',
    'mapping',
    openBill(alipayBill, 'alipay_record_20260401.csv'),
  ),
  createScene('Import', 'mapping-format', [
    ...openBill(alipayBill),
    scrollToEnd,
  ]),
  createScene('Import', 'mapping-column', [
    ...openBill(alipayBill),
    pressFirstMatch(t => t('importing.columns.merchant')),
  ]),
  createScene(
    'Import',
    'mapping-missing',
    openBill('Note,Amount\nRent,-900\nPay,2000'),
  ),
  createScene(
    'Import',
    'mapping-sheets',
    openBill(readFixture('twoSheets.xlsx'), 'wechat.xlsx'),
  ),
  createScene(
    'Import',
    'question-date',
    openBill(readFixture('import/ynab.csv')),
  ),
  createScene(
    'Import',
    'question-sign',
    openBill(readFixture('import/unsigned_no_header.csv')),
  ),
  createScene('Import', 'progress', [
    ...openBill(LARGE_BILL),
    pressFirstMatch(t => t('importing.mapping.preview')),
    waitForText(t => t('importing.progress.checking')),
    suspendTask,
  ]),
  createScene('Import', 'preview', previewBill(BILL), {records}),
  createScene(
    'Import',
    'preview-duplicates',
    [
      ...previewBill(BILL),
      pressFirstMatch(
        t => t('importing.preview.tabs.duplicate', {rowCount: 1}),
        'radio',
      ),
    ],
    {records},
  ),
  createScene('Import', 'preview-skipped', [
    ...previewBill(BILL),
    pressFirstMatch(
      t => t('importing.preview.tabs.skipped', {rowCount: 3}),
      'radio',
    ),
  ]),
  createScene('Import', 'preview-categories', [
    ...previewBill(BILL),
    pressFirstMatch(t => t('importing.preview.setCategories')),
  ]),
  createScene('Import', 'preview-payee', [
    ...previewBill(BILL),
    pressFirstMatch(() => 'Fernvale Transit'),
    pressFirstMatch(t => t('builtIns.category.expense.transport'), 'radio'),
  ]),
  createScene('Import', 'preview-nothing-new', [
    ...importBill,
    ...reopenImport,
    ...previewBill(BILL),
  ]),
  createScene('Import', 'mapping-remembered', [
    ...importBill,
    ...reopenImport,
    ...openBill(BILL),
  ]),
  createScene('Import', 'preview-extreme', previewBill(EXTREME_BILL)),
  createScene('Import', 'summary', importBill),
  createScene('Import', 'undone', [
    ...importBill,
    pressFirstMatch(t => t('importing.summary.undo')),
    waitForText(t => t('importing.start.undone')),
  ]),
  createScene('Export', 'export', [], {options: {sample: true}}),
  createScene('Export', 'export-empty', []),
  createScene('Export', 'restore', [
    chooseBackup(readFixture('backup/version1.json')),
    waitForText(t => t('importing.restore.contents')),
  ]),
  createScene('Export', 'restore-done', [
    chooseBackup(readFixture('backup/version1.json')),
    waitForText(t => t('importing.restore.contents')),
    pressFirstMatch(t => t('common.actions.restore')),
    waitForText(t => t('importing.restore.done', {count: 15})),
  ]),
  createScene('Export', 'restore-refused', [
    chooseBackup(BILL),
    waitForText(t => t('importing.restore.errors.title')),
  ]),
];
