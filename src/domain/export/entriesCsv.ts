import {memoize} from 'lodash-es';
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

function formatTextCell(text: string): string {
  // Where Excel's list separator is a semicolon, an unquoted one would start a new cell.
  return Papa.unparse([[escapeFormula(text)]], {quotes: text.includes(';')});
}

function createLineFormatter({
  ledgersById,
  categoriesById,
  accountsById,
  labelsById,
  typeNames,
  getName,
}: CsvContext): (entry: Entry) => string {
  // Names repeat in most rows, and quoting is the slowest step.
  const formatName = memoize(formatTextCell);
  const formatOptionalName = (name: string | undefined): string =>
    name ? formatName(name) : '';

  return entry => {
    const ledger = ledgersById.get(entry.ledgerId);
    const category = categoriesById.get(entry.categoryId ?? '');
    const parent = categoriesById.get(category?.parentId ?? '');
    const labels = entry.labelIds.map(labelId => labelsById.get(labelId));
    const formatLabel = (kind: LabelKind): string =>
      formatOptionalName(labels.find(label => label?.kind === kind)?.name);
    // Dates, times and amounts never need quotes, and a negative amount must stay a number.
    const cells: Record<CsvColumn, string> = {
      date: getDate(entry.occurredAt),
      time: entry.occurredAt.slice(11),
      type: formatName(typeNames[entry.type]),
      amount: getSignedAmount(entry),
      category: formatOptionalName(category && getName(parent ?? category)),
      subcategory: formatOptionalName(category && parent && getName(category)),
      note: entry.note && formatTextCell(entry.note),
      account: formatOptionalName(
        accountsById.get(entry.accountId ?? '')?.name,
      ),
      toAccount: formatOptionalName(
        accountsById.get(entry.toAccountId ?? '')?.name,
      ),
      ledger: formatOptionalName(ledger && getName(ledger)),
      merchant: formatLabel('merchant'),
      member: formatLabel('member'),
      project: formatLabel('project'),
    };
    return CSV_COLUMNS.map(column => cells[column]).join(',');
  };
}

export async function formatEntriesCsv(
  entries: readonly Entry[],
  context: CsvContext,
  onProgress: ProgressListener,
): Promise<string> {
  const formatLine = createLineFormatter(context);
  const lines = [
    CSV_COLUMNS.map(column => formatTextCell(context.columnNames[column])).join(
      ',',
    ),
  ];
  await forEachInBatches(entries, onProgress, entry =>
    lines.push(formatLine(entry)),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
