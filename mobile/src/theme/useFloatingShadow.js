import { useTheme } from './useTheme.js';

/** Returns the style that sets a floating element off from the content under it. */
export function useFloatingShadow() {
  const { colors, colorScheme } = useTheme();
  const alpha = colorScheme === 'dark' ? 'B3' : '2E';
  return { boxShadow: `0 4px 16px ${colors.scrim}${alpha}` };
}
