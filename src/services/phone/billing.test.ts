import type {StorePurchase, StorePurchaseResult} from 'tallyjar-native';
import {createFakeClock} from '../../../dev/fakes/clock';
import {PRODUCT_IDS, type PurchaseProof} from '../types';
import {createBilling} from './billing';

const NOW = Date.parse('2027-03-12T12:00Z');
const NO_ENTITLEMENT = {premiumUntil: null, lifetime: false, proofs: []};
const clock = createFakeClock(NOW);

function createPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    id: 'purchase-1',
    productId: PRODUCT_IDS.lifetime,
    proof: 'proof-1',
    state: 'purchased',
    isFinished: false,
    purchasedAt: NOW,
    ...overrides,
  };
}

function setUpBilling({
  store = 'playStore' as PurchaseProof['store'],
  purchases = [] as StorePurchase[],
  result = {status: 'cancelled', purchases: []} as StorePurchaseResult,
} = {}) {
  const nativeModule = {
    getProduct: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue(result),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
  };
  return {nativeModule, billing: createBilling({nativeModule, store, clock})};
}

it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'] as const)(
  '%s rejects when the native module is not linked',
  async method => {
    const billing = createBilling({
      nativeModule: null,
      store: 'appStore',
      clock,
    });

    await expect(billing[method](PRODUCT_IDS.yearly)).rejects.toThrow(
      'is not linked',
    );
  },
);

describe('getProducts', () => {
  it("returns the store's price of each product type", async () => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.getProduct.mockImplementation(async (id, isSubscription) => ({
      id,
      displayPrice: isSubscription ? '14,99 €' : '39,99 €',
    }));

    expect(await billing.getProducts()).toEqual([
      {id: PRODUCT_IDS.yearly, displayPrice: '14,99 €'},
      {id: PRODUCT_IDS.lifetime, displayPrice: '39,99 €'},
    ]);
  });

  it('omits a product that the store does not offer', async () => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.getProduct
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce({displayPrice: '$39.99'});

    expect(await billing.getProducts()).toEqual([
      {id: PRODUCT_IDS.lifetime, displayPrice: '$39.99'},
    ]);
  });

  it('rejects when the store offers no product', async () => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.getProduct.mockResolvedValue(null);

    await expect(billing.getProducts()).rejects.toThrow('offers none');
  });
});

describe('getEntitlement', () => {
  it('grants nothing without a purchase', async () => {
    expect(await setUpBilling().billing.getEntitlement()).toEqual(
      NO_ENTITLEMENT,
    );
  });

  it('rejects when the store is unavailable', async () => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.getPurchases.mockRejectedValue(new Error('unavailable'));

    await expect(billing.getEntitlement()).rejects.toThrow('unavailable');
  });

  it('grants lifetime access with its proof', async () => {
    const {billing} = setUpBilling({purchases: [createPurchase()]});

    expect(await billing.getEntitlement()).toEqual({
      premiumUntil: null,
      lifetime: true,
      proofs: [
        {store: 'playStore', productId: PRODUCT_IDS.lifetime, proof: 'proof-1'},
      ],
    });
  });

  it.each<Partial<StorePurchase>>([
    {state: 'pending'},
    {state: 'revoked'},
    {productId: 'app.tallyjar.unknown'},
  ])('neither grants nor finishes a purchase with %p', async overrides => {
    const {billing, nativeModule} = setUpBilling({
      purchases: [createPurchase(overrides)],
    });

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('grants an App Store subscription until its expiry', async () => {
    const {billing} = setUpBilling({
      store: 'appStore',
      purchases: [
        createPurchase({productId: PRODUCT_IDS.yearly, expiresAt: NOW + 1}),
      ],
    });

    expect(await billing.getEntitlement()).toMatchObject({
      premiumUntil: NOW + 1,
      lifetime: false,
    });
  });

  it.each([NOW, undefined])(
    'grants nothing for an App Store subscription with expiresAt %p',
    async expiresAt => {
      const {billing} = setUpBilling({
        store: 'appStore',
        purchases: [createPurchase({productId: PRODUCT_IDS.yearly, expiresAt})],
      });

      expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
    },
  );

  it.each([
    ['2027-03-12T12:00Z', '2028-03-12T12:00Z'],
    ['2024-06-01T08:00Z', '2027-06-01T08:00Z'],
    ['2026-03-12T12:00Z', '2028-03-12T12:00Z'],
    ['2024-02-29T08:00Z', '2028-02-29T08:00Z'],
  ])(
    'grants a Play subscription bought at %s until %s',
    async (purchaseTime, expectedExpiry) => {
      const {billing} = setUpBilling({
        purchases: [
          createPurchase({
            productId: PRODUCT_IDS.yearly,
            purchasedAt: Date.parse(purchaseTime),
          }),
        ],
      });

      expect((await billing.getEntitlement()).premiumUntil).toBe(
        Date.parse(expectedExpiry),
      );
    },
  );

  it('finishes only the unfinished purchases', async () => {
    const {billing, nativeModule} = setUpBilling({
      purchases: [
        createPurchase({id: 'finished', isFinished: true}),
        createPurchase({id: 'unfinished'}),
      ],
    });

    await billing.getEntitlement();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['unfinished']]);
  });

  it('grants a paid purchase whose acknowledgement fails', async () => {
    const {billing, nativeModule} = setUpBilling({
      purchases: [createPurchase()],
    });
    nativeModule.finishPurchase.mockRejectedValue(new Error('offline'));

    expect((await billing.getEntitlement()).lifetime).toBe(true);
  });

  it('never triggers the sign-in prompt of a sync', async () => {
    const {billing, nativeModule} = setUpBilling();

    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  const completed: StorePurchaseResult = {
    status: 'completed',
    purchases: [createPurchase()],
  };
  const lifetimeResult = {status: 'purchased', entitlement: {lifetime: true}};

  it('grants a purchase that the store does not list yet', async () => {
    const {billing} = setUpBilling({result: completed});

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject(
      lifetimeResult,
    );
  });

  it('grants a purchase when listing fails afterwards', async () => {
    const {billing, nativeModule} = setUpBilling({result: completed});
    nativeModule.getPurchases.mockRejectedValue(new Error('disconnected'));

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject(
      lifetimeResult,
    );
  });

  it('finishes a purchase once when the store also lists it', async () => {
    const {billing, nativeModule} = setUpBilling({
      result: completed,
      purchases: completed.purchases,
    });

    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['purchase-1']]);
  });

  it.each(['cancelled', 'pending'] as const)(
    'reports the status %s',
    async status => {
      const {billing} = setUpBilling({result: {status, purchases: []}});

      expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({status});
    },
  );

  it('reports a completed Play flow with an unpaid purchase as pending', async () => {
    const {billing} = setUpBilling({
      result: {
        status: 'completed',
        purchases: [createPurchase({state: 'pending'})],
      },
    });

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toEqual({
      status: 'pending',
    });
  });

  it('grants a product that the account already owns', async () => {
    const {billing} = setUpBilling({
      result: {status: 'alreadyOwned', purchases: []},
      purchases: [createPurchase()],
    });

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject(
      lifetimeResult,
    );
  });

  it('rejects a completed flow without a purchase', async () => {
    const {billing} = setUpBilling({
      result: {status: 'completed', purchases: []},
    });

    await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toThrow(
      'without an active purchase',
    );
  });
});

it('restore lists the purchases after syncing with the store', async () => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getPurchases.mockResolvedValue([createPurchase()]);
  });

  expect((await billing.restore()).lifetime).toBe(true);
});
