import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES } from '../theme/tones.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

export function Pill({ label, tone = 'neutral', icon }) {
  const { color, fill } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 self-start rounded-full px-3 py-1',
        fill,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
