import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame.jsx';
import { TextInput } from './TextInput.jsx';

function getBorderClass({ error, warning, isFocused }) {
  if (error) return 'border-danger';
  if (warning) return 'border-warning';
  return isFocused ? 'border-accent-text' : 'border-outline';
}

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
          'flex-row items-center rounded-control border bg-input',
          getBorderClass({ error, warning, isFocused }),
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
          className="min-h-12 flex-1 px-4 py-3.5"
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
