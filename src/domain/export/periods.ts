import {getPresetRange} from '../datePresets';
import {type DateRange, type LocalDate} from '../dates';

export const EXPORT_PERIODS = [
  'all',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Null for all time. */
export function getExportRange(
  period: ExportPeriod,
  today: LocalDate,
): DateRange | null {
  return period === 'all' ? null : getPresetRange(period, today);
}
