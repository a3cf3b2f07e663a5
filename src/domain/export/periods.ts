import {
  addMonths,
  type DateRange,
  getMonth,
  getMonthRange,
  getYearRange,
  type LocalDate,
} from '../dates';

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
  switch (period) {
    case 'all':
      return null;
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(getMonth(addMonths(today, -1)));
    case 'thisYear':
      return getYearRange(today);
    case 'lastYear':
      return getYearRange(addMonths(today, -12));
  }
}
