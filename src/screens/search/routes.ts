import type {EntryFilter} from '../../domain/search/entryFilter';
import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {SearchScreen} from './SearchScreen';

export type SearchParamList = {
  Search: {filter?: EntryFilter; title?: string} | undefined;
};

export const SEARCH_SCREENS: ScreenLoaders<SearchParamList> = {
  Search: () => SearchScreen,
};
