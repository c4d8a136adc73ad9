import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useLatestData } from '../../components/useLatestData.js';
import { useToday } from '../../i18n/useToday.js';
import { useGetOpenItemPageQuery } from '../../store/openItems.js';

const PAGE_SIZE = 100;

const NO_FILTERS = {
  projectId: null,
  owner: null,
  firm: null,
  isOverdue: false,
  includesDone: false,
  searchText: '',
};

/** Flattens a page into list rows: each project's heading, followed by its items. */
function buildRows({ projects, openItems }) {
  return projects.flatMap((project) => [
    { id: project.id, project },
    ...openItems
      .filter(({ projectId }) => projectId === project.id)
      .map((openItem) => ({ id: openItem.id, openItem })),
  ]);
}

/** Holds the tab's filters and loaded rows. A new `requestedProjectId` replaces the filters. */
export function useOpenItemList(requestedProjectId) {
  const navigation = useNavigation();
  const today = useToday();
  const [selection, setSelection] = useState({
    ...NO_FILTERS,
    projectId: requestedProjectId ?? null,
  });
  const [limit, setLimit] = useState(PAGE_SIZE);
  // Completed items stay in view until the filters change or the screen is left.
  const [completedIds, setCompletedIds] = useState([]);

  const changeFilters = useCallback((changes) => {
    setSelection((current) => ({ ...current, ...changes }));
    setLimit(PAGE_SIZE);
    setCompletedIds([]);
  }, []);
  const retainItem = useCallback((id) => setCompletedIds((ids) => [...ids, id]), []);

  useEffect(() => {
    if (!requestedProjectId) return;
    changeFilters({ ...NO_FILTERS, projectId: requestedProjectId });
    navigation.setParams({ projectId: undefined });
  }, [requestedProjectId, changeFilters, navigation]);
  useEffect(() => navigation.addListener('blur', () => setCompletedIds([])), [navigation]);

  // The tab stays mounted, and would otherwise reload for each edit on another screen.
  const query = useGetOpenItemPageQuery(
    { filters: { ...useDeferredValue(selection), today, retainedIds: completedIds }, limit },
    { skip: !useIsFocused() },
  );
  const page = useLatestData(query);
  const rows = useMemo(() => page && buildRows(page), [page]);

  function loadNextPage() {
    if (!query.isFetching && page?.totalCount > limit) setLimit(limit + PAGE_SIZE);
  }

  return {
    query: { ...query, data: page },
    rows,
    filters: { ...selection, today },
    hasFilters: Object.values(selection).some(Boolean),
    completedIds,
    changeFilters,
    clearFilters: () => changeFilters(NO_FILTERS),
    retainItem,
    loadNextPage,
  };
}
