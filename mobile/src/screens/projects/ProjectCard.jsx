import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Pill } from '../../components/Pill.jsx';
import { SwipeableCard } from '../../components/SwipeableCard.jsx';
import { Text } from '../../components/Text.jsx';
import { ProjectFacts } from './ProjectFacts.jsx';

export const ProjectCard = memo(function ProjectCard({ project, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, name, openItemCount, overdueCount } = project;
  const actions = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ProjectForm', { projectId }),
    },
    { label: t('common.delete'), icon: Trash, tone: 'danger', onPress: () => onDelete(project) },
  ];

  return (
    <SwipeableCard
      actions={actions}
      onPress={() => navigation.navigate('ProjectDetail', { projectId })}
    >
      <View className="flex-row gap-2">
        <Text variant="heading" numberOfLines={3} className="flex-1">
          {name}
        </Text>
        <View className="-mr-1 pt-1">
          <Icon icon={ChevronRight} color="muted" size={20} />
        </View>
      </View>
      <ProjectFacts project={project} />
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Pill
          tone={openItemCount > 0 ? 'accent' : 'neutral'}
          label={t('projects.openItemCount', { count: openItemCount })}
        />
        {overdueCount > 0 && (
          <Pill tone="warning" label={t('projects.overdueCount', { overdueCount })} />
        )}
      </View>
    </SwipeableCard>
  );
});
