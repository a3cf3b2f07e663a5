import {
  isEntitlementActive,
  isRequestAllowed,
  PremiumRequiredError,
  type PremiumRequest,
} from '../domain/premium';
import type {RootState} from './types';

export function selectIsPremium({preferences, clock}: RootState): boolean {
  return (
    isEntitlementActive(preferences.storeEntitlement, clock.nowMs) ||
    isEntitlementActive(preferences.accountEntitlement, clock.nowMs)
  );
}

export function selectIsRequestAllowed(
  state: RootState,
  request: PremiumRequest,
): boolean {
  return isRequestAllowed(request, selectIsPremium(state));
}

/** For thunks. Screens ask through `usePremiumGate` first. */
export function assertRequestAllowed(
  state: RootState,
  request: PremiumRequest,
): void {
  if (!selectIsRequestAllowed(state, request)) {
    throw new PremiumRequiredError(request.feature);
  }
}

export function selectHasLifetime({preferences}: RootState): boolean {
  return (
    preferences.storeEntitlement.lifetime ||
    preferences.accountEntitlement.lifetime
  );
}
