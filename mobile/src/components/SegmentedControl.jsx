import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { FieldFrame } from './FieldFrame.jsx';
import { MAX_CONTROL_TEXT_SCALE, Text } from './Text.jsx';

/** A choice among a few `options`, each `{ value, label }`. They wrap where they do not fit. */
export function SegmentedControl({ label, options, value, onValueChange, ...frameProps }) {
  return (
    <FieldFrame label={label} {...frameProps}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap rounded-control border border-border bg-input"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onValueChange(option.value)}
              className={clsx(
                'min-h-12 max-w-full grow items-center justify-center rounded-control border px-1.5 py-2 active:opacity-70',
                isSelected ? 'border-accent-text bg-highlight' : 'border-transparent',
              )}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
                color={isSelected ? 'accentText' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
