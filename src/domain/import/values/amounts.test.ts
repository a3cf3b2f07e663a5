import fc from 'fast-check';

import {inferDecimalSeparator, parseAmountText} from './amounts';

const PROPERTY_OPTIONS = {seed: 10, numRuns: 500};

const centsArbitrary = fc.oneof(
  fc.integer({min: 1, max: 200_000}),
  fc.integer({min: 1, max: 99_999_999_999}),
);
const notationArbitrary = fc.constantFrom(
  ...['', ',', ' ', '\u00a0', '\u202f', "'", '’'].map(group => ({
    decimal: '.',
    group,
  })),
  ...['', '.', ' ', '\u00a0'].map(group => ({decimal: ',', group})),
);

function formatCents(cents, {decimal, group}) {
  const digits = String(cents).padStart(3, '0');
  return (
    digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group) +
    decimal +
    digits.slice(-2)
  );
}

it('reads an amount in any notation, with any currency and negative sign', () => {
  const currencyArbitrary = fc.constantFrom(
    '#',
    '$#',
    '# €',
    'R$ #',
    'CHF #',
    '#円',
    'Rs.#',
    '# kr',
  );
  const signArbitrary = fc.constantFrom(
    '#',
    '-#',
    '−#',
    '#-',
    '(#)',
    '- #',
    '△#',
  );
  fc.assert(
    fc.property(
      centsArbitrary,
      notationArbitrary,
      currencyArbitrary,
      signArbitrary,
      (cents, notation, currency, sign) => {
        const text = sign
          .split('#')
          .join(currency.split('#').join(formatCents(cents, notation)));

        expect(parseAmountText(text, notation.decimal)?.cents).toBe(
          sign === '#' ? cents : -cents,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('infers the separator of any column that has cents', () => {
  fc.assert(
    fc.property(
      fc.array(centsArbitrary, {minLength: 1}),
      notationArbitrary,
      (column, notation) => {
        expect(
          inferDecimalSeparator(
            column.map(cents => formatCents(cents, notation)),
          ),
        ).toBe(notation.decimal);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('refuses an amount with cents under the other separator', () => {
  fc.assert(
    fc.property(centsArbitrary, notationArbitrary, (cents, notation) => {
      expect(
        parseAmountText(
          formatCents(cents, notation),
          notation.decimal === '.' ? ',' : '.',
        ),
      ).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['1,42,500.00', '.', 14_250_000],
  ['１，２８０', '.', 128_000],
  ['12,-', ',', 1200],
  ['.5', '.', 50],
  ['-.50', '.', -50],
  ['$.05', '.', 5],
  ['1.25E+01', '.', 1250],
  ['0.30000000000000004', '.', 30],
  ['12.500', '.', 1250],
])('reads %s with separator "%s" as %i cents', (text, separator, cents) => {
  expect(parseAmountText(text, separator)?.cents).toBe(cents);
});

it.each([
  '2O.00',
  '1.005',
  '12,34.00',
  '1-2',
  '--5',
  '5%',
  'about 5',
  'NaN',
  '#REF!',
  '4.2E+27',
  '14.03.2026',
])('refuses %s', text => {
  expect(parseAmountText(text, '.')).toBeNull();
});

it('takes a lone separator before three digits as grouping', () => {
  expect(inferDecimalSeparator(['1.280', '220'])).toBe(',');
});
