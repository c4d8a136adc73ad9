import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from './useTheme.js';

function createColorVariables(colors) {
  const entries = Object.entries(colors).map(([tokenName, hexColor]) => {
    const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
    return [`--color-${tokenName}`, channels.join(' ')];
  });
  return vars(Object.fromEntries(entries));
}

/** Defines the variables behind Tailwind's colour classes. Each window, such as a modal, has one. */
export function ThemeScope({ children }) {
  const { colors } = useTheme();
  const variables = useMemo(() => createColorVariables(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
