import fc from 'fast-check';
import {createExactPattern, createSubstringPattern} from './textPattern';

describe('createSubstringPattern', () => {
  it.each([
    ['cafe', 'Corner CAFÉ'],
    ['CAFÉ', 'cafeteria'],
    ['creme', 'Cre\u0300me'],
    ['pho da nang', 'Phở Đà Nẵng'],
    ['lodz', 'Łódź'],
    ['strasse', 'Hauptstraße'],
    ['Straße', 'STRASSE'],
    ['istanbul', 'İSTANBUL'],
    ['καφες', 'ΚΑΦΈΣ'],
    ['елка', 'Ёлка'],
    ['午餐', '团队午餐'],
    ['커피', '아이스 커피'],
    ['パン', '食パン'],
    ['🍜', 'Dinner 🍜'],
    ['(50%)', 'Sale (50%)'],
  ])('finds "%s" in "%s"', (text, note) => {
    expect(note).toMatch(createSubstringPattern(text));
  });

  it.each([
    ['.*', 'Lunch'],
    ['[a-z]', 'Lunch'],
    ['ハン', 'パン'],
  ])('does not find "%s" in "%s"', (text, note) => {
    expect(note).not.toMatch(createSubstringPattern(text));
  });
});

describe('createExactPattern', () => {
  it('does not match a longer text', () => {
    expect('Lunch out').not.toMatch(createExactPattern('lunch'));
  });

  it('matches any text itself', () => {
    const unit = fc.oneof(
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
      fc.constantFrom(...'sSßẞÉé\u0301\\^$]-İǅ한'),
    );
    fc.assert(
      fc.property(fc.string({unit}), text => {
        expect(text).toMatch(createExactPattern(text));
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
