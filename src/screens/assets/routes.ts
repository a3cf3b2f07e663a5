import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {AccountDetailScreen} from './AccountDetailScreen';
import {AccountEditorScreen} from './AccountEditorScreen';

export type AssetsParamList = {
  AccountDetail: {accountId: string};
  AccountEditor: {accountId?: string} | undefined;
};

export const ASSETS_SCREENS: ScreenLoaders<AssetsParamList> = {
  AccountDetail: () => AccountDetailScreen,
  AccountEditor: () => AccountEditorScreen,
};
