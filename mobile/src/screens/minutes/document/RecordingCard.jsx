import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { Detail } from '../../../components/Detail.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { useMinutesFields } from '../../../store/recordHooks.js';
import { RecordingTimeline } from '../../recorder/RecordingTimeline.jsx';
import { usePlayback } from '../playback/playbackContext.js';
import { Player } from '../playback/Player.jsx';

function RecordingFacts({ recording, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { minutesId, gaps, consentConfirmedAt } = recording;
  return (
    <>
      <RecordingTimeline minutesId={minutesId} gaps={gaps} />
      {Boolean(consentConfirmedAt) && (
        <View className="pb-2">
          <Detail
            icon={ShieldCheck}
            text={t('minutes.player.consent', {
              time: formatDateTime(consentConfirmedAt, timeZone),
            })}
          />
        </View>
      )}
    </>
  );
}

/** The player, with the recording's interruptions and consent. Those two show from the start. */
export function RecordingCard({ minutesId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = usePlayback()?.recording;
  const { status, timeZone } = useMinutesFields(minutesId, (minutes) => ({
    status: minutes.status,
    timeZone: minutes.timeZone,
  }));
  if (!recording) return null;

  const facts = <RecordingFacts recording={recording} timeZone={timeZone} />;
  const isReady = status === 'ready';
  // Waiting or failed minutes can be transcribed manually, once the server has the audio.
  const isPlayable = isReady || (status !== 'processing' && recording.measuredDurationSec > 0);
  if (!isPlayable) return facts;
  return (
    <Card contentClassName="gap-2 px-3 pb-1 pt-3">
      <Player>
        {isReady && (
          <Button
            variant="plain"
            size="small"
            icon={ScrollText}
            className="-mr-2"
            label={t('minutes.transcript.title')}
            onPress={() => navigation.navigate('Transcript', { minutesId })}
          />
        )}
      </Player>
      {facts}
    </Card>
  );
}
