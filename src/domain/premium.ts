export const FREE_ACTIVE_PLAN_LIMIT = 3;
export const FREE_CUSTOM_LEDGER_LIMIT = 3;

export interface Entitlement {
  /** Milliseconds since the Unix epoch. */
  premiumUntil: number | null;
  lifetime: boolean;
}

export const NO_ENTITLEMENT: Entitlement = {
  premiumUntil: null,
  lifetime: false,
};

/** What the user is about to do, with the count that a free limit applies to. */
export type PremiumRequest =
  | {feature: 'sync' | 'autoRules' | 'import'}
  | {feature: 'plans'; activePlanCount: number}
  | {feature: 'ledgers'; customLedgerCount: number};

export type PremiumFeature = PremiumRequest['feature'];

export function isEntitlementActive(
  {premiumUntil, lifetime}: Entitlement,
  nowMs: number,
): boolean {
  return lifetime || (premiumUntil !== null && premiumUntil > nowMs);
}

/** Decides every limit of the free tier. */
export function isRequestAllowed(
  request: PremiumRequest,
  isPremium: boolean,
): boolean {
  switch (request.feature) {
    case 'plans':
      return isPremium || request.activePlanCount < FREE_ACTIVE_PLAN_LIMIT;
    case 'ledgers':
      return isPremium || request.customLedgerCount < FREE_CUSTOM_LEDGER_LIMIT;
    default:
      return isPremium;
  }
}

export class PremiumRequiredError extends Error {
  constructor(feature: PremiumFeature) {
    super(`feature=${feature} requires an active premium entitlement`);
    this.name = 'PremiumRequiredError';
  }
}
