import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {registerApp} from '../../src/registerApp';
import {PRODUCT_IDS} from '../../src/services/types';
import {loadStoredData} from '../../src/store/storageThunks';
import {cancelClicksAfterDrag} from './emulation/dragClicks';
import {emulateSystemBars} from './emulation/systemBars';
import {emulateTextScaling} from './emulation/textScaling';
import {createPreviewApi, type PreviewApi} from './previewApi';
import type {PreviewOptions} from './previewOptions';
import {createPreviewServices} from './services/createPreviewServices';

async function applyDataOptions(
  api: PreviewApi,
  options: PreviewOptions,
): Promise<void> {
  const {store, services} = api;
  await store.dispatch(loadStoredData());
  const {storage, preferences} = store.getState();
  if (storage.status !== 'ready') {
    return;
  }
  if (!preferences.isOnboarded) {
    if (options.sample) {
      await api.loadSampleData();
    } else if (options.onboarded) {
      api.skipOnboarding();
    }
  }
  if (options.premium && !preferences.storeEntitlement.lifetime) {
    services.billing.grantPurchase(PRODUCT_IDS.lifetime);
    api.setPreferences({
      storeEntitlement: {premiumUntil: null, lifetime: true},
    });
  }
  if (options.theme) {
    api.setPreferences({theme: options.theme});
  }
}

export async function startApp(
  rootElement: HTMLElement,
  options: PreviewOptions,
): Promise<void> {
  const services = createPreviewServices(options);
  const api = createPreviewApi(services);
  await applyDataOptions(api, options);

  // Selects the Simplified Chinese forms of the shared CJK glyphs.
  document.documentElement.lang = options.language ?? 'en';
  emulateSystemBars(options, services.clock);
  emulateTextScaling(options.textScale ?? 1);
  cancelClicksAfterDrag();

  registerApp(services);
  AppRegistry.runApplication(appName, {rootTag: rootElement});
  window.tallyjar = api;
}
