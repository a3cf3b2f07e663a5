import {foldText} from '../../text';

const SEPARATORS = /[\s!-/:-@[-`{-~·、。’°º№]+/g;
// Thai, Korean, Japanese and Chinese terms match inside longer words.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;
// Terms are short, and a cell can hold megabytes.
const MAX_MATCHED_LENGTH = 120;

/** Lower-case words without accents or punctuation, joined by single spaces. */
export function normalizeTerm(text: string): string {
  return foldText(text.slice(0, MAX_MATCHED_LENGTH).normalize('NFKC'))
    .replace(/ı/g, 'i')
    .replace(SEPARATORS, ' ')
    .trim();
}

function toPatternSource(term: string): string {
  const words = normalizeTerm(term).replace(/ /g, ' ?');
  if (term.startsWith('=')) {
    return `^${words}$`;
  }
  const isUnspaced = UNSPACED_SCRIPT.test(words);
  const wordStart = isUnspaced || term.startsWith('*') ? '' : '(?:^| )';
  const wordEnd = isUnspaced || term.endsWith('*') ? '' : '(?: |$)';
  return (term.startsWith('^') ? '^' : wordStart) + words + wordEnd;
}

/**
 * Compiles comma-separated terms to a pattern for `normalizeTerm` output.
 * `fee` matches a whole word, `*datum` the end of one, `opis*` the start of one,
 * `^total` the first word, and `=net` the whole text.
 */
export function compileTerms(terms: string): RegExp {
  return new RegExp(
    terms
      .split(',')
      .map(term => toPatternSource(term.trim()))
      .join('|'),
  );
}
