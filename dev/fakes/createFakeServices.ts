import type {Services} from '../../src/services/types';
import {
  createFakeBackgroundTasks,
  type FakeBackgroundTasks,
} from './backgroundTasks';
import {FakeBillingService} from './billing';
import {createFakeBiometrics, type FakeBiometrics} from './biometrics';
import {createFakeClock, type FakeClock} from './clock';
import {createFakeCrashReporter, type FakeCrashReporter} from './crashReporter';
import {createFakeFiles, type FakeFiles} from './files';
import {createFakeHaptics, type FakeHaptics} from './haptics';
import {createFakeLocale, type FakeLocale} from './locale';
import {createFakeNetwork, type FakeNetwork} from './network';
import {createFakeNotifier, type FakeNotifier} from './notifier';
import {createFakeScreenPrivacy, type FakeScreenPrivacy} from './screenPrivacy';
import {createFakeSecureStorage, type FakeSecureStorage} from './secureStorage';
import {createFakeStorage, type FakeStorage} from './storage';

export interface FakeServices extends Services {
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  biometrics: FakeBiometrics;
  notifier: FakeNotifier;
  billing: FakeBillingService;
  files: FakeFiles;
  backgroundTasks: FakeBackgroundTasks;
  crashReporter: FakeCrashReporter;
  haptics: FakeHaptics;
  locale: FakeLocale;
  clock: FakeClock;
  screenPrivacy: FakeScreenPrivacy;
  network: FakeNetwork;
}

/** Each service has the type of its override, or else that of its fake. */
export function createFakeServices<
  Overrides extends Partial<Services> = Record<never, never>,
>(overrides?: Overrides): Omit<FakeServices, keyof Overrides> & Overrides {
  const clock = createFakeClock();
  const fakes: FakeServices = {
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    biometrics: createFakeBiometrics(),
    notifier: createFakeNotifier(),
    billing: new FakeBillingService(overrides?.clock ?? clock),
    files: createFakeFiles(),
    backgroundTasks: createFakeBackgroundTasks(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    locale: createFakeLocale(),
    clock,
    screenPrivacy: createFakeScreenPrivacy(),
    network: createFakeNetwork(),
    apiBaseUrl: 'http://api.invalid',
    appVersion: '1.0.0',
  };
  return Object.assign(fakes, overrides);
}
