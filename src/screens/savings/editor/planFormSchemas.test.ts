import type {z} from 'zod';
import {createI18n} from '../../../i18n/createI18n';
import type {PlanMode} from '../../../types/records';
import {
  createPlanSchema,
  createSeriesSchema,
  createTermsSchema,
} from './planFormSchemas';
import {
  createNewPlanValues,
  type PlanFormValues,
  STORED_SEED,
} from './planFormValues';

const {t} = createI18n('en');

function parseForm(
  mode: PlanMode,
  values: Partial<PlanFormValues>,
  storedAmounts: string[] = [],
) {
  const schema = createPlanSchema(t, createTermsSchema(t, mode, storedAmounts));
  return schema.safeParse({
    ...createNewPlanValues(t, mode, '2027-03-12'),
    ...values,
  });
}

const listIssues = ({error}: {error?: z.ZodError}) =>
  error?.issues.map(({path, message}) => `${path.join('.')}: ${message}`);

it.each<[PlanMode, Partial<PlanFormValues>, string]>([
  ['free', {name: ' '}, 'name: Name is required.'],
  [
    'day365',
    {baseAmount: '0'},
    'baseAmount: Base amount must be between 0.01 and 999,999,999.99.',
  ],
  [
    'day365',
    {baseAmount: '15000'},
    'baseAmount: Base amount must be between 0.01 and 14,971.18, so that the total stays within 999,999,999.99.',
  ],
  [
    'twelve',
    {target: '0.1'},
    'target: Goal must be between 0.12 and 999,999,999.99.',
  ],
  [
    'fixed',
    {baseAmount: '1', periodCount: '3651'},
    'periodCount: Number of days must be a whole number from 1 to 3,650.',
  ],
  [
    'flexible',
    {},
    'amounts: Daily amounts must cover 1 to 3,650 days and add up to at most 999,999,999.99.',
  ],
  [
    'flexSave',
    {deadline: '2027-04-01'},
    'target: Goal is required when there is a deadline.',
  ],
  [
    'flexSave',
    {target: '5', deadline: '2027-03-11'},
    'deadline: Deadline must be on or after the start date.',
  ],
])('refuses %s with %j', (mode, values, expected) => {
  expect(listIssues(parseForm(mode, values))).toEqual([expected]);
});

it('names the nearest random target that works', () => {
  expect(listIssues(parseForm('random', {target: '31'}))).toEqual([
    expect.stringMatching(/^target: .* works is 30\.00\.$/),
  ]);
});

describe('a stored random plan', () => {
  const storedAmounts = ['51.00', '149.00'];

  it('keeps its amounts when other fields change', () => {
    const values = {
      target: '200',
      periodCount: '2',
      seed: STORED_SEED,
      startDate: '2027-04-01',
    };
    expect(parseForm('random', values, storedAmounts).data?.amounts).toEqual(
      storedAmounts,
    );
  });

  it('gets new amounts when its length changes', () => {
    const values = {target: '200', periodCount: '1', seed: STORED_SEED};
    expect(parseForm('random', values, storedAmounts).data?.amounts).toEqual([
      '200.00',
    ]);
  });
});

describe('the series of a flexible plan', () => {
  it.each([
    ['', '5.00'],
    ['0', '5.00'],
    ['0,5', '5.50'],
  ])('reads an increase of "%s"', (increase, expected) => {
    expect(
      createSeriesSchema(t).parse({
        firstAmount: '5',
        increase,
        periodCount: '2',
      }),
    ).toEqual(['5.00', expected]);
  });

  it('reports a missing first amount only', () => {
    const result = createSeriesSchema(t).safeParse({
      firstAmount: '',
      increase: '',
      periodCount: '2',
    });
    expect(listIssues(result)).toEqual([
      'firstAmount: First amount is required.',
    ]);
  });

  it('refuses a total above the maximum amount', () => {
    const result = createSeriesSchema(t).safeParse({
      firstAmount: '999999999',
      increase: '',
      periodCount: '2',
    });
    expect(listIssues(result)).toEqual([
      expect.stringContaining('add up to at most'),
    ]);
  });
});
