import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';

/** The first line of a card: what kind of line it is, and its buttons as `children`. */
export function LineLabel({ icon, color, label, role, children }) {
  return (
    <View className="-mr-3 min-h-12 flex-row items-center">
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" weight="semibold" color={color} role={role} className="ml-2 flex-1">
        {label}
      </Text>
      {children}
    </View>
  );
}
