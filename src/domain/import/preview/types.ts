import type {
  Account,
  Category,
  Entry,
  Label,
  Ledger,
} from '../../../types/records';
import type {DateRange} from '../../dates';
import type {ParsedRow, ParsedStatement} from '../types';

export interface Catalog {
  ledgers: Ledger[];
  categories: Category[];
  accounts: Account[];
  labels: Label[];
}

/** What the phone already holds. */
export interface ExistingRecords {
  /** The visible records only. */
  catalog: Catalog;
  /** A built-in record has a name in each language. */
  listNames(record: Ledger | Category): string[];
  /** Finds deleted entries too. */
  getEntry(id: string): Entry | undefined;
  listEntries(range: DateRange): readonly Entry[];
  recentEntries: readonly Entry[];
}

export interface ImportDestination {
  /** For rows that name no ledger, or all rows without `usesFileLedgers`. */
  ledgerId: string;
  usesFileLedgers: boolean;
  /** For rows that name no account, or all rows without `usesFileAccounts`. */
  accountId: string | null;
  usesFileAccounts: boolean;
  createsCategories: boolean;
  affectsBalance: boolean;
}

/** `deleted` means that the user deleted the entry that an earlier import made. */
export type RowStatus = 'new' | 'duplicate' | 'deleted';

export interface RowMatch {
  importHash: string;
  /** The row's position among the equal rows of its file. */
  occurrenceIndex: number;
  status: RowStatus;
  /** A manual or automatic entry that may be the same payment. */
  similarEntry: Entry | null;
}

export type EntryReferences = Pick<
  Entry,
  'ledgerId' | 'categoryId' | 'accountId' | 'toAccountId' | 'labelIds'
>;

export interface PreviewRow extends RowMatch {
  row: ParsedRow;
  references: EntryReferences;
}

export interface ImportPreview extends Omit<ParsedStatement, 'rows'> {
  batchId: string;
  rows: PreviewRow[];
  /** Records for the file's unknown names. Only those that an imported row uses are saved. */
  newRecords: Catalog;
}
