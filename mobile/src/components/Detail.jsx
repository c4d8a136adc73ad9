import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A caption behind a small icon, such as a card's location or date. */
export function Detail({ icon, text, color = 'muted', numberOfLines = 2 }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="caption" color={color} numberOfLines={numberOfLines} className="shrink">
        {text}
      </Text>
    </View>
  );
}
