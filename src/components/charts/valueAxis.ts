import {scaleLinear} from 'd3-scale';

/** Running totals need no zero baseline, and have no outliers. */
export type AxisMode = 'amounts' | 'runningTotals';

export interface ValueAxis {
  /** Round values, ascending. */
  ticks: number[];
  /** Values beyond the ticks, each drawn past a break in the axis. */
  lowOutlier: number | null;
  highOutlier: number | null;
}

const TICK_COUNT = 3;
/** How many times the other values' magnitude an outlier must exceed. */
const OUTLIER_RATIO = 5;
/** With fewer other non-zero values, a break would reveal nothing. */
const MIN_REGULAR_VALUE_COUNT = 3;

function listTicks(min: number, max: number): number[] {
  // A span of at least 1 keeps ticks from falling between cents.
  const domain =
    min < 0 ? [Math.min(min, max - 1), max] : [min, Math.max(max, 1)];
  const scale = scaleLinear().domain(domain).nice(TICK_COUNT);
  return scale.ticks(TICK_COUNT);
}

function buildRunningTotalAxis(values: readonly number[]): ValueAxis {
  const max = Math.max(1, ...values);
  // Abbreviated labels have two significant digits, so ticks cannot be closer.
  const minTickStep = 10 ** (Math.floor(Math.log10(max)) - 1);
  const min = Math.min(max - minTickStep * TICK_COUNT, ...values);
  return {ticks: listTicks(min, max), lowOutlier: null, highOutlier: null};
}

function buildAmountAxis(values: readonly number[]): ValueAxis {
  const sortedValues = values
    .filter(value => value !== 0)
    .sort((left, right) => left - right);
  const min = Math.min(0, ...sortedValues);
  const max = Math.max(0, ...sortedValues);
  const innerValues = sortedValues.slice(
    min < 0 ? 1 : 0,
    max > 0 ? -1 : undefined,
  );
  const threshold = Math.max(0, ...innerValues.map(Math.abs)) * OUTLIER_RATIO;
  const regularValues = sortedValues.filter(
    value => Math.abs(value) <= threshold,
  );
  if (regularValues.length < MIN_REGULAR_VALUE_COUNT) {
    return {ticks: listTicks(min, max), lowOutlier: null, highOutlier: null};
  }
  // An outlier's side spans every regular magnitude, so that its bar is the longest.
  const magnitude = Math.max(0, ...regularValues.map(Math.abs));
  const ticks = listTicks(
    min < -threshold ? -magnitude : min,
    max > threshold ? magnitude : max,
  );
  return {
    ticks,
    lowOutlier: min < Math.min(...ticks) ? min : null,
    highOutlier: max > Math.max(...ticks) ? max : null,
  };
}

export function buildValueAxis(
  values: readonly number[],
  mode: AxisMode,
): ValueAxis {
  return mode === 'amounts'
    ? buildAmountAxis(values)
    : buildRunningTotalAxis(values);
}
