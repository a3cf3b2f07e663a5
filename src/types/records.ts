import type {RecordSet} from './api/types.gen';

export type {
  Account,
  AccountKind,
  AutoRule,
  BalanceAdjustment,
  Category,
  CategoryType,
  CurrencyCode,
  Debt,
  DebtDirection,
  DebtPayment,
  Entry,
  EntrySource,
  EntryType,
  Label,
  LabelKind,
  Ledger,
  PaletteColor,
  Plan,
  PlanMode,
  PlanSlot,
  RecordSet,
  RepeatInterval,
  Settings,
  TabOrder,
} from './api/types.gen';

export type CollectionName = keyof RecordSet;
export type RecordOf<Name extends CollectionName> = RecordSet[Name][number];
export type StoredRecord = RecordOf<CollectionName>;

/** Records of some collections, such as those that one action writes. */
export type RecordBatch = {
  [Name in CollectionName]?: readonly RecordOf<Name>[];
};

/** A record's own fields, without the ones that every record has. */
export type RecordFields<T extends StoredRecord> = Omit<
  T,
  'id' | 'updatedAt' | 'deleted'
>;

/** A record precedes those that refer to it. */
export const COLLECTION_NAMES = [
  'settings',
  'ledgers',
  'categories',
  'labels',
  'accounts',
  'balanceAdjustments',
  'plans',
  'planSlots',
  'debts',
  'debtPayments',
  'autoRules',
  'entries',
] as const satisfies readonly CollectionName[];
