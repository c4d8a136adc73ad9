import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from './IconButton.jsx';
import { MessageHost } from './messages/MessageHost.jsx';
import { Text } from './Text.jsx';

const ENTER_OFFSET = 160;
const CLOSE_DRAG_DISTANCE = 80;
const FADE_OUT_MS = 400;
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Slides the panel in, and lets a downward drag close it. */
function usePanelMotion(onClose) {
  const offset = useSharedValue(ENTER_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      // The owner may keep the sheet open, so the panel returns after the fade-out would have ended.
      const delayMs = translationY > CLOSE_DRAG_DISTANCE ? FADE_OUT_MS : 0;
      offset.set(withDelay(delayMs, withTiming(0, TIMING)));
    });
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, motionStyle };
}

/** The content of a BottomSheet. Modal unmounts it once the native dismissal has finished. */
export function SheetPanel({
  title,
  footer,
  isScrollable = true,
  isClosing,
  onClose,
  onClosed,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = usePanelMotion(onClose);

  const handleUnmount = useLatestCallback(() => onClosed?.());
  useEffect(() => handleUnmount, [handleUnmount]);

  return (
    <View
      className="flex-1"
      pointerEvents={isClosing ? 'none' : 'auto'}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim/60"
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <View
          className="w-full max-w-content flex-1 justify-end self-center"
          style={{ paddingTop: insets.top + 16 }}
          pointerEvents="box-none"
        >
          <MessageHost />
          <Animated.View style={[{ flexShrink: 1 }, motionStyle]}>
            <View
              className="shrink rounded-t-sheet bg-sheet"
              style={{ paddingBottom: insets.bottom }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="pb-1 pt-2">
                  <View className="h-1 w-10 self-center rounded-full bg-outline" />
                  <View className="flex-row items-center gap-2 pl-4 pr-1">
                    <Text
                      variant="heading"
                      role="heading"
                      numberOfLines={3}
                      className="flex-1 py-2"
                    >
                      {title}
                    </Text>
                    <IconButton
                      icon={X}
                      color="muted"
                      label={t('common.close')}
                      onPress={onClose}
                    />
                  </View>
                </View>
              </GestureDetector>
              {isScrollable ? (
                <ScrollView
                  contentContainerClassName="gap-4 px-4 pb-4"
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                >
                  {children}
                </ScrollView>
              ) : (
                children
              )}
              {footer && <View className="gap-2 px-4 pb-4 pt-1">{footer}</View>}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
