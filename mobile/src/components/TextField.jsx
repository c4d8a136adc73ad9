import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame.jsx';
import { TextInput } from './TextInput.jsx';

function getFrameClass({ error, warning, isFocused, isInline }) {
  if (error) return 'border-danger bg-input';
  if (warning) return 'border-warning bg-input';
  if (isFocused) return 'border-accent-text bg-input';
  return isInline ? 'border-transparent bg-input/0' : 'border-outline bg-input';
}

/** An `isInline` field reads as part of a document, and shows its frame only while it is edited. */
export function TextField({
  label,
  value,
  onValueChange,
  isLabelHidden,
  isOptional,
  error,
  warning,
  hint,
  trailing,
  multiline = false,
  isInline = false,
  onFocus,
  onBlur,
  className,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const frameProps = { label, isLabelHidden, isOptional, error, warning, hint, className };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame {...frameProps}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border',
          getFrameClass({ error, warning, isFocused, isInline }),
          isInline && '-mx-2',
        )}
      >
        <TextInput
          aria-label={label}
          value={value ?? ''}
          onChangeText={onValueChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          multiline={multiline}
          scrollEnabled={!multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={clsx('min-h-12 flex-1', isInline ? 'px-[7px] py-3' : 'px-4 py-3.5')}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
