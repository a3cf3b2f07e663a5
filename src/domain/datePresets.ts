import {
  addDays,
  addMonths,
  type DateRange,
  getMonth,
  getMonthRange,
  getWeekRange,
  getYearRange,
  type LocalDate,
} from './dates';

export const DATE_PRESETS = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

export function getPresetRange(
  preset: DatePreset,
  today: LocalDate,
): DateRange {
  switch (preset) {
    case 'thisWeek':
      return getWeekRange(today);
    case 'lastWeek':
      return getWeekRange(addDays(today, -7));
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
