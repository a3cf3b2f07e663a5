import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {
  getDayOfMonth,
  getMonth,
  getWeekdayIndex,
  getYear,
} from '../../domain/dates';
import {type Bucket, type Period} from '../../domain/statistics/periods';

interface PeriodFormat {
  /** "8–14 Mar", "March 2027" or "2027" */
  periodTitle: string;
  /** An axis label for each bucket. */
  pointLabels: readonly string[];
  /** "Thu 11 Mar" or "March 2027" */
  formatBucket(bucket: Bucket): string;
}

export function usePeriodFormat(period: Period): PeriodFormat {
  const {t} = useTranslation();
  const format = useFormat();
  return useMemo((): PeriodFormat => {
    const formatDay = ({startDate}: Bucket): string =>
      t('dates.withWeekday', {
        weekday: format.shortWeekdayNames[getWeekdayIndex(startDate)],
        date: format.formatDate(startDate),
      });
    switch (period.unit) {
      case 'week':
        return {
          periodTitle: format.formatDateRange(period),
          pointLabels: format.shortWeekdayNames,
          formatBucket: formatDay,
        };
      case 'month':
        return {
          periodTitle: format.formatMonth(getMonth(period.startDate)),
          pointLabels: Array.from(
            {length: getDayOfMonth(period.endDate)},
            (_, dayIndex) => String(dayIndex + 1),
          ),
          formatBucket: formatDay,
        };
      case 'year':
        return {
          periodTitle: t('dates.year', {year: getYear(period.startDate)}),
          pointLabels: format.shortMonthNames,
          formatBucket: ({key}) => format.formatMonth(key),
        };
    }
  }, [format, period, t]);
}
