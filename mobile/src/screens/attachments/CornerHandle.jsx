import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampFraction } from './geometry.js';

export const HANDLE_RADIUS = 24;
// What a screen reader offers in place of dragging, in points.
const ACTION_OFFSETS = { left: [-8, 0], right: [8, 0], up: [0, -8], down: [0, 8] };

/** Drags `corner`, a fraction of `size`. Its parent is `HANDLE_RADIUS` larger on every side. */
export function CornerHandle({ name, corner, size, onMove, onDragChange }) {
  const { t } = useTranslation();
  const startRef = useRef(corner);

  function moveCorner(start, offsetX, offsetY) {
    onMove({
      x: clampFraction(start.x + offsetX / size.width),
      y: clampFraction(start.y + offsetY / size.height),
    });
  }

  const gesture = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      startRef.current = corner;
      onDragChange(true);
    })
    .onUpdate((event) => moveCorner(startRef.current, event.translationX, event.translationY))
    .onFinalize(() => onDragChange(false));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t(`attachments.scan.corners.${name}`)}
        accessibilityActions={Object.keys(ACTION_OFFSETS).map((action) => ({
          name: action,
          label: t(`attachments.scan.move.${action}`),
        }))}
        onAccessibilityAction={(event) =>
          moveCorner(corner, ...ACTION_OFFSETS[event.nativeEvent.actionName])
        }
        className="absolute h-12 w-12 items-center justify-center"
        style={{ left: corner.x * size.width, top: corner.y * size.height }}
      >
        <View className="h-7 w-7 rounded-full border-2 border-accent-text bg-accent/40" />
      </View>
    </GestureDetector>
  );
}
