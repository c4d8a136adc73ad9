import { View } from 'react-native';
import { clampNumber } from '../core/clampNumber.js';

/** `progress` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ label, progress }) {
  const percent = Math.round(clampNumber(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 self-stretch overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-accent-text" style={{ width: `${percent}%` }} />
    </View>
  );
}
