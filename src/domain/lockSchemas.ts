import {z} from 'zod';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from './lock';

/* Apart from the rules, so that a launch without a PIN does not evaluate zod. */

export const pinHashSchema = z.object({
  salt: z.string(),
  iterationCount: z.int().positive(),
  digest: z.string(),
  /** Lets the keypad submit at the last digit. */
  pinLength: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
});
export type PinHash = z.infer<typeof pinHashSchema>;

export const pinAttemptsSchema = z.object({
  failureCount: z.int().nonnegative(),
  /** Milliseconds since the Unix epoch; zero before the first lockout. */
  lockoutEndsAt: z.number(),
});
export type PinAttempts = z.infer<typeof pinAttemptsSchema>;
