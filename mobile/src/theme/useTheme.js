import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export const THEMES = {
  dark: { colorScheme: 'dark', colors: palettes.dark },
  daylight: { colorScheme: 'light', colors: palettes.daylight },
};

export const ThemeContext = createContext(THEMES.dark);

/** Returns `{ colors, colorScheme }`, for props that take no class name. */
export function useTheme() {
  return useContext(ThemeContext);
}
