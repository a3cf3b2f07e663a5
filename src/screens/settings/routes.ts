import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {PrivacyScreen} from './PrivacyScreen';

export type SettingsParamList = {Privacy: undefined};

export const SETTINGS_SCREENS: ScreenLoaders<SettingsParamList> = {
  Privacy: () => PrivacyScreen,
};
