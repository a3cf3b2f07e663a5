import {Platform} from 'react-native';
import {NativeStoreBilling} from 'tallyjar-native';
import {version} from '../../../app.json';
import type {Clock, Services} from '../types';
import {createBackgroundTasks} from './backgroundTasks';
import {createBilling} from './billing';
import {createBiometrics} from './biometrics';
import type {BuildSettings} from './buildSettings';
import {createCrashReporter} from './crashReporter';
import {createFiles} from './files';
import {createHaptics} from './haptics';
import {createLocale} from './locale';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {createScreenPrivacy} from './screenPrivacy';
import {createSecureStorage} from './secureStorage';
import {createStorage} from './storage';

/** Call once, from an entry file: it starts Sentry and the notification listeners. */
export function createPhoneServices(settings: BuildSettings): Services {
  const crashReporter = createCrashReporter(settings.sentryDsn);
  const clock: Clock = {now: () => Date.now()};
  return {
    storage: createStorage(),
    secureStorage: createSecureStorage(),
    biometrics: createBiometrics(),
    notifier: createNotifier(),
    billing: createBilling({
      nativeModule: NativeStoreBilling,
      store: Platform.OS === 'ios' ? 'appStore' : 'playStore',
      clock,
    }),
    files: createFiles(),
    backgroundTasks: createBackgroundTasks(crashReporter),
    crashReporter,
    haptics: createHaptics(),
    locale: createLocale(),
    clock,
    screenPrivacy: createScreenPrivacy(),
    network: createNetwork(),
    apiBaseUrl: settings.apiBaseUrl,
    appVersion: version,
  };
}
