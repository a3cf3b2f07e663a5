import type {ScreenLoaders} from '../../navigation/screenLoaders';
import type {PeriodScope} from '../../store/statistics/entryStatisticsSelectors';
import type {CategoryType} from '../../types/records';
import {CategoryStatisticsScreen} from './CategoryStatisticsScreen';

export type StatisticsParamList = {
  CategoryStatistics: {
    categoryId: string;
    type: CategoryType;
    scope: PeriodScope;
  };
};

export const STATISTICS_SCREENS: ScreenLoaders<StatisticsParamList> = {
  CategoryStatistics: () => CategoryStatisticsScreen,
};
