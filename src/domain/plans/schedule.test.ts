import fc from 'fast-check';
import {createPlan} from '../../../test/factories';
import {fromCents, multiplyAmount, sumAmounts} from '../money';
import {findNearestRandomTarget} from './randomSplit';
import {
  buildArithmeticSeries,
  buildSlotAmounts,
  buildSlots,
  calculateBaseAmount,
  findScheduleError,
  MAX_SLOT_COUNT,
  type ScheduleParameters,
} from './schedule';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 100};
const createAmountArbitrary = (max: number, min = 1) =>
  fc.integer({min, max}).map(fromCents);
const slotCountArbitrary = fc.oneof(
  fc.integer({min: 1, max: 40}),
  fc.integer({min: 1, max: MAX_SLOT_COUNT}),
);
const randomPlanArbitrary = fc
  .record({
    target: fc.oneof(
      createAmountArbitrary(10_000),
      createAmountArbitrary(99_999_999_999),
    ),
    periodCount: slotCountArbitrary,
    seed: fc.nat(),
  })
  .map(plan => ({
    ...plan,
    mode: 'random' as const,
    target: findNearestRandomTarget(plan.target, plan.periodCount),
  }));

const getTotal = (parameters: ScheduleParameters) =>
  sumAmounts(buildSlotAmounts(parameters));

describe('totals', () => {
  it.each([
    ['day365', 66_795],
    ['week52', 1378],
  ] as const)('sums %s to %d times the base amount', (mode, factor) => {
    fc.assert(
      fc.property(createAmountArbitrary(1_497_118), baseAmount => {
        expect(getTotal({mode, baseAmount})).toBe(
          multiplyAmount(baseAmount, factor),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sums twelve to its target', () => {
    fc.assert(
      fc.property(createAmountArbitrary(99_999_999_999, 12), target => {
        expect(getTotal({mode: 'twelve', target})).toBe(target);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sums fixed to the base amount times the period count', () => {
    fc.assert(
      fc.property(
        createAmountArbitrary(27_397_260),
        slotCountArbitrary,
        (baseAmount, periodCount) => {
          expect(getTotal({mode: 'fixed', baseAmount, periodCount})).toBe(
            multiplyAmount(baseAmount, periodCount),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('sums a filled flexible list to its arithmetic series', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 100_000}),
        fc.nat(1000),
        slotCountArbitrary,
        (firstCents, increaseCents, slotCount) => {
          const amounts = buildArithmeticSeries(
            fromCents(firstCents),
            fromCents(increaseCents),
            slotCount,
          );
          expect(getTotal({mode: 'flexible', amounts})).toBe(
            fromCents(
              firstCents * slotCount +
                (increaseCents * slotCount * (slotCount - 1)) / 2,
            ),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('splits a twelve target of 1,000 into eleven of 83.33, then 83.37', () => {
    expect(buildSlotAmounts({mode: 'twelve', target: '1000.00'})).toEqual([
      ...Array(11).fill('83.33'),
      '83.37',
    ]);
  });

  it.each([
    ['day365', '66795.00', '1.00'],
    ['day365', '66795.01', '1.01'],
    ['week52', '5000.00', '3.63'],
    ['week52', '0.01', '0.01'],
  ] as const)(
    'reaches a %s goal of %s with a base amount of %s',
    (mode, goal, expected) => {
      expect(calculateBaseAmount(mode, goal)).toBe(expected);
    },
  );
});

describe('random', () => {
  it('sums to its target', () => {
    fc.assert(
      fc.property(randomPlanArbitrary, parameters => {
        expect(getTotal(parameters)).toBe(parameters.target);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every slot a whole amount within 0.5–1.5 of the mean', () => {
    fc.assert(
      fc.property(randomPlanArbitrary, parameters => {
        const target = Number(parameters.target);
        const validUnits = buildSlotAmounts(parameters)
          .map(Number)
          .filter(
            units =>
              Number.isInteger(units) &&
              Math.abs(units * parameters.periodCount - target) * 2 <= target,
          );
        expect(validUnits).toHaveLength(parameters.periodCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts exactly the targets that have a split', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 60}),
        fc.integer({min: 1, max: 20}),
        (units, periodCount) => {
          const mean = units / periodCount;
          const hasSplit =
            Math.ceil(mean / 2) * periodCount <= units &&
            units <= Math.floor(mean * 1.5) * periodCount;
          const error = findScheduleError({
            mode: 'random',
            target: `${units}.00`,
            periodCount,
            seed: 1,
          });
          expect(error === null).toBe(hasSplit);
        },
      ),
      {...PROPERTY_OPTIONS, numRuns: 1000},
    );
  });

  it.each([
    ['31.00', '30.00'],
    ['38.00', '40.00'],
    ['5.00', '30.00'],
    ['1000.40', '1000.00'],
    ['999999999.99', '999999999.00'],
  ])('refuses %s over 30 slots and names %s', (target, nearestTarget) => {
    expect(
      findScheduleError({mode: 'random', target, periodCount: 30, seed: 1}),
    ).toEqual({code: 'targetNotSplittable', nearestTarget});
  });
});

describe('limits', () => {
  it.each<[ScheduleParameters, object | null]>([
    [{mode: 'day365', baseAmount: '14971.18'}, null],
    [
      {mode: 'day365', baseAmount: '14971.19'},
      {code: 'baseAmountTooLarge', maxAmount: '14971.18'},
    ],
    [
      {mode: 'fixed', baseAmount: '500000000.00', periodCount: 2},
      {code: 'baseAmountTooLarge', maxAmount: '499999999.99'},
    ],
    [{mode: 'twelve', target: '0.12'}, null],
    [
      {mode: 'twelve', target: '0.11'},
      {code: 'targetTooSmall', minAmount: '0.12'},
    ],
    [{mode: 'flexible', amounts: []}, {code: 'invalidAmounts'}],
    [
      {mode: 'flexible', amounts: ['999999999.99', '0.01']},
      {code: 'invalidAmounts'},
    ],
  ])('checks %j', (parameters, expected) => {
    expect(findScheduleError(parameters)).toEqual(expected);
  });

  it('refuses 3,651 slots', () => {
    expect(
      findScheduleError({mode: 'flexible', amounts: Array(3651).fill('1.00')}),
    ).toEqual({code: 'invalidAmounts'});
  });
});

it.each([
  ['fixed', ['2027-01-31', '2027-02-01', '2027-02-02']],
  ['week52', ['2027-01-31', '2027-02-07', '2027-02-14']],
  ['twelve', ['2027-01-31', '2027-02-28', '2027-03-31']],
] as const)('spaces the due dates of %s', (mode, expected) => {
  const slots = buildSlots(createPlan({mode, startDate: '2027-01-31'}), [
    '1.00',
    '1.00',
    '1.00',
  ]);
  expect(slots.map(slot => slot.dueDate)).toEqual(expected);
});
