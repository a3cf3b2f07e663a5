import type {TFunction} from 'i18next';
import {z} from 'zod';
import {
  type Amount,
  type AmountError,
  type AmountParseResult,
  formatAmount,
  MAX_AMOUNT,
  MIN_AMOUNT,
  negateAmount,
  parseAmount,
  parseSignedAmount,
} from '../../domain/money';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  sanitizeText,
} from '../../domain/text';

/* Schemas from typed text to a record's value. Each message names the field by its `label`. */

export function getAmountErrorMessage(
  t: TFunction,
  label: string,
  error: AmountError,
  minAmount: Amount = MIN_AMOUNT,
): string {
  switch (error) {
    case 'required':
      return t('common.validation.required', {label});
    case 'malformed':
      return t('common.validation.amountMalformed', {label});
    case 'outOfRange':
      return t('common.validation.range', {
        label,
        min: formatAmount(minAmount),
        max: formatAmount(MAX_AMOUNT),
      });
  }
}

function createParsedAmountSchema(
  parse: (text: string) => AmountParseResult,
  getMessage: (error: AmountError) => string,
): z.ZodType<Amount, string> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.error) {
      context.addIssue(getMessage(result.error));
      return z.NEVER;
    }
    return result.amount;
  });
}

export function createAmountSchema(
  t: TFunction,
  label: string,
): z.ZodType<Amount, string> {
  return createParsedAmountSchema(parseAmount, error =>
    getAmountErrorMessage(t, label, error),
  );
}

/** For balances, which may be zero or negative. */
export function createSignedAmountSchema(
  t: TFunction,
  label: string,
): z.ZodType<Amount, string> {
  return createParsedAmountSchema(parseSignedAmount, error =>
    getAmountErrorMessage(t, label, error, negateAmount(MAX_AMOUNT)),
  );
}

/** Gives null for an empty field. */
export function createOptionalSchema<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createIntegerSchema(
  t: TFunction,
  label: string,
  range: {min: number; max: number},
): z.ZodType<number, string> {
  const message = t('common.validation.integerRange', {label, ...range});
  return z
    .string()
    .trim()
    .regex(/^\d{1,9}$/, message)
    .transform(Number)
    .pipe(z.number().min(range.min, message).max(range.max, message));
}

export function createNameSchema(
  t: TFunction,
  label: string,
): z.ZodType<string, string> {
  return z
    .string()
    .transform(text => sanitizeText(text, MAX_NAME_LENGTH))
    .pipe(z.string().min(1, t('common.validation.required', {label})));
}

export const noteSchema = z
  .string()
  .transform(text => sanitizeText(text, MAX_NOTE_LENGTH));
