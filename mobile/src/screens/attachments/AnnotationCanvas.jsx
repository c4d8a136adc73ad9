import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AnnotatedPicture } from './AnnotatedPicture.jsx';
import { clampFraction } from './geometry.js';
import { usePicture } from './usePicture.js';

// A shorter drag is an accidental touch.
const MIN_DRAG_DISTANCE = 16;

/** Shows `attachment` at `size`, and calls `onDraw(annotation)` with a `shape` for each drag. */
export function AnnotationCanvas({ attachment, size, shape, onDraw }) {
  const { t } = useTranslation();
  const { uri } = usePicture(attachment);
  const [draft, setDraft] = useState(null);
  const startRef = useRef(null);

  const createAnnotation = ({ x, y }) => ({
    shape,
    startX: clampFraction(startRef.current.x / size.width),
    startY: clampFraction(startRef.current.y / size.height),
    endX: clampFraction(x / size.width),
    endY: clampFraction(y / size.height),
  });

  const gesture = Gesture.Pan()
    .withTestId('annotation')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      startRef.current = { x, y };
    })
    .onUpdate((event) => setDraft(createAnnotation(event)))
    .onEnd((event, isComplete) => {
      const distance = Math.hypot(event.x - startRef.current.x, event.y - startRef.current.y);
      if (isComplete && distance >= MIN_DRAG_DISTANCE) onDraw(createAnnotation(event));
    })
    .onFinalize(() => setDraft(null));

  const annotations = draft ? [...attachment.annotations, draft] : attachment.annotations;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={attachment.caption || t(`attachments.kinds.${attachment.kind}`)}
        collapsable={false}
        style={size}
      >
        {uri && <AnnotatedPicture attachment={{ ...attachment, annotations }} uri={uri} />}
      </View>
    </GestureDetector>
  );
}
