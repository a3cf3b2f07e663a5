import type {ScreenLoaders} from '../../navigation/screenLoaders';

export type SettingsParamList = {};

export const SETTINGS_SCREENS: ScreenLoaders<SettingsParamList> = {};
