import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Text } from '../../components/Text.jsx';
import { useTheme } from '../../theme/useTheme.js';
import { ExportDrawing, ProjectDrawing, RecordDrawing, ReviewDrawing } from './TourDrawings.jsx';

const DRAWINGS = {
  project: ProjectDrawing,
  record: RecordDrawing,
  review: ReviewDrawing,
  export: ExportDrawing,
};
const DRAWING_HEIGHT_RATIO = 0.34;

export const TOUR_STEPS = Object.keys(DRAWINGS);

export function TourCard({ step }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const Drawing = DRAWINGS[step];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-3 px-6 py-2"
    >
      <View aria-hidden className="w-full">
        <Svg width="100%" height={height * DRAWING_HEIGHT_RATIO} viewBox="0 0 320 270">
          <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
            <Drawing colors={colors} />
          </G>
        </Svg>
      </View>
      <Text variant="title" role="heading" className="text-center">
        <Trans
          t={t}
          i18nKey={`tour.${step}.title`}
          components={{ accent: <Text variant="title" color="accentText" /> }}
        />
      </Text>
      <Text color="muted" className="min-h-20 max-w-sm text-center">
        {t(`tour.${step}.message`)}
      </Text>
    </ScrollView>
  );
}
