import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

const NARROW_WINDOW_WIDTH = 360;

/** The first screen of a stack has a large title, and every other one a back button. */
export function ScreenHeader({ title, subtitle, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const isStackRoot = useNavigationState((state) => state.routes[0].key === routeKey);
  const titleVariant = useWindowDimensions().width <= NARROW_WINDOW_WIDTH ? 'label' : 'heading';

  return (
    <View
      className={clsx(
        'flex-row items-center pr-1',
        isStackRoot ? 'min-h-16 pl-4 pt-2' : 'min-h-14 py-1 pl-1',
      )}
    >
      {!isStackRoot && (
        <IconButton
          icon={Platform.OS === 'android' ? ArrowLeft : ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1">
        {Boolean(title) && (
          <Text
            variant={isStackRoot ? 'title' : titleVariant}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.25}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.25}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row items-center">{actions}</View>
    </View>
  );
}
