import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {LockSettingsScreen} from './LockSettingsScreen';
import {PinEditorScreen} from './PinEditorScreen';

/** `replace` follows a forgotten PIN, after the owner has signed in. */
export type PinAction = 'create' | 'change' | 'disable' | 'replace';

export type LockParamList = {
  LockSettings: undefined;
  PinEditor: {action: PinAction};
};

export const LOCK_SCREENS: ScreenLoaders<LockParamList> = {
  LockSettings: () => LockSettingsScreen,
  PinEditor: () => PinEditorScreen,
};
