import { View } from 'react-native';
import { Text } from './Text.jsx';

/** The heading of a group of list rows. */
export function ListHeading({ title, caption }) {
  return (
    <View className="mt-1 flex-row items-baseline justify-between gap-3 px-1">
      <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}
