import type {ScreenLoaders} from '../../navigation/screenLoaders';
import type {CategoryType} from '../../types/records';
import {ManageScreen} from './ManageScreen';
import {LedgersScreen} from './LedgersScreen';
import {CategoriesScreen} from './CategoriesScreen';
import {BudgetsScreen} from './BudgetsScreen';
import {AutoRulesScreen} from './AutoRulesScreen';

export type ManageParamList = {
  Manage: undefined;
  Ledgers: undefined;
  Categories: {type?: CategoryType} | undefined;
  Budgets: {month?: string} | undefined;
  AutoRules: undefined;
};

export const MANAGE_SCREENS: ScreenLoaders<ManageParamList> = {
  Manage: () => ManageScreen,
  Ledgers: () => LedgersScreen,
  Categories: () => CategoriesScreen,
  Budgets: () => BudgetsScreen,
  AutoRules: () => AutoRulesScreen,
};
