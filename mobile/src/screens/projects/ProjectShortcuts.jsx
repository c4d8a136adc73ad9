import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Text } from '../../components/Text.jsx';

const SHORTCUTS = [
  { routeName: 'ProjectDecisions', labelKey: 'projects.links.decisions', icon: Gavel },
  { routeName: 'People', labelKey: 'projects.links.people', icon: Users },
  { routeName: 'DiaryCalendar', labelKey: 'projects.links.diary', icon: CalendarDays },
];

export function ProjectShortcuts({ project: { id: projectId, openItemCount, overdueCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOpenItems = () =>
    navigation.navigate('OpenItemsTab', { screen: 'OpenItems', params: { projectId }, pop: true });

  return (
    <RowGroup>
      <Row
        icon={ListChecks}
        tone={overdueCount > 0 ? 'warning' : 'accent'}
        label={t('projects.openItemCount', { count: openItemCount })}
        description={overdueCount > 0 && t('projects.overdueCount', { overdueCount })}
        onPress={showOpenItems}
      />
      <View className="flex-row flex-wrap">
        {SHORTCUTS.map(({ routeName, labelKey, icon }) => (
          <Pressable
            key={routeName}
            role="button"
            onPress={() => navigation.navigate(routeName, { projectId })}
            className="min-w-[33%] grow items-center gap-1 px-1 py-3 active:bg-subtle"
          >
            <Icon icon={icon} color="accentText" />
            <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </Text>
          </Pressable>
        ))}
      </View>
    </RowGroup>
  );
}
