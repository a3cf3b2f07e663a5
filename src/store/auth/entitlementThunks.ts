import {isEqual} from 'lodash-es';
import type {Entitlement} from '../../domain/premium';
import {
  type ApiFailureCode,
  getFailureCode,
} from '../../services/api/apiFailure';
import type {ApiSession} from '../../services/api/ApiSession';
import {getCurrentUser, submitPurchase} from '../../types/api/sdk.gen';
import {preferencesChanged} from '../preferencesSlice';
import type {AppThunk} from '../types';
import {getSession} from './session';

const PURCHASE_REFUSALS: readonly ApiFailureCode[] = [
  'invalidPurchase',
  'purchaseOwnedByAnotherUser',
];

export function setAccountEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch, getState) => {
    if (!isEqual(entitlement, getState().preferences.accountEntitlement)) {
      dispatch(preferencesChanged({accountEntitlement: entitlement}));
    }
  };
}

/** Resolves whether the entitlement was loaded, and never rejects. */
export function reloadAccountEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {services}) => {
    const session = dispatch(getSession());
    if (!session || services.clock.now() < getState().sync.retryAtMs) {
      return false;
    }
    try {
      const {entitlement} = await session.request(options =>
        getCurrentUser(options),
      );
      session.assertOpen();
      dispatch(setAccountEntitlement(entitlement));
      return true;
    } catch {
      // The stored entitlement stays in force; the next sync shows the failure.
      return false;
    }
  };
}

/**
 * Links this phone's purchases to the account, and resolves the code of each
 * that the server refused. Rejects when a request fails for another reason.
 */
export function linkPurchases(
  session: ApiSession,
): AppThunk<Promise<ApiFailureCode[]>> {
  return async (dispatch, _getState, {services}) => {
    // A phone without a working store can still use the account's premium.
    const storeEntitlement = await services.billing
      .getEntitlement()
      .catch(() => null);
    const refusals: ApiFailureCode[] = [];
    for (const body of storeEntitlement?.proofs ?? []) {
      try {
        const entitlement = await session.request(options =>
          submitPurchase({...options, body}),
        );
        session.assertOpen();
        dispatch(setAccountEntitlement(entitlement));
      } catch (error) {
        if (!PURCHASE_REFUSALS.includes(getFailureCode(error))) {
          throw error;
        }
        refusals.push(getFailureCode(error));
      }
    }
    return refusals;
  };
}
