import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { MAX_CONTROL_TEXT_SCALE, Text } from './Text.jsx';

const VARIANTS = {
  primary: { surface: 'bg-accent', color: 'onAccent' },
  secondary: { surface: 'bg-subtle', color: 'foreground' },
  tinted: { surface: 'bg-highlight', color: 'accentText' },
  plain: { color: 'accentText' },
  danger: { surface: 'bg-danger', color: 'onDanger' },
  plainDanger: { color: 'danger' },
};

const SIZES = {
  small: 'min-h-12 px-3',
  medium: 'min-h-14 px-5',
  large: 'min-h-16 px-2',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isPill = false,
  isLoading = false,
  disabled = false,
  className,
  ...pressableProps
}) {
  // A faded accent fill would look like another colour.
  const { surface, color } =
    VARIANTS[disabled && VARIANTS[variant].surface ? 'secondary' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        isPill ? 'rounded-full' : 'rounded-control',
        SIZES[size],
        surface,
        disabled && 'opacity-50',
        className,
      )}
      {...pressableProps}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={20} />}
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        color={color}

        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
