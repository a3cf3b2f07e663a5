import {lruMemoize} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import {isEqual} from 'lodash-es';
import {z} from 'zod';
import {
  createAmountSchema,
  createIntegerSchema,
  createNameSchema,
  createOptionalSchema,
} from '../../../components/form/fieldSchemas';
import {
  type Amount,
  formatAmount,
  MAX_AMOUNT,
  MIN_AMOUNT,
  parseSignedAmount,
  sumAmounts,
  ZERO_AMOUNT,
} from '../../../domain/money';
import {isScheduledMode, type ScheduledMode} from '../../../domain/plans/modes';
import {
  areSlotAmountsValid,
  buildArithmeticSeries,
  buildSlotAmounts,
  findScheduleError,
  MAX_SLOT_COUNT,
  type ScheduleError,
  type ScheduleParameters,
} from '../../../domain/plans/schedule';
import type {PlanAppearance, PlanDraft} from '../../../store/plans/planThunks';
import type {PaletteColor, PlanMode} from '../../../types/records';
import {type PlanFormValues, STORED_SEED} from './planFormValues';

export type PlanTerms = Pick<
  PlanDraft,
  'baseAmount' | 'target' | 'deadline' | 'amounts'
>;

const maxTotal = formatAmount(MAX_AMOUNT);
const minAmount = formatAmount(MIN_AMOUNT);

export function getBaseAmountLabel(t: TFunction, mode: PlanMode): string {
  return t(
    mode === 'fixed'
      ? 'savings.editor.dailyAmount'
      : 'savings.editor.baseAmount',
  );
}

function getAmountsMessage(t: TFunction): string {
  return t('savings.validation.amounts', {maxCount: MAX_SLOT_COUNT, maxTotal});
}

function describeScheduleError(
  t: TFunction,
  mode: PlanMode,
  error: ScheduleError,
): {field: keyof PlanFormValues; message: string} {
  const goalLabel = t('savings.editor.goal');
  switch (error.code) {
    case 'baseAmountTooLarge':
      return {
        field: 'baseAmount',
        message: t('savings.validation.totalTooLarge', {
          label: getBaseAmountLabel(t, mode),
          min: minAmount,
          max: formatAmount(error.maxAmount),
          maxTotal,
        }),
      };
    case 'targetTooSmall':
      return {
        field: 'target',
        message: t('common.validation.range', {
          label: goalLabel,
          min: error.minAmount,
          max: maxTotal,
        }),
      };
    case 'targetNotSplittable':
      return {
        field: 'target',
        message: t('savings.validation.notSplittable', {
          label: goalLabel,
          nearest: formatAmount(error.nearestTarget),
        }),
      };
    case 'invalidAmounts':
      return {field: 'amounts', message: getAmountsMessage(t)};
  }
}

function createPeriodCountSchema(t: TFunction): z.ZodType<number, string> {
  return createIntegerSchema(t, t('savings.editor.dayCount'), {
    min: 1,
    max: MAX_SLOT_COUNT,
  });
}

function createParametersSchema(
  t: TFunction,
  mode: ScheduledMode,
): z.ZodType<ScheduleParameters> {
  const baseAmount = createAmountSchema(t, getBaseAmountLabel(t, mode));
  const target = createAmountSchema(t, t('savings.editor.goal'));
  const periodCount = createPeriodCountSchema(t);
  const amounts = z.custom<Amount[]>();
  switch (mode) {
    case 'day365':
    case 'week52':
      return z
        .object({baseAmount, target: createOptionalSchema(target)})
        .transform(values => ({mode, baseAmount: values.baseAmount}));
    case 'twelve':
      return z.object({target}).transform(values => ({mode, ...values}));
    case 'fixed':
      return z
        .object({baseAmount, periodCount})
        .transform(values => ({mode, ...values}));
    case 'flexible':
      return z.object({amounts}).transform(values => ({mode, ...values}));
    case 'random':
      return z
        .object({target, periodCount, seed: z.number()})
        .transform(values => ({mode, ...values}));
  }
}

