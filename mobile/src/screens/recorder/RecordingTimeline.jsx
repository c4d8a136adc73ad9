import { clsx } from 'clsx';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill.jsx';
import { formatDuration } from '../../i18n/dates.js';
import { useListRecordsQuery } from '../../store/records.js';

/** Lists the recording's `gaps` and its "mark this" taps. */
export function RecordingTimeline({ minutesId, gaps, className }) {
  const { t } = useTranslation();
  const { data: markers = [] } = useListRecordsQuery({
    entityName: 'marker',
    where: { minutesId },
  });
  if (gaps.length === 0 && markers.length === 0) return null;

  const getGapLabel = ({ offsetSec, durationSec }) =>
    t('recorder.gap', { time: formatDuration(offsetSec), duration: formatDuration(durationSec) });
  return (
    <View aria-live="polite" className={clsx('flex-row flex-wrap gap-2', className)}>
      {gaps.map((gap) => (
        <Pill key={gap.offsetSec} tone="warning" icon={MicOff} label={getGapLabel(gap)} />
      ))}
      {markers.map(({ id, offsetSec }) => (
        <Pill
          key={id}
          tone="accent"
          icon={Bookmark}
          label={t('recorder.marker', { time: formatDuration(offsetSec) })}
        />
      ))}
    </View>
  );
}
