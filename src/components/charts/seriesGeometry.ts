import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';
import type {ValueAxis} from './valueAxis';

/** A null value is not drawn. */
export type SeriesValues = readonly (number | null)[];

export interface Plot {
  width: number;
  height: number;
  /** The width of one point's column. */
  bandWidth: number;
  baselineY: number;
  /** Where the axis is interrupted before an outlier. */
  breakYs: number[];
  getX(index: number): number;
  /** Out of range for an `x` beside the points. */
  getIndex(x: number): number;
  getY(value: number): number;
}

/* The padding leaves room for the marker of a point at the edge. */
const VERTICAL_PADDING = 8;
const HORIZONTAL_PADDING = 4;
const OUTLIER_ZONE_HEIGHT = 36;
const MAX_BAR_WIDTH = 26;
const BAR_WIDTH_RATIO = 0.64;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 6;
const MAX_DOT_COUNT = 12;
const WAVE_LENGTH = 12;
const WAVE_AMPLITUDE = 4;

export function createPlot(
  {ticks, lowOutlier, highOutlier}: ValueAxis,
  pointCount: number,
  width: number,
  height: number,
): Plot {
  const domain = [Math.min(...ticks), Math.max(...ticks)];
  const range = [
    height - VERTICAL_PADDING - (lowOutlier === null ? 0 : OUTLIER_ZONE_HEIGHT),
    VERTICAL_PADDING + (highOutlier === null ? 0 : OUTLIER_ZONE_HEIGHT),
  ];
  const breakYs: number[] = [];
  if (lowOutlier !== null) {
    domain.unshift(lowOutlier);
    range.unshift(height - VERTICAL_PADDING);
    breakYs.push(height - VERTICAL_PADDING - OUTLIER_ZONE_HEIGHT / 2);
  }
  if (highOutlier !== null) {
    domain.push(highOutlier);
    range.push(VERTICAL_PADDING);
    breakYs.push(VERTICAL_PADDING + OUTLIER_ZONE_HEIGHT / 2);
  }
  const getY = scaleLinear(domain, range).clamp(true);
  const bandWidth = (width - 2 * HORIZONTAL_PADDING) / pointCount;
  return {
    width,
    height,
    bandWidth,
    breakYs,
    baselineY: getY(0),
    getX: index => HORIZONTAL_PADDING + (index + 0.5) * bandWidth,
    getIndex: x => Math.floor((x - HORIZONTAL_PADDING) / bandWidth),
    getY,
  };
}

/** Has the same commands for every value, zero and null included, so that any two can morph. */
export function buildBarsPath(plot: Plot, values: SeriesValues): string {
  const barWidth = Math.min(plot.bandWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return values
    .map((value, index) => {
      const height = value
        ? Math.max(Math.abs(plot.getY(value) - plot.baselineY), MIN_BAR_HEIGHT)
        : 0;
      const direction = value !== null && value < 0 ? 1 : -1;
      const radius = Math.min(MAX_BAR_RADIUS, barWidth / 2, height);
      const left = plot.getX(index) - barWidth / 2;
      const right = left + barWidth;
      const endY = plot.baselineY + direction * height;
      const cornerY = endY - direction * radius;
      return `M${left},${plot.baselineY}V${cornerY}Q${left},${endY},${left + radius},${endY}H${right - radius}Q${right},${endY},${right},${cornerY}V${plot.baselineY}Z`;
    })
    .join('');
}

/** A monotone curve never overshoots a value, so it shows no dip below zero. */
export function buildLinePath(plot: Plot, values: SeriesValues): string {
  return (
    line<number | null>()
      .defined(value => value !== null)
      .curve(curveMonotoneX)
      .x((_value, index) => plot.getX(index))
      .y(value => plot.getY(value ?? 0))(values) ?? ''
  );
}

export function buildAreaPath(plot: Plot, values: SeriesValues): string {
  return (
    area<number | null>()
      .defined(value => value !== null)
      .curve(curveMonotoneX)
      .x((_value, index) => plot.getX(index))
      .y0(plot.baselineY)
      .y1(value => plot.getY(value ?? 0))(values) ?? ''
  );
}

/** Tiny segments for a round stroke cap. In a long series, only points without a neighbour get one. */
export function buildDotsPath(plot: Plot, values: SeriesValues): string {
  const isDefined = (index: number): boolean =>
    typeof values[index] === 'number';
  return values
    .map((value, index) =>
      value !== null &&
      (values.length <= MAX_DOT_COUNT ||
        !(isDefined(index - 1) || isDefined(index + 1)))
        ? `M${plot.getX(index)},${plot.getY(value)}h0.01`
        : '',
    )
    .join('');
}

export function buildHorizontalLinesPath(
  plot: Plot,
  values: readonly number[],
): string {
  return values.map(value => `M0,${plot.getY(value)}H${plot.width}`).join('');
}

/** A wave across the plot at each break in the axis. */
export function buildBreaksPath({breakYs, width}: Plot): string {
  const wave = `q${WAVE_LENGTH / 4},${-WAVE_AMPLITUDE},${WAVE_LENGTH / 2},0q${WAVE_LENGTH / 4},${WAVE_AMPLITUDE},${WAVE_LENGTH / 2},0`;
  return breakYs
    .map(y => `M0,${y}${wave.repeat(Math.ceil(width / WAVE_LENGTH))}`)
    .join('');
}
