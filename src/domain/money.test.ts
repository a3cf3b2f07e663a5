import fc from 'fast-check';
import {
  compareAmounts,
  formatAmount,
  formatCompactNumber,
  fromCents,
  getPercent,
  MAX_AMOUNT,
  negateAmount,
  parseAmount,
  parseSignedAmount,
  splitAmount,
  subtractAmounts,
  sumAmounts,
  toAmount,
} from './money';

describe('arithmetic', () => {
  it('gives 0.00 for 0.30 − 0.10 − 0.20', () => {
    expect(subtractAmounts(subtractAmounts('0.30', '0.10'), '0.20')).toBe(
      '0.00',
    );
  });

  it('gives zero no minus sign', () => {
    expect([negateAmount('0.00'), toAmount('-0.004')]).toEqual([
      '0.00',
      '0.00',
    ]);
  });

  it('sums exactly above 2^53 cents', () => {
    expect(sumAmounts(Array(100_001).fill(MAX_AMOUNT))).toBe(
      '100000999998999.99',
    );
  });

  it('sums any amounts as integers do', () => {
    const cents = fc.bigInt({min: -(10n ** 18n), max: 10n ** 18n});
    const typedCents = fc.bigInt({min: -(10n ** 14n), max: 10n ** 14n});
    fc.assert(
      fc.property(fc.array(fc.oneof(cents, typedCents)), values => {
        expect(sumAmounts(values.map(fromCents))).toBe(
          fromCents(values.reduce((sum, value) => sum + value, 0n)),
        );
      }),
      {seed: 1},
    );
  });

  it('gives the remainder of a split to the last part', () => {
    expect(splitAmount('100.00', 3)).toEqual(['33.33', '33.33', '33.34']);
  });

  it('compares by value instead of by text', () => {
    expect(['10.00', '-2.00', '9.99'].sort(compareAmounts)).toEqual([
      '-2.00',
      '9.99',
      '10.00',
    ]);
  });

  it('tells apart amounts that convert to the same double', () => {
    expect(
      compareAmounts('900719925474099.21', '900719925474099.22'),
    ).toBeLessThan(0);
  });

  it('rounds a percentage down', () => {
    expect(getPercent('99.99', '100.00')).toBe(99);
  });
});

describe('parseAmount', () => {
  it.each([
    ['12,5', '12.50'],
    ['12.5', '12.50'],
    [' 7 ', '7.00'],
    ['.01', '0.01'],
    ['999999999.99', '999999999.99'],
  ])('reads "%s" as %s', (text, amount) => {
    expect(parseAmount(text)).toEqual({amount});
  });

  it.each([
    ['', 'required'],
    ['.', 'malformed'],
    ['1e3', 'malformed'],
    ['1.005', 'malformed'],
    ['1,000', 'malformed'],
    ['0', 'outOfRange'],
    ['-5', 'outOfRange'],
    ['1000000000', 'outOfRange'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({error});
  });
});

describe('parseSignedAmount', () => {
  it.each([
    ['0', '0.00'],
    ['-0', '0.00'],
    ['−12,5', '-12.50'],
  ])('reads the balance "%s" as %s', (text, amount) => {
    expect(parseSignedAmount(text)).toEqual({amount});
  });
});

describe('formatAmount', () => {
  it.each([
    ['-1234567.50', {symbol: '$'}, '−$1,234,567.50'],
    ['1200.00', {symbol: '¥'}, '¥1,200.00'],
    ['12.00', {hasPlusSign: true, trimsZeroCents: true}, '+12'],
    ['0.00', {hasPlusSign: true}, '0.00'],
  ])('formats %s with %j as %s', (amount, format, expected) => {
    expect(formatAmount(amount, format)).toBe(expected);
  });
});

describe('formatCompactNumber', () => {
  const units = [
    {size: 1e6, suffix: 'M'},
    {size: 1e3, suffix: 'k'},
  ];

  it.each([
    [0.25, '0.25'],
    [-42.4, '−42'],
    [1234, '1.2k'],
    [999_999, '1M'],
  ])('abbreviates %d as %s', (value, expected) => {
    expect(formatCompactNumber(value, units)).toBe(expected);
  });
});
