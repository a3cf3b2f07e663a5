import type {Month} from '../../domain/dates';
import type {ScreenLoaders} from '../../navigation/screenLoaders';
import type {CategoryType} from '../../types/records';
import {AutoRuleEditorScreen} from './autoRules/AutoRuleEditorScreen';
import {AutoRulesScreen} from './autoRules/AutoRulesScreen';
import {BudgetsScreen} from './budgets/BudgetsScreen';
import {CategoriesScreen} from './categories/CategoriesScreen';
import {CategoryEditorScreen} from './categories/CategoryEditorScreen';
import {LabelsScreen} from './labels/LabelsScreen';
import {LedgerEditorScreen} from './ledgers/LedgerEditorScreen';
import {LedgersScreen} from './ledgers/LedgersScreen';
import {ManageScreen} from './ManageScreen';

export type ManageParamList = {
  Manage: undefined;
  Ledgers: undefined;
  LedgerEditor: {ledgerId?: string} | undefined;
  Categories: {type?: CategoryType} | undefined;
  CategoryEditor: {type: CategoryType; categoryId?: string; parentId?: string};
  Labels: undefined;
  Budgets: {month?: Month} | undefined;
  AutoRules: undefined;
  AutoRuleEditor: {ruleId?: string} | undefined;
};

export const MANAGE_SCREENS: ScreenLoaders<ManageParamList> = {
  Manage: () => ManageScreen,
  Ledgers: () => LedgersScreen,
  LedgerEditor: () => LedgerEditorScreen,
  Categories: () => CategoriesScreen,
  CategoryEditor: () => CategoryEditorScreen,
  Labels: () => LabelsScreen,
  Budgets: () => BudgetsScreen,
  AutoRules: () => AutoRulesScreen,
  AutoRuleEditor: () => AutoRuleEditorScreen,
};
