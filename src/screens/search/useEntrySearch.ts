import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {SearchRequest} from '../../domain/search/entryMatcher';
import {
  combineMonthResults,
  type SearchResult,
} from '../../domain/search/searchResult';
import {useAppSelector} from '../../store/hooks';
import {searchInSlices} from '../../store/search/searchInSlices';
import {
  selectMonthSearch,
  selectSearchedPartitions,
} from '../../store/search/searchSelectors';

interface SearchProgress {
  request: SearchRequest | null;
  result: SearchResult;
  isComplete: boolean;
}

const INITIAL_PROGRESS: SearchProgress = {
  request: null,
  result: combineMonthResults([]),
  isComplete: false,
};

/**
 * Shows the newest matches of a long search first. `result` has final totals
 * only once `isComplete`. `request` must keep its identity between renders.
 */
export function useEntrySearch(
  request: SearchRequest,
  isEnabled: boolean,
): {result: SearchResult; isComplete: boolean} {
  const {clock} = useServices();
  const searchMonth = useAppSelector(state =>
    selectMonthSearch(state, request),
  );
  const partitions = useAppSelector(state =>
    selectSearchedPartitions(state, request.filter),
  );
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  useEffect(() => {
    if (!isEnabled) {
      setProgress(INITIAL_PROGRESS);
      return undefined;
    }
    return searchInSlices({
      partitions,
      searchMonth,
      clock,
      onProgress: (result, isComplete) =>
        // After an edit, a partial result would shorten the list under the user's finger.
        setProgress(current =>
          isComplete ||
          current.request !== request ||
          current.result.entryCount === 0
            ? {request, result, isComplete}
            : current,
        ),
    });
  }, [clock, isEnabled, partitions, request, searchMonth]);

  return progress;
}
