import { clsx } from 'clsx';
import { TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../theme/useTheme.js';

// Only "field" and "label" suit a single-line input, since the others set a line height.
const TEXT_VARIANTS = {
  field: 'font-regular text-field',
  label: 'font-semibold text-field',
  body: 'font-regular text-body',
  heading: 'font-semibold text-heading',
};

/** An input in the theme's font and colours, without a frame. */
export function TextInput({ textVariant = 'field', className, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      className={clsx(
        'min-w-0 text-foreground outline-none',
        TEXT_VARIANTS[textVariant],
        className,
      )}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={2}
      {...inputProps}
    />
  );
}
