import {NativeAppLockAndroid} from 'tallyjar-native';
import type {ScreenPrivacy} from '../types';

/** The module is null on iOS, where the lock overlay covers the inactive app. */
export function createScreenPrivacy(): ScreenPrivacy {
  return {
    setEnabled(isEnabled) {
      NativeAppLockAndroid?.setRecentsPreviewHidden(isEnabled);
    },
  };
}
