import {escapeRegExp, range} from 'lodash-es';
import {foldText} from '../text';

/*
 * A pattern lists each letter's accented forms, so the searched notes need
 * neither folding nor an index. On Hermes, folding 100,000 notes takes longer
 * than two searches of them.
 */

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
};

function foldLetters(text: string): string {
  return Array.from(foldText(text), letter => BASE_LETTERS[letter] ?? letter)
    .join('')
    .normalize('NFC');
}

function groupLettersByBase(letters: string[]): Map<string, string> {
  const lettersByBase = new Map<string, string>();
  // One call for all, because on Hermes each `normalize` calls into the platform.
  foldLetters(letters.join('\n'))
    .split('\n')
    .forEach((base, index) =>
      lettersByBase.set(base, (lettersByBase.get(base) ?? '') + letters[index]),
    );
  return lettersByBase;
}

// The Latin, Greek and Cyrillic blocks.
const LETTERS_BY_BASE = groupLettersByBase(
  [...range(0xc0, 0x250), ...range(0x370, 0x500), ...range(0x1e00, 0x2000)].map(
    code => String.fromCharCode(code),
  ),
);
const COMBINING_ACCENTS = '[\\u0300-\\u036f]*';

// Both cases are listed, because the i flag makes a pattern slow to compile.
function getLetterSource(letter: string): string {
  const upperCase = letter.toUpperCase();
  // Only a letter with a one-unit capital fits a character class.
  return upperCase !== letter && upperCase.length === 1
    ? `[${letter}${upperCase}${LETTERS_BY_BASE.get(letter) ?? ''}]${COMBINING_ACCENTS}`
    : escapeRegExp(letter);
}

function getTextSource(text: string): string {
  const foldedText = foldLetters(text);
  const source = foldedText
    .split('ss')
    .map(part => Array.from(part, getLetterSource).join(''))
    .join(`(?:${getLetterSource('s').repeat(2)}|[ßẞ])`);
  // Folding also changes characters that LETTERS_BY_BASE does not list.
  return foldedText === text ? source : `(?:${source}|${escapeRegExp(text)})`;
}

/** Matches a string that contains `text`, ignoring case and accents. */
export function createSubstringPattern(text: string): RegExp {
  return new RegExp(getTextSource(text));
}

/** Matches a string that equals `text`, ignoring case and accents. */
export function createExactPattern(text: string): RegExp {
  return new RegExp(`^${getTextSource(text)}$`);
}
