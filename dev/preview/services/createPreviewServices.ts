import {createNetwork} from '../../../src/services/phone/network';
import type {Files, SecureStorage} from '../../../src/services/types';
import {FakeBillingService} from '../../fakes/billing';
import {createFakeClock, createRunningClock} from '../../fakes/clock';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import {createFakeLocale} from '../../fakes/locale';
import {createFakeNetwork} from '../../fakes/network';
import {type FailingStorage, injectFailures} from '../../fakes/storage';
import type {PreviewOptions} from '../previewOptions';
import {createBrowserFiles} from './browserFiles';
import {createIndexedDbStorage} from './indexedDbStorage';
import {createLocalSecureStorage} from './localSecureStorage';

export interface PreviewServices extends Omit<
  FakeServices,
  'storage' | 'secureStorage' | 'files'
> {
  storage: FailingStorage;
  secureStorage: SecureStorage;
  files: Files;
}

const PURCHASES_KEY = 'fakePurchases';

/** `npm run dev` serves the API on the preview's host. Without it the app is offline. */
function getDevApiUrl(): string | null {
  const port = import.meta.env.VITE_API_PORT;
  return port ? `http://${location.hostname}:${port}` : null;
}

export function createPreviewServices(
  options: PreviewOptions,
): PreviewServices {
  const apiUrl = options.apiUrl ?? getDevApiUrl();
  const clock = options.now
    ? createFakeClock(options.now)
    : createRunningClock();

  const services: PreviewServices = createFakeServices({
    storage: injectFailures(createIndexedDbStorage()),
    secureStorage: createLocalSecureStorage(),
    files: createBrowserFiles(),
    billing: new FakeBillingService(clock, {
      purchases: JSON.parse(localStorage.getItem(PURCHASES_KEY) ?? '[]'),
      onPurchasesChange: purchases =>
        localStorage.setItem(PURCHASES_KEY, JSON.stringify(purchases)),
    }),
    locale: createFakeLocale(
      options.language ? [options.language] : [...navigator.languages],
      [options.language === 'zh-Hans' ? 'CNY' : 'USD'],
    ),
    clock,
    network: createFakeNetwork(apiUrl ? createNetwork() : null),
  });

  services.apiBaseUrl = apiUrl ?? services.apiBaseUrl;
  services.biometrics.kind = options.biometry ?? null;
  services.notifier.permission =
    options.notificationPermission ?? 'undetermined';
  if (options.readFailure) {
    services.storage.readError = new Error('Option readFailure is set');
  }
  return services;
}
