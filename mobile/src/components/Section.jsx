import { View } from 'react-native';
import { Text } from './Text.jsx';

export function Section({ title, trailing, children }) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
