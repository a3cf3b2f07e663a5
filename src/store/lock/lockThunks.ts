import type {z} from 'zod';
import {
  addFailure,
  getLockoutSecondCount,
  hasBackgroundTimeoutExpired,
  hashPin,
  isPinCorrect,
  limitLockout,
  NO_ATTEMPTS,
} from '../../domain/lock';
import {
  type PinAttempts,
  pinAttemptsSchema,
  pinHashSchema,
} from '../../domain/lockSchemas';
import type {SecureKey, SecureStorage} from '../../services/types';
import {preferencesChanged} from '../preferencesSlice';
import type {AppThunk} from '../types';
import {lockChanged} from './lockSlice';

export type PinCheckResult = 'correct' | 'incorrect' | 'lockedOut' | 'failed';

/** `getSchema` is called only for a stored item, because it loads zod. */
async function readItem<Value>(
  secureStorage: SecureStorage,
  key: SecureKey,
  getSchema: () => z.ZodType<Value>,
): Promise<Value | null> {
  const text = await secureStorage.getItem(key);
  return text === null ? null : getSchema().parse(JSON.parse(text));
}

/** Resolves false, and reports the error, when the keychain refuses `operation`. */
function tryKeychain(
  operation: (secureStorage: SecureStorage) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {services}) => {
    try {
      await operation(services.secureStorage);
      return true;
    } catch (error) {
      services.crashReporter.captureError(error);
      return false;
    }
  };
}

function writeAttempts(
  secureStorage: SecureStorage,
  attempts: PinAttempts,
): Promise<void> {
  return secureStorage.setItem('pinAttempts', JSON.stringify(attempts));
}

export function loadLock(): AppThunk<Promise<void>> {
  return async dispatch => {
    const isRead = await dispatch(
      tryKeychain(async secureStorage => {
        const pinHash = await readItem(
          secureStorage,
          'pinHash',
          () => pinHashSchema,
        );
        const attempts =
          pinHash &&
          (await readItem(
            secureStorage,
            'pinAttempts',
            () => pinAttemptsSchema,
          ));
        dispatch(
          lockChanged({
            pinStatus: pinHash ? 'enabled' : 'disabled',
            pinLength: pinHash?.pinLength ?? 0,
            attempts: attempts ?? NO_ATTEMPTS,
          }),
        );
      }),
    );
    if (!isRead) {
      dispatch(lockChanged({pinStatus: 'unreadable', isUnlocked: false}));
    }
  };
}

/** Returns the seconds until the next attempt is allowed. */
export function refreshLockout(): AppThunk<number> {
  return (dispatch, getState, {services}) => {
    const nowMs = services.clock.now();
    const attempts = limitLockout(getState().lock.attempts, nowMs);
    if (attempts !== getState().lock.attempts) {
      dispatch(lockChanged({attempts}));
      dispatch(
        tryKeychain(secureStorage => writeAttempts(secureStorage, attempts)),
      );
    }
    return getLockoutSecondCount(attempts, nowMs);
  };
}

/** Every PIN prompt goes through this, so all share one attempt limit. Run one check at a time. */
export function checkPin(pin: string): AppThunk<Promise<PinCheckResult>> {
  return async (dispatch, getState, {services}) => {
    if (dispatch(refreshLockout()) > 0) {
      return 'lockedOut';
    }
    try {
      const {secureStorage, clock} = services;
      const pinHash = await readItem(
        secureStorage,
        'pinHash',
        () => pinHashSchema,
      );
      // Stored as a failure first, so that killing the app during the check gains no attempt.
      const attempts = addFailure(getState().lock.attempts, clock.now());
      await writeAttempts(secureStorage, attempts);
      if (pinHash && (await isPinCorrect(pin, pinHash))) {
        await dispatch(clearAttempts());
        return 'correct';
      }
      dispatch(lockChanged({attempts}));
      return 'incorrect';
    } catch (error) {
      services.crashReporter.captureError(error);
      return 'failed';
    }
  };
}

/** Never rejects: a stored count that is too high only brings the lockout closer. */
function clearAttempts(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      tryKeychain(secureStorage => secureStorage.removeItem('pinAttempts')),
    );
    dispatch(lockChanged({attempts: NO_ATTEMPTS}));
  };
}

export function unlockApp(): AppThunk {
  return dispatch => {
    dispatch(lockChanged({isUnlocked: true}));
  };
}

export function unlockWithBiometrics(prompt: {
  title: string;
  cancel: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const isLockedOut = dispatch(refreshLockout()) > 0;
    if (!isLockedOut && (await services.biometrics.authenticate(prompt))) {
      await dispatch(clearAttempts());
      dispatch(unlockApp());
    }
  };
}

/** Resolves whether the PIN was stored. The caller has verified the user. */
export function savePin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const pinHash = await hashPin(pin);
    return dispatch(
      tryKeychain(async secureStorage => {
        await secureStorage.setItem('pinHash', JSON.stringify(pinHash));
        await dispatch(clearAttempts());
        const {pinStatus, isUnlocked} = getState().lock;
        dispatch(
          lockChanged({
            pinStatus: 'enabled',
            pinLength: pinHash.pinLength,
            isUnlocked: isUnlocked || pinStatus === 'disabled',
          }),
        );
      }),
    );
  };
}

/** Resolves whether the PIN was removed. The caller has verified the user. */
export function removePin(): AppThunk<Promise<boolean>> {
  return async dispatch =>
    dispatch(
      tryKeychain(async secureStorage => {
        await secureStorage.removeItem('pinHash');
        await dispatch(clearAttempts());
        dispatch(lockChanged({pinStatus: 'disabled', pinLength: 0}));
        dispatch(preferencesChanged({isBiometricUnlockEnabled: false}));
      }),
    );
}

export function startBackgroundTimeout(): AppThunk {
  return (dispatch, getState, {services}) => {
    if (getState().lock.backgroundedAt === null) {
      dispatch(lockChanged({backgroundedAt: services.clock.now()}));
    }
  };
}

/** Locks if the background timeout expired, and retries an unreadable keychain. */
export function resumeLock(): AppThunk {
  return (dispatch, getState, {services}) => {
    const {backgroundedAt, isUnlocked, pinStatus} = getState().lock;
    const hasExpired =
      backgroundedAt !== null &&
      hasBackgroundTimeoutExpired(backgroundedAt, services.clock.now());
    dispatch(
      lockChanged({
        backgroundedAt: null,
        isUnlocked: isUnlocked && !hasExpired,
      }),
    );
    // A background launch can come before the phone's first unlock opens the keychain.
    if (pinStatus === 'unreadable') {
      dispatch(loadLock());
    }
  };
}
