import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {ImportScreen} from './ImportScreen';
import {ExportScreen} from './ExportScreen';

export type ImportParamList = {Import: undefined; Export: undefined};

export const IMPORT_SCREENS: ScreenLoaders<ImportParamList> = {
  Import: () => ImportScreen,
  Export: () => ExportScreen,
};
