import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/List.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { usePullToSync } from '../../components/usePullToSync.js';
import { useSheet } from '../../components/useSheet.js';
import { useToday } from '../../i18n/useToday.js';
import { useGetProjectSummaryQuery, useListProjectMinutesQuery } from '../../store/projects.js';
import { MinutesCard } from './MinutesCard.jsx';
import { NewMinutesSheet } from './NewMinutesSheet.jsx';
import { ProjectFacts } from './ProjectFacts.jsx';
import { ProjectMenu } from './ProjectMenu.jsx';
import { ProjectShortcuts } from './ProjectShortcuts.jsx';

export function ProjectDetailScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const projectQuery = useGetProjectSummaryQuery({ projectId, today: useToday() });
  const minutesQuery = useListProjectMinutesQuery(projectId);
  const refreshProps = usePullToSync();
  const newMinutesSheet = useSheet();
  const project = projectQuery.data;

  if (!project) return <QueryScreen title={t('projects.entities.project')} query={projectQuery} />;

  return (
    <Screen
      title={project.name}
      layout="list"
      headerActions={<ProjectMenu project={project} />}
      floatingAction={{
        icon: Plus,
        label: t('projects.detail.newMinutes'),
        onPress: newMinutesSheet.openSheet,
      }}
    >
      <List
        {...refreshProps}
        query={minutesQuery}
        renderItem={({ item }) => <MinutesCard minutes={item} />}
        empty={{
          icon: Mic,
          title: t('projects.detail.empty.title'),
          message: t('projects.detail.empty.message'),
        }}
        header={
          <>
            <ProjectFacts project={project} />
            <OfflineNotice />
            <ProjectShortcuts project={project} />
            {minutesQuery.data?.length > 0 && (
              <Text variant="heading" role="heading" className="mt-2">
                {t('projects.detail.minutes')}
              </Text>
            )}
          </>
        }
      />
      <NewMinutesSheet {...newMinutesSheet.props} projectId={projectId} />
    </Screen>
  );
}
