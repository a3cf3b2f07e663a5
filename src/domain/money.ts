import Decimal from 'decimal.js';

/** A decimal string with two places, such as "12.50" or "-0.30". */
export type Amount = string;

export const ZERO_AMOUNT: Amount = '0.00';
export const MIN_AMOUNT: Amount = '0.01';
export const MAX_AMOUNT: Amount = '999999999.99';
const MINUS_SIGN = '−';

// The default of 20 significant digits would round products of large amounts.
const ExactDecimal = Decimal.clone({precision: 40});

const ROUNDING_MODES = {
  halfUp: Decimal.ROUND_HALF_UP,
  down: Decimal.ROUND_DOWN,
  up: Decimal.ROUND_UP,
} as const;
export type Rounding = keyof typeof ROUNDING_MODES;

/** For calculations of several steps that round once, through `toAmount`. */
export function toDecimal(value: Decimal.Value): Decimal {
  return new ExactDecimal(value);
}

export function toAmount(
  value: Decimal.Value,
  rounding: Rounding = 'halfUp',
): Amount {
  // Rounding before toFixed keeps the minus sign off a result of zero.
  return toDecimal(value)
    .toDecimalPlaces(2, ROUNDING_MODES[rounding])
    .toFixed(2);
}

export function toCents(amount: Amount): bigint {
  return BigInt(amount.replace('.', ''));
}

export function fromCents(cents: bigint | number): Amount {
  const digits = String(cents < 0 ? -cents : cents).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

// Up to this length an amount has at most 14 digits, which a double holds exactly.
const MAX_FAST_AMOUNT_LENGTH = 15;
const MAX_FAST_SUM_CENTS = 2 ** 52;

/**
 * Adds integer cents, because 100,000 decimal.js additions take 0.5 s on
 * Hermes. Starts again with BigInt before a double could lose a cent.
 */
export function sumAmounts(amounts: readonly Amount[]): Amount {
  let cents = 0;
  for (let index = 0; index < amounts.length; index++) {
    const amount = amounts[index]!;
    cents += Math.round(+amount * 100);
    if (
      amount.length > MAX_FAST_AMOUNT_LENGTH ||
      cents > MAX_FAST_SUM_CENTS ||
      cents < -MAX_FAST_SUM_CENTS
    ) {
      return fromCents(amounts.map(toCents).reduce((sum, next) => sum + next));
    }
  }
  return fromCents(cents);
}

export function addAmounts(left: Amount, right: Amount): Amount {
  return sumAmounts([left, right]);
}

export function subtractAmounts(left: Amount, right: Amount): Amount {
  return sumAmounts([left, negateAmount(right)]);
}

export function multiplyAmount(amount: Amount, factor: Decimal.Value): Amount {
  return toAmount(toDecimal(amount).times(factor));
}

export function divideAmount(
  amount: Amount,
  divisor: Decimal.Value,
  rounding: Rounding = 'halfUp',
): Amount {
  return toAmount(toDecimal(amount).dividedBy(divisor), rounding);
}

/** Splits into equal parts rounded down; the last takes the remainder. */
export function splitAmount(total: Amount, partCount: number): Amount[] {
  const part = divideAmount(total, partCount, 'down');
  const lastPart = subtractAmounts(total, multiplyAmount(part, partCount - 1));
  return [...Array<Amount>(partCount - 1).fill(part), lastPart];
}

export function isNegative(amount: Amount): boolean {
  return amount.startsWith('-');
}

export function isZero(amount: Amount): boolean {
  return amount === ZERO_AMOUNT;
}

export function isPositive(amount: Amount): boolean {
  return !isZero(amount) && !isNegative(amount);
}

export function getAbsoluteAmount(amount: Amount): Amount {
  return isNegative(amount) ? amount.slice(1) : amount;
}

export function negateAmount(amount: Amount): Amount {
  return isPositive(amount) ? `-${amount}` : getAbsoluteAmount(amount);
}

export function clampToZero(amount: Amount): Amount {
  return isNegative(amount) ? ZERO_AMOUNT : amount;
}

/** A sort comparator: negative when `left` is smaller, zero when equal. */
export function compareAmounts(left: Amount, right: Amount): number {
  if (left === right) {
    return 0;
  }
  const difference = Number(left) - Number(right);
  // Distinct amounts above 2^53 cents can convert to the same double.
  return difference || Number(toCents(left) - toCents(right));
}

/** An approximation for drawing, never for stored or displayed amounts. */
export function getRatio(part: Amount, whole: Amount): number {
  return isZero(whole) ? 0 : Number(part) / Number(whole);
}

/** The whole percentage, rounded down so that 100 means fully reached. */
export function getPercent(part: Amount, whole: Amount): number {
  return isZero(whole)
    ? 0
    : Number((toCents(part) * BigInt(100)) / toCents(whole));
}

export type AmountError = 'required' | 'malformed' | 'outOfRange';
export type AmountParseResult =
  | {amount: Amount; error?: undefined}
  | {amount?: undefined; error: AmountError};

// Keypads offer a point or a comma, depending on the region.
const TYPED_AMOUNT_PATTERN = /^[-−]?(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/** Parses a typed balance, which may be zero or negative. */
export function parseSignedAmount(text: string): AmountParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {error: 'required'};
  }
  if (!TYPED_AMOUNT_PATTERN.test(trimmedText)) {
    return {error: 'malformed'};
  }
  const amount = toAmount(
    trimmedText.replace(',', '.').replace(MINUS_SIGN, '-'),
  );
  return compareAmounts(getAbsoluteAmount(amount), MAX_AMOUNT) > 0
    ? {error: 'outOfRange'}
    : {amount};
}

