const SIGN_AND_SYMBOL_PATTERN = /^[-−+]?([a-z]{0,3}[$€£¥₩฿₫₱₹])?/i;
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
