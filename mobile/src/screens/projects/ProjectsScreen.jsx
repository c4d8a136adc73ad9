import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { CreditBanner } from '../../components/CreditBanner.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { List } from '../../components/List.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { usePullToSync } from '../../components/usePullToSync.js';
import { useToday } from '../../i18n/useToday.js';
import { useListDeletedProjectsQuery, useListProjectsQuery } from '../../store/projects.js';
import { selectSession } from '../../store/session.js';
import { DeleteProjectSheet } from './DeleteProjectSheet.jsx';
import { filterProjects } from './filterProjects.js';
import { ProjectCard } from './ProjectCard.jsx';
import { SyncNotices } from './SyncNotices.jsx';

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListProjectsQuery({ today: useToday() });
  const { data: deletedProjects } = useListDeletedProjectsQuery();
  const { isGuest } = useSelector(selectSession);
  const refreshProps = usePullToSync();
  const [searchText, setSearchText] = useState('');
  const [projectToDelete, setProjectToDelete] = useState(null);
  const projects = useMemo(
    () => filterProjects(query.data ?? [], searchText),
    [query.data, searchText],
  );
  const hasProjects = query.data?.length > 0;

  const openSearch = () => navigation.navigate('Search', { searchText });
  const noProjects = {
    icon: Building,
    title: t('projects.empty.title'),
    message: t('projects.empty.message'),
    action: isGuest && {
      variant: 'plain',
      label: t('projects.empty.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    },
  };
  const noMatches = {
    icon: SearchX,
    tone: 'neutral',
    title: t('projects.noMatches'),
    action: { label: t('projects.searchMinutes'), onPress: openSearch },
  };

  return (
    <Screen
      title={t('common.tabs.projects')}
      layout="list"
      headerActions={
        hasProjects && (
          <IconButton
            icon={TextSearch}
            label={t('projects.searchEverything')}
            onPress={openSearch}
          />
        )
      }
      floatingAction={{
        icon: Plus,
        label: t('projects.new'),
        onPress: () => navigation.navigate('ProjectForm'),
      }}
    >
      <List
        {...refreshProps}
        query={query}
        data={projects}
        renderItem={({ item }) => <ProjectCard project={item} onDelete={setProjectToDelete} />}
        empty={hasProjects ? noMatches : noProjects}
        header={
          <>
            <CreditBanner />
            <SyncNotices />
            {hasProjects && (
              <SearchBox
                label={t('projects.search')}
                value={searchText}
                onValueChange={setSearchText}
              />
            )}
          </>
        }
        ListFooterComponent={
          deletedProjects?.length > 0 ? (
            <Button
              variant="plain"
              icon={Trash}
              label={t('projects.deleted.title')}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          ) : null
        }
      />
      <DeleteProjectSheet
        isOpen={projectToDelete !== null}
        project={projectToDelete}
        onClose={() => setProjectToDelete(null)}
      />
    </Screen>
  );
}
