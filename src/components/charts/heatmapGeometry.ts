import {scaleQuantile} from 'd3-scale';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getWeekRange,
  isDateInRange,
  type LocalDate,
} from '../../domain/dates';
import type {Position} from './SelectionSurface';

/** Half a year, with a column for each week and a row for each weekday. */
export interface HeatmapGrid {
  range: DateRange;
  /** The Monday of the first column. */
  originDate: LocalDate;
  /** The distance between cells. */
  pitch: number;
}

/** Half a year touches at most this many weeks. */
const COLUMN_COUNT = 28;
export const ROW_COUNT = 7;
const CELL_GAP = 2;
/** Of levels 1 to 4. Level 0 is a day without a value. */
export const LEVEL_OPACITIES = [0.35, 0.55, 0.78, 1];

export function createHeatmapGrid(
  range: DateRange,
  width: number,
): HeatmapGrid {
  return {
    range,
    originDate: getWeekRange(range.startDate).startDate,
    pitch: width / COLUMN_COUNT,
  };
}

/** The cell's top left corner. */
function getCellPosition(
  {originDate, pitch}: HeatmapGrid,
  date: LocalDate,
): Position {
  const dayIndex = countDaysBetween(originDate, date);
  return {
    x: Math.floor(dayIndex / ROW_COUNT) * pitch + CELL_GAP / 2,
    y: (dayIndex % ROW_COUNT) * pitch + CELL_GAP / 2,
  };
}

export function findDateAt(
  {range, originDate, pitch}: HeatmapGrid,
  {x, y}: Position,
): LocalDate | null {
  const rowIndex = Math.floor(y / pitch);
  const date = addDays(
    originDate,
    Math.floor(x / pitch) * ROW_COUNT + rowIndex,
  );
  return rowIndex >= 0 && rowIndex < ROW_COUNT && isDateInRange(date, range)
    ? date
    : null;
}

export function buildCellsPath(
  grid: HeatmapGrid,
  dates: readonly LocalDate[],
): string {
  const size = grid.pitch - CELL_GAP;
  return dates
    .map(date => {
      const {x, y} = getCellPosition(grid, date);
      return `M${x},${y}h${size}v${size}h${-size}Z`;
    })
    .join('');
}

/** Levels are quartiles, so one huge value does not fade all the others. */
export function createLevelScale(
  values: ReadonlyMap<LocalDate, number>,
): (date: LocalDate) => number {
  const scale = scaleQuantile([...values.values()], [1, 2, 3, 4]);
  return date => {
    const value = values.get(date);
    return value === undefined ? 0 : scale(value);
  };
}
