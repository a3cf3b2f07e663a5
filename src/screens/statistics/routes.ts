import type {ScreenLoaders} from '../../navigation/screenLoaders';

export type StatisticsParamList = {};

export const STATISTICS_SCREENS: ScreenLoaders<StatisticsParamList> = {};
