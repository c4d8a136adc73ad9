import { LinearGradient } from 'expo-linear-gradient';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon.jsx';
import { clampNumber } from '../../core/clampNumber.js';
import { selectInputLevel } from '../../store/recorderSlice.js';
import { useTheme } from '../../theme/useTheme.js';

const MIN_SIZE = 140;
const MAX_SIZE = 280;
// The header, the timer and the controls take this much of the window's height.
const RESERVED_HEIGHT = 410;
const CORE_SCALE = 0.48;
const LEVEL_ANIMATION_MS = 200;
// Scales are fractions of the orb's size, in silence and at the full level.
const RINGS = [
  { minScale: 0.8, maxScale: 1, opacity: 0.25 },
  { minScale: 0.69, maxScale: 0.84, opacity: 0.45 },
  { minScale: 0.58, maxScale: 0.67, opacity: 0.75 },
];

// Only the state "recording" has the accent fill, which makes it visible from a distance.
const CORES = {
  ready: { icon: Mic, iconColor: 'accentText', gradient: ['highlight', 'highlight'] },
  recording: { icon: Mic, iconColor: 'onAccent', gradient: ['accent', 'accentDeep'] },
  off: { icon: MicOff, iconColor: 'muted', gradient: ['subtle', 'border'] },
};

const getCircleStyle = (size) => ({ width: size, height: size, borderRadius: size / 2 });

function LevelRing({ animatedLevel, isOff, size, minScale, maxScale, opacity }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + (maxScale - minScale) * animatedLevel.value }],
  }));
  const ringStyle = {
    position: 'absolute',
    opacity,
    borderWidth: 2,
    borderColor: isOff ? colors.outline : colors.accentText,
    backgroundColor: isOff ? colors.card : colors.highlight,
  };
  return <Animated.View style={[getCircleStyle(size), ringStyle, animatedStyle]} />;
}

/** The level meter: its rings widen with the microphone's level. */
export function MicrophoneOrb({ state }) {
  const { icon, iconColor, gradient } = CORES[state];
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const level = useSelector(selectInputLevel);
  const animatedLevel = useSharedValue(0);
  const size = clampNumber(height - RESERVED_HEIGHT, MIN_SIZE, MAX_SIZE);
  const coreSize = size * CORE_SCALE;

  useEffect(() => {
    animatedLevel.value = withTiming(level, { duration: LEVEL_ANIMATION_MS });
  }, [animatedLevel, level]);

  return (
    <View
      accessible
      role="meter"
      aria-label={t('recorder.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      {RINGS.map((ring) => (
        <LevelRing
          key={ring.maxScale}
          animatedLevel={animatedLevel}
          isOff={state === 'off'}
          size={size}
          {...ring}
        />
      ))}
      <LinearGradient
        colors={gradient.map((tokenName) => colors[tokenName])}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[getCircleStyle(coreSize), { alignItems: 'center', justifyContent: 'center' }]}
      >
        <Icon icon={icon} color={iconColor} size={coreSize * 0.4} />
      </LinearGradient>
    </View>
  );
}
