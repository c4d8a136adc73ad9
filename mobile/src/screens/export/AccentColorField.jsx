import { ACCENT_COLORS, getAccentTextColor, parseColorCode } from '@chalkline/domain/pdf/design';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { TextField } from '../../components/TextField.jsx';

function Swatch({ label, color, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'h-12 w-12 rounded-full border-2 p-1 active:opacity-70',
        isSelected ? 'border-accent-text' : 'border-transparent',
      )}
    >
      <View
        className="flex-1 rounded-full border border-outline"
        style={{ backgroundColor: color }}
      />
    </Pressable>
  );
}

export function AccentColorField({ value, onValueChange }) {
  const { t } = useTranslation();
  const [typedCode, setTypedCode] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = value.toUpperCase();
  const isInvalid = typedCode !== null && !parseColorCode(typedCode);

  function selectColor(color) {
    setTypedCode(null);
    onValueChange(color);
  }

  function handleCodeChange(code) {
    setTypedCode(code);
    const color = parseColorCode(code);
    if (color) onValueChange(color);
  }

  return (
    <>
      <FieldFrame label={t('export.design.accentColor')}>
        <View
          role="radiogroup"
          aria-label={t('export.design.accentColor')}
          className="max-w-md flex-row flex-wrap justify-between"
        >
          {Object.entries(ACCENT_COLORS).map(([name, color]) => (
            <Swatch
              key={name}
              label={t(`export.design.colors.${name}`)}
              color={color}
              isSelected={color === accentColor}
              onPress={() => selectColor(color)}
            />
          ))}
        </View>
      </FieldFrame>
      <TextField
        label={t('export.design.colorCode')}
        value={typedCode ?? accentColor}
        onValueChange={handleCodeChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={isInvalid && !isFocused && t('export.design.invalidColor')}
        hint={getAccentTextColor(accentColor) !== accentColor && t('export.design.lightColor')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