/** Parses a typed amount from MIN_AMOUNT to MAX_AMOUNT. */
export function parseAmount(text: string): AmountParseResult {
  const result = parseSignedAmount(text);
  return result.error || isPositive(result.amount)
    ? result
    : {error: 'outOfRange'};
}

export function isAmountInRange(amount: Amount): boolean {
  return isPositive(amount) && compareAmounts(amount, MAX_AMOUNT) <= 0;
}

export interface AmountFormat {
  symbol?: string;
  /** Puts "+" before a positive amount. */
  hasPlusSign?: boolean;
  /** Shows 12.00 as "12". */
  trimsZeroCents?: boolean;
}

export function formatAmount(
  amount: Amount,
  {symbol = '', hasPlusSign = false, trimsZeroCents = false}: AmountFormat = {},
): string {
  const digits = getAbsoluteAmount(amount).replace(/\B(?=(\d{3})+\.)/g, ',');
  const plusSign = hasPlusSign && isPositive(amount) ? '+' : '';
  const sign = isNegative(amount) ? MINUS_SIGN : plusSign;
  return (
    sign + symbol + (trimsZeroCents ? digits.replace(/\.00$/, '') : digits)
  );
}

export interface CompactUnit {
  size: number;
  suffix: string;
}

/** Abbreviates to about three digits, as in "1.2k". `units` is ordered largest first. */
export function formatCompactNumber(
  value: number,
  units: readonly CompactUnit[],
): string {
  const magnitude = Math.abs(value);
  // Rounding first turns 999,999 into "1M" instead of "1000k".
  const roundedMagnitude = Number(magnitude.toPrecision(3));
  const unit = units.find(({size}) => roundedMagnitude >= size);
  const scaled = magnitude / (unit?.size ?? 1);
  const fractionDigitCount = scaled < 1 && !unit ? 2 : scaled < 10 ? 1 : 0;
  const digits = Number(scaled.toFixed(fractionDigitCount));
  return `${value < 0 ? MINUS_SIGN : ''}${digits}${unit?.suffix ?? ''}`;
}
