import { formatPathData, SIGNATURE_SIZE } from '@chalkline/domain/signatures';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FieldFrame } from '../../../components/FieldFrame.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { SignatureDrawing } from './SignatureDrawing.jsx';

const PAD_STYLE = { aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height };

/** A pad to sign on. `value` is the list of strokes, in the coordinates of SIGNATURE_SIZE. */
export function SignatureField({ label, hint, error, value: strokes, onValueChange }) {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const [activeStroke, setActiveStroke] = useState(null);
  // Touch events arrive faster than renders, so the points are collected outside the state.
  const pointsRef = useRef([]);

  function addPoint({ x, y }) {
    pointsRef.current = [...pointsRef.current, { x: x * scale, y: y * scale }];
    setActiveStroke(pointsRef.current);
  }

  function finishStroke() {
    if (pointsRef.current.length > 0) onValueChange([...strokes, pointsRef.current]);
    pointsRef.current = [];
    setActiveStroke(null);
  }

  // Without a minimum distance, the pad takes the touch before the scroll view can.
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            style={PAD_STYLE}
            className="w-full overflow-hidden rounded-card border border-outline bg-paper"
            onLayout={(event) => setScale(SIGNATURE_SIZE.width / event.nativeEvent.layout.width)}
          >
            <View className="absolute inset-x-5 bottom-[22%] h-px bg-ink/30" />
            <View className="absolute inset-0">
              <SignatureDrawing
                pathData={formatPathData(activeStroke ? [...strokes, activeStroke] : strokes)}
              />
            </View>
          </View>
        </GestureDetector>
        {strokes.length > 0 && (
          <View className="absolute right-1 top-1">
            <IconButton
              icon={Eraser}
              color="ink"
              label={t('sections.pad.clear')}
              onPress={() => onValueChange([])}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
