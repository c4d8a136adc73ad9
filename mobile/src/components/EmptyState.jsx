import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES } from '../theme/tones.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** `action` holds the props of a Button. */
export function EmptyState({ icon, tone = 'accent', title, message, action }) {
  const { color, fill, border } = TONES[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-3">
      {icon && (
        <View className="mb-4 flex-row items-center">
          <View className="h-3 w-3 rounded-full border-2 border-outline" />
          <View className="h-0.5 w-14 bg-border" />
          <View
            className={clsx(
              'h-20 w-20 items-center justify-center rounded-full border-2',
              fill,
              border,
            )}
          >
            <Icon icon={icon} color={color} size={34} />
          </View>
          <View className="h-0.5 w-14 bg-border" />
          <View className="h-3 w-3 rounded-full border-2 border-outline" />
        </View>
      )}
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" className="max-w-sm text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" className="mt-3 min-w-44" {...action} />}
    </View>
  );
}
