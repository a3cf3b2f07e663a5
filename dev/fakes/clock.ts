import type {Clock} from '../../src/services/types';

/** A local wall-clock time, on a Friday. */
export const DEFAULT_FAKE_TIME = '2027-03-12T12:40:00';

export interface FakeClock extends Clock {
  /** Takes milliseconds since the Unix epoch, or a local `YYYY-MM-DDTHH:mm`. */
  setTime(time: number | string): void;
  advance(durationMs: number): void;
}

function parseTime(time: number | string): number {
  // `Date` would read a date without a time as UTC.
  const hasTime = typeof time === 'number' || time.includes('T');
  const timestamp = new Date(hasTime ? time : `${time}T00:00`).getTime();
  if (Number.isNaN(timestamp)) {
    throw new RangeError(`time is not an ISO 8601 date and time: "${time}"`);
  }
  return timestamp;
}

function createOffsetClock(getBaseTime: () => number): FakeClock {
  let offsetMs = 0;
  return {
    now: () => getBaseTime() + offsetMs,
    setTime(time) {
      offsetMs = parseTime(time) - getBaseTime();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Changes only through `setTime` and `advance`. */
export function createFakeClock(
  time: number | string = DEFAULT_FAKE_TIME,
): FakeClock {
  const timestamp = parseTime(time);
  return createOffsetClock(() => timestamp);
}

/** Follows `Date.now`, at the offset that `setTime` and `advance` give it. */
export function createRunningClock(): FakeClock {
  return createOffsetClock(() => Date.now());
}
