import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';

const STATE_STYLES = {
  waiting: { icon: Clock, color: 'warning' },
  accepted: { icon: CircleCheck, color: 'success' },
  refused: { icon: CircleX, color: 'danger' },
};

export function DeliveryRow({ delivery }) {
  const { t } = useTranslation();
  const { recipient, isSenderCopy, state, serverReply } = delivery;
  const { icon, color } = STATE_STYLES[state];
  return (
    <View accessible className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon icon={icon} color={color} size={20} />
      </View>
      <View className="flex-1">
        <Text>{isSenderCopy ? t('export.versions.senderCopy', { recipient }) : recipient}</Text>
        <Text variant="caption" weight="medium" color={color}>
          {t(`export.versions.states.${state}`)}
        </Text>
        {state !== 'accepted' && Boolean(serverReply) && (
          <Text variant="caption" color="muted" selectable>
            {serverReply}
          </Text>
        )}
      </View>
    </View>
  );
}
