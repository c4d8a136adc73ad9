import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { clampNumber } from '../../../core/clampNumber.js';
import { formatDuration } from '../../../i18n/dates.js';
import { useTheme } from '../../../theme/useTheme.js';

const HEIGHT = 48;
const MAX_BAR_HEIGHT = 36;
const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const ACCESSIBILITY_STEPS_SEC = { increment: 15, decrement: -15 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_SEC).map((name) => ({ name }));

const drawBar = (offsetX, barHeight) => `M${offsetX} ${(HEIGHT - barHeight) / 2}v${barHeight}`;

/** Returns SVG path data for each bar that fits into `width`. `levels` run from 0 to 100. */
function drawBars(levels, width) {
  const barCount = Math.floor(width / BAR_PITCH);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const level = levels[Math.floor((barIndex / barCount) * levels.length)] ?? 0;
    return drawBar((barIndex + 0.5) * BAR_PITCH, Math.max((level / 100) * MAX_BAR_HEIGHT, 1));
  });
}

/** A tap or a horizontal drag seeks. An amber line stands where the recording was interrupted. */
export function Waveform({ levels, gaps, positionSec, durationSec, onSeek }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [dragPositionSec, setDragPositionSec] = useState(null);
  const bars = useMemo(() => drawBars(levels, width), [levels, width]);

  const getFraction = (offsetSec) => (durationSec > 0 ? offsetSec / durationSec : 0);
  const clampPosition = (offsetSec) => clampNumber(offsetSec, 0, durationSec);
  const getTouchPosition = (event) => clampPosition((event.x / width) * durationSec);
  const seekToTouch = (event) => onSeek(getTouchPosition(event));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .failOffsetY([-12, 12])
      .onUpdate((event) => setDragPositionSec(getTouchPosition(event)))
      .onEnd(seekToTouch)
      .onFinalize(() => setDragPositionSec(null)),
    Gesture.Tap().runOnJS(true).maxDistance(12).onEnd(seekToTouch),
  );

  const playedCount = Math.round(getFraction(dragPositionSec ?? positionSec) * bars.length);
  const layers = {
    outline: bars.slice(playedCount),
    accentText: bars.slice(0, playedCount),
    warning: gaps.map(({ offsetSec }) =>
      drawBar(getFraction(offsetSec) * width, HEIGHT - BAR_WIDTH),
    ),
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('minutes.player.position')}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(clampPosition(positionSec + ACCESSIBILITY_STEPS_SEC[nativeEvent.actionName]))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="h-12 flex-1"
      >
        <Svg width="100%" height={HEIGHT}>
          {Object.entries(layers).map(([color, paths]) => (
            <Path
              key={color}
              d={paths.join('')}
              stroke={colors[color]}
              strokeWidth={BAR_WIDTH}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
