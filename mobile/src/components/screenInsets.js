import { createContext, useContext } from 'react';

const EDGE_PADDING = 16;

/** The height of the tab bar and recording bar that float over the current screen. */
export const BottomBarHeightContext = createContext(0);

/** `bottomInset` is the safe area with those bars. `footerHeight` is the screen's own overlay. */
export const ScreenInsetsContext = createContext({ bottomInset: 0, footerHeight: 0 });

/** Returns the props that keep a KeyboardAwareScrollView's content clear of those overlays. */
export function useScrollProps(gap = EDGE_PADDING) {
  const { bottomInset, footerHeight } = useContext(ScreenInsetsContext);
  return {
    bottomOffset: footerHeight + 3 * EDGE_PADDING,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingTop: EDGE_PADDING / 2,
      paddingHorizontal: EDGE_PADDING,
      paddingBottom: bottomInset + footerHeight + EDGE_PADDING,
    },
  };
}
