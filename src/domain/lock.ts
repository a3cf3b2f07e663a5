import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {nanoid} from 'nanoid';
import type {PinAttempts, PinHash} from './lockSchemas';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const FAILURE_LIMIT = 5;
const LOCKOUT_DURATION_MS = 30_000;
export const BACKGROUND_TIMEOUT_MS = 60_000;

// About 0.5 s on Hermes. No count protects a million candidates from an offline
// search; the keychain and the attempt limit do.
const HASH_ITERATION_COUNT = 5000;
// Each yield is a timer, which can wait for the next frame.
const HASH_YIELD_INTERVAL_MS = 100;

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export const NO_ATTEMPTS: PinAttempts = {failureCount: 0, lockoutEndsAt: 0};

async function computeDigest(
  pin: string,
  {salt, iterationCount}: Pick<PinHash, 'salt' | 'iterationCount'>,
): Promise<string> {
  const options = {c: iterationCount, asyncTick: HASH_YIELD_INTERVAL_MS};
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, options));
}

export async function hashPin(pin: string): Promise<PinHash> {
  if (!PIN_PATTERN.test(pin)) {
    throw new RangeError(
      `pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} decimal digits`,
    );
  }
  const parameters = {salt: nanoid(), iterationCount: HASH_ITERATION_COUNT};
  const digest = await computeDigest(pin, parameters);
  return {...parameters, digest, pinLength: pin.length};
}

export async function isPinCorrect(
  pin: string,
  pinHash: PinHash,
): Promise<boolean> {
  return (await computeDigest(pin, pinHash)) === pinHash.digest;
}

export function addFailure(attempts: PinAttempts, nowMs: number): PinAttempts {
  const failureCount = attempts.failureCount + 1;
  return {
    failureCount,
    lockoutEndsAt:
      failureCount >= FAILURE_LIMIT ? nowMs + LOCKOUT_DURATION_MS : 0,
  };
}

/** After the clock was set backwards, the lockout starts again instead of lasting until the clock catches up. */
export function limitLockout(
  attempts: PinAttempts,
  nowMs: number,
): PinAttempts {
  const latestEnd = nowMs + LOCKOUT_DURATION_MS;
  return attempts.lockoutEndsAt > latestEnd
    ? {...attempts, lockoutEndsAt: latestEnd}
    : attempts;
}

export function getLockoutSecondCount(
  {lockoutEndsAt}: PinAttempts,
  nowMs: number,
): number {
  return Math.max(0, Math.ceil((lockoutEndsAt - nowMs) / 1000));
}

/** A clock that was set backwards hides how long the app was away, so it counts as expired. */
export function hasBackgroundTimeoutExpired(
  backgroundedAt: number,
  nowMs: number,
): boolean {
  const elapsedMs = nowMs - backgroundedAt;
  return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
