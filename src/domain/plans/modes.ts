import type {PlanMode} from '../../types/records';

export const SCHEDULED_MODES = [
  'day365',
  'week52',
  'twelve',
  'fixed',
  'flexible',
  'random',
] as const satisfies readonly PlanMode[];

/** Modes without a schedule: each deposit is a slot that is created done. */
export const AD_HOC_MODES = [
  'free',
  'anywhere',
  'flexSave',
] as const satisfies readonly PlanMode[];

export type ScheduledMode = (typeof SCHEDULED_MODES)[number];
export type AdHocMode = (typeof AD_HOC_MODES)[number];

export function isScheduledMode(mode: PlanMode): mode is ScheduledMode {
  return SCHEDULED_MODES.some(scheduledMode => scheduledMode === mode);
}

/** Modes whose nth slot is n times the base amount. */
export type ProgressiveMode = 'day365' | 'week52';

export type PeriodUnit = 'day' | 'week' | 'month';

export function getPeriodUnit(mode: PlanMode): PeriodUnit {
  switch (mode) {
    case 'week52':
      return 'week';
    case 'twelve':
      return 'month';
    default:
      return 'day';
  }
}
