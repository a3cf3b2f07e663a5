import type {TFunction} from 'i18next';
import {sortBy} from 'lodash-es';
import type {LocalDate} from '../../../domain/dates';
import type {Amount} from '../../../domain/money';
import {isScheduledMode} from '../../../domain/plans/modes';
import type {PlanProgress} from '../../../domain/plans/progress';
import {createSeed} from '../../../domain/plans/randomSplit';
import type {PaletteColor, PlanMode} from '../../../types/records';
import {MODE_TILES} from '../modeTiles';

/** The fields of every mode, as typed. Each mode reads only its own. */
export interface PlanFormValues {
  name: string;
  icon: string;
  color: PaletteColor;
  startDate: LocalDate;
  deadline: LocalDate | null;
  baseAmount: string;
  /** For day365 and week52, a goal that only serves to fill `baseAmount`. */
  target: string;
  periodCount: string;
  /** The list of a flexible plan. */
  amounts: Amount[];
  seed: number;
}

/** The seed of a stored random plan that was not reshuffled. `createSeed` never returns it. */
export const STORED_SEED = 0;

export const DEFAULT_PERIOD_COUNT = '30';

export function createNewPlanValues(
  t: TFunction,
  mode: PlanMode,
  today: LocalDate,
): PlanFormValues {
  return {
    name: t(`savings.modes.${mode}.name`),
    icon: 'piggy-bank-outline',
    color: MODE_TILES[mode].color,
    startDate: today,
    deadline: null,
    baseAmount: '',
    target: '',
    periodCount: DEFAULT_PERIOD_COUNT,
    amounts: [],
    seed: createSeed(),
  };
}

export function getPlanValues({
  plan,
  deposits,
  undoneSlots,
}: PlanProgress): PlanFormValues {
  const slots = isScheduledMode(plan.mode) ? [...deposits, ...undoneSlots] : [];
  return {
    name: plan.name,
    icon: plan.icon,
    color: plan.color,
    startDate: plan.startDate,
    deadline: plan.deadline,
    baseAmount: plan.baseAmount ?? '',
    target: plan.target ?? '',
    periodCount: String(plan.periodCount),
    amounts: sortBy(slots, 'index').map(slot => slot.amount),
    seed: STORED_SEED,
  };
}
