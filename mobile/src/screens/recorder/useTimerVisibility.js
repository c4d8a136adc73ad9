import { useRef, useState } from 'react';

// The timer starts this far above the lower edge of its block, which ends with the pills.
const TIMER_OFFSET = 80;

/** Tracks whether the timer has scrolled under the header. `onLayout` belongs on the timer's block. */
export function useTimerVisibility() {
  const scrollRef = useRef(null);
  const timerTopRef = useRef(Infinity);
  const [isHidden, setIsHidden] = useState(false);

  return {
    isHidden,
    scrollRef,
    onLayout({ nativeEvent: { layout } }) {
      timerTopRef.current = layout.y + layout.height - TIMER_OFFSET;
    },
    onScroll: ({ nativeEvent }) => setIsHidden(nativeEvent.contentOffset.y > timerTopRef.current),
    scrollToTop: () => scrollRef.current?.scrollTo({ y: 0 }),
  };
}
