import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.jsx';
import { Detail } from '../../components/Detail.jsx';
import {
  getMinutesTitle,
  getMinutesTypeIcon,
  getMinutesTypeName,
} from '../../components/minutesLabels.js';
import { MinutesStatusPill } from '../../components/MinutesStatusPill.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { selectRecordingMinutesId } from '../../store/recorderSlice.js';

export const MinutesCard = memo(function MinutesCard({ minutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatters();
  const { id: minutesId, projectId, type, heldAt, timeZone, status, issueNumber } = minutes;
  const isRecording = useSelector(selectRecordingMinutesId) === minutesId;

  function openMinutes() {
    if (isRecording) navigation.navigate('Recorder', { projectId, type });
    else navigation.navigate('MinutesEditor', { minutesId });
  }

  return (
    <Card isHighlighted={isRecording} onPress={openMinutes}>
      <View className="gap-1">
        <Text variant="label" numberOfLines={3}>
          {getMinutesTitle(minutes, t)}
        </Text>
        <Detail icon={CalendarDays} text={formatDateTime(heldAt, timeZone)} />
      </View>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Pill icon={getMinutesTypeIcon(type)} label={getMinutesTypeName(minutes, t)} />
        {isRecording ? (
          <Pill tone="accent" icon={Mic} label={t('projects.detail.recording')} />
        ) : (
          <MinutesStatusPill status={status} />
        )}
        {issueNumber !== null && (
          <Pill icon={Send} label={t('projects.detail.issue', { issueNumber })} />
        )}
      </View>
    </Card>
  );
});
