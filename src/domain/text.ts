export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\ud800-\udfff]+/gu;

/**
 * Returns one trimmed line of at most `maxLength` code points, without the
 * control characters and unpaired surrogates that PostgreSQL rejects.
 */
export function sanitizeText(text: string, maxLength: number): string {
  const line = text.replace(UNSTORABLE_CHARACTERS, ' ').trim();
  return line.length <= maxLength
    ? line
    : Array.from(line).slice(0, maxLength).join('').trimEnd();
}

/** The form in which text is searched and matched: no case, no accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** A sort comparator by code unit, which orders dates and ids. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}
