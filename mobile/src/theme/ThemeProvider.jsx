import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeScope } from './ThemeScope.jsx';
import { ThemeContext, THEMES } from './useTheme.js';

/** `preference` is "dark", "daylight" or "system". */
export function ThemeProvider({ preference, children }) {
  const systemTheme = useColorScheme() === 'light' ? THEMES.daylight : THEMES.dark;
  const theme = THEMES[preference] ?? systemTheme;

  // The keyboard and the native pickers follow the app's colour scheme.
  useEffect(() => {
    colorScheme.set(THEMES[preference]?.colorScheme ?? 'system');
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
