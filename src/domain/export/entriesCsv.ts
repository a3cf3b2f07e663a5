import Papa from 'papaparse';

import type {
  Account,
  Category,
  Entry,
  EntryType,
  Label,
  LabelKind,
  Ledger,
} from '../../types/records';
import {getDate} from '../dates';
import {getSignedAmount} from '../entries';
import {forEachInBatches, type ProgressListener} from '../import/progress';
import {escapeFormula} from './formulas';

export const CSV_COLUMNS = [
  'date',
  'time',
  'type',
  'amount',
  'category',
  'subcategory',
  'note',
  'account',
  'toAccount',
  'ledger',
  'merchant',
  'member',
  'project',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface CsvContext {
  ledgersById: ReadonlyMap<string, Ledger>;
  categoriesById: ReadonlyMap<string, Category>;
  accountsById: ReadonlyMap<string, Account>;
  labelsById: ReadonlyMap<string, Label>;
  columnNames: Record<CsvColumn, string>;
  typeNames: Record<EntryType, string>;
  getName(record: Ledger | Category): string;
}

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

function toCells(entry: Entry, context: CsvContext): string[] {
  const {
    ledgersById,
    categoriesById,
    accountsById,
    labelsById,
    typeNames,
    getName,
  } = context;
  const ledger = ledgersById.get(entry.ledgerId);
  const category = categoriesById.get(entry.categoryId ?? '');
  const parent = categoriesById.get(category?.parentId ?? '');
  const labels = entry.labelIds.map(labelId => labelsById.get(labelId));
  const getLabelName = (kind: LabelKind): string | undefined =>
    labels.find(label => label?.kind === kind)?.name;
  const values: Record<CsvColumn, string | undefined> = {
    date: getDate(entry.occurredAt),
    time: entry.occurredAt.slice(11),
    type: typeNames[entry.type],
    amount: getSignedAmount(entry),
    category: category && getName(parent ?? category),
    subcategory: category && parent && getName(category),
    note: entry.note,
    account: accountsById.get(entry.accountId ?? '')?.name,
    toAccount: accountsById.get(entry.toAccountId ?? '')?.name,
    ledger: ledger && getName(ledger),
    merchant: getLabelName('merchant'),
    member: getLabelName('member'),
    project: getLabelName('project'),
  };
  // Papa Parse's own escaping would also turn negative amounts into text.
  return CSV_COLUMNS.map(column =>
    column === 'amount'
      ? (values[column] ?? '')
      : escapeFormula(values[column] ?? ''),
  );
}

function formatLine(cells: string[]): string {
  // Where Excel's list separator is a semicolon, an unquoted one would start a new cell.
  return Papa.unparse([cells], {quotes: (cell: string) => cell.includes(';')});
}

export async function formatEntriesCsv(
  entries: readonly Entry[],
  context: CsvContext,
  onProgress: ProgressListener,
): Promise<string> {
  const lines = [
    formatLine(CSV_COLUMNS.map(column => context.columnNames[column])),
  ];
  await forEachInBatches(entries, onProgress, entry =>
    lines.push(formatLine(toCells(entry, context))),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
