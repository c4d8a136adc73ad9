import { clsx } from 'clsx';
import { TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../theme/useTheme.js';

/** An input in the theme's font and colours, without a frame. */
export function TextInput({ className, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      className={clsx('min-w-0 font-regular text-field text-foreground outline-none', className)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={2}
      {...inputProps}
    />
  );
}
