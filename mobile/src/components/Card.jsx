import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

/**
 * `leading` and `trailing` hold controls of their own. They lie outside the pressable area, which a
 * screen reader treats as one element.
 */
export function Card({
  isHighlighted = false,
  leading,
  trailing,
  onPress,
  className,
  contentClassName = 'gap-2 p-4',
  ...contentProps
}) {
  return (
    <View
      className={clsx(
        'flex-row overflow-hidden rounded-card border',
        isHighlighted ? 'border-accent-text bg-highlight' : 'border-border bg-card',
        className,
      )}
    >
      {leading && <View className="z-10 -mr-4 pl-1 pt-1">{leading}</View>}
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={clsx('flex-1 active:opacity-60', contentClassName)}
          {...contentProps}
        />
      ) : (
        <View className={clsx('flex-1', contentClassName)} {...contentProps} />
      )}
      {trailing && <View className="-ml-4 pr-1 pt-1">{trailing}</View>}
    </View>
  );
}
