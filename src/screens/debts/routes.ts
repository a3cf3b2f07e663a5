import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {DebtDetailScreen} from './DebtDetailScreen';
import {DebtEditorScreen} from './DebtEditorScreen';
import {DebtsScreen} from './DebtsScreen';

export type DebtsParamList = {
  Debts: undefined;
  DebtDetail: {debtId: string};
  DebtEditor: {debtId?: string} | undefined;
};

export const DEBTS_SCREENS: ScreenLoaders<DebtsParamList> = {
  Debts: () => DebtsScreen,
  DebtDetail: () => DebtDetailScreen,
  DebtEditor: () => DebtEditorScreen,
};
