import { joinParts } from '@chalkline/domain/text';
import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.jsx';
import { IconBadge } from '../../components/IconBadge.jsx';
import {
  getMinutesName,
  getMinutesTitle,
  getMinutesTypeIcon,
} from '../../components/minutesLabels.js';
import { MinutesStatusPill } from '../../components/MinutesStatusPill.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { selectRecordingMinutesId } from '../../store/recorderSlice.js';

function StatusPill({ minutes: { status, issueNumber }, isRecording }) {
  const { t } = useTranslation();
  if (isRecording) return <Pill tone="accent" icon={Mic} label={t('projects.detail.recording')} />;
  if (status !== 'ready' || issueNumber === null) return <MinutesStatusPill status={status} />;
  return <Pill tone="accent" icon={Send} label={t('projects.detail.issue', { issueNumber })} />;
}

export const MinutesCard = memo(function MinutesCard({ minutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatters();
  const { id: minutesId, projectId, type, heldAt, timeZone } = minutes;
  const isRecording = useSelector(selectRecordingMinutesId) === minutesId;
  // Without a title, the first line already names the type.
  const facts = [
    minutes.title.trim() && getMinutesName(minutes, t),
    formatDateTime(heldAt, timeZone),
  ];

  function openMinutes() {
    if (isRecording) navigation.navigate('Recorder', { projectId, type });
    else navigation.navigate('MinutesEditor', { minutesId });
  }

  return (
    <Card
      isHighlighted={isRecording}
      contentClassName="flex-row items-start gap-3 p-4"
      onPress={openMinutes}
    >
      <IconBadge icon={getMinutesTypeIcon(type)} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="label" numberOfLines={3}>
            {getMinutesTitle(minutes, t)}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts(...facts)}
          </Text>
        </View>
        <View>
          <StatusPill minutes={minutes} isRecording={isRecording} />
        </View>
      </View>
    </Card>
  );
});
