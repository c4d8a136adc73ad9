import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Icon } from './Icon.jsx';

const VARIANTS = {
  plain: { color: 'foreground' },
  secondary: { surface: 'bg-subtle', color: 'foreground' },
  tinted: { surface: 'bg-highlight', color: 'accentText' },
  primary: { surface: 'bg-accent', color: 'onAccent' },
};

const SIZES = {
  medium: { frame: 'h-12 w-12', iconSize: 24 },
  large: { frame: 'h-16 w-16', iconSize: 28 },
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'medium',
  color = VARIANTS[variant].color,
  disabled = false,
  className,
  ...pressableProps
}) {
  if (!label)
    throw new Error(`IconButton requires a label for screen readers, but label is ${label}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-60',
        SIZES[size].frame,
        VARIANTS[variant].surface,
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    >
      <Icon icon={icon} color={color} size={SIZES[size].iconSize} />
    </Pressable>
  );
}
