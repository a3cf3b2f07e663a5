import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {AccountEditorScreen} from './AccountEditorScreen';

export type AssetsParamList = {AccountEditor: {accountId?: string} | undefined};

export const ASSETS_SCREENS: ScreenLoaders<AssetsParamList> = {
  AccountEditor: () => AccountEditorScreen,
};
