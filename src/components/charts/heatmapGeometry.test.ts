import {
  createHeatmapGrid,
  createLevelScale,
  findDateAt,
} from './heatmapGeometry';

// Cells are 10 apart, and 1 January 2028 is a Saturday.
const grid = createHeatmapGrid(
  {startDate: '2028-01-01', endDate: '2028-06-30'},
  280,
);

it('finds the leap day in its week and weekday', () => {
  expect(findDateAt(grid, {x: 95, y: 15})).toBe('2028-02-29');
});

it('finds no date in a cell before the first day', () => {
  expect(findDateAt(grid, {x: 5, y: 5})).toBeNull();
});

it('keeps small values distinct beside an outlier', () => {
  const values = new Map([
    ['2028-01-01', 1],
    ['2028-01-02', 2],
    ['2028-01-03', 3],
    ['2028-01-04', 1_000_000],
  ]);
  expect([...values.keys()].map(createLevelScale(values))).toEqual([
    1, 2, 3, 4,
  ]);
});
