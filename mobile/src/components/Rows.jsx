import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.jsx';
import { IconBadge } from './IconBadge.jsx';
import { Text } from './Text.jsx';

/** Groups rows in one card, with a rule between them. */
export function RowGroup({ title, note, children }) {
  return (
    <View className="gap-2">
      {Boolean(title) && (
        <Text variant="caption" weight="semibold" color="muted" role="heading" className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card border border-border bg-card">
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
      </View>
      {Boolean(note) && (
        <Text variant="caption" color="muted" className="px-1">
          {note}
        </Text>
      )}
    </View>
  );
}

/**
 * With `onPress` the row ends in a chevron, unless `trailing` replaces it or is null. `value` and
 * `badge` share the label's line, or wrap below it.
 */
export function Row({
  label,
  description,
  value,
  badge,
  icon,
  tone = 'accent',
  disabled = false,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="muted" size={20} />,
  ...pressableProps
}) {
  const className = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';
  // The description stays legible, since it says why the row is disabled.
  const opacityClass = disabled ? 'opacity-40' : 'opacity-100';
  const content = (
    <>
      {icon && (
        <View className={opacityClass}>
          <IconBadge icon={icon} tone={tone} />
        </View>
      )}
      <View className="flex-1">
        <View
          className={clsx('flex-row flex-wrap items-center justify-between gap-x-3', opacityClass)}
        >
          <Text
            weight="medium"
            color={tone === 'danger' ? 'danger' : 'foreground'}
            className="shrink"
          >
            {label}
          </Text>
          {Boolean(value) && (
            <Text color="muted" className="shrink">
              {value}
            </Text>
          )}
          {badge}
        </View>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing && <View className={opacityClass}>{trailing}</View>}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={clsx(className, 'active:bg-subtle')}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

/** The whole row toggles the switch. */
export function SwitchRow({ label, description, icon, disabled, value, onValueChange }) {
  const { colors } = useTheme();
  const toggle = (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.paper}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      label={label}
      description={description}
      icon={icon}
      disabled={disabled}
      trailing={toggle}
      onPress={() => onValueChange(!value)}
    />
  );
}
