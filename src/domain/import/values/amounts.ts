import type {DecimalSeparator} from '../types';

export interface AmountValue {
  /** Negative for a minus sign or parentheses. Exact up to 2^53. */
  cents: number;
  /** A written "+", or a mark such as "CR" or "DR". */
  marker: 'plus' | 'credit' | 'debit' | null;
}

const MAX_AMOUNT_TEXT_LENGTH = 48;
const NON_ASCII = /[^ -~]/;
// Up to nine integer digits; a spreadsheet writes long reference numbers this way too.
const EXPONENT_NOTATION = /^[-+]?\d(\.\d+)?e[-+]?0?[0-8]$/i;
const AMOUNT_PARTS = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
const CURRENCY = new RegExp(
  [
    'aed|ars|aud|bgn|brl|cad|chf|clp|cny|cop|czk|dkk|egp|eur(?:os?)?|gbp|hkd|huf|idr|ils|inr|jpy|krw|mop|mxn|myr',
    'ngn|nok|nzd|pen|php|pkr|pln|rmb|ron|rub|sar|sek|sgd|thb|try|twd|uah|usd|vnd|zar',
    '[a-z]{0,3}[$¥£]|[€₹₩₫₱฿₽₺₪₴₦元円원đ\\\\]|s?fr|kr|rs|rp|rm|tl|ft|lei|zł|kč|руб|грн|บาท|人民币|^r(?=$|[ -])',
  ].join('|'),
  'g',
);
// Japanese statements mark a negative amount with a triangle.
const MINUS_SIGNS = /[−‐‑‒–—△▲]/g;
// "12,-" is twelve with no cents, not minus twelve.
const ZERO_CENTS_DASH = /^[.,]-+/;
const DIRECTION_MARK = /^\(?(?:(cr?|h|bij)|dr?|db|s|af)\)?$/;

// A shop's bill annotates an order, as in "129.00(已退款30.00)", and lists the refund as another row.
const REFUND_ANNOTATION = /[(（][^()]{0,9}(?:退款|refund)[^()]{0,20}[)）]$/i;

const GROUPED_NUMBER = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{2,3})*[.'’ ]\d{3})(?:,(\d+))?$/,
};
const PLAIN_NUMBER = {'.': /^-?\d{1,12}\.\d\d$/, ',': /^-?\d{1,12},\d\d$/};

interface AmountParts {
  digits: string;
  isNegative: boolean;
  marker: AmountValue['marker'];
}

function splitAmountText(text: string): AmountParts | null {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) {
    return null;
  }
  if (EXPONENT_NOTATION.test(text)) {
    return splitAmountText(Number(text).toFixed(4));
  }
  const plainText = NON_ASCII.test(text)
    ? text
        .normalize('NFKC')
        .replace(MINUS_SIGNS, '-')
        .replace(/[\u200e\u200f]/g, '')
    : text;
  // The point of "Rs.500" belongs to the currency.
  const match = AMOUNT_PARTS.exec(
    plainText
      .toLowerCase()
      .replace(REFUND_ANNOTATION, '')
      .replace(/([a-zа-я])\.(?=\d)/, '$1 '),
  );
  if (!match) {
    return null;
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  const signs = (prefix + suffix.replace(ZERO_CENTS_DASH, ''))
    .replace(CURRENCY, '')
    .replace(/[ .']/g, '');
  if (signs === '' || signs === '+') {
    return {digits, isNegative: false, marker: signs ? 'plus' : null};
  }
  if (signs === '-' || signs === '()' || signs === '(-)') {
    return {digits, isNegative: true, marker: null};
  }
  const mark = DIRECTION_MARK.exec(signs.replace(/^[-+]/, ''));
  return (
    mark && {digits, isNegative: false, marker: mark[1] ? 'credit' : 'debit'}
  );
}

function parseCents(
  digits: string,
  separator: DecimalSeparator,
): number | null {
  const match = GROUPED_NUMBER[separator].exec(digits);
  if (!match) {
    return null;
  }
  const [, integerDigits = '', fraction = ''] = match;
  // "1.234" in a column of decimal points is likelier a misplaced thousand than a fraction of a cent.
  if (fraction.length === 3 && fraction[2] !== '0') {
    return null;
  }
  const mills = Number(fraction.padEnd(3, '0').slice(0, 3));
  return (
    Number(integerDigits.replace(/\D/g, '')) * 100 + Math.round(mills / 10)
  );
}

/** Null when `text` is not an amount written with `separator`. */
export function parseAmountText(
  text: string,
  separator: DecimalSeparator,
): AmountValue | null {
  if (PLAIN_NUMBER[separator].test(text)) {
    return {cents: Number(text.replace(separator, '')), marker: null};
  }
  const parts = splitAmountText(text);
  const cents = parts && parseCents(parts.digits, separator);
  return parts && cents !== null
    ? {cents: parts.isNegative ? -cents : cents, marker: parts.marker}
    : null;
}

export function hasRefundAnnotation(text: string): boolean {
  return REFUND_ANNOTATION.test(text);
}

export function isAmountText(text: string): boolean {
  return Boolean(parseAmountText(text, '.') ?? parseAmountText(text, ','));
}

/**
 * The separator that most of `texts` require, or null when none requires one.
 * "1,280" and "1.280" fit both, and count only when nothing else does: money
 * has no third decimal, so their separator groups thousands.
 */
export function inferDecimalSeparator(
  texts: readonly string[],
): DecimalSeparator | null {
  let pointScore = 0;
  let tiebreakScore = 0;
  for (const text of texts) {
    const digits = splitAmountText(text)?.digits ?? '';
    const fitsPoint = GROUPED_NUMBER['.'].test(digits);
    const fitsComma = GROUPED_NUMBER[','].test(digits);
    pointScore += Number(fitsPoint) - Number(fitsComma);
    tiebreakScore +=
      Number(digits.includes(',')) - Number(digits.includes('.'));
  }
  const score = pointScore || tiebreakScore;
  if (score === 0) {
    return null;
  }
  return score > 0 ? '.' : ',';
}
