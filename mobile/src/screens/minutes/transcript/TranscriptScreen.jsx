import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../../components/Button.jsx';
import { List } from '../../../components/List.jsx';
import { getMinutesTitle } from '../../../components/minutesLabels.js';
import { Screen } from '../../../components/Screen.jsx';
import { SearchBox } from '../../../components/SearchBox.jsx';
import { Text } from '../../../components/Text.jsx';
import { SELECT_DATA, useRecord } from '../../../store/recordHooks.js';
import { useListTranscriptQuery } from '../../../store/transcript.js';
import { usePlayback } from '../playback/playbackContext.js';
import { PlaybackProvider } from '../playback/PlaybackProvider.jsx';
import { Player } from '../playback/Player.jsx';
import { useSpeakerText } from '../useSpeakerText.js';
import { SegmentRow } from './SegmentRow.jsx';
import { SegmentSheet } from './SegmentSheet.jsx';
import { useVisibleSegments } from './useVisibleSegments.js';

const NO_SEGMENTS = [];

function Transcript({ minutesId, segmentId }) {
  const { t } = useTranslation();
  const minutes = useRecord('minutes', minutesId);
  const playback = usePlayback();
  const resolveSpeakers = useSpeakerText(minutesId);
  const transcriptQuery = useListTranscriptQuery(minutesId, SELECT_DATA);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const segments = transcriptQuery.data ?? NO_SEGMENTS;
  const { visibleSegments, searchWords, isSearching, hasEarlierSegments, showEarlierSegments } =
    useVisibleSegments({ segments, segmentId, searchText, resolveSpeakers });

  const renderSegment = ({ item: segment }) => (
    <SegmentRow
      segment={segment}
      speakerName={resolveSpeakers(segment.speakerLabel)}
      searchWords={searchWords}
      isHighlighted={segment.id === segmentId}
      onSelect={setSelectedId}
    />
  );
  const header = hasEarlierSegments ? (
    <Button
      variant="plain"
      size="small"
      icon={ArrowUp}
      label={t('minutes.transcript.showEarlier')}
      onPress={showEarlierSegments}
    />
  ) : (
    <Text variant="caption" color="muted" aria-live="polite">
      {isSearching
        ? t('minutes.transcript.matches', { count: visibleSegments.length })
        : t('minutes.transcript.hint')}
    </Text>
  );
  const emptyKey = isSearching ? 'minutes.transcript.noMatches' : 'minutes.transcript.empty';

  return (
    <Screen
      title={t('minutes.transcript.title')}
      subtitle={minutes && getMinutesTitle(minutes, t)}
      layout="list"
      footer={playback && segments.length > 0 && !isKeyboardVisible && <Player />}
    >
      {segments.length > 0 && (
        <View className="px-4 py-2">
          <SearchBox
            label={t('minutes.transcript.search')}
            value={searchText}
            onValueChange={setSearchText}
          />
        </View>
      )}
      <List
        query={transcriptQuery}
        data={visibleSegments}
        renderItem={renderSegment}
        header={visibleSegments.length > 0 && header}
        empty={{
          icon: isSearching ? SearchX : ScrollText,
          title: t(`${emptyKey}.title`),
          message: t(`${emptyKey}.message`),
        }}
      />
      <SegmentSheet segmentId={selectedId} onClose={() => setSelectedId(null)} />
    </Screen>
  );
}

export function TranscriptScreen({ route }) {
  const { minutesId, segmentId } = route.params;
  return (
    <PlaybackProvider key={minutesId} minutesId={minutesId}>
      <Transcript key={segmentId} minutesId={minutesId} segmentId={segmentId} />
    </PlaybackProvider>
  );
}
