import {CommonActions} from '@react-navigation/native';

import {DEFAULT_SETTINGS} from '../../src/domain/builtInRecords';
import {navigationRef} from '../../src/navigation/navigationRef';
import {type AppStore, getAppStore} from '../../src/store/appStore';
import {
  type Preferences,
  preferencesChanged,
} from '../../src/store/preferencesSlice';
import {saveRecords} from '../../src/store/records/recordThunks';
import {waitUntilSaved} from '../../src/store/storageThunks';
import {completeOnboarding} from '../../src/store/syncedSettings';
import type {RecordBatch} from '../../src/types/records';
import {loadSampleData} from '../sampleData/loadSampleData';
import {InMemoryServer} from '../server/InMemoryServer';
import {findControlViolations} from './controlViolations';
import {setAppState} from './emulation/appState';
import type {PreviewServices} from './services/createPreviewServices';

/** `window.tallyjar`: what the dev panel and Playwright control. */
export interface PreviewApi {
  services: PreviewServices;
  store: AppStore;
  navigationRef: typeof navigationRef;
  navigate(routeName: string, params?: object): void;
  saveRecords(batch: RecordBatch): void;
  setPreferences(preferences: Partial<Preferences>): void;
  /** Sends all later requests to a new, empty server inside the page. */
  connectInMemoryServer(
    onCodeSent?: (email: string, code: string) => void,
  ): InMemoryServer;
  skipOnboarding(): void;
  loadSampleData(): Promise<void>;
  /** Leaves the app, advances the clock, and returns to the app. */
  resumeAfter(durationMs: number): void;
  waitUntilSaved(): Promise<void>;
  findControlViolations(): string[];
}

declare global {
  interface Window {
    /** Assigned once the app has started. */
    tallyjar: PreviewApi;
    /** Settles when the app has started, or failed to start. */
    tallyjarStarted: Promise<void>;
  }
}

export function createPreviewApi(services: PreviewServices): PreviewApi {
  const store = getAppStore(services);
  const api: PreviewApi = {
    services,
    store,
    navigationRef,
    navigate(routeName, params) {
      navigationRef.dispatch(CommonActions.navigate(routeName, params));
    },
    saveRecords(batch) {
      store.dispatch(saveRecords(batch));
    },
    setPreferences(preferences) {
      store.dispatch(preferencesChanged(preferences));
    },
    connectInMemoryServer(onCodeSent) {
      const server = new InMemoryServer(services.clock, onCodeSent);
      services.network.backend = server;
      return server;
    },
    skipOnboarding() {
      if (!store.getState().preferences.isOnboarded) {
        store.dispatch(completeOnboarding(DEFAULT_SETTINGS));
      }
    },
    async loadSampleData() {
      api.skipOnboarding();
      await loadSampleData(store);
    },
    resumeAfter(durationMs) {
      setAppState('background');
      services.clock.advance(durationMs);
      setAppState('active');
    },
    waitUntilSaved: () => store.dispatch(waitUntilSaved()),
    findControlViolations,
  };
  return api;
}
