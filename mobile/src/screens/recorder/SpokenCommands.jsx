import Gavel from 'lucide-react-native/icons/gavel';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';

const COMMAND_ICONS = { agendaItem: ListOrdered, decision: Gavel, openItem: SquareCheck };

/** The commands are shown in the meeting's `language`, which may differ from the app's. */
export function SpokenCommands({ language }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="caption" color="muted" role="heading">
        {t('recorder.commands.title')}
      </Text>
      {Object.entries(COMMAND_ICONS).map(([name, icon]) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon icon={icon} color="accentText" size={20} />
          <Text className="flex-1">{t(`recorder.commands.${name}`, { lng: language })}</Text>
        </View>
      ))}
    </Card>
  );
}
