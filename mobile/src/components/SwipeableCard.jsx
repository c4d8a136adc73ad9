import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TONES } from '../theme/tones.js';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

function SwipeAction({ label, icon, tone = 'accent', onPress }) {
  const { color, fill } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        'ml-2 min-w-20 items-center justify-center gap-1 rounded-card px-3 active:opacity-70',
        fill,
      )}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

/**
 * A Card that reveals `actions`, each `{ label, icon, tone, onPress }`, on a swipe to the left.
 * Screen readers offer them as the card's accessibility actions.
 */
export function SwipeableCard({ actions, onPress, ...cardProps }) {
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction(label) {
    swipeableRef.current?.close();
    actions.find((action) => action.label === label)?.onPress();
  }

  // A tap on an open card only closes it, which Swipeable does.
  function handlePress() {
    if (!isOpen) onPress();
  }

  // Without `onPress` the card is no accessibility element, so the buttons stay exposed instead.
  const renderActions = () => (
    <View className="flex-row" aria-hidden={Boolean(onPress) && !isOpen}>
      {actions.map((action) => (
        <SwipeAction key={action.label} {...action} onPress={() => runAction(action.label)} />
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={{ overflow: 'visible' }}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <Card
        onPress={onPress && handlePress}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
        {...cardProps}
      />
    </Swipeable>
  );
}
