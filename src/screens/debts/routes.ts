import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {DebtsScreen} from './DebtsScreen';

export type DebtsParamList = {Debts: undefined};

export const DEBTS_SCREENS: ScreenLoaders<DebtsParamList> = {
  Debts: () => DebtsScreen,
};
