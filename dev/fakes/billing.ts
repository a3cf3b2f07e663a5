import {nanoid} from 'nanoid';

import {DAY_MS} from '../../src/domain/dates';
import {
  PRODUCT_IDS,
  type BillingService,
  type Clock,
  type Product,
  type ProductId,
  type PurchaseProof,
  type PurchaseResult,
  type StoreEntitlement,
} from '../../src/services/types';

/**
 * `fail` rejects `purchase` and `restore`; `unavailable` rejects every method.
 * `slow` succeeds after `slowDelayMs`.
 */
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'slow',
  'pending',
  'unavailable',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakePurchase {
  productId: ProductId;
  transactionId: string;
  /** Milliseconds since the Unix epoch, or null for the lifetime product. */
  expiresAt: number | null;
}

interface FakeBillingOptions {
  purchases?: FakePurchase[];
  /** Lets a dev entry keep the purchases across restarts. */
  onPurchasesChange?: (purchases: FakePurchase[]) => void;
}

const YEAR_MS = 365 * DAY_MS;

const PRODUCTS: Product[] = [
  {id: PRODUCT_IDS.yearly, displayPrice: '$14.99'},
  {id: PRODUCT_IDS.lifetime, displayPrice: '$39.99'},
];

/** The format that the dev server's purchase verifier accepts. */
function createProof(purchase: FakePurchase): PurchaseProof {
  const {productId, transactionId, expiresAt} = purchase;
  const suffix = expiresAt === null ? '' : `:${expiresAt}`;
  return {
    store: 'appStore',
    productId,
    proof: `fake:${productId}:${transactionId}${suffix}`,
  };
}

export class FakeBillingService implements BillingService {
  outcome: BillingOutcome = 'succeed';
  slowDelayMs = 5000;

  private purchases: FakePurchase[];
  private restorablePurchases: FakePurchase[] = [];
  private pendingProductIds: ProductId[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly options: FakeBillingOptions = {},
  ) {
    this.purchases = options.purchases ?? [];
  }

  async getProducts(): Promise<Product[]> {
    this.assertAvailable();
    await this.simulateLatency();
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    await this.simulateTransaction();
    if (this.outcome === 'cancel') {
      return {status: 'cancelled'};
    }
    if (this.outcome === 'pending') {
      this.pendingProductIds.push(productId);
      return {status: 'pending'};
    }
    this.grantPurchase(productId);
    return {status: 'purchased', entitlement: this.createEntitlement()};
  }

  async restore(): Promise<StoreEntitlement> {
    await this.simulateTransaction();
    const restoredPurchases = this.restorablePurchases.splice(0);
    this.setPurchases([...this.purchases, ...restoredPurchases]);
    return this.createEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertAvailable();
    return this.createEntitlement();
  }

  /** Records a completed purchase. A subscription lasts 365 days by default. */
  grantPurchase(productId: ProductId, expiresAt?: number): void {
    const purchase = this.createPurchase(productId, expiresAt);
    this.setPurchases([...this.purchases, purchase]);
  }

  /** Records a purchase from another phone, which only `restore` finds. */
  addRestorablePurchase(productId: ProductId): void {
    this.restorablePurchases.push(this.createPurchase(productId));
  }

  approvePendingPurchases(): void {
    for (const productId of this.pendingProductIds.splice(0)) {
      this.grantPurchase(productId);
    }
  }

  refundPurchases(): void {
    this.setPurchases([]);
  }

  private setPurchases(purchases: FakePurchase[]): void {
    this.purchases = purchases;
    this.options.onPurchasesChange?.(purchases);
  }

  private createPurchase(
    productId: ProductId,
    expiresAt = this.clock.now() + YEAR_MS,
  ): FakePurchase {
    return {
      productId,
      transactionId: nanoid(),
      expiresAt: productId === PRODUCT_IDS.yearly ? expiresAt : null,
    };
  }

  private createEntitlement(): StoreEntitlement {
    const expiryTimes = this.purchases.flatMap(
      ({expiresAt}) => expiresAt ?? [],
    );
    return {
      premiumUntil: expiryTimes.length > 0 ? Math.max(...expiryTimes) : null,
      lifetime: this.purchases.some(({expiresAt}) => expiresAt === null),
      proofs: this.purchases.map(createProof),
    };
  }

  private assertAvailable(): void {
    if (this.outcome === 'unavailable') {
      throw new Error('Billing outcome is "unavailable"');
    }
  }

  private async simulateLatency(): Promise<void> {
    if (this.outcome === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, this.slowDelayMs));
    }
  }

  private async simulateTransaction(): Promise<void> {
    this.assertAvailable();
    await this.simulateLatency();
    if (this.outcome === 'fail') {
      throw new Error('Billing outcome is "fail"');
    }
  }
}
