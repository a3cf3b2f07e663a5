import type {CurrencyCode} from '../types/records';

// A table, because Hermes has no narrow currency symbols on either platform.
export const CURRENCY_SYMBOLS: Record<CurrencyCode, string> = {
  CNY: '¥',
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  KRW: '₩',
  HKD: 'HK$',
  TWD: 'NT$',
  MOP: 'MOP$',
  SGD: 'S$',
  MYR: 'RM',
  THB: '฿',
  VND: '₫',
  IDR: 'Rp',
  PHP: '₱',
  INR: '₹',
  AUD: 'A$',
  NZD: 'NZ$',
  CAD: 'C$',
  CHF: 'Fr.',
  BRL: 'R$',
  MXN: 'MX$',
};

export const CURRENCY_CODES = Object.keys(CURRENCY_SYMBOLS) as CurrencyCode[];
export const DEFAULT_CURRENCY: CurrencyCode = 'USD';

function isCurrencyCode(code: string): code is CurrencyCode {
  return Object.hasOwn(CURRENCY_SYMBOLS, code);
}

export function findPreferredCurrency(codes: string[]): CurrencyCode {
  return codes.find(isCurrencyCode) ?? DEFAULT_CURRENCY;
}
