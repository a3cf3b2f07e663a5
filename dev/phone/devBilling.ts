import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DevSettings} from 'react-native';

import type {BillingService, Clock} from '../../src/services/types';
import {FakeBillingService} from '../fakes/billing';

export interface DevBilling {
  /** Forwards each call to the store or the fake, whichever is selected. */
  service: BillingService;
  getFake(): Promise<FakeBillingService>;
  /** Saves the selection and reloads the app. */
  selectStore(isStoreSelected: boolean): Promise<void>;
}

export function createDevBilling(
  storeBilling: BillingService,
  clock: Clock,
): DevBilling {
  // A database of its own, because a store account outlives the app's reset.
  const storage = createAsyncStorage('tallyjar-dev');

  const fakePromise = storage.getItem('fakePurchases').then(
    json =>
      new FakeBillingService(clock, {
        purchases: JSON.parse(json ?? '[]'),
        onPurchasesChange: purchases =>
          storage.setItem('fakePurchases', JSON.stringify(purchases)),
      }),
  );
  const selectedPromise: Promise<BillingService> = storage
    .getItem('billing')
    .then<BillingService>(selection =>
      selection === 'store' ? storeBilling : fakePromise,
    );

  return {
    service: {
      getProducts: async () => (await selectedPromise).getProducts(),
      purchase: async productId => (await selectedPromise).purchase(productId),
      restore: async () => (await selectedPromise).restore(),
      getEntitlement: async () => (await selectedPromise).getEntitlement(),
    },
    getFake: () => fakePromise,
    async selectStore(isStoreSelected) {
      await storage.setItem('billing', isStoreSelected ? 'store' : 'fake');
      DevSettings.reload();
    },
  };
}
