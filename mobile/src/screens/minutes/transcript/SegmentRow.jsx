import { joinParts } from '@chalkline/domain/text';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { HighlightedText } from '../../../components/HighlightedText.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatDuration } from '../../../i18n/dates.js';
import { SegmentPlayButton } from '../playback/SegmentPlayButton.jsx';

const SPEAKER_COLORS = ['accentText', 'violet', 'lime', 'pink'];

function getSpeakerColor(speakerLabel) {
  const speakerIndex = Number(speakerLabel.replace(/\D/g, '')) - 1;
  return SPEAKER_COLORS.at(speakerIndex % SPEAKER_COLORS.length);
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  speakerName,
  searchWords,
  isHighlighted,
  onSelect,
}) {
  const { t } = useTranslation();
  const { id, startSec, text, recognizedText } = segment;
  const isCorrected = text !== '' && text !== recognizedText;
  const facts = [formatDuration(startSec), isCorrected && t('minutes.transcript.corrected')];
  return (
    <View
      className={clsx(
        '-mx-2 flex-row rounded-control',
        isHighlighted ? 'bg-highlight' : 'bg-background',
      )}
    >
      <Pressable
        role="button"
        onPress={() => onSelect(id)}
        className="flex-1 gap-0.5 px-2 py-1 active:opacity-60"
      >
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" weight="semibold" color={getSpeakerColor(segment.speakerLabel)}>
            {speakerName}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {joinParts(...facts)}
          </Text>
        </View>
        {text ? (
          <HighlightedText text={text} searchWords={searchWords} />
        ) : (
          <Text color="warning">{t('minutes.transcript.notUnderstood')}</Text>
        )}
      </Pressable>
      <SegmentPlayButton segment={segment} playsToEnd />
    </View>
  );
});
