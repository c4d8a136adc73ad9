import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Spinner } from '../../../components/Spinner.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatDuration } from '../../../i18n/dates.js';
import { usePlayback, usePlaybackState } from './playbackContext.js';
import { Waveform } from './Waveform.jsx';

const RATES = [1, 1.5, 2];

/** `children` end the line that shows the time and the speed. */
export function Player({ children }) {
  const { t, i18n } = useTranslation();
  const { recording, playFrom, pausePlayback, setPosition, setRate } = usePlayback();
  const status = usePlaybackState((state) => state.status);
  const rate = usePlaybackState((state) => state.rate);
  const positionSec = usePlaybackState((state) => Math.floor(state.positionSec));
  const durationSec = recording.measuredDurationSec ?? recording.durationSec;
  const isPaused = status === 'paused';
  const rateLabel = `${rate.toLocaleString(i18n.language)}×`;

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="tinted"
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'minutes.player.play' : 'minutes.player.pause')}
          onPress={isPaused ? () => playFrom(positionSec) : pausePlayback}
        />
        <Waveform
          levels={recording.waveform}
          gaps={recording.gaps}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={isPaused ? setPosition : playFrom}
        />
        <Chip
          label={rateLabel}
          aria-label={t('minutes.player.rate')}
          aria-valuetext={rateLabel}
          onPress={() => setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length])}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2 pl-1">
          <Text variant="caption" color="muted" isTabular>
            {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
          </Text>
          {status === 'loading' && <Spinner />}
        </View>
        {children}
      </View>
    </View>
  );
}
