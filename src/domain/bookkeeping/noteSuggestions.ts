import {uniqBy} from 'lodash-es';
import type {Entry} from '../../types/records';
import {foldSearchText, foldSearchTexts} from '../search/searchText';

/** A note, with the category of its latest entry. */
export interface NoteUsage {
  note: string;
  foldedNote: string;
  categoryId: string | null;
}

const MAX_SUGGESTION_COUNT = 8;

/** One usage for each distinct note of `entries`, which are ordered newest first. */
export function listNoteUsages(entries: readonly Entry[]): NoteUsage[] {
  const foldedNotes = foldSearchTexts(entries.map(entry => entry.note));
  const usages = entries.map(({note, categoryId}, index) => ({
    note,
    foldedNote: foldedNotes[index] ?? '',
    categoryId,
  }));
  return uniqBy(usages, 'foldedNote').filter(({note}) => note !== '');
}

export function suggestNotes(
  usages: readonly NoteUsage[],
  typedNote: string,
): NoteUsage[] {
  const foldedText = foldSearchText(typedNote.trim());
  return usages
    .filter(usage => usage.foldedNote.includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function findNoteUsage(
  usages: readonly NoteUsage[],
  note: string,
): NoteUsage | undefined {
  const foldedNote = foldSearchText(note.trim());
  return usages.find(usage => usage.foldedNote === foldedNote);
}
