import {isAxiosError} from 'axios';
import type {ErrorCode} from '../../types/api/types.gen';
import {zErrorResponse} from '../../types/api/zod.gen';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

// A proxy can send these statuses without the server's error body.
const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  403: 'premiumRequired',
  426: 'appUpdateRequired',
  429: 'rateLimited',
};

/** `offline` includes timeouts. `unexpected` is any error not raised by axios. */
export type ApiFailureCode = ErrorCode | 'offline' | 'unexpected';

/** The session's tokens are missing, or the server no longer accepts them. */
export class SessionExpiredError extends Error {
  override name = 'SessionExpiredError';
}

export function getFailureCode(error: unknown): ApiFailureCode {
  if (error instanceof SessionExpiredError) {
    return 'unauthorized';
  }
  if (!isAxiosError(error)) {
    return 'unexpected';
  }
  if (!error.response) {
    return 'offline';
  }
  return (
    ERROR_CODES_BY_STATUS[error.response.status] ??
    zErrorResponse.safeParse(error.response.data).data?.code ??
    'internalError'
  );
}

/** The Retry-After header of a 429 response. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = isAxiosError(error)
    ? Number(error.response?.headers['retry-after'])
    : NaN;
  return (seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS) * 1000;
}
