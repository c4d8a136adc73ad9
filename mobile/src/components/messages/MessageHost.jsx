import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TONES } from '../../theme/tones.js';
import { useFloatingShadow } from '../../theme/useFloatingShadow.js';
import { Button } from '../Button.jsx';
import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';
import { Text } from '../Text.jsx';
import { MessageActionsContext, MessageStateContext } from './contexts.js';

function Message({ message: { tone, text, action }, onDismiss }) {
  const { t } = useTranslation();
  const shadow = useFloatingShadow();
  const { color, fill, border, icon } = TONES[tone];

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View
      testID={`message-${tone}`}
      style={shadow}
      className={clsx('flex-row items-center rounded-control border pl-4', fill, border)}
    >
      <Icon icon={icon} color={color} size={20} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-y-1 py-3.5">
        <Text role="alert" weight="medium" className="shrink pl-3">
          {text}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            className="-my-3"
            onPress={runAction}
          />
        )}
      </View>
      <IconButton icon={X} color="muted" label={t('common.dismiss')} onPress={onDismiss} />
    </View>
  );
}

export function MessageHost() {
  const hostId = useId();
  const { registerHost, removeMessage } = useContext(MessageActionsContext);
  const { visibleMessages, activeHostId } = useContext(MessageStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (hostId !== activeHostId || visibleMessages.length === 0) return null;
  return (
    <View className="mx-4 mb-3 gap-2">
      {visibleMessages.map((message) => (
        <Message key={message.id} message={message} onDismiss={() => removeMessage(message.id)} />
      ))}
    </View>
  );
}
