import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useLatestData } from '../../components/useLatestData.js';
import { useIndexNextBatchQuery, useSearchRecordsQuery } from '../../store/search.js';

const MATCHES_PER_GROUP = 3;
const PAGE_SIZE = 15;
// The interval between batches keeps the JavaScript thread free for input.
const INDEXING_PAUSE_MS = 100;

/** Flattens `groups` into list rows: each kind's heading, followed by its matches. */
function buildRows(groups, hasHeadings) {
  return groups.flatMap(({ kind, matches, hasMore }) => [
    ...(hasHeadings ? [{ id: kind, kind, hasMore }] : []),
    ...matches.map((match) => ({ id: match.id, kind, match })),
  ]);
}

/** Holds the search text, the selected kind and the results, and indexes while in view. */
export function useSearch(initialText) {
  const [request, setRequest] = useState({ searchText: initialText, kind: null, pageCount: 1 });
  const { searchText, kind, pageCount } = useDeferredValue(request);
  // Search stays mounted under an opened result, where it must not run for each keystroke.
  const skip = !useIsFocused();
  const limit = kind ? pageCount * PAGE_SIZE : MATCHES_PER_GROUP;
  const searchQuery = useSearchRecordsQuery({ searchText, kind, limit }, { skip });
  const results = useLatestData(searchQuery);

  const unindexedCount = results?.unindexedCount ?? 0;
  const indexQuery = useIndexNextBatchQuery(undefined, {
    skip,
    pollingInterval: unindexedCount > 0 ? INDEXING_PAUSE_MS : 0,
  });
  const rows = useMemo(() => results && buildRows(results.groups, !kind), [results, kind]);

  function loadNextPage() {
    if (!kind || searchQuery.isFetching || !results?.groups[0]?.hasMore) return;
    setRequest({ ...request, pageCount: pageCount + 1 });
  }

  return {
    request,
    changeRequest: (changes) => setRequest({ ...request, ...changes, pageCount: 1 }),
    query: { ...searchQuery, data: results },
    rows,
    words: results?.words ?? [],
    unindexedCount,
    indexError: indexQuery.error,
    loadNextPage,
  };
}
