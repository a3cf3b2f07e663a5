import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  setGenericPassword,
} from 'react-native-keychain';
import {NativeAppLockAndroid} from 'tallyjar-native';
import type {Biometrics, BiometryKind} from '../types';

type Prompt = Parameters<Biometrics['authenticate']>[0];

const PROTECTED_ITEM_SERVICE = 'app.tallyjar.biometrics';

const BIOMETRY_KINDS: Record<BIOMETRY_TYPE, BiometryKind> = {
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
};

/** iOS writes a protected item without a prompt, and prompts on every read. */
async function authenticateOnIos(prompt: Prompt): Promise<boolean> {
  await setGenericPassword('biometrics', 'protected', {
    service: PROTECTED_ITEM_SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
  const item = await getGenericPassword({
    service: PROTECTED_ITEM_SERVICE,
    authenticationPrompt: prompt,
  });
  return item !== false;
}

/**
 * The keychain's Android keys open without a prompt for 5 s after the phone is
 * unlocked, even by its passcode, so the app shows the system prompt itself.
 */
async function authenticateOnAndroid(prompt: Prompt): Promise<boolean> {
  const isAuthenticated = await NativeAppLockAndroid?.authenticate(
    prompt.title,
    prompt.cancel,
  );
  return isAuthenticated === true;
}

export function createBiometrics(): Biometrics {
  return {
    async getKind() {
      const biometryType = await getSupportedBiometryType();
      return biometryType === null ? null : BIOMETRY_KINDS[biometryType];
    },

    authenticate(prompt) {
      const authentication =
        Platform.OS === 'ios'
          ? authenticateOnIos(prompt)
          : authenticateOnAndroid(prompt);
      // Cancellation, lockout and a missing enrolment all leave the PIN as the way in.
      return authentication.catch(() => false);
    },
  };
}
