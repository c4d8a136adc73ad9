import { normalizeSearchText, splitSearchWords } from '@chalkline/domain/searchText';
import { useDeferredValue, useMemo, useState } from 'react';

const CONTEXT_SEGMENT_COUNT = 1;
const EARLIER_PAGE_SIZE = 20;

/**
 * Returns the segments that match `searchText`. Without one, the list starts just before
 * `segmentId`, since rows of unknown height cannot be scrolled to thousands of rows down.
 */
export function useVisibleSegments({ segments, segmentId, searchText, resolveSpeakers }) {
  const [earlierCount, setEarlierCount] = useState(CONTEXT_SEGMENT_COUNT);
  const deferredSearchText = useDeferredValue(searchText);
  const searchWords = useMemo(() => splitSearchWords(deferredSearchText), [deferredSearchText]);
  const isSearching = searchWords.length > 0;

  const searchableTexts = useMemo(() => {
    if (!isSearching) return [];
    return segments.map(({ speakerLabel, text }) =>
      normalizeSearchText(`${resolveSpeakers(speakerLabel)} ${text}`),
    );
  }, [isSearching, segments, resolveSpeakers]);

  const targetIndex = segments.findIndex(({ id }) => id === segmentId);
  const startIndex = isSearching ? 0 : Math.max(targetIndex - earlierCount, 0);
  const visibleSegments = useMemo(() => {
    if (!isSearching) return segments.slice(startIndex);
    return segments.filter((segment, index) =>
      searchWords.every((word) => searchableTexts[index].includes(word)),
    );
  }, [isSearching, segments, startIndex, searchWords, searchableTexts]);

  return {
    visibleSegments,
    searchWords,
    isSearching,
    hasEarlierSegments: startIndex > 0,
    showEarlierSegments: () => setEarlierCount(earlierCount + EARLIER_PAGE_SIZE),
  };
}
