import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.js';
import { Text } from './Text.jsx';

const DRAWING_HEIGHT_RATIO = 0.34;

/** A line drawing above a title, whose text at `titleKey` marks one word with <accent>. */
export function IllustratedPage({ drawing: Drawing, titleKey, message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-3 px-6 py-2"
    >
      {/* The drawing shrinks where the text needs the room. */}
      <View
        aria-hidden
        className="min-h-20 w-full grow"
        style={{ maxHeight: height * DRAWING_HEIGHT_RATIO }}
      >
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} viewBox="0 0 320 270">
          <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
            <Drawing colors={colors} />
          </G>
        </Svg>
      </View>
      <Text variant="title" role="heading" className="text-center">
        <Trans
          t={t}
          i18nKey={titleKey}
          components={{ accent: <Text variant="title" color="accentText" /> }}
        />
      </Text>
      <Text color="muted" className="min-h-20 max-w-sm text-center">
        {message}
      </Text>
    </ScrollView>
  );
}
