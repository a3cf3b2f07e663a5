/**
 * Text that a spreadsheet would evaluate, and the lone "/" that import reads as
 * blank. Leading apostrophes are included so that escaping can be reversed.
 */
const NEEDS_ESCAPE = /^'*([=+\-@\t\r＝＋－＠–—]|\/$)/;

export function escapeFormula(text: string): string {
  return NEEDS_ESCAPE.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text[0] === "'" && NEEDS_ESCAPE.test(text) ? text.slice(1) : text;
}
