import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.jsx';
import { ErrorState } from './ErrorState.jsx';
import { Shimmer } from './Shimmer.jsx';

/**
 * Renders `children(data)` for the result of a query hook, or its loading, error or missing state.
 * `shape` is that of the Shimmer.
 */
export function QueryView({ query, shape, children }) {
  const { t } = useTranslation();
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <Shimmer shape={shape} />;
  if (query.data === null) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    );
  }
  return children(query.data);
}
