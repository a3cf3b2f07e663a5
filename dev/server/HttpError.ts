import type {ZodType} from 'zod';
import type {ErrorCode} from '../../src/types/api/types.gen';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function parseRequest<T>(schema: ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new HttpError(400, 'invalidRequest', result.error.message);
  }
  return result.data;
}
