import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';

/** A toolbar's button. As in a tab bar, its label hardly grows with the text size. */
export function ToolButton({ label, icon, disabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-14 flex-1 items-center justify-center gap-1 rounded-control active:bg-subtle',
        disabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} />
      <Text
        variant="caption"
        weight="medium"

        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Pressable>
  );
}
