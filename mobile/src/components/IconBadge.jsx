import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES } from '../theme/tones.js';
import { Icon } from './Icon.jsx';

export function IconBadge({ icon, tone = 'accent' }) {
  return (
    <View className={clsx('h-10 w-10 items-center justify-center rounded-xl', TONES[tone].fill)}>
      <Icon icon={icon} color={TONES[tone].color} size={20} />
    </View>
  );
}
