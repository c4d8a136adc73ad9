import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A filter. `hasMenu` marks one that opens a sheet. Padding extends the touch target to 48 pt. */
export function Chip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  numberOfLines = 1,
  ...pressableProps
}) {
  const color = isSelected ? 'accentText' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      className="max-w-full py-1 active:opacity-70"
      {...pressableProps}
    >
      <View
        className={clsx(
          'min-h-10 flex-row items-center gap-1.5 rounded-full border px-4 py-1',
          isSelected ? 'border-accent-text bg-highlight' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={numberOfLines}
          className="shrink"
        >
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={16} />}
      </View>
    </Pressable>
  );
}
