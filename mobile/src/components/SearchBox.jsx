import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { MAX_CONTROL_TEXT_SCALE } from './Text.jsx';
import { TextInput } from './TextInput.jsx';

export function SearchBox({ label, value, onValueChange, ...inputProps }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-control border bg-input pl-4',
        isFocused ? 'border-accent-text' : 'border-border',
      )}
    >
      <Icon icon={Search} color="muted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onValueChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        className="min-h-12 flex-1 px-3 py-2"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onValueChange('')}
        />
      )}
    </View>
  );
}
