import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme.js';
import { Card } from './Card.jsx';

const SWEEP_DURATION_MS = 1400;

/** A band in the token `color` that passes over its parent. */
function Sweep({ color }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const position = useSharedValue(-1);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));

  useEffect(() => {
    position.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
  }, [position]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <LinearGradient
        colors={[`${colors[color]}00`, `${colors[color]}CC`, `${colors[color]}00`]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

function CardPlaceholder() {
  return (
    <Card contentClassName="gap-3 p-4">
      <View className="h-5 w-2/3 rounded-full bg-subtle" />
      <View className="h-3.5 w-1/2 rounded-full bg-subtle" />
      <View className="h-6 w-24 rounded-full bg-subtle" />
      <Sweep color="card" />
    </Card>
  );
}

function FieldPlaceholder() {
  return (
    <View className="gap-2 overflow-hidden py-1">
      <View className="h-3.5 w-24 rounded-full bg-subtle" />
      <View className="h-12 rounded-control border border-border bg-input" />
      <Sweep color="background" />
    </View>
  );
}

function PagePlaceholder() {
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-card">
      <Sweep color="subtle" />
    </View>
  );
}

const SHAPES = {
  card: { Placeholder: CardPlaceholder, placeholderCount: 1 },
  list: { Placeholder: CardPlaceholder, placeholderCount: 3 },
  form: { Placeholder: FieldPlaceholder, placeholderCount: 4 },
  page: { Placeholder: PagePlaceholder, placeholderCount: 1, className: 'flex-1' },
};

/** Outlines content that is loading, in the `shape` that it will have. */
export function Shimmer({ shape = 'list' }) {
  const { t } = useTranslation();
  const { Placeholder, placeholderCount, className = 'gap-3' } = SHAPES[shape];
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      className={className}
    >
      {Array.from({ length: placeholderCount }, (_, index) => (
        <Placeholder key={index} />
      ))}
    </View>
  );
}
