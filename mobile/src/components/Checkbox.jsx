import { clsx } from 'clsx';
import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import { Pressable, View } from 'react-native';
import { useDevice } from '../store/deviceContext.js';
import { useTheme } from '../theme/useTheme.js';
import { MAX_CONTROL_TEXT_SCALE, Text } from './Text.jsx';

const BOX_STYLE = { width: 26, height: 26, borderRadius: 8 };

/** Gives expo-checkbox a label, and a touch target that works with gloves. */
export function Checkbox({
  label,
  description,
  isLabelHidden = false,
  value,
  onValueChange,
  disabled = false,
}) {
  const { colors } = useTheme();
  const { haptics } = useDevice();

  function toggleValue() {
    haptics.playSelection();
    onValueChange(!value);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={[label, description].filter(Boolean).join(', ')}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      className={clsx(
        'min-h-12 min-w-12 flex-row items-center justify-center gap-3 py-1 active:opacity-60',
        disabled && 'opacity-40',
      )}
    >
      <View aria-hidden pointerEvents="none">
        <ExpoCheckbox
          value={value}
          color={value ? colors.checked : colors.outline}
          style={BOX_STYLE}
        />
      </View>
      {!isLabelHidden && (
        <View className="flex-1">
          <Text maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
              {description}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}
