import EarOff from 'lucide-react-native/icons/ear-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton.jsx';
import { formatDuration } from '../../../i18n/dates.js';
import { SourceButton } from '../SourceButton.jsx';
import { useDocument } from './documentContext.js';
import { LineLabel } from './LineLabel.jsx';

export function UnclearSegmentRow({ id, startSec }) {
  const { t } = useTranslation();
  const { openSegment } = useDocument();
  return (
    <View className="rounded-card border border-dashed border-outline px-4 py-0.5">
      <LineLabel
        icon={EarOff}
        color="warning"
        label={t('minutes.unclear.title', { time: formatDuration(startSec) })}
      >
        <SourceButton segmentIds={[id]} />
        <IconButton
          icon={PenLine}
          color="muted"
          label={t('minutes.unclear.action')}
          onPress={() => openSegment(id)}
        />
      </LineLabel>
    </View>
  );
}
