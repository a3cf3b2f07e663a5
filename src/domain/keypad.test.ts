import fc from 'fast-check';
import {applyKey, type KeypadKey, parseExpression} from './keypad';

function typeKeys(keys: string): string {
  return ([...keys] as KeypadKey[]).reduce(applyKey, '');
}

describe('applyKey', () => {
  it.each([
    ['drops leading zeros', '007', '7'],
    ['puts a zero before a leading point', '.5', '0.5'],
    ['ignores a second point', '1.2.3', '1.23'],
    ['ignores a third decimal', '1.005', '1.00'],
    ['ignores a tenth digit', '1234567890', '123456789'],
    ['ignores a leading operator', '×5', '5'],
    ['replaces a trailing operator', '5+×2', '5×2'],
  ])('%s', (_name, keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('removes the last character on backspace', () => {
    expect(applyKey('12+', 'backspace')).toBe('12');
  });

  it('removes everything on clear', () => {
    expect(applyKey('12+3', 'clear')).toBe('');
  });
});

describe('parseExpression', () => {
  it.each([
    ['10÷3', '3.33'],
    ['2+3×4', '14.00'],
    ['0.05÷2', '0.03'],
    ['10÷3×3', '10.00'],
    ['0.01÷3×1.5', '0.01'],
    ['10−2−3', '5.00'],
    ['12.+', '12.00'],
  ])('evaluates %s to %s', (expression, amount) => {
    expect(parseExpression(expression)).toEqual({amount});
  });

  it.each(['0', '0.', '5÷0', '0÷0', '2−3', '0.3−0.1−0.2', '999999999×2'])(
    'refuses %s as out of range',
    expression => {
      expect(parseExpression(expression)).toEqual({error: 'outOfRange'});
    },
  );

  it('requires an expression', () => {
    expect(parseExpression('')).toEqual({error: 'required'});
  });

  it('gives an amount or an error for any keys', () => {
    const key = fc.constantFrom(...'0159.+−×÷', 'backspace');
    fc.assert(
      fc.property(fc.array(key, {size: 'medium'}), keys => {
        const {amount, error} = parseExpression(
          (keys as KeypadKey[]).reduce(applyKey, ''),
        );
        expect(amount ?? error).toMatch(
          /^(\d{1,9}\.\d\d|required|outOfRange)$/,
        );
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
