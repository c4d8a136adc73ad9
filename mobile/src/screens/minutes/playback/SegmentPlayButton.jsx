import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.jsx';
import { formatDuration } from '../../../i18n/dates.js';
import { usePlayback, usePlaybackState } from './playbackContext.js';

function PlayButton({ segment, playsToEnd }) {
  const { t } = useTranslation();
  const { playFrom, playSegments, pausePlayback } = usePlayback();
  const { startSec, endSec } = segment;
  const isPlaying = usePlaybackState(
    ({ status, positionSec }) =>
      status !== 'paused' && positionSec >= startSec && positionSec < endSec,
  );
  if (isPlaying)
    return (
      <IconButton
        icon={CirclePause}
        variant="tinted"
        label={t('minutes.source.pause')}
        onPress={pausePlayback}
      />
    );

  const label = playsToEnd
    ? t('minutes.transcript.playFrom', { time: formatDuration(startSec) })
    : t('minutes.source.replay');
  return (
    <IconButton
      icon={CirclePlay}
      color="accentText"
      label={label}
      onPress={() => (playsToEnd ? playFrom(startSec) : playSegments([segment]))}
    />
  );
}

/** Plays one segment, or with `playsToEnd` the recording from there on. */
export function SegmentPlayButton(props) {
  return usePlayback() ? <PlayButton {...props} /> : null;
}
