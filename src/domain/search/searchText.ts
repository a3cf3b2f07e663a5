import {foldText} from '../text';

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
};
const LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

// No stored text holds a NUL, because PostgreSQL rejects it.
const TEXT_SEPARATOR = '\0';

export function foldSearchText(text: string): string {
  return foldText(text).replace(
    LETTER_PATTERN,
    letter => BASE_LETTERS[letter] ?? letter,
  );
}

/** Folds all of `texts` in one call, because each `normalize` calls into the platform on Hermes. */
export function foldSearchTexts(texts: readonly string[]): string[] {
  return texts.length === 0
    ? []
    : foldSearchText(texts.join(TEXT_SEPARATOR)).split(TEXT_SEPARATOR);
}

export function splitSearchTerms(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean);
}

const SIGN_AND_SYMBOL_PATTERN = /^[-−+]?([a-z]{0,3}[$€£¥₩฿₫₱₹])?/;
const THOUSANDS_SEPARATOR_PATTERN = /,(?=\d{3})/g;
const NUMBER_PATTERN = /^0*(\d+)(?:[.,](\d{0,2}))?$/;

/**
 * The start of the amounts that `term` finds: "12" finds 12.00 to 12.99, and
 * "12,5" finds 12.50 to 12.59. Null when `term` is not a number.
 */
export function getAmountPrefix(term: string): string | null {
  const match = NUMBER_PATTERN.exec(
    term
      .replace(SIGN_AND_SYMBOL_PATTERN, '')
      .replace(THOUSANDS_SEPARATOR_PATTERN, ''),
  );
  return match && `${match[1]}.${match[2] ?? ''}`;
}
