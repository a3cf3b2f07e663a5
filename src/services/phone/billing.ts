import {compact, max, uniqBy} from 'lodash-es';
import moment from 'moment';
import type {StoreBillingModule, StorePurchase} from 'tallyjar-native';
import {
  PRODUCT_IDS,
  type BillingService,
  type Clock,
  type ProductId,
  type PurchaseProof,
  type StoreEntitlement,
} from '../types';

export interface BillingOptions {
  /** Null when the native module is not linked. */
  nativeModule: StoreBillingModule | null;
  store: PurchaseProof['store'];
  clock: Clock;
}

type PremiumPurchase = StorePurchase & {productId: ProductId};

const ALL_PRODUCT_IDS: ProductId[] = Object.values(PRODUCT_IDS);

function isSubscription(productId: ProductId): boolean {
  return productId === PRODUCT_IDS.yearly;
}

function isPaidPremium(purchase: StorePurchase): purchase is PremiumPurchase {
  return (
    purchase.state === 'purchased' &&
    ALL_PRODUCT_IDS.some(productId => productId === purchase.productId)
  );
}

function getNextAnniversary(purchasedAt: number, nowMs: number): number {
  const elapsedYearCount = moment.utc(nowMs).diff(purchasedAt, 'years');
  return moment
    .utc(purchasedAt)
    .add(Math.max(elapsedYearCount, 0) + 1, 'years')
    .valueOf();
}

/** Every decision about premium access that the phone makes without the server. */
export function createBilling({
  nativeModule,
  store,
  clock,
}: BillingOptions): BillingService {
  function getModule(): StoreBillingModule {
    if (nativeModule === null) {
      throw new Error('The native module "StoreBilling" is not linked');
    }
    return nativeModule;
  }

  /** Play reports no expiry, but lists a subscription only while it is active. */
  function getExpiry({expiresAt, purchasedAt}: StorePurchase): number {
    return store === 'playStore'
      ? getNextAnniversary(purchasedAt, clock.now())
      : (expiresAt ?? purchasedAt);
  }

  function isActive(purchase: PremiumPurchase): boolean {
    return (
      !isSubscription(purchase.productId) || getExpiry(purchase) > clock.now()
    );
  }

  /** Play refunds a purchase that stays unacknowledged for 3 days. The next query retries a failure. */
  async function finishPurchases(purchases: StorePurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter(purchase => !purchase.isFinished)
        .map(purchase => getModule().finishPurchase(purchase.id)),
    );
  }

  async function grantPurchases(
    purchases: StorePurchase[],
  ): Promise<StoreEntitlement> {
    const paidPurchases = purchases.filter(isPaidPremium);
    await finishPurchases(paidPurchases);
    const activePurchases = paidPurchases.filter(isActive);
    const subscriptions = activePurchases.filter(({productId}) =>
      isSubscription(productId),
    );
    return {
      premiumUntil: max(subscriptions.map(getExpiry)) ?? null,
      lifetime: activePurchases.some(
        ({productId}) => productId === PRODUCT_IDS.lifetime,
      ),
      proofs: activePurchases.map(({productId, proof}) => ({
        store,
        productId,
        proof,
      })),
    };
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    return grantPurchases(await getModule().getPurchases());
  }

  return {
    getEntitlement,

    async getProducts() {
      const products = await Promise.all(
        ALL_PRODUCT_IDS.map(async id => {
          const product = await getModule().getProduct(id, isSubscription(id));
          return product && {id, displayPrice: product.displayPrice};
        }),
      );
      if (!products.some(Boolean)) {
        throw new Error(
          `The store offers none of ${ALL_PRODUCT_IDS.join(', ')}`,
        );
      }
      return compact(products);
    },

    async purchase(productId) {
      const result = await getModule().purchaseProduct(
        productId,
        isSubscription(productId),
      );
      if (result.status === 'cancelled' || result.status === 'pending') {
        return {status: result.status};
      }
      // The store's list can fail or lag behind a purchase that is already paid.
      const listedPurchases = await getModule()
        .getPurchases()
        .catch(() => []);
      const purchases = uniqBy([...result.purchases, ...listedPurchases], 'id');
      const entitlement = await grantPurchases(purchases);
      if (entitlement.proofs.some(proof => proof.productId === productId)) {
        return {status: 'purchased', entitlement};
      }
      const isPending = purchases.some(
        purchase =>
          purchase.productId === productId && purchase.state === 'pending',
      );
      if (isPending) {
        return {status: 'pending'};
      }
      throw new Error(
        `The store reported "${result.status}" without an active purchase of ${productId}`,
      );
    },

    async restore() {
      await getModule().syncPurchases();
      return getEntitlement();
    },
  };
}
