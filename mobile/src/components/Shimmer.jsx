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

function ShimmerCard() {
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
    <Card contentClassName="gap-3 p-4">
      <View className="h-5 w-2/3 rounded-full bg-subtle" />
      <View className="h-3.5 w-1/2 rounded-full bg-subtle" />
      <View className="h-6 w-24 rounded-full bg-subtle" />
      <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
        <LinearGradient
          colors={[`${colors.card}00`, `${colors.card}CC`, `${colors.card}00`]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </Card>
  );
}

/** Placeholder cards for content that is loading. */
export function Shimmer({ cardCount = 3 }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <ShimmerCard key={index} />
      ))}
    </View>
  );
}
