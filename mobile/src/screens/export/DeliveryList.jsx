import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Detail } from '../../components/Detail.jsx';
import { Text } from '../../components/Text.jsx';

// The states that need the user's attention come first.
const STATE_STYLES = {
  refused: { icon: CircleX, color: 'danger' },
  waiting: { icon: Clock, color: 'warning' },
  accepted: { icon: CircleCheck, color: 'success' },
};

function Recipient({ delivery: { recipient, isSenderCopy, state, serverReply } }) {
  const { t } = useTranslation();
  return (
    <View className="pl-[22px]">
      <Text variant="caption" weight="medium">
        {isSenderCopy ? t('export.versions.senderCopy', { recipient }) : recipient}
      </Text>
      {state !== 'accepted' && Boolean(serverReply) && (
        <Text variant="caption" color="muted" selectable>
          {serverReply}
        </Text>
      )}
    </View>
  );
}

/** Lists the recipients under the state of their mail. */
export function DeliveryList({ deliveries }) {
  const { t } = useTranslation();

  return Object.entries(STATE_STYLES).map(([state, style]) => {
    const stateDeliveries = deliveries.filter((delivery) => delivery.state === state);
    if (stateDeliveries.length === 0) return null;
    return (
      <View key={state} accessible className="gap-1">
        <Detail {...style} text={t(`export.versions.states.${state}`)} />
        {stateDeliveries.map((delivery) => (
          <Recipient key={delivery.recipient} delivery={delivery} />
        ))}
      </View>
    );
  });
}
