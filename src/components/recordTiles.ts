import type {
  AccountKind,
  Category,
  Entry,
  LabelKind,
  Ledger,
  Plan,
} from '../types/records';
import type {IconTileProps} from './Icon';

export const ACCOUNT_TILES: Record<AccountKind, IconTileProps> = {
  cash: {icon: 'cash', color: 'green'},
  bank: {icon: 'bank-outline', color: 'blue'},
  card: {icon: 'credit-card-outline', color: 'purple'},
  ewallet: {icon: 'wallet-outline', color: 'teal'},
  other: {icon: 'safe-square-outline', color: 'grey'},
};

export const LABEL_TILES: Record<LabelKind, IconTileProps> = {
  member: {icon: 'account-outline', color: 'blue'},
  merchant: {icon: 'store-outline', color: 'orange'},
  project: {icon: 'flag-outline', color: 'purple'},
};

export const TRANSFER_TILE: IconTileProps = {
  icon: 'swap-horizontal',
  color: 'grey',
};
const UNKNOWN_TILE: IconTileProps = {icon: 'help', color: 'grey'};

/** `record` is undefined when it has not arrived from another phone yet. */
export function getRecordTile(
  record: Category | Ledger | Plan | undefined,
): IconTileProps {
  return record ? {icon: record.icon, color: record.color} : UNKNOWN_TILE;
}

export function getEntryTile(
  entry: Entry,
  category: Category | undefined,
): IconTileProps {
  return entry.type === 'transfer' ? TRANSFER_TILE : getRecordTile(category);
}
