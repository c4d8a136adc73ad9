import { View } from 'react-native';
import { Text } from '../../components/Text.jsx';

/** Shows the user's own `text` so that it can be copied. */
export function QuotedText({ label, text }) {
  return (
    <View className="gap-0.5 rounded-control bg-background px-3 py-2.5">
      <Text variant="caption" weight="semibold" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
