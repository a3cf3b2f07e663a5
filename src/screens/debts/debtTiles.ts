import type {IconTileProps} from '../../components/Icon';
import type {DebtKind} from '../../domain/debts/progress';

export const DEBT_TILES: Record<DebtKind, IconTileProps> = {
  borrowed: {icon: 'account-arrow-left-outline', color: 'orange'},
  lent: {icon: 'account-arrow-right-outline', color: 'teal'},
  instalment: {icon: 'calendar-sync-outline', color: 'indigo'},
};
