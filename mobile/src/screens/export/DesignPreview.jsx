import { getAccentTextColor, getDefaultTexts, getDesign } from '@chalkline/domain/pdf/design';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text.jsx';
import { useGetFileQuery } from '../../store/files.js';

const LOGO_STYLE = { width: 110, height: 36 };
const PREVIEW_TEXT_STYLE = { fontSize: 11, lineHeight: 15 };

function Logo({ logoKey }) {
  const uri = useGetFileQuery(logoKey).currentData?.uri;
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      style={LOGO_STYLE}
      contentFit="contain"
      contentPosition="right"
    />
  );
}

function PreviewText({ children, ...textProps }) {
  if (!children) return null;
  return (
    <Text
      color="ink"
      style={PREVIEW_TEXT_STYLE}
      maxFontSizeMultiplier={1.3}
      numberOfLines={3}
      {...textProps}
    >
      {children}
    </Text>
  );
}

/** A sketch of the first page, which follows each change of `company` at once. */
export function DesignPreview({ company }) {
  const { t, i18n } = useTranslation();
  const labels = getLabels(i18n.language);
  const { companyName, logoKey, accentColor, footerText } = getDesign(company);

  return (
    <View
      accessible
      role="img"
      aria-label={t('export.design.preview')}
      className="w-full max-w-md gap-3 self-center border border-border bg-paper p-5"
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <PreviewText weight="semibold">{companyName}</PreviewText>
        </View>
        {logoKey && <Logo logoKey={logoKey} />}
      </View>
      <View className="border-b-2 pb-2" style={{ borderColor: accentColor }}>
        <Text
          variant="title"
          weight="regular"
          numberOfLines={2}
          style={{ color: getAccentTextColor(accentColor) }}
        >
          {getDefaultTexts(company, i18n.language).coverTitle}
        </Text>
      </View>
      <View className="gap-2 pl-12">
        <View className="h-1.5 bg-ink/10" />
        <View className="h-1.5 bg-ink/10" />
        <View className="mb-1 h-1.5 w-2/3 bg-ink/10" />
        <PreviewText>{company.approvalText}</PreviewText>
        <PreviewText>{company.authorLine}</PreviewText>
      </View>
      <View className="flex-row gap-3 border-t border-ink/20 pt-2">
        <View className="flex-1">
          <PreviewText>{footerText}</PreviewText>
        </View>
        <PreviewText weight="semibold">{labels.formatPageNumber(1, 1)}</PreviewText>
      </View>
    </View>
  );
}
