import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {PlanDetailScreen} from './PlanDetailScreen';

export type SavingsParamList = {PlanDetail: {planId: string}};

export const SAVINGS_SCREENS: ScreenLoaders<SavingsParamList> = {
  PlanDetail: () => PlanDetailScreen,
};
