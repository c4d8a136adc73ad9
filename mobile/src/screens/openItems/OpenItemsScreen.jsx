import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { List } from '../../components/List.jsx';
import { ListHeading } from '../../components/ListHeading.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { usePullToSync } from '../../components/usePullToSync.js';
import { FilterBar } from './FilterBar.jsx';
import { OpenItemCard } from './OpenItemCard.jsx';
import { useOpenItemList } from './useOpenItemList.js';

function ProjectHeading({ project }) {
  const { t } = useTranslation();
  return (
    <ListHeading
      title={project.name}
      caption={t('openItems.itemCount', { count: project.itemCount })}
    />
  );
}

export function OpenItemsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const list = useOpenItemList(route.params?.projectId);
  const refreshProps = usePullToSync();
  const { filters, hasFilters } = list;

  function renderRow({ item: { project, openItem } }) {
    if (project) return <ProjectHeading project={project} />;
    return (
      <OpenItemCard
        openItem={openItem}
        today={filters.today}
        isJustCompleted={list.completedIds.includes(openItem.id)}
        onComplete={list.retainItem}
      />
    );
  }

  const addAction = {
    icon: Plus,
    label: t('openItems.new'),
    onPress: () => navigation.navigate('OpenItemForm', { projectId: filters.projectId }),
  };
  const noItems = {
    icon: ListChecks,
    title: t('openItems.empty.title'),
    message: t('openItems.empty.message'),
  };
  const noMatches = {
    icon: SearchX,
    tone: 'neutral',
    title: t('openItems.noMatches'),
    action: { label: t('openItems.filters.clear'), onPress: list.clearFilters },
  };

  return (
    <Screen
      title={t('common.tabs.openItems')}
      layout="list"
      headerActions={
        <IconButton
          icon={Share}
          label={t('openItems.export')}
          disabled={!list.rows?.length}
          onPress={() => navigation.navigate('ExportOpenItems', { filters })}
        />
      }
      floatingAction={!list.query.error && addAction}
    >
      <List
        {...refreshProps}
        query={list.query}
        data={list.rows}
        renderItem={renderRow}
        onEndReached={list.loadNextPage}
        windowSize={9}
        empty={hasFilters ? noMatches : noItems}
        header={
          <>
            <OfflineNotice />
            <FilterBar filters={filters} onChange={list.changeFilters} />
          </>
        }
      />
    </Screen>
  );
}
