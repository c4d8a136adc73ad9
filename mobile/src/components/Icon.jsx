import { View } from 'react-native';
import { useTheme } from '../theme/useTheme.js';

/** Draws the Lucide component `icon` in the token `color`. Screen readers skip it. */
export function Icon({ icon: LucideIcon, color = 'foreground', size = 22 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} />
    </View>
  );
}
