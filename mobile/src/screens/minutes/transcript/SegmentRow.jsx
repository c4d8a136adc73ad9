import { normalizeSearchText } from '@chalkline/domain/searchText';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { formatDuration } from '../../../i18n/dates.js';
import { SegmentPlayButton } from '../playback/SegmentPlayButton.jsx';

function highlightWords(text, searchWords) {
  if (searchWords.length === 0) return text;
  return text.split(/(\s+)/).map((word, wordIndex) => {
    const isMatch = searchWords.some((searchWord) =>
      normalizeSearchText(word).includes(searchWord),
    );
    return isMatch ? (
      <Text key={wordIndex} weight="bold" color="accentText">
        {word}
      </Text>
    ) : (
      word
    );
  });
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
          <Text variant="caption" weight="semibold" color="accentText">
            {speakerName}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {text ? (
          <Text>{highlightWords(text, searchWords)}</Text>
        ) : (
          <Text color="warning">{t('minutes.transcript.notUnderstood')}</Text>
        )}
      </Pressable>
      <SegmentPlayButton segment={segment} playsOnward />
    </View>
  );
});
