import {getRevealOffset} from './revealOffset';

it.each([
  ['keeps the offset for a visible field', {top: 300, height: 80}, 200],
  ['scrolls down to a field below the viewport', {top: 480, height: 80}, 272],
  ['scrolls up to a field above the viewport', {top: 100, height: 80}, 88],
  ['stops at the top of the content', {top: 0, height: 80}, 0],
  ['shows the top of a field that does not fit', {top: 400, height: 500}, 388],
])('%s', (_title, field, expectedOffset) => {
  expect(getRevealOffset(field, {top: 200, height: 300})).toBe(expectedOffset);
});
