import type {CrashReporter} from '../../src/services/types';

export interface FakeCrashReporter extends CrashReporter {
  readonly errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {errors, captureError: error => errors.push(error)};
}
