import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from './FieldFrame.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

/** A field that shows `text` and opens a picker. With `onClear`, its value can be removed. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  error,
  onPress,
  onClear,
  ...frameProps
}) {
  const { t } = useTranslation();
  const displayedText = text || placeholder || t('common.notSet');
  const canClear = Boolean(text && onClear);
  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-input',
          error ? 'border-danger' : 'border-outline',
        )}
      >
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={displayedText}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
        >
          {icon && <Icon icon={icon} color="accentText" size={20} />}
          <Text color={text ? 'foreground' : 'muted'} className="flex-1">
            {displayedText}
          </Text>
          {!canClear && <Icon icon={ChevronDown} color="muted" size={20} />}
        </Pressable>
        {canClear && (
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
