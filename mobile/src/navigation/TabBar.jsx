import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon.jsx';
import { Text } from '../components/Text.jsx';
import { TABS } from './tabs.js';

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();

  function selectTab(index) {
    const route = state.routes[index];
    // The active tab's stack handles this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="mx-3 mb-2 flex-row rounded-bar border border-border bg-tab-bar px-1"
    >
      {TABS.map(({ name, labelKey, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => selectTab(index)}
            className="flex-1 items-center py-2 active:opacity-60"
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-2xl',
                isSelected ? 'bg-accent/20' : 'bg-tab-bar',
              )}
            >
              <Icon icon={icon} color={color} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.05}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
