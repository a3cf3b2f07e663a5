import {isEqual} from 'lodash-es';
import {isEntitlementActive} from '../../domain/premium';
import type {ProductId, StoreEntitlement} from '../../services/types';
import {preferencesChanged} from '../preferencesSlice';
import {submitStorePurchases} from '../sync/syncThunks';
import type {AppThunk} from '../types';

export type PurchaseOutcome =
  'purchased' | 'cancelled' | 'pending' | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Returns whether the stored entitlement changed. */
function saveStoreEntitlement({
  premiumUntil,
  lifetime,
}: StoreEntitlement): AppThunk<boolean> {
  return (dispatch, getState) => {
    const storeEntitlement = {premiumUntil, lifetime};
    if (isEqual(storeEntitlement, getState().preferences.storeEntitlement)) {
      return false;
    }
    dispatch(preferencesChanged({storeEntitlement}));
    return true;
  };
}

/** Picks up renewals, refunds and approvals. An unreachable store changes nothing. */
export function refreshStoreEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const previous = getState().preferences.storeEntitlement;
    const entitlement = await services.billing
      .getEntitlement()
      .catch(() => null);
    // Closing the store's sheet resumes the app, so this query can race a purchase.
    const isStale = getState().preferences.storeEntitlement !== previous;
    if (
      entitlement &&
      !isStale &&
      dispatch(saveStoreEntitlement(entitlement))
    ) {
      dispatch(submitStorePurchases());
    }
  };
}

export function purchasePremium(
  productId: ProductId,
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, {services}) => {
    const result = await services.billing.purchase(productId).catch(() => null);
    if (result?.status === 'purchased') {
      dispatch(saveStoreEntitlement(result.entitlement));
      dispatch(submitStorePurchases());
    }
    return result?.status ?? 'purchaseFailed';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, {services}) => {
    const entitlement = await services.billing.restore().catch(() => null);
    if (!entitlement) {
      return 'restoreFailed';
    }
    dispatch(saveStoreEntitlement(entitlement));
    if (!isEntitlementActive(entitlement, services.clock.now())) {
      return 'nothingToRestore';
    }
    dispatch(submitStorePurchases());
    return 'restored';
  };
}
