import {compareStrings, foldText, sanitizeText} from './text';

describe('sanitizeText', () => {
  it('joins lines and trims the ends', () => {
    expect(sanitizeText(' Lunch\r\nwith\0Sam\t', 200)).toBe('Lunch with Sam');
  });

  it('removes an unpaired surrogate', () => {
    expect(sanitizeText('Tea\ud83c', 200)).toBe('Tea');
  });

  it('truncates without splitting an emoji', () => {
    expect(sanitizeText('a🍜🍣', 2)).toBe('a🍜');
  });
});

it('folds case and accents', () => {
  expect(foldText('Crème BRÛLÉE')).toBe('creme brulee');
});

it('compares strings by code unit', () => {
  expect(['b', 'a', 'B'].sort(compareStrings)).toEqual(['B', 'a', 'b']);
});
