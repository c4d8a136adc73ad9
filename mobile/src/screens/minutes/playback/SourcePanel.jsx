import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatDuration } from '../../../i18n/dates.js';
import { useSpeakerText } from '../useSpeakerText.js';
import { usePlayback, usePlaybackState } from './playbackContext.js';

/** Shows the words behind a line. It is not modal, so the line can be corrected while it plays. */
export function SourcePanel({ source, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const { recording, playSegments, pausePlayback, closeSource } = usePlayback();
  const isPaused = usePlaybackState(({ status }) => status === 'paused');
  const { minutesId } = recording;
  const resolveSpeakers = useSpeakerText(minutesId);
  const [firstSegment] = source.segments;

  const renderSegment = ({ item: { speakerLabel, text } }) => (
    <Text color={text ? 'foreground' : 'warning'}>
      <Text weight="semibold" color="accentText">{`${resolveSpeakers(speakerLabel)}: `}</Text>
      {text || t('minutes.transcript.notUnderstood')}
    </Text>
  );
  return (
    <View className="rounded-card border border-accent-text bg-highlight">
      <View className="flex-row items-center p-1">
        <IconButton
          icon={isPaused ? Play : Pause}
          color="accentText"
          label={t(isPaused ? 'minutes.source.replay' : 'minutes.source.pause')}
          onPress={isPaused ? () => playSegments(source.segments) : pausePlayback}
        />
        <Text
          variant="caption"
          weight="semibold"
          color="muted"
          numberOfLines={1}
          className="flex-1"
        >
          {t('minutes.source.title', { time: formatDuration(firstSegment.startSec) })}
        </Text>
        <IconButton
          icon={ScrollText}
          color="muted"
          label={t('minutes.source.openTranscript')}
          onPress={() =>
            navigation.navigate('Transcript', { minutesId, segmentId: firstSegment.id })
          }
        />
        <IconButton
          icon={X}
          color="muted"
          label={t('minutes.source.close')}
          onPress={closeSource}
        />
      </View>
      <FlatList
        key={source.key}
        data={source.segments}
        renderItem={renderSegment}
        style={{ maxHeight: windowHeight * (isCompact ? 0.09 : 0.2) }}
        contentContainerClassName="gap-2 px-4 pb-3"
        keyboardShouldPersistTaps="always"
        persistentScrollbar
      />
    </View>
  );
}
