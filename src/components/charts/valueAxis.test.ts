import fc from 'fast-check';
import {createFormatter} from '../../i18n/createFormatter';
import {createI18n} from '../../i18n/createI18n';
import {buildValueAxis} from './valueAxis';

it('rounds the axis outwards from zero', () => {
  expect(buildValueAxis([0, 74, 86.2, 21], 'amounts')).toEqual({
    ticks: [0, 50, 100],
    lowOutlier: null,
    highOutlier: null,
  });
});

it('includes zero when every balance is negative', () => {
  expect(buildValueAxis([-120, -30], 'amounts').ticks).toEqual([
    -150, -100, -50, 0,
  ]);
});

it('breaks the axis before a huge outlier', () => {
  expect(buildValueAxis([12, 999_999_999.99, 30, 18], 'amounts')).toEqual({
    ticks: [0, 10, 20, 30],
    lowOutlier: null,
    highOutlier: 999_999_999.99,
  });
});

it('breaks the axis on both sides for a salary and a rent', () => {
  expect(buildValueAxis([-1200, -12, -30, 4200, -18], 'amounts')).toMatchObject(
    {lowOutlier: -1200, highOutlier: 4200},
  );
});

it('gives an outlier at least the room of the opposite side', () => {
  expect(buildValueAxis([-7, -62, 4200, -67], 'amounts').ticks).toEqual([
    -100, -50, 0, 50, 100,
  ]);
});

it('keeps the axis whole for a single point', () => {
  expect(buildValueAxis([0, 5000, 0], 'amounts').highOutlier).toBeNull();
});

const UNIT_SIZES = {
  k: 1e3,
  M: 1e6,
  B: 1e9,
  T: 1e12,
  万: 1e4,
  亿: 1e8,
  万亿: 1e12,
};

function parseCompact(text: string) {
  const suffix = text.replace(/[−\d.]/g, '') as keyof typeof UNIT_SIZES;
  return parseFloat(text.replace('−', '-')) * (UNIT_SIZES[suffix] ?? 1);
}

describe.each(['en', 'zh-Hans'] as const)('in %s', language => {
  const {formatCompact} = createFormatter({
    t: createI18n(language).t,
    language,
    currency: 'USD',
    today: '2027-03-12',
    hideBalances: false,
  });
  const axes = fc
    .record({
      mode: fc.constantFrom('amounts', 'runningTotals'),
      exponent: fc.integer({min: -2, max: 8}),
      offset: fc.integer({min: -2000, max: 20_000}),
      steps: fc.array(fc.nat(3000), {minLength: 1, maxLength: 12}),
    })
    .map(({mode, exponent, offset, steps}) => {
      const base = mode === 'amounts' ? offset : Math.abs(offset);
      const values = steps.map(step => (base + step) * 10 ** exponent);
      return {values, ...buildValueAxis(values, mode)};
    });

  it('the axis covers every value, and each label states its tick exactly', () => {
    fc.assert(
      fc.property(axes, ({values, ticks, lowOutlier, highOutlier}) => {
        expect(lowOutlier ?? ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(highOutlier ?? ticks.at(-1)).toBeGreaterThanOrEqual(
          Math.max(...values),
        );
        for (const tick of ticks) {
          expect(parseCompact(formatCompact(tick))).toBeCloseTo(tick, 1);
        }
      }),
      {seed: 7, numRuns: 1000},
    );
  });
});
