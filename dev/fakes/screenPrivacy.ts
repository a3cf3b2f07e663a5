import type {ScreenPrivacy} from '../../src/services/types';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isEnabled: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isEnabled: false,
    setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}
