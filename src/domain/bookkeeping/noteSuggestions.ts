import {uniqBy} from 'lodash-es';
import type {Entry} from '../../types/records';
import {
  createExactPattern,
  createSubstringPattern,
} from '../search/textPattern';

/* Every `entries` parameter is ordered newest first. */

const MAX_SUGGESTION_COUNT = 8;

/** The latest entry of each distinct note. */
export function listNotedEntries(entries: readonly Entry[]): Entry[] {
  return uniqBy(
    entries.filter(entry => entry.note !== ''),
    entry => entry.note.toLowerCase(),
  );
}

export function suggestEntries(
  entries: readonly Entry[],
  typedNote: string,
): Entry[] {
  const pattern = createSubstringPattern(typedNote.trim());
  return entries
    .filter(entry => pattern.test(entry.note))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function findEntryByNote(
  entries: readonly Entry[],
  note: string,
): Entry | undefined {
  const pattern = createExactPattern(note.trim());
  return entries.find(entry => pattern.test(entry.note));
}
