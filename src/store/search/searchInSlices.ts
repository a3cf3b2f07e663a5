import type {EntryGroup} from '../../domain/bookkeeping/entryGroups';
import {
  combineMonthResults,
  type SearchResult,
} from '../../domain/search/searchResult';
import type {Clock} from '../../services/types';
import type {Entry} from '../../types/records';
import type {MonthSearch} from './searchSelectors';

// About one frame. A search of 100,000 entries takes many frames on Hermes.
const SLICE_DURATION_MS = 16;

interface SlicedSearchOptions {
  partitions: readonly (readonly Entry[])[];
  searchMonth: MonthSearch;
  clock: Clock;
  /** Called after each slice with the matches so far. */
  onProgress(result: SearchResult, isComplete: boolean): void;
}

/** Yields to input between slices. Returns a function that cancels the search. */
export function searchInSlices({
  partitions,
  searchMonth,
  clock,
  onProgress,
}: SlicedSearchOptions): () => void {
  const monthResults: (EntryGroup | null)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function searchSlice(): void {
    const deadlineMs = clock.now() + SLICE_DURATION_MS;
    for (const partition of partitions.slice(monthResults.length)) {
      monthResults.push(searchMonth(partition));
      if (clock.now() >= deadlineMs) {
        break;
      }
    }
    const isComplete = monthResults.length === partitions.length;
    if (!isComplete) {
      timer = setTimeout(searchSlice, 0);
    }
    onProgress(combineMonthResults(monthResults), isComplete);
  }

  searchSlice();
  return () => clearTimeout(timer);
}
