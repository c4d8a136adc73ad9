import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconBadge } from '../../../components/IconBadge.jsx';
import { useDevice } from '../../../store/deviceContext.js';

const SWIPE_THRESHOLD = 80;

function renderHint(icon, tone) {
  return (
    <View aria-hidden className="w-24 items-center justify-center">
      <IconBadge icon={icon} tone={tone} />
    </View>
  );
}

/** A swipe to the right accepts, and one to the left dismisses. */
export function SwipeableSuggestion({ onAccept, onDismiss, children }) {
  const { haptics } = useDevice();
  const swipeableRef = useRef(null);

  async function handleSwipe(direction) {
    haptics.playSelection();
    const { error } = await (direction === 'right' ? onAccept() : onDismiss());
    if (error) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={{ overflow: 'visible' }}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      renderLeftActions={() => renderHint(Check, 'success')}
      renderRightActions={() => renderHint(X, 'neutral')}
      onSwipeableWillOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}
