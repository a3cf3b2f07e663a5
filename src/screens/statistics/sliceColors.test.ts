import {assignSliceColors} from './sliceColors';

it('replaces a repeated colour with one that no other slice prefers', () => {
  expect(assignSliceColors(['pink', 'pink', 'blue', undefined])).toEqual([
    'pink',
    'teal',
    'blue',
    'orange',
  ]);
});
