import {pick} from 'lodash-es';
import {createApiClient} from '../../services/api/apiClient';
import {SessionExpiredError} from '../../services/api/apiFailure';
import {readTokens, writeTokens} from '../../services/api/tokenStorage';
import * as api from '../../types/api/sdk.gen';
import type {SignInResponse, User} from '../../types/api/types.gen';
import type {Language} from '../../types/language';
import {preferencesChanged} from '../preferencesSlice';
import {eraseLocalData} from '../storageThunks';
import {selectDataOwner} from '../sync/syncSelectors';
import {submitStorePurchases} from '../sync/syncThunks';
import type {AppThunk, RootState} from '../types';
import {setAccountEntitlement} from './entitlementThunks';
import {changeSessionStatus, getSession} from './session';

/* These thunks reject when a request fails; `getFailureCode` names the cause. */

export function requestSignInCode(
  email: string,
  language: Language,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    const client = createApiClient(services);
    await api.requestSignInCode({client, body: {email, language}});
  };
}

/** Changes nothing on the phone. Pass the result to `signIn`. */
export function verifySignInCode(
  email: string,
  code: string,
): AppThunk<Promise<SignInResponse>> {
  return async (_dispatch, _getState, {services}) => {
    const client = createApiClient(services);
    return (await api.verifySignInCode({client, body: {email, code}})).data;
  };
}

/** Compares addresses, because an account that is created again has a new id. */
export function selectHasOtherOwner(state: RootState, user: User): boolean {
  const owner = selectDataOwner(state);
  return owner !== null && owner.email !== user.email;
}

/** Everything is queued for the next owner, whose account has none of it. */
function clearOwner(): AppThunk {
  return (_dispatch, _getState, {database}) => {
    database.resetSyncState(null);
    database.updateCheckpoint({owner: null});
  };
}

/** Resolves once signed in. The first sync continues in the background. */
export function signIn(credentials: SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, database, session}) => {
    const {user, entitlement} = credentials;
    if (selectHasOtherOwner(getState(), user)) {
      throw new Error("credentials.user does not own this phone's data");
    }
    session?.close();
    await writeTokens(services.secureStorage, user.id, credentials);
    const owner = selectDataOwner(getState());
    if (owner && owner.id !== user.id) {
      dispatch(clearOwner());
    }
    if (owner?.id !== user.id) {
      dispatch(preferencesChanged({lastSyncAt: null}));
    }
    database.updateCheckpoint({owner: user});
    dispatch(setAccountEntitlement(entitlement));
    dispatch(changeSessionStatus('signedIn'));
    dispatch(submitStorePurchases());
  };
}

/** For a phone whose data belongs to another account. */
export function eraseAndSignIn(
  credentials: SignInResponse,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const phonePreferences = pick(getState().preferences, [
      'isOnboarded',
      'theme',
      'language',
      'storeEntitlement',
    ]);
    await dispatch(eraseLocalData());
    dispatch(preferencesChanged(phonePreferences));
    await dispatch(signIn(credentials));
  };
}

/** Never rejects: an unrevoked token that nobody holds expires by itself. */
function revokeRefreshToken(refreshToken: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    const client = createApiClient(services);
    await api.signOut({client, body: {refreshToken}, throwOnError: false});
  };
}

/** Keeps the data and its owner. Works offline, and never rejects. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const owner = selectDataOwner(getState());
    dispatch(changeSessionStatus('signedOut'));
    try {
      const tokens =
        owner && (await readTokens(services.secureStorage, owner.id));
      if (tokens) {
        dispatch(revokeRefreshToken(tokens.refreshToken));
      }
      await services.secureStorage.removeItem('authTokens');
    } catch (error) {
      services.crashReporter.captureError(error);
    }
  };
}

/** Erases the server's copy. The phone keeps its data, without an owner. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = dispatch(getSession());
    if (!session) {
      throw new SessionExpiredError('Deleting the account requires a session');
    }
    await session.request(options => api.deleteCurrentUser(options));
    dispatch(clearOwner());
    await dispatch(signOut());
  };
}
