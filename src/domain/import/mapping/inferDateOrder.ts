import {countMatches} from '../cells';
import type {DateOrder} from '../types';
import {parseDateText} from '../values/dates';

export interface DateOrderInference {
  dateOrder: DateOrder;
  isAmbiguous: boolean;
}

// One mistyped date in a column must not outvote the rest.
const DECISIVE_RATIO = 3;

function countYears(dates: (string | undefined)[]): number {
  return new Set(dates.filter(Boolean).map(date => date?.slice(0, 4))).size;
}

export function inferDateOrder(texts: readonly string[]): DateOrderInference {
  const readings = [...new Set(texts)].map(text => ({
    DMY: parseDateText(text, 'DMY')?.date,
    MDY: parseDateText(text, 'MDY')?.date,
    YMD: parseDateText(text, 'YMD')?.date,
  }));
  if (readings.every(({DMY, MDY, YMD}) => DMY === YMD && MDY === YMD)) {
    return {dateOrder: 'YMD', isAmbiguous: false};
  }

  // A two-digit year is last, unless that scatters a year's rows over many years.
  const yearFirstCount = countYears(readings.map(({YMD}) => YMD));
  const yearLastCount = countYears(readings.map(({DMY, MDY}) => DMY ?? MDY));
  const fitsYearFirst = readings.every(
    ({DMY, MDY, YMD}) => YMD || !(DMY ?? MDY),
  );
  if (fitsYearFirst && yearLastCount > yearFirstCount + 1) {
    return {dateOrder: 'YMD', isAmbiguous: true};
  }

  const dayFirstCount = countMatches(readings, ({DMY, MDY}) => DMY && !MDY);
  const monthFirstCount = countMatches(readings, ({DMY, MDY}) => MDY && !DMY);
  const majorityCount = Math.max(dayFirstCount, monthFirstCount);
  const minorityCount = Math.min(dayFirstCount, monthFirstCount);
  return {
    dateOrder: monthFirstCount > dayFirstCount ? 'MDY' : 'DMY',
    isAmbiguous:
      majorityCount === 0
        ? readings.some(({DMY, MDY}) => DMY !== MDY)
        : majorityCount < minorityCount * DECISIVE_RATIO,
  };
}
