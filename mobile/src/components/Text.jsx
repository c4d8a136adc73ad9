import { clsx } from 'clsx';
import { Text as NativeText } from 'react-native';

// Large type grows less than body text, as it does in the system's own text styles.
const VARIANTS = {
  display: { size: 'text-display', weight: 'semibold', maxScale: 1.1 },
  title: { size: 'text-title', weight: 'bold', maxScale: 1.25 },
  subtitle: { size: 'text-subtitle', weight: 'bold', maxScale: 1.4 },
  heading: { size: 'text-heading', weight: 'semibold', maxScale: 1.7 },
  body: { size: 'text-body', weight: 'regular', maxScale: 2 },
  label: { size: 'text-body', weight: 'semibold', maxScale: 2 },
  caption: { size: 'text-caption', weight: 'regular', maxScale: 2 },
};

/** A control's label grows less than body text, so that pinned controls leave room for content. */
export const MAX_CONTROL_TEXT_SCALE = 1.6;

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLORS = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  onAccent: 'text-on-accent',
  danger: 'text-danger',
  onDanger: 'text-on-danger',
  success: 'text-success',
  warning: 'text-warning',
  violet: 'text-violet',
  lime: 'text-lime',
  pink: 'text-pink',
  paper: 'text-paper',
  ink: 'text-ink',
};

// NativeWind has no phone equivalent of Tailwind's class for tabular figures.
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  isTabular = variant === 'display',
  className,
  style,
  ...textProps
}) {
  const { size, weight: defaultWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={clsx(size, WEIGHTS[weight ?? defaultWeight], COLORS[color], className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
    />
  );
}
