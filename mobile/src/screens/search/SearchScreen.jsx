import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { List } from '../../components/List.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { Text } from '../../components/Text.jsx';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { KindChips } from './KindChips.jsx';
import { ResultCard } from './ResultCard.jsx';
import { useSearch } from './useSearch.js';

// Fewer minutes are indexed too quickly for a notice to be read.
const MIN_ANNOUNCED_COUNT = 20;

function IndexingNotice({ unindexedCount, error }) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  if (unindexedCount < (error ? 1 : MIN_ANNOUNCED_COUNT)) return null;
  return (
    <Banner
      tone={error ? 'danger' : 'neutral'}
      title={t('search.indexing.title', { count: unindexedCount })}
      message={error ? translateError(error) : t('search.indexing.message')}
    />
  );
}

function GroupHeading({ kind, onShowAll }) {
  const { t } = useTranslation();
  const title = t(`search.kinds.${kind}`);
  return (
    <View className="-my-1.5 min-h-12 flex-row items-center gap-2 pl-1">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      {onShowAll && (
        <Button
          variant="plain"
          size="small"
          className="-mr-2"
          label={t('search.showAll')}
          aria-label={`${t('search.showAll')}: ${title}`}
          onPress={onShowAll}
        />
      )}
    </View>
  );
}

export function SearchScreen({ route }) {
  const { t } = useTranslation();
  const initialText = route.params?.searchText ?? '';
  const search = useSearch(initialText);
  const { request, words, unindexedCount } = search;
  const selectKind = (kind) => search.changeRequest({ kind });

  function renderRow({ item: { kind, match, hasMore } }) {
    if (match) return <ResultCard kind={kind} match={match} words={words} />;
    return <GroupHeading kind={kind} onShowAll={hasMore ? () => selectKind(kind) : null} />;
  }

  function getEmptyState() {
    if (words.length === 0) {
      return {
        icon: TextSearch,
        title: t('search.start.title'),
        message: t('search.start.message'),
      };
    }
    if (unindexedCount > 0) return { icon: TextSearch, title: t('search.searching') };
    return {
      icon: SearchX,
      tone: 'neutral',
      title: t('search.noMatches.title'),
      message: t('search.noMatches.message'),
      action: request.kind && {
        label: t('search.searchAllKinds'),
        onPress: () => selectKind(null),
      },
    };
  }

  return (
    <Screen title={t('search.title')} layout="list">
      <View className="gap-2 px-4 pb-1 pt-2">
        <SearchBox
          label={t('search.label')}
          value={request.searchText}
          onValueChange={(searchText) => search.changeRequest({ searchText })}
          autoFocus={initialText === ''}
        />
        <KindChips selectedKind={request.kind} onSelect={selectKind} />
        <IndexingNotice unindexedCount={unindexedCount} error={search.indexError} />
      </View>
      <List
        key={request.kind}
        query={search.query}
        data={search.rows}
        renderItem={renderRow}
        onEndReached={search.loadNextPage}
        keyboardDismissMode="on-drag"
        empty={getEmptyState()}
      />
    </Screen>
  );
}
