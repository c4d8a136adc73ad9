import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES } from '../theme/tones.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A notice that stays while its cause lasts. Each action holds the props of a Button. */
export function Banner({
  tone = 'neutral',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  secondaryAction,
  children,
}) {
  const { color, fill, border } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={clsx('flex-row gap-3 rounded-control border px-4 py-3', fill, border)}
    >
      <View className="pt-0.5">
        <Icon icon={icon} color={color} size={20} />
      </View>
      <View className="flex-1 justify-center gap-0.5">
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
        {children}
        {action && (
          <View className="-mb-3 -ml-3 -mt-1 flex-row flex-wrap">
            <Button variant="plain" size="small" className="max-w-full" {...action} />
            {secondaryAction && (
              <Button variant="plain" size="small" className="max-w-full" {...secondaryAction} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
