import {memoize} from 'lodash-es';

import {EXPENSE_FLAG_HEADER, INCOME_FLAG_HEADER} from '../vocabulary/headers';
import {
  CREDIT_WORD,
  DEBIT_WORD,
  EXPENSE_WORD,
  FALSE_WORD,
  INCOME_WORD,
  MEMO_WORD,
  NEUTRAL_WORD,
  PAYMENT_WORD,
  PURCHASE_WORD,
  TRANSFER_WORD,
  TRUE_WORD,
} from '../vocabulary/phrases';
import {normalizeTerm} from '../vocabulary/terms';

export type Direction = 'expense' | 'income' | 'transfer' | 'neutral';
export type DirectionParser = (text: string) => Direction | null;

const DIRECTIONS_BY_SYMBOL = new Map<string, Direction>([
  ['+', 'income'],
  ['-', 'expense'],
  ['−', 'expense'],
  ['/', 'neutral'],
]);

/** Some values take their meaning from the column's header and its other values. */
export function createDirectionParser(
  header: string,
  columnTexts: readonly string[],
): DirectionParser {
  const terms = [...new Set(columnTexts)].map(normalizeTerm).filter(Boolean);
  const hasTerm = (pattern: RegExp): boolean =>
    terms.some(term => pattern.test(term));
  const rules: [RegExp, Direction][] = [
    [EXPENSE_WORD, 'expense'],
    [DEBIT_WORD, 'expense'],
    [PURCHASE_WORD, 'expense'],
    [INCOME_WORD, 'income'],
    [CREDIT_WORD, 'income'],
    [MEMO_WORD, 'neutral'],
    // Beside purchases, a payment repays the card.
    [PAYMENT_WORD, hasTerm(PURCHASE_WORD) ? 'income' : 'expense'],
  ];
  // A bank's "transfer" usually goes to somebody else, so it is not neutral.
  const isBookkeepingColumn =
    hasTerm(EXPENSE_WORD) ||
    hasTerm(INCOME_WORD) ||
    terms.every(term => TRANSFER_WORD.test(term) || NEUTRAL_WORD.test(term));
  if (isBookkeepingColumn) {
    rules.push([TRANSFER_WORD, 'transfer'], [NEUTRAL_WORD, 'neutral']);
  }
  if (INCOME_FLAG_HEADER.test(normalizeTerm(header))) {
    rules.push([TRUE_WORD, 'income'], [FALSE_WORD, 'expense']);
  }
  if (EXPENSE_FLAG_HEADER.test(normalizeTerm(header))) {
    rules.push([TRUE_WORD, 'expense'], [FALSE_WORD, 'income']);
  }
  const marksOnlyCredits =
    terms.length > 0 && terms.every(term => term === 'cr');

  return memoize((text: string): Direction | null => {
    if (text === '') {
      return marksOnlyCredits ? 'expense' : null;
    }
    const term = normalizeTerm(text);
    return (
      DIRECTIONS_BY_SYMBOL.get(text) ??
      rules.find(([pattern]) => pattern.test(term))?.[1] ??
      null
    );
  });
}
