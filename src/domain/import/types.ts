import type {LocalDateTime} from '../dates';
import type {Amount} from '../money';
import type {Encoding} from './encodings';

export interface TableRow {
  /** One-based; the first line of a row that spans several. */
  lineNumber: number;
  cells: string[];
}

export interface Table {
  /** Null when the file has no header row. */
  header: string[] | null;
  columnCount: number;
  /** The non-blank rows below the header, any footer included. */
  rows: TableRow[];
}

export interface ReadOptions {
  encoding?: Encoding;
  sheetIndex?: number;
}

export interface Statement extends Table {
  /** Null for a workbook. */
  encoding: Encoding | null;
  /** Empty for a text file. */
  sheetNames: string[];
  sheetIndex: number;
}

export const COLUMN_ROLES = [
  'date',
  'time',
  'amount',
  'debit',
  'credit',
  'direction',
  'fee',
  'status',
  'note',
  'memo',
  'merchant',
  'category',
  'subcategory',
  'account',
  'toAccount',
  'ledger',
  'member',
  'project',
  'currency',
  'reference',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export interface MoneyColumns {
  columns: Pick<ColumnIndexes, 'amount' | 'debit' | 'credit' | 'fee'>;
  hasBalance: boolean;
  /** True for two unnamed columns of which either could be the debit. */
  isPairAmbiguous: boolean;
}

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** With debit and credit columns, "positive" means a value in the debit column. */
export const SIGN_CONVENTIONS = [
  'positiveIsExpense',
  'positiveIsIncome',
  'byDirection',
] as const;
export type SignConvention = (typeof SIGN_CONVENTIONS)[number];

export interface Mapping {
  columns: ColumnIndexes;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  sign: SignConvention;
}

export type AmbiguousField = 'dateOrder' | 'sign';

export interface MappingProposal {
  /** Holds a provisional value for each ambiguous field. */
  mapping: Mapping;
  ambiguousFields: AmbiguousField[];
}

/** Names are empty when the file has no such column or the cell is blank. */
export interface ParsedRow {
  lineNumber: number;
  occurredAt: LocalDateTime;
  type: 'expense' | 'income' | 'transfer';
  amount: Amount;
  /** Not yet shortened to MAX_NOTE_LENGTH. */
  note: string;
  merchantName: string;
  categoryName: string;
  subcategoryName: string;
  accountName: string;
  toAccountName: string;
  ledgerName: string;
  memberName: string;
  projectName: string;
}

export type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'amountTooLarge'
  | 'unknownDirection'
  | 'extraCells'
  | 'neutral'
  | 'balance'
  | 'pending'
  | 'failed'
  | 'closed';

export interface SkippedRow extends TableRow {
  reason: SkipReason;
}

export interface ParsedStatement {
  rows: ParsedRow[];
  skippedRows: SkippedRow[];
  /** The distinct values of the currency column, among `rows`. */
  currencies: string[];
}