/** A stored random plan keeps its amounts until its goal or length changes, or it is reshuffled. */
function getSlotAmounts(
  parameters: ScheduleParameters,
  storedAmounts: Amount[],
): Amount[] {
  const isUnchanged =
    parameters.mode === 'random' &&
    parameters.seed === STORED_SEED &&
    parameters.periodCount === storedAmounts.length &&
    parameters.target === sumAmounts(storedAmounts);
  return isUnchanged ? storedAmounts : buildSlotAmounts(parameters);
}

function createScheduleSchema(
  t: TFunction,
  mode: ScheduledMode,
  storedAmounts: Amount[],
): z.ZodType<PlanTerms> {
  // Validation and the preview each parse the form after a keystroke in any field.
  const findError = lruMemoize(findScheduleError, isEqual);
  const getAmounts = lruMemoize(getSlotAmounts, isEqual);
  return createParametersSchema(t, mode).transform((parameters, context) => {
    const error = findError(parameters);
    if (error) {
      const {field, message} = describeScheduleError(t, mode, error);
      context.addIssue({code: 'custom', path: [field], message});
      return z.NEVER;
    }
    return {
      baseAmount: 'baseAmount' in parameters ? parameters.baseAmount : null,
      target: 'target' in parameters ? parameters.target : null,
      deadline: null,
      amounts: getAmounts(parameters, storedAmounts),
    };
  });
}

function createAdHocSchema(t: TFunction): z.ZodType<PlanTerms> {
  return z
    .object({
      target: createOptionalSchema(
        createAmountSchema(t, t('savings.editor.goal')),
      ),
      startDate: z.string(),
      deadline: z.string().nullable(),
    })
    .refine(({target, deadline}) => deadline === null || target !== null, {
      path: ['target'],
      message: t('savings.validation.deadlineNeedsGoal'),
    })
    .refine(
      ({startDate, deadline}) => deadline === null || deadline >= startDate,
      {path: ['deadline'], message: t('savings.validation.deadline')},
    )
    .transform(({target, deadline}) => ({
      target,
      deadline,
      baseAmount: null,
      amounts: [],
    }));
}

/** The part of the form that the preview shows. */
export function createTermsSchema(
  t: TFunction,
  mode: PlanMode,
  storedAmounts: Amount[],
): z.ZodType<PlanTerms> {
  return isScheduledMode(mode)
    ? createScheduleSchema(t, mode, storedAmounts)
    : createAdHocSchema(t);
}

export function createAppearanceSchema(
  t: TFunction,
): z.ZodType<PlanAppearance> {
  return z.object({
    name: createNameSchema(t, t('common.fields.name')),
    icon: z.string(),
    color: z.custom<PaletteColor>(),
  });
}

export function createPlanSchema(
  t: TFunction,
  termsSchema: z.ZodType<PlanTerms>,
): z.ZodType<PlanDraft> {
  return createAppearanceSchema(t)
    .and(z.object({startDate: z.string()}))
    .and(termsSchema);
}

/** From "first amount + increase" to the list of a flexible plan. */
export function createSeriesSchema(t: TFunction): z.ZodType<Amount[]> {
  return z
    .object({
      firstAmount: createAmountSchema(t, t('savings.editor.firstAmount')),
      increase: z
        .string()
        .transform(text =>
          parseSignedAmount(text).amount === ZERO_AMOUNT ? '' : text,
        )
        .pipe(
          createOptionalSchema(
            createAmountSchema(t, t('savings.editor.increase')),
          ),
        ),
      periodCount: createPeriodCountSchema(t),
    })
    .transform(({firstAmount, increase, periodCount}) =>
      buildArithmeticSeries(firstAmount, increase ?? ZERO_AMOUNT, periodCount),
    )
    .refine(areSlotAmountsValid, {
      path: ['periodCount'],
      message: getAmountsMessage(t),
      when: ({issues}) => issues.length === 0,
    });
}
