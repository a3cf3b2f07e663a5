import type {ScreenLoaders} from '../../navigation/screenLoaders';
import type {PlanMode} from '../../types/records';
import {PlanArchiveScreen} from './PlanArchiveScreen';
import {PlanDetailScreen} from './PlanDetailScreen';
import {PlanEditorScreen} from './PlanEditorScreen';
import {PlanModePickerScreen} from './PlanModePickerScreen';

export type SavingsParamList = {
  PlanModePicker: undefined;
  PlanEditor: {mode: PlanMode} | {planId: string};
  PlanDetail: {planId: string};
  PlanArchive: undefined;
};

export const SAVINGS_SCREENS: ScreenLoaders<SavingsParamList> = {
  PlanModePicker: () => PlanModePickerScreen,
  PlanEditor: () => PlanEditorScreen,
  PlanDetail: () => PlanDetailScreen,
  PlanArchive: () => PlanArchiveScreen,
};
