import { View } from 'react-native';
import { Text } from '../../components/Text.jsx';

export function StepHeading({ title, children }) {
  return (
    <View className="gap-1 pb-1">
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
