const FIRST_DELAY_MS = 2000;
// Also the longest time until the app notices that the network is back.
const MAX_DELAY_MS = 60_000;

/**
 * Doubles with each consecutive failure, from `failureCount` 1. The jitter, up
 * to half of the delay, spreads the phones' retries after an outage.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 2);
}
