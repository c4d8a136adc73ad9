import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import {
  useAddMarkerMutation,
  usePauseRecordingMutation,
  useResumeRecordingMutation,
  useStopRecordingMutation,
} from '../../store/recorder.js';

export function RecorderControls({ isRecording }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { showError } = useMessages();
  const [addMarker] = useAddMarkerMutation();
  const [pauseRecording] = usePauseRecordingMutation();
  const [resumeRecording] = useResumeRecordingMutation();
  const [stopRecording, { isLoading: isStopping }] = useStopRecordingMutation();

  async function runCommand(command, errorKey) {
    haptics.playSelection();
    const { error } = await command();
    if (error) showError(errorKey ? t(errorKey) : error);
  }

  function togglePause() {
    if (isRecording) runCommand(pauseRecording, 'recorder.saveFailed');
    else runCommand(resumeRecording, 'recorder.startFailed');
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Button
          label={t('recorder.mark')}
          icon={Bookmark}
          variant="secondary"
          size="large"
          className="flex-1"
          onPress={() => runCommand(addMarker)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(isRecording ? 'recorder.pause' : 'recorder.resume')}
          icon={isRecording ? Pause : Mic}
          variant="secondary"
          size="large"
          className="min-w-[48%] grow"
          onPress={togglePause}
        />
        <Button
          label={t('recorder.stop')}
          icon={CircleStop}
          size="large"
          className="min-w-[48%] grow"
          isLoading={isStopping}
          onPress={() => runCommand(stopRecording, 'recorder.saveFailed')}
        />
      </View>
    </>
  );
}
